import type { OpponentId } from '../../curriculum/opponents';
import type { SvgAsset } from '../../types/svgAsset';
import Dormouse from './opponents/level-1.svg';
import Chick from './opponents/level-2.svg';
import Piglet from './opponents/level-3.svg';
import Puppy from './opponents/level-4.svg';
import Raccoon from './opponents/level-5.svg';
import Panda from './opponents/level-6.svg';
import Stag from './opponents/level-7.svg';
import Elephant from './opponents/level-8.svg';
import Lion from './opponents/level-9.svg';
import Dragon from './opponents/level-10.svg';

export const OPPONENT_ART: Record<OpponentId, SvgAsset> = {
  dormouse: Dormouse,
  chick: Chick,
  piglet: Piglet,
  puppy: Puppy,
  raccoon: Raccoon,
  panda: Panda,
  stag: Stag,
  elephant: Elephant,
  lion: Lion,
  dragon: Dragon,
};
