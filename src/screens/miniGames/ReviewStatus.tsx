import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import SleepArt from '../../assets/art/icons/sleep.svg';
import { useAnimation } from '../../ui/animations';
import { Glyph } from '../../ui/components/Glyph';
import { Text } from '../../ui/components/Text';
import { useColors } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';

interface ReviewStatusProps {
  dueCount: number;
  isComplete: boolean;
}

const BADGE_SIZE = 36;

/** Stands on the My Puzzles tile in place of stars. */
export function ReviewStatus({ dueCount, isComplete }: ReviewStatusProps): ReactElement {
  const colors = useColors();
  const pulse = useAnimation('pulse');
  if (isComplete) {
    return (
      <View style={[styles.badge, { backgroundColor: colors.primary }]}>
        <Glyph name='check' color='onPrimary' />
      </View>
    );
  }
  if (dueCount === 0) {
    return <SleepArt width={BADGE_SIZE} height={BADGE_SIZE} />;
  }
  return (
    <Animated.View style={[styles.badge, { backgroundColor: colors.accent }, pulse]}>
      <Text variant='title' color='onAccent' maxFontSizeMultiplier={1}>
        {dueCount}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
