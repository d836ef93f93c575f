import type { AvatarColor } from '../types/profile';
import { AVATAR_BACKDROP_TONES } from './avatarPalettes';
import { TONES, useColors } from './theme';

export function useAvatarBackdropColor(avatarColor: AvatarColor): string {
  const { face } = TONES[AVATAR_BACKDROP_TONES[avatarColor]];
  return useColors()[face];
}
