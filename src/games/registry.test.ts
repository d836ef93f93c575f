import {
  CATCH_KING_EXAMPLE,
  CHECK_STOP_EXAMPLE,
  EVEN_BETTER_EXAMPLE,
  MATE_HUNT_EXAMPLE,
  OPENING_EXAMPLE,
  RESCUE_EXAMPLE,
  TRICK_EXAMPLE,
} from '../../dev/testing/puzzleExamples';
import { playAnswers, submitAnswer } from '../../dev/testing/solvePuzzle';
import { getPuzzleMarks } from '../coaching/puzzle/puzzleCues';
import { createPuzzleState, reducePuzzle } from '../coaching/puzzle/puzzleReducer';
import type { PuzzleState } from '../coaching/puzzle/puzzleState';
import { getMiniGame } from './registry';

function getBanner({ puzzle, position }: PuzzleState) {
  return getMiniGame(puzzle.type).getBanner?.(puzzle, position);
}

describe('Rescue', () => {
  test('asks for the saving move once the endangered piece is tapped', () => {
    const state = playAnswers(RESCUE_EXAMPLE, ['d4']);

    expect(state.cue).toMatchObject({
      lineIds: ['rescue.question.escape'],
      marks: { threatenedSquares: ['d4'] },
    });
  });

  test('gives three stars for picking up another piece and saving with it at once', () => {
    const state = playAnswers(RESCUE_EXAMPLE, ['a1', 'a1d1']);

    expect(state).toMatchObject({ phase: 'solved', stars: 3 });
  });

  test('highlights the path of the attacker after a tap on a safe piece', () => {
    const state = playAnswers(RESCUE_EXAMPLE, ['h2']);

    expect(getPuzzleMarks(state).highlightedSquares).toEqual(['d8', 'd7', 'd6', 'd5']);
  });

  test('counts no tap as a miss after the endangered piece is found', () => {
    const state = playAnswers(RESCUE_EXAMPLE, ['d4', 'h2', 'd8']);

    expect(state.missCount).toBe(0);
  });

  test('crosses out the unsafe squares after an unsafe move', () => {
    const state = playAnswers(RESCUE_EXAMPLE, ['d4', 'd4h8']);

    expect(getPuzzleMarks(state).crossedSquares).toEqual(['h8']);
  });
});

describe('Mate Hunt', () => {
  test('lets the king escape after a mere check', () => {
    const afterCheck = submitAnswer(playAnswers(MATE_HUNT_EXAMPLE), 'h2e2');

    const state = reducePuzzle(afterCheck, { type: 'phaseEnded' });

    expect(state).toMatchObject({
      board: { lastMove: { from: 'e8' } },
      cue: { lineIds: ['puzzle.miss.kingEscapes'] },
    });
  });

  test('highlights the free squares of the king as its hint', () => {
    const state = playAnswers(MATE_HUNT_EXAMPLE, ['h2e2']);

    expect(new Set(getPuzzleMarks(state).highlightedSquares)).toEqual(new Set(['d8', 'f8']));
  });

  test('crosses out the squares around the mated king', () => {
    const state = playAnswers(MATE_HUNT_EXAMPLE, ['h2h8']);

    expect(new Set(getPuzzleMarks(state).crossedSquares)).toEqual(
      new Set(['d8', 'f8', 'd7', 'e7', 'f7']),
    );
  });
});

describe('Check Stop', () => {
  test('plays the enemy move before it asks', () => {
    const initialState = createPuzzleState({ puzzle: CHECK_STOP_EXAMPLE });

    const state = reducePuzzle(initialState, { type: 'phaseEnded' });

    expect(state).toMatchObject({
      phase: 'playingIntro',
      board: { lastMove: { from: 'd4', to: 'c2' } },
    });
  });

  test('asks for the second target after the first', () => {
    const state = playAnswers(CHECK_STOP_EXAMPLE, ['e1']);

    expect(state.cue.lineIds).toEqual(['checkStop.question.nextTarget']);
  });

  test('sends a ray in every direction that the attacker covers as its hint', () => {
    const state = playAnswers(CHECK_STOP_EXAMPLE, ['h3']);

    expect(getPuzzleMarks(state).rays?.map(({ to }) => to)).toEqual([
      'b4',
      'd4',
      'a3',
      'e3',
      'a1',
      'e1',
    ]);
  });
});

describe('Openings', () => {
  test('marks as sleeping only the unmoved pieces that have an open task', () => {
    const state = playAnswers(OPENING_EXAMPLE, ['g1f3']);

    expect(getPuzzleMarks(state).sleepingSquares).toEqual(['b1']);
  });

  test('fills the first of two badges for the same task', () => {
    const state = playAnswers(OPENING_EXAMPLE, ['g1f3']);

    expect(getBanner(state)).toMatchObject({ badges: [{ isDone: true }, { isDone: false }] });
  });

  test.each([
    { defenses: ['b1c3', 'd2d3'], expectedLineId: 'opening.question.threat' },
    { defenses: ['b1c3'], expectedLineId: 'opening.question.threatAndTask' },
  ])('asks $expectedLineId when $defenses meet a threat', ({ defenses, expectedLineId }) => {
    const fen = 'rnbqkb1r/pppppppp/5n2/8/4P3/8/PPPP1PPP/RNBQKBNR w KQkq - 1 2';

    const state = playAnswers({
      ...OPENING_EXAMPLE,
      fen,
      solution: ['b1c3'],
      variations: defenses,
    });

    expect(state.cue.lineIds).toEqual([expectedLineId]);
  });

  test('pulses an empty badge as its hint', () => {
    const state = playAnswers(OPENING_EXAMPLE, ['a2a4']);

    expect(getPuzzleMarks(state).pulsingTask).toBe('knight');
  });
});

describe('Catch the King', () => {
  test('draws only the cutoff lines that bound the region', () => {
    const state = playAnswers(CATCH_KING_EXAMPLE);

    expect(getPuzzleMarks(state).cutoffLines).toEqual([
      { from: 'a5', to: 'h5' },
      { from: 'b2', to: 'b8' },
    ]);
  });

  test('draws the next cutoff line as its hint', () => {
    const state = playAnswers(CATCH_KING_EXAMPLE, ['a5e5']);

    expect(getPuzzleMarks(state).nextCutoffSquares).toEqual(['c6', 'd6', 'f6', 'g6', 'h6']);
  });

  test('praises a move that shrinks the region', () => {
    const state = playAnswers(CATCH_KING_EXAMPLE, ['b2b6']);

    expect(state.cue.lineIds).toEqual(['catchKing.question.shrunk.1']);
  });

  test('asks for the king when a smaller region would be stalemate', () => {
    const state = playAnswers({ ...CATCH_KING_EXAMPLE, fen: '7k/4Q3/8/8/8/8/8/K7 w - - 0 1' });

    expect(state.cue.lineIds).toEqual(['catchKing.question.bringKing']);
  });
});

describe('Trick School', () => {
  test('shows both targets of a fork before the reply', () => {
    const state = submitAnswer(playAnswers(TRICK_EXAMPLE), 'd5c7');

    expect(getPuzzleMarks(state).threatenedSquares).toEqual(['a8', 'e8']);
  });

  test('hides the gain until the capture', () => {
    const state = playAnswers(TRICK_EXAMPLE, ['d5c7']);

    expect(getBanner(state)).toEqual({ kind: 'gain', gain: null });
  });

  test('names the value of the captured piece', () => {
    const state = playAnswers(TRICK_EXAMPLE, ['d5c7', 'c7a8']);

    expect(state.cue.lineIds[0]).toBe('puzzle.berries.5');
  });
});

describe('Even Better', () => {
  test('shows the value of every piece that can be won as its hint', () => {
    const state = playAnswers(EVEN_BETTER_EXAMPLE, ['d5f4']);

    expect(getPuzzleMarks(state).valueMarks).toEqual([
      { square: 'b6', count: 5 },
      { square: 'f4', count: 1 },
    ]);
  });

  test('plays out the recapture of an even exchange', () => {
    const puzzle = { ...EVEN_BETTER_EXAMPLE, fen: '7k/7p/1r6/3N2p1/5n2/7P/5PP1/6K1 w - - 0 1' };

    const state = submitAnswer(playAnswers(puzzle), 'd5f4');

    expect(state).toMatchObject({ phase: 'awaitingRefutation', reply: 'g5f4' });
  });

  test('compares the two gains once it is solved', () => {
    const state = playAnswers(EVEN_BETTER_EXAMPLE, ['d5b6']);

    expect(getBanner(state)).toMatchObject({
      baselineGain: { netValue: 1 },
      gain: { netValue: 5 },
    });
  });
});
