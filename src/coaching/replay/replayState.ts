import type { SpeechSequence } from '../../curriculum/speechLines';
import type { DisplayedPosition } from '../../types/board';
import type { UciMove } from '../../types/chess';
import type { SpeechLine } from '../../types/coach';
import type { GameRecord, Stop } from '../../types/game';
import type { TryGrade } from './gradeTry';
import type { MoveFacts } from './moveFacts';

export interface ReplayPlan {
  startFen: string;
  moves: readonly MoveFacts[];
  /** The stops to teach, in game order. */
  stops: readonly Stop[];
  /** The 1-based ply of the child's best move. */
  highlightPly: number | null;
}

export interface ReplayProgress {
  plan: ReplayPlan;
  /** The game as it is to be saved, with the outcome of each try. */
  record: GameRecord;
  /** The explanations that are ready to be spoken, by stop id. */
  generatedLines: Partial<Record<string, SpeechLine>>;
  /** Equals the number of stops once all have been taught. */
  stopIndex: number;
  /** The number of graded tries at the current stop. */
  tryCount: number;
  /** The number of the game's own plies on the board. */
  playedPlyCount: number;
  position: DisplayedPosition;
  lines: SpeechSequence;
  /** Increases whenever `lines` are to be spoken anew. */
  cueIndex: number;
}

type ReplayPhase =
  | { phase: 'seeking'; startPlyCount: number }
  | { phase: 'announcingMistake' }
  | { phase: 'showingMistake' }
  | { phase: 'awaitingTry' }
  | { phase: 'gradingTry'; move: UciMove }
  | { phase: 'showingTry'; grade: TryGrade }
  | { phase: 'announcingReveal' }
  | { phase: 'revealing' }
  | { phase: 'explaining' }
  | { phase: 'announcingHighlight' }
  | { phase: 'finished' };

export type ReplayState = ReplayProgress & ReplayPhase;

export type ReplayEvent =
  /** The speech, animation or idle time of the phase is over. */
  | { type: 'phaseEnded' }
  | { type: 'moveTried'; move: UciMove }
  | { type: 'tryGraded'; grade: TryGrade }
  | { type: 'revealRequested' }
  | { type: 'skipRequested' }
  | { type: 'generatedLineLoaded'; stopId: string; line: SpeechLine };

/** Returns undefined after the last stop. */
export function findCurrentStop({ plan, stopIndex }: ReplayProgress): Stop | undefined {
  return plan.stops[stopIndex];
}

/** Seeking ends before the current stop, or else before the highlight, or else after the last move. */
export function getTargetPlyCount(state: ReplayProgress): number {
  const targetPly = findCurrentStop(state)?.ply ?? state.plan.highlightPly;
  return targetPly === null ? state.plan.moves.length : targetPly - 1;
}

export function startCue(state: ReplayProgress, lines: SpeechSequence): ReplayProgress {
  return { ...state, lines, cueIndex: state.cueIndex + 1 };
}
