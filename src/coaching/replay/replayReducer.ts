import type { GameRecord, Stop } from '../../types/game';
import {
  findCurrentStop,
  type ReplayEvent,
  type ReplayPlan,
  type ReplayState,
} from './replayState';
import { completeSeek, finishReplay, leaveStop, stepSeek } from './seekTransitions';
import {
  announceReveal,
  askForTry,
  continueAfterTry,
  explainBestMove,
  showGrade,
  showMistake,
  showMove,
} from './stopTransitions';

export function createReplayState(record: GameRecord, plan: ReplayPlan): ReplayState {
  return {
    phase: 'seeking',
    startPlyCount: 0,
    plan,
    record,
    generatedLines: {},
    stopIndex: 0,
    tryCount: 0,
    playedPlyCount: 0,
    position: { fen: plan.startFen, lastMove: null },
    lines: ['replay.start'],
    cueIndex: 0,
  };
}

function endStopPhase(state: ReplayState, stop: Stop): ReplayState {
  switch (state.phase) {
    case 'announcingMistake':
      return showMistake(state, stop);
    case 'showingMistake':
      return askForTry(state, stop);
    case 'awaitingTry':
      // Waiting reveals nothing before the first try.
      return state.tryCount > 0 ? announceReveal(state, stop, 'replay.reveal.afterTry') : state;
    case 'showingTry':
      return continueAfterTry(state, stop, state.grade);
    case 'announcingReveal':
      return { ...showMove(state, stop, stop.bestMove), phase: 'revealing' };
    case 'revealing':
      return explainBestMove(state, stop);
    case 'explaining':
      return leaveStop(state);
    default:
      return state;
  }
}

function reduceStop(state: ReplayState, stop: Stop, event: ReplayEvent): ReplayState {
  switch (event.type) {
    case 'phaseEnded':
      return endStopPhase(state, stop);
    case 'moveTried':
      return state.phase === 'awaitingTry'
        ? { ...showMove(state, stop, event.move), phase: 'gradingTry', move: event.move }
        : state;
    case 'tryGraded':
      return state.phase === 'gradingTry' ? showGrade(state, stop, event.grade) : state;
    case 'revealRequested':
      return state.phase === 'awaitingTry'
        ? announceReveal(state, stop, 'replay.reveal.onRequest')
        : state;
    case 'skipRequested':
      // A second tap meant for the fast-forward must not skip a stop that has not been asked yet.
      return state.phase === 'announcingMistake' || state.phase === 'showingMistake'
        ? endStopPhase(state, stop)
        : leaveStop(state);
    default:
      return state;
  }
}

export function reduceReplay(state: ReplayState, event: ReplayEvent): ReplayState {
  if (event.type === 'generatedLineLoaded') {
    return { ...state, generatedLines: { ...state.generatedLines, [event.stopId]: event.line } };
  }
  if (state.phase === 'seeking') {
    if (event.type === 'skipRequested') {
      return completeSeek(state);
    }
    return event.type === 'phaseEnded' ? stepSeek(state, state.startPlyCount) : state;
  }
  if (state.phase === 'announcingHighlight') {
    return event.type === 'phaseEnded' || event.type === 'skipRequested'
      ? finishReplay(state)
      : state;
  }
  const stop = findCurrentStop(state);
  return stop ? reduceStop(state, stop, event) : state;
}
