import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import resultScenery from '../../assets/art/scenery/result.webp';
import { CelebrationLayout } from '../../components/rewards/CelebrationLayout';
import { RewardOffer } from '../../components/rewards/RewardOffer';
import { useSafeAreaSize } from '../../hooks/useSafeAreaSize';
import type { ScreenProps } from '../../types/navigation';
import { Card } from '../../ui/components/Card';
import { IconButton } from '../../ui/components/IconButton';
import { Text } from '../../ui/components/Text';
import { SIZE, SPACING } from '../../ui/tokens';
import { useResult } from './useResult';

const MIN_REGULAR_HEIGHT = 720;
const COMPACT_METRICS = {
  buttonSize: SIZE.childTarget,
  artHeight: 96,
  textVariant: 'title',
} as const;
const REGULAR_METRICS = { buttonSize: 76, artHeight: 124, textVariant: 'heading' } as const;

export function ResultScreen({ navigation, route }: ScreenProps<'Result'>): ReactElement {
  const { t } = useTranslation();
  const { stars, retryRoute } = route.params;
  const { height } = useSafeAreaSize();
  const { narration, praiseText, newRewardId, openReplay, showNextRewardOrLeave } = useResult({
    navigation,
    route,
  });
  const { buttonSize, artHeight, textVariant } =
    height < MIN_REGULAR_HEIGHT ? COMPACT_METRICS : REGULAR_METRICS;
  return (
    <CelebrationLayout
      narration={narration}
      scenery={resultScenery}
      starCount={stars}
      onBack={() => navigation.goBack()}
    >
      {(praiseText !== null || newRewardId) && (
        <Card faceStyle={styles.card}>
          {praiseText !== null && (
            <Text variant={textVariant} align='center' maxFontSizeMultiplier={1.2}>
              {praiseText}
            </Text>
          )}
          {newRewardId && (
            <RewardOffer
              key={newRewardId}
              rewardId={newRewardId}
              narration={narration}
              artHeight={artHeight}
            />
          )}
        </Card>
      )}
      <View style={styles.buttons}>
        {retryRoute && (
          <IconButton
            glyph='retry'
            label={t('adventure.result.playAgain')}
            size={buttonSize}
            onPress={() => navigation.replace(...retryRoute)}
          />
        )}
        {openReplay && (
          <IconButton
            glyph='replay'
            label={t('adventure.result.replay')}
            size={buttonSize}
            onPress={openReplay}
          />
        )}
        <IconButton
          glyph='next'
          tone='primary'
          label={t('common.continue')}
          size={buttonSize}
          onPress={showNextRewardOrLeave}
          style={styles.continueButton}
        />
      </View>
    </CelebrationLayout>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.sm },
  buttons: { flexDirection: 'row', gap: SPACING.md },
  continueButton: { flex: 1 },
});
