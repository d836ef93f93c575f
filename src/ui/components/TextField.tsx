import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../theme';
import { RADIUS, SIZE, SPACING, TYPOGRAPHY } from '../tokens';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: string;
  errorMessage?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  errorMessage,
  leading,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.focus : colors.border;
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      <Text variant='label'>{label}</Text>
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.surfaceInset,
            borderColor: errorMessage ? colors.danger : validBorderColor,
          },
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.textPrimary }, style]}
        />
        {trailing}
      </View>
      {errorMessage && (
        <Text role='alert' variant='caption' color='danger'>
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  box: {
    minHeight: SIZE.adultButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACING.md,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.button.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
