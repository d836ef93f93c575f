import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ValueIcon from '../../assets/art/icons/berry.svg';

interface MaterialValueIconsProps {
  count: number;
  iconSize: number;
}

/** The artwork has wide margins, so neighbors overlap. */
const SPACING_RATIO = 0.72;
const MAX_SINGLE_ROW_COUNT = 3;

/** Shows a material value as one icon per pawn of value, in one or two rows. */
export function MaterialValueIcons({ count, iconSize }: MaterialValueIconsProps): ReactElement {
  const { t } = useTranslation();
  const spacing = Math.round(iconSize * SPACING_RATIO);
  const columnCount = count > MAX_SINGLE_ROW_COUNT ? Math.ceil(count / 2) : count;
  return (
    <View
      accessible
      role='img'
      aria-label={t('board.berries', { count })}
      style={[styles.container, { width: (columnCount + 0.5) * spacing }]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.slot, { width: spacing, height: spacing }]}>
          <View>
            <ValueIcon width={iconSize} height={iconSize} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexWrap: 'wrap-reverse', justifyContent: 'center' },
  slot: { alignItems: 'center', justifyContent: 'center' },
});
