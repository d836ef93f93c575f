import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown above the title. */
  children?: ReactNode;
}

/** Asks before a destructive action. Cancelling is the prominent choice. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog onDismiss={onCancel}>
      {children}
      <Text role='heading' variant='heading' align='center'>
        {title}
      </Text>
      <Text color='textSecondary' align='center'>
        {message}
      </Text>
      <Button label={cancelLabel} onPress={onCancel} />
      <Button glyph='trash' tone='danger' label={confirmLabel} onPress={onConfirm} />
    </Dialog>
  );
}
