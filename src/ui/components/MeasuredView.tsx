import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface MeasuredViewProps {
  /** Sizes the view; it fills the free space by default. */
  style?: StyleProp<ViewStyle>;
  /** Lays out the content, which is centered at the bottom by default. */
  contentStyle?: StyleProp<ViewStyle>;
  children: (size: { width: number; height: number }) => ReactNode;
}

/** Passes its own size to `children`, for artwork that fills the free space. The size starts at zero. */
export function MeasuredView({ style, contentStyle, children }: MeasuredViewProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return (
    <View style={[styles.container, style]} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <View style={[StyleSheet.absoluteFill, styles.content, contentStyle]}>{children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  content: { alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
