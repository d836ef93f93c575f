import type { Color, PieceSymbol, Square, UciMove } from '../types/chess';
import { parsePlacement } from './fen';
import { getOppositeColor, MATERIAL_VALUES } from './pieces';
import {
  type AppliedMove,
  applyMove,
  getPositionStatus,
  loadPosition,
  type PositionStatus,
} from './rules';

/** What a move visibly does, without a search. Each list has its most valuable piece first. */
export interface MoveFacts extends AppliedMove {
  statusAfter: PositionStatus;
  /** The mover's pieces that were en prise, or in check, before the move and are not after it. */
  savedPieces: PieceSymbol[];
  /** The mover's pieces that are en prise after the move. */
  endangeredPieces: PieceSymbol[];
  /** The opponent's pieces, other than the king, that the move puts en prise. */
  attackedPieces: PieceSymbol[];
}

interface PlacedPiece {
  square: Square;
  type: PieceSymbol;
}

/** Lists the pieces of `color` that are attacked and undefended, or attacked by a cheaper piece. */
function listEnPrisePieces(fen: string, color: Color): PlacedPiece[] {
  const position = loadPosition(fen);
  const isEnPrise = ({ square, type }: PlacedPiece): boolean => {
    const isDefended = type !== 'k' && position.isAttacked(square, color);
    return position.attackers(square, getOppositeColor(color)).some((attackerSquare) => {
      const attacker = position.get(attackerSquare)?.type ?? 'k';
      return !isDefended || (attacker !== 'k' && MATERIAL_VALUES[attacker] < MATERIAL_VALUES[type]);
    });
  };
  return [...parsePlacement(fen)]
    .filter(([, piece]) => piece.color === color)
    .map(([square, { type }]) => ({ square, type }))
    .filter(isEnPrise)
    .sort((first, second) => MATERIAL_VALUES[second.type] - MATERIAL_VALUES[first.type]);
}

function includesSquare(pieces: readonly PlacedPiece[], square: Square): boolean {
  return pieces.some((piece) => piece.square === square);
}

/** Throws when `move` is illegal in `fen`. */
export function deriveMoveFacts(fen: string, move: UciMove): MoveFacts {
  const appliedMove = applyMove(fen, move);
  const { color, from, to, fenAfter } = appliedMove;
  const ownPiecesAfter = listEnPrisePieces(fenAfter, color);
  const opposingPiecesBefore = listEnPrisePieces(fen, getOppositeColor(color));
  return {
    ...appliedMove,
    statusAfter: getPositionStatus(fenAfter),
    savedPieces: listEnPrisePieces(fen, color)
      .filter(({ square }) => !includesSquare(ownPiecesAfter, square === from ? to : square))
      .map(({ type }) => type),
    endangeredPieces: ownPiecesAfter.map(({ type }) => type),
    attackedPieces: listEnPrisePieces(fenAfter, getOppositeColor(color))
      .filter(({ square, type }) => type !== 'k' && !includesSquare(opposingPiecesBefore, square))
      .map(({ type }) => type),
  };
}
