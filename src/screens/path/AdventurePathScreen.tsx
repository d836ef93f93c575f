import type { ReactElement } from 'react';
import { ChildScreenLayout } from '../../components/layout/ChildScreenLayout';
import { FINAL_PATH_NODE } from '../../curriculum/path';
import { useAdventureProgress } from '../../hooks/useAdventureProgress';
import type { ScreenProps } from '../../types/navigation';
import { LandWelcome } from './LandWelcome';
import { PathEnding } from './PathEnding';
import { PathMap } from './PathMap';
import { useAdventurePath } from './useAdventurePath';

function PathView({ onBack }: { onBack: () => void }): ReactElement {
  const path = useAdventurePath();
  return (
    <ChildScreenLayout
      narration={path.narration}
      background={<PathMap {...path} />}
      onBack={onBack}
    >
      {path.isWelcoming && <LandWelcome land={path.currentNode.land} />}
    </ChildScreenLayout>
  );
}

export function AdventurePathScreen({ navigation }: ScreenProps<'AdventurePath'>): ReactElement {
  const { completedNodes, isEndingPresented } = useAdventureProgress();
  const isFinalNodeDone = completedNodes.some(({ nodeId }) => nodeId === FINAL_PATH_NODE.id);
  return isFinalNodeDone && !isEndingPresented ? (
    <PathEnding />
  ) : (
    <PathView onBack={() => navigation.goBack()} />
  );
}
