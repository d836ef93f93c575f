import { useRef } from 'react';
import { pickLineVariant } from '../curriculum/speechLines';
import { rewardPresented, rewardToggled } from '../store/adventureSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectActiveProfile } from '../store/profilesSlice';
import type { OwnedReward, RewardId } from '../types/adventure';
import { useAdventureProgress } from './useAdventureProgress';
import type { Narration } from './useNarration';
import { useStableCallback } from './useStableCallback';

interface OwnedRewards {
  findOwnedReward: (rewardId: RewardId) => OwnedReward | undefined;
  markPresented: (rewardId: RewardId) => void;
  /** Also speaks the coach's reaction. */
  toggleEquipped: (rewardId: RewardId) => void;
}

export function useOwnedRewards(narration: Narration): OwnedRewards {
  const dispatch = useAppDispatch();
  const { id: profileId } = useAppSelector(selectActiveProfile);
  const { ownedRewards } = useAdventureProgress();
  const equipCount = useRef(0);

  const markPresented = useStableCallback((rewardId: RewardId) => {
    dispatch(rewardPresented({ profileId, rewardId }));
  });

  function findOwnedReward(rewardId: RewardId): OwnedReward | undefined {
    return ownedRewards.find((owned) => owned.rewardId === rewardId);
  }

  function toggleEquipped(rewardId: RewardId): void {
    if (findOwnedReward(rewardId)?.equipped) {
      narration.playLines(['closet.unequipped']);
    } else {
      narration.playLines([pickLineVariant('closet.equipped', equipCount.current)]);
      equipCount.current += 1;
    }
    dispatch(rewardToggled({ profileId, rewardId }));
  }

  return { findOwnedReward, markPresented, toggleEquipped };
}
