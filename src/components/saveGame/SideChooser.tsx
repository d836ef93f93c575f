import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PIECE_ART } from '../../assets/art/pieceArt';
import { useSafeAreaSize } from '../../hooks/useSafeAreaSize';
import type { Color } from '../../types/chess';
import { Glyph } from '../../ui/components/Glyph';
import { RaisedPressable } from '../../ui/components/RaisedPressable';
import { Text } from '../../ui/components/Text';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

export type PlayerNames = Record<Color, string | null>;

interface SideChooserProps {
  /** The accessibility label of the group. */
  label: string;
  playerNames?: PlayerNames;
  value: Color | null;
  onChange: (color: Color) => void;
}

const SIDES: readonly Color[] = ['w', 'b'];
const MAX_KING_SIZE = 132;
const KING_HEIGHT_FRACTION = 0.16;

export function SideChooser({
  label,
  playerNames,
  value,
  onChange,
}: SideChooserProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const kingSize = Math.min(useSafeAreaSize().height * KING_HEIGHT_FRACTION, MAX_KING_SIZE);

  return (
    <View role='radiogroup' aria-label={label} style={styles.row}>
      {SIDES.map((side) => {
        const KingArt = PIECE_ART[side].k;
        const isSelected = side === value;
        const playerName = playerNames?.[side];
        return (
          <RaisedPressable
            key={side}
            role='radio'
            label={t(`importGame.sides.${side}`)}
            accessibilityHint={playerName ?? undefined}
            aria-checked={isSelected}
            tone={isSelected ? 'yellow' : 'surface'}
            onPress={() => onChange(side)}
            style={styles.tile}
            faceStyle={[styles.face, isSelected && { borderColor: colors.primary }]}
          >
            <KingArt width={kingSize} height={kingSize} />
            <Text variant='heading'>{t(`importGame.sides.${side}`)}</Text>
            {playerName && <Text numberOfLines={1}>{playerName}</Text>}
            {isSelected && (
              <View style={[styles.badge, { backgroundColor: colors.primary }]}>
                <Glyph name='check' size={18} color='onPrimary' />
              </View>
            )}
          </RaisedPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.tileGap },
  tile: { flex: 1 },
  face: {
    justifyContent: 'flex-start',
    padding: SPACING.sm,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  badge: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    padding: 6,
    borderRadius: RADIUS.pill,
  },
});
