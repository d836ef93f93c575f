import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import splashImage from '../../assets/app/splash.png';
import { useColors } from '../../ui/theme';

/** Continues the native splash screen while the fonts and the stored data load. */
export function SplashView(): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <Image source={splashImage} fadeDuration={0} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  image: { width: 200, height: 200 },
});
