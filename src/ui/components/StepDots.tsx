import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme';
import { RADIUS, SPACING } from '../tokens';
import { Glyph } from './Glyph';

interface StepDotsProps {
  stepCount: number;
  currentIndex: number;
}

export function StepDots({ stepCount, currentIndex }: StepDotsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      role='progressbar'
      aria-label={t('common.stepProgress', {
        step: Math.min(currentIndex + 1, stepCount),
        stepCount,
      })}
      style={[styles.track, { backgroundColor: colors.surface }]}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { backgroundColor: colors.surfaceInset, borderColor: colors.border },
            index < currentIndex && {
              backgroundColor: colors.primary,
              borderColor: colors.primary,
            },
            index === currentIndex && [
              styles.currentDot,
              { backgroundColor: colors.accent, borderColor: colors.onAccent },
            ],
          ]}
        >
          {index < currentIndex && <Glyph name='check' size={13} color='onPrimary' />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
  dot: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  currentDot: { width: 26, height: 26 },
});
