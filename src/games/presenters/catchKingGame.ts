import { getMateMarks } from '../../chess/boardMarks';
import { findKingSquare, parsePlacement } from '../../chess/fen';
import { getKingRegion, getKingRegionSize } from '../../chess/kingRegion';
import { parseUciMove } from '../../chess/uci';
import { pickLineVariant, type SpeechLineId } from '../../curriculum/speechLines';
import { parseFen } from '../../engine/positionFen';
import { findMatingMove } from '../../engine/tactics';
import type { Square } from '../../types/chess';
import type { MiniGame } from '../../types/miniGame';
import type { CatchKingPuzzle, PuzzlePosition } from '../../types/puzzle';
import { checkPuzzleMove, findCorrectMove } from '../puzzleRules';
import { listCutoffLines } from './listCutoffLines';
import { getMateHint } from './mateHuntGame';

/** A lone queen stalemates the king if she shrinks his region below this size. */
const MIN_QUEEN_REGION_SIZE = 2;

function getQuestionLineId({ fen, turns }: PuzzlePosition): SpeechLineId {
  if (findMatingMove(parseFen(fen)) !== null) {
    return 'catchKing.question.mate';
  }
  const regionSize = getKingRegionSize(fen, 'b');
  const hasQueen = [...parsePlacement(fen).values()].some(({ type }) => type === 'q');
  if (hasQueen && regionSize <= MIN_QUEEN_REGION_SIZE) {
    return 'catchKing.question.bringKing';
  }
  const lastTurn = turns.at(-1);
  return lastTurn && regionSize < getKingRegionSize(lastTurn.fenBefore, 'b')
    ? pickLineVariant('catchKing.question.shrunk', turns.length - 1)
    : 'catchKing.question.start';
}

/** Returns the squares of the cutoff lines in `nextFen` that cross the king's region in `fen`. */
function listNextCutoffSquares(fen: string, nextFen: string): Square[] {
  const region = getKingRegion(fen, 'b');
  const placement = parsePlacement(fen);
  return listCutoffLines(nextFen, getKingRegion(nextFen, 'b'))
    .filter(({ squares }) => squares.some((square) => region.includes(square)))
    .flatMap(({ squares }) => squares)
    .filter((square) => !placement.has(square));
}

export const CATCH_KING_GAME: MiniGame<CatchKingPuzzle> = {
  tileTone: 'green',

  getQuestion(_puzzle, position) {
    return { lineIds: [getQuestionLineId(position)] };
  },

  getHint(puzzle, position) {
    const move = findCorrectMove(puzzle, position);
    const result = checkPuzzleMove(puzzle, position, move);
    if (result.status !== 'correct') {
      return getMateHint(position.fen);
    }
    const { from } = parseUciMove(move);
    if (from === findKingSquare(position.fen, 'w')) {
      return { lineIds: ['catchKing.hint.king'], marks: { glowSquares: [from] } };
    }
    const nextCutoffSquares = [
      ...new Set(listNextCutoffSquares(position.fen, result.position.fen)),
    ];
    return nextCutoffSquares.length > 0
      ? { lineIds: ['catchKing.hint.fence'], marks: { nextCutoffSquares } }
      : { lineIds: ['catchKing.hint.reposition'], marks: { glowSquares: [from] } };
  },

  getPraise(_puzzle, { fen }, variantIndex) {
    return {
      lineIds: ['puzzle.checkmate', pickLineVariant('catchKing.praise', variantIndex)],
      marks: { ...getMateMarks(fen), cutoffLines: [] },
    };
  },

  getBaseMarks(_puzzle, _position, boardFen) {
    const regionSquares = getKingRegion(boardFen, 'b');
    const cutoffLines = listCutoffLines(boardFen, regionSquares).map(({ from, squares }) => ({
      from,
      to: squares[squares.length - 1],
    }));
    return { regionSquares, cutoffLines };
  },
};
