import { screen, within } from '@testing-library/react-native';
import { createGameRecord, createStop } from '../dev/seed/builders';
import { createSampleFamilySeeds } from '../dev/seed/sampleFamily';
import { seedGameRecord, seedProfile } from '../dev/seed/seedStorage';
import { renderApp } from '../dev/testing/renderApp';
import { advanceTime, openParentHub, pressButton, setAppActive } from '../dev/testing/userActions';
import { BoardThumbnail } from '../src/components/board/BoardThumbnail';

const SUNDAY_NIGHT = new Date('2027-01-10T23:59:30');
const MONDAY_MORNING = new Date('2027-01-11T08:00');
const UNREAD_REPORT_LABEL = 'Grown-ups, new weekly report';

/** In the week before `MONDAY_MORNING`, Mo has five stops, three failed on "Can they take it?". */
const FIVE_STOP_SEEDS = createSampleFamilySeeds(MONDAY_MORNING);
const ONE_GAME_SEEDS = [
  seedProfile(),
  seedGameRecord(createGameRecord({ playedAt: '2027-01-10T18:00', stops: [createStop()] })),
];

async function openReportOnMonday() {
  await renderApp({ seeds: FIVE_STOP_SEEDS, now: MONDAY_MORNING });
  await openParentHub();
  await pressButton('See report');
}

test('counts the stops of last week on Monday', async () => {
  await openReportOnMonday();

  expect(screen.getByRole('heading', { name: 'Mo’s week 4–10 Jan' })).toBeOnTheScreen();
  expect(screen.getByLabelText('5 Stops')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 Solved')).toBeOnTheScreen();
});

test('shows the most failed idea as the focus', async () => {
  await openReportOnMonday();

  expect(screen.getByRole('heading', { name: 'Can they take it?' })).toBeOnTheScreen();
});

test('explains the last failed position', async () => {
  await openReportOnMonday();

  expect(
    screen.getByText('Mo put the knight where the other side’s queen could take it.'),
  ).toBeOnTheScreen();
  const position = within(screen.getByRole('img', { name: 'A position from Mo’s game' }));
  expect(position.UNSAFE_getByType(BoardThumbnail).props).toMatchObject({
    fen: 'r1bqk1nr/pppp1ppp/2n5/2b1p1N1/2B1P3/8/PPPP1PPP/RNBQK2R b KQkq - 5 4',
    marks: { arrows: [{ from: 'd8', to: 'g5' }] },
  });
});

test('builds the report in an app left open over Sunday night', async () => {
  await renderApp({ seeds: ONE_GAME_SEEDS, now: SUNDAY_NIGHT });
  expect(screen.queryByRole('button', { name: UNREAD_REPORT_LABEL })).toBeNull();

  await advanceTime(60_000);

  expect(screen.getByRole('button', { name: UNREAD_REPORT_LABEL })).toBeOnTheScreen();
});

test('builds the report on return to the foreground on Monday', async () => {
  const services = await renderApp({ seeds: ONE_GAME_SEEDS, now: SUNDAY_NIGHT });
  await setAppActive(services, false);

  jest.setSystemTime(MONDAY_MORNING);
  await setAppActive(services, true);

  expect(screen.getByRole('button', { name: UNREAD_REPORT_LABEL })).toBeOnTheScreen();
});
