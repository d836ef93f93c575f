import {
  CASTLING_FLAG,
  type EncodedMove,
  getCapturedType,
  getDestination,
  getMovedType,
  getOrigin,
  getPromotionType,
  NO_PIECE,
  PAWN,
} from '../../../../src/engine/encoding';
import { getSquareName, getTypeSymbol } from '../../../../src/engine/notation';

/** A move with the facts about its position that change how it is written. */
export interface WrittenMove {
  move: EncodedMove;
  givesCheck: boolean;
  /** Another piece of the same type can reach the destination. */
  isAmbiguous: boolean;
}

/** A way to write a move, or a part of one, with its frequency relative to the standard way. */
export type Spelling = [text: string, frequency: number];

/** Relative frequencies. */
const STANDARD = 1;
const COMMON = 0.3;
const OCCASIONAL = 0.05;
const RARE = 0.015;
const MIN_FREQUENCY = 0.004;

function getPieceLetter(type: number): string {
  return getTypeSymbol(type).toUpperCase();
}

function combineParts(...parts: Spelling[][]): Spelling[] {
  return parts.reduce((prefixes, suffixes) =>
    prefixes.flatMap(([prefix, prefixFrequency]) =>
      suffixes.map(([suffix, frequency]): Spelling => [
        prefix + suffix,
        prefixFrequency * frequency,
      ]),
    ),
  );
}

function spellCastling(move: EncodedMove): Spelling[] {
  const text = getDestination(move) > getOrigin(move) ? 'O-O' : 'O-O-O';
  return [
    [text, STANDARD],
    [text.replaceAll('-', ''), OCCASIONAL],
  ];
}

function spellPawnMove(move: EncodedMove): Spelling[] {
  const from = getSquareName(getOrigin(move));
  const to = getSquareName(getDestination(move));
  if (getCapturedType(move) === NO_PIECE) {
    return [
      [to, STANDARD],
      [`${from}-${to}`, RARE],
      [`P${to}`, RARE],
    ];
  }
  const victim = getPieceLetter(getCapturedType(move));
  return [
    [`${from[0]}x${to}`, STANDARD],
    [`${from[0]}${to}`, OCCASIONAL],
    [`${from[0]}${to[0]}`, OCCASIONAL],
    [`${from[0]}x${to[0]}`, OCCASIONAL],
    [`${from[0]}x${victim}`, RARE],
    [`${from}x${to}`, RARE],
    [`Px${victim}`, RARE],
    [`x${to}`, RARE],
    [to, RARE],
  ];
}

function spellPieceMove({ move, isAmbiguous }: WrittenMove): Spelling[] {
  const piece = getPieceLetter(getMovedType(move));
  const from = getSquareName(getOrigin(move));
  const to = getSquareName(getDestination(move));
  const movers: Spelling[] = isAmbiguous
    ? [
        [piece + from[0], STANDARD],
        [piece + from[1], COMMON],
        [piece, COMMON],
        [piece + from, OCCASIONAL],
      ]
    : [
        [piece, STANDARD],
        [piece + from[0], RARE],
        [piece + from, RARE],
      ];
  if (getCapturedType(move) === NO_PIECE) {
    return [...combineParts(movers, [[to, STANDARD]]), [`${piece}${from}-${to}`, RARE], [to, RARE]];
  }
  const victim = getPieceLetter(getCapturedType(move));
  return combineParts(movers, [
    [`x${to}`, STANDARD],
    [to, COMMON],
    [`x${victim}`, OCCASIONAL],
    [`x${victim}${to}`, RARE],
    [`x${to[0]}`, RARE],
  ]);
}

function spellPromotion(move: EncodedMove): Spelling[] {
  if (getPromotionType(move) === NO_PIECE) {
    return [['', STANDARD]];
  }
  const piece = getPieceLetter(getPromotionType(move));
  return [
    [`=${piece}`, STANDARD],
    [piece, COMMON],
    ['', COMMON],
  ];
}

function spellCheck(givesCheck: boolean): Spelling[] {
  return givesCheck
    ? [
        ['+', STANDARD],
        ['', COMMON],
        ['#', OCCASIONAL],
      ]
    : [['', STANDARD]];
}

function spellMove(writtenMove: WrittenMove): Spelling[] {
  const { move } = writtenMove;
  if (move & CASTLING_FLAG) {
    return spellCastling(move);
  }
  return getMovedType(move) === PAWN
    ? combineParts(spellPawnMove(move), spellPromotion(move))
    : spellPieceMove(writtenMove);
}

/** Lists the ways in which players write a move: "exd5", "ed", "PxP" and so on. */
export function listSpellings(writtenMove: WrittenMove): Spelling[] {
  return combineParts(spellMove(writtenMove), spellCheck(writtenMove.givesCheck)).filter(
    ([, frequency]) => frequency >= MIN_FREQUENCY,
  );
}
