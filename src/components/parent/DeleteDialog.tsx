import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../ui/components/ConfirmDialog';
import { Notice } from '../../ui/components/Notice';

interface DeleteDialogProps extends Omit<ComponentProps<typeof ConfirmDialog>, 'onConfirm'> {
  /** On success the deleted item unmounts, and this dialog with it. */
  onDelete: () => Promise<void>;
}

/** Stays open with an error notice when `onDelete` rejects. */
export function DeleteDialog({
  onDelete,
  children,
  ...dialogProps
}: DeleteDialogProps): ReactElement {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);

  function confirmDeletion(): void {
    onDelete().catch(() => setHasFailed(true));
  }

  return (
    <ConfirmDialog {...dialogProps} onConfirm={confirmDeletion}>
      {hasFailed ? (
        <Notice
          title={t('parent.deleteFailure.title')}
          message={t('parent.deleteFailure.message')}
        />
      ) : (
        children
      )}
    </ConfirmDialog>
  );
}
