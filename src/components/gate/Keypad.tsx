import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../ui/components/Glyph';
import { RaisedPressable } from '../../ui/components/RaisedPressable';
import { Text } from '../../ui/components/Text';
import { EDGE_WIDTH, RADIUS, SIZE, SPACING } from '../../ui/tokens';

interface KeypadProps {
  value: string;
  onChange: (value: string) => void;
}

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export function Keypad({ value, onChange }: KeypadProps): ReactElement {
  const { t } = useTranslation();

  function renderKey(label: string, nextValue: string, content: ReactNode): ReactElement {
    return (
      <RaisedPressable
        key={label}
        label={label}
        radius={RADIUS.card}
        edgeWidth={EDGE_WIDTH.card}
        onPress={() => onChange(nextValue)}
        style={styles.key}
      >
        {content}
      </RaisedPressable>
    );
  }

  function renderDigitKey(digit: string): ReactElement {
    return renderKey(
      digit,
      value + digit,
      <Text variant='display' maxFontSizeMultiplier={1.3}>
        {digit}
      </Text>,
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {renderKey(t('gate.clear'), '', <Text variant='button'>{t('gate.clear')}</Text>)}
        {renderDigitKey('0')}
        {renderKey(t('gate.backspace'), value.slice(0, -1), <Glyph name='backspace' size={30} />)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexGrow: 1, gap: SPACING.sm },
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACING.md },
  key: { flex: 1, minHeight: SIZE.adultTarget },
});
