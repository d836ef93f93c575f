import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import type { GlyphName } from '../../assets/art/glyphArt';
import { TONES, useColors, type Tone } from '../theme';
import { RADIUS, SIZE, SPACING } from '../tokens';
import { Glyph } from './Glyph';
import { Text } from './Text';

interface ListRowProps extends Omit<PressableProps, 'style' | 'children'> {
  glyph: GlyphName;
  tone: Tone;
  title: string;
  description: string;
  /** A chevron by default. */
  trailing?: ReactNode;
}

export function ListRow({
  glyph,
  tone,
  title,
  description,
  trailing,
  ...pressableProps
}: ListRowProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role='button'
      aria-label={title}
      accessibilityHint={description}
      {...pressableProps}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.surfaceInset }]}
    >
      <View style={[styles.icon, { backgroundColor: colors[TONES[tone].face] }]}>
        <Glyph name={glyph} size={24} color={TONES[tone].content} />
      </View>
      <View style={styles.text}>
        <Text variant='button'>{title}</Text>
        <Text variant='caption' color='textSecondary'>
          {description}
        </Text>
      </View>
      {trailing ?? <Glyph name='chevron' size={20} color='textSecondary' />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  icon: {
    width: SIZE.adultTarget,
    height: SIZE.adultTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  text: { flex: 1, gap: 2 },
});
