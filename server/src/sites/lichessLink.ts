import { RequestError } from '../RequestError';

export type LichessLink = { site: 'lichess' } & (
  | { kind: 'game'; gameId: string }
  | { kind: 'studyChapter' | 'broadcastGame'; studyId: string; gameId: string }
  | { kind: 'study' | 'broadcastRound'; studyId: string; gameId: null }
);

const STUDY_PATH = /^\/study(?:\/embed)?\/(\w{8})(?:\/(\w{8}))?(?:\.pgn|\/)?$/;
const BROADCAST_PATH =
  /^(?:\/embed)?\/broadcast\/[^/]+\/[^/]+\/(\w{8})(?:\/(\w{8}))?(?:\.pgn|\/)?$/;
/** A player's own link has four more characters after the game id. */
const GAME_PATH =
  /^(?:\/(?:embed|game|export|gif|white|black))*\/([a-zA-Z\d]{8})(?:[\w-]{4})?(?:\.pgn|\.gif|\/white|\/black)?(?:\/analysis)?\/?$/;

/** Pages whose names have the form of a game id. */
const PAGE_NAMES = [
  'analysis',
  'features',
  'insights',
  'practice',
  'streamer',
  'timeline',
  'training',
];

export function parseLichessLink({ pathname }: URL): LichessLink {
  const site = 'lichess';
  const [, studyId, chapterId] = STUDY_PATH.exec(pathname) ?? [];
  if (studyId) {
    return chapterId
      ? { site, kind: 'studyChapter', studyId, gameId: chapterId }
      : { site, kind: 'study', studyId, gameId: null };
  }
  const [, roundId, boardId] = BROADCAST_PATH.exec(pathname) ?? [];
  if (roundId) {
    return boardId
      ? { site, kind: 'broadcastGame', studyId: roundId, gameId: boardId }
      : { site, kind: 'broadcastRound', studyId: roundId, gameId: null };
  }
  const [, gameId] = GAME_PATH.exec(pathname) ?? [];
  if (!gameId || PAGE_NAMES.includes(gameId)) {
    throw new RequestError('notGameLink', 'url names no Lichess game, study or broadcast round');
  }
  return { site, kind: 'game', gameId };
}
