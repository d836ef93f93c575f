import type { Chess } from 'chess.js';
import { type AppliedMove, convertToAppliedMove, loadPosition } from '../rules';
import { parseSquare } from '../squares';
import { listInterpretations, type MoveConstraints, parseCastling } from './moveNotation';

/** Coordinate notation castles by moving the king to his destination or onto his rook. */
const CASTLING_BY_KING_MOVE: Partial<Record<string, string>> = {
  e1g1: 'O-O',
  e1h1: 'O-O',
  e8g8: 'O-O',
  e8h8: 'O-O',
  e1c1: 'O-O-O',
  e1a1: 'O-O-O',
  e8c8: 'O-O-O',
  e8a8: 'O-O-O',
};

/** Plays on a copy, because `undo` generates every legal move again. */
function expandSan(position: Chess, san: string): AppliedMove {
  return convertToAppliedMove(loadPosition(position.fen()).move(san, { strict: true }));
}

function matchCastling(position: Chess, castlingSan: string): AppliedMove[] {
  return position
    .moves({ piece: 'k' })
    .filter((san) => san.replace(/[+#]/, '') === castlingSan)
    .map((san) => expandSan(position, san));
}

function matchConstraints(position: Chess, constraints: MoveConstraints): AppliedMove[] {
  const { fromFile, fromRank, isCapture, to, promotion } = constraints;
  const origin = `${fromFile ?? ''}${fromRank ?? ''}`;
  const piece = constraints.piece ?? position.get(parseSquare(origin))?.type;
  if (!piece) {
    return [];
  }
  const castlingSan = CASTLING_BY_KING_MOVE[`${origin}${to}`];
  if (piece === 'k' && castlingSan) {
    return matchCastling(position, castlingSan);
  }
  // Verbose moves are slow on Hermes, so only the moves to the destination are expanded.
  return position
    .moves({ piece })
    .filter((san) => san.replace(/=.|[+#]/g, '').endsWith(to))
    .map((san) => expandSan(position, san))
    .filter((move) => move.from.includes(origin))
    .filter((move) => !isCapture || move.captured !== null)
    .filter((move) => !promotion || move.promotion === promotion);
}

/**
 * Returns every legal move that `moveText` can mean: none if it is illegal, several if it is
 * ambiguous or omits the promotion piece. Unless `isCaseReliable`, `bxc3` and `Bxc3` each match
 * both the pawn's and the bishop's capture.
 */
export function matchMoves(fen: string, moveText: string, isCaseReliable = true): AppliedMove[] {
  const position = loadPosition(fen);
  const castlingSan = parseCastling(moveText);
  if (castlingSan) {
    return matchCastling(position, castlingSan);
  }
  const [standardMatches = [], otherMatches = []] = listInterpretations(moveText).map(
    (constraints) => matchConstraints(position, constraints),
  );
  const isStandardOnly = isCaseReliable && (standardMatches.length > 0 || moveText.startsWith('B'));
  return isStandardOnly ? standardMatches : [...standardMatches, ...otherMatches];
}
