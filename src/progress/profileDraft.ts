import { BIG_IDEA_IDS } from '../types/curriculum';
import type { ChildProfile } from '../types/profile';

export const EXPERIENCES = ['beginner', 'knowsMoves', 'playsTournaments'] as const;
export type Experience = (typeof EXPERIENCES)[number];

export interface ProfileDraft extends Pick<
  ChildProfile,
  'nickname' | 'avatarColor' | 'levelMode' | 'level'
> {
  experience: Experience;
}

/** Both the first automatic level and the last land that is open from the start. */
const STARTING_LEVELS: Record<Experience, number> = {
  beginner: 1,
  knowsMoves: 2,
  playsTournaments: 4,
};

export function convertDraftToProfile(
  { experience, ...fields }: ProfileDraft,
  id: string,
  createdAt: Date,
): ChildProfile {
  return {
    ...fields,
    id,
    level: fields.levelMode === 'auto' ? STARTING_LEVELS[experience] : fields.level,
    startingLand: STARTING_LEVELS[experience],
    currentBigIdeaId: BIG_IDEA_IDS[0],
    createdAt: createdAt.toISOString(),
  };
}
