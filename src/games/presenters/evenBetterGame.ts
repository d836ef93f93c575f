import { applyMove } from '../../chess/rules';
import { parseUciMove } from '../../chess/uci';
import { pickLineVariant } from '../../curriculum/speechLines';
import { getSquarePair, listWinningCaptures } from '../../engine/captures';
import { EXCHANGE_VALUES_CP, PAWN } from '../../engine/encoding';
import { parseFen } from '../../engine/positionFen';
import type { MiniGame, PuzzleMarks } from '../../types/miniGame';
import type { EvenBetterPuzzle } from '../../types/puzzle';
import { calculateMoveGain } from '../answers/calculateMoveGain';
import { findRecapture } from '../answers/findRecapture';
import { calculateSolutionGain, getGainCue } from './solutionGain';

type ValueMarks = NonNullable<PuzzleMarks['valueMarks']>;

/** Empty for an even exchange. */
function listBaselineValueMarks({ fen, baselineMove }: EvenBetterPuzzle): ValueMarks {
  const gain = calculateMoveGain(fen, baselineMove);
  return gain?.kind === 'capture' && gain.netValue > 0
    ? [{ square: parseUciMove(baselineMove).to, count: gain.netValue }]
    : [];
}

/** One mark for each piece that can be won: the net value of its best capture. */
function listCaptureValueMarks(fen: string): ValueMarks {
  const marks = listWinningCaptures(parseFen(fen)).map(({ move, gainCp }) => ({
    square: getSquarePair(move).to,
    count: gainCp / EXCHANGE_VALUES_CP[PAWN],
  }));
  return marks.filter((mark) => mark === marks.find(({ square }) => square === mark.square));
}

export const EVEN_BETTER_GAME: MiniGame<EvenBetterPuzzle> = {
  tileTone: 'purple',

  getIntro(puzzle) {
    const { from, to, color, piece: type, fenAfter } = applyMove(puzzle.fen, puzzle.baselineMove);
    const valueMarks = listBaselineValueMarks(puzzle);
    const recapture = findRecapture(fenAfter, to);
    return {
      lineIds: [valueMarks.length > 0 ? 'evenBetter.intro.gain' : 'evenBetter.intro.evenExchange'],
      marks: {
        movePreview: { from, to, piece: { color, type }, tone: 'neutral' },
        valueMarks,
        arrows: recapture ? [{ from: parseUciMove(recapture).from, to, kind: 'threat' }] : [],
      },
    };
  },

  getQuestion(puzzle, { turns }) {
    if (turns.length > 0) {
      return { lineIds: ['evenBetter.question.capture'] };
    }
    // An outline replaces the preview and its value mark, which would hide the captured piece.
    const { from, to } = parseUciMove(puzzle.baselineMove);
    return {
      lineIds: ['evenBetter.question.first'],
      marks: { outlinedSquare: to, arrows: [{ from, to, kind: 'path' }] },
    };
  },

  getHint(puzzle, { fen, turns }) {
    const motif = turns.length === 0 ? puzzle.motif : 'capture';
    // No value mark leads to a fork or a mate, so their piece glows as well.
    const glowSquares = motif === 'capture' ? [] : [parseUciMove(puzzle.solution[0]).from];
    return {
      lineIds: [`evenBetter.hint.${motif}`],
      marks: { valueMarks: listCaptureValueMarks(fen), glowSquares },
    };
  },

  getPraise(_puzzle, position, variantIndex) {
    return getGainCue(position, pickLineVariant('evenBetter.praise', variantIndex));
  },

  getBanner({ fen, baselineMove }, position) {
    return {
      kind: 'comparison',
      baselineGain: calculateMoveGain(fen, baselineMove),
      gain: calculateSolutionGain(position),
    };
  },
};
