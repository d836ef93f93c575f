import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../ui/tokens';
import { FlatButton, type FlatButtonProps } from './FlatButton';

interface ItemActionsProps {
  primaryAction: FlatButtonProps;
  /** The accessibility label of the delete button. */
  deleteLabel: string;
  onDelete: () => void;
}

export function ItemActions({
  primaryAction,
  deleteLabel,
  onDelete,
}: ItemActionsProps): ReactElement {
  return (
    <View style={styles.row}>
      <FlatButton {...primaryAction} style={styles.primaryAction} />
      <FlatButton glyph='trash' tone='danger' accessibilityLabel={deleteLabel} onPress={onDelete} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xs },
  primaryAction: { flex: 1 },
});
