import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import PathArt from '../../assets/art/icons/home-path.svg';
import { LANDS } from '../../curriculum/lands';
import type { LandNumber } from '../../types/adventure';
import { useAnimation } from '../../ui/animations';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { SPACING } from '../../ui/tokens';

interface LandWelcomeProps {
  land: LandNumber;
}

const ART_SIZE = 56;

export function LandWelcome({ land }: LandWelcomeProps): ReactElement {
  const scaleIn = useAnimation('scaleIn');
  return (
    <View style={styles.container}>
      <Animated.View style={scaleIn}>
        <Card faceStyle={styles.face}>
          <PathArt width={ART_SIZE} height={ART_SIZE} />
          <View style={styles.texts}>
            <Text role='heading' variant='heading' maxFontSizeMultiplier={1.2}>
              {LANDS[land].name}
            </Text>
            <Text color='textSecondary' maxFontSizeMultiplier={1.2}>
              {LANDS[land].goal}
            </Text>
          </View>
        </Card>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', padding: SPACING.sm, pointerEvents: 'none' },
  face: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  texts: { flexShrink: 1 },
});
