import { REWARD_IDS, type LandNumber, type Reward, type RewardId } from '../types/adventure';
import type { PuzzleTier, PuzzleType } from '../types/curriculum';

const REWARD_DETAILS: Record<RewardId, Pick<Reward, 'kind' | 'name'>> = {
  wizard: { kind: 'hat', name: 'Wizard hat' },
  cowboy: { kind: 'hat', name: 'Cowboy hat' },
  magician: { kind: 'hat', name: 'Magic top hat' },
  explorer: { kind: 'hat', name: 'Explorer hat' },
  flowers: { kind: 'hat', name: 'Flower garland' },
  chef: { kind: 'hat', name: 'Chef’s hat' },
  pirate: { kind: 'hat', name: 'Pirate hat' },
  propeller: { kind: 'hat', name: 'Propeller cap' },
  viking: { kind: 'hat', name: 'Viking helmet' },
  jester: { kind: 'hat', name: 'Jester hat' },
  crown: { kind: 'hat', name: 'Golden crown' },
  butterfly: { kind: 'cape', name: 'Butterfly wings' },
  rainbow: { kind: 'cape', name: 'Rainbow cape' },
  leaves: { kind: 'cape', name: 'Leaf cape' },
  hero: { kind: 'cape', name: 'Hero cape' },
  ladybird: { kind: 'cape', name: 'Ladybird wings' },
  royal: { kind: 'cape', name: 'Royal robe' },
  dragon: { kind: 'cape', name: 'Dragon wings' },
  stars: { kind: 'cape', name: 'Starry cape' },
  peacock: { kind: 'cape', name: 'Peacock feathers' },
  rocket: { kind: 'cape', name: 'Rocket pack' },
  octopus: { kind: 'cape', name: 'Octopus cape' },
  rabbit: { kind: 'friend', name: 'Rabbit' },
  fox: { kind: 'friend', name: 'Fox' },
  owl: { kind: 'friend', name: 'Owl' },
  frog: { kind: 'friend', name: 'Frog' },
  turtle: { kind: 'friend', name: 'Turtle' },
  bee: { kind: 'friend', name: 'Bee' },
  hedgehog: { kind: 'friend', name: 'Hedgehog' },
  snail: { kind: 'friend', name: 'Snail' },
  penguin: { kind: 'friend', name: 'Penguin' },
  crab: { kind: 'friend', name: 'Crab' },
  whale: { kind: 'friend', name: 'Whale' },
};

/** Granted by the last node of each land. */
export const LAND_REWARD_IDS: Record<LandNumber, RewardId> = {
  1: 'rabbit',
  2: 'leaves',
  3: 'pirate',
  4: 'penguin',
  5: 'crown',
};

/** Granted by the first three-star puzzle of each tier. */
export const MINI_GAME_REWARD_IDS: Record<PuzzleType, Record<PuzzleTier, RewardId>> = {
  rescue: { 1: 'wizard', 2: 'hero', 3: 'turtle', 4: 'viking' },
  mateHunt: { 1: 'fox', 2: 'explorer', 3: 'dragon', 4: 'crab' },
  checkStop: { 1: 'owl', 2: 'ladybird', 3: 'propeller', 4: 'peacock' },
  opening: { 1: 'butterfly', 2: 'flowers', 3: 'bee', 4: 'rocket' },
  catchKing: { 1: 'cowboy', 2: 'royal', 3: 'hedgehog', 4: 'octopus' },
  trick: { 1: 'magician', 2: 'frog', 3: 'stars', 4: 'jester' },
  evenBetter: { 1: 'rainbow', 2: 'chef', 3: 'snail', 4: 'whale' },
};

export function getReward(id: RewardId): Reward {
  return { id, imageKey: id, ...REWARD_DETAILS[id] };
}

export const REWARDS: readonly Reward[] = REWARD_IDS.map(getReward);
