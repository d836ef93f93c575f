import { useRef } from 'react';
import { assessMoveRisk } from '../../coaching/assessMoveRisk';
import type { LiveGameEvent } from '../../coaching/liveGame/liveGameReducer';
import { searchBaseline, type Baseline } from '../../coaching/searchBaseline';
import { useServices } from '../../context/ServicesContext';
import { chooseOpponentMove } from '../../engine/chooseOpponentMove';
import { useScreenTask } from '../../hooks/useScreenTask';
import { waitForDelay } from '../../timing/waitForDelay';
import type { LiveGame } from '../../types/liveGame';
import { DURATION_MS } from '../../ui/tokens';

const OPPONENT_PAUSE_MS = 700;

/** Resolves with the result of `task`, but not before `durationMs`. */
async function enforceMinimumDuration<Result>(
  durationMs: number,
  task: Promise<Result>,
): Promise<Result> {
  const [result] = await Promise.all([task, waitForDelay(durationMs)]);
  return result;
}

/** Runs the engine's three jobs: the baseline while the child thinks, the verdict, and the opponent's move. */
export function useEngineTurns(
  { fen, turn, engineLevel }: LiveGame,
  sendEvent: (event: LiveGameEvent) => void,
): void {
  const { engine, random, clock, createUuid } = useServices();
  const baselineSearch = useRef<Promise<Baseline>>(undefined);
  const isChildTurn = turn.phase !== 'awaitingOpponent' && turn.phase !== 'finished';

  useScreenTask(isChildTurn ? fen : null, (_fen, signal) => {
    baselineSearch.current = searchBaseline(engine, fen, signal);
    return baselineSearch.current;
  });

  useScreenTask(turn.phase === 'analyzingMove' ? turn.pendingMove : null, async (move, signal) => {
    const baseline = await baselineSearch.current;
    const risk = await enforceMinimumDuration(
      DURATION_MS.slide,
      assessMoveRisk(engine, fen, move, { baseline, signal }),
    );
    sendEvent({
      type: 'moveAssessed',
      fen,
      move,
      risk,
      stopId: createUuid(),
      assessedAt: clock.now().toISOString(),
    });
  });

  useScreenTask(turn.phase === 'awaitingOpponent' ? fen : null, async (_fen, signal) => {
    const move = await enforceMinimumDuration(
      OPPONENT_PAUSE_MS,
      chooseOpponentMove(engine, { fen, level: engineLevel, random, signal }),
    );
    // The child should see the move, so it is not played after the screen has been left.
    if (!signal.aborted) {
      sendEvent({ type: 'opponentMoved', fen, move });
    }
  });
}
