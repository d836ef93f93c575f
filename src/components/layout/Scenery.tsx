import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useColors } from '../../ui/theme';

interface SceneryProps {
  source: number;
}

/** Fills its parent with a painted background, tinted to dusk in dark mode. */
export function Scenery({ source }: SceneryProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Image source={source} resizeMode='cover' fadeDuration={0} style={styles.image} />
      <View
        style={[StyleSheet.absoluteFill, styles.tint, { backgroundColor: colors.sceneryTint }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  tint: { mixBlendMode: 'multiply' },
  image: { width: '100%', height: '100%' },
});
