import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { RotationDegrees } from '../../../../contract/scan';
import { useSafeAreaSize } from '../../../hooks/useSafeAreaSize';
import { calculateCellViewport, type CellRectangle } from '../../../scoresheet/cellViewport';
import type { Photo } from '../../../services/GameInputServices';
import { LIGHT_COLORS } from '../../../ui/colors';
import { MeasuredView } from '../../../ui/components/MeasuredView';
import { Text } from '../../../ui/components/Text';
import { useColors } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';

interface HandwrittenCellProps {
  photo: Photo;
  rectangle: CellRectangle | undefined;
  rotationDegrees: RotationDegrees | undefined;
  isIllegal: boolean;
  trailing?: ReactNode;
}

const HEIGHT_FRACTION = 0.125;

/** A strip of the photo, centered on one outlined cell. */
export function HandwrittenCell({
  photo,
  rectangle,
  rotationDegrees = 0,
  isIllegal,
  trailing,
}: HandwrittenCellProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const minHeight = useSafeAreaSize().height * HEIGHT_FRACTION;
  // The paper is light in both color schemes.
  const borderColor = isIllegal ? LIGHT_COLORS.danger : LIGHT_COLORS.primary;

  return (
    <View style={[styles.strip, { minHeight, backgroundColor: colors.surfaceInset }]}>
      {rectangle ? (
        <MeasuredView contentStyle={styles.viewport}>
          {(viewport) => {
            const layout = calculateCellViewport(rectangle, photo, viewport, rotationDegrees);
            return (
              <View
                accessible
                role='img'
                aria-label={t('scan.review.cell')}
                style={[layout.cell, { transform: [{ rotate: `${rotationDegrees}deg` }] }]}
              >
                <Image
                  source={{ uri: photo.uri }}
                  fadeDuration={0}
                  style={[styles.photo, layout.photo]}
                />
                <View style={[styles.outline, { borderColor }]} />
              </View>
            );
          }}
        </MeasuredView>
      ) : (
        <Text variant='caption' color='textSecondary' align='center' style={styles.placeholder}>
          {t('scan.review.noCell')}
        </Text>
      )}
      {trailing && (
        <View style={[styles.trailing, { backgroundColor: colors.boardFrame }]}>{trailing}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', borderRadius: RADIUS.card, overflow: 'hidden' },
  viewport: { justifyContent: 'center', overflow: 'hidden' },
  photo: { position: 'absolute' },
  outline: { position: 'absolute', inset: -3, borderWidth: 3, borderRadius: RADIUS.small },
  placeholder: { flex: 1, alignSelf: 'center', padding: SPACING.md },
  trailing: { justifyContent: 'center', padding: SPACING.sm },
});
