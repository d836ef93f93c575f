import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PIECE_ART } from '../../assets/art/pieceArt';
import type { Piece } from '../../types/chess';
import { Text } from '../../ui/components/Text';
import { useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

interface LegendItemProps {
  piece: Piece;
  label: string;
}

const ART_SIZE = 28;

/** Names a highlighted piece, for a reader who does not know the pieces. */
export function LegendItem({ piece, label }: LegendItemProps): ReactElement {
  const colors = useColors();
  const Art = PIECE_ART[piece.color][piece.type];
  return (
    <View style={styles.item}>
      <View aria-hidden style={[styles.square, { backgroundColor: colors.boardSelected }]}>
        <Art width={ART_SIZE} height={ART_SIZE} />
      </View>
      <Text variant='caption' style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  square: { borderRadius: SPACING.xs },
  label: { flexShrink: 1, minWidth: 0 },
});
