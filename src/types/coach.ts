export type CoachPose = 'idle' | 'talking' | 'thinking' | 'stop' | 'cheering' | 'encouraging';

export const REWARD_KINDS = ['hat', 'cape', 'friend'] as const;
export type RewardKind = (typeof REWARD_KINDS)[number];

/** The `imageKey` of the equipped reward of each kind, such as `{ hat: 'wizard' }`. */
export type CoachOutfit = Partial<Record<RewardKind, string>>;

export interface SpeechLine {
  id: string;
  text: string;
  /** The URI of a cached recording. Fixed lines are bundled and found by `id`. */
  audioPath?: string;
  source: 'fixed' | 'generated';
}
