import { parseGameRecord } from '../../src/store/gameStorage';
import type { Game } from '../../src/types/game';
import type { FakeServices } from './createFakeServices';

export function listSavedGames({ storage }: FakeServices): Game[] {
  return [...storage.rows.values()].flatMap((json) => parseGameRecord(json)?.game ?? []);
}
