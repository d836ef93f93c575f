import type { PieceSymbol, Square, SquarePair, UciMove } from './chess';
import type { BigIdeaId, PuzzleTier } from './curriculum';

interface BasePuzzle {
  /** `<type>-<tier>-<01 to 25>`; the last number rises with the difficulty. */
  id: string;
  tier: PuzzleTier;
  bigIdeaId: BigIdeaId;
  /** The child is to move, except in `checkStop`. Tiers played before check is taught have no kings. */
  fen: string;
  /** The main line from `fen`, with the moves of both sides. */
  solution: readonly UciMove[];
}

interface BaseMovePuzzle extends BasePuzzle {
  /** Every correct first move. */
  acceptedMoves: readonly UciMove[];
  /**
   * Every correct line as space-separated moves of both sides, starting and ending with the
   * child's. Absent in one-move puzzles and in `catchKing`, which is judged at play time.
   */
  variations?: readonly string[];
  /** A tempting but incorrect first move. */
  distractorMove: UciMove;
}

export interface RescuePuzzle extends BaseMovePuzzle {
  type: 'rescue';
  /** How `solution` saves the piece. */
  motif: 'escape' | 'capture' | 'guard' | 'block';
  /** One square: the endangered piece, which is the king in tier 3. */
  answerSquares: readonly Square[];
  /** From each attacker to the endangered piece. */
  attacks: readonly SquarePair[];
}

export interface MateHuntPuzzle extends BaseMovePuzzle {
  type: 'mateHunt';
  movesToMate: 1 | 2;
}

/** The opponent is to move in `fen` and plays `solution[0]`. Squares refer to the position after it. */
export interface CheckStopPuzzle extends BasePuzzle {
  type: 'checkStop';
  /** Every piece that the move newly attacks; each is endangered and must be tapped. */
  answerSquares: readonly Square[];
  /** From each attacker to its target. In a discovered attack the attacker is not the moved piece. */
  attacks: readonly SquarePair[];
  /** A safe piece that is tempting to tap. */
  distractorSquare: Square;
}

export type OpeningTask = 'centerPawn' | 'knight' | 'bishop' | 'castle';

/** The child plays Black in tier 4. */
export interface OpeningPuzzle extends BaseMovePuzzle {
  type: 'opening';
  /** One badge per entry, filled by one move each, in any order. A task can occur twice. */
  tasks: readonly OpeningTask[];
}

export interface CatchKingPuzzle extends BaseMovePuzzle {
  type: 'catchKing';
}

export interface TrickPuzzle extends BaseMovePuzzle {
  type: 'trick';
  /** `defend` takes one move. `attack` takes two: the tactic, then the capture. */
  goal: 'defend' | 'attack';
  motif: 'scholarsMate' | 'backRankMate' | 'fork' | 'pin' | 'skewer' | 'discoveredAttack';
  /**
   * For `attack`, the pieces that `solution[0]` aims at. For `defend`, the child's king and the
   * square on which mate is threatened, which can be empty.
   */
  targetSquares: readonly Square[];
}

export interface EvenBetterPuzzle extends BaseMovePuzzle {
  type: 'evenBetter';
  /** How `solution` beats `baselineMove`. A `fork` takes two moves. */
  motif: 'capture' | 'fork' | 'mate';
  /** The sound capture that is shown first. It is not played: the child moves from `fen`. */
  baselineMove: UciMove;
}

export type TapPuzzle = RescuePuzzle | CheckStopPuzzle;

export type MovePuzzle =
  | RescuePuzzle
  | MateHuntPuzzle
  | OpeningPuzzle
  | CatchKingPuzzle
  | TrickPuzzle
  | EvenBetterPuzzle;

export type Puzzle = MovePuzzle | CheckStopPuzzle;

/** A correct move of the child with the opponent's reply. */
interface PuzzleTurn {
  fenBefore: string;
  move: UciMove;
  /** Null when `move` solved the puzzle. */
  reply: UciMove | null;
}

/** The position reached in a puzzle, as serializable data. A miss leaves it unchanged. */
export interface PuzzlePosition {
  fen: string;
  turns: readonly PuzzleTurn[];
  /** The `answerSquares` tapped so far. */
  foundSquares: readonly Square[];
}

export type MissReason =
  /** Tap: the piece is the child's and is safe. */
  | 'safePiece'
  /** Tap: the piece is an attacker. */
  | 'attackerTapped'
  /** Tap: the piece is another of the opponent's. */
  | 'opponentPiece'
  /** `reply` captures a piece at a profit. */
  | 'losesMaterial'
  /** `reply` is checkmate. */
  | 'allowsMate'
  | 'stalemate'
  /** `rescue`: `reply` captures the endangered piece where it stood. */
  | 'stillEndangered'
  /** `mateHunt`: the move that had to mate gives no check. */
  | 'notCheck'
  /** `mateHunt`: `reply` answers the check with a king move, a capture or a block. */
  | 'kingEscapes'
  | 'checkerCaptured'
  | 'checkBlocked'
  /** `mateHunt`: the first of two moves is quiet and forces no mate. */
  | 'noForcedMate'
  /** `opening`: the move fills no badge and meets no threat. */
  | 'noOpenTask'
  /** `opening` and `trick`: the move does the job but is far below the best, with no immediate loss. */
  | 'inferiorMove'
  /** `catchKing`: the third move in a row without progress. */
  | 'noProgress'
  /** `trick`: the first move wins nothing. */
  | 'noTactic'
  /** `trick` and `evenBetter`: the second move does not capture the target. */
  | 'prizeNotCaptured'
  /** `evenBetter`: the move is `baselineMove`. */
  | 'sameAsBaseline'
  /** `evenBetter`: the move does not beat `baselineMove` by two points. */
  | 'notBetter';

export interface MissedAnswer {
  status: 'missed';
  reason: MissReason;
  /** The refutation to play after the incorrect move; null when there is none to show. */
  reply: UciMove | null;
}

export interface AcceptedAnswer {
  /** `correct` means that the puzzle continues from `position`. */
  status: 'correct' | 'solved';
  /** The opponent's next move; null after a tap and when `solved`. */
  reply: UciMove | null;
  /** Includes the child's move and `reply`. */
  position: PuzzlePosition;
}

export type AnswerResult = AcceptedAnswer | MissedAnswer;

/** What a move wins. `netValue` is in pawns after all recaptures, so an even exchange has 0. */
export type MoveGain = { kind: 'mate' } | { kind: 'capture'; piece: PieceSymbol; netValue: number };
