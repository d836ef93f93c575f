import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import landscapeScenery from '../../assets/art/scenery/game-landscape.webp';
import portraitScenery from '../../assets/art/scenery/game.webp';
import { useSafeAreaSize } from '../../hooks/useSafeAreaSize';
import { useColors } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import {
  BANNER_HEIGHT,
  BOARD_FRAME_WIDTH,
  calculateActivityMetrics,
} from './calculateActivityMetrics';
import { CHILD_HEADER_HEIGHT, ChildScreenLayout } from './ChildScreenLayout';
import { CoachColumn, CoachRow, type CoachPanelProps } from './CoachPanel';
import { Scenery } from './Scenery';

interface ActivityLayoutProps extends CoachPanelProps {
  onBack: () => void;
  onTouch?: () => void;
  headerCenter?: ReactNode;
  /** A strip of `BANNER_HEIGHT` directly above the board, such as a timeline. */
  banner?: ReactNode;
  /** Drawn on the board's top edge. `freeHeight` is the room below the header, and may be 0. */
  renderOpponent?: (freeHeight: number) => ReactNode;
  renderBoard: (boardSize: number) => ReactNode;
}

const FRAME_EDGE_WIDTH = 3;

/** The frame that games, lessons, mini games and replays share: header, board and coach. */
export function ActivityLayout({
  onBack,
  onTouch,
  headerCenter,
  banner,
  renderOpponent,
  renderBoard,
  ...panelProps
}: ActivityLayoutProps): ReactElement {
  const colors = useColors();
  const { width, height, isLandscape } = useSafeAreaSize();
  const { boardSize, bannerHeight, panelHeight } = calculateActivityMetrics(
    { width, height: height - CHILD_HEADER_HEIGHT, isLandscape },
    Boolean(banner),
  );
  const hasSideFrame = boardSize + 2 * BOARD_FRAME_WIDTH <= width;

  return (
    <ChildScreenLayout
      narration={panelProps.narration}
      background={<Scenery source={isLandscape ? landscapeScenery : portraitScenery} />}
      onBack={onBack}
      onTouch={onTouch}
      headerCenter={headerCenter}
    >
      <View style={isLandscape && styles.landscape}>
        <View style={hasSideFrame && styles.centered}>
          <View style={[styles.bannerArea, { height: bannerHeight }]}>
            {banner && <View style={styles.banner}>{banner}</View>}
            {renderOpponent?.(bannerHeight)}
          </View>
          <View
            style={[
              styles.frame,
              hasSideFrame && styles.sideFrame,
              { backgroundColor: colors.boardFrame, borderColor: colors.boardFrameEdge },
            ]}
          >
            <View style={{ width: boardSize, height: boardSize }}>{renderBoard(boardSize)}</View>
          </View>
        </View>
        {isLandscape ? (
          <CoachColumn {...panelProps} />
        ) : (
          <CoachRow {...panelProps} width={width} height={panelHeight} />
        )}
      </View>
    </ChildScreenLayout>
  );
}

const styles = StyleSheet.create({
  landscape: { flexDirection: 'row', paddingHorizontal: 24, gap: 24 },
  centered: { alignSelf: 'center' },
  bannerArea: { zIndex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  banner: { height: BANNER_HEIGHT, justifyContent: 'center' },
  frame: {
    alignItems: 'center',
    paddingTop: BOARD_FRAME_WIDTH,
    paddingBottom: BOARD_FRAME_WIDTH - FRAME_EDGE_WIDTH,
    borderBottomWidth: FRAME_EDGE_WIDTH,
  },
  sideFrame: { paddingHorizontal: BOARD_FRAME_WIDTH, borderRadius: RADIUS.control },
});
