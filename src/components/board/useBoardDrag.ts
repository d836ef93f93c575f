import { useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '../../hooks/useStableCallback';
import type { Square } from '../../types/chess';
import { findSquareAtPoint, type BoardGeometry, type Point } from './boardGeometry';

interface BoardDrag {
  gesture: PanGesture;
  draggedSquare: Square | null;
  dragPoint: SharedValue<Point>;
}

const MIN_DRAG_DISTANCE = 8;

/**
 * Reports a drag as two presses, one where it starts and one where it ends. A drag from a square
 * that is not draggable is a single press, so an unsteady tap still counts.
 */
export function useBoardDrag(
  geometry: BoardGeometry,
  isDraggable: (square: Square) => boolean,
  onSquarePress: (square: Square) => void,
): BoardDrag {
  const [draggedSquare, setDraggedSquare] = useState<Square | null>(null);
  const startPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const dragPoint = useSharedValue<Point>({ x: 0, y: 0 });

  const startDrag = useStableCallback((start: Point) => {
    const square = findSquareAtPoint(start, geometry);
    if (square) {
      setDraggedSquare(isDraggable(square) ? square : null);
      onSquarePress(square);
    }
  });

  const endDrag = useStableCallback((start: Point, end: Point) => {
    const from = findSquareAtPoint(start, geometry);
    const to = findSquareAtPoint(end, geometry);
    setDraggedSquare(null);
    if (from && to && isDraggable(from) && !isDraggable(to)) {
      onSquarePress(to);
    }
  });

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(MIN_DRAG_DISTANCE)
        .maxPointers(1)
        .onBegin(({ x, y }) => {
          startPoint.set({ x, y });
          dragPoint.set({ x, y });
        })
        .onStart(() => scheduleOnRN(startDrag, startPoint.get()))
        .onUpdate(({ x, y }) => dragPoint.set({ x, y }))
        .onEnd(({ x, y }, isCompleted) =>
          scheduleOnRN(endDrag, startPoint.get(), isCompleted ? { x, y } : startPoint.get()),
        ),
    [dragPoint, endDrag, startDrag, startPoint],
  );

  return { gesture, draggedSquare, dragPoint };
}
