import { readMainLine } from '../chess/pgn/mainLine';
import { matchMoves } from '../chess/pgn/matchMoves';
import { normalizeText } from '../chess/pgn/normalizeText';
import type { AppliedMove } from '../chess/rules';

/** Reads `text` as one move of PGN, and returns the legal moves that it can mean. */
export function matchTypedMove(fen: string, text: string): AppliedMove[] {
  const { moves } = readMainLine(normalizeText(text));
  return moves.length === 1 ? matchMoves(fen, moves[0].text) : [];
}
