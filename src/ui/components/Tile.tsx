import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../theme';
import { SPACING } from '../tokens';
import { MeasuredView } from './MeasuredView';
import { RaisedPressable } from './RaisedPressable';
import { Text } from './Text';

interface TileProps {
  label: string;
  tone: Tone;
  onPress: () => void;
  /** Receives the side of the largest square that fits above the label. */
  renderArt: (size: number) => ReactNode;
}

/** A large picture button that shares its parent's space with its siblings. */
export function Tile({ label, tone, onPress, renderArt }: TileProps): ReactElement {
  return (
    <RaisedPressable
      label={label}
      tone={tone}
      onPress={onPress}
      style={styles.tile}
      faceStyle={styles.face}
    >
      <MeasuredView contentStyle={styles.art}>
        {({ width, height }) => renderArt(Math.min(width, height))}
      </MeasuredView>
      <Text variant='title' align='center' maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  face: { alignItems: 'stretch', paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  art: { justifyContent: 'center' },
});
