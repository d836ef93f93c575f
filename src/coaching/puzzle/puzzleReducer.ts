import { parseUciMove } from '../../chess/uci';
import { checkPuzzleTap } from '../../games/checkStop';
import { checkPuzzleMove, createPuzzlePosition } from '../../games/puzzleRules';
import { getMiniGame } from '../../games/registry';
import type { Square, UciMove } from '../../types/chess';
import type { AnswerResult } from '../../types/puzzle';
import type { PuzzleEvent, PuzzleProgress, PuzzleSetup, PuzzleState } from './puzzleState';
import {
  acceptAnswer,
  askAfterCorrectAnswer,
  askAfterMiss,
  askForAnswer,
  explainMiss,
  playBoardMove,
  rejectMove,
} from './puzzleTransitions';

export function createPuzzleState({
  puzzle,
  variantIndex = 0,
  leadingLineIds = [],
}: PuzzleSetup): PuzzleState {
  const intro = getMiniGame(puzzle.type).getIntro?.(puzzle);
  const progress: PuzzleProgress = {
    puzzle,
    variantIndex,
    position: createPuzzlePosition(puzzle),
    board: { fen: puzzle.fen, lastMove: null },
    missCount: 0,
    cue: intro ?? { lineIds: [] },
    cueIndex: 0,
    promptLineIds: [],
  };
  const state: PuzzleState = intro
    ? { ...progress, phase: 'announcingIntro', intro }
    : askForAnswer(progress, 'none');
  return { ...state, cue: { ...state.cue, lineIds: [...leadingLineIds, ...state.cue.lineIds] } };
}

/**
 * Returns null for a tap that answers nothing. In Rescue that includes every tap after the
 * endangered piece is found, and one that picks up another piece for a saving move.
 */
function checkTap({ puzzle, position }: PuzzleProgress, square: Square): AnswerResult | null {
  if (puzzle.type === 'checkStop') {
    return checkPuzzleTap(puzzle, position, square);
  }
  if (puzzle.type !== 'rescue' || position.foundSquares.length > 0) {
    return null;
  }
  const result = checkPuzzleTap(puzzle, position, square);
  const startsSavingMove = puzzle.acceptedMoves.some((move) => move.startsWith(square));
  return result?.status === 'missed' && startsSavingMove ? null : result;
}

function handleTap(state: PuzzleState, square: Square): PuzzleState {
  const result = checkTap(state, square);
  if (!result) {
    return state;
  }
  return result.status === 'missed'
    ? explainMiss(state, result.reason, { ...state.cue.marks, highlightedSquares: [square] })
    : acceptAnswer(state, result);
}

function applyMoveResult(state: PuzzleProgress, move: UciMove, result: AnswerResult): PuzzleState {
  return result.status === 'missed' ? rejectMove(state, move, result) : acceptAnswer(state, result);
}

function handleMove(state: PuzzleState, move: UciMove): PuzzleState {
  const { puzzle, position } = state;
  if (puzzle.type === 'checkStop') {
    return state;
  }
  const nextState = playBoardMove(state, move);
  return puzzle.type === 'review'
    ? { ...nextState, phase: 'assessingMove', puzzle, move }
    : applyMoveResult(nextState, move, checkPuzzleMove(puzzle, position, move));
}

function endPhase(state: PuzzleState): PuzzleState {
  switch (state.phase) {
    case 'announcingIntro':
      return state.intro.move
        ? {
            ...playBoardMove(state, state.intro.move, state.intro.marksAfterMove),
            phase: 'playingIntro',
          }
        : askForAnswer(state, 'none');
    case 'playingIntro':
      return askForAnswer(state, 'none');
    case 'awaitingReply':
      return askAfterCorrectAnswer(state);
    case 'awaitingRefutation':
      return explainMiss(playBoardMove(state, state.reply), state.reason, {
        highlightedSquares: [parseUciMove(state.reply).to],
      });
    case 'explainingMiss':
      return askAfterMiss(state);
    default:
      return state;
  }
}

export function reducePuzzle(state: PuzzleState, event: PuzzleEvent): PuzzleState {
  switch (event.type) {
    case 'puzzleStarted':
      return createPuzzleState(event.setup);
    case 'squareTapped':
      return state.phase === 'awaitingAnswer' ? handleTap(state, event.square) : state;
    case 'movePlayed':
      return state.phase === 'awaitingAnswer' ? handleMove(state, event.move) : state;
    case 'moveAssessed':
      return state.phase === 'assessingMove'
        ? applyMoveResult(state, state.move, event.result)
        : state;
    case 'phaseEnded':
      return endPhase(state);
  }
}
