import { REQUEST_TIMEOUT_MS } from '../../../contract/timeout';
import { createSiteClient, type SiteClientOptions } from './createSiteClient';
import { fetchChessComPgn } from './fetchChessComPgn';
import { fetchLichessPgn } from './fetchLichessPgn';
import { parseGameLink } from './parseGameLink';

/** Leaves a quarter of the app's timeout for its own connection to this server. */
const UPSTREAM_TIMEOUT_MS = REQUEST_TIMEOUT_MS * 0.75;

export interface GameFetcher {
  /**
   * Returns the PGN of the game or games that `url` names, or throws RequestError. `url` itself is
   * never requested: the upstream address is built from a fixed origin and the parsed ids.
   */
  fetchGamePgn: (url: string) => Promise<string>;
}

export function createGameFetcher({
  fetch,
  timeoutMs = UPSTREAM_TIMEOUT_MS,
  getTimeMs = Date.now,
}: Pick<SiteClientOptions, 'fetch'> & Partial<SiteClientOptions>): GameFetcher {
  const clientOptions = { fetch, timeoutMs, getTimeMs };
  const lichessClient = createSiteClient('https://lichess.org', clientOptions);
  const chessComClient = createSiteClient('https://www.chess.com', clientOptions);

  return {
    async fetchGamePgn(url) {
      const link = parseGameLink(url);
      return link.site === 'lichess'
        ? fetchLichessPgn(lichessClient, link)
        : fetchChessComPgn(chessComClient, link);
    },
  };
}
