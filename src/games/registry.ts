import type { MiniGame, MiniGameType, PlayablePuzzle } from '../types/miniGame';
import { CATCH_KING_GAME } from './presenters/catchKingGame';
import { CHECK_STOP_GAME } from './presenters/checkStopGame';
import { EVEN_BETTER_GAME } from './presenters/evenBetterGame';
import { MATE_HUNT_GAME } from './presenters/mateHuntGame';
import { OPENING_GAME } from './presenters/openingGame';
import { RESCUE_GAME } from './presenters/rescueGame';
import { REVIEW_GAME } from './presenters/reviewGame';
import { TRICK_GAME } from './presenters/trickGame';

type PuzzlesByType = { [Entry in PlayablePuzzle as Entry['type']]: Entry };

const MINI_GAMES: { [Type in MiniGameType]: MiniGame<PuzzlesByType[Type]> } = {
  rescue: RESCUE_GAME,
  mateHunt: MATE_HUNT_GAME,
  checkStop: CHECK_STOP_GAME,
  opening: OPENING_GAME,
  catchKing: CATCH_KING_GAME,
  trick: TRICK_GAME,
  evenBetter: EVEN_BETTER_GAME,
  review: REVIEW_GAME,
};

export function getMiniGame<Type extends MiniGameType>(type: Type): MiniGame<PuzzlesByType[Type]> {
  return MINI_GAMES[type];
}
