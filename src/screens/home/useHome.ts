import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { pickLineVariant } from '../../curriculum/speechLines';
import { useNarration, type Narration } from '../../hooks/useNarration';
import { selectAdventureProgress } from '../../store/adventureSlice';
import { selectGameEntries } from '../../store/historySlice';
import { useAppSelector } from '../../store/hooks';
import { selectLiveGame } from '../../store/liveGamesSlice';
import { selectActiveProfile, selectProfiles } from '../../store/profilesSlice';

interface Home {
  narration: Narration;
  hasSiblings: boolean;
  /** With no game to continue or replay, Play opens the board at once. */
  playRouteName: 'Play' | 'LiveGame';
}

export function useHome(): Home {
  const navigation = useNavigation();
  const { id: profileId } = useAppSelector(selectActiveProfile);
  const hasSiblings = useAppSelector((state) => selectProfiles(state).length > 1);
  const gameCount = useAppSelector((state) => selectGameEntries(state, profileId).length);
  const hasLiveGame = useAppSelector((state) => selectLiveGame(state, profileId) !== undefined);
  const completedNodeCount = useAppSelector(
    (state) => selectAdventureProgress(state, profileId).completedNodes.length,
  );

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
