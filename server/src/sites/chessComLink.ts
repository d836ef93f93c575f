import { RequestError } from '../RequestError';

export interface ChessComLink {
  site: 'chesscom';
  /** Each kind numbers its games separately, so one id names a different game in each. */
  kind: 'live' | 'daily' | 'computer';
  gameId: string;
}

const LOCALE_PREFIX = /^\/[a-z]{2}(?:[-_][a-z]{2})?(?=\/)/i;
const PGN_ONLY_PATH = /^\/(?:analysis\/(?:game|library|collection)|a|events|games\/view)\//;

/** Matched against the path, query and fragment; each captures the game id. */
const GAME_PATTERNS: readonly [ChessComLink['kind'], RegExp][] = [
  ['live', /^(?:\/analysis|\/share)?\/(?:game\/live|live\/game|game)(?:\/default)?\/(\d{1,20})\b/],
  ['daily', /^(?:\/analysis|\/share)?\/(?:game\/daily|daily\/game)(?:\/default)?\/(\d{1,20})\b/],
  ['computer', /^(?:\/analysis|\/share)?\/game\/computer(?:\/default)?\/(\d{1,20})\b/],
  ['live', /^\/(?:live\/?#g|livechess\/game\?id)=(\d{1,20})\b/],
  ['daily', /^\/echess\/game\?id=(\d{1,20})\b/],
];

export function parseChessComLink({ pathname, search, hash }: URL): ChessComLink {
  const path = pathname.replace(LOCALE_PREFIX, '');
  for (const [kind, pattern] of GAME_PATTERNS) {
    const [, gameId] = pattern.exec(`${path}${search}${hash}`) ?? [];
    if (gameId) {
      return { site: 'chesscom', kind, gameId };
    }
  }
  throw PGN_ONLY_PATH.test(path)
    ? new RequestError('pgnRequired', 'Chess.com has no endpoint for this page; import the PGN')
    : new RequestError('notGameLink', 'url names no Chess.com game');
}
