import type { SpeechLineId } from '../../curriculum/speechLines';
import type { StarCount } from '../../types/adventure';
import type { DisplayedPosition } from '../../types/board';
import type { Square, UciMove } from '../../types/chess';
import type { PlayablePuzzle, PuzzleCue, PuzzleIntro, ReviewPuzzle } from '../../types/miniGame';
import type { AnswerResult, MissReason, PuzzlePosition } from '../../types/puzzle';

export type HelpLevel = 'none' | 'hint' | 'reveal';

export interface PuzzleSetup {
  puzzle: PlayablePuzzle;
  /** Chooses among the variants of the praise. */
  variantIndex?: number;
  /** Spoken before the puzzle's own first line. */
  leadingLineIds?: readonly SpeechLineId[];
}

export interface PuzzleProgress {
  puzzle: PlayablePuzzle;
  variantIndex: number;
  /** The position after the correct answers so far. */
  position: PuzzlePosition;
  /** What the board shows, which includes an incorrect move until it is rewound. */
  board: DisplayedPosition;
  missCount: number;
  cue: PuzzleCue;
  /** Rises whenever `cue.lineIds` are to be spoken. */
  cueIndex: number;
  /** The latest question, hint or reveal. */
  promptLineIds: readonly SpeechLineId[];
}

export type PuzzleState = PuzzleProgress &
  (
    | { phase: 'announcingIntro'; intro: PuzzleIntro }
    | { phase: 'playingIntro' }
    | { phase: 'awaitingAnswer' }
    /** Only in My Puzzles, whose moves the engine judges outside the reducer. */
    | { phase: 'assessingMove'; puzzle: ReviewPuzzle; move: UciMove }
    | { phase: 'awaitingReply' }
    | { phase: 'awaitingRefutation'; reply: UciMove; reason: MissReason }
    | { phase: 'explainingMiss' }
    | { phase: 'solved'; stars: StarCount }
  );

export type SolvedPuzzleState = Extract<PuzzleState, { phase: 'solved' }>;

export type PuzzleEvent =
  | { type: 'puzzleStarted'; setup: PuzzleSetup }
  | { type: 'squareTapped'; square: Square }
  /** `move` must be legal. */
  | { type: 'movePlayed'; move: UciMove }
  | { type: 'moveAssessed'; result: AnswerResult }
  /** The animation or the speech of a phase without input has ended. */
  | { type: 'phaseEnded' };
