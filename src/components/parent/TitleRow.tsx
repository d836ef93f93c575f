import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/components/Text';
import { SPACING, type TYPOGRAPHY } from '../../ui/tokens';

interface TitleRowProps {
  title: string;
  variant: keyof typeof TYPOGRAPHY;
  children: ReactNode;
}

/** A title with `children` at the far end. They wrap below it when both do not fit. */
export function TitleRow({ title, variant, children }: TitleRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant={variant} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  title: { maxWidth: '100%' },
});
