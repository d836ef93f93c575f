import { SQUARES } from 'chess.js';
import { createPuzzleState, reducePuzzle } from '../../src/coaching/puzzle/puzzleReducer';
import type { PuzzleState, SolvedPuzzleState } from '../../src/coaching/puzzle/puzzleState';
import { listUnfoundSquares } from '../../src/games/checkStop';
import { findCorrectMove } from '../../src/games/puzzleRules';
import { chooseNextPuzzle, createRound, type RoundSource } from '../../src/progress/miniGameRound';
import type { AppStore } from '../../src/store/createAppStore';
import { selectPracticeRecord } from '../../src/store/miniGamesSlice';
import { recordSolvedPuzzle } from '../../src/store/miniGameThunks';
import { selectActiveProfile } from '../../src/store/profilesSlice';
import type { Square } from '../../src/types/chess';
import type { PlayablePuzzle } from '../../src/types/miniGame';
import type { Puzzle } from '../../src/types/puzzle';
import { DEFAULT_NOW } from '../seed/builders';

/** A square to tap, such as `e4`, or a move to play, such as `e2e4`. */
export type Answer = string;

const MAX_ANSWER_COUNT = 50;

export function isTap(answer: Answer): answer is Square {
  return SQUARES.some((square) => square === answer);
}

/** Ends timed phases until the puzzle awaits an answer or an assessment, or is solved. */
export function skipTimedPhases(state: PuzzleState): PuzzleState {
  const nextState = reducePuzzle(state, { type: 'phaseEnded' });
  return nextState === state ? state : skipTimedPhases(nextState);
}

/** Submits `answer`, and stops before any timed phase. */
export function submitAnswer(state: PuzzleState, answer: Answer): PuzzleState {
  return reducePuzzle(
    state,
    isTap(answer) ? { type: 'squareTapped', square: answer } : { type: 'movePlayed', move: answer },
  );
}

/** Starts `puzzle` and submits `answers`, skipping the timed phases around each. */
export function playAnswers(puzzle: PlayablePuzzle, answers: readonly Answer[] = []): PuzzleState {
  return answers.reduce(
    (state, answer) => skipTimedPhases(submitAnswer(state, answer)),
    skipTimedPhases(createPuzzleState({ puzzle })),
  );
}

export function getCorrectAnswer({ puzzle, position }: PuzzleState): Answer {
  if (puzzle.type === 'checkStop') {
    return listUnfoundSquares(puzzle, position)[0];
  }
  return findCorrectMove(puzzle, position);
}

/** Incorrect as the first answer to `puzzle`. */
export function getIncorrectAnswer(puzzle: Puzzle): Answer {
  return puzzle.type === 'checkStop' ? puzzle.distractorSquare : puzzle.distractorMove;
}

/** Answers correctly from `initialState`, which must await an answer. */
export function solvePuzzle(initialState: PuzzleState): SolvedPuzzleState {
  let state = initialState;
  for (let answerCount = 0; answerCount < MAX_ANSWER_COUNT; answerCount += 1) {
    state = skipTimedPhases(submitAnswer(state, getCorrectAnswer(state)));
    if (state.phase === 'solved') {
      return state;
    }
  }
  throw new Error(`puzzle ${state.puzzle.id} is unsolved after ${MAX_ANSWER_COUNT} answers`);
}

/** Plays a round for the active child without a miss, and returns its puzzles. */
export function solveRound(store: AppStore, source: RoundSource): PlayablePuzzle[] {
  const profileId = selectActiveProfile(store.getState()).id;
  const puzzles: PlayablePuzzle[] = [];
  let round = createRound(selectPracticeRecord(store.getState(), profileId), source, DEFAULT_NOW);
  while (puzzles.length < round.puzzleCount) {
    const puzzle = chooseNextPuzzle(
      selectPracticeRecord(store.getState(), profileId),
      source,
      DEFAULT_NOW,
    );
    if (!puzzle) {
      throw new Error(`round has ${puzzles.length} of ${round.puzzleCount} puzzles`);
    }
    const { stars } = solvePuzzle(playAnswers(puzzle));
    store.dispatch(recordSolvedPuzzle(round, puzzle, stars));
    round = { ...round, earnedStars: round.earnedStars.concat(stars) };
    puzzles.push(puzzle);
  }
  return puzzles;
}
