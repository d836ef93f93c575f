import { getMateMarks } from '../../chess/boardMarks';
import { setSideToMove } from '../../chess/fen';
import { getKingMobility } from '../../chess/getKingMobility';
import { pickLineVariant, type SpeechLineId } from '../../curriculum/speechLines';
import type { MiniGame, PuzzleCue } from '../../types/miniGame';
import type { MateHuntPuzzle } from '../../types/puzzle';

function getHintLineId(freeSquareCount: number): SpeechLineId {
  if (freeSquareCount === 0) {
    return 'mateHunt.hint.noFreeSquares';
  }
  return freeSquareCount === 1 ? 'mateHunt.hint.freeSquare' : 'mateHunt.hint.freeSquares';
}

/** Shows where the black king can and cannot step. */
export function getMateHint(fen: string): PuzzleCue {
  const { kingSquare, freeSquares, guardedSquares } = getKingMobility(setSideToMove(fen, 'b'));
  return {
    lineIds: [getHintLineId(freeSquares.length)],
    marks: {
      ringSquares: [kingSquare],
      highlightedSquares: freeSquares,
      crossedSquares: guardedSquares,
    },
  };
}

export const MATE_HUNT_GAME: MiniGame<MateHuntPuzzle> = {
  tileTone: 'teal',

  getQuestion({ movesToMate }, { turns }) {
    if (turns.length > 0) {
      return { lineIds: ['mateHunt.question.lastMove'] };
    }
    return {
      lineIds: [movesToMate === 1 ? 'mateHunt.question.oneMove' : 'mateHunt.question.twoMoves'],
    };
  },

  getHint(_puzzle, { fen }) {
    return getMateHint(fen);
  },

  getPraise(_puzzle, { fen }, variantIndex) {
    return {
      lineIds: ['puzzle.checkmate', pickLineVariant('mateHunt.praise', variantIndex)],
      marks: getMateMarks(fen),
    };
  },
};
