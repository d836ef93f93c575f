import type { PieceSymbol, Square } from '../../types/chess';
import { parsePieceSymbol } from '../pieces';
import { parseSquare } from '../squares';

/** What a written move states. A null field is one that it leaves open. */
export interface MoveConstraints {
  /** Null in coordinate notation (`g1f3`), where the origin identifies the piece. */
  piece: PieceSymbol | null;
  fromFile: string | null;
  fromRank: string | null;
  isCapture: boolean;
  to: Square;
  promotion: PieceSymbol | null;
}

const MOVE_PATTERN = /^([a-h])?([1-8])?([-x:])?([a-h][1-8])(?:[=/(]{0,2}([qrbn])\)?)?$/;
const CASTLING_PATTERN = /^[o0](\W?[o0]){1,2}$/i;

/** Removes spaces, check marks, annotation glyphs and an en passant suffix. */
function stripMove(moveText: string): string {
  return moveText.replace(/[\s+#!?.]/g, '').replace(/ep$/i, '');
}

/** Returns the SAN of castling written with letters or zeros, or null for any other text. */
export function parseCastling(moveText: string): 'O-O' | 'O-O-O' | null {
  const text = stripMove(moveText);
  if (!CASTLING_PATTERN.test(text)) {
    return null;
  }
  return text.replace(/\W/g, '').length === 2 ? 'O-O' : 'O-O-O';
}

function parseSquares(text: string, piece: PieceSymbol | null): MoveConstraints[] {
  const match = MOVE_PATTERN.exec(text.toLowerCase());
  if (!match) {
    return [];
  }
  const [, fromFile, fromRank, separator, to, promotion] = match;
  const isCapture = separator === 'x' || separator === ':';
  const impliedPiece = piece ?? (fromFile && fromRank ? null : 'p');
  const impliedFile = impliedPiece === 'p' && !isCapture ? to[0] : null;
  return [
    {
      piece: impliedPiece,
      fromFile: fromFile ?? impliedFile,
      fromRank: fromRank ?? null,
      isCapture,
      to: parseSquare(to),
      promotion: promotion ? parsePieceSymbol(promotion) : null,
    },
  ];
}

/**
 * Parses short, long or coordinate notation in either letter case. Returns two interpretations,
 * the one that SAN prescribes first, when a leading `b` can be a file or a bishop.
 */
export function listInterpretations(moveText: string): MoveConstraints[] {
  const text = stripMove(moveText);
  if (!/^[kqrbnp]/i.test(text) || /^b\d/.test(text)) {
    return parseSquares(text, null);
  }
  const pieceMoves = parseSquares(text.slice(1), parsePieceSymbol(text[0]));
  const fileMoves = /^b[^b]/i.test(text) ? parseSquares(text, null) : [];
  return text.startsWith('b') ? [...fileMoves, ...pieceMoves] : [...pieceMoves, ...fileMoves];
}

/** Returns false for a lower-case piece letter or an upper-case file. */
export function hasStandardCase(moveText: string): boolean {
  return !/^[kqrn]|^bb|[AC-H]|B\d$/.test(moveText);
}
