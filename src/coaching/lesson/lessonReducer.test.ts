import * as fc from 'fast-check';
import { continueLesson, solveLesson } from '../../../dev/testing/solveLesson';
import { listLegalMoves } from '../../chess/rules';
import { LESSONS } from '../../curriculum/lessons';
import { PATH_NODES } from '../../curriculum/path';
import type { Square } from '../../types/chess';
import { getLessonMarks } from './lessonMarks';
import { createLessonState, getEarnedStars, reduceLesson } from './lessonReducer';
import type { LessonState } from './lessonState';

function tapSquares(state: LessonState, ...squares: Square[]) {
  return squares.reduce(
    (current, square) => reduceLesson(current, { type: 'squareTapped', square }),
    state,
  );
}

function playMoves(state: LessonState, ...moves: string[]) {
  return moves.reduce(
    (current, move) => reduceLesson(current, { type: 'movePlayed', move }),
    state,
  );
}

function endPhase(state: LessonState) {
  return reduceLesson(state, { type: 'phaseEnded' });
}

describe('a tap step', () => {
  test('praises the correct tap', () => {
    const state = tapSquares(createLessonState('rook'), 'd4');

    expect(state).toMatchObject({ phase: 'praising', lineIds: ['lesson.rook.identify.praise'] });
  });

  test('speaks the hint after the first miss', () => {
    const state = tapSquares(createLessonState('rook'), 'b4');

    expect(state.lineIds).toEqual(['lesson.rook.identify.hint']);
  });

  test('does not point at the answer after the first miss', () => {
    const state = tapSquares(createLessonState('rook'), 'b4');

    expect(getLessonMarks(state).pointerSquare).toBeUndefined();
  });

  test('points at the answer after the second miss', () => {
    const state = tapSquares(createLessonState('rook'), 'b4', 'f4');

    expect(getLessonMarks(state).pointerSquare).toBe('d4');
  });

  test('ignores an empty square when the answer is a piece', () => {
    const state = createLessonState('rook');

    expect(tapSquares(state, 'a8')).toBe(state);
  });

  test('counts a wrong empty square when the answer is an empty square', () => {
    const state = tapSquares(solveLesson('bishop', 'bishop.squareColor'), 'b4');

    expect(state.missCount).toBe(1);
  });

  test('accepts two answers in either order', () => {
    const state = tapSquares(solveLesson('forks', 'forks.findTargets'), 'a8', 'e8');

    expect(state.phase).toBe('praising');
  });

  test('keeps asking for the other answer after a repeated tap', () => {
    const state = tapSquares(solveLesson('forks', 'forks.findTargets'), 'a8', 'a8');

    expect(state).toMatchObject({
      phase: 'awaitingAnswer',
      missCount: 0,
      lineIds: ['lesson.nextAnswer'],
    });
  });
});

describe('a move step', () => {
  test('plays the capture that refutes a wrong move', () => {
    const state = endPhase(playMoves(solveLesson('defenders', 'defenders.choose'), 'd4d6'));

    expect(state.position.lastMove).toEqual({ from: 'c7', to: 'd6' });
  });

  test('plays the mate that a wrong move allows', () => {
    const state = endPhase(playMoves(solveLesson('quickMates', 'quickMates.defend'), 'g1f3'));

    expect(state.position.lastMove).toEqual({ from: 'h4', to: 'f2' });
  });

  test('rewinds with the hint after the refutation', () => {
    const question = solveLesson('defenders', 'defenders.choose');

    const state = endPhase(endPhase(playMoves(question, 'd4d6')));

    expect(state).toMatchObject({
      position: question.position,
      lineIds: ['lesson.defenders.choose.hint'],
    });
  });

  test('names a stalemate before the hint', () => {
    const state = endPhase(playMoves(solveLesson('queenMate', 'queenMate.twoSquares'), 'd6g6'));

    expect(state.lineIds).toEqual(['lesson.stalemate', 'lesson.queenMate.twoSquares.hint']);
  });

  test('accepts a correct move other than the revealed one', () => {
    const state = playMoves(createLessonState('check'), 'a2a8');

    expect(state.phase).toBe('praising');
  });

  test('accepts a tap on the destination alone', () => {
    const state = tapSquares(solveLesson('rook', 'rook.capture'), 'c7');

    expect(state.phase).toBe('praising');
  });

  test('plays out a tap on a wrong destination', () => {
    const state = tapSquares(solveLesson('forks', 'forks.safeSquare'), 'c7');

    expect(state.phase).toBe('playingMistake');
  });

  test('asks for a piece after a tap on an unreachable empty square', () => {
    const state = tapSquares(solveLesson('rook', 'rook.capture'), 'h8');

    expect(state).toMatchObject({ missCount: 0, lineIds: ['lesson.selectPiece'] });
  });

  test('plays the follow-up before the praise', () => {
    const state = endPhase(playMoves(solveLesson('exchanges', 'exchanges.equal'), 'd3g6'));

    expect(state).toMatchObject({
      phase: 'praising',
      position: { lastMove: { from: 'h7', to: 'g6' } },
    });
  });

  test('speaks the reason for an illegal move before the hint', () => {
    const question = solveLesson('check', 'check.block');

    const state = reduceLesson(question, {
      type: 'illegalMoveAttempted',
      reasonLineId: 'illegal.inCheck',
    });

    expect(state.lineIds).toEqual(['illegal.inCheck', 'lesson.check.block.hint']);
  });

  test('crosses out the squares around a mated king', () => {
    const state = playMoves(solveLesson('checkmate', 'checkmate.mate'), 'd1d8');

    expect(getLessonMarks(state).crossedSquares).toEqual(['f8', 'h8']);
  });
});

describe('a collect step', () => {
  test('removes a collected star', () => {
    const state = playMoves(solveLesson('rook', 'rook.slide'), 'c2c6');

    expect(getLessonMarks(state).starSquares).toEqual(['g6', 'g3']);
  });

  test('accepts a longer route in another order', () => {
    const state = playMoves(solveLesson('rook', 'rook.slide'), 'c2g2', 'g2g3', 'g3g6', 'g6c6');

    expect(state).toMatchObject({ phase: 'praising', hintCount: 0 });
  });

  test('gives the hint after six moves without a star', () => {
    const state = playMoves(
      solveLesson('rook', 'rook.slide'),
      'c2b2',
      'b2a2',
      'a2a1',
      'a1b1',
      'b1c1',
      'c1d1',
    );

    expect(state.lineIds).toEqual(['lesson.rook.slide.hint']);
  });

  test('rewinds a move of another piece', () => {
    const question = solveLesson('rook', 'rook.detour');

    const state = endPhase(playMoves(question, 'd4d5'));

    expect(state.position).toEqual(question.position);
  });
});

test('ignores a tap while the intro move plays', () => {
  const state = createLessonState('threats');

  expect(tapSquares(state, 'g1')).toBe(state);
});

test('gives three stars after one hint', () => {
  const state = continueLesson(tapSquares(createLessonState('rook'), 'b4'));

  expect(getEarnedStars(state)).toBe(3);
});

test('gives one star after a reveal', () => {
  const state = continueLesson(tapSquares(createLessonState('rook'), 'b4', 'f4'));

  expect(getEarnedStars(state)).toBe(1);
});

test('stays solvable after any legal moves', () => {
  const questions = PATH_NODES.filter((node) => node.kind === 'lesson').flatMap(({ refId }) =>
    LESSONS[refId].steps
      .filter((step) => step.kind !== 'tap')
      .map((step) => solveLesson(refId, step.id)),
  );
  const playMoveAtIndex = (state: LessonState, moveIndex: number) => {
    const moves = state.phase === 'awaitingAnswer' ? listLegalMoves(state.position.fen) : [];
    return moves.length > 0
      ? playMoves(state, moves[moveIndex % moves.length].uci)
      : endPhase(state);
  };

  fc.assert(
    fc.property(fc.constantFrom(...questions), fc.array(fc.nat()), (question, moveIndexes) => {
      expect(continueLesson(moveIndexes.reduce(playMoveAtIndex, question)).phase).toBe('finished');
    }),
    { seed: 1, numRuns: 100 },
  );
});
