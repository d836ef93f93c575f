import { parsePlacement, setSideToMove } from '../../chess/fen';
import { applyMove } from '../../chess/rules';
import { parseUciMove } from '../../chess/uci';
import { LESSONS } from '../../curriculum/lessons';
import { calculateLessonStars } from '../../progress/stars';
import type { LessonId } from '../../types/adventure';
import type { Square, UciMove } from '../../types/chess';
import type { CollectTask, TapTask } from '../../types/lesson';
import { findRefutation } from './findRefutation';
import {
  getCollectorSquare,
  getCurrentStep,
  HINT_MISS_COUNT,
  listRemainingSquares,
  REVEAL_MISS_COUNT,
  type LessonEvent,
  type LessonPosition,
  type LessonProgress,
  type LessonState,
} from './lessonState';

/** Any route to a star is correct, so only this many moves in a row without one count as a miss. */
const MAX_MOVES_WITHOUT_STAR = 6;

function applyLessonMove({ fen }: LessonPosition, move: UciMove): LessonPosition {
  const { from, to, fenAfter } = applyMove(fen, move);
  return { fen: fenAfter, lastMove: { from, to } };
}

function askPrompt(state: LessonProgress): LessonState {
  return {
    ...state,
    phase: 'awaitingAnswer',
    lineIds: [`lesson.${getCurrentStep(state).id}.prompt`],
  };
}

function startStep(
  {
    lessonId,
    hintCount,
    revealCount,
  }: Pick<LessonProgress, 'lessonId' | 'hintCount' | 'revealCount'>,
  stepIndex: number,
): LessonState {
  const { fen, introMove } = LESSONS[lessonId].steps[stepIndex];
  const progress: LessonProgress = {
    lessonId,
    stepIndex,
    position: { fen, lastMove: null },
    foundSquares: [],
    movesSinceStarCount: 0,
    missCount: 0,
    hintCount,
    revealCount,
    lineIds: ['lesson.watch'],
  };
  return introMove ? { ...progress, phase: 'playingIntro', introMove } : askPrompt(progress);
}

function recordMiss(state: LessonProgress): LessonState {
  const step = getCurrentStep(state);
  const missCount = state.missCount + 1;
  const revealLineId = step.kind === 'tap' ? 'lesson.reveal.tap' : 'lesson.reveal.move';
  return {
    ...state,
    phase: 'awaitingAnswer',
    missCount,
    hintCount: state.hintCount + Number(missCount === HINT_MISS_COUNT),
    revealCount: state.revealCount + Number(missCount === REVEAL_MISS_COUNT),
    lineIds: [missCount === HINT_MISS_COUNT ? `lesson.${step.id}.hint` : revealLineId],
  };
}

function completeStep(state: LessonProgress, pendingMoves: readonly UciMove[] = []): LessonState {
  return pendingMoves.length > 0
    ? { ...state, phase: 'playingFollowUp', pendingMoves }
    : { ...state, phase: 'praising', lineIds: [`lesson.${getCurrentStep(state).id}.praise`] };
}

function playMistake(state: LessonProgress, move: UciMove): LessonState {
  const position = applyLessonMove(state.position, move);
  const refutation = findRefutation(position.fen);
  return {
    ...state,
    phase: 'playingMistake',
    position,
    refutation,
    positionBefore: state.position,
  };
}

function handleTap(state: LessonState, { answerSquares }: TapTask, square: Square): LessonState {
  if (listRemainingSquares(state, answerSquares).includes(square)) {
    const nextState = { ...state, foundSquares: [...state.foundSquares, square] };
    return nextState.foundSquares.length === answerSquares.length
      ? completeStep(nextState)
      : { ...nextState, lineIds: ['lesson.nextAnswer'] };
  }
  // When the answer is a piece, a tap on an empty square is taken to be accidental.
  const placement = parsePlacement(state.position.fen);
  const isAccidental = placement.has(answerSquares[0]) && !placement.has(square);
  return isAccidental || state.foundSquares.includes(square) ? state : recordMiss(state);
}

function handleCollectMove(state: LessonState, task: CollectTask, move: UciMove): LessonState {
  const { from, to } = parseUciMove(move);
  if (from !== getCollectorSquare(state, task)) {
    return playMistake(state, move);
  }
  const { fen, lastMove } = applyLessonMove(state.position, move);
  const nextState = {
    ...state,
    position: { fen: setSideToMove(fen, 'w'), lastMove },
    movesSinceStarCount: 0,
  };
  if (listRemainingSquares(state, task.starSquares).includes(to)) {
    const foundSquares = [...state.foundSquares, to];
    return foundSquares.length === task.starSquares.length
      ? completeStep({ ...nextState, foundSquares })
      : { ...nextState, foundSquares };
  }
  const movesSinceStarCount = state.movesSinceStarCount + 1;
  return movesSinceStarCount === MAX_MOVES_WITHOUT_STAR
    ? recordMiss(nextState)
    : { ...nextState, movesSinceStarCount };
}

function handleAnswer(state: LessonState, event: LessonEvent): LessonState {
  const step = getCurrentStep(state);
  if (event.type === 'squareTapped' && step.kind === 'tap') {
    return handleTap(state, step, event.square);
  }
  if (event.type === 'movePlayed' && step.kind === 'collect') {
    return handleCollectMove(state, step, event.move);
  }
  if (event.type === 'movePlayed' && step.kind === 'move') {
    return step.acceptedMoves.includes(event.move)
      ? completeStep(
          { ...state, position: applyLessonMove(state.position, event.move) },
          step.followUpMoves,
        )
      : playMistake(state, event.move);
  }
  if (event.type === 'illegalMoveAttempted') {
    const nextState = recordMiss(state);
    return { ...nextState, lineIds: [event.reasonLineId, ...nextState.lineIds] };
  }
  return state;
}

function advancePhase(state: LessonState): LessonState {
  switch (state.phase) {
    case 'playingIntro':
      return askPrompt({ ...state, position: applyLessonMove(state.position, state.introMove) });
    case 'playingMistake':
      return state.refutation
        ? {
            ...state,
            position: applyLessonMove(state.position, state.refutation),
            refutation: null,
          }
        : recordMiss({ ...state, position: state.positionBefore });
    case 'playingFollowUp': {
      const [move, ...pendingMoves] = state.pendingMoves;
      return completeStep(
        { ...state, position: applyLessonMove(state.position, move) },
        pendingMoves,
      );
    }
    case 'praising':
      return state.stepIndex + 1 < LESSONS[state.lessonId].steps.length
        ? startStep(state, state.stepIndex + 1)
        : {
            ...state,
            phase: 'finished',
            stars: calculateLessonStars(state.hintCount, state.revealCount),
          };
    default:
      return state;
  }
}

export function createLessonState(lessonId: LessonId): LessonState {
  return startStep({ lessonId, hintCount: 0, revealCount: 0 }, 0);
}

export function reduceLesson(state: LessonState, event: LessonEvent): LessonState {
  if (event.type === 'phaseEnded') {
    return advancePhase(state);
  }
  return state.phase === 'awaitingAnswer' ? handleAnswer(state, event) : state;
}
