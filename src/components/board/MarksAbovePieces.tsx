import { Fragment, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import PointingHand from '../../assets/art/icons/pointing-hand.svg';
import { PREVIEW_PIECE_ART } from '../../assets/art/previewPieceArt';
import type { BoardMarks, MovePreview } from '../../types/board';
import { useAnimation } from '../../ui/animations';
import { Glyph } from '../../ui/components/Glyph';
import { useColors } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import { ArrowShape } from './ArrowShape';
import { BoardCanvas } from './BoardCanvas';
import { BoardGeometryContext } from './boardGeometry';
import { MaterialValueIcons } from './MaterialValueIcons';
import { SquareOverlay } from './SquareOverlay';

interface MarksAbovePiecesProps {
  marks: BoardMarks;
}

const RING_RATIO = 1.32;
const CROSS_RATIO = 0.7;
const VALUE_ICON_RATIO = 0.4;

export function MarksAbovePieces({ marks }: MarksAbovePiecesProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const pulse = useAnimation('pulse');
  const geometry = use(BoardGeometryContext);
  const ringSize = geometry.squareSize * RING_RATIO;
  return (
    <>
      {marks.movePreview && <MovePreviewMark {...marks.movePreview} />}
      {marks.crossedSquares?.map((square) => (
        <SquareOverlay key={square} square={square} label={t('board.cross', { square })}>
          <Glyph name='close' size={geometry.squareSize * CROSS_RATIO} color='boardRegionContour' />
        </SquareOverlay>
      ))}
      {marks.ringSquares?.map((square) => (
        <SquareOverlay key={square} square={square} label={t('board.ring', { square })}>
          <Animated.View
            style={[
              styles.ringContour,
              { width: ringSize, height: ringSize, borderColor: colors.boardMoveIndicator },
              pulse,
            ]}
          >
            <View style={[styles.ring, { borderColor: colors.boardHighlight }]} />
          </Animated.View>
        </SquareOverlay>
      ))}
      {marks.arrows?.map((arrow) => (
        <Fragment key={`${arrow.kind}-${arrow.from}-${arrow.to}`}>
          <BoardCanvas>
            <ArrowShape arrow={arrow} geometry={geometry} />
          </BoardCanvas>
          <SquareOverlay
            square={arrow.to}
            label={t('board.arrow', { from: arrow.from, to: arrow.to })}
          />
        </Fragment>
      ))}
      {marks.valueMarks?.map(({ square, count }) => (
        <SquareOverlay key={square} square={square}>
          <View style={styles.valueMark}>
            <MaterialValueIcons count={count} iconSize={geometry.squareSize * VALUE_ICON_RATIO} />
          </View>
        </SquareOverlay>
      ))}
      {marks.pointerSquare && (
        <SquareOverlay
          square={marks.pointerSquare}
          label={t('board.pointer', { square: marks.pointerSquare })}
        >
          <Animated.View style={[styles.pointer, pulse]}>
            <PointingHand width={geometry.squareSize} height={geometry.squareSize} />
          </Animated.View>
        </SquareOverlay>
      )}
    </>
  );
}

function MovePreviewMark({ from, to, piece, tone }: MovePreview): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const geometry = use(BoardGeometryContext);
  const Art = PREVIEW_PIECE_ART[piece.color][piece.type];
  // The light backing keeps a black preview visible on a dark square.
  const backingColors =
    tone === 'threat'
      ? { backgroundColor: colors.boardRegionLight, borderColor: colors.boardRegionContour }
      : { backgroundColor: colors.boardLight, borderColor: colors.boardMoveIndicator };
  return (
    <>
      <BoardCanvas>
        <ArrowShape
          arrow={{ from, to, kind: 'path' }}
          geometry={geometry}
          dotColor={tone === 'threat' ? 'boardRegionContour' : 'boardMoveIndicator'}
        />
      </BoardCanvas>
      <SquareOverlay square={to} label={t('board.movePreview', { from, to })}>
        <View style={[StyleSheet.absoluteFill, styles.previewBacking, backingColors]} />
        <View>
          <Art width={geometry.squareSize} height={geometry.squareSize} />
        </View>
      </SquareOverlay>
    </>
  );
}

const styles = StyleSheet.create({
  ringContour: { borderWidth: 2, borderRadius: RADIUS.pill },
  ring: { flex: 1, borderWidth: 4, borderRadius: RADIUS.pill },
  valueMark: { position: 'absolute', bottom: '-8%' },
  pointer: { position: 'absolute', left: '28%', top: '48%' },
  previewBacking: { borderWidth: 2.5, borderStyle: 'dashed', borderRadius: 6, opacity: 0.9 },
});
