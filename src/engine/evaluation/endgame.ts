import type { Side } from '../Board';
import * as encoding from '../encoding';
import * as geometry from '../geometry';

const { KNIGHT, ROOK, EXCHANGE_VALUES_CP, LAST_RANK, getFile, getRank } = encoding;
const { getCenterDistance } = geometry;

/** Without pawns, a lead of one minor piece is rarely enough to win. */
const MAX_DRAWN_LEAD_CP = EXCHANGE_VALUES_CP[KNIGHT];
const MIN_MATING_MATERIAL_CP = EXCHANGE_VALUES_CP[ROOK];
const LIKELY_DRAW_SCALE = 0.25;

const EDGE_WEIGHT_CP = 20;
const KING_PROXIMITY_WEIGHT_CP = 8;
const MAX_MANHATTAN_DISTANCE = 2 * LAST_RANK;

/** Returns the share of its advantage, from 0 to 1, that `leader` can expect to convert. */
export function getWinningScale(leader: Side, defender: Side): number {
  if (
    leader.pawns.count > 0 ||
    leader.pieceMaterialCp - defender.pieceMaterialCp > MAX_DRAWN_LEAD_CP
  ) {
    return 1;
  }
  return leader.pieceMaterialCp < MIN_MATING_MATERIAL_CP ? 0 : LIKELY_DRAW_SCALE;
}

/**
 * Rewards driving a nearly bare king to the edge and following it with the other king, which
 * leads toward a mate that is still beyond the search depth.
 */
export function getMopUpBonus(leader: Side, defender: Side): number {
  if (
    defender.pieceMaterialCp > MIN_MATING_MATERIAL_CP ||
    leader.pieceMaterialCp - defender.pieceMaterialCp <= MAX_DRAWN_LEAD_CP
  ) {
    return 0;
  }
  const manhattanDistance =
    Math.abs(getFile(leader.kingSquare) - getFile(defender.kingSquare)) +
    Math.abs(getRank(leader.kingSquare) - getRank(defender.kingSquare));
  return (
    EDGE_WEIGHT_CP * getCenterDistance(defender.kingSquare) +
    KING_PROXIMITY_WEIGHT_CP * (MAX_MANHATTAN_DISTANCE - manhattanDistance)
  );
}
