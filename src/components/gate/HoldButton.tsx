import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  createAnimatedComponent,
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';
import { useScreenTimeout } from '../../hooks/useScreenTimeout';
import { Glyph } from '../../ui/components/Glyph';
import { RaisedPressable } from '../../ui/components/RaisedPressable';
import { Text } from '../../ui/components/Text';
import { useColors } from '../../ui/theme';
import { DURATION_MS, RADIUS, SPACING } from '../../ui/tokens';

interface HoldButtonProps {
  onComplete: () => void;
}

const AnimatedCircle = createAnimatedComponent(Circle);

const HOLD_DURATION_MS = 3000;
const RING_SIZE = 176;
const RING_WIDTH = 14;
const RING = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: (RING_SIZE - RING_WIDTH) / 2,
  strokeWidth: RING_WIDTH,
  fill: 'none',
};
const RING_CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function HoldButton({ onComplete }: HoldButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isHeld, setIsHeld] = useState(false);
  const progress = useSharedValue(0);
  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_CIRCUMFERENCE * (1 - progress.get()),
  }));

  useScreenTimeout(onComplete, isHeld ? HOLD_DURATION_MS : null);
  useEffect(() => {
    // The ring shows the remaining time, so it also fills under reduced motion.
    progress.set(
      withTiming(Number(isHeld), {
        duration: isHeld ? HOLD_DURATION_MS : DURATION_MS.fade,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [isHeld, progress]);

  return (
    <View style={styles.container}>
      <View style={styles.control}>
        <View style={styles.ring}>
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <Circle {...RING} stroke={colors.surfaceInset} />
            <AnimatedCircle
              {...RING}
              stroke={colors.accentEdge}
              strokeLinecap='round'
              strokeDasharray={RING_CIRCUMFERENCE}
              animatedProps={ringProps}
            />
          </Svg>
        </View>
        <RaisedPressable
          label={t('gate.holdButton')}
          accessibilityHint={t('gate.holdHint')}
          // A screen reader cannot easily hold, so its activation goes straight to the sum.
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={onComplete}
          onAccessibilityTap={onComplete}
          tone='primary'
          radius={RADIUS.pill}
          onPressIn={() => setIsHeld(true)}
          onPressOut={() => setIsHeld(false)}
          style={styles.button}
        >
          <Glyph name='lock' size={52} color='onPrimary' />
        </RaisedPressable>
      </View>
      <Text variant='label'>{t(isHeld ? 'gate.keepHolding' : 'gate.holdLock')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.md },
  control: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  button: { width: 122, height: 128 },
});
