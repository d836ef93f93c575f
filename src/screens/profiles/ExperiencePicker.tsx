import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { PIECE_ART } from '../../assets/art/pieceArt';
import { EXPERIENCES, type Experience } from '../../progress/profileDraft';
import { Glyph } from '../../ui/components/Glyph';
import { Text } from '../../ui/components/Text';
import { useColors } from '../../ui/theme';
import { RADIUS, SIZE, SPACING } from '../../ui/tokens';

interface ExperiencePickerProps {
  value: Experience;
  onChange: (experience: Experience) => void;
}

const EXPERIENCE_ART = {
  beginner: PIECE_ART.w.p,
  knowsMoves: PIECE_ART.w.n,
  playsTournaments: PIECE_ART.w.q,
};

export function ExperiencePicker({ value, onChange }: ExperiencePickerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View role='radiogroup' aria-label={t('profileForm.experience')}>
      <Text variant='caption' color='textSecondary' style={styles.question}>
        {t('profileForm.experience')}
      </Text>
      {EXPERIENCES.map((experience) => {
        const Art = EXPERIENCE_ART[experience];
        const label = t(`profileForm.experiences.${experience}`);
        return (
          <Pressable
            key={experience}
            role='radio'
            aria-label={label}
            aria-checked={experience === value}
            onPress={() => onChange(experience)}
            style={({ pressed }) => [
              styles.option,
              (pressed || experience === value) && { backgroundColor: colors.tileTeal },
            ]}
          >
            <Art width={36} height={36} />
            <Text variant='label' style={styles.label}>
              {label}
            </Text>
            {experience === value && <Glyph name='check' size={20} />}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { marginBottom: SPACING.sm },
  option: {
    minHeight: SIZE.adultTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.control,
  },
  label: { flex: 1 },
});
