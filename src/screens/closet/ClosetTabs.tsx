import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import CapesArt from '../../assets/art/icons/closet-capes.svg';
import { RewardArt } from '../../components/rewards/RewardArt';
import { getReward } from '../../curriculum/rewards';
import { REWARD_KINDS, type RewardKind } from '../../types/coach';
import { useColors } from '../../ui/theme';
import { RADIUS, SIZE, SPACING } from '../../ui/tokens';

interface ClosetTabsProps {
  selectedKind: RewardKind;
  onSelect: (kind: RewardKind) => void;
}

const TAB_ART: Record<RewardKind, ReactElement> = {
  hat: <RewardArt reward={getReward('crown')} width={84} height={52} />,
  cape: <CapesArt width={60} height={60} />,
  friend: <RewardArt reward={getReward('fox')} width={54} height={54} />,
};

export function ClosetTabs({ selectedKind, onSelect }: ClosetTabsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View role='tablist' style={[styles.track, { backgroundColor: colors.surfaceInset }]}>
      {REWARD_KINDS.map((kind) => (
        <Pressable
          key={kind}
          role='tab'
          aria-label={t(`adventure.closet.tabs.${kind}`)}
          aria-selected={kind === selectedKind}
          onPress={() => onSelect(kind)}
          style={({ pressed }) => [
            styles.tab,
            pressed && { backgroundColor: colors.surfaceInsetEdge },
            kind === selectedKind && { backgroundColor: colors.primary },
          ]}
        >
          {TAB_ART[kind]}
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    marginHorizontal: SPACING.screenMargin,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  tab: {
    flex: 1,
    height: SIZE.childTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
