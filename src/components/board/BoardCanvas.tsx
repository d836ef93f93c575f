import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { Svg } from 'react-native-svg';
import { BOARD_DIMENSION } from '../../chess/squares';
import { useAnimation } from '../../ui/animations';
import { BoardGeometryContext } from './boardGeometry';

interface BoardCanvasProps {
  children: ReactNode;
}

/** An SVG layer over the whole board that fades in and ignores touches. */
export function BoardCanvas({ children }: BoardCanvasProps): ReactElement {
  const size = use(BoardGeometryContext).squareSize * BOARD_DIMENSION;
  const fadeIn = useAnimation('fadeIn');
  return (
    <Animated.View aria-hidden style={[styles.canvas, fadeIn]}>
      <Svg width={size} height={size}>
        {children}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
