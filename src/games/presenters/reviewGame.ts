import { parseUciMove } from '../../chess/uci';
import { pickLineVariant } from '../../curriculum/speechLines';
import type { StopKind } from '../../types/game';
import type { MiniGame, ReviewPuzzle } from '../../types/miniGame';

function isOmission(kind: StopKind): kind is 'missedCapture' | 'missedMate' {
  return kind === 'missedCapture' || kind === 'missedMate';
}

export const REVIEW_GAME: MiniGame<ReviewPuzzle> = {
  tileTone: 'surface',

  getIntro({ attemptedMove: move }) {
    return { lineIds: ['review.intro'], marks: { ringSquares: [parseUciMove(move).from] }, move };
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
