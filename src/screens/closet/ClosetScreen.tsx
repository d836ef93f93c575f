import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import closetScenery from '../../assets/art/scenery/closet.webp';
import { SpeakingCoach } from '../../components/coach/SpeakingCoach';
import { ChildScreenLayout } from '../../components/layout/ChildScreenLayout';
import { Scenery } from '../../components/layout/Scenery';
import type { ScreenProps } from '../../types/navigation';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { calculateClosetMetrics } from './calculateClosetMetrics';
import { ClosetTabs } from './ClosetTabs';
import { ClosetTile } from './ClosetTile';
import { UnlockHint } from './UnlockHint';
import { useCloset } from './useCloset';

export function ClosetScreen({ navigation }: ScreenProps<'Closet'>): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const metrics = calculateClosetMetrics(useSafeAreaFrame(), insets);
  const { narration, selectedKind, items, explainedSource, selectKind, pressReward } = useCloset();
  const hasEquippedReward = items.some((item) => item.ownedReward?.equipped);
  const sheetColor = { backgroundColor: colors.background };
  return (
    <ChildScreenLayout
      narration={narration}
      onBack={() => navigation.goBack()}
      background={
        <>
          <View style={[styles.scenery, metrics.sceneryFrame]}>
            <Scenery source={closetScenery} />
          </View>
          {/* Continues the sheet outside the safe area, and behind the header in landscape. */}
          <View
            style={[
              styles.sheetExtension,
              sheetColor,
              metrics.isLandscape
                ? { top: 0, width: metrics.sheetSize.width + insets.right }
                : { left: 0, height: insets.bottom },
            ]}
          />
        </>
      }
    >
      <View style={[styles.content, metrics.isLandscape && styles.landscapeContent]}>
        <View style={[styles.room, { paddingBottom: metrics.floorHeight }]}>
          <SpeakingCoach
            narration={narration}
            pose={hasEquippedReward ? 'encouraging' : undefined}
            maxHeight={metrics.coachHeight}
            maxWidth={metrics.coachMaxWidth}
          />
          {explainedSource && <UnlockHint source={explainedSource} caption={narration.caption} />}
        </View>
        <View style={[styles.sheet, sheetColor, metrics.sheetSize]}>
          <ClosetTabs selectedKind={selectedKind} onSelect={selectKind} />
          <ScrollView
            key={selectedKind}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={styles.grid}
          >
            {items.map((item) => (
              <ClosetTile
                key={item.reward.id}
                {...item}
                size={metrics.tileSize}
                onPress={() => pressReward(item.reward.id)}
              />
            ))}
          </ScrollView>
        </View>
      </View>
    </ChildScreenLayout>
  );
}

const styles = StyleSheet.create({
  scenery: { position: 'absolute' },
  sheetExtension: { position: 'absolute', right: 0, bottom: 0 },
  content: { flex: 1 },
  landscapeContent: { flexDirection: 'row' },
  room: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADIUS.tile,
    borderTopRightRadius: RADIUS.tile,
  },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.tileGap,
    paddingHorizontal: SPACING.screenMargin,
    paddingBottom: SPACING.lg,
  },
});
