import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useReducedMotion,
  type CSSAnimationProperties,
  type CSSTransitionProperties,
} from 'react-native-reanimated';
import { SpeakingCoach } from '../../components/coach/SpeakingCoach';
import type { Narration } from '../../hooks/useNarration';
import type { PathNode } from '../../types/adventure';
import { COACH_HEIGHT, getCoachBounds } from './pathLayout';
import { WALK_DURATION_MS } from './useAdventurePath';

interface PathCoachProps {
  narration: Narration;
  node: PathNode;
  isWalking: boolean;
  /** Pixels per unit of the land pictures. */
  scale: number;
}

const HOP_COUNT = 4;

const WALK_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'transform',
  transitionDuration: WALK_DURATION_MS,
  transitionTimingFunction: 'ease-in-out',
};

const HOP_ANIMATION: CSSAnimationProperties = {
  animationDuration: WALK_DURATION_MS / (2 * HOP_COUNT),
  animationIterationCount: 2 * HOP_COUNT,
  animationDirection: 'alternate',
  animationTimingFunction: 'ease-out',
  animationName: {
    from: { transform: [{ translateY: 0 }] },
    to: { transform: [{ translateY: -14 }] },
  },
};

/** The coach on the map. He hops across whenever `node` changes. */
export function PathCoach({ narration, node, isWalking, scale }: PathCoachProps): ReactElement {
  const isAnimated = !useReducedMotion();
  const { left, top } = useMemo(() => getCoachBounds(node), [node]);
  const transform = [{ translateX: left * scale }, { translateY: top * scale }];
  return (
    <Animated.View style={[styles.coach, { transform }, isAnimated && WALK_TRANSITION]}>
      <Animated.View style={[isAnimated && isWalking && HOP_ANIMATION]}>
        <SpeakingCoach
          narration={narration}
          pose={isWalking ? 'cheering' : undefined}
          maxHeight={COACH_HEIGHT * scale}
        />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  coach: { position: 'absolute' },
});
