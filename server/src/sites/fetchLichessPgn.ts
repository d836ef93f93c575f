import { splitPgnGames } from '../../../src/chess/parsePgn';
import { findNonStandardReason } from '../../../src/chess/pgn/standardChess';
import { type PgnTags, separateTags } from '../../../src/chess/pgn/tags';
import { RequestError } from '../RequestError';
import type { SiteClient } from './createSiteClient';
import type { LichessLink } from './lichessLink';

const STUDY_QUERY = 'comments=false&variations=false&clocks=false';

function formatExportPath(link: LichessLink): string {
  switch (link.kind) {
    case 'game':
      return `/game/export/${link.gameId}?clocks=false&evals=false`;
    case 'studyChapter':
    case 'broadcastGame':
      return `/api/study/${link.studyId}/${link.gameId}.pgn?${STUDY_QUERY}`;
    case 'study':
      return `/api/study/${link.studyId}.pgn?${STUDY_QUERY}`;
    case 'broadcastRound':
      return `/api/broadcast/round/${link.studyId}.pgn`;
  }
}

function isInProgress(link: LichessLink, tags: PgnTags): boolean {
  if (link.kind === 'broadcastGame') {
    return tags.get('result') === '*';
  }
  // A game uploaded without a result stays "Unterminated" for ever. Lichess gives it the event
  // "Import" or, when it has a date of its own, no UTCTime.
  const isUploaded = tags.get('event') === 'Import' || !tags.has('utctime');
  return link.kind === 'game' && tags.get('termination') === 'Unterminated' && !isUploaded;
}

/** A study or broadcast round returns several games; the app validates the chosen one. */
export async function fetchLichessPgn(client: SiteClient, link: LichessLink): Promise<string> {
  const pgn = await client.fetchText(formatExportPath(link), {
    accept: 'application/x-chess-pgn',
    canBePrivate: link.kind !== 'game',
  });
  const tagsByGame = splitPgnGames(pgn).map((gameText) => separateTags(gameText).tags);
  if (tagsByGame[0].size === 0) {
    throw pgn.trim() === ''
      ? new RequestError('gameNotFound', 'the Lichess export holds no game')
      : new RequestError('upstreamFailed', 'the Lichess response is not PGN');
  }
  if (tagsByGame.every((tags) => findNonStandardReason(tags) !== null)) {
    throw new RequestError('nonStandardGame', 'the game is a variant or has a custom start');
  }
  if (isInProgress(link, tagsByGame[0])) {
    throw new RequestError('gameUnfinished', 'the game is still in progress');
  }
  return pgn;
}
