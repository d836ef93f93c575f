import { screen } from '@testing-library/react-native';
import { createGameRecord, createStop } from '../../../dev/seed/builders';
import { createFakeServices, type FakeServices } from '../../../dev/testing/createFakeServices';
import { advanceToLine, openReplay } from '../../../dev/testing/replayActions';
import { advanceTime, playMove, pressButton, setAppActive } from '../../../dev/testing/userActions';
import { createGameEntry, formatGameKey, parseGameRecord } from '../../store/gameStorage';

const IMPORTED_AS_BLACK = createGameRecord({ source: 'imported', childColor: 'b' });

function readSavedRecord({ storage }: FakeServices) {
  return parseGameRecord(storage.rows.get(formatGameKey(createGameEntry(IMPORTED_AS_BLACK))) ?? '');
}

test('saves the game as reviewed at the end, while offline', async () => {
  const services = await openReplay({ record: createGameRecord() });

  await advanceToLine('replay.highlight.capture');

  expect(readSavedRecord(services)?.game.reviewed).toBe(true);
});

test('saves a solved stop when a child who played Black finds a good move', async () => {
  const services = await openReplay({ record: IMPORTED_AS_BLACK });
  await advanceToLine('replay.question');

  await playMove(readSavedRecord(services)?.stops[0].bestMove ?? '');

  expect(readSavedRecord(services)?.stops).toMatchObject([
    { ply: 8, completed: true, childSolved: true },
  ]);
});

test('cancels the analysis when the child leaves', async () => {
  const services = createFakeServices();
  const searchPosition = jest
    .spyOn(services.engine, 'searchPosition')
    .mockReturnValue(new Promise(() => undefined));
  await openReplay({ record: IMPORTED_AS_BLACK, services });
  await advanceTime(500);

  await pressButton('Back');
  await advanceTime(1000);

  expect(searchPosition.mock.calls[0][0].signal?.aborted).toBe(true);
});

test('does not reveal the best move while the app is in the background', async () => {
  const services = await openReplay();
  await advanceToLine('replay.question');
  await playMove('f1a6');
  await advanceTime(3000);

  await setAppActive(services, false);
  await advanceTime(10_000);
  await setAppActive(services, true);

  expect(screen.getByText('What can you do instead?')).toBeOnTheScreen();
});

test('starts with the fixed ranking when the server does not answer', async () => {
  const services = createFakeServices();
  services.api.rankStops.mockReturnValue(new Promise(() => undefined));
  const stops = ['a', 'b', 'c', 'd'].map((id) => createStop({ id }));
  await openReplay({ record: createGameRecord({ stops }), services });

  await advanceTime(4500);

  expect(screen.getByRole('progressbar', { name: 'Replay progress' })).toBeOnTheScreen();
});

test('offers another attempt when the game cannot be prepared', async () => {
  await openReplay({ record: createGameRecord({ pgn: '[Result "*"]\n\n1. e5 *' }) });

  await advanceToLine('replay.loadFailed');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
