import { getSideToMove } from '../../chess/fen';
import { applyMove, listAttackers } from '../../chess/rules';
import { parseUciMove } from '../../chess/uci';
import { pickLineVariant } from '../../curriculum/speechLines';
import type { StopKind } from '../../types/game';
import type { MiniGame, PuzzleMarks, ReviewPuzzle } from '../../types/miniGame';
import { getAttackMarks } from './sharedMarks';

function isOmission(kind: StopKind): kind is 'missedCapture' | 'missedMate' {
  return kind === 'missedCapture' || kind === 'missedMate';
}

/** An omission gets no marks, because they would give the answer away. */
function getMistakeMarks({ kind, fen, attemptedMove, answerSquares }: ReviewPuzzle): PuzzleMarks {
  if (kind !== 'hangingPiece') {
    return { glowSquares: isOmission(kind) ? [] : answerSquares };
  }
  const { fenAfter } = applyMove(fen, attemptedMove);
  const [to] = answerSquares;
  return getAttackMarks(
    listAttackers(fenAfter, to, getSideToMove(fenAfter)).map((from) => ({ from, to })),
  );
}

export const REVIEW_GAME: MiniGame<ReviewPuzzle> = {
  tileTone: 'surface',

  getIntro(puzzle) {
    const move = puzzle.attemptedMove;
    return {
      lineIds: ['review.intro'],
      marks: { ringSquares: [parseUciMove(move).from] },
      move,
      marksAfterMove: getMistakeMarks(puzzle),
    };
  },

  getQuestion({ kind, attemptedMove }) {
    const { from, to } = parseUciMove(attemptedMove);
    return {
      lineIds: [`review.question.${isOmission(kind) ? kind : 'mistake'}`],
      marks: { arrows: [{ from, to, kind: 'path' }], crossedSquares: [to] },
    };
  },

  getHint({ kind, answerSquares, bestMove }) {
    return isOmission(kind)
      ? { lineIds: ['review.hint.target'], marks: { glowSquares: answerSquares.slice(0, 1) } }
      : { lineIds: ['review.hint.piece'], marks: { glowSquares: [parseUciMove(bestMove).from] } };
  },

  getPraise(_puzzle, { turns: [{ move }] }, variantIndex) {
    return {
      lineIds: [pickLineVariant('review.praise', variantIndex)],
      marks: { glowSquares: [parseUciMove(move).to] },
    };
  },
};
