import { createArrows, getAttackMarks } from '../../chess/boardMarks';
import { findCheckedKing, getLegalDestinations } from '../../chess/rules';
import { listSquaresBetween } from '../../chess/squares';
import { parseUciMove } from '../../chess/uci';
import { pickLineVariant, type SpeechLineId } from '../../curriculum/speechLines';
import type { Square } from '../../types/chess';
import type { MiniGame } from '../../types/miniGame';
import type { RescuePuzzle } from '../../types/puzzle';

function getMoveQuestionLineId({ fen, motif }: RescuePuzzle): SpeechLineId {
  if (findCheckedKing(fen)) {
    return 'rescue.question.king';
  }
  return motif === 'escape' ? 'rescue.question.escape' : 'rescue.question.save';
}

/** A king has no legal but unsafe squares, so his hint cannot mention crosses. */
function getMoveHintLineId({ fen, motif }: RescuePuzzle): SpeechLineId {
  return motif === 'escape' && findCheckedKing(fen) ? 'rescue.hint.king' : `rescue.hint.${motif}`;
}

function listUnsafeDestinations({
  fen,
  answerSquares: [from],
  acceptedMoves,
}: RescuePuzzle): Square[] {
  return getLegalDestinations(fen, from).filter((to) => !acceptedMoves.includes(`${from}${to}`));
}

export const RESCUE_GAME: MiniGame<RescuePuzzle> = {
  tileTone: 'blue',

  getQuestion(puzzle, { foundSquares }) {
    if (foundSquares.length === 0) {
      // The mark of a checked king would give the answer away.
      return { lineIds: ['rescue.question.tap'], marks: { checkSquare: null } };
    }
    return { lineIds: [getMoveQuestionLineId(puzzle)], marks: getAttackMarks(puzzle.attacks) };
  },

  getHint(puzzle, { foundSquares }) {
    const highlightedSquares = puzzle.attacks.flatMap(({ from, to }) => [
      from,
      ...listSquaresBetween(from, to),
    ]);
    if (foundSquares.length === 0) {
      const arrows = createArrows(puzzle.attacks, 'path');
      return { lineIds: ['rescue.hint.tap'], marks: { highlightedSquares, arrows } };
    }
    return {
      lineIds: [getMoveHintLineId(puzzle)],
      marks: { highlightedSquares, crossedSquares: listUnsafeDestinations(puzzle) },
    };
  },

  getPraise({ answerSquares: [endangeredSquare] }, { turns: [{ move }] }, variantIndex) {
    const { from, to } = parseUciMove(move);
    return {
      lineIds: [pickLineVariant('rescue.praise', variantIndex)],
      marks: { glowSquares: [from === endangeredSquare ? to : endangeredSquare] },
    };
  },
};
