import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import ThinkingBadgeArt from '../../assets/art/icons/big-idea-badge.svg';
import { SpeakingCoach } from '../../components/coach/SpeakingCoach';
import { ChildScreenLayout } from '../../components/layout/ChildScreenLayout';
import { MeadowScenery } from '../../components/layout/MeadowScenery';
import { OpponentPortrait } from '../../components/OpponentPortrait';
import { getFixedLine } from '../../curriculum/speechLines';
import { useFeedback } from '../../hooks/useFeedback';
import { useNarration } from '../../hooks/useNarration';
import type { ScreenProps } from '../../types/navigation';
import { useAnimation } from '../../ui/animations';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { IconButton } from '../../ui/components/IconButton';
import { MeasuredView } from '../../ui/components/MeasuredView';
import { Text } from '../../ui/components/Text';
import { CENTERED_COLUMN, DURATION_MS, SPACING } from '../../ui/tokens';

const MAX_BADGE_COUNT = 4;
const BADGE_SIZE = 68;
const ACTION_SIZE = 80;
const COACH_WIDTH_FRACTION = 0.7;
const OPPONENT_HEIGHT_FRACTION = 0.34;

function ThinkingBadge({ index }: { index: number }): ReactElement {
  const scaleIn = useAnimation('scaleIn', index * DURATION_MS.fade);
  return (
    <Animated.View style={scaleIn}>
      <ThinkingBadgeArt width={BADGE_SIZE} height={BADGE_SIZE} />
    </Animated.View>
  );
}

export function GameOverScreen({ navigation, route }: ScreenProps<'GameOver'>): ReactElement {
  const { t } = useTranslation();
  const { gameId, result, engineLevel, praiseLineId, badgeCount } = route.params;
  const narration = useNarration({ lines: [praiseLineId, 'game.whatNext'] });
  const playFeedback = useFeedback();
  useEffect(() => playFeedback('star'), [playFeedback]);

  return (
    <ChildScreenLayout narration={narration} background={<MeadowScenery />}>
      <View style={styles.content}>
        <MeasuredView style={styles.stage} contentStyle={styles.characters}>
          {({ width, height }) => (
            <>
              <SpeakingCoach
                narration={narration}
                pose={result === 'win' ? 'cheering' : 'encouraging'}
                maxHeight={height}
                maxWidth={width * COACH_WIDTH_FRACTION}
              />
              <OpponentPortrait level={engineLevel} height={width * OPPONENT_HEIGHT_FRACTION} />
            </>
          )}
        </MeasuredView>
        <Card>
          <Text role='heading' variant='display' align='center' maxFontSizeMultiplier={1.2}>
            {t(`game.results.${result}`)}
          </Text>
          <View aria-hidden style={styles.badges}>
            {Array.from({ length: Math.min(badgeCount, MAX_BADGE_COUNT) }, (_, index) => (
              <ThinkingBadge key={index} index={index} />
            ))}
          </View>
          <Text variant='title' align='center' maxFontSizeMultiplier={1.2}>
            {getFixedLine(praiseLineId).text}
          </Text>
        </Card>
        <View style={styles.actions}>
          <IconButton
            glyph='home'
            size={ACTION_SIZE}
            label={t('common.home')}
            onPress={() => navigation.popTo('Home')}
          />
          <Button
            glyph='replay'
            label={t('game.replay')}
            onPress={() => navigation.navigate('Replay', { gameId })}
            style={styles.replayButton}
          />
          <IconButton
            glyph='retry'
            tone='accent'
            size={ACTION_SIZE}
            label={t('game.playAgain')}
            onPress={() => navigation.replace('LiveGame', { nodeId: null })}
          />
        </View>
      </View>
    </ChildScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    ...CENTERED_COLUMN,
    paddingHorizontal: SPACING.screenMargin,
    paddingBottom: SPACING.xl,
  },
  // The characters stand on the card's top edge.
  stage: { zIndex: 1, marginTop: -SPACING.xxl, marginBottom: -SPACING.sm },
  characters: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  badges: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs },
  actions: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.xl },
  replayButton: { flex: 1 },
});
