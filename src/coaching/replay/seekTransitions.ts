import { classifyMove } from './moveFacts';
import {
  findCurrentStop,
  getTargetPlyCount,
  startCue,
  type ReplayProgress,
  type ReplayState,
} from './replayState';

/** A longer distance advances several plies per step, which bounds the time of any seek. */
const MAX_SEEK_STEP_COUNT = 12;

function showGamePosition(state: ReplayProgress, playedPlyCount: number): ReplayProgress {
  const { moves, startFen } = state.plan;
  const lastMove = playedPlyCount > 0 ? moves[playedPlyCount - 1] : null;
  return { ...state, playedPlyCount, position: { fen: lastMove?.fenAfter ?? startFen, lastMove } };
}

export function finishReplay(state: ReplayProgress): ReplayState {
  const { moves, highlightPly } = state.plan;
  const lineId =
    highlightPly === null
      ? 'replay.finished'
      : (`replay.highlight.${classifyMove(moves[highlightPly - 1])}` as const);
  return {
    ...startCue(showGamePosition(state, highlightPly ?? moves.length), [lineId]),
    record: { ...state.record, game: { ...state.record.game, reviewed: true } },
    phase: 'finished',
  };
}

export function completeSeek(state: ReplayProgress): ReplayState {
  const atTarget = showGamePosition(state, getTargetPlyCount(state));
  if (findCurrentStop(state)) {
    return { ...startCue(atTarget, ['replay.watchMistake']), phase: 'announcingMistake' };
  }
  return state.plan.highlightPly === null
    ? finishReplay(atTarget)
    : { ...startCue(atTarget, ['replay.watchHighlight']), phase: 'announcingHighlight' };
}

/** Steps backwards when the highlight comes before the last stop. */
export function stepSeek(state: ReplayProgress, startPlyCount: number): ReplayState {
  const targetPlyCount = getTargetPlyCount(state);
  const remainingPlies = targetPlyCount - state.playedPlyCount;
  if (remainingPlies === 0) {
    return completeSeek(state);
  }
  const stride = Math.ceil(Math.abs(targetPlyCount - startPlyCount) / MAX_SEEK_STEP_COUNT);
  const step = Math.sign(remainingPlies) * Math.min(stride, Math.abs(remainingPlies));
  return {
    ...showGamePosition(state, state.playedPlyCount + step),
    phase: 'seeking',
    startPlyCount,
  };
}

/** Takes back any move that the game did not have, and seeks to the next stop or the highlight. */
export function leaveStop(state: ReplayProgress): ReplayState {
  const { playedPlyCount, stopIndex, plan } = state;
  const next = {
    ...showGamePosition(state, playedPlyCount),
    stopIndex: stopIndex + 1,
    tryCount: 0,
  };
  const seeksHighlight = !findCurrentStop(next) && plan.highlightPly !== null;
  return {
    ...startCue(next, [seeksHighlight ? 'replay.seekHighlight' : 'replay.seekNextStop']),
    phase: 'seeking',
    startPlyCount: playedPlyCount,
  };
}

/** Returns 0-1. Each seek covers an equal share, whatever its number of plies. */
export function calculateTimelineFraction(state: ReplayState): number {
  const targetPlyCount = getTargetPlyCount(state);
  const seekFraction =
    state.phase === 'seeking' && targetPlyCount !== state.startPlyCount
      ? (state.playedPlyCount - state.startPlyCount) / (targetPlyCount - state.startPlyCount)
      : 1;
  return (state.stopIndex + seekFraction) / (state.plan.stops.length + 1);
}
