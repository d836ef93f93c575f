import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OpponentPortrait } from '../../components/OpponentPortrait';
import { MAX_LEVEL, MIN_LEVEL } from '../../types/profile';
import { IconButton } from '../../ui/components/IconButton';
import { Text } from '../../ui/components/Text';
import { SIZE } from '../../ui/tokens';

interface LevelStepperProps {
  level: number;
  onChange: (level: number) => void;
}

export function LevelStepper({ level, onChange }: LevelStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        glyph='minus'
        tone='inset'
        size={SIZE.adultTarget}
        label={t('profileForm.lowerLevel')}
        disabled={level === MIN_LEVEL}
        onPress={() => onChange(level - 1)}
      />
      <View style={styles.value}>
        <OpponentPortrait level={level} height={76} />
        <View aria-live='polite'>
          <Text variant='button'>{t('profileForm.levelValue', { level })}</Text>
          <Text variant='caption' color='textSecondary'>
            {t('profileForm.levelMaximum', { maximum: MAX_LEVEL })}
          </Text>
        </View>
      </View>
      <IconButton
        glyph='plus'
        tone='inset'
        size={SIZE.adultTarget}
        label={t('profileForm.higherLevel')}
        disabled={level === MAX_LEVEL}
        onPress={() => onChange(level + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
