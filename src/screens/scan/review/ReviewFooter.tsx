import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_PLY_COUNT } from '../../../chess/parsePgn';
import { getMoveNumber } from '../../../chess/pgn/mainLine';
import { listMoveStatuses } from '../../../scoresheet/scanReview';
import { Button } from '../../../ui/components/Button';
import { IconButton } from '../../../ui/components/IconButton';
import { EDGE_WIDTH, SIZE, SPACING } from '../../../ui/tokens';
import type { ReviewSession } from './useScanReview';

interface ReviewFooterProps extends ReviewSession {
  onSave: () => void;
}

export function ReviewFooter({
  review,
  decodingStatus,
  undoEdit,
  onSave,
}: ReviewFooterProps): ReactElement {
  const { t } = useTranslation();

  function getBlockedLabel(): string | null {
    const illegalIndex = listMoveStatuses(review).indexOf('illegal');
    if (illegalIndex >= 0) {
      return t('scan.review.fixToSave', { moveNumber: getMoveNumber(illegalIndex + 1) });
    }
    return review.moves.length > MAX_PLY_COUNT
      ? t('scan.review.shortenToSave', { moveNumber: getMoveNumber(MAX_PLY_COUNT) })
      : null;
  }
  const blockedLabel = getBlockedLabel();

  return (
    <View style={styles.row}>
      {undoEdit && (
        <IconButton
          glyph='retry'
          label={t('scan.review.undo')}
          size={SIZE.adultButton - EDGE_WIDTH.card}
          onPress={undoEdit}
        />
      )}
      <Button
        glyph={blockedLabel ? 'lock' : undefined}
        label={blockedLabel ?? t('common.save')}
        disabled={blockedLabel !== null || decodingStatus === 'pending'}
        onPress={onSave}
        style={styles.saveButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  saveButton: { flex: 1 },
});
