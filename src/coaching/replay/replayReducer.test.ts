import { createGameRecord, createStop } from '../../../dev/seed/builders';
import { STANDARD_START_FEN } from '../../chess/fen';
import { getPhaseDelayMs } from './getPhaseDelayMs';
import type { TryGrade } from './gradeTry';
import { listGameMoves } from './listGameMoves';
import { createReplayState, reduceReplay } from './replayReducer';
import type { ReplayState } from './replayState';

const STOP = createStop();
const UNTRIED_STOP = createStop({ completed: false, hintsUsed: 0 });
const QUEEN_CAPTURE_PLY = 9;
const MAX_PHASE_COUNT = 50;

async function startReplay(
  record = createGameRecord({ stops: [STOP] }),
  highlightPly: number | null = QUEEN_CAPTURE_PLY,
) {
  const moves = await listGameMoves(record.game.pgn);
  return createReplayState(record, {
    startFen: STANDARD_START_FEN,
    moves,
    stops: record.stops,
    highlightPly,
  });
}

function endPhase(state: ReplayState) {
  return reduceReplay(state, { type: 'phaseEnded' });
}

function advanceToPhase(startState: ReplayState, phase: ReplayState['phase']) {
  let state = startState;
  for (let count = 0; state.phase !== phase; count += 1) {
    if (count === MAX_PHASE_COUNT) {
      throw new Error(`expected phase ${phase}, but the replay stays in ${state.phase}`);
    }
    state = endPhase(state);
  }
  return state;
}

async function reachQuestion(stop = STOP) {
  return advanceToPhase(await startReplay(createGameRecord({ stops: [stop] })), 'awaitingTry');
}

function playTry(state: ReplayState, grade: TryGrade) {
  const move = grade === 'best' ? STOP.bestMove : 'a2a3';
  return reduceReplay(reduceReplay(state, { type: 'moveTried', move }), {
    type: 'tryGraded',
    grade,
  });
}

describe('seeking', () => {
  test('halts in the position before the mistake', async () => {
    expect(advanceToPhase(await startReplay(), 'announcingMistake').position.fen).toBe(STOP.fen);
  });

  test('schedules at most 4 seconds for 300 plies, which leaves 1 second for rendering', async () => {
    const sanMoves = Array.from({ length: 75 }, () => ['Nf3', 'Nf6', 'Ng1', 'Ng8']).flat();
    let state = await startReplay(createGameRecord({ sanMoves }), 299);
    let totalDelayMs = 0;

    for (; state.phase === 'seeking'; state = endPhase(state)) {
      totalDelayMs += getPhaseDelayMs(state, false) ?? Infinity;
    }

    expect(totalDelayMs).toBeLessThanOrEqual(4000);
  });

  test('jumps to the stop on a skip', async () => {
    const state = reduceReplay(await startReplay(), { type: 'skipRequested' });

    expect(state).toMatchObject({ phase: 'announcingMistake', position: { fen: STOP.fen } });
  });
});

describe('a stop', () => {
  test('shows the mistake', async () => {
    const state = advanceToPhase(await startReplay(), 'showingMistake');

    expect(state.position.lastMove).toEqual({ from: 'f3', to: 'g5' });
  });

  test('rewinds the mistake for the question', async () => {
    expect(await reachQuestion()).toMatchObject({
      position: { fen: STOP.fen },
      lines: ['replay.question'],
    });
  });

  test('reveals nothing before a try, however long the child waits', async () => {
    const state = await reachQuestion();

    expect(endPhase(state)).toBe(state);
  });

  test('asks again after the first poor try', async () => {
    const state = endPhase(playTry(await reachQuestion(), 'poor'));

    expect(state).toMatchObject({ phase: 'awaitingTry', lines: ['replay.question'] });
  });

  test('reveals after the second poor try', async () => {
    const afterFirstTry = endPhase(playTry(await reachQuestion(), 'poor'));

    const state = endPhase(playTry(afterFirstTry, 'sameMistake'));

    expect(state.phase).toBe('announcingReveal');
  });

  test('reveals the best move after a good try that differs from it', async () => {
    const state = advanceToPhase(playTry(await reachQuestion(), 'good'), 'revealing');

    expect(state.position.lastMove).toEqual({ from: 'f1', to: 'b5' });
  });

  test('explains without a reveal when the child finds the best move', async () => {
    expect(endPhase(playTry(await reachQuestion(), 'best')).phase).toBe('explaining');
  });

  test('keeps the fixed explanation when the generated one arrives late', async () => {
    const explaining = endPhase(playTry(await reachQuestion(), 'best'));
    const line = { id: 'hash', text: 'Clever bishop!', source: 'generated' } as const;

    const state = reduceReplay(explaining, { type: 'generatedLineLoaded', stopId: STOP.id, line });

    expect(state.lines).toBe(explaining.lines);
  });

  test('ignores a grade that arrives after a skip', async () => {
    const grading = reduceReplay(await reachQuestion(), { type: 'moveTried', move: 'a2a3' });
    const skipped = reduceReplay(grading, { type: 'skipRequested' });

    expect(reduceReplay(skipped, { type: 'tryGraded', grade: 'good' })).toBe(skipped);
  });
});

describe('the record', () => {
  test('counts an untried stop as failed after a poor try', async () => {
    const { record } = playTry(await reachQuestion(UNTRIED_STOP), 'poor');

    expect(record.stops[0]).toMatchObject({ completed: true, childSolved: false });
  });

  test('counts an untried stop as solved after a good second try', async () => {
    const afterFirstTry = endPhase(playTry(await reachQuestion(UNTRIED_STOP), 'poor'));

    const { record } = playTry(afterFirstTry, 'good');

    expect(record.stops[0]).toMatchObject({ childSolved: true, hintsUsed: 1 });
  });

  test('leaves a stop uncounted when its answer is only shown', async () => {
    const { record } = reduceReplay(await reachQuestion(UNTRIED_STOP), { type: 'revealRequested' });

    expect(record.stops[0].completed).toBe(false);
  });

  test('keeps the outcome that a stop had in the live game', async () => {
    expect(playTry(await reachQuestion(), 'best').record.stops).toEqual([STOP]);
  });
});

describe('the end', () => {
  test('shows a highlight that comes before the last stop', async () => {
    const question = advanceToPhase(await startReplay(undefined, 1), 'awaitingTry');

    const state = advanceToPhase(reduceReplay(question, { type: 'skipRequested' }), 'finished');

    expect(state.position.lastMove).toMatchObject({ from: 'e2', to: 'e4' });
  });

  test('praises the highlight of a game without stops', async () => {
    const state = advanceToPhase(await startReplay(createGameRecord()), 'finished');

    expect(state.lines).toEqual(['replay.highlight.capture']);
  });

  test('marks even a game without moves as reviewed', async () => {
    const state = advanceToPhase(
      await startReplay(createGameRecord({ sanMoves: [] }), null),
      'finished',
    );

    expect(state.record.game.reviewed).toBe(true);
  });
});
