import { canAttack, findCheapestAttacker, findXrayAttacker } from '../../../src/engine/attacks';
import { listWinningCaptures } from '../../../src/engine/captures';
import {
  BLACK,
  COLOR_SHIFT,
  encodeMove,
  getDestination,
  getOrigin,
  NO_MOVE,
  NO_PIECE,
  NO_SQUARE,
  PAWN,
  TYPE_MASK,
  WHITE,
  type EncodedMove,
} from '../../../src/engine/encoding';
import { BOARD_SQUARES } from '../../../src/engine/geometry';
import { generateLegalMoves, isMatingMove } from '../../../src/engine/legalMoves';
import { inspectAfterMoves } from '../../../src/engine/moveSequences';
import type { Position } from '../../../src/engine/Position';
import { allowsMateInOne, findMatingMove } from '../../../src/engine/tactics';

export function getPieceType({ board }: Position, square: number): number {
  return board.pieces[square] & TYPE_MASK;
}

export function listPieceSquares({ board: { pieces } }: Position, color: number): number[] {
  return BOARD_SQUARES.filter(
    (square) => pieces[square] !== NO_PIECE && pieces[square] >> COLOR_SHIFT === color,
  );
}

export function isDefended({ board }: Position, square: number): boolean {
  return findCheapestAttacker(board, square, board.pieces[square] >> COLOR_SHIFT) !== NO_SQUARE;
}

/** Returns the captures with which the opponent would win material if the side to move passed. */
export function listThreats(position: Position): EncodedMove[] {
  return inspectAfterMoves(position, [NO_MOVE], listWinningCaptures).map(({ move }) => move);
}

export function listMatingMoves(position: Position): EncodedMove[] {
  return generateLegalMoves(position).filter((move) => isMatingMove(position, move));
}

export function findMateThreat(position: Position): EncodedMove | null {
  return inspectAfterMoves(position, [NO_MOVE], findMatingMove);
}

export function listMateDefenses(position: Position): EncodedMove[] {
  return generateLegalMoves(position).filter((move) => !allowsMateInOne(position, move));
}

/** Returns each attack by `color` as a capture, including unprofitable ones and checks. */
export function listAttacks(position: Position, color: number): EncodedMove[] {
  const { pieces } = position.board;
  const targetSquares = listPieceSquares(position, color ^ 1);
  return listPieceSquares(position, color).flatMap((from) =>
    targetSquares
      .filter((to) => canAttack(pieces, pieces[from], from, to))
      .map((to) => encodeMove(from, to, getPieceType(position, from), getPieceType(position, to))),
  );
}

/** Returns every attack of the moved piece, and the attacks that `move` discovers. */
export function listNewAttacks(position: Position, move: EncodedMove): EncodedMove[] {
  const color = position.sideToMove;
  const earlierAttacks = listAttacks(position, color);
  return inspectAfterMoves(position, [move], () => listAttacks(position, color)).filter(
    (attack) => !earlierAttacks.includes(attack),
  );
}

/** Returns the piece that the target of `attack` shields from the same attacker, if any. */
export function findShieldedSquare(position: Position, attack: EncodedMove): number | null {
  const { pieces } = position.board;
  const attackerColor = pieces[getOrigin(attack)] >> COLOR_SHIFT;
  const shieldedSquare = listPieceSquares(position, attackerColor ^ 1).find(
    (square) =>
      findXrayAttacker(pieces, square, getDestination(attack), attackerColor) === getOrigin(attack),
  );
  return shieldedSquare ?? null;
}

/** Tells whether a white piece hides another's attack on a black piece other than a pawn. */
export function hasMaskedAttack(position: Position): boolean {
  const { pieces } = position.board;
  const ownSquares = listPieceSquares(position, WHITE);
  return listPieceSquares(position, BLACK)
    .filter((target) => getPieceType(position, target) !== PAWN)
    .some((target) =>
      ownSquares.some((square) => findXrayAttacker(pieces, target, square, WHITE) !== NO_SQUARE),
    );
}
