import { DEFAULT_NOW, DEFAULT_PROFILE_ID } from '../../dev/seed/builders';
import { seedLiveGame } from '../../dev/seed/liveGames';
import { createSampleFamilySeeds, SIBLING_PROFILE_ID } from '../../dev/seed/sampleFamily';
import { seedStorage } from '../../dev/seed/seedStorage';
import { createFakeStoreServices } from '../../dev/testing/createFakeStoreServices';
import { getWeekStart } from '../progress/report/weeks';
import { loadStoredData } from './loadStoredData';
import { profileActivated } from './profilesSlice';
import { deleteProfile } from './profileThunks';
import { storeDueReports } from './reportThunks';

let services: ReturnType<typeof createFakeStoreServices>;

beforeEach(async () => {
  services = createFakeStoreServices();
  await seedStorage(services, [
    ...createSampleFamilySeeds(),
    seedLiveGame({ id: 'live-game-1', moves: 'e2e4 e7e5' }),
    ({ dispatch }) => dispatch(profileActivated(SIBLING_PROFILE_ID)),
    seedLiveGame({ id: 'live-game-2', moves: 'd2d4 d7d5' }),
    ({ dispatch }) => dispatch(storeDueReports(getWeekStart(DEFAULT_NOW))),
  ]);
});

function deleteDefaultProfile() {
  return seedStorage(services, [({ dispatch }) => dispatch(deleteProfile(DEFAULT_PROFILE_ID))]);
}

async function readProfileData(profileId: string) {
  const { state } = await loadStoredData(services.storage);
  return {
    profile: state?.profiles.entries.find(({ profile }) => profile.id === profileId),
    adventure: state?.adventure[profileId],
    liveGame: state?.liveGames[profileId],
    miniGames: state?.miniGames[profileId],
    reports: state?.reports[profileId],
    gameRows: [...services.storage.rows].filter(([key]) => key.includes(profileId)),
  };
}

test('removes every record of the child from storage', async () => {
  expect(Object.values(await readProfileData(DEFAULT_PROFILE_ID))).not.toContain(undefined);

  await deleteDefaultProfile();

  const storedText = [...services.storage.rows].flat().join('\n');
  expect(storedText).not.toContain(DEFAULT_PROFILE_ID);
  expect(storedText).not.toMatch(/\bMo\b/);
});

test('leaves every record of a sibling unchanged', async () => {
  const expectedData = await readProfileData(SIBLING_PROFILE_ID);

  await deleteDefaultProfile();

  expect(await readProfileData(SIBLING_PROFILE_ID)).toEqual(expectedData);
});
