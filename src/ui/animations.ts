import { use } from 'react';
import { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { ScreenVisibilityContext } from '../context/ScreenVisibilityContext';
import { DURATION_MS } from './tokens';

const LOOP = {
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;
const ENTRANCE = { animationFillMode: 'backwards', animationTimingFunction: 'ease-out' } as const;

const ANIMATIONS = {
  fadeIn: {
    ...ENTRANCE,
    animationDuration: DURATION_MS.fade,
    animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  },
  scaleIn: {
    ...ENTRANCE,
    animationDuration: DURATION_MS.slowSlide,
    animationName: {
      from: { opacity: 0, transform: [{ scale: 0.6 }] },
      to: { opacity: 1, transform: [{ scale: 1 }] },
    },
  },
  pulse: {
    ...LOOP,
    animationDirection: 'alternate',
    animationDuration: DURATION_MS.pulse / 2,
    animationName: { from: { transform: [{ scale: 1 }] }, to: { transform: [{ scale: 1.08 }] } },
  },
  breathe: {
    ...LOOP,
    animationDirection: 'alternate',
    animationDuration: DURATION_MS.breath / 2,
    animationName: { from: { transform: [{ scaleY: 1 }] }, to: { transform: [{ scaleY: 1.02 }] } },
  },
  blink: {
    ...LOOP,
    animationDuration: 4300,
    animationName: {
      '0%': { transform: [{ scaleY: 1 }] },
      '94%': { transform: [{ scaleY: 1 }] },
      '97%': { transform: [{ scaleY: 0.1 }] },
      '100%': { transform: [{ scaleY: 1 }] },
    },
  },
  talk: {
    ...LOOP,
    animationDirection: 'alternate',
    animationDuration: 170,
    animationName: { from: { transform: [{ scaleY: 1 }] }, to: { transform: [{ scaleY: 0.3 }] } },
  },
} satisfies Record<string, CSSAnimationProperties>;

/** Returns a style for an `Animated.View`, or null when the system asks for reduced motion. */
export function useAnimation(
  name: keyof typeof ANIMATIONS,
  delayMs = 0,
): CSSAnimationProperties | null {
  const animationPlayState = use(ScreenVisibilityContext) ? 'running' : 'paused';
  return useReducedMotion()
    ? null
    : { ...ANIMATIONS[name], animationDelay: delayMs, animationPlayState };
}
