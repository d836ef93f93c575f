import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Berry from '../../assets/art/icons/berry.svg';

interface BerryPileProps {
  count: number;
  berrySize: number;
}

/** The artwork has wide margins, so neighbours overlap. */
const SPACING_RATIO = 0.72;
const MAX_SINGLE_ROW_COUNT = 3;

/** Shows a material value as a pile of berries in one or two rows. */
export function BerryPile({ count, berrySize }: BerryPileProps): ReactElement {
  const { t } = useTranslation();
  const spacing = Math.round(berrySize * SPACING_RATIO);
  const columnCount = count > MAX_SINGLE_ROW_COUNT ? Math.ceil(count / 2) : count;
  return (
    <View
      accessible
      role='img'
      aria-label={t('board.berries', { count })}
      style={[styles.pile, { width: (columnCount + 0.5) * spacing }]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.slot, { width: spacing, height: spacing }]}>
          <View>
            <Berry width={berrySize} height={berrySize} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pile: { flexDirection: 'row', flexWrap: 'wrap-reverse', justifyContent: 'center' },
  slot: { alignItems: 'center', justifyContent: 'center' },
});
