import { useEffect, useState } from 'react';
import { FINAL_PATH_NODE } from '../../curriculum/path';
import { getReward } from '../../curriculum/rewards';
import { getFixedLine, type SpeechLineId } from '../../curriculum/speechLines';
import { useAdventureProgress } from '../../hooks/useAdventureProgress';
import { useFeedback } from '../../hooks/useFeedback';
import { useNarration, type Narration } from '../../hooks/useNarration';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import type { RewardId } from '../../types/adventure';
import type { ScreenProps } from '../../types/navigation';

interface ResultViewModel {
  narration: Narration;
  /** Null when captions are switched off. */
  praiseText: string | null;
  newRewardId: RewardId | undefined;
  /** Undefined unless the activity was a game. */
  openReplay: (() => void) | undefined;
  /** Shows the next new reward, or leaves the screen. */
  showNextRewardOrLeave: () => void;
}

export function useResult({ navigation, route }: ScreenProps<'Result'>): ResultViewModel {
  const { stars, praiseLineId, retryRoute, gameId } = route.params;
  const playFeedback = useFeedback();
  const { captionsEnabled } = useAppSelector(selectSettings);
  const { ownedRewards } = useAdventureProgress();
  // Read once, because showing a reward marks it as presented.
  const [newRewardIds] = useState(() =>
    ownedRewards.filter((owned) => !owned.presented).map((owned) => owned.rewardId),
  );
  const [rewardIndex, setRewardIndex] = useState(0);
  const [hasOpenedReplay, setHasOpenedReplay] = useState(false);
  useEffect(() => playFeedback('star'), [playFeedback]);

  const newRewardId = newRewardIds.at(rewardIndex);
  const promptLineId: SpeechLineId = newRewardId
    ? `result.reward.${getReward(newRewardId).kind}`
    : 'result.continue';
  const isRewardEquipped = ownedRewards.some(
    (owned) => owned.rewardId === newRewardId && owned.equipped,
  );
  const isFirstView = rewardIndex === 0 && !hasOpenedReplay;
  const starLineIds: SpeechLineId[] = stars === 0 ? [] : [`result.stars.${stars}`];
  const narration = useNarration({
    lines: isFirstView ? [praiseLineId, ...starLineIds, promptLineId] : [promptLineId],
    key: rewardIndex,
    promptLines: [isRewardEquipped ? 'result.continue' : promptLineId],
  });

  function openReplay(replayGameId: string): void {
    setHasOpenedReplay(true);
    navigation.navigate('Replay', { gameId: replayGameId });
  }

  function showNextRewardOrLeave(): void {
    const isFinalGame =
      retryRoute?.[0] === 'LiveGame' && retryRoute[1].nodeId === FINAL_PATH_NODE.id;
    if (rewardIndex + 1 < newRewardIds.length) {
      setRewardIndex(rewardIndex + 1);
    } else if (isFinalGame && gameId && !hasOpenedReplay) {
      navigation.replace('Replay', { gameId });
    } else {
      navigation.goBack();
    }
  }

  return {
    narration,
    praiseText: captionsEnabled ? getFixedLine(praiseLineId).text : null,
    newRewardId,
    openReplay: gameId ? () => openReplay(gameId) : undefined,
    showNextRewardOrLeave,
  };
}
