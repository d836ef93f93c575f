import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/components/Card';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { MediaRow } from './MediaRow';

interface SkeletonCardProps {
  imageSize: number;
}

const LINE_WIDTHS = ['60%', '90%', '75%'] as const;

/** The loading state of a card that holds an image and text. */
export function SkeletonCard({ imageSize }: SkeletonCardProps): ReactElement {
  const { t } = useTranslation();
  const shape = { backgroundColor: useColors().divider, borderRadius: RADIUS.small };
  return (
    <View accessible role='progressbar' aria-label={t('common.loading')}>
      <Card>
        <MediaRow image={<View style={[shape, { width: imageSize, height: imageSize }]} />}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[shape, styles.line, { width }]} />
          ))}
        </MediaRow>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { height: SPACING.md, marginVertical: SPACING.xs },
});
