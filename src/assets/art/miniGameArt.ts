import type { PuzzleType } from '../../types/curriculum';
import type { SvgAsset } from '../../types/svgAsset';
import CatchKingArt from './icons/mini-game-catch-the-king.svg';
import CheckStopArt from './icons/mini-game-check-stop.svg';
import EvenBetterArt from './icons/mini-game-even-better.svg';
import MateHuntArt from './icons/mini-game-mate-hunt.svg';
import OpeningArt from './icons/mini-game-openings.svg';
import RescueArt from './icons/mini-game-rescue.svg';
import TrickArt from './icons/mini-game-trick-school.svg';

export const MINI_GAME_ART: Record<PuzzleType, SvgAsset> = {
  rescue: RescueArt,
  mateHunt: MateHuntArt,
  checkStop: CheckStopArt,
  opening: OpeningArt,
  catchKing: CatchKingArt,
  trick: TrickArt,
  evenBetter: EvenBetterArt,
};
