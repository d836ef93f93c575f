import { createGameRecord, createStop } from '../../../dev/seed/builders';
import type { Stop } from '../../types/game';
import { getReplayMarks } from './replayMarks';
import { createReplayState } from './replayReducer';
import { askForTry, showMistake } from './stopTransitions';

const MISSED_CAPTURE = createStop({ kind: 'missedCapture', answerSquares: ['e5'], attacks: [] });

function createStateAtStop(stop: Stop, tryCount = 0) {
  const plan = { startFen: stop.fen, moves: [], stops: [stop], highlightPly: null };
  return { ...createReplayState(createGameRecord(), plan), tryCount };
}

test('draws the threat that the mistake allows', () => {
  const stop = createStop();

  const { arrows } = getReplayMarks(showMistake(createStateAtStop(stop), stop));

  expect(arrows).toEqual([{ from: 'd8', to: 'g5', kind: 'threat' }]);
});

test('previews the mistake during the question', () => {
  const stop = createStop();

  const { movePreview } = getReplayMarks(askForTry(createStateAtStop(stop), stop));

  expect(movePreview).toMatchObject({ from: 'f3', to: 'g5', piece: { type: 'n' } });
});

test.each([
  [0, []],
  [1, ['e5']],
])('after %i tries at a missed capture, rings %j', (tryCount, expectedSquares) => {
  const state = askForTry(createStateAtStop(MISSED_CAPTURE, tryCount), MISSED_CAPTURE);

  expect(getReplayMarks(state).ringSquares).toEqual(expectedSquares);
});
