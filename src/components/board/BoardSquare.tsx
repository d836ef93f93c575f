import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Color, PieceSymbol, Square } from '../../types/chess';
import type { ColorName } from '../../ui/colors';
import { useColors } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import { getSquareOrigin, type BoardGeometry } from './boardGeometry';

interface BoardSquareProps {
  square: Square;
  geometry: BoardGeometry;
  colorName: ColorName;
  pieceColor?: Color;
  pieceType?: PieceSymbol;
  isSelected: boolean;
  isDestination: boolean;
  onPress: (square: Square) => void;
}

/** Every prop is a primitive or stable, so a move re-renders only the squares that it changes. */
export const BoardSquare = memo(function BoardSquare({
  square,
  geometry,
  colorName,
  pieceColor,
  pieceType,
  isSelected,
  isDestination,
  onPress,
}: BoardSquareProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { x, y } = getSquareOrigin(square, geometry);
  const content =
    pieceColor && pieceType
      ? `${t(`board.colors.${pieceColor}`)} ${t(`board.pieces.${pieceType}`)}`
      : t('board.empty');
  const indicatorColors = {
    borderColor: colors.boardMoveIndicator,
    backgroundColor: colors.boardSelected,
  };
  return (
    <Pressable
      role='button'
      aria-label={t(isDestination ? 'board.destinationSquare' : 'board.square', {
        square,
        content,
      })}
      aria-selected={isSelected}
      onPress={() => onPress(square)}
      style={[
        styles.square,
        {
          left: x,
          top: y,
          width: geometry.squareSize,
          height: geometry.squareSize,
          backgroundColor: colors[colorName],
        },
      ]}
    >
      {isSelected && <View style={[styles.selection, indicatorColors]} />}
      {isDestination && (
        <View style={[pieceType ? styles.captureRing : styles.moveDot, indicatorColors]} />
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  square: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  selection: { width: '100%', height: '100%', borderWidth: 2.5, borderRadius: 6 },
  moveDot: { width: '38%', height: '38%', borderWidth: 3, borderRadius: RADIUS.pill },
  captureRing: { width: '100%', height: '100%', borderWidth: 3, borderRadius: RADIUS.pill },
});
