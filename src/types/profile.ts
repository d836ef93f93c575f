import type { BigIdeaId } from './curriculum';

export const AVATAR_COLORS = ['orange', 'pink', 'purple', 'blue', 'teal', 'green'] as const;
export type AvatarColor = (typeof AVATAR_COLORS)[number];

export const MIN_LEVEL = 1;
export const MAX_LEVEL = 10;

export type LevelMode = 'auto' | 'manual';

export interface ChildProfile {
  id: string;
  nickname: string;
  avatarColor: AvatarColor;
  levelMode: LevelMode;
  level: number;
  currentBigIdeaId: BigIdeaId;
  /** ISO 8601 timestamp. */
  createdAt: string;
  /** The first node of every land up to this one is open from the start. */
  startingLand: number;
}
