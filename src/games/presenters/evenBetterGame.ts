import { applyMove } from '../../chess/rules';
import { parseUciMove } from '../../chess/uci';
import { pickLineVariant } from '../../curriculum/speechLines';
import { getSquarePair, listWinningCaptures } from '../../engine/captures';
import { EXCHANGE_VALUES_CP, PAWN } from '../../engine/encoding';
import { parseFen } from '../../engine/positionFen';
import type { MiniGame, PuzzleMarks } from '../../types/miniGame';
import type { EvenBetterPuzzle } from '../../types/puzzle';
import { calculatePrize } from '../answers/calculateMoveGain';
import { findRecapture } from '../answers/findRecapture';
import { calculateWonPrize, getPrizeCue } from './prizes';

type BerryPiles = NonNullable<PuzzleMarks['berryPiles']>;

/** Empty for an even exchange. */
function listBaselinePiles({ fen, baselineMove }: EvenBetterPuzzle): BerryPiles {
  const prize = calculatePrize(fen, baselineMove);
  return prize?.kind === 'capture' && prize.netValue > 0
    ? [{ square: parseUciMove(baselineMove).to, count: prize.netValue }]
    : [];
}

/** One pile for each piece that can be won: the net value of its best capture. */
function listCapturePiles(fen: string): BerryPiles {
  const piles = listWinningCaptures(parseFen(fen)).map(({ move, gainCp }) => ({
    square: getSquarePair(move).to,
    count: gainCp / EXCHANGE_VALUES_CP[PAWN],
  }));
  return piles.filter((pile) => pile === piles.find(({ square }) => square === pile.square));
}

export const EVEN_BETTER_GAME: MiniGame<EvenBetterPuzzle> = {
  tileTone: 'purple',

  getIntro(puzzle) {
    const { from, to, color, piece: type, fenAfter } = applyMove(puzzle.fen, puzzle.baselineMove);
    const berryPiles = listBaselinePiles(puzzle);
    const recapture = findRecapture(fenAfter, to);
    return {
      lineIds: [berryPiles.length > 0 ? 'evenBetter.intro.gain' : 'evenBetter.intro.evenExchange'],
      marks: {
        movePreview: { from, to, piece: { color, type }, tone: 'neutral' },
        berryPiles,
        arrows: recapture ? [{ from: parseUciMove(recapture).from, to, kind: 'threat' }] : [],
      },
    };
  },

  getQuestion(puzzle, { turns }) {
    if (turns.length > 0) {
      return { lineIds: ['evenBetter.question.capture'] };
    }
    // An outline replaces the preview and its pile, which would hide the captured piece.
    const { from, to } = parseUciMove(puzzle.baselineMove);
    return {
      lineIds: ['evenBetter.question.first'],
      marks: { outlinedSquare: to, arrows: [{ from, to, kind: 'path' }] },
    };
  },

  getHint(puzzle, { fen, turns }) {
    const motif = turns.length === 0 ? puzzle.motif : 'capture';
    // No pile leads to a fork or a mate, so their piece glows as well.
    const glowSquares = motif === 'capture' ? [] : [parseUciMove(puzzle.solution[0]).from];
    return {
      lineIds: [`evenBetter.hint.${motif}`],
      marks: { berryPiles: listCapturePiles(fen), glowSquares },
    };
  },

  getPraise(_puzzle, position, variantIndex) {
    return getPrizeCue(position, pickLineVariant('evenBetter.praise', variantIndex));
  },

  getBanner({ fen, baselineMove }, position) {
    return {
      kind: 'comparison',
      baselinePrize: calculatePrize(fen, baselineMove),
      prize: calculateWonPrize(position),
    };
  },
};
