import type { GameRecord } from '../types/game';
import { gameRecordSchema } from './gameRecordSchema';

/** The fields of a game's storage key. The list of keys is the only index of the history. */
export interface GameEntry {
  profileId: string;
  playedAtMs: number;
  gameId: string;
}

const KEY_PREFIX = 'game:v1:';

export function createGameEntry({ game }: GameRecord): GameEntry {
  return { profileId: game.profileId, playedAtMs: Date.parse(game.playedAt), gameId: game.id };
}

export function formatGameKey({ profileId, playedAtMs, gameId }: GameEntry): string {
  return `${KEY_PREFIX}${profileId}:${playedAtMs}:${gameId}`;
}

/** Ignores the keys that do not belong to a game. */
export function parseGameKeys(keys: readonly string[]): GameEntry[] {
  return keys
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => {
      const [profileId, playedAtMs, gameId] = key.slice(KEY_PREFIX.length).split(':');
      return { profileId, playedAtMs: Number(playedAtMs), gameId };
    });
}

/** Returns null when `json` is not a valid record. */
export function parseGameRecord(json: string): GameRecord | null {
  try {
    return gameRecordSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
