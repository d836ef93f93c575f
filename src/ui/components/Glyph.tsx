import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GLYPH_ART, type GlyphName } from '../../assets/art/glyphArt';
import type { ColorName } from '../colors';
import { useColors } from '../theme';

interface GlyphProps {
  name: GlyphName;
  size?: number;
  color?: ColorName;
}

export function Glyph({ name, size = 22, color = 'textPrimary' }: GlyphProps): ReactElement {
  const colors = useColors();
  const Art = GLYPH_ART[name];
  return (
    <View aria-hidden>
      <Art width={size} height={size} color={colors[color]} />
    </View>
  );
}
