import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Dialog } from '../../ui/components/Dialog';
import { Glyph } from '../../ui/components/Glyph';
import { ListCard } from '../../ui/components/ListCard';
import { Text } from '../../ui/components/Text';
import { useColors } from '../../ui/theme';
import { SIZE, SPACING } from '../../ui/tokens';
import { FlatButton } from './FlatButton';
import { TitleRow } from './TitleRow';

interface OptionSheetProps {
  title: string;
  options: readonly { value: string; label: string; description?: string; image?: ReactNode }[];
  value: string;
  onChange: (value: string) => void;
  /** Also called after `onChange`. */
  onClose: () => void;
}

/** A bottom sheet with a single-choice list. */
export function OptionSheet({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  function selectOption(selectedValue: string): void {
    onChange(selectedValue);
    onClose();
  }

  return (
    <Dialog placement='bottom' onDismiss={onClose}>
      <TitleRow title={title} variant='heading'>
        <FlatButton glyph='close' accessibilityLabel={t('common.close')} onPress={onClose} />
      </TitleRow>
      <ListCard>
        {options.map((option) => (
          <Pressable
            key={option.value}
            role='radio'
            aria-label={option.label}
            aria-checked={option.value === value}
            accessibilityHint={option.description}
            onPress={() => selectOption(option.value)}
            style={({ pressed }) => [
              styles.option,
              pressed && { backgroundColor: colors.surfaceInset },
            ]}
          >
            {option.image}
            <View style={styles.text}>
              <Text variant='button'>{option.label}</Text>
              {option.description && (
                <Text variant='caption' color='textSecondary'>
                  {option.description}
                </Text>
              )}
            </View>
            {option.value === value && <Glyph name='check' color='primary' />}
          </Pressable>
        ))}
      </ListCard>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: SIZE.adultButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
