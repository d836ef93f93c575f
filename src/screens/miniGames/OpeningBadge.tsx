import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import EmptyBadgeArt from '../../assets/art/icons/task-badge-empty.svg';
import FilledBadgeArt from '../../assets/art/icons/task-badge-filled.svg';
import { PIECE_ART } from '../../assets/art/pieceArt';
import { SLEEPING_PIECE_ART } from '../../assets/art/sleepingPieceArt';
import type { Color, PieceSymbol } from '../../types/chess';
import type { TaskBadge } from '../../types/miniGame';
import type { OpeningTask } from '../../types/puzzle';
import { useAnimation } from '../../ui/animations';
import { Glyph } from '../../ui/components/Glyph';
import { useColors } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';

interface OpeningBadgeProps extends TaskBadge {
  color: Color;
  isPulsing: boolean;
}

const BADGE_SIZE = 56;
const TASK_ART: Record<OpeningTask, { pieces: PieceSymbol[]; pieceSize: number }> = {
  centerPawn: { pieces: ['p'], pieceSize: 38 },
  knight: { pieces: ['n'], pieceSize: 35 },
  bishop: { pieces: ['b'], pieceSize: 36 },
  castle: { pieces: ['r', 'k'], pieceSize: 28 },
};

export function OpeningBadge({ task, isDone, color, isPulsing }: OpeningBadgeProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const pulse = useAnimation('pulse');
  const scaleIn = useAnimation('scaleIn');
  const { pieces, pieceSize } = TASK_ART[task];
  const BadgeArt = isDone ? FilledBadgeArt : EmptyBadgeArt;
  return (
    <Animated.View
      accessible
      role='img'
      aria-label={t(isDone ? 'miniGames.filledBadge' : 'miniGames.emptyBadge', {
        task: t(`miniGames.tasks.${task}`),
      })}
      style={[styles.badge, isDone && scaleIn, isPulsing && pulse]}
    >
      {isPulsing && <View style={[styles.glow, { backgroundColor: colors.accent }]} />}
      <View style={StyleSheet.absoluteFill}>
        <BadgeArt width={BADGE_SIZE} height={BADGE_SIZE} />
      </View>
      {pieces.map((piece) => {
        const PieceArt = (isDone ? PIECE_ART : SLEEPING_PIECE_ART)[color][piece];
        return (
          <View key={piece} style={styles.piece}>
            <PieceArt width={pieceSize} height={pieceSize} />
          </View>
        );
      })}
      {isDone && (
        <View
          style={[
            styles.checkMark,
            { backgroundColor: colors.primary, borderColor: colors.onPrimary },
          ]}
        >
          <Glyph name='check' size={13} color='onPrimary' />
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  glow: { position: 'absolute', inset: -4, borderRadius: RADIUS.pill },
  piece: { marginHorizontal: -4, marginBottom: 5 },
  checkMark: {
    position: 'absolute',
    right: -5,
    bottom: 0,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
