import { createGameRecord, createProfile, createStop } from '../../../dev/seed/builders';
import type { BigIdeaId } from '../../types/curriculum';
import type { GameRecord } from '../../types/game';
import { buildWeeklyReport } from './buildWeeklyReport';

function buildReport(records: GameRecord[], currentBigIdeaId: BigIdeaId = 'development') {
  const profile = createProfile({ currentBigIdeaId });
  return buildWeeklyReport({ id: 'report-1', profile, weekStart: '2027-01-11', records });
}

/** Returns a game with one failed stop per element of `bigIdeaIds`, oldest first. */
function createFailedRecord(...bigIdeaIds: BigIdeaId[]) {
  return createGameRecord({
    stops: bigIdeaIds.map((bigIdeaId, index) => createStop({ bigIdeaId, ply: 2 * index + 1 })),
  });
}

test('builds no report for a week without games', async () => {
  expect(await buildReport([])).toBeNull();
});

test('counts the games, the stops and the solved stops', async () => {
  const stops = [createStop(), createStop(), createStop({ childSolved: true })];

  const report = await buildReport([
    createGameRecord({ stops }),
    createGameRecord({ id: 'game-2' }),
  ]);

  expect(report).toMatchObject({ gamesCount: 2, stopsCount: 3, stopsSolved: 1 });
});

test('ignores a stop that the child has not tried', async () => {
  const record = createGameRecord({
    source: 'imported',
    stops: [createStop({ completed: false })],
  });

  const report = await buildReport([record]);

  expect(report).toMatchObject({ stopsCount: 0, stop: null, focusBigIdeaId: 'development' });
});

describe('the focus', () => {
  test('is the idea with the most failed stops', async () => {
    const report = await buildReport([
      createFailedRecord('kingSafety', 'kingSafety', 'development'),
    ]);

    expect(report?.focusBigIdeaId).toBe('kingSafety');
  });

  test('is the current idea in a tie', async () => {
    const report = await buildReport([
      createFailedRecord('hangingPiece', 'development', 'kingSafety'),
    ]);

    expect(report?.focusBigIdeaId).toBe('development');
  });

  test('is the most recently failed idea in a tie that excludes the current idea', async () => {
    const report = await buildReport([createFailedRecord('hangingPiece', 'kingSafety')]);

    expect(report?.focusBigIdeaId).toBe('kingSafety');
  });

  test('is the current idea when no stop failed', async () => {
    const record = createGameRecord({ stops: [createStop({ childSolved: true })] });

    const report = await buildReport([record], 'doubleAttack');

    expect(report?.focusBigIdeaId).toBe('doubleAttack');
  });
});

describe('the position', () => {
  test('is the most recent failed stop', async () => {
    const records = [
      createGameRecord({
        id: 'friday',
        stops: [createStop({ createdAt: '2027-01-15T10:00:00Z', childSolved: true })],
      }),
      createGameRecord({
        id: 'thursday',
        stops: [createStop({ createdAt: '2027-01-14T10:00:00Z' })],
      }),
      createGameRecord({
        id: 'tuesday',
        stops: [createStop({ createdAt: '2027-01-12T10:00:00Z' })],
      }),
    ];

    const report = await buildReport(records);

    expect(report?.gameId).toBe('thursday');
  });

  test('is a solved stop when no stop failed', async () => {
    const record = createGameRecord({ stops: [createStop({ id: 'solved', childSolved: true })] });

    const report = await buildReport([record]);

    expect(report?.stop).toEqual({ id: 'solved', childSolved: true });
  });

  test.each([
    ['checkmate', 'e4 e5 Bc4 Nc6 Qh5 Nf6 Qxf7#', 'h5'],
    ['freeCapture', 'e4 e5 Nf3 Qg5 Nxg5 a6 a3', 'f3'],
    ['savedPiece', 'e4 e5 Bb5 a6 Ba4 h6 a3', 'b5'],
    ['castled', 'e4 e6 Nf3 d6 Be2 a6 O-O h6 a3', 'e1'],
    ['safeMove', 'e4 e5 Nc3 Nc6', 'b1'],
  ])('is the %s move of a game without stops', async (exampleKind, moves, childSquare) => {
    const report = await buildReport([createGameRecord({ sanMoves: moves.split(' ') })]);

    expect(report).toMatchObject({ exampleKind, childSquare });
  });

  test('praises no move of an imported game that has not been assessed', async () => {
    const report = await buildReport([createGameRecord({ source: 'imported' })]);

    expect(report?.exampleKind).toBe('finalPosition');
  });

  test('is the final position of a game that ended before the first move', async () => {
    const report = await buildReport([createGameRecord({ sanMoves: [] })]);

    expect(report?.exampleKind).toBe('finalPosition');
  });
});
