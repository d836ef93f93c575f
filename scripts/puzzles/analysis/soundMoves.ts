import {
  getDestination,
  getMovedType,
  getOrigin,
  type EncodedMove,
} from '../../../src/engine/encoding';
import { getCenterDistance } from '../../../src/engine/geometry';
import { inspectAfterMoves } from '../../../src/engine/moveSequences';
import { convertToUci } from '../../../src/engine/notation';
import type { Position } from '../../../src/engine/Position';
import { formatFen } from '../../../src/engine/positionFen';
import { getMaterialGain } from '../../../src/engine/staticExchange';
import { findWinningReply } from '../../../src/engine/tactics';
import { cachedEngine } from '../cachedEngine';
import { findCorrectedVerdict } from '../corrections';
import { gainsAtLeast, PAWN_CP, SHALLOW_DEPTH } from './materialSearch';

const SEARCH_SETTINGS = { maxDepth: 5, maxNodes: 4000 };

function measureActivity(move: EncodedMove): number {
  const centralization =
    getCenterDistance(getOrigin(move)) - getCenterDistance(getDestination(move));
  return getMaterialGain(move) + centralization - getMovedType(move);
}

/** Puts captures first, and then the moves of minor pieces toward the center. */
export function sortByActivity(moves: readonly EncodedMove[]): EncodedMove[] {
  return [...moves].sort((first, second) => measureActivity(second) - measureActivity(first));
}

/** The material search rejects a lost piece far more cheaply than an engine does. */
export function excludeBlunders(position: Position, moves: readonly EncodedMove[]): EncodedMove[] {
  return moves.filter((move) => gainsAtLeast(position, move, -PAWN_CP, SHALLOW_DEPTH));
}

async function evaluateFen(fen: string): Promise<number> {
  return (await cachedEngine.searchPosition({ fen, ...SEARCH_SETTINGS })).scoreCp;
}

/** Returns the `moves` within `maxDropCp` of the best move. A saved correction decides first. */
export async function listSoundMoves(
  position: Position,
  moves: readonly EncodedMove[],
  maxDropCp: number,
): Promise<EncodedMove[]> {
  const fen = formatFen(position);
  const minScoreCp = (await evaluateFen(fen)) - maxDropCp;
  // A search this small cannot tell a sound gambit from a lost pawn, so it accepts neither.
  const estimateSoundness = async (move: EncodedMove): Promise<boolean> =>
    findWinningReply(position, move) === null &&
    -(await evaluateFen(inspectAfterMoves(position, [move], formatFen))) >= minScoreCp;

  const soundMoves: EncodedMove[] = [];
  for (const move of excludeBlunders(position, moves)) {
    if (findCorrectedVerdict(fen, convertToUci(move)) ?? (await estimateSoundness(move))) {
      soundMoves.push(move);
    }
  }
  return sortByActivity(soundMoves);
}
