import { createPuzzleState, reducePuzzle } from '../../src/coaching/puzzle/puzzleReducer';
import type { PuzzleEvent, PuzzleState } from '../../src/coaching/puzzle/puzzleState';
import { PUZZLES } from '../../src/curriculum/puzzles';
import { listUnfoundSquares } from '../../src/games/checkStop';
import { findCorrectMove } from '../../src/games/puzzleRules';
import { chooseNextPuzzle, createRound, type RoundSource } from '../../src/progress/miniGameRound';
import type { AppStore } from '../../src/store/createAppStore';
import { selectPracticeRecord } from '../../src/store/miniGamesSlice';
import { recordSolvedPuzzle } from '../../src/store/miniGameThunks';
import { selectActiveProfile } from '../../src/store/profilesSlice';
import type { PuzzleTier, PuzzleType } from '../../src/types/curriculum';
import type { PlayablePuzzle } from '../../src/types/miniGame';
import type { Puzzle } from '../../src/types/puzzle';
import { DEFAULT_NOW } from '../seed/builders';

export type AnswerEvent = Extract<PuzzleEvent, { type: 'squareTapped' | 'movePlayed' }>;
type SolvedState = Extract<PuzzleState, { phase: 'solved' }>;

const MAX_ANSWER_COUNT = 50;

export function listTierPuzzles(type: PuzzleType, tier: PuzzleTier): Puzzle[] {
  return PUZZLES.filter((puzzle) => puzzle.type === type && puzzle.tier === tier);
}

/** Ends timed phases until the puzzle awaits an answer or an assessment, or is solved. */
export function skipTimedPhases(state: PuzzleState): PuzzleState {
  const nextState = reducePuzzle(state, { type: 'phaseEnded' });
  return nextState === state ? state : skipTimedPhases(nextState);
}

/** Starts `puzzle` and submits `answers`, skipping the timed phases around each. */
export function playAnswers(
  puzzle: PlayablePuzzle,
  answers: readonly AnswerEvent[] = [],
): PuzzleState {
  return answers.reduce(
    (state, answer) => skipTimedPhases(reducePuzzle(state, answer)),
    skipTimedPhases(createPuzzleState({ puzzle })),
  );
}

export function getCorrectAnswer({ puzzle, position }: PuzzleState): AnswerEvent {
  if (puzzle.type === 'checkStop') {
    return { type: 'squareTapped', square: listUnfoundSquares(puzzle, position)[0] };
  }
  const move = puzzle.type === 'review' ? puzzle.bestMove : findCorrectMove(puzzle, position);
  return { type: 'movePlayed', move };
}

/** Incorrect as the first answer to `puzzle`. */
export function getIncorrectAnswer(puzzle: Puzzle): AnswerEvent {
  return puzzle.type === 'checkStop'
    ? { type: 'squareTapped', square: puzzle.distractorSquare }
    : { type: 'movePlayed', move: puzzle.distractorMove };
}

/** Answers correctly from `initialState`, which must await an answer. */
export function solvePuzzle(initialState: PuzzleState): SolvedState {
  let state = initialState;
  for (let answerCount = 0; answerCount < MAX_ANSWER_COUNT; answerCount += 1) {
    state = skipTimedPhases(reducePuzzle(state, getCorrectAnswer(state)));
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
