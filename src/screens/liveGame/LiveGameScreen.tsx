import { useEffect, useState, type ReactElement } from 'react';
import { convertToGameRecord } from '../../coaching/liveGame/convertToGameRecord';
import { findGameHighlight } from '../../coaching/liveGame/findGameHighlight';
import { calculateGameStars } from '../../progress/stars';
import { selectActiveLiveGame } from '../../store/activeProfileSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { startLiveGame } from '../../store/liveGameThunks';
import type { GameResult } from '../../types/game';
import type { LiveGame } from '../../types/liveGame';
import type { ScreenProps } from '../../types/navigation';
import { LiveGameActivity } from './LiveGameActivity';

/** Recording a finished game removes it from the store, while its final position stays on screen. */
function useLatestLiveGame(): LiveGame | undefined {
  const storedGame = useAppSelector(selectActiveLiveGame);
  const [latestGame, setLatestGame] = useState(storedGame);
  if (storedGame && storedGame !== latestGame) {
    setLatestGame(storedGame);
  }
  return latestGame;
}

export function LiveGameScreen({
  navigation,
  route,
}: ScreenProps<'LiveGame'>): ReactElement | null {
  const dispatch = useAppDispatch();
  const game = useLatestLiveGame();
  useEffect(() => dispatch(startLiveGame(route.params.nodeId)), [dispatch, route.params.nodeId]);

  function showResult(finishedGame: LiveGame, result: GameResult): void {
    const { id: gameId, nodeId, engineLevel } = finishedGame;
    const { praiseLineId, count } = findGameHighlight(finishedGame, result);
    if (nodeId === null) {
      navigation.replace('GameOver', {
        gameId,
        result,
        engineLevel,
        praiseLineId,
        badgeCount: count,
      });
    } else {
      const stars = calculateGameStars(convertToGameRecord(finishedGame, result));
      navigation.replace('Result', {
        gameId,
        stars,
        praiseLineId,
        retryRoute: ['LiveGame', { nodeId }],
      });
    }
  }

  if (!game) {
    return null;
  }
  return (
    <LiveGameActivity
      game={game}
      onBack={() => navigation.goBack()}
      onResign={() => navigation.navigate('Resign')}
      onFinish={(result) => showResult(game, result)}
    />
  );
}
