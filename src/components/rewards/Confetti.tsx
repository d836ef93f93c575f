import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createSeededRandom, pickElement, pickInteger } from '../../random/random';
import { AVATAR_COLORS } from '../../types/profile';
import { AVATAR_PALETTES } from '../../ui/avatarPalettes';

const PARTICLE_COUNT = 36;
const PARTICLE_WIDTH = 8;
const OFFSCREEN_MARGIN = 24;

const random = createSeededRandom(1);
const PARTICLES = Array.from({ length: PARTICLE_COUNT }, (_, index) => ({
  leftFraction: (index + random()) / PARTICLE_COUNT,
  length: pickElement(random, [PARTICLE_WIDTH, PARTICLE_WIDTH * 2]),
  color: AVATAR_PALETTES[pickElement(random, AVATAR_COLORS)].shade,
  rotationDegrees: pickInteger(random, -540, 540),
  delayMs: pickInteger(random, 0, 2000),
  durationMs: pickInteger(random, 3500, 6000),
}));

/** Falls once across the window. Renders nothing when the system asks for reduced motion. */
export const Confetti = memo(function Confetti(): ReactElement | null {
  const { width, height } = useWindowDimensions();
  if (useReducedMotion()) {
    return null;
  }
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {PARTICLES.map(({ leftFraction, length, color, rotationDegrees, delayMs, durationMs }) => (
        <Animated.View
          key={leftFraction}
          style={[
            styles.particle,
            { left: leftFraction * width, height: length, backgroundColor: color },
            {
              animationDelay: delayMs,
              animationDuration: durationMs,
              animationTimingFunction: 'linear',
              animationName: {
                from: { transform: [{ translateY: 0 }, { rotate: '0deg' }] },
                to: {
                  transform: [
                    { translateY: height + 2 * OFFSCREEN_MARGIN },
                    { rotate: `${rotationDegrees}deg` },
                  ],
                },
              },
            },
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { pointerEvents: 'none', overflow: 'hidden' },
  particle: {
    position: 'absolute',
    top: -OFFSCREEN_MARGIN,
    width: PARTICLE_WIDTH,
    borderRadius: 4,
  },
});
