import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { gameRecordSchema } from '../../src/store/gameRecordSchema';
import { saveGameRecord } from '../../src/store/historyThunks';
import { profileActivated } from '../../src/store/profilesSlice';
import { gameRecorded } from '../../src/store/sharedActions';
import type { GameRecord } from '../../src/types/game';
import { seedMiniGameRewards, seedOutfit, seedPathProgress } from './adventure';
import { DEFAULT_NOW, DEFAULT_PROFILE_ID } from './builders';
import sampleGames from './sampleGames.json';
import { seedProfile, type Seed } from './seedStorage';

export const SIBLING_PROFILE_ID = 'profile-ada';

/**
 * The timestamps in `sampleGames.json` are local times that end in the week of `DEFAULT_NOW`.
 * They move by whole weeks to the week of `now`, and never past `now`.
 */
export function createSampleRecords(now: Date): GameRecord[] {
  const weekOffset = differenceInCalendarISOWeeks(now, DEFAULT_NOW);
  return sampleGames.map((json) => {
    const { game, stops } = gameRecordSchema.parse(json);
    const playedAt = min([addWeeks(parseISO(game.playedAt), weekOffset), now]).toISOString();
    return {
      game: { ...game, playedAt },
      stops: stops.map((stop) => ({ ...stop, createdAt: playedAt })),
    };
  });
}

function seedSampleGame(record: GameRecord): Seed {
  return async ({ dispatch }) => {
    await dispatch(saveGameRecord(record));
    if (record.game.source === 'played') {
      dispatch(gameRecorded({ record, nodeId: null, isFullGame: true }));
    }
  };
}

/** Mo (active) and Ada. Mo's last week has five stops, of which three failed on `hangingPiece`. */
export function createSampleFamilySeeds(now = DEFAULT_NOW): Seed[] {
  const records = createSampleRecords(now);
  const createdAt = records[0].game.playedAt;
  return [
    seedProfile({ level: 2, createdAt }),
    seedPathProgress(12),
    seedMiniGameRewards(1),
    seedOutfit(['wizard', 'rainbow', 'fox']),

    seedProfile({
      id: SIBLING_PROFILE_ID,
      nickname: 'Ada',
      avatarColor: 'teal',
      levelMode: 'manual',
      level: 6,
      createdAt,
    }),
    seedPathProgress(27, SIBLING_PROFILE_ID),
    seedMiniGameRewards(1, SIBLING_PROFILE_ID),
    seedMiniGameRewards(2, SIBLING_PROFILE_ID),
    seedOutfit(['flowers', 'butterfly', 'rabbit'], SIBLING_PROFILE_ID),

    ...records.map(seedSampleGame),
    ({ dispatch }) => dispatch(profileActivated(DEFAULT_PROFILE_ID)),
  ];
}
