import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { TONES, useColors, type Tone } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

interface SpeechBubbleProps {
  text: string;
  tone?: Tone;
  /** The side on which the coach stands. */
  tail?: 'left' | 'bottom';
  textVariant?: 'label' | 'title' | 'heading';
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing when captions are switched off. Text that does not fit scrolls. */
export function SpeechBubble({
  text,
  tone = 'surface',
  tail = 'left',
  textVariant = 'title',
  style,
}: SpeechBubbleProps): ReactElement | null {
  const colors = useColors();
  const { captionsEnabled } = useAppSelector(selectSettings);
  if (!captionsEnabled || text === '') {
    return null;
  }
  return (
    <Card tone={tone} style={style} faceStyle={styles.face}>
      <View
        style={[
          styles.tail,
          tail === 'left' ? styles.leftTail : styles.bottomTail,
          { backgroundColor: colors[TONES[tone].face] },
        ]}
      />
      <ScrollView key={text} alwaysBounceVertical={false} style={styles.textArea}>
        <Text
          variant={textVariant}
          align={tail === 'left' ? 'left' : 'center'}
          maxFontSizeMultiplier={1}
        >
          {text}
        </Text>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  face: { justifyContent: 'center', gap: 0, paddingVertical: SPACING.sm, paddingHorizontal: 14 },
  textArea: { flexGrow: 0 },
  tail: {
    position: 'absolute',
    width: 20,
    height: 20,
    borderRadius: 3,
    transform: [{ rotate: '45deg' }],
  },
  leftTail: { left: -7, top: '50%', marginTop: -4 },
  bottomTail: { bottom: -10, left: '48%' },
});
