import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMoveNumber } from '../../../chess/pgn/mainLine';
import { BoardThumbnail } from '../../../components/board/BoardThumbnail';
import { useSafeAreaSize } from '../../../hooks/useSafeAreaSize';
import {
  findIndexToReview,
  getLastKnownFen,
  listMoveStatuses,
} from '../../../scoresheet/scanReview';
import { suggestMoves } from '../../../scoresheet/suggestMoves';
import { Button } from '../../../ui/components/Button';
import { Card } from '../../../ui/components/Card';
import { Text } from '../../../ui/components/Text';
import { SIZE, SPACING } from '../../../ui/tokens';
import { describeMove, describeMoveError } from './describeMove';
import type { ReviewSession } from './useScanReview';

interface SelectedMoveCardProps extends ReviewSession {
  onChangeMove: () => void;
}

const BOARD_FRACTIONS = { width: 0.48, height: 0.225 };

/** The position of the selected move, what the move means, and its likeliest fix. */
export function SelectedMoveCard({
  review,
  selectedIndex: index,
  decodingStatus,
  selectMove,
  applyEdit,
  onChangeMove,
}: SelectedMoveCardProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useSafeAreaSize();
  const move = review.moves[index];
  const status = listMoveStatuses(review)[index];
  const fen = getLastKnownFen(review, index);
  const likeliestMove = useMemo(
    () => (status === 'illegal' ? suggestMoves(fen, move).at(0) : move.legalMove),
    [status, fen, move],
  );
  const indexToReview = findIndexToReview(review);
  const moveToReview = { moveNumber: getMoveNumber(indexToReview + 1) };

  function getDescription(): string {
    if (!likeliestMove) {
      return status === 'illegal'
        ? t('scan.review.gameOver')
        : t('scan.review.unreachable', moveToReview);
    }
    const description = describeMove(t, likeliestMove);
    return status === 'illegal'
      ? t('scan.review.suggestion', { cause: describeMoveError(t, fen, move.text), description })
      : description;
  }

  function getMainAction(): { label: string; onPress: () => void } {
    if (status === 'unreachable') {
      return {
        label: t('scan.review.goToMove', moveToReview),
        onPress: () => selectMove(indexToReview),
      };
    }
    if (!likeliestMove) {
      return {
        label: t('scan.editor.truncate.title'),
        onPress: () => applyEdit({ kind: 'truncate', index }),
      };
    }
    const { san } = likeliestMove;
    return {
      label: t(status === 'illegal' ? 'scan.review.useMove' : 'scan.review.confirmMove', { san }),
      onPress: () => applyEdit({ kind: 'replace', index, san }),
    };
  }

  return (
    <Card faceStyle={styles.face}>
      <View style={styles.row}>
        <BoardThumbnail
          fen={fen}
          size={Math.min(width * BOARD_FRACTIONS.width, height * BOARD_FRACTIONS.height)}
          marks={{ arrows: likeliestMove ? [{ ...likeliestMove, kind: 'suggestion' }] : [] }}
        />
        <View aria-live='polite' style={styles.text}>
          <Text variant='label' color={status === 'illegal' ? 'danger' : 'textPrimary'}>
            {t(`scan.review.headings.${status}`, { moveNumber: getMoveNumber(index + 1) })}
          </Text>
          <Text variant='caption' color='textSecondary'>
            {getDescription()}
          </Text>
          {decodingStatus === 'failed' && status !== 'illegal' && (
            <Text variant='caption'>{t('scan.review.decodingFailed')}</Text>
          )}
        </View>
      </View>
      {decodingStatus === 'pending' ? (
        <Button
          isBusy
          tone='inset'
          label={t('scan.review.decoding')}
          onPress={onChangeMove}
          style={styles.button}
        />
      ) : (
        <View style={styles.buttons}>
          {status !== 'unreachable' && (
            <Button
              glyph='edit'
              tone='inset'
              label={t('scan.review.changeMove')}
              onPress={onChangeMove}
              style={styles.button}
            />
          )}
          {status !== 'accepted' && <Button {...getMainAction()} style={styles.button} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  face: { padding: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xs, justifyContent: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minHeight: SIZE.adultTarget },
});
