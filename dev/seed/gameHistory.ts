import { subHours } from 'date-fns/subHours';
import { createGameEntry, formatGameKey } from '../../src/store/gameStorage';
import { createGameRecord, createStop, DEFAULT_NOW } from './builders';
import type { Seed } from './seedStorage';

const HOURS_BETWEEN_GAMES = 4;

/** Gives the default profile a long history. It bypasses the index, which is rebuilt at launch. */
export function seedGameHistory(gameCount: number): Seed {
  const template = createGameRecord();
  return ({ dispatch }) =>
    dispatch(async (_dispatch, _getState, { storage }) => {
      for (let index = 0; index < gameCount; index += 1) {
        const id = `game-${index}`;
        const playedAt = subHours(DEFAULT_NOW, index * HOURS_BETWEEN_GAMES).toISOString();
        const record = {
          game: { ...template.game, id, playedAt },
          stops: [createStop({ gameId: id, createdAt: playedAt })],
        };
        await storage.setItem(formatGameKey(createGameEntry(record)), JSON.stringify(record));
      }
    });
}
