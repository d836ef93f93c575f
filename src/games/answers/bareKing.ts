import { isCapture } from '../../engine/captures';
import { getDestination, WHITE, type EncodedMove } from '../../engine/encoding';
import { getCenterDistance, getKingDistance } from '../../engine/geometry';
import { generateLegalMoves } from '../../engine/legalMoves';
import { inspectAfterMoves } from '../../engine/moveSequences';
import type { Position } from '../../engine/Position';
import { findLowestCostMove } from '../../engine/tactics';

/** Exceeds every king distance, so that centralization decides first. */
const CENTER_DISTANCE_WEIGHT = 10;

/** Returns the squares of White's queen or rooks. Black always has the bare king. */
export function listMajorPieceSquares({ board }: Position): number[] {
  const { nonPawns, kingSquare } = board.sides[WHITE];
  return Array.from(nonPawns.squares.subarray(0, nonPawns.count)).filter(
    (square) => square !== kingSquare,
  );
}

/** Tells whether `move` neither stalemates the bare king nor lets him capture. */
export function keepsForcedWin(position: Position, move: EncodedMove): boolean {
  return inspectAfterMoves(position, [move], () => {
    const replies = generateLegalMoves(position);
    return replies.length === 0 ? position.isInCheck() : !replies.some(isCapture);
  });
}

/** The king runs to the center, and then toward a piece to attack. Null when he has no move. */
export function chooseKingReply(position: Position): EncodedMove | null {
  const pieceSquares = listMajorPieceSquares(position);
  return findLowestCostMove(generateLegalMoves(position), (reply) => {
    const destination = getDestination(reply);
    const pieceDistances = pieceSquares.map((square) => getKingDistance(destination, square));
    return getCenterDistance(destination) * CENTER_DISTANCE_WEIGHT + Math.min(...pieceDistances);
  });
}
