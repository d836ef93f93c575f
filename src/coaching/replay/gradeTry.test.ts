import { createStop } from '../../../dev/seed/builders';
import { createEngine } from '../../engine/createEngine';
import type { Engine } from '../../engine/Engine';
import { gradeTry } from './gradeTry';

const STOP = createStop();
const MISSED_MATE = createStop({
  fen: '7k/8/6K1/8/8/8/8/RR6 w - - 0 1',
  attemptedMove: 'b1c1',
  bestMove: 'a1a8',
});

/** Scores every move of STOP, except its best move, `scoreDropCp` below the best move. */
function createEngineWithDrop(scoreDropCp: number): Engine {
  return {
    searchPosition: async ({ fen }) => {
      const [bestMove, scoreCp] = fen === STOP.fen ? [STOP.bestMove, 0] : ['a7a6', scoreDropCp];
      return { bestMove, scoreCp, principalVariation: [bestMove], depth: 1, nodeCount: 1 };
    },
  };
}

test.each([
  [50, 'good'],
  [51, 'poor'],
])('grades a move %i centipawns below the best as %s', async (scoreDropCp, expectedGrade) => {
  expect(await gradeTry(createEngineWithDrop(scoreDropCp), STOP, 'b1c3')).toBe(expectedGrade);
});

test('never passes the original mistake', async () => {
  expect(await gradeTry(createEngineWithDrop(0), STOP, STOP.attemptedMove)).toBe('sameMistake');
});

test('passes an equally fast mate', async () => {
  expect(await gradeTry(createEngine(), MISSED_MATE, 'b1b8')).toBe('good');
});

test('fails a slower mate', async () => {
  expect(await gradeTry(createEngine(), MISSED_MATE, 'b1b2')).toBe('poor');
});
