import { useEffect, useState, type ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { ScreenProps } from '../../types/navigation';
import { ReplayIntro } from './ReplayIntro';
import { ReplayLoadFailure } from './ReplayLoadFailure';
import { ReplayPlayer } from './ReplayPlayer';
import { useReplayPreparation } from './useReplayPreparation';

export function ReplayScreen({
  navigation,
  route: { params },
}: ScreenProps<'Replay'>): ReactElement {
  const { keepScreenAwake } = useServices();
  const preparation = useReplayPreparation(params.gameId, params.stopId);
  const [hasIntroEnded, setHasIntroEnded] = useState(false);
  const leaveReplay = (): void => navigation.goBack();
  const restartReplay = (): void => navigation.replace('Replay', params);
  useEffect(() => keepScreenAwake(), [keepScreenAwake]);

  if (preparation.status === 'failed') {
    return <ReplayLoadFailure onBack={leaveReplay} onRetry={restartReplay} />;
  }
  if (preparation.status === 'ready' && hasIntroEnded) {
    return (
      <ReplayPlayer
        initialState={preparation.initialState}
        onLeave={leaveReplay}
        onRestart={restartReplay}
      />
    );
  }
  return (
    <ReplayIntro
      fraction={preparation.status === 'ready' ? 1 : preparation.fraction}
      onSpeechEnd={() => setHasIntroEnded(true)}
      onBack={leaveReplay}
    />
  );
}
