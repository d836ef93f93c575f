import { STANDARD_START_FEN } from '../../../src/chess/fen';
import { isCapture } from '../../../src/engine/captures';
import {
  BISHOP,
  EN_PASSANT_FLAG,
  getDestination,
  getMovedType,
  getRelativeRank,
  KING,
  PAWN,
  WHITE,
  type EncodedMove,
} from '../../../src/engine/encoding';
import { PAWN_PUSH_STEPS } from '../../../src/engine/geometry';
import { generateLegalMoves } from '../../../src/engine/legalMoves';
import { convertToUci } from '../../../src/engine/notation';
import type { Position } from '../../../src/engine/Position';
import { formatFen, parseFen } from '../../../src/engine/positionFen';
import type { RandomNumberGenerator } from '../../../src/random/random';
import type { UciMove } from '../../../src/types/chess';
import { gainsAtLeast, measureBestGain, SHALLOW_DEPTH } from '../analysis/materialSearch';
import { sortByActivity } from '../analysis/soundMoves';
import { getPieceType } from '../analysis/threats';
import type { PositionSampler } from '../PuzzleGroup';
import { shuffleByWeight } from './shuffle';

/** The relative frequency of each move, written for White and mirrored for Black. */
export type Repertoire = Readonly<Record<UciMove, number>>;

const CENTER_PAWN_MOVES = { e2e4: 60, d2d4: 8, d2d3: 4, e2e3: 4 };
const KNIGHT_MOVES = { g1f3: 10, b1c3: 8 };
const BISHOP_MOVES = { f1c4: 6, f1b5: 4, f1e2: 2, f1d3: 3, c1f4: 5, c1g5: 4, c1e3: 4 };

export const CLASSICAL_REPERTOIRE: Repertoire = {
  ...CENTER_PAWN_MOVES,
  ...KNIGHT_MOVES,
  ...BISHOP_MOVES,
  e1g1: 20,
  c2c4: 1,
  c2c3: 1,
  a2a3: 0.5,
  h2h3: 0.5,
};

export const EARLY_QUEEN_REPERTOIRE: Repertoire = {
  e2e4: 1000,
  d1h5: 12,
  d1f3: 8,
  d1g4: 1,
  f1c4: 20,
  b1c3: 2,
  d2d3: 2,
  g1e2: 0.5,
  c2c3: 0.5,
};

function getMoveWeight(position: Position, move: EncodedMove, repertoire: Repertoire): number {
  const color = position.sideToMove;
  const destination = getDestination(move);
  const blocksHomePawn =
    getMovedType(move) === BISHOP &&
    getRelativeRank(destination, color) === 2 &&
    getPieceType(position, destination - PAWN_PUSH_STEPS[color]) === PAWN;
  const uciMove = convertToUci(move);
  const whiteMove =
    color === WHITE ? uciMove : uciMove.replace(/\d/g, (rank) => String(9 - Number(rank)));
  return blocksHomePawn ? 0 : (repertoire[whiteMove] ?? 0);
}

/** Puts the usual developing moves first, so that a reveal shows one of them. */
export function sortByBookFrequency(
  position: Position,
  moves: readonly EncodedMove[],
): EncodedMove[] {
  const getWeight = (move: EncodedMove): number =>
    getMoveWeight(position, move, CLASSICAL_REPERTOIRE);
  return [...moves].sort((first, second) => getWeight(second) - getWeight(first));
}

/**
 * Returns the moves that concede no material: those of `repertoire` in weighted random order, or
 * else, when the position calls for a capture or a retreat, all others, the most active first.
 */
export function listBookMoves(
  position: Position,
  repertoire: Repertoire,
  random: RandomNumberGenerator,
): EncodedMove[] {
  const bestGainCp = measureBestGain(position, SHALLOW_DEPTH);
  const isSound = (move: EncodedMove): boolean =>
    gainsAtLeast(position, move, bestGainCp, SHALLOW_DEPTH);
  const getWeight = (move: EncodedMove): number => getMoveWeight(position, move, repertoire);
  const moves = generateLegalMoves(position).filter((move) => !(move & EN_PASSANT_FLAG));

  const bookMoves = moves.filter(
    (move) => getWeight(move) > 0 && !isCapture(move) && isSound(move),
  );
  if (bookMoves.length > 0) {
    return shuffleByWeight(random, bookMoves, getWeight);
  }
  return sortByActivity(moves.filter((move) => getMovedType(move) !== KING && isSound(move)));
}

/** Returns the FEN of the start and after each ply. `repertoires` is indexed by color. */
export function playOpening(
  repertoires: readonly [Repertoire, Repertoire],
  plyCount: number,
  random: RandomNumberGenerator,
): string[] {
  const position = parseFen(STANDARD_START_FEN);
  const fens = [STANDARD_START_FEN];
  while (fens.length <= plyCount) {
    const moves = listBookMoves(position, repertoires[position.sideToMove], random);
    if (moves.length === 0) {
      break;
    }
    position.makeMove(moves[0]);
    fens.push(formatFen(position));
  }
  return fens;
}

interface OpeningSampleOptions {
  childColor: number;
  repertoires: readonly [Repertoire, Repertoire];
  plyCount: number;
}

/** Samples the child's turns of one opening, except where en passant, not yet taught, is possible. */
export function createOpeningSampler(options: OpeningSampleOptions): PositionSampler {
  return (random) =>
    shuffleByWeight(random, playOpening(options.repertoires, options.plyCount, random))
      .map(parseFen)
      .filter(
        (position) =>
          position.sideToMove === options.childColor &&
          !position.isInCheck() &&
          generateLegalMoves(position).every((move) => !(move & EN_PASSANT_FLAG)),
      );
}
