import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { PlayableBoard } from '../../components/board/PlayableBoard';
import { ActivityLayout } from '../../components/layout/ActivityLayout';
import type { GameResult } from '../../types/game';
import type { LiveGame } from '../../types/liveGame';
import { Glyph } from '../../ui/components/Glyph';
import { useColors } from '../../ui/theme';
import { DURATION_MS, RADIUS, SIZE, SPACING } from '../../ui/tokens';
import { OpponentStrip } from './OpponentStrip';
import { useLiveGame } from './useLiveGame';

interface LiveGameActivityProps {
  game: LiveGame;
  onBack: () => void;
  onResign: () => void;
  onFinish: (result: GameResult) => void;
}

export function LiveGameActivity({
  game,
  onBack,
  onResign,
  onFinish,
}: LiveGameActivityProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { board, narration, pose, sendEvent } = useLiveGame(game, onFinish);
  return (
    <ActivityLayout
      narration={narration}
      pose={pose}
      bigIdeaId={game.bigIdeaId}
      onBack={onBack}
      headerCenter={
        <Pressable
          role='button'
          aria-label={t('game.resign.button')}
          onPress={onResign}
          style={styles.resignTarget}
        >
          {({ pressed }) => (
            <View
              style={[
                styles.resignFlag,
                { backgroundColor: pressed ? colors.surfaceInset : colors.surface },
              ]}
            >
              <Glyph name='flag' size={18} color='textSecondary' />
            </View>
          )}
        </Pressable>
      }
      // Captured material is the score of that game, so the trays get room even on a small phone.
      banner={game.winCondition.kind === 'material' && <View />}
      renderOpponent={(freeHeight) => <OpponentStrip game={game} freeHeight={freeHeight} />}
      renderBoard={(size) => (
        <PlayableBoard
          {...board}
          size={size}
          slideDurationMs={
            game.turn.phase === 'analyzingMove' ? DURATION_MS.slide : DURATION_MS.slowSlide
          }
          onMove={(move) => sendEvent({ type: 'moveAttempted', move })}
          onSquareTap={(square) => sendEvent({ type: 'squareTapped', square })}
          onSpeak={narration.playLines}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  resignTarget: {
    width: SIZE.childTarget,
    height: SIZE.childTarget,
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    paddingRight: SPACING.sm,
  },
  resignFlag: { padding: SPACING.sm, borderRadius: RADIUS.pill },
});
