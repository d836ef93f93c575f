import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../ui/tokens';
import { useCardLayout } from './useCardLayout';

interface MediaRowProps {
  image: ReactNode;
  imageSide?: 'left' | 'right';
  children: ReactNode;
}

/** Puts `image` beside `children`, or above them when the text is large. */
export function MediaRow({ image, imageSide = 'left', children }: MediaRowProps): ReactElement {
  const { isStacked } = useCardLayout();
  const rowDirection = imageSide === 'left' ? 'row' : 'row-reverse';
  return (
    <View style={[styles.container, { flexDirection: isStacked ? 'column' : rowDirection }]}>
      {image}
      <View style={[styles.content, isStacked ? styles.stackedContent : styles.sideContent]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', alignItems: 'center', gap: SPACING.md },
  content: { gap: SPACING.xs },
  sideContent: { flex: 1 },
  stackedContent: { alignSelf: 'stretch' },
});
