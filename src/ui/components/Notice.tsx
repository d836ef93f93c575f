import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GlyphName } from '../../assets/art/glyphArt';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { TONES, useColors, type Tone } from '../theme';
import { RADIUS, SPACING } from '../tokens';
import { Glyph } from './Glyph';
import { Text } from './Text';

interface NoticeProps {
  title: string;
  message?: string;
  glyph?: GlyphName;
  tone?: Tone;
}

export function Notice({
  title,
  message,
  glyph = 'warning',
  tone = 'danger',
}: NoticeProps): ReactElement {
  const colors = useColors();
  const { face, content } = TONES[tone];
  useAnnouncement(title);
  return (
    <View
      accessible
      role='alert'

      style={[styles.notice, { backgroundColor: colors[face] }]}
    >
      <Glyph name={glyph} color={content} />
      <View style={styles.text}>
        <Text variant='label' color={content}>
          {title}
        </Text>
        {message && <Text variant='caption'>{message}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1, gap: 2 },
});
