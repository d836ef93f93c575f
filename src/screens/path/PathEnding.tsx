import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FilledStar from '../../assets/art/icons/star-filled.svg';
import { LAND_ART } from '../../assets/art/landArt';
import castleLandscape from '../../assets/art/scenery/castle-landscape.webp';
import { CelebrationLayout } from '../../components/rewards/CelebrationLayout';
import { RewardArt } from '../../components/rewards/RewardArt';
import { PATH_NODES } from '../../curriculum/path';
import { getReward } from '../../curriculum/rewards';
import { useAdventureProgress } from '../../hooks/useAdventureProgress';
import { useNarration } from '../../hooks/useNarration';
import { useSafeAreaSize } from '../../hooks/useSafeAreaSize';
import { getRewardSource } from '../../progress/rewards';
import { MAX_STARS } from '../../progress/stars';
import { endingPresented } from '../../store/adventureSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActiveProfile } from '../../store/profilesSlice';
import { Card } from '../../ui/components/Card';
import { IconButton } from '../../ui/components/IconButton';
import { Text } from '../../ui/components/Text';
import { SPACING } from '../../ui/tokens';

const REWARD_SIZE = 52;
const STAR_SIZE = 36;

export function PathEnding(): ReactElement {
  const { t } = useTranslation();
  const { isLandscape } = useSafeAreaSize();
  const dispatch = useAppDispatch();
  const { id: profileId } = useAppSelector(selectActiveProfile);
  const { completedNodes, ownedRewards } = useAdventureProgress();
  const narration = useNarration({
    lines: ['path.ending.arrival', 'path.ending.praise', 'result.continue'],
    promptLines: ['result.continue'],
  });

  const starCount = completedNodes.reduce((total, { stars }) => total + stars, 0);
  const landRewards = ownedRewards.filter(
    ({ rewardId }) => getRewardSource(rewardId).kind === 'land',
  );
  const closeEnding = (): void => {
    dispatch(endingPresented({ profileId }));
  };

  return (
    <CelebrationLayout
      narration={narration}
      scenery={isLandscape ? castleLandscape : LAND_ART[5]}
      onBack={closeEnding}
    >
      <Card>
        <Text role='heading' variant='heading' align='center' maxFontSizeMultiplier={1.2}>
          {t('adventure.path.endingTitle')}
        </Text>
        <View style={styles.row}>
          {landRewards.map(({ rewardId }) => (
            <RewardArt
              key={rewardId}
              reward={getReward(rewardId)}
              width={REWARD_SIZE}
              height={REWARD_SIZE}
            />
          ))}
        </View>
        <View accessible aria-label={t('common.stars', { count: starCount })} style={styles.row}>
          <FilledStar width={STAR_SIZE} height={STAR_SIZE} />
          <Text variant='title' maxFontSizeMultiplier={1.2}>
            {t('adventure.path.starTotal', {
              starCount,
              maxStarCount: PATH_NODES.length * MAX_STARS,
            })}
          </Text>
        </View>
      </Card>
      <IconButton glyph='next' tone='primary' label={t('common.continue')} onPress={closeEnding} />
    </CelebrationLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
