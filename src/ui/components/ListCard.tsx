import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme';
import { SPACING } from '../tokens';
import { Card } from './Card';

interface ListCardProps {
  children: ReactNode;
}

/** Groups rows in one card, with a divider between them. */
export function ListCard({ children }: ListCardProps): ReactElement {
  const colors = useColors();
  return (
    <Card faceStyle={styles.face}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  face: { padding: 0, gap: 0, overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: SPACING.md },
});
