import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewEdit } from '../../../scoresheet/reviewEdits';
import type { ScanReview } from '../../../scoresheet/scanReview';
import { ListCard } from '../../../ui/components/ListCard';
import { ListRow } from '../../../ui/components/ListRow';

interface ListEditRowsProps {
  review: ScanReview;
  index: number;
  onEdit: (edit: ReviewEdit) => void;
  onInsert: () => void;
}

/** The edits that change the length of the list. None of them leaves it empty. */
export function ListEditRows({
  review: { moves },
  index,
  onEdit,
  onInsert,
}: ListEditRowsProps): ReactElement {
  const { t } = useTranslation();
  const isLegal = moves[index].legalMove !== null;
  const truncateIndex = isLegal ? index + 1 : index;

  return (
    <ListCard>
      <ListRow
        glyph='plus'
        tone='green'
        title={t('scan.editor.insert.title')}
        description={t('scan.editor.insert.description')}
        onPress={onInsert}
      />
      {moves.length > 1 && (
        <ListRow
          glyph='trash'
          tone='pink'
          title={t('scan.editor.delete.title')}
          description={t('scan.editor.delete.description')}
          onPress={() => onEdit({ kind: 'delete', index })}
        />
      )}
      {truncateIndex > 0 && truncateIndex < moves.length && (
        <ListRow
          glyph='flag'
          tone='purple'
          title={t('scan.editor.truncate.title')}
          description={t(
            isLegal ? 'scan.editor.truncate.afterMove' : 'scan.editor.truncate.fromMove',
          )}
          onPress={() => onEdit({ kind: 'truncate', index: truncateIndex })}
        />
      )}
    </ListCard>
  );
}
