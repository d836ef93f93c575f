import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { GlyphName } from '../../assets/art/glyphArt';
import { TONES, type Tone } from '../theme';
import { EDGE_WIDTH, RADIUS, SIZE } from '../tokens';
import { Glyph } from './Glyph';
import { RaisedPressable } from './RaisedPressable';

interface IconButtonProps {
  glyph: GlyphName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** The diameter; child-sized by default. */
  size?: number;
  disabled?: boolean;
  /** `{ flex: 1 }` stretches the circle into a pill. */
  style?: StyleProp<ViewStyle>;
}

const GLYPH_RATIO = 0.48;

export function IconButton({
  glyph,
  label,
  onPress,
  tone = 'surface',
  size = SIZE.childTarget,
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  const displayedTone = disabled ? 'disabled' : tone;
  return (
    <RaisedPressable
      label={label}
      onPress={onPress}
      disabled={disabled}
      tone={displayedTone}
      radius={RADIUS.pill}
      edgeWidth={EDGE_WIDTH.card}
      style={[{ minWidth: size, height: size + EDGE_WIDTH.card }, style]}
    >
      <Glyph name={glyph} size={size * GLYPH_RATIO} color={TONES[displayedTone].content} />
    </RaisedPressable>
  );
}
