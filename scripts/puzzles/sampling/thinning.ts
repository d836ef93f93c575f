import {
  BLACK,
  COLOR_SHIFT,
  KING,
  LAST_RANK,
  NO_PIECE,
  RANK_STEP,
  TYPE_MASK,
} from '../../../src/engine/encoding';
import { BOARD_SQUARES } from '../../../src/engine/geometry';
import { getTypeSymbol } from '../../../src/engine/notation';
import { Position } from '../../../src/engine/Position';
import { pickInteger, type RandomNumberGenerator } from '../../../src/random/random';
import type { PositionSampler } from '../PuzzleGroup';
import { playQuietMove, type Mutation } from './mutations';
import { involvesSpecialMove, isOpponentInCheck, measureMaterialBalance } from './plausibility';
import { getSelfPlayGame } from './selfPlay';
import { shuffleByWeight } from './shuffle';

/** Both ends are inclusive. */
export type Range = readonly [minimum: number, maximum: number];

export interface ThinningOptions {
  pieceCount: Range;
  /** The piece types to keep, as lower-case letters. Without `k` the board has no kings. */
  pieceTypes?: string;
  /** White's material lead, in pawns. */
  materialBalance?: Range;
  /** Applied after thinning. Defaults to `playQuietMove`. */
  mutatePosition?: Mutation;
}

interface PlacedPiece {
  piece: number;
  square: number;
}

export const KINGLESS_PIECE_TYPES = 'pnbrq';
const DEFAULT_MATERIAL_BALANCE: Range = [-3, 3];

export function isInRange(value: number, [minimum, maximum]: Range): boolean {
  return value >= minimum && value <= maximum;
}

function swapColor({ piece, square }: PlacedPiece): PlacedPiece {
  return { piece: piece ^ (1 << COLOR_SHIFT), square: square ^ (LAST_RANK * RANK_STEP) };
}

function isKing({ piece }: PlacedPiece): boolean {
  return (piece & TYPE_MASK) === KING;
}

/** Keeps a random subset of the pieces, with Black to move. Null when that is unusable. */
function thinPosition(
  { board: { pieces } }: Position,
  {
    pieceCount,
    pieceTypes = 'pnbrqk',
    materialBalance = DEFAULT_MATERIAL_BALANCE,
  }: ThinningOptions,
  random: RandomNumberGenerator,
): Position | null {
  const candidates = BOARD_SQUARES.map((square) => ({ piece: pieces[square], square })).filter(
    ({ piece }) => piece !== NO_PIECE && pieceTypes.includes(getTypeSymbol(piece & TYPE_MASK)),
  );
  const keptPieces = shuffleByWeight(random, candidates, (candidate) =>
    isKing(candidate) ? Infinity : 1,
  ).slice(0, pickInteger(random, ...pieceCount));

  const position = new Position();
  for (const { piece, square } of random() < 0.5 ? keptPieces : keptPieces.map(swapColor)) {
    position.board.addPiece(piece, square);
  }
  position.sideToMove = BLACK;
  position.checkerSquare = position.findChecker();
  const isUsable =
    isInRange(keptPieces.length, pieceCount) &&
    isInRange(measureMaterialBalance(position), materialBalance) &&
    !position.isInCheck() &&
    !isOpponentInCheck(position) &&
    !involvesSpecialMove(position);
  return isUsable ? position : null;
}

function* sampleGame(
  game: readonly Position[],
  options: ThinningOptions,
  random: RandomNumberGenerator,
): Iterable<Position> {
  const { mutatePosition = playQuietMove } = options;
  for (const gamePosition of shuffleByWeight(random, game)) {
    const position = thinPosition(gamePosition, options, random);
    if (position) {
      yield* mutatePosition(position, random);
    }
  }
}

/** Samples the positions of one self-play game, each with some of its pieces removed. */
export function createGameSampler(options: ThinningOptions): PositionSampler {
  return (random, seed) => sampleGame(getSelfPlayGame(seed), options, random);
}
