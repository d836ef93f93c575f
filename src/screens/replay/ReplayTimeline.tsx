import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PIECE_ART } from '../../assets/art/pieceArt';
import { getSideToMove, parsePlacement } from '../../chess/fen';
import { parseUciMove } from '../../chess/uci';
import type { ReplayState } from '../../coaching/replay/replayState';
import { calculateTimelineFraction } from '../../coaching/replay/seekTransitions';
import type { Stop } from '../../types/game';
import { Glyph } from '../../ui/components/Glyph';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

interface ReplayTimelineProps {
  state: ReplayState;
}

interface StopMarkerProps {
  stop: Stop;
  isDone: boolean;
  isCurrent: boolean;
}

const PIECE_SIZE = 40;

function StopMarker({ stop, isDone, isCurrent }: StopMarkerProps): ReactElement {
  const colors = useColors();
  if (isCurrent) {
    const movedPiece = parsePlacement(stop.fen).get(parseUciMove(stop.attemptedMove).from);
    const Art = PIECE_ART[getSideToMove(stop.fen)][movedPiece?.type ?? 'p'];
    return (
      <View
        style={[
          styles.marker,
          styles.currentMarker,
          { backgroundColor: colors.accent, borderColor: colors.boardFrameEdge },
        ]}
      >
        <Art width={PIECE_SIZE} height={PIECE_SIZE} />
      </View>
    );
  }
  return isDone ? (
    <View style={[styles.marker, { backgroundColor: colors.primary, borderColor: colors.primary }]}>
      <Glyph name='check' color='onPrimary' />
    </View>
  ) : (
    <View
      style={[styles.marker, { backgroundColor: colors.surfaceInset, borderColor: colors.border }]}
    >
      <View style={[styles.pauseBar, { backgroundColor: colors.border }]} />
      <View style={[styles.pauseBar, { backgroundColor: colors.border }]} />
    </View>
  );
}

/** An indicator, not a control. The stops are evenly spaced, so that close ones never overlap. */
export function ReplayTimeline({ state }: ReplayTimelineProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { stops } = state.plan;
  const percentage = Math.round(calculateTimelineFraction(state) * 100);
  return (
    <View
      accessible
      role='progressbar'
      aria-label={t('replay.timeline')}
      aria-valuetext={`${percentage}%`}
      style={[
        styles.timeline,
        { backgroundColor: colors.surface, borderColor: colors.surfaceEdge },
      ]}
    >
      <View style={styles.trackArea}>
        <View style={[styles.track, { backgroundColor: colors.surfaceInsetEdge }]}>
          <View
            style={[styles.track, { width: `${percentage}%`, backgroundColor: colors.primary }]}
          />
        </View>
        <View style={[styles.startDot, { backgroundColor: colors.primary }]} />
        {stops.map((stop, index) => (
          <View
            key={stop.id}
            style={[styles.markerAnchor, { left: `${((index + 1) / (stops.length + 1)) * 100}%` }]}
          >
            <StopMarker
              stop={stop}
              isDone={index < state.stopIndex}
              isCurrent={index === state.stopIndex && state.phase !== 'seeking'}
            />
          </View>
        ))}
      </View>
      <Glyph name='flag' size={28} color={state.phase === 'finished' ? 'primary' : 'textPrimary'} />
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: {
    height: 45,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.screenMargin,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.md,
    borderBottomWidth: 3,
    borderRadius: RADIUS.pill,
  },
  trackArea: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  track: { height: 8, borderRadius: RADIUS.pill },
  startDot: { position: 'absolute', left: -8, width: 16, height: 16, borderRadius: RADIUS.pill },
  markerAnchor: { position: 'absolute', width: 56, marginLeft: -28, alignItems: 'center' },
  marker: {
    width: 34,
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  currentMarker: { width: 56, height: 56 },
  pauseBar: { width: 4, height: 14, borderRadius: RADIUS.pill },
});
