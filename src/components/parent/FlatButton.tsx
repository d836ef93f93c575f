import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { GlyphName } from '../../assets/art/glyphArt';
import { Glyph } from '../../ui/components/Glyph';
import { Text } from '../../ui/components/Text';
import { TONES, useColors, type Tone } from '../../ui/theme';
import { RADIUS, SIZE, SPACING } from '../../ui/tokens';

export interface FlatButtonProps {
  label?: string;
  /** Replaces `label` for screen readers; required when there is only a glyph. */
  accessibilityLabel?: string;
  glyph?: GlyphName;
  tone?: Tone;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A secondary action inside a card. */
export function FlatButton({
  label,
  accessibilityLabel = label,
  glyph,
  tone = 'inset',
  onPress,
  style,
}: FlatButtonProps): ReactElement {
  const colors = useColors();
  const { face, edge, content } = TONES[tone];
  return (
    <Pressable
      role='button'
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors[pressed ? edge : face] },
        style,
      ]}
    >
      {glyph && <Glyph name={glyph} color={content} />}
      {label && (
        <Text variant='label' color={content} style={styles.label}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZE.adultTarget,
    minHeight: SIZE.adultTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, marginHorizontal: SPACING.xs },
});
