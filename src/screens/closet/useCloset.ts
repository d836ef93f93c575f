import { useState } from 'react';
import { getReward, REWARDS } from '../../curriculum/rewards';
import { getFixedLine, type SpeechLineId } from '../../curriculum/speechLines';
import { useAdventureProgress } from '../../hooks/useAdventureProgress';
import { useNarration, type Narration } from '../../hooks/useNarration';
import { useOwnedRewards } from '../../hooks/useOwnedRewards';
import { getRewardSource } from '../../progress/rewards';
import type { OwnedReward, Reward, RewardId, RewardSource } from '../../types/adventure';
import type { RewardKind } from '../../types/coach';

export interface ClosetItem {
  reward: Reward;
  /** Undefined while the reward is locked. */
  ownedReward: OwnedReward | undefined;
}

interface ClosetViewModel {
  narration: Narration;
  selectedKind: RewardKind;
  /** The rewards of `selectedKind`, the owned ones first. */
  items: ClosetItem[];
  /** The source of the locked reward that the coach is explaining. */
  explainedSource: RewardSource | null;
  selectKind: (kind: RewardKind) => void;
  pressReward: (rewardId: RewardId) => void;
}

function getGreetingLineId(ownedCount: number): SpeechLineId {
  if (ownedCount === 0) {
    return 'closet.empty';
  }
  return ownedCount === REWARDS.length ? 'closet.complete' : 'closet.welcome';
}

function listUnlockLineIds(source: RewardSource): SpeechLineId[] {
  return source.kind === 'land'
    ? [`closet.locked.land.${source.land}`]
    : [`closet.locked.miniGame.${source.puzzleType}`, `closet.locked.tier.${source.tier}`];
}

export function useCloset(): ClosetViewModel {
  const { ownedRewards } = useAdventureProgress();
  const narration = useNarration({ lines: [getGreetingLineId(ownedRewards.length)] });
  const { findOwnedReward, markPresented, toggleEquipped } = useOwnedRewards(narration);
  const latestReward = ownedRewards.at(-1);
  const [selectedKind, setSelectedKind] = useState(
    latestReward ? getReward(latestReward.rewardId).kind : 'hat',
  );
  const [lockedSource, setLockedSource] = useState<RewardSource | null>(null);

  function selectKind(kind: RewardKind): void {
    setSelectedKind(kind);
    narration.playLines([`closet.tab.${kind}`]);
  }

  function pressReward(rewardId: RewardId): void {
    if (findOwnedReward(rewardId)) {
      markPresented(rewardId);
      toggleEquipped(rewardId);
    } else {
      const source = getRewardSource(rewardId);
      setLockedSource(source);
      narration.playLines(listUnlockLineIds(source));
    }
  }

  const items = REWARDS.filter((reward) => reward.kind === selectedKind).map((reward) => ({
    reward,
    ownedReward: findOwnedReward(reward.id),
  }));
  const isExplaining =
    lockedSource !== null &&
    listUnlockLineIds(lockedSource).some(
      (lineId) => getFixedLine(lineId).text === narration.caption,
    );
  return {
    narration,
    selectedKind,
    items: [
      ...items.filter((item) => item.ownedReward),
      ...items.filter((item) => !item.ownedReward),
    ],
    explainedSource: isExplaining ? lockedSource : null,
    selectKind,
    pressReward,
  };
}
