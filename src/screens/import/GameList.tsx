import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, StyleSheet } from 'react-native';
import { readPgnSummary } from '../../chess/pgn/summary';
import { ParentScreenLayout } from '../../components/layout/ParentScreenLayout';
import { useBackOverride } from '../../hooks/useBackOverride';
import { ListCard } from '../../ui/components/ListCard';
import { ListRow } from '../../ui/components/ListRow';
import { Text } from '../../ui/components/Text';
import { SPACING } from '../../ui/tokens';
import { describeSummary } from './describeSummary';
import { ImportErrorNotice } from './ImportErrorNotice';
import type { GameImport } from './useImportGame';

export function GameList({
  state,
  listedGameTexts,
  chooseGame,
  closeGameList,
}: GameImport): ReactElement {
  const { t } = useTranslation();
  useBackOverride(closeGameList);

  function renderGame({ item: gameText, index }: ListRenderItemInfo<string>): ReactElement {
    const summary = readPgnSummary(gameText);
    const { white, black, event, movetextPreview } = summary;
    const unknownPlayer = t('importGame.list.unknownPlayer');
    const title =
      white || black
        ? t('importGame.list.players', {
            white: white ?? unknownPlayer,
            black: black ?? unknownPlayer,
          })
        : t('importGame.list.gameNumber', { number: index + 1 });
    return (
      <ListCard>
        <ListRow
          glyph='game'
          tone='yellow'
          title={title}
          description={describeSummary(t, summary, event) || movetextPreview}
          onPress={() => chooseGame(gameText)}
        />
      </ListCard>
    );
  }

  return (
    <ParentScreenLayout
      title={t('importGame.list.title')}
      onBack={closeGameList}
      isScrollable={false}
      footer={state.phase === 'failed' && <ImportErrorNotice error={state.error} />}
    >
      <Text color='textSecondary' align='center'>
        {t('importGame.list.count', { count: listedGameTexts?.length })}
      </Text>
      <FlatList
        data={listedGameTexts}
        renderItem={renderGame}
        contentContainerStyle={styles.list}
      />
    </ParentScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
