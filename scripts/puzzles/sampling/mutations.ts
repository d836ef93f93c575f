import { isLightSquare } from '../../../src/chess/squares';
import { isCapture } from '../../../src/engine/captures';
import {
  KING,
  NO_MOVE,
  NO_PIECE,
  PAWN,
  WHITE,
  type EncodedMove,
} from '../../../src/engine/encoding';
import { BOARD_SQUARES } from '../../../src/engine/geometry';
import { generateLegalMoves } from '../../../src/engine/legalMoves';
import { getSquareName } from '../../../src/engine/notation';
import type { Position } from '../../../src/engine/Position';
import { isLosingExchange } from '../../../src/engine/staticExchange';
import { isCheckingMove } from '../../../src/engine/tactics';
import type { RandomNumberGenerator } from '../../../src/random/random';
import { getPieceType, listPieceSquares } from '../analysis/threats';
import { involvesSpecialMove, isOpponentInCheck } from './plausibility';
import { shuffleByWeight } from './shuffle';

/** Changes `position`, which has Black to move, in place and yields it after each change. */
export type Mutation = (position: Position, random: RandomNumberGenerator) => Iterable<Position>;

const MOVES_PER_POSITION = 8;

function* playEachMove(
  position: Position,
  random: RandomNumberGenerator,
  isCandidate: (move: EncodedMove) => boolean,
): Iterable<Position> {
  const moves = generateLegalMoves(position).filter(
    (move) => !isCapture(move) && isCandidate(move),
  );
  for (const move of shuffleByWeight(random, moves).slice(0, MOVES_PER_POSITION)) {
    position.makeMove(move);
    if (!involvesSpecialMove(position)) {
      yield position;
    }
    position.unmakeMove();
  }
}

/** A random quiet move stands for the beginner's mistake or threat that creates the puzzle. */
export function playQuietMove(
  position: Position,
  random: RandomNumberGenerator,
): Iterable<Position> {
  return playEachMove(position, random, (move) => !isLosingExchange(position, move));
}

/** Includes checks that lose the checking piece. */
export function playCheck(position: Position, random: RandomNumberGenerator): Iterable<Position> {
  return playEachMove(position, random, (move) => isCheckingMove(position, move));
}

/**
 * Tries one white piece on every empty square of its own square's color, with White to move. This
 * reaches patterns that are rare in games, such as a knight's mate.
 */
export function* relocatePiece(
  position: Position,
  random: RandomNumberGenerator,
): Iterable<Position> {
  const { board } = position;
  const pieceSquares = listPieceSquares(position, WHITE).filter(
    (square) => ![PAWN, KING].includes(getPieceType(position, square)),
  );
  position.makeMove(NO_MOVE);
  for (const origin of shuffleByWeight(random, pieceSquares).slice(0, 1)) {
    const isOriginLight = isLightSquare(getSquareName(origin));
    const destinations = BOARD_SQUARES.filter(
      (square) =>
        board.pieces[square] === NO_PIECE && isLightSquare(getSquareName(square)) === isOriginLight,
    );
    for (const destination of shuffleByWeight(random, destinations)) {
      board.movePiece(origin, destination);
      position.checkerSquare = position.findChecker();
      if (!position.isInCheck() && !isOpponentInCheck(position) && !involvesSpecialMove(position)) {
        yield position;
      }
      board.movePiece(destination, origin);
    }
  }
}
