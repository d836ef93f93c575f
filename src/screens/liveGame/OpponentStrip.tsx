import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { CHILD_HEADER_HEIGHT } from '../../components/layout/ChildScreenLayout';
import { OpponentPortrait } from '../../components/OpponentPortrait';
import type { LiveGame } from '../../types/liveGame';
import { useAnimation } from '../../ui/animations';
import { SPACING } from '../../ui/tokens';
import { CaptureTray, TRAY_HEIGHT } from './CaptureTray';

interface OpponentStripProps {
  game: LiveGame;
  /** The room between the header and the board. */
  freeHeight: number;
}

const MAX_PORTRAIT_HEIGHT = 116;
/** The opponent's paws rest on the board's frame. */
const FRAME_OVERLAP = 7;

export function OpponentStrip({ game, freeHeight }: OpponentStripProps): ReactElement {
  const breathe = useAnimation('breathe');
  const hasTrays = freeHeight >= TRAY_HEIGHT + SPACING.sm;
  return (
    <View style={styles.strip}>
      <View style={[styles.side, styles.leftSide]}>
        {hasTrays && <CaptureTray game={game} capturingColor='b' />}
      </View>
      <Animated.View style={[styles.portrait, breathe]}>
        <OpponentPortrait
          level={game.engineLevel}
          height={Math.min(freeHeight + CHILD_HEADER_HEIGHT, MAX_PORTRAIT_HEIGHT)}
        />
      </Animated.View>
      <View style={[styles.side, styles.rightSide]}>
        {hasTrays && <CaptureTray game={game} capturingColor='w' />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: -FRAME_OVERLAP,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  portrait: { transformOrigin: '50% 100%', marginHorizontal: -SPACING.xs },
  side: { flex: 1, marginBottom: FRAME_OVERLAP + SPACING.sm },
  leftSide: { alignItems: 'flex-start' },
  rightSide: { alignItems: 'flex-end' },
});
