import { SQUARES } from 'chess.js';
import { getAttackMarks } from '../../chess/boardMarks';
import { loadPosition } from '../../chess/rules';
import { listSquaresBetween } from '../../chess/squares';
import { parseUciMove } from '../../chess/uci';
import { pickLineVariant, type SpeechLineId } from '../../curriculum/speechLines';
import type { Square, SquarePair } from '../../types/chess';
import type { MiniGame } from '../../types/miniGame';
import type { CheckStopPuzzle } from '../../types/puzzle';

/** Returns the first step in each direction in which the black piece on `from` attacks. */
function listRays(fen: string, from: Square): SquarePair[] {
  const position = loadPosition(fen);
  return SQUARES.filter(
    (to) => position.attackers(to, 'b').includes(from) && listSquaresBetween(from, to).length === 0,
  ).map((to) => ({ from, to }));
}

function getQuestionLineId(answerCount: number, foundCount: number): SpeechLineId {
  if (foundCount > 0) {
    return 'checkStop.question.nextTarget';
  }
  return answerCount === 1 ? 'checkStop.question.oneTarget' : 'checkStop.question.twoTargets';
}

export const CHECK_STOP_GAME: MiniGame<CheckStopPuzzle> = {
  tileTone: 'yellow',

  getIntro({ solution: [move] }) {
    return {
      lineIds: ['checkStop.intro'],
      marks: { ringSquares: [parseUciMove(move).from] },
      move,
    };
  },

  getQuestion({ answerSquares, attacks, solution: [move] }, { foundSquares }) {
    const { from, to } = parseUciMove(move);
    return {
      lineIds: [getQuestionLineId(answerSquares.length, foundSquares.length)],
      pose: 'stop',
      marks: {
        ...getAttackMarks(attacks.filter((attack) => foundSquares.includes(attack.to))),
        isDimmed: true,
        outlinedSquare: from,
        highlightedSquares: [to],
      },
    };
  },

  getHint({ attacks, solution: [move] }, { fen, foundSquares }) {
    const [{ from: attackerSquare }] = attacks.filter(({ to }) => !foundSquares.includes(to));
    const isDiscovered = attackerSquare !== parseUciMove(move).to;
    return {
      lineIds: [isDiscovered ? 'checkStop.hint.discovered' : 'checkStop.hint.direct'],
      marks: { rays: listRays(fen, attackerSquare), highlightedSquares: [attackerSquare] },
    };
  },

  getPraise({ attacks, answerSquares }, _position, variantIndex) {
    return {
      lineIds: [pickLineVariant('checkStop.praise', variantIndex)],
      marks: { ...getAttackMarks(attacks), glowSquares: answerSquares },
    };
  },

  getBaseMarks() {
    // The mark of a checked king would give an answer away.
    return { checkSquare: null };
  },
};
