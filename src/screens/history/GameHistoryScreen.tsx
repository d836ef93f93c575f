import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { ParentScreenLayout } from '../../components/layout/ParentScreenLayout';
import { ActiveProfileCard } from '../../components/parent/ActiveProfileCard';
import { PlayGameButton } from '../../components/parent/PlayGameButton';
import { StatusCard } from '../../components/parent/StatusCard';
import { selectActiveGameEntries } from '../../store/activeProfileSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectActiveProfile } from '../../store/profilesSlice';
import type { ScreenProps } from '../../types/navigation';
import { SPACING } from '../../ui/tokens';
import { GameListItem } from './GameListItem';

const RENDER_BATCH_SIZE = 5;
/** The visible screen, with two more above and below it. */
const RENDERED_SCREEN_COUNT = 5;

export function GameHistoryScreen({ navigation }: ScreenProps<'GameHistory'>): ReactElement {
  const { t } = useTranslation();
  const { nickname } = useAppSelector(selectActiveProfile);
  const entries = useAppSelector(selectActiveGameEntries);
  return (
    <ParentScreenLayout
      title={t('parent.games.title')}
      onBack={() => navigation.goBack()}
      isScrollable={false}
      footer={entries.length === 0 && <PlayGameButton />}
    >
      <FlatList
        data={entries}
        keyExtractor={({ gameId }) => gameId}
        renderItem={({ item }) => <GameListItem entry={item} />}
        initialNumToRender={RENDER_BATCH_SIZE}
        maxToRenderPerBatch={RENDER_BATCH_SIZE}
        windowSize={RENDERED_SCREEN_COUNT}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <ActiveProfileCard description={t('parent.gameCount', { count: entries.length })} />
        }
        ListEmptyComponent={
          <StatusCard
            pose='encouraging'
            title={t('parent.games.empty.title')}
            message={t('parent.games.empty.message', { nickname })}
          />
        }
      />
    </ParentScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.md },
});
