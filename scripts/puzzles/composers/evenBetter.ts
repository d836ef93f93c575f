import {
  getCapturedType,
  getDestination,
  getOrigin,
  type EncodedMove,
} from '../../../src/engine/encoding';
import { getKingDistance } from '../../../src/engine/geometry';
import { generateLegalTacticalMoves } from '../../../src/engine/legalMoves';
import { convertToUci } from '../../../src/engine/notation';
import type { Position } from '../../../src/engine/Position';
import { evaluateExchange, getMaterialGain } from '../../../src/engine/staticExchange';
import { findLowestCostMove, findMatingMove, findWinningReply } from '../../../src/engine/tactics';
import type { UciMove } from '../../../src/types/chess';
import type { EvenBetterPuzzle } from '../../../src/types/puzzle';
import { listCombinations } from '../analysis/combinations';
import {
  CONFIRMATION_DEPTH,
  DECISIVE_GAIN_CP,
  gainsAtLeast,
  isUnambiguous,
} from '../analysis/materialSearch';
import { isDefended, listMatingMoves } from '../analysis/threats';
import { createAnswerFields } from '../answerLines';
import type { PuzzleDraft } from '../PuzzleGroup';

interface Comparison {
  motif: EvenBetterPuzzle['motif'];
  baselineMove: EncodedMove;
  answers: readonly EncodedMove[];
  /** Defaults to one line for each of `answers`. */
  lines?: UciMove[][];
}

function findBestExchange(
  position: Position,
  captures: readonly EncodedMove[],
): EncodedMove | null {
  return findLowestCostMove(captures, (move) => -evaluateExchange(position, move));
}

/** Returns the capture of the most valuable piece that is not among `answers`. */
function findMostValuableCapture(
  position: Position,
  answers: readonly EncodedMove[],
): EncodedMove | null {
  const captures = generateLegalTacticalMoves(position).filter((move) => !answers.includes(move));
  return findLowestCostMove(captures, (move) => -getCapturedType(move));
}

function composeComparison(position: Position, comparison: Comparison): PuzzleDraft | null {
  const {
    motif,
    baselineMove,
    answers,
    lines = answers.map((move) => [convertToUci(move)]),
  } = comparison;
  const baselineGainCp = evaluateExchange(position, baselineMove);
  // A capture must keep the whole gain that the child is shown.
  const minAcceptedGainCp =
    motif === 'capture'
      ? evaluateExchange(position, answers[0])
      : baselineGainCp + DECISIVE_GAIN_CP;
  const isValid =
    answers.length > 0 &&
    !position.isInCheck() &&
    (motif === 'mate' || findMatingMove(position) === null) &&
    findWinningReply(position, baselineMove) === null &&
    isUnambiguous(position, answers, {
      minAcceptedGainCp,
      maxRejectedGainCp: baselineGainCp,
    }) &&
    gainsAtLeast(position, baselineMove, baselineGainCp, CONFIRMATION_DEPTH);
  if (!isValid) {
    return null;
  }
  return {
    type: 'evenBetter',
    ...createAnswerFields(position, lines),
    distractorMove: convertToUci(findMostValuableCapture(position, answers) ?? baselineMove),
    motif,
    baselineMove: convertToUci(baselineMove),
  };
}

/** Compares the best exchanges with the next best one. Null unless they lead by two points. */
function compareCaptures(position: Position): Comparison | null {
  const captures = generateLegalTacticalMoves(position);
  const bestGainCp = Math.max(...captures.map((move) => evaluateExchange(position, move)));
  const answers = captures.filter((move) => evaluateExchange(position, move) === bestGainCp);
  const answerSquares = answers.map(getDestination);
  const baselineMove = findBestExchange(
    position,
    captures.filter((move) => !answerSquares.includes(getDestination(move))),
  );
  const isDecisive =
    baselineMove !== null &&
    bestGainCp - evaluateExchange(position, baselineMove) >= DECISIVE_GAIN_CP;
  return isDecisive ? { motif: 'capture', baselineMove, answers } : null;
}

/** The dots of a move preview need a square between its ends. */
function isLongEnoughToPreview(move: EncodedMove): boolean {
  return getKingDistance(getOrigin(move), getDestination(move)) > 1;
}

export function composeFreePieceOverTrade(position: Position): PuzzleDraft | null {
  const comparison = compareCaptures(position);
  const isMatch =
    comparison !== null &&
    evaluateExchange(position, comparison.baselineMove) === 0 &&
    isLongEnoughToPreview(comparison.baselineMove) &&
    isDefended(position, getDestination(comparison.baselineMove)) &&
    !comparison.answers.some((move) => isDefended(position, getDestination(move)));
  return isMatch ? composeComparison(position, comparison) : null;
}

/** The most valuable piece that can be taken is defended, so it is not the answer. */
export function composeBiggerCapture(position: Position): PuzzleDraft | null {
  const comparison = compareCaptures(position);
  if (!comparison || evaluateExchange(position, comparison.baselineMove) <= 0) {
    return null;
  }
  const mostValuableCapture = findMostValuableCapture(position, comparison.answers);
  const isMatch =
    mostValuableCapture !== null &&
    comparison.answers.every(
      (move) => getMaterialGain(move) < getMaterialGain(mostValuableCapture),
    );
  return isMatch ? composeComparison(position, comparison) : null;
}

export function composeMateOverCapture(position: Position): PuzzleDraft | null {
  const answers = listMatingMoves(position);
  const captures = generateLegalTacticalMoves(position).filter((move) => !answers.includes(move));
  const baselineMove = answers.length > 0 ? findBestExchange(position, captures) : null;
  const isMatch =
    baselineMove !== null && evaluateExchange(position, baselineMove) >= DECISIVE_GAIN_CP;
  return isMatch ? composeComparison(position, { motif: 'mate', baselineMove, answers }) : null;
}

export function composeForkOverCapture(position: Position): PuzzleDraft | null {
  const baselineMove = findBestExchange(position, generateLegalTacticalMoves(position));
  if (baselineMove === null || evaluateExchange(position, baselineMove) <= 0) {
    return null;
  }
  const minGainCp = evaluateExchange(position, baselineMove) + DECISIVE_GAIN_CP;
  const combinations = listCombinations(position, 'fork', minGainCp);
  return composeComparison(position, {
    motif: 'fork',
    baselineMove,
    answers: combinations.map(({ move }) => move),
    lines: combinations.flatMap(({ lines }) => lines),
  });
}
