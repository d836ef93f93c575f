import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SpeakingCoach } from '../../components/coach/SpeakingCoach';
import { CHILD_HEADER_HEIGHT, ChildScreenLayout } from '../../components/layout/ChildScreenLayout';
import { MeadowScenery } from '../../components/layout/MeadowScenery';
import { useSafeAreaSize, type SafeAreaSize } from '../../hooks/useSafeAreaSize';
import type { RoundSource } from '../../progress/miniGameRound';
import type { ScreenProps } from '../../types/navigation';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { MiniGameTile } from './MiniGameTile';
import { useMiniGameMenu, type MenuEntry } from './useMiniGameMenu';

/** Seven games and My Puzzles. Until that appears, the first game takes two cells. */
const CELL_COUNT = 8;
const SHEET_TOP_MARGIN = 20;
/** The sheet hides the coach's base. */
const COACH_HEIGHT = 140;

function divideLength(sheetLength: number, cellCount: number): number {
  const spacing = 2 * SPACING.screenMargin + (cellCount - 1) * SPACING.tileGap;
  return Math.floor((sheetLength - spacing) / cellCount);
}

function calculateCellSize({ width, height, isLandscape }: SafeAreaSize): {
  width: number;
  height: number;
} {
  const columnCount = isLandscape ? 4 : 2;
  return {
    width: divideLength(width, columnCount),
    height: divideLength(height - CHILD_HEADER_HEIGHT - SHEET_TOP_MARGIN, CELL_COUNT / columnCount),
  };
}

function getRoundSource({ type }: MenuEntry): RoundSource {
  return type === 'review' ? { kind: 'review' } : { kind: 'practice', puzzleType: type };
}

export function MiniGamesScreen({ navigation }: ScreenProps<'MiniGames'>): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const cellSize = calculateCellSize(useSafeAreaSize());
  const { entries, isFirstVisit, narration } = useMiniGameMenu();
  const sheetFrame = { left: -insets.left, right: -insets.right, bottom: -insets.bottom };
  return (
    <ChildScreenLayout
      narration={narration}
      background={<MeadowScenery />}
      onBack={() => navigation.goBack()}
    >
      <View style={styles.coach}>
        <SpeakingCoach narration={narration} maxHeight={COACH_HEIGHT} />
      </View>
      <View style={[styles.sheet, sheetFrame, { backgroundColor: colors.background }]} />
      <View style={styles.grid}>
        {entries.map((entry, index) => (
          <MiniGameTile
            key={entry.type}
            entry={entry}
            cellSize={cellSize}
            isWide={index === 0 && entries.length < CELL_COUNT}
            hasPointer={index === 0 && isFirstVisit}
            onPress={() => navigation.navigate('MiniGame', getRoundSource(entry))}
          />
        ))}
      </View>
    </ChildScreenLayout>
  );
}

const styles = StyleSheet.create({
  coach: { position: 'absolute', top: -CHILD_HEADER_HEIGHT, alignSelf: 'center' },
  sheet: {
    position: 'absolute',
    top: SHEET_TOP_MARGIN,
    borderTopLeftRadius: RADIUS.tile,
    borderTopRightRadius: RADIUS.tile,
  },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.tileGap,
    marginTop: SHEET_TOP_MARGIN,
    paddingTop: SPACING.screenMargin,
  },
});
