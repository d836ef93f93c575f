import { getBigIdea } from '../../curriculum/bigIdeas';
import type { SpeechLineId } from '../../curriculum/speechLines';
import type { UciMove } from '../../types/chess';
import type { GameRecord, Stop } from '../../types/game';
import { getDisplayedPosition } from '../getDisplayedPosition';
import { isPassingGrade, type TryGrade } from './gradeTry';
import { classifyMove, deriveMoveFacts } from './moveFacts';
import { startCue, type ReplayProgress, type ReplayState } from './replayState';

const MAX_TRY_COUNT = 2;
/** One for each stop of a replay. */
const BEST_TRY_LINE_IDS = ['replay.bestTry.1', 'replay.bestTry.2', 'replay.bestTry.3'] as const;

/** Plays `move` in the position of `stop`. */
export function showMove(state: ReplayProgress, stop: Stop, move: UciMove): ReplayProgress {
  return { ...state, position: getDisplayedPosition(stop.fen, move) };
}

function rewindToStop(state: ReplayProgress, stop: Stop, lineId: SpeechLineId): ReplayProgress {
  return { ...startCue(state, [lineId]), position: { fen: stop.fen, lastMove: null } };
}

export function showMistake(state: ReplayProgress, stop: Stop): ReplayState {
  const afterMistake = showMove(state, stop, stop.attemptedMove);
  return { ...startCue(afterMistake, [`replay.mistake.${stop.kind}`]), phase: 'showingMistake' };
}

export function askForTry(state: ReplayProgress, stop: Stop): ReplayState {
  return { ...rewindToStop(state, stop, 'replay.question'), phase: 'awaitingTry' };
}

export function announceReveal(
  state: ReplayProgress,
  stop: Stop,
  lineId: SpeechLineId,
): ReplayState {
  return { ...rewindToStop(state, stop, lineId), phase: 'announcingReveal' };
}

/** Never waits for a generated line: one that is not ready is replaced by the fixed lines. */
export function explainBestMove(state: ReplayProgress, stop: Stop): ReplayState {
  const generatedLine = state.generatedLines[stop.id];
  const effect = classifyMove(deriveMoveFacts(stop.fen, stop.bestMove));
  const fixedLineIds = [
    `replay.explanation.${effect}`,
    'replay.remember',
    getBigIdea(stop.bigIdeaId).promptLineId,
  ] as const;
  return {
    ...startCue(state, generatedLine ? [generatedLine] : fixedLineIds),
    phase: 'explaining',
  };
}

/** A stop that was completed before this replay keeps its outcome, so practice rewrites no report. */
function recordTry({ record, tryCount }: ReplayProgress, stop: Stop, grade: TryGrade): GameRecord {
  if (stop.completed) {
    return record;
  }
  const childSolved = isPassingGrade(grade);
  const triedStop: Stop = {
    ...stop,
    completed: true,
    childSolved,
    childFirstTapCorrect: childSolved && tryCount === 0,
    hintsUsed: childSolved ? tryCount : tryCount + 1,
  };
  return {
    ...record,
    stops: record.stops.map((saved) => (saved.id === stop.id ? triedStop : saved)),
  };
}

export function showGrade(state: ReplayProgress, stop: Stop, grade: TryGrade): ReplayState {
  const graded = { ...state, record: recordTry(state, stop, grade), tryCount: state.tryCount + 1 };
  const lineId =
    grade === 'best' ? BEST_TRY_LINE_IDS[state.stopIndex] : (`replay.try.${grade}` as const);
  return { ...startCue(graded, [lineId]), phase: 'showingTry', grade };
}

export function continueAfterTry(state: ReplayProgress, stop: Stop, grade: TryGrade): ReplayState {
  if (grade === 'best') {
    return explainBestMove(state, stop);
  }
  if (grade === 'good') {
    return announceReveal(state, stop, 'replay.reveal.alternative');
  }
  return state.tryCount < MAX_TRY_COUNT
    ? askForTry(state, stop)
    : announceReveal(state, stop, 'replay.reveal.afterTry');
}
