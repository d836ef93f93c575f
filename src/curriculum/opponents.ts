const OPPONENT_IDS = [
  'dormouse',
  'chick',
  'piglet',
  'puppy',
  'raccoon',
  'panda',
  'stag',
  'elephant',
  'lion',
  'dragon',
] as const;
export type OpponentId = (typeof OPPONENT_IDS)[number];

export function getOpponentId(level: number): OpponentId {
  return OPPONENT_IDS[level - 1];
}
