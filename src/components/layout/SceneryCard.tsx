import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import meadowScenery from '../../assets/art/scenery/meadow.webp';
import { MeasuredView } from '../../ui/components/MeasuredView';
import { RADIUS } from '../../ui/tokens';
import { Scenery } from './Scenery';

interface SceneryCardProps {
  /** Receives the height available for the coach. */
  children: (height: number) => ReactNode;
}

/** A picture of the meadow that fills the free height of a parent screen. */
export function SceneryCard({ children }: SceneryCardProps): ReactElement {
  return (
    <View style={styles.card}>
      <Scenery source={meadowScenery} />
      <MeasuredView>{({ width, height }) => children(Math.min(width, height))}</MeasuredView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 160,
    padding: '5%',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
