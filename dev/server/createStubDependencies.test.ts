import { REQUEST_TIMEOUT_MS } from '../../contract/timeout';
import { parseServerSettings } from '../../server/src/settings';
import { parsePgnGame } from '../../src/chess/parsePgn';
import { createStubDependencies, parseStubFaults } from './createStubDependencies';

function createStub(faultNames: string) {
  return createStubDependencies(parseServerSettings({}), parseStubFaults(faultNames));
}

function scanWithFaults(faultNames: string) {
  return createStub(faultNames).scoresheetScanner.scanScoresheet(Buffer.of(), []);
}

afterEach(() => {
  jest.useRealTimers();
});

test('scans a legal game when no fault is set', async () => {
  const { moves } = await scanWithFaults('');

  expect(parsePgnGame(moves.join(' ')).status).toBe('ok');
});

test('illegalMove makes move 12 of White illegal', async () => {
  const { moves } = await scanWithFaults('illegalMove');

  expect(parsePgnGame(moves.join(' '))).toMatchObject({ reason: 'illegalMove', ply: 23 });
});

test('longLine writes 40 words', async () => {
  const { languageModel } = createStub('longLine');

  const text = await languageModel?.writeCoachLine({ facts: [], bigIdeaTitle: '' });

  expect(text?.split(' ')).toHaveLength(40);
});

test('timeout gives no answer within the timeout of the app', async () => {
  jest.useFakeTimers();
  const handleAnswer = jest.fn();

  void scanWithFaults('timeout').then(handleAnswer);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(handleAnswer).not.toHaveBeenCalled();
});

test('serverError makes an adapter throw', async () => {
  await expect(scanWithFaults('longLine, serverError')).rejects.toThrow('serverError');
});

test('lists the valid faults after an unknown one', () => {
  expect(() => parseStubFaults('slow')).toThrow('illegalMove');
});
