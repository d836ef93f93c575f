import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Square } from '../../types/chess';
import { BoardGeometryContext, getSquareOrigin } from './boardGeometry';

interface SquareOverlayProps {
  square: Square;
  /** The accessibility label; omit it for decoration. */
  label?: string;
  children?: ReactNode;
}

/** Centers `children` on a square of the enclosing `Chessboard`. */
export function SquareOverlay({ square, label, children }: SquareOverlayProps): ReactElement {
  const geometry = use(BoardGeometryContext);
  const { x, y } = getSquareOrigin(square, geometry);
  return (
    <View
      accessible={label !== undefined}
      role={label === undefined ? 'none' : 'img'}
      aria-label={label}
      style={[
        styles.overlay,
        { left: x, top: y, width: geometry.squareSize, height: geometry.squareSize },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
