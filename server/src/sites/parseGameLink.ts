import { findLink } from '../../../contract/import';
import { RequestError } from '../RequestError';
import { type ChessComLink, parseChessComLink } from './chessComLink';
import { type LichessLink, parseLichessLink } from './lichessLink';

function belongsToDomain(url: URL, domain: string): boolean {
  return url.hostname === domain || url.hostname.endsWith(`.${domain}`);
}

/** Extracts the site and ids from `text`. Throws RequestError when it links to no known game. */
export function parseGameLink(text: string): LichessLink | ChessComLink {
  const link = findLink(text) ?? '';
  const url = URL.parse(/^https?:/i.test(link) ? link : `https://${link}`);
  if (!url) {
    throw new RequestError('notGameLink', 'url must be an HTTP or HTTPS address');
  }
  if (belongsToDomain(url, 'lichess.org')) {
    return parseLichessLink(url);
  }
  if (belongsToDomain(url, 'chess.com')) {
    return parseChessComLink(url);
  }
  if (belongsToDomain(url, 'chesskid.com')) {
    throw new RequestError('chessKidLink', 'ChessKid has no public game export; import the PGN');
  }
  throw new RequestError('unsupportedSite', 'url must be on lichess.org or chess.com');
}
