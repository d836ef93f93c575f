import { parsePlacement, setSideToMove } from '../../chess/fen';
import { getLegalDestinations } from '../../chess/rules';
import { formatUciMove, parseUciMove } from '../../chess/uci';
import type { SpeechLineId } from '../../curriculum/speechLines';
import type { Square, UciMove } from '../../types/chess';
import type { CollectTask, MoveTask, TapTask } from '../../types/lesson';
import { getDisplayedPosition } from '../getDisplayedPosition';
import { HINT_MISS_COUNT, REVEAL_MISS_COUNT } from '../missCounts';
import { findRefutation } from './findRefutation';
import {
  getCollectorSquare,
  getCurrentStep,
  listRemainingSquares,
  type LessonEvent,
  type LessonProgress,
  type LessonState,
} from './lessonState';

/** Any route to a star is correct, so only this many moves in a row without one count as a miss. */
const MAX_MOVES_WITHOUT_STAR = 6;

/** `reasonLineIds` are spoken before the hint or the reveal. */
export function recordMiss(
  state: LessonProgress,
  reasonLineIds: readonly SpeechLineId[] = [],
): LessonState {
  const step = getCurrentStep(state);
  const missCount = state.missCount + 1;
  const revealLineId = step.kind === 'tap' ? 'lesson.reveal.tap' : 'lesson.reveal.move';
  return {
    ...state,
    phase: 'awaitingAnswer',
    missCount,
    hintCount: state.hintCount + Number(missCount === HINT_MISS_COUNT),
    revealCount: state.revealCount + Number(missCount === REVEAL_MISS_COUNT),
    lineIds: [
      ...reasonLineIds,
      missCount === HINT_MISS_COUNT ? `lesson.${step.id}.hint` : revealLineId,
    ],
  };
}

export function completeStep(
  state: LessonProgress,
  pendingMoves: readonly UciMove[] = [],
): LessonState {
  return pendingMoves.length > 0
    ? { ...state, phase: 'playingFollowUp', pendingMoves }
    : { ...state, phase: 'praising', lineIds: [`lesson.${getCurrentStep(state).id}.praise`] };
}

function playMistake(state: LessonProgress, move: UciMove): LessonState {
  const position = getDisplayedPosition(state.position.fen, move);
  const refutation = findRefutation(state.position.fen, move);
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

function handleMove(state: LessonState, task: MoveTask, move: UciMove): LessonState {
  return task.acceptedMoves.includes(move)
    ? completeStep(
        { ...state, position: getDisplayedPosition(state.position.fen, move) },
        task.followUpMoves,
      )
    : playMistake(state, move);
}

/** A child who is asked "where" or "which" often taps only the destination, so that counts as the move. */
function handleTargetTap(state: LessonState, task: MoveTask, to: Square): LessonState {
  if (task.requiresPieceSelection) {
    return { ...state, lineIds: ['lesson.selectPiece'] };
  }
  const { fen } = state.position;
  const acceptedMove = task.acceptedMoves.find((move) => parseUciMove(move).to === to);
  const { from } = parseUciMove(acceptedMove ?? task.acceptedMoves[0]);
  if (getLegalDestinations(fen, from).includes(to)) {
    return handleMove(state, task, formatUciMove({ from, to }));
  }
  return parsePlacement(fen).has(to)
    ? recordMiss(state)
    : { ...state, lineIds: ['lesson.selectPiece'] };
}

function handleCollectMove(state: LessonState, task: CollectTask, move: UciMove): LessonState {
  const { from, to } = parseUciMove(move);
  if (from !== getCollectorSquare(state, task)) {
    return playMistake(state, move);
  }
  const { fen, lastMove } = getDisplayedPosition(state.position.fen, move);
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

export function handleAnswer(state: LessonState, event: LessonEvent): LessonState {
  const step = getCurrentStep(state);
  if (event.type === 'squareTapped' && step.kind === 'tap') {
    return handleTap(state, step, event.square);
  }
  if (event.type === 'movePlayed' && step.kind === 'collect') {
    return handleCollectMove(state, step, event.move);
  }
  if (event.type === 'movePlayed' && step.kind === 'move') {
    return handleMove(state, step, event.move);
  }
  if (event.type === 'squareTapped' && step.kind === 'move') {
    return handleTargetTap(state, step, event.square);
  }
  if (event.type === 'illegalMoveAttempted') {
    return recordMiss(state, [event.reasonLineId]);
  }
  return state;
}
