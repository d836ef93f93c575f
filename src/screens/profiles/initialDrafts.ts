import type { ProfileDraft } from '../../progress/profileDraft';
import { AVATAR_COLORS, MIN_LEVEL, type ChildProfile } from '../../types/profile';

/** Starts on a color that no sibling has, because a pre-reader tells profiles apart by color. */
export function createEmptyDraft(siblings: readonly ChildProfile[]): ProfileDraft {
  const usedColors = new Set(siblings.map(({ avatarColor }) => avatarColor));
  return {
    nickname: '',
    avatarColor: AVATAR_COLORS.find((color) => !usedColors.has(color)) ?? AVATAR_COLORS[0],
    levelMode: 'auto',
    level: MIN_LEVEL,
    experience: 'beginner',
  };
}

export function convertProfileToDraft(profile: ChildProfile): ProfileDraft {
  const { nickname, avatarColor, levelMode, level } = profile;
  return { ...createEmptyDraft([]), nickname, avatarColor, levelMode, level };
}
