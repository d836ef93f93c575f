import { createGameRecord, createProfile, DEFAULT_PROFILE_ID } from '../../dev/seed/builders';
import type { GameResult } from '../types/game';
import { profileChanged, profileCreated, selectActiveProfile } from './profilesSlice';
import { rootReducer } from './rootReducer';
import { gameRecorded } from './sharedActions';

function createResultAction(result: GameResult, isFullGame = true) {
  return gameRecorded({ record: createGameRecord({ result }), nodeId: null, isFullGame });
}

const WIN = createResultAction('win');
const TO_MANUAL = profileChanged({
  profileId: DEFAULT_PROFILE_ID,
  changes: { levelMode: 'manual' },
});
const TO_AUTO = profileChanged({ profileId: DEFAULT_PROFILE_ID, changes: { levelMode: 'auto' } });

test.each([
  ['starts a new streak after a level change', [WIN, WIN, WIN, WIN], 4],
  ['starts a new streak after a mode change', [WIN, WIN, TO_MANUAL, TO_AUTO, WIN], 3],
  ['does not count a small game', [WIN, WIN, createResultAction('win', false)], 3],
  [
    'keeps a streak across an unfinished game',
    [WIN, WIN, createResultAction('unfinished'), WIN],
    4,
  ],
])('%s', (_title, actions, expectedLevel) => {
  const initialState = rootReducer(undefined, profileCreated(createProfile({ level: 3 })));

  const state = actions.reduce(rootReducer, initialState);

  expect(selectActiveProfile(state).level).toBe(expectedLevel);
});
