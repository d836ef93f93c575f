import { DEFAULT_NOW } from '../../dev/seed/builders';
import { convertDraftToProfile } from './profileDraft';

const DRAFT = { nickname: 'Mo', avatarColor: 'orange', levelMode: 'auto', level: 7 } as const;

test.each([
  ['beginner', 1],
  ['knowsMoves', 2],
  ['playsTournaments', 4],
] as const)('starts the experience %s at level and land %d', (experience, expectedStart) => {
  const profile = convertDraftToProfile({ ...DRAFT, experience }, 'profile-1', DEFAULT_NOW);

  expect(profile).toMatchObject({ level: expectedStart, startingLand: expectedStart });
});

test('keeps a manual level whatever the experience', () => {
  const profile = convertDraftToProfile(
    { ...DRAFT, levelMode: 'manual', experience: 'knowsMoves' },
    'profile-1',
    DEFAULT_NOW,
  );

  expect(profile.level).toBe(7);
});
