import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import ValueIcon from '../../assets/art/icons/berry.svg';
import { PIECE_THUMBNAILS } from '../../assets/art/pieceThumbnails';
import { getOppositeColor, MATERIAL_VALUES, sumMaterialValues } from '../../chess/pieces';
import { listCapturedPieces } from '../../coaching/liveGame/findGameOutcome';
import type { Color } from '../../types/chess';
import type { LiveGame } from '../../types/liveGame';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

interface CaptureTrayProps {
  game: LiveGame;
  capturingColor: Color;
}

export const TRAY_HEIGHT = 42;
const PIECE_SIZE = 32;
const VALUE_ICON_SIZE = 22;
const UNEARNED_VALUE_OPACITY = 0.22;

/** Shows the pieces that one side has taken or, in a game won on material, their total value. */
export function CaptureTray({ game, capturingColor }: CaptureTrayProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const pieces = listCapturedPieces(game.moves, capturingColor).sort(
    (first, second) => MATERIAL_VALUES[first] - MATERIAL_VALUES[second],
  );
  const items =
    game.winCondition.kind === 'material'
      ? Array.from({ length: game.winCondition.targetValue }, (_, index) => (
          <ValueIcon
            key={index}
            width={VALUE_ICON_SIZE}
            height={VALUE_ICON_SIZE}
            opacity={index < sumMaterialValues(pieces) ? 1 : UNEARNED_VALUE_OPACITY}
          />
        ))
      : pieces.map((piece, index) => (
          <Image
            key={index}
            source={PIECE_THUMBNAILS[getOppositeColor(capturingColor)][piece]}
            style={styles.piece}
          />
        ));
  if (items.length === 0) {
    return null;
  }
  return (
    <View
      accessible
      role='img'
      aria-label={t(`game.captured.${capturingColor}`, { count: pieces.length })}
      style={[
        styles.tray,
        { backgroundColor: capturingColor === 'w' ? colors.boardHighlight : colors.surfaceInset },
      ]}
    >
      {items.map((item) => (
        <View key={item.key} style={styles.slot}>
          <View>{item}</View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    maxWidth: '100%',
    height: TRAY_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  // Slots shrink when the tray is full, which makes their items overlap.
  slot: { width: 22, flexShrink: 1, alignItems: 'center' },
  piece: { width: PIECE_SIZE, height: PIECE_SIZE },
});
