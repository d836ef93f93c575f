import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TONES, useColors, type Tone } from '../theme';
import { EDGE_WIDTH, RADIUS } from '../tokens';

interface RaisedPressableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The accessibility label. */
  label: string;
  tone?: Tone;
  radius?: number;
  edgeWidth?: number;
  /** Positions and sizes the control. */
  style?: StyleProp<ViewStyle>;
  /** Lays out the content, which is centered by default. */
  faceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every button and tile: a face that sinks into its solid bottom edge when pressed. */
export function RaisedPressable({
  label,
  tone = 'surface',
  radius = RADIUS.tile,
  edgeWidth = EDGE_WIDTH.tile,
  style,
  faceStyle,
  children,
  ...pressableProps
}: RaisedPressableProps): ReactElement {
  const colors = useColors();
  const { face, edge } = TONES[tone];
  return (
    <Pressable role='button' aria-label={label} {...pressableProps} style={style}>
      {({ pressed }) => (
        <>
          <View
            style={[
              StyleSheet.absoluteFill,
              { top: edgeWidth, borderRadius: radius, backgroundColor: colors[edge] },
            ]}
          />
          <View
            style={[
              styles.face,
              { borderRadius: radius, backgroundColor: colors[face], marginBottom: edgeWidth },
              faceStyle,
              pressed && { transform: [{ translateY: edgeWidth - EDGE_WIDTH.pressed }] },
            ]}
          >
            {children}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
});
