import { RISK_THRESHOLD_CP } from '../../../src/coaching/risk/thresholds';
import { isCapture, listWinningCaptures } from '../../../src/engine/captures';
import { getDestination, getRank, WHITE, type EncodedMove } from '../../../src/engine/encoding';
import { generateLegalMoves } from '../../../src/engine/legalMoves';
import { convertToUci, getSquareName } from '../../../src/engine/notation';
import type { Position } from '../../../src/engine/Position';
import { getMaterialGain } from '../../../src/engine/staticExchange';
import {
  allowsMateInOne,
  findLowestCostMove,
  findWinningReply,
  isCheckingMove,
} from '../../../src/engine/tactics';
import { listCombinations, type TacticMotif } from '../analysis/combinations';
import {
  CONFIRMATION_DEPTH,
  DECISIVE_GAIN_CP,
  gainsAtLeast,
  isUnambiguous,
  measureBestGain,
  PAWN_CP,
  SHALLOW_DEPTH,
} from '../analysis/materialSearch';
import { listSoundMoves, sortByActivity } from '../analysis/soundMoves';
import { findMateThreat, listMateDefenses } from '../analysis/threats';
import { createAnswerFields } from '../answerLines';
import type { PuzzleDraft } from '../PuzzleGroup';
import { sortByBookFrequency } from '../sampling/openingBook';

function composeDefense(
  position: Position,
  motif: 'scholarsMate' | 'backRankMate',
  mateThreat: EncodedMove,
  defenses: readonly EncodedMove[],
): PuzzleDraft | null {
  const losingMoves = generateLegalMoves(position).filter((move) =>
    allowsMateInOne(position, move),
  );
  if (defenses.length === 0 || losingMoves.length === 0) {
    return null;
  }
  const targetSquares = [position.board.sides[WHITE].kingSquare, getDestination(mateThreat)];
  return {
    type: 'trick',
    ...createAnswerFields(
      position,
      defenses.map((move) => [convertToUci(move)]),
    ),
    distractorMove: convertToUci(sortByBookFrequency(position, sortByActivity(losingMoves))[0]),
    goal: 'defend',
    motif,
    targetSquares: targetSquares.map(getSquareName),
  };
}

export async function composeScholarsMateDefense(position: Position): Promise<PuzzleDraft | null> {
  const mateThreat = findMateThreat(position);
  if (
    mateThreat === null ||
    getSquareName(getDestination(mateThreat)) !== 'f2' ||
    measureBestGain(position, SHALLOW_DEPTH) !== 0
  ) {
    return null;
  }
  const defenses = await listSoundMoves(position, listMateDefenses(position), RISK_THRESHOLD_CP);
  // The solution must not give up a pawn, even where that is sound.
  const mainMove = defenses.find((move) => findWinningReply(position, move) === null);
  return mainMove === undefined
    ? null
    : composeDefense(position, 'scholarsMate', mateThreat, [mainMove, ...defenses]);
}

export function composeBackRankDefense(position: Position): PuzzleDraft | null {
  const mateThreat = findMateThreat(position);
  if (
    mateThreat === null ||
    getRank(getDestination(mateThreat)) !== 0 ||
    measureBestGain(position, CONFIRMATION_DEPTH) !== 0
  ) {
    return null;
  }
  const defenses = generateLegalMoves(position).filter((move) =>
    gainsAtLeast(position, move, -PAWN_CP, CONFIRMATION_DEPTH),
  );
  return composeDefense(position, 'backRankMate', mateThreat, defenses);
}

export function composeTactic(position: Position, motif: TacticMotif): PuzzleDraft | null {
  if (
    position.isInCheck() ||
    listWinningCaptures(position).some(({ gainCp }) => gainCp > PAWN_CP)
  ) {
    return null;
  }
  const combinations = listCombinations(position, motif, DECISIVE_GAIN_CP);
  if (combinations.length === 0) {
    return null;
  }
  const answers = combinations.map(({ move }) => move);
  const forcingMoves = generateLegalMoves(position).filter(
    (move) => !answers.includes(move) && (isCapture(move) || isCheckingMove(position, move)),
  );
  const distractorMove = findLowestCostMove(forcingMoves, (move) => -getMaterialGain(move));
  const bounds = { minAcceptedGainCp: DECISIVE_GAIN_CP, maxRejectedGainCp: PAWN_CP };
  if (distractorMove === null || !isUnambiguous(position, answers, bounds)) {
    return null;
  }
  return {
    type: 'trick',
    ...createAnswerFields(
      position,
      combinations.flatMap(({ lines }) => lines),
    ),
    distractorMove: convertToUci(distractorMove),
    goal: 'attack',
    motif,
    targetSquares: combinations[0].targetSquares.map(getSquareName),
  };
}
