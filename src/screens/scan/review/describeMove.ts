import type { TFunction } from 'i18next';
import { getSideToMove } from '../../../chess/fen';
import { listInterpretations, parseCastling } from '../../../chess/pgn/moveNotation';
import type { AppliedMove } from '../../../chess/rules';
import { matchTypedMove } from '../../../scoresheet/matchTypedMove';

function classifyMove({
  isCastling,
  isEnPassant,
  captured,
}: AppliedMove): 'castling' | 'enPassant' | 'capture' | 'plain' {
  if (isCastling) {
    return 'castling';
  }
  if (isEnPassant) {
    return 'enPassant';
  }
  return captured ? 'capture' : 'plain';
}

/** Returns text such as "Knight from b1 to d2", for a reader who does not know notation. */
export function describeMove(t: TFunction, move: AppliedMove): string {
  const { piece, from, to, captured, promotion } = move;
  const movement = t(`scan.moves.${classifyMove(move)}`, {
    piece: t(`board.pieces.${piece}`),
    captured: captured && t(`board.pieces.${captured}`),
    from,
    to,
  });
  const description = promotion
    ? t('scan.moves.promotion', { move: movement, promotion: t(`board.pieces.${promotion}`) })
    : movement;
  return description[0].toUpperCase() + description.slice(1);
}

/** Says why `moveText` does not name exactly one legal move in `fen`. */
export function describeMoveError(t: TFunction, fen: string, moveText: string): string {
  if (matchTypedMove(fen, moveText).length > 1) {
    return t('scan.review.ambiguous');
  }
  const color = t(`board.colors.${getSideToMove(fen)}`);
  if (parseCastling(moveText)) {
    return t('scan.review.impossibleCastling', { color });
  }
  const [constraints] = listInterpretations(moveText);
  if (!constraints) {
    return t('scan.review.malformed');
  }
  const { piece, fromFile, fromRank, isCapture, to } = constraints;
  // When the text names an origin, another piece of that type may well reach the square.
  const hasOrigin = fromRank !== null || (fromFile !== null && (piece !== 'p' || isCapture));
  if (!piece || hasOrigin) {
    return t('scan.review.wrongOrigin', { square: to });
  }
  return t(isCapture ? 'scan.review.impossibleCapture' : 'scan.review.unreachableSquare', {
    color,
    piece: t(`board.pieces.${piece}`),
    square: to,
  });
}
