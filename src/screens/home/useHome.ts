import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { pickLineVariant } from '../../curriculum/speechLines';
import { useAdventureProgress } from '../../hooks/useAdventureProgress';
import { useNarration, type Narration } from '../../hooks/useNarration';
import { selectActiveGameEntries, selectActiveLiveGame } from '../../store/activeProfileSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectProfiles } from '../../store/profilesSlice';

interface HomeViewModel {
  narration: Narration;
  hasSiblings: boolean;
  /** With no game to continue or replay, Play opens the board at once. */
  playRouteName: 'Play' | 'LiveGame';
}

export function useHome(): HomeViewModel {
  const navigation = useNavigation();
  const hasSiblings = useAppSelector((state) => selectProfiles(state).length > 1);
  const gameCount = useAppSelector(selectActiveGameEntries).length;
  const hasLiveGame = useAppSelector((state) => selectActiveLiveGame(state) !== undefined);
  const completedNodeCount = useAdventureProgress().completedNodes.length;

  const [visitCount, setVisitCount] = useState(0);
  useEffect(
    () => navigation.addListener('blur', () => setVisitCount((count) => count + 1)),
    [navigation],
  );

  const hasPlayed = hasLiveGame || gameCount > 0;
  const greeting =
    hasPlayed || completedNodeCount > 0
      ? pickLineVariant('home.welcome', visitCount + gameCount + completedNodeCount)
      : 'home.firstVisit';
  const narration = useNarration({ lines: [greeting] });
  return { narration, hasSiblings, playRouteName: hasPlayed ? 'Play' : 'LiveGame' };
}
