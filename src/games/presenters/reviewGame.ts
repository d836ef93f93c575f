import { getAttackMarks } from '../../chess/boardMarks';
import { getSideToMove } from '../../chess/fen';
import { applyMove, listAttackers } from '../../chess/rules';
import { parseUciMove } from '../../chess/uci';
import { isMissedOpportunity } from '../../coaching/isMissedOpportunity';
import { pickLineVariant } from '../../curriculum/speechLines';
import type { MiniGame, PuzzleMarks, ReviewPuzzle } from '../../types/miniGame';

/** A missed opportunity gets no marks, because they would give the answer away. */
function getMistakeMarks({ kind, fen, attemptedMove, answerSquares }: ReviewPuzzle): PuzzleMarks {
  if (kind !== 'hangingPiece') {
    return { glowSquares: isMissedOpportunity(kind) ? [] : answerSquares };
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
      lineIds: [`review.question.${isMissedOpportunity(kind) ? kind : 'mistake'}`],
      marks: { arrows: [{ from, to, kind: 'path' }], crossedSquares: [to] },
    };
  },

  getHint({ kind, answerSquares, bestMove }) {
    return isMissedOpportunity(kind)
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
