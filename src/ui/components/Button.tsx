import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { GlyphName } from '../../assets/art/glyphArt';
import { TONES, useColors, type Tone } from '../theme';
import { EDGE_WIDTH, RADIUS, SIZE, SPACING } from '../tokens';
import { Glyph } from './Glyph';
import { RaisedPressable } from './RaisedPressable';
import { Text } from './Text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  glyph?: GlyphName;
  tone?: Tone;
  disabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A pill with a text label, for parent screens. */
export function Button({
  label,
  onPress,
  glyph,
  tone = 'primary',
  disabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const displayedTone = disabled ? 'disabled' : tone;
  const contentColor = TONES[displayedTone].content;
  return (
    <RaisedPressable
      label={label}
      onPress={onPress}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      tone={displayedTone}
      radius={RADIUS.pill}
      edgeWidth={EDGE_WIDTH.button}
      style={[styles.button, style]}
      faceStyle={styles.face}
    >
      {isBusy && <ActivityIndicator color={colors[contentColor]} />}
      {glyph && !isBusy && <Glyph name={glyph} color={contentColor} />}
      <Text variant='button' color={contentColor} align='center' style={styles.label}>
        {label}
      </Text>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: SIZE.adultButton },
  face: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
