import { useEffect, useMemo, useState } from 'react';
import { getLiveGameBoard } from '../../coaching/liveGame/liveGameBoard';
import { getLiveGameCue } from '../../coaching/liveGame/liveGameCue';
import type { LiveGameEvent } from '../../coaching/liveGame/liveGameReducer';
import { useServices } from '../../context/ServicesContext';
import { useDiagnostics } from '../../hooks/useDiagnostics';
import { useFeedback } from '../../hooks/useFeedback';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useNarration, type Narration } from '../../hooks/useNarration';
import { useScreenTimeout } from '../../hooks/useScreenTimeout';
import { useAppDispatch } from '../../store/hooks';
import { applyLiveGameEvent, recordFinishedGames } from '../../store/liveGameThunks';
import type { CoachPose } from '../../types/coach';
import type { GameResult } from '../../types/game';
import type { LiveGame } from '../../types/liveGame';
import { useEngineTurns } from './useEngineTurns';

interface LiveGameViewModel {
  board: ReturnType<typeof getLiveGameBoard>;
  narration: Narration;
  pose: CoachPose | undefined;
  sendEvent: (event: LiveGameEvent) => void;
}

const IDLE_TIMEOUT_MS = 30_000;
const THREAT_DISPLAY_MS = 2800;
/** The final position stays for this long after the coach has announced the ending. */
const ENDING_DISPLAY_MS = 900;

function useLiveGameNarration(game: LiveGame): Pick<LiveGameViewModel, 'narration' | 'pose'> {
  const { turn } = game;
  const { lines, promptLines = lines, pose } = useMemo(() => getLiveGameCue(game), [game]);
  const key = `${game.moves.length}:${turn.phase}:${'wrongTapCount' in turn ? turn.wrongTapCount : 0}`;
  const [initialKey] = useState(key);
  const narration = useNarration({
    // A resumed game opens with its prompt, rather than with silence or an old hint.
    lines: key === initialKey && game.moves.length > 0 ? promptLines : lines,
    promptLines,
    key,
    // Praise is never cut short by the opponent's move or by the undo.
    isQueued: turn.phase === 'awaitingMove',
    idleTimeoutMs: IDLE_TIMEOUT_MS,
  });
  return { narration, pose };
}

export function useLiveGame(
  game: LiveGame,
  onFinish: (result: GameResult) => void,
): LiveGameViewModel {
  const dispatch = useAppDispatch();
  const { keepScreenAwake } = useServices();
  const isScreenActive = useIsScreenActive();
  const playFeedback = useFeedback();
  const reportEvent = useDiagnostics();
  const { narration, pose } = useLiveGameNarration(game);
  const board = useMemo(() => getLiveGameBoard(game), [game]);
  const { phase } = game.turn;
  const result = game.turn.phase === 'finished' ? game.turn.outcome.result : null;

  function sendEvent(event: LiveGameEvent): void {
    dispatch(applyLiveGameEvent(event));
  }

  useEngineTurns(game, sendEvent);
  useScreenTimeout(
    () => sendEvent({ type: 'threatShown' }),
    phase === 'showingThreat' ? THREAT_DISPLAY_MS : null,
  );
  useScreenTimeout(
    () => result && onFinish(result),
    result && !narration.isSpeaking ? ENDING_DISPLAY_MS : null,
  );
  useEffect(
    () => (isScreenActive ? keepScreenAwake() : undefined),
    [isScreenActive, keepScreenAwake],
  );
  useEffect(() => {
    if (phase === 'awaitingThreatTap') {
      playFeedback('stop');
    } else if (phase === 'finished') {
      void dispatch(recordFinishedGames());
      reportEvent('gameFinished');
    }
  }, [dispatch, phase, playFeedback, reportEvent]);

  return { board, narration, pose, sendEvent };
}
