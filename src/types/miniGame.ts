import type { SpeechLineId } from '../curriculum/speechLines';
import type { BoardMarks } from './board';
import type { Color, Square, SquarePair, UciMove } from './chess';
import type { CoachPose } from './coach';
import type { Stop } from './game';
import type { MoveGain, OpeningTask, Puzzle, PuzzlePosition } from './puzzle';

/** A failed stop that returns in My Puzzles. */
export interface ReviewPuzzle extends Pick<
  Stop,
  'id' | 'gameId' | 'bigIdeaId' | 'kind' | 'fen' | 'attemptedMove' | 'bestMove' | 'answerSquares'
> {
  type: 'review';
}

export type PlayablePuzzle = Puzzle | ReviewPuzzle;
export type MiniGameType = PlayablePuzzle['type'];

/** The board's own marks, and those that only mini games draw. */
export interface PuzzleMarks extends BoardMarks {
  /** The piece that is selected while no other is. */
  defaultSquare?: Square;
  /** Short arrows that start on `from` and point toward `to`. */
  rays?: readonly SquarePair[];
  /** Dotted lines from a piece to the far side of the last square that it guards. */
  cutoffLines?: readonly SquarePair[];
  nextCutoffSquares?: readonly Square[];
  /** A dashed outline. */
  outlinedSquare?: Square;
  /** The badge of this task pulses in the banner. */
  pulsingTask?: OpeningTask;
}

/** What the coach says, and what the board shows meanwhile. */
export interface PuzzleCue {
  lineIds: readonly SpeechLineId[];
  marks?: PuzzleMarks;
  pose?: CoachPose;
}

/** A cue that precedes the question. */
export interface PuzzleIntro extends PuzzleCue {
  /** Played slowly from the puzzle's `fen` once the lines have ended. */
  move?: UciMove;
  marksAfterMove?: PuzzleMarks;
}

export interface TaskBadge {
  task: OpeningTask;
  isDone: boolean;
}

/** The strip above the board. A null gain has not been won yet. */
export type BannerContent =
  | { kind: 'tasks'; color: Color; badges: readonly TaskBadge[] }
  | { kind: 'comparison'; baselineGain: MoveGain | null; gain: MoveGain | null }
  | { kind: 'gain'; gain: MoveGain | null }
  | { kind: 'kingSafety'; isSafe: boolean };

/** Everything that distinguishes one mini game from another, apart from its answer checker. */
export interface MiniGame<GamePuzzle extends PlayablePuzzle> {
  tileTone: 'blue' | 'teal' | 'yellow' | 'pink' | 'green' | 'orange' | 'purple' | 'surface';
  getIntro?: (puzzle: GamePuzzle) => PuzzleIntro | undefined;
  getQuestion: (puzzle: GamePuzzle, position: PuzzlePosition) => PuzzleCue;
  /** Its marks are drawn together with those of the question. */
  getHint: (puzzle: GamePuzzle, position: PuzzlePosition) => PuzzleCue;
  /** The last line is the praise. Earlier lines state the outcome, and follow a reveal too. */
  getPraise: (puzzle: GamePuzzle, position: PuzzlePosition, variantIndex: number) => PuzzleCue;
  /** Drawn in every phase. `boardFen` differs from `position.fen` while a move is played out. */
  getBaseMarks?: (puzzle: GamePuzzle, position: PuzzlePosition, boardFen: string) => PuzzleMarks;
  /** Drawn between a correct move and the opponent's reply. */
  getCorrectMoveMarks?: (fenBefore: string, fenAfter: string) => PuzzleMarks;
  getBanner?: (puzzle: GamePuzzle, position: PuzzlePosition) => BannerContent;
}
