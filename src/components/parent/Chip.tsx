import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GlyphName } from '../../assets/art/glyphArt';
import { Glyph } from '../../ui/components/Glyph';
import { Text } from '../../ui/components/Text';
import { TONES, useColors, type Tone } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

interface ChipProps {
  label: string;
  tone: Tone;
  glyph?: GlyphName;
}

/** A short status label. It is not a control. */
export function Chip({ label, tone, glyph }: ChipProps): ReactElement {
  const colors = useColors();
  const { face, content } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[face] }]}>
      {glyph && <Glyph name={glyph} size={14} color={content} />}
      <Text variant='caption' color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
