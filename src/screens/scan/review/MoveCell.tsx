import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { GlyphName } from '../../../assets/art/glyphArt';
import type { ReviewMoveStatus } from '../../../scoresheet/scanReview';
import type { ColorName } from '../../../ui/colors';
import { Glyph } from '../../../ui/components/Glyph';
import { Text } from '../../../ui/components/Text';
import { useColors } from '../../../ui/theme';
import { RADIUS, SIZE, SPACING } from '../../../ui/tokens';

interface MoveCellProps {
  /** The accessibility label. */
  label: string;
  text: string;
  variant: ReviewMoveStatus | 'empty';
  isSelected: boolean;
  onPress: () => void;
}

const VARIANTS: Record<
  MoveCellProps['variant'],
  { face: ColorName; content: ColorName; accent: ColorName; glyph?: GlyphName }
> = {
  accepted: { face: 'background', content: 'textPrimary', accent: 'success', glyph: 'check' },
  doubtful: {
    face: 'tileYellow',
    content: 'textPrimary',
    accent: 'textPrimary',
    glyph: 'question',
  },
  illegal: { face: 'dangerSurface', content: 'danger', accent: 'danger', glyph: 'warning' },
  unreachable: { face: 'disabledSurface', content: 'onDisabled', accent: 'border' },
  empty: { face: 'surface', content: 'primary', accent: 'primary', glyph: 'plus' },
};

export function MoveCell({
  label,
  text,
  variant,
  isSelected,
  onPress,
}: MoveCellProps): ReactElement {
  const colors = useColors();
  const { face, content, accent, glyph } = VARIANTS[variant];
  return (
    <Pressable
      role='button'
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.cell,
        {
          backgroundColor: colors[pressed ? 'surfaceInset' : face],
          borderColor: colors[isSelected ? accent : face],
        },
      ]}
    >
      <Text
        variant={variant === 'unreachable' ? 'body' : 'label'}
        color={content}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {text}
      </Text>
      {glyph && <Glyph name={glyph} size={18} color={accent} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    height: SIZE.adultTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
});
