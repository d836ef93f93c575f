import { STANDARD_START_FEN } from './fen';
import { findGameOffsets } from './pgn/findGameOffsets';
import { readMainLine, type WrittenMove } from './pgn/mainLine';
import { matchMoves } from './pgn/matchMoves';
import { hasStandardCase } from './pgn/moveNotation';
import { normalizeText } from './pgn/normalizeText';
import { getResultOnBoard, parseResult, type PgnResult } from './pgn/result';
import { findNonStandardReason } from './pgn/standardChess';
import { separateTags } from './pgn/tags';
import type { AppliedMove } from './rules';

export const MAX_PLY_COUNT = 300;

export interface ValidatedGame {
  /** SAN. */
  moves: string[];
  finalFen: string;
  result: PgnResult;
}

type ParsedGame = ValidatedGame & { status: 'ok' };

export interface MoveRejection {
  status: 'rejected';
  reason: 'illegalMove';
  /** 1-based. */
  ply: number;
  /** Null when the move numbers show that a move is missing or repeated. */
  moveText: string | null;
  /** The legal moves that an ambiguous `moveText` can mean. */
  candidates: AppliedMove[];
}

type PgnRejection =
  | MoveRejection
  | {
      status: 'rejected';
      reason: 'variant' | 'nonStandardStart' | 'tooLong' | 'noMoves';
      ply?: undefined;
    };

function replayMoves(writtenMoves: readonly WrittenMove[]): ParsedGame | MoveRejection {
  const isCaseReliable = writtenMoves.every(({ text }) => hasStandardCase(text));
  const moves: string[] = [];
  let fen = STANDARD_START_FEN;
  for (const { text, isMisnumbered } of writtenMoves) {
    const candidates = isMisnumbered ? [] : matchMoves(fen, text, isCaseReliable);
    if (candidates.length !== 1) {
      const moveText = isMisnumbered ? null : text;
      const ply = moves.length + 1;
      return { status: 'rejected', reason: 'illegalMove', ply, moveText, candidates };
    }
    moves.push(candidates[0].san);
    fen = candidates[0].fenAfter;
  }
  return { status: 'ok', moves, finalFen: fen, result: getResultOnBoard(fen) };
}

/**
 * Returns the normalized text of each game without validating any. Text in which no game start is
 * found is returned as one element, so the result is never empty.
 */
export function splitPgnGames(text: string): string[] {
  const normalizedText = normalizeText(text);
  const offsets = findGameOffsets(normalizedText);
  if (offsets.length === 0) {
    return [normalizedText];
  }
  return offsets.map((offset, index) => normalizedText.slice(offset, offsets[index + 1]));
}

/** Validates the main line of the first game in `text`. Never throws. */
export function parsePgnGame(text: string): ParsedGame | PgnRejection {
  const { tags, movetext } = separateTags(splitPgnGames(text)[0]);
  const nonStandardReason = findNonStandardReason(tags);
  if (nonStandardReason) {
    return { status: 'rejected', reason: nonStandardReason };
  }
  const mainLine = readMainLine(movetext);
  if (mainLine.moves.length === 0) {
    return { status: 'rejected', reason: 'noMoves' };
  }
  if (mainLine.moves.length > MAX_PLY_COUNT) {
    return { status: 'rejected', reason: 'tooLong' };
  }
  const game = replayMoves(mainLine.moves);
  if (game.status === 'rejected') {
    return game;
  }
  const results = [game.result, mainLine.result, parseResult(tags.get('result') ?? '')];
  return { ...game, result: results.find((result) => result !== '*') ?? '*' };
}
