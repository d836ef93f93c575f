import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useColors } from '../theme';
import { RADIUS, SIZE, SPACING } from '../tokens';
import { Glyph } from './Glyph';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View
      role='radiogroup'
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceInset }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role='radio'
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              pressed && { backgroundColor: colors.surfaceInsetEdge },
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            {isSelected && <Glyph name='check' size={16} color='onPrimary' />}
            <Text
              variant='label'
              color={isSelected ? 'onPrimary' : 'textPrimary'}
              align='center'
              style={styles.label}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.xs, borderRadius: RADIUS.tile },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: SIZE.adultTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
