import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

interface BannerCardProps {
  /** The accessibility label. */
  label: string;
  /** `reference` is the dashed card of the coach's example; `goal` is the child's own. */
  variant: 'reference' | 'goal';
  children: ReactNode;
}

export const BANNER_ART_SIZE = 42;

export function BannerCard({ label, variant, children }: BannerCardProps): ReactElement {
  const colors = useColors();
  // Board colors stay light in dark mode, where a black piece would otherwise disappear.
  const variantStyle =
    variant === 'goal'
      ? { backgroundColor: colors.boardHighlight, borderColor: colors.accentEdge }
      : [
          styles.reference,
          { backgroundColor: colors.pieceWhite, borderColor: colors.boardSuggestionArrow },
        ];
  return (
    <View accessible role='img' aria-label={label} style={[styles.card, variantStyle]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    maxWidth: 220,
    height: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderWidth: 3,
    borderRadius: RADIUS.card,
  },
  reference: { borderStyle: 'dashed' },
});
