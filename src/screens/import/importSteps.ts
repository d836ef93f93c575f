import type { ErrorCode } from '../../../contract/errors';
import { findLink, IMPORT_ERROR_STATUSES, MAX_PGN_BYTES } from '../../../contract/import';
import {
  type MoveRejection,
  parsePgnGame,
  splitPgnGames,
  type ValidatedGame,
} from '../../chess/parsePgn';
import { type PgnSummary, readPgnSummary } from '../../chess/pgn/summary';
import { separateTags } from '../../chess/pgn/tags';
import type { ApiClient } from '../../services/ApiClient';
import type { GameInput } from '../../services/GameInputServices';
import type { Services } from '../../services/Services';

type LinkErrorCode = keyof typeof IMPORT_ERROR_STATUSES;
type ImportErrorReason =
  | LinkErrorCode
  | 'emptyInput'
  | 'unreadableInput'
  | 'tooLarge'
  | 'unavailable'
  | 'tooLong'
  | 'noMoves';
export type ImportError = MoveRejection | { reason: ImportErrorReason };

export type ImportStep =
  | { phase: 'failed'; error: ImportError }
  | { phase: 'choosingGame'; gameTexts: string[] }
  | { phase: 'choosingSide'; game: ValidatedGame; summary: PgnSummary };

export function createFailure(reason: ImportErrorReason): ImportStep {
  return { phase: 'failed', error: { reason } };
}

export function validateGameText(gameText: string): ImportStep {
  const game = parsePgnGame(gameText);
  if (game.status === 'ok') {
    return { phase: 'choosingSide', game, summary: readPgnSummary(gameText) };
  }
  switch (game.reason) {
    case 'illegalMove':
      return { phase: 'failed', error: game };
    case 'variant':
    case 'nonStandardStart':
      return createFailure('nonStandardGame');
    default:
      return createFailure(game.reason);
  }
}

function importGameTexts(gameTexts: string[]): ImportStep {
  return gameTexts.length > 1
    ? { phase: 'choosingGame', gameTexts }
    : validateGameText(gameTexts[0]);
}

function isLinkErrorCode(code: ErrorCode): code is LinkErrorCode {
  return code in IMPORT_ERROR_STATUSES;
}

async function importLink(api: ApiClient, link: string): Promise<ImportStep> {
  const result = await api.fetchGamePgn(link);
  if (result.status === 'ok') {
    return importGameTexts(splitPgnGames(result.value));
  }
  if (result.status === 'unavailable') {
    return createFailure('unavailable');
  }
  if (result.code === 'payloadTooLarge') {
    return createFailure('tooLarge');
  }
  return createFailure(isLinkErrorCode(result.code) ? result.code : 'notGameLink');
}

/** Moves take precedence over a link, so PGN with a link in a tag or a comment works offline. */
async function importText(api: ApiClient, text: string): Promise<ImportStep> {
  if (text.length > MAX_PGN_BYTES) {
    return createFailure('tooLarge');
  }
  const gameTexts = splitPgnGames(text);
  const step = importGameTexts(gameTexts);
  const hasNoMoves = step.phase === 'failed' && step.error.reason === 'noMoves';
  const link = hasNoMoves && separateTags(gameTexts[0]).tags.size === 0 ? findLink(text) : null;
  return link ? importLink(api, link) : step;
}

/** Rejects when a file cannot be read. No part of a file is sent to the server. */
export async function importGameInput(
  { api, files }: Pick<Services, 'api' | 'files'>,
  input: GameInput,
): Promise<ImportStep> {
  if (input.kind === 'text') {
    return input.text.trim() === '' ? createFailure('emptyInput') : importText(api, input.text);
  }
  if ((await files.getByteCount(input.uri)) > MAX_PGN_BYTES) {
    return createFailure('tooLarge');
  }
  // Unlike the native text reader on iOS, TextDecoder accepts bytes that are not valid UTF-8.
  return importGameTexts(splitPgnGames(new TextDecoder().decode(await files.readBytes(input.uri))));
}
