import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import CutoffArt from '../../assets/art/icons/fence.svg';
import SleepArt from '../../assets/art/icons/sleep.svg';
import { BoardCanvas } from '../../components/board/BoardCanvas';
import { BoardGeometryContext } from '../../components/board/boardGeometry';
import { SquareOverlay } from '../../components/board/SquareOverlay';
import type { PuzzleMarks } from '../../types/miniGame';
import { useAnimation } from '../../ui/animations';
import { useColors } from '../../ui/theme';
import { DottedLine, RayArrow } from './PuzzleLines';

interface PuzzleOverlayProps {
  marks: PuzzleMarks;
}

const CUTOFF_ART_RATIO = 0.8;
const SLEEP_ART_RATIO = 0.44;

/** Draws the marks that only mini games have. */
export function PuzzleOverlay({ marks }: PuzzleOverlayProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const pulse = useAnimation('pulse');
  const { squareSize } = use(BoardGeometryContext);
  const { cutoffLines = [], rays = [], nextCutoffSquares, sleepingSquares, outlinedSquare } = marks;
  return (
    <>
      {cutoffLines.length + rays.length > 0 && (
        <BoardCanvas>
          {cutoffLines.map(({ from, to }) => (
            <DottedLine key={from + to} from={from} to={to} />
          ))}
          {rays.map(({ from, to }) => (
            <RayArrow key={from + to} from={from} to={to} />
          ))}
        </BoardCanvas>
      )}
      {nextCutoffSquares?.map((square) => (
        <SquareOverlay key={square} square={square} label={t('miniGames.nextFence', { square })}>
          <Animated.View style={pulse}>
            <CutoffArt
              width={squareSize * CUTOFF_ART_RATIO}
              height={squareSize * CUTOFF_ART_RATIO}
            />
          </Animated.View>
        </SquareOverlay>
      ))}
      {sleepingSquares?.map((square) => (
        <SquareOverlay key={square} square={square} label={t('miniGames.sleeping', { square })}>
          <Animated.View style={[styles.sleepArt, pulse]}>
            <SleepArt width={squareSize * SLEEP_ART_RATIO} height={squareSize * SLEEP_ART_RATIO} />
          </Animated.View>
        </SquareOverlay>
      ))}
      {outlinedSquare && (
        <SquareOverlay square={outlinedSquare}>
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.outline,
              { borderColor: colors.boardMoveIndicator },
            ]}
          />
        </SquareOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sleepArt: { position: 'absolute', top: '-16%', right: '-6%' },
  outline: { borderWidth: 2.5, borderStyle: 'dashed', borderRadius: 6 },
});
