import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { getPathNode, PATH_NODES } from '../../curriculum/path';
import type { SpeechLineId } from '../../curriculum/speechLines';
import { useAdventureProgress } from '../../hooks/useAdventureProgress';
import { useNarration, type Narration } from '../../hooks/useNarration';
import { useScreenTimeout } from '../../hooks/useScreenTimeout';
import { useStableCallback } from '../../hooks/useStableCallback';
import { getCurrentNode, listNodeProgress } from '../../progress/path';
import { selectActiveLiveGame } from '../../store/activeProfileSelectors';
import { coachMoved, landWelcomed } from '../../store/adventureSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActiveProfile } from '../../store/profilesSlice';
import type { NodeProgress, PathNode } from '../../types/adventure';

export interface PathViewModel {
  narration: Narration;
  nodeProgress: NodeProgress[];
  currentNode: PathNode;
  /** Lags behind `currentNode` until the child has seen the coach set off. */
  coachNode: PathNode;
  isCoachWalking: boolean;
  isWelcoming: boolean;
  openNode: (node: PathNode) => void;
}

export const WALK_DURATION_MS = 1400;
const WALK_DELAY_MS = 600;

export function useAdventurePath(): PathViewModel {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectActiveProfile);
  const profileId = profile.id;
  const hasLiveGame = useAppSelector((state) => selectActiveLiveGame(state) !== undefined);
  const { completedNodes, coachNodeId, welcomedLands } = useAdventureProgress();
  const currentNode = getCurrentNode(profile, completedNodes);
  const coachNode = coachNodeId ? getPathNode(coachNodeId) : getCurrentNode(profile, []);

  const [isCoachWalking, setIsCoachWalking] = useState(false);
  function startWalk(): void {
    setIsCoachWalking(true);
    dispatch(coachMoved({ profileId, nodeId: currentNode.id }));
  }
  useScreenTimeout(startWalk, coachNode === currentNode ? null : WALK_DELAY_MS);
  useScreenTimeout(() => setIsCoachWalking(false), isCoachWalking ? WALK_DURATION_MS : null);

  const { land } = currentNode;
  const isWelcoming = !welcomedLands.includes(land);
  const endWelcome = (): void => {
    dispatch(landWelcomed({ profileId, land }));
  };
  const promptLineId: SpeechLineId =
    completedNodes.length === PATH_NODES.length ? 'path.complete' : `path.next.${currentNode.kind}`;
  const narration = useNarration(
    isWelcoming
      ? { lines: [`path.welcome.${land}`], onEnd: endWelcome }
      : { lines: [promptLineId] },
  );

  const openNode = useStableCallback(({ id: nodeId, kind }: PathNode) => {
    endWelcome();
    if (kind === 'lesson') {
      navigation.navigate('Lesson', { nodeId });
    } else if (kind === 'mini') {
      navigation.navigate('MiniGame', { kind: 'node', nodeId });
    } else {
      navigation.navigate(hasLiveGame ? 'Play' : 'LiveGame', { nodeId });
    }
  });

  const nodeProgress = listNodeProgress(profile, completedNodes);
  return { narration, nodeProgress, currentNode, coachNode, isCoachWalking, isWelcoming, openNode };
}
