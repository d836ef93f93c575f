import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TONES, useColors, type Tone } from '../theme';
import { EDGE_WIDTH, RADIUS, SPACING } from '../tokens';

interface CardProps {
  tone?: Tone;
  /** Positions the card. */
  style?: StyleProp<ViewStyle>;
  /** Lays out the content. */
  faceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ tone = 'surface', style, faceStyle, children }: CardProps): ReactElement {
  const colors = useColors();
  const { face, edge } = TONES[tone];
  return (
    <View style={[styles.edge, { backgroundColor: colors[edge] }, style]}>
      <View style={[styles.face, { backgroundColor: colors[face] }, faceStyle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { borderRadius: RADIUS.card, paddingBottom: EDGE_WIDTH.card },
  face: {
    flexGrow: 1,
    flexShrink: 1,
    borderRadius: RADIUS.card,
    padding: SPACING.lg,
    gap: SPACING.md,
  },
});
