import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { LAND_ART } from '../../assets/art/landArt';
import { Scenery } from '../../components/layout/Scenery';
import { LAND_HEIGHT, LAND_WIDTH } from '../../curriculum/lands';
import { PATH_NODES } from '../../curriculum/path';
import { useStableCallback } from '../../hooks/useStableCallback';
import { LAND_NUMBERS, type PathNode } from '../../types/adventure';
import { SPACING } from '../../ui/tokens';
import { PathCoach } from './PathCoach';
import { getLandTop, getNodeCenter, MAP_HEIGHT } from './pathLayout';
import { PathNodeButton } from './PathNodeButton';
import type { PathViewModel } from './useAdventurePath';

/** How far down the window the coach's node is scrolled to. */
const FOCUS_HEIGHT_FRACTION = 0.58;

/** The five lands in one scroll, which follows the coach. */
export function PathMap({
  narration,
  nodeProgress,
  currentNode,
  coachNode,
  isCoachWalking,
  openNode,
}: PathViewModel): ReactElement {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const scrollView = useRef<ScrollView>(null);
  const scale = frame.width / LAND_WIDTH;
  const landHeight = LAND_HEIGHT * scale;
  const scrollY = Math.max(
    0,
    getNodeCenter(coachNode).y * scale - frame.height * FOCUS_HEIGHT_FRACTION,
  );
  useEffect(() => {
    if (isCoachWalking) {
      scrollView.current?.scrollTo({ y: scrollY });
    }
  }, [isCoachWalking, scrollY]);

  const explainLockedNode = useStableCallback((node: PathNode) => {
    narration.playLines([node.unlockRewardId ? 'path.gift' : 'path.locked']);
    scrollView.current?.scrollTo({ y: scrollY });
  });

  return (
    <ScrollView
      ref={scrollView}
      bounces={false}
      overScrollMode='never'
      showsVerticalScrollIndicator={false}
      onContentSizeChange={() => scrollView.current?.scrollTo({ y: scrollY, animated: false })}
      style={StyleSheet.absoluteFill}
      contentContainerStyle={[
        styles.map,
        { height: MAP_HEIGHT * scale + insets.bottom + SPACING.xl },
      ]}
    >
      {/* A reflection of the first land continues it under the home bar. */}
      <View
        style={[styles.land, styles.reflection, { top: MAP_HEIGHT * scale, height: landHeight }]}
      >
        <Scenery source={LAND_ART[1]} />
      </View>
      {LAND_NUMBERS.map((land) => (
        <View
          key={land}
          style={[
            styles.land,
            { top: getLandTop(land) * scale, height: Math.ceil(landHeight) + 1 },
          ]}
        >
          <Scenery source={LAND_ART[land]} />
        </View>
      ))}
      {nodeProgress.map(({ nodeId, state, stars }, pathIndex) => (
        <PathNodeButton
          key={nodeId}
          node={PATH_NODES[pathIndex]}
          state={state}
          stars={stars}
          isCurrent={nodeId === currentNode.id}
          scale={scale}
          onPress={state === 'locked' ? explainLockedNode : openNode}
        />
      ))}
      <PathCoach narration={narration} node={coachNode} isWalking={isCoachWalking} scale={scale} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  land: { position: 'absolute', left: 0, right: 0 },
  reflection: { transform: [{ scaleY: -1 }] },
});
