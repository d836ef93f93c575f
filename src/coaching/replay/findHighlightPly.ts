import { sumMaterialValues } from '../../chess/pieces';
import type { Engine } from '../../engine/Engine';
import type { Color } from '../../types/chess';
import { createScreeningEngine } from './createScreeningEngine';
import { isNearlyBestMove } from './gradeTry';
import { classifyMove, type MoveEffect, type MoveFacts } from './moveFacts';

const MAX_CONFIRMATION_COUNT = 3;

/** In pawns, so that they can be added to the material that a move wins. */
const EFFECT_SCORES: Record<MoveEffect, number> = {
  checkmate: 100,
  promotion: 8,
  castling: 3,
  rescue: 3,
  capture: 1,
  check: 1,
  attack: 1,
  quiet: 0,
};

function scoreMove(move: MoveFacts, previousMove: MoveFacts | undefined): number {
  // A recapture only wins what exceeds the piece that was just lost.
  const lostPiece = previousMove?.to === move.to ? previousMove.captured : null;
  const cost = sumMaterialValues(lostPiece ? [lostPiece] : move.endangeredPieces.slice(0, 1));
  const gain = move.captured ? sumMaterialValues([move.captured]) : 0;
  return EFFECT_SCORES[classifyMove(move)] + gain - cost;
}

/** Returns the 1-based ply of the child's most notable move that the engine approves, if any. */
export async function findHighlightPly(
  engine: Engine,
  moves: readonly MoveFacts[],
  childColor: Color,
  signal?: AbortSignal,
): Promise<number | null> {
  const candidates = moves
    .map((move, index) => ({ move, ply: index + 1, score: scoreMove(move, moves[index - 1]) }))
    .filter(({ move }) => move.color === childColor)
    .sort((first, second) => second.score - first.score);
  const screeningEngine = createScreeningEngine(engine);
  let confirmationCount = 0;
  for (const { move, ply } of candidates) {
    if (!(await isNearlyBestMove(screeningEngine, move.fenBefore, move.uci, signal))) {
      continue;
    }
    if (await isNearlyBestMove(engine, move.fenBefore, move.uci, signal)) {
      return ply;
    }
    confirmationCount += 1;
    if (confirmationCount === MAX_CONFIRMATION_COUNT) {
      break;
    }
  }
  return null;
}
