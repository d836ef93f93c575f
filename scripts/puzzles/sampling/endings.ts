import { BLACK, encodePiece, getRank, NO_PIECE, WHITE } from '../../../src/engine/encoding';
import { BOARD_SQUARES } from '../../../src/engine/geometry';
import { getTypeCode } from '../../../src/engine/notation';
import type { Position } from '../../../src/engine/Position';
import { parseFen } from '../../../src/engine/positionFen';
import { pickElement, type RandomNumberGenerator } from '../../../src/random/random';
import type { PositionSampler } from '../PuzzleGroup';
import { isOpponentInCheck } from './plausibility';
import { isInRange } from './thinning';

const EMPTY_BOARD_FEN = '8/8/8/8/8/8/8/8 w - - 0 1';
const BATCH_SIZE = 50;

function addRandomPieces(
  baseFen: string,
  material: string,
  random: RandomNumberGenerator,
): Position {
  const position = parseFen(baseFen);
  for (const [, symbol, minRank, maxRank] of material.matchAll(/(\w)(\d)-(\d)/g)) {
    const ranks = [Number(minRank), Number(maxRank)] as const;
    const typeSymbol = symbol.toLowerCase();
    const piece = encodePiece(symbol === typeSymbol ? BLACK : WHITE, getTypeCode(typeSymbol));
    const freeSquares = BOARD_SQUARES.filter(
      (square) =>
        position.board.pieces[square] === NO_PIECE && isInRange(getRank(square) + 1, ranks),
    );
    position.board.addPiece(piece, pickElement(random, freeSquares));
  }
  position.checkerSquare = position.findChecker();
  return position;
}

/**
 * Samples endings, which self-play reaches too seldom. `material` lists the pieces to add to
 * `baseFen`, each as a FEN letter and its range of ranks, such as `K1-2 R1-7 k8-8`.
 */
export function createEndingSampler(material: string, baseFen = EMPTY_BOARD_FEN): PositionSampler {
  return (random) =>
    Array.from({ length: BATCH_SIZE }, () => addRandomPieces(baseFen, material, random)).filter(
      (position) => !position.isInCheck() && !isOpponentInCheck(position),
    );
}
