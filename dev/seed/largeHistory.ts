import { subHours } from 'date-fns/subHours';
import { saveGameRecord } from '../../src/store/historyThunks';
import { gameRecorded } from '../../src/store/sharedActions';
import { createGameRecord, createStop, DEFAULT_NOW } from './builders';
import { seedProfile, type Seed } from './seedStorage';

const STOPS_PER_GAME = 10;
const HOURS_BETWEEN_GAMES = 8;

/** Forty moves by each side, played by the engine at levels 2 and 3. */
const FORTY_MOVE_GAME = `
  b3 e5 a3 Ke7 f3 b6 Nh3 d6 g4 f5 Bb2 Na6 g5 f4 Bxe5 dxe5 Nc3 h6 Nxf4 Qd6 gxh6 Qe6 Nxe6 Kxe6
  Bh3+ Ke7 Bxc8 Rxc8 h7 Ra8 hxg8=Q Rxg8 O-O Kd6 f4 Kc6 fxe5 Be7 h3 Rae8 e4 g5 Nd5 Kb7 Nxe7 Rxe7
  Rf5 g4 hxg4 Nc5 Kf2 Rb8 Kf3 Nd7 Qe1 Rc8 Rd1 Rg8 b4 Rxe5 Rxe5 Nxe5+ Kg3 a5 Qe2 Rxg4+ Qxg4 Nxg4
  Kxg4 Kc6 a4 axb4 d4 b3 c4 b2 a5 bxa5 Ra1 b1=R
`
  .trim()
  .split(/\s+/);

/** Ids are as long as UUIDs, so that the stored size is realistic. */
function formatId(kind: string, index: number): string {
  return `${kind}-${index}-`.padEnd(36, '0');
}

/** Plays `gameCount` games of ten stops each, shared among the profiles and ending at `DEFAULT_NOW`. */
export function seedLargeHistory({
  profileCount,
  gameCount,
}: {
  profileCount: number;
  gameCount: number;
}): Seed {
  const template = createGameRecord({ sanMoves: FORTY_MOVE_GAME }).game;
  return async (store) => {
    for (let profileIndex = 0; profileIndex < profileCount; profileIndex += 1) {
      const createdAt = subHours(DEFAULT_NOW, gameCount * HOURS_BETWEEN_GAMES).toISOString();
      seedProfile({ id: formatId('profile', profileIndex), createdAt })(store);
    }
    for (let gameIndex = 0; gameIndex < gameCount; gameIndex += 1) {
      const id = formatId('game', gameIndex);
      const playedAt = subHours(
        DEFAULT_NOW,
        (gameCount - gameIndex) * HOURS_BETWEEN_GAMES,
      ).toISOString();
      const stops = Array.from({ length: STOPS_PER_GAME }, (_, stopIndex) =>
        createStop({
          id: formatId('stop', gameIndex * STOPS_PER_GAME + stopIndex),
          gameId: id,
          createdAt: playedAt,
        }),
      );
      const record = {
        game: {
          ...template,
          id,
          playedAt,
          profileId: formatId('profile', gameIndex % profileCount),
        },
        stops,
      };
      await store.dispatch(saveGameRecord(record));
      store.dispatch(gameRecorded({ record, nodeId: null, isFullGame: true }));
    }
  };
}
