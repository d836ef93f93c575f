import { format } from 'date-fns/format';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseStoredPgn } from '../../chess/storedPgn';
import { BoardThumbnail } from '../../components/board/BoardThumbnail';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useSafeAreaSize } from '../../hooks/useSafeAreaSize';
import { selectActiveGameEntries } from '../../store/activeProfileSelectors';
import { loadGameRecords } from '../../store/historyThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Game } from '../../types/game';
import { Glyph } from '../../ui/components/Glyph';
import { IconButton } from '../../ui/components/IconButton';
import { RaisedPressable } from '../../ui/components/RaisedPressable';
import { useColors } from '../../ui/theme';
import { EDGE_WIDTH, RADIUS, SIZE, SPACING } from '../../ui/tokens';

interface RecentGamesProps {
  onReplay: (gameId: string) => void;
}

interface GameTileProps {
  game: Game;
  size: number;
  onPress: () => void;
}

const RECENT_GAME_COUNT = 3;

/** A game that has not been replayed yet stands out in yellow. */
function GameTile({ game, size, onPress }: GameTileProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <RaisedPressable
      label={t('replay.recentGame', { date: format(game.playedAt, 'd MMMM, HH:mm') })}
      tone={game.reviewed ? 'surface' : 'yellow'}
      radius={RADIUS.control}
      onPress={onPress}
      faceStyle={styles.tileFace}
    >
      <BoardThumbnail
        fen={parseStoredPgn(game.pgn).finalFen}
        size={size - 2 * SPACING.sm}
        orientation={game.childColor}
      />
      <View
        style={[styles.badge, { backgroundColor: colors.primary, borderColor: colors.surface }]}
      >
        <Glyph name='replay' color='onPrimary' />
      </View>
    </RaisedPressable>
  );
}

/** One row of the active child's latest games, as pictures. Renders nothing before the first game. */
export function RecentGames({ onReplay }: RecentGamesProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectActiveGameEntries);
  const records = useAsyncValue(
    useCallback(
      () => dispatch(loadGameRecords(entries.slice(0, RECENT_GAME_COUNT))),
      [dispatch, entries],
    ),
  );
  const rowWidth =
    Math.min(useSafeAreaSize().width, SIZE.maxContentWidth) - 2 * SPACING.screenMargin;
  const tileSize = (rowWidth - (RECENT_GAME_COUNT - 1) * SPACING.tileGap) / RECENT_GAME_COUNT;

  if (entries.length === 0) {
    return null;
  }
  return (
    <View style={[styles.row, { height: tileSize + EDGE_WIDTH.tile }]}>
      {records.status === 'failed' && (
        <IconButton glyph='retry' label={t('common.retry')} onPress={records.retry} />
      )}
      {records.status === 'loaded' &&
        records.value.map(({ game }) => (
          <GameTile key={game.id} game={game} size={tileSize} onPress={() => onReplay(game.id)} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tileGap,
  },
  tileFace: { padding: SPACING.sm },
  badge: {
    position: 'absolute',
    right: 2,
    bottom: 2,
    padding: 5,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
