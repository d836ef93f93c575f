import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseStoredPgn } from '../../chess/storedPgn';
import { BoardThumbnail } from '../../components/board/BoardThumbnail';
import { DeleteDialog } from '../../components/parent/DeleteDialog';
import { ItemActions } from '../../components/parent/ItemActions';
import { MediaRow } from '../../components/parent/MediaRow';
import { SkeletonCard } from '../../components/parent/SkeletonCard';
import { useCardLayout } from '../../components/parent/useCardLayout';
import { useGameRecord } from '../../hooks/useGameRecord';
import type { GameEntry } from '../../store/gameStorage';
import { deleteGame } from '../../store/historyThunks';
import { useAppDispatch } from '../../store/hooks';
import { Card } from '../../ui/components/Card';
import { Notice } from '../../ui/components/Notice';
import { GameSummary } from './GameSummary';

interface GameListItemProps {
  entry: GameEntry;
}

const BOARD_WIDTH_RATIO = 0.36;
const MAX_BOARD_SIZE = 132;

/** Loads its own record, so the list reads only the games that it has mounted. */
export const GameListItem = memo(function GameListItem({ entry }: GameListItemProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const boardSize = Math.min(useCardLayout().contentWidth * BOARD_WIDTH_RATIO, MAX_BOARD_SIZE);
  const record = useGameRecord(entry.gameId);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  if (record.status === 'loading') {
    return <SkeletonCard imageSize={boardSize} />;
  }
  const date = format(entry.playedAtMs, 'd MMM yyyy, HH:mm');
  const deleteProps = {
    deleteLabel: t('parent.games.deleteLabel', { date }),
    onDelete: (): void => setIsDialogOpen(true),
  };
  return (
    <Card>
      {record.status === 'failed' ? (
        <>
          <Notice title={t('parent.games.failure')} message={date} />
          <ItemActions
            {...deleteProps}
            primaryAction={{ glyph: 'retry', label: t('common.retry'), onPress: record.retry }}
          />
        </>
      ) : (
        <MediaRow
          image={
            <BoardThumbnail
              fen={parseStoredPgn(record.value.game.pgn).finalFen}
              size={boardSize}
              orientation={record.value.game.childColor}
            />
          }
        >
          <GameSummary game={record.value.game} dateText={date} />
          <ItemActions
            {...deleteProps}
            primaryAction={{
              glyph: 'replay',
              label: t('parent.games.replay'),
              accessibilityLabel: t('replay.recentGame', { date }),
              onPress: () => navigation.navigate('Replay', { gameId: entry.gameId }),
            }}
          />
        </MediaRow>
      )}
      {isDialogOpen && (
        <DeleteDialog
          title={t('parent.games.delete.title')}
          message={t('parent.games.delete.message', { date })}
          confirmLabel={t('parent.games.delete.confirm')}
          cancelLabel={t('parent.games.delete.cancel')}
          onDelete={() => dispatch(deleteGame(entry))}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </Card>
  );
});
