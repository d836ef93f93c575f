import { CASTLING_RULES } from './castling';
import {
  BLACK,
  BOARD_WIDTH,
  COLOR_SHIFT,
  EN_PASSANT_FLAG,
  encodePiece,
  encodeSquare,
  KING,
  LAST_RANK,
  NO_PIECE,
  NO_SQUARE,
  PAWN,
  ROOK,
  TYPE_MASK,
  WHITE,
} from './encoding';
import { PAWN_PUSH_STEPS } from './geometry';
import { generateLegalMoves } from './legalMoves';
import { getSquareCode, getSquareName, getTypeCode, getTypeSymbol } from './notation';
import { Position } from './Position';

const FEN_PATTERN =
  /^((?:[1-8pnbrqkPNBRQK]+\/){7}[1-8pnbrqkPNBRQK]+) ([wb]) (-|[KQkq]+) (-|[a-h][36])(?: (\d+) (\d+))?$/;
const EMPTY_SQUARE_SYMBOL = '.';

function placePieces({ board }: Position, placement: string): void {
  placement.split('/').forEach((row, rowIndex) => {
    const symbols = row.replace(/\d/g, (count) => EMPTY_SQUARE_SYMBOL.repeat(Number(count)));
    if (symbols.length !== BOARD_WIDTH) {
      throw new RangeError(`each rank of fen must have ${BOARD_WIDTH} squares, received ${row}`);
    }
    symbols.split('').forEach((symbol, file) => {
      if (symbol !== EMPTY_SQUARE_SYMBOL) {
        const typeSymbol = symbol.toLowerCase();
        const piece = encodePiece(symbol === typeSymbol ? BLACK : WHITE, getTypeCode(typeSymbol));
        board.addPiece(piece, encodeSquare(file, LAST_RANK - rowIndex));
      }
    });
  });
}

function parseCastlingRights({ board }: Position, field: string): number {
  return CASTLING_RULES.filter(
    ({ symbol, color, kingFrom, rookFrom }) =>
      field.includes(symbol) &&
      board.pieces[kingFrom] === encodePiece(color, KING) &&
      board.pieces[rookFrom] === encodePiece(color, ROOK),
  ).reduce((rights, { right }) => rights | right, 0);
}

function parseEnPassantSquare({ board, sideToMove }: Position, field: string): number {
  if (field === '-') {
    return NO_SQUARE;
  }
  const square = getSquareCode(field);
  const pushedPiece = board.pieces[square - PAWN_PUSH_STEPS[sideToMove]];
  return pushedPiece === encodePiece(sideToMove ^ 1, PAWN) ? square : NO_SQUARE;
}

/**
 * Accepts boards without kings, and drops castling and en passant rights that the placement
 * contradicts. Throws a RangeError when `fen` is malformed.
 */
export function parseFen(fen: string): Position {
  const fields = FEN_PATTERN.exec(fen.trim());
  if (!fields) {
    throw new RangeError(`fen must be in Forsyth-Edwards Notation, received ${fen}`);
  }
  const [, placement, color, castling, enPassant, halfmoveClock = 0, fullmoveNumber = 1] = fields;
  const position = new Position();
  placePieces(position, placement);
  position.sideToMove = color === 'w' ? WHITE : BLACK;
  position.castlingRights = parseCastlingRights(position, castling);
  position.enPassantSquare = parseEnPassantSquare(position, enPassant);
  position.halfmoveClock = Number(halfmoveClock);
  position.fullmoveNumber = Number(fullmoveNumber);
  position.checkerSquare = position.findChecker();
  return position;
}

function formatPiece(piece: number): string {
  if (piece === NO_PIECE) {
    return EMPTY_SQUARE_SYMBOL;
  }
  const symbol = getTypeSymbol(piece & TYPE_MASK);
  return piece >> COLOR_SHIFT === WHITE ? symbol.toUpperCase() : symbol;
}

function formatPlacement({ board }: Position): string {
  const rows = Array.from({ length: BOARD_WIDTH }, (_, rowIndex) => {
    const firstSquare = encodeSquare(0, LAST_RANK - rowIndex);
    return Array.from(
      board.pieces.subarray(firstSquare, firstSquare + BOARD_WIDTH),
      formatPiece,
    ).join('');
  });
  return rows.join('/').replace(/\.+/g, (emptySquares) => String(emptySquares.length));
}

/** Like chess.js, writes the en passant square only when the capture is legal. */
export function formatFen(position: Position): string {
  const castlingRules = CASTLING_RULES.filter(({ right }) => position.castlingRights & right);
  const canCaptureEnPassant =
    position.enPassantSquare !== NO_SQUARE &&
    generateLegalMoves(position).some((move) => move & EN_PASSANT_FLAG);
  return [
    formatPlacement(position),
    position.sideToMove === WHITE ? 'w' : 'b',
    castlingRules.map(({ symbol }) => symbol).join('') || '-',
    canCaptureEnPassant ? getSquareName(position.enPassantSquare) : '-',
    position.halfmoveClock,
    position.fullmoveNumber,
  ].join(' ');
}
