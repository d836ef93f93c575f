import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { ScanResponse } from '../../../../contract/scan';
import { ParentScreenLayout } from '../../../components/layout/ParentScreenLayout';
import { SaveGameDialog } from '../../../components/saveGame/SaveGameDialog';
import { useBackOverride } from '../../../hooks/useBackOverride';
import { convertToValidatedGame } from '../../../scoresheet/scanReview';
import type { SaveOutcome } from '../../../store/saveExternalGame';
import { ConfirmDialog } from '../../../ui/components/ConfirmDialog';
import { IconButton } from '../../../ui/components/IconButton';
import { SIZE, SPACING } from '../../../ui/tokens';
import type { PreparedPhoto } from '../useScanScoresheet';
import { HandwrittenCell } from './HandwrittenCell';
import { type EditTarget, MoveEditor } from './MoveEditor';
import { MoveTable } from './MoveTable';
import { ReviewFooter } from './ReviewFooter';
import { SelectedMoveCard } from './SelectedMoveCard';
import { useScanReview } from './useScanReview';

interface ReviewViewProps {
  photo: PreparedPhoto;
  response: ScanResponse;
  onSaved: (outcome: SaveOutcome) => void;
  onDiscard: () => void;
}

export function ReviewView({ photo, response, onSaved, onDiscard }: ReviewViewProps): ReactElement {
  const { t } = useTranslation();
  const session = useScanReview(photo, response);
  const { review, selectedIndex, decodingStatus } = session;
  const [editTarget, setEditTarget] = useState<EditTarget | null>(null);
  const [openDialog, setOpenDialog] = useState<'save' | 'discard' | null>(null);
  const game = decodingStatus === 'pending' ? null : convertToValidatedGame(review);
  const { detail, legalMove } = review.moves[selectedIndex];
  const cellProps = {
    photo,
    rectangle: detail?.rectangle,
    rotationDegrees: response.rotationDegrees,
    isIllegal: legalMove === null,
  };

  const handleBack = (): void => (editTarget ? setEditTarget(null) : setOpenDialog('discard'));
  useBackOverride(handleBack);

  if (editTarget) {
    return (
      <MoveEditor
        key={editTarget.kind}
        review={review}
        target={editTarget}
        handwrittenCell={<HandwrittenCell {...cellProps} />}
        onEdit={(edit) => {
          session.applyEdit(edit);
          setEditTarget(null);
        }}
        onInsert={() => setEditTarget({ ...editTarget, kind: 'insert' })}
        onBack={handleBack}
      />
    );
  }

  return (
    <ParentScreenLayout
      title={t('scan.review.title')}
      onBack={handleBack}
      isScrollable={false}
      footer={<ReviewFooter {...session} onSave={() => setOpenDialog('save')} />}
    >
      <ScrollView
        bounces={false}
        style={styles.details}
        contentContainerStyle={styles.detailsContent}
      >
        <HandwrittenCell
          {...cellProps}
          trailing={
            <IconButton
              glyph='camera'
              label={t('scan.newPhoto')}
              size={SIZE.adultTarget}
              onPress={() => setOpenDialog('discard')}
            />
          }
        />
        <SelectedMoveCard
          {...session}
          onChangeMove={() => setEditTarget({ kind: 'replace', index: selectedIndex })}
        />
      </ScrollView>
      <MoveTable
        review={review}
        selectedIndex={selectedIndex}
        onSelect={session.selectMove}
        onAppend={
          game ? () => setEditTarget({ kind: 'insert', index: review.moves.length }) : undefined
        }
      />
      {openDialog === 'save' && game && (
        <SaveGameDialog
          game={game}
          source='scanned'
          onSaved={onSaved}
          onDismiss={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'discard' && (
        <ConfirmDialog
          title={t('scan.review.discard.title')}
          message={t('scan.review.discard.message')}
          confirmLabel={t('scan.review.discard.confirm')}
          cancelLabel={t('scan.review.discard.cancel')}
          onConfirm={onDiscard}
          onCancel={() => setOpenDialog(null)}
        />
      )}
    </ParentScreenLayout>
  );
}

const styles = StyleSheet.create({
  // Scrolls only when large text leaves too little room for the table.
  details: { flexGrow: 0 },
  detailsContent: { gap: SPACING.md },
});
