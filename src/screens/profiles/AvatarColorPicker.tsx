import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AVATAR_COLORS, type AvatarColor } from '../../types/profile';
import { AVATAR_PALETTES } from '../../ui/avatarPalettes';
import { Glyph } from '../../ui/components/Glyph';
import { Text } from '../../ui/components/Text';
import { useColors } from '../../ui/theme';
import { RADIUS, SIZE, SPACING } from '../../ui/tokens';

interface AvatarColorPickerProps {
  value: AvatarColor;
  onChange: (avatarColor: AvatarColor) => void;
}

export function AvatarColorPicker({ value, onChange }: AvatarColorPickerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Text variant='label'>{t('profileForm.color')}</Text>
      <View role='radiogroup' aria-label={t('profileForm.color')} style={styles.options}>
        {AVATAR_COLORS.map((avatarColor) => {
          const { fill, contour } = AVATAR_PALETTES[avatarColor];
          const isSelected = avatarColor === value;
          return (
            <Pressable
              key={avatarColor}
              role='radio'
              aria-label={t(`profileForm.colors.${avatarColor}`)}
              aria-checked={isSelected}
              onPress={() => onChange(avatarColor)}
              style={({ pressed }) => [
                styles.option,
                { borderColor: isSelected || pressed ? colors.primary : colors.surface },
              ]}
            >
              <View style={[styles.swatch, { backgroundColor: fill, borderColor: contour }]}>
                {isSelected && <Glyph name='check' size={20} color='pieceBlackContour' />}
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  option: {
    width: SIZE.adultTarget,
    height: SIZE.adultTarget,
    padding: 2,
    borderWidth: 2.5,
    borderRadius: RADIUS.pill,
  },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
});
