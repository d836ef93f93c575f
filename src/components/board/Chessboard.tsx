import { SQUARES } from 'chess.js';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { parsePlacement } from '../../chess/fen';
import { BOARD_DIMENSION } from '../../chess/squares';
import { useStableCallback } from '../../hooks/useStableCallback';
import type { BoardMarks } from '../../types/board';
import type { Color, PiecePlacement, Square } from '../../types/chess';
import { DURATION_MS } from '../../ui/tokens';
import { BoardGeometryContext } from './boardGeometry';
import { BoardPiece } from './BoardPiece';
import { BoardSquare } from './BoardSquare';
import { getSquareColor } from './getSquareColor';
import { MarksAbovePieces } from './MarksAbovePieces';
import { MarksBelowPieces } from './MarksBelowPieces';
import { trackPieces, type TrackedPiece } from './trackPieces';
import { useBoardDrag } from './useBoardDrag';

export interface BoardDisplayProps {
  /** Pieces slide from the previous position. Change the React `key` to show an unrelated one. */
  fen: string;
  size: number;
  orientation?: Color;
  marks: BoardMarks;
  slideDurationMs?: number;
  /** Drawn above the board, usually through `SquareOverlay`. */
  children?: ReactNode;
}

interface ChessboardProps extends BoardDisplayProps {
  selectedSquare: Square | null;
  destinationSquares: readonly Square[];
  draggableColor: Color | null;
  onSquarePress: (square: Square) => void;
}

function useTrackedPieces(placement: PiecePlacement): TrackedPiece[] {
  const [tracked, setTracked] = useState(() => ({ placement, pieces: trackPieces([], placement) }));
  if (tracked.placement !== placement) {
    setTracked({ placement, pieces: trackPieces(tracked.pieces, placement) });
  }
  return tracked.pieces;
}

/** Draws a position and reports presses. It decides no legality. */
export function Chessboard({
  fen,
  size,
  orientation = 'w',
  marks,
  slideDurationMs = DURATION_MS.slide,
  selectedSquare,
  destinationSquares,
  draggableColor,
  onSquarePress,
  children,
}: ChessboardProps): ReactElement {
  const geometry = useMemo(
    () => ({ squareSize: size / BOARD_DIMENSION, orientation }),
    [size, orientation],
  );
  const placement = useMemo(() => parsePlacement(fen), [fen]);
  const pieces = useTrackedPieces(placement);
  const pressSquare = useStableCallback(onSquarePress);
  const isDraggable = (square: Square): boolean => placement.get(square)?.color === draggableColor;
  const { gesture, draggedSquare, dragPoint } = useBoardDrag(geometry, isDraggable, pressSquare);

  return (
    <BoardGeometryContext value={geometry}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={{ width: size, height: size }}>
          {SQUARES.map((square) => (
            <BoardSquare
              key={square}
              square={square}
              geometry={geometry}
              colorName={getSquareColor(square, marks)}
              pieceColor={placement.get(square)?.color}
              pieceType={placement.get(square)?.type}
              isSelected={square === selectedSquare}
              isDestination={destinationSquares.includes(square)}
              onPress={pressSquare}
            />
          ))}
          <MarksBelowPieces marks={marks} />
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.pieces]}>
            {pieces.map(({ id, ...piece }) => (
              <BoardPiece
                key={id}
                {...piece}
                geometry={geometry}
                isThreatened={
                  piece.square === marks.checkSquare ||
                  (marks.threatenedSquares?.includes(piece.square) ?? false)
                }
                isSleeping={
                  piece.square !== selectedSquare &&
                  (marks.sleepingSquares?.includes(piece.square) ?? false)
                }
                isFaded={marks.spotlightSquares?.includes(piece.square) === false}
                slideDurationMs={slideDurationMs}
                dragPoint={piece.square === draggedSquare && !piece.isCaptured ? dragPoint : null}
              />
            ))}
          </View>
          <MarksAbovePieces marks={marks} />
          {children}
        </View>
      </GestureDetector>
    </BoardGeometryContext>
  );
}

const styles = StyleSheet.create({
  pieces: { pointerEvents: 'none' },
});
