import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TitleRow } from '../../components/parent/TitleRow';
import { Card } from '../../ui/components/Card';
import { Glyph } from '../../ui/components/Glyph';
import { Text } from '../../ui/components/Text';
import { useColors } from '../../ui/theme';
import { RADIUS, SIZE, SPACING } from '../../ui/tokens';

interface VolumeCardProps {
  /** 0-1. */
  volume: number;
  disabled: boolean;
  onChange: (volume: number) => void;
  onChangeEnd: () => void;
}

/** Also the minimum: only the voice switch silences the coach. */
const STEP_PERCENTAGE = 10;
const MAX_PERCENTAGE = 100;
const THUMB_SIZE = 32;

export function VolumeCard({
  volume,
  disabled,
  onChange,
  onChangeEnd,
}: VolumeCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const percentage = Math.round(volume * MAX_PERCENTAGE);
  const filledFraction = (percentage - STEP_PERCENTAGE) / (MAX_PERCENTAGE - STEP_PERCENTAGE);
  const fillColor = disabled ? colors.border : colors.primary;
  return (
    <Card faceStyle={styles.face}>
      <TitleRow title={t('parent.sound.volume')} variant='button'>
        <Text variant='caption' color='textSecondary'>
          {t('parent.percentage', { percentage })}
        </Text>
      </TitleRow>
      <View style={styles.row}>
        <Glyph name='speaker' size={26} />
        <View style={styles.control}>
          <View style={[styles.track, { backgroundColor: colors.surfaceInsetEdge }]}>
            <View
              style={[
                styles.fill,
                { width: `${filledFraction * 100}%`, backgroundColor: fillColor },
              ]}
            />
            <View
              style={[styles.thumb, { backgroundColor: colors.surface, borderColor: fillColor }]}
            />
          </View>
          {/* The native track cannot be restyled, so the slider supplies only gestures and accessibility. */}
          <Slider
            tapToSeek
            accessibilityLabel={t('parent.sound.volume')}
            disabled={disabled}
            minimumValue={STEP_PERCENTAGE}
            maximumValue={MAX_PERCENTAGE}
            step={STEP_PERCENTAGE}
            value={percentage}
            onValueChange={(value) => onChange(value / MAX_PERCENTAGE)}
            onSlidingComplete={onChangeEnd}
            minimumTrackTintColor='transparent'
            maximumTrackTintColor='transparent'
            thumbTintColor='transparent'
            thumbSize={THUMB_SIZE}
            style={styles.slider}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  face: { gap: 0, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  control: { flex: 1, justifyContent: 'center' },
  track: {
    position: 'absolute',
    left: THUMB_SIZE / 2,
    right: THUMB_SIZE / 2,
    height: 10,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
  },
  fill: { height: '100%', borderRadius: RADIUS.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderWidth: 4,
    borderRadius: RADIUS.pill,
  },
  slider: { height: SIZE.adultTarget },
});
