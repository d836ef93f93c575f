import { LESSON_MOVE_GOALS } from '../../dev/testing/lessonMoveGoals';
import { LESSON_TAP_GOALS } from '../../dev/testing/lessonTapGoals';
import { solveLesson } from '../../dev/testing/solveLesson';
import { getSideToMove, setSideToMove } from '../chess/fen';
import { getOppositeColor } from '../chess/pieces';
import { applyMove, findCheckedKing, listAttackers, listLegalMoves } from '../chess/rules';
import { STEP_LINE_ROLES, type LessonStep } from '../types/lesson';
import { getBigIdea } from './bigIdeas';
import { LESSONS } from './lessons';
import { PATH_NODES } from './path';
import { LESSON_LINES } from './speech/lessonLines';

const MAX_LINE_LENGTH = 72;
const lessonNodes = PATH_NODES.filter((node) => node.kind === 'lesson');
const steps = Object.values(LESSONS).flatMap((lesson) => lesson.steps);
const moveSteps = steps.filter((step) => step.kind === 'move');
const tapSteps = steps.filter((step) => step.kind === 'tap');
const lineTexts = Object.values(LESSON_LINES);

function playMoves(fen: string, moves: readonly string[]) {
  return moves.reduce((currentFen, move) => applyMove(currentFen, move).fenAfter, fen);
}

function getQuestionFen({ fen, introMove }: LessonStep) {
  return playMoves(fen, introMove ? [introMove] : []);
}

describe.each(lessonNodes)('lesson $refId', ({ refId, bigIdeaId }) => {
  test('has three to five steps', () => {
    expect([3, 4, 5]).toContain(LESSONS[refId].steps.length);
  });

  test('is solved by following its reveals', () => {
    expect(solveLesson(refId)).toMatchObject({ phase: 'finished', hintCount: 0 });
  });

  test('speaks its Big Idea in the fixed wording', () => {
    const script = LESSONS[refId].steps.map((step) => `${step.prompt} ${step.praise}`).join(' ');

    expect(script).toContain(getBigIdea(bigIdeaId).title);
  });
});

test.each(steps)('$id leaves no king open to capture', ({ fen }) => {
  const waitingColor = getOppositeColor(getSideToMove(fen));

  expect(findCheckedKing(setSideToMove(fen, waitingColor))).toBeNull();
});

test.each(moveSteps)('$id accepts exactly the moves that meet its goal', (step) => {
  const fen = getQuestionFen(step);

  const expectedMoves = listLegalMoves(fen).filter((move) =>
    LESSON_MOVE_GOALS[step.id]?.(move, fen),
  );

  expect(new Set(step.acceptedMoves)).toEqual(new Set(expectedMoves.map((move) => move.uci)));
});

test.each(tapSteps)('$id accepts exactly the squares that meet its goal', (step) => {
  const expectedSquares = LESSON_TAP_GOALS[step.id]?.(
    getQuestionFen(step),
    step.promptMarks?.starSquares ?? [],
  );

  expect(new Set(step.answerSquares)).toEqual(new Set(expectedSquares));
});

test.each(moveSteps.filter((step) => step.followUpMoves))(
  '$id has a legal follow-up to every accepted move',
  (step) => {
    for (const move of step.acceptedMoves) {
      expect(() =>
        playMoves(getQuestionFen(step), [move, ...(step.followUpMoves ?? [])]),
      ).not.toThrow();
    }
  },
);

test.each(steps.filter((step) => step.answerAttacks))('$id draws only real attacks', (step) => {
  const fen = playMoves(getQuestionFen(step), step.kind === 'move' ? [step.acceptedMoves[0]] : []);

  for (const { from, to } of step.answerAttacks ?? []) {
    expect([...listAttackers(fen, to, 'w'), ...listAttackers(fen, to, 'b')]).toContain(from);
  }
});

test('lists the text of every step under its own line id', () => {
  for (const step of steps) {
    for (const role of STEP_LINE_ROLES) {
      expect(LESSON_LINES[`lesson.${step.id}.${role}`]).toBe(step[role]);
    }
  }
});

test('asks a question in every prompt and hint', () => {
  const texts = steps.flatMap((step) => [step.prompt, step.hint]);

  expect(texts.filter((text) => !text.includes('?'))).toEqual([]);
});

test('keeps every line short enough for the speech bubble', () => {
  expect(lineTexts.filter((text) => text.length > MAX_LINE_LENGTH)).toEqual([]);
});

test('has at most two sentences in a line', () => {
  expect(lineTexts.filter((text) => text.split(/[.!?] /).length > 2)).toEqual([]);
});

test('names no square in a line', () => {
  expect(lineTexts.filter((text) => /[a-h][1-8]/.test(text))).toEqual([]);
});
