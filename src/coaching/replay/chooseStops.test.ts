import { createStop } from '../../../dev/seed/builders';
import type { Stop } from '../../types/game';
import { chooseStops, type StopChoiceOptions } from './chooseStops';

/** The drop grows with the ply, so the fixed ranking omits the first stop unless it is overridden. */
function createFourStops(firstStopOverrides: Partial<Stop> = {}) {
  const [first, ...others] = [1, 3, 5, 7].map((ply) =>
    createStop({ id: `stop-${ply}`, ply, scoreDropCp: 200 * ply }),
  );
  return [{ ...first, ...firstStopOverrides }, ...others];
}

async function choosePlies(stops: Stop[], options: Partial<StopChoiceOptions> = {}) {
  const chosenStops = await chooseStops(stops, {
    currentBigIdeaId: 'kingSafety',
    rankMistakes: async () => [],
    ...options,
  });
  return chosenStops.map((stop) => stop.ply);
}

test('chooses the three largest drops, in game order', async () => {
  expect(await choosePlies(createFourStops())).toEqual([3, 5, 7]);
});

test('prefers the current Big Idea to a larger drop', async () => {
  expect(await choosePlies(createFourStops({ bigIdeaId: 'kingSafety' }))).toEqual([1, 5, 7]);
});

test('prefers an unsolved stop to the current Big Idea', async () => {
  const stops = createFourStops({ bigIdeaId: 'kingSafety', childSolved: true });

  expect(await choosePlies(stops)).toEqual([3, 5, 7]);
});

test('follows the ranking of the language model', async () => {
  expect(await choosePlies(createFourStops(), { rankMistakes: async () => [3, 2, 1] })).toEqual([
    1, 3, 5,
  ]);
});

test('completes a ranking that repeats an index or leaves the range', async () => {
  expect(await choosePlies(createFourStops(), { rankMistakes: async () => [3, 3, 9] })).toEqual([
    1, 5, 7,
  ]);
});

test('always includes the required stop', async () => {
  expect(await choosePlies(createFourStops(), { requiredStopId: 'stop-1' })).toEqual([1, 5, 7]);
});

test('sends only the FEN, the move and the Big Idea id for ranking', async () => {
  const rankMistakes = jest.fn().mockResolvedValue([]);

  await choosePlies(createFourStops(), { rankMistakes });

  expect(rankMistakes.mock.calls[0][0][0]).toEqual({
    fen: createStop().fen,
    move: 'f3g5',
    bigIdeaId: 'hangingPiece',
  });
});

test('asks for no ranking when every stop fits', async () => {
  const rankMistakes = jest.fn();

  await choosePlies(createFourStops().slice(1), { rankMistakes });

  expect(rankMistakes).not.toHaveBeenCalled();
});
