import { getFixedLine } from '../curriculum/speechLines';
import { waitForDelay } from '../timing/waitForDelay';
import { createSpeechPlayer } from './createSpeechPlayer';

const FIRST = getFixedLine('stop.found.short.1');
const SECOND = getFixedLine('stop.found.short.2');
const THIRD = getFixedLine('stop.found.short.3');
const LINE_DURATION_MS = 1000;

function createPlayer(playAudio = (): Promise<void> | null => waitForDelay(LINE_DURATION_MS)) {
  const startedLines: unknown[] = [];
  const signals: AbortSignal[] = [];
  const onQueueEnd = jest.fn();
  const player = createSpeechPlayer({
    playVoice: (_line, signal) => {
      signals.push(signal);
      return playAudio();
    },
    onLineStart: (line) => startedLines.push(line),
    onQueueEnd,
  });
  return { player, startedLines, signals, onQueueEnd };
}

beforeEach(() => jest.useFakeTimers());

test('starts a line only after the previous one has ended', async () => {
  const { player, startedLines } = createPlayer();

  player.playLines([FIRST, SECOND, THIRD]);
  await jest.advanceTimersByTimeAsync(LINE_DURATION_MS * 1.5);

  expect(startedLines).toEqual([FIRST, SECOND]);
});

test('aborts the current line when new lines are played', () => {
  const { player, signals } = createPlayer();
  player.playLines([FIRST]);

  player.playLines([SECOND]);

  expect(signals.map((signal) => signal.aborted)).toEqual([true, false]);
});

test('plays queued lines after the pending ones', async () => {
  const { player, startedLines } = createPlayer();
  player.playLines([FIRST, SECOND]);

  player.queueLines([THIRD]);
  await jest.runAllTimersAsync();

  expect(startedLines).toEqual([FIRST, SECOND, THIRD]);
});

test('starts no further line after stop', async () => {
  const { player, startedLines } = createPlayer();
  player.playLines([FIRST, SECOND]);

  player.stop();
  await jest.runAllTimersAsync();

  expect(startedLines).toEqual([FIRST]);
});

test.each([
  ['never ends', () => new Promise<void>(() => {})],
  ['fails', () => Promise.reject(new Error('load error'))],
  ['is switched off', () => null],
])('ends a line whose audio %s', async (_description, playAudio) => {
  const { player, onQueueEnd } = createPlayer(playAudio);

  player.playLines([FIRST]);
  await jest.advanceTimersByTimeAsync(5000);

  expect(onQueueEnd).toHaveBeenCalledTimes(1);
});
