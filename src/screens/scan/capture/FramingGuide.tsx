import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { DARK_COLORS } from '../../../ui/colors';
import { Text } from '../../../ui/components/Text';
import { RADIUS, SPACING } from '../../../ui/tokens';

/** Clockwise from the top left, as each corner is the first one rotated by a quarter turn. */
const CORNER_POSITIONS: readonly ViewStyle[] = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

export function FramingGuide(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.guide}>
      <View style={styles.hint}>
        <Text variant='label' align='center' style={styles.hintText}>
          {t('scan.camera.guide')}
        </Text>
      </View>
      <View style={styles.frame}>
        {CORNER_POSITIONS.map((position, index) => (
          <View
            key={index}
            style={[styles.corner, position, { transform: [{ rotate: `${index * 90}deg` }] }]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {
    flex: 1,
    gap: SPACING.md,
    padding: SPACING.xl,
    paddingTop: SPACING.md,
    pointerEvents: 'none',
  },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: DARK_COLORS.background,
  },
  hintText: { color: DARK_COLORS.textPrimary },
  frame: { flex: 1 },
  corner: {
    position: 'absolute',
    width: 56,
    height: 56,
    borderTopWidth: 6,
    borderLeftWidth: 6,
    borderTopLeftRadius: RADIUS.card,
    borderColor: DARK_COLORS.accent,
  },
});
