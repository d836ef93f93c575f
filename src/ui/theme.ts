import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type ColorName, type ColorPalette } from './colors';

/** The colors of a raised surface: its face, its bottom edge and what is drawn on it. */
export const TONES = {
  surface: { face: 'surface', edge: 'surfaceEdge', content: 'textPrimary' },
  inset: { face: 'surfaceInset', edge: 'surfaceInsetEdge', content: 'textPrimary' },
  primary: { face: 'primary', edge: 'primaryEdge', content: 'onPrimary' },
  accent: { face: 'accent', edge: 'accentEdge', content: 'onAccent' },
  danger: { face: 'dangerSurface', edge: 'tilePinkEdge', content: 'danger' },
  success: { face: 'successSurface', edge: 'tileGreenEdge', content: 'success' },
  disabled: { face: 'disabledSurface', edge: 'disabledSurface', content: 'onDisabled' },
  green: { face: 'tileGreen', edge: 'tileGreenEdge', content: 'textPrimary' },
  yellow: { face: 'tileYellow', edge: 'tileYellowEdge', content: 'textPrimary' },
  blue: { face: 'tileBlue', edge: 'tileBlueEdge', content: 'textPrimary' },
  pink: { face: 'tilePink', edge: 'tilePinkEdge', content: 'textPrimary' },
  purple: { face: 'tilePurple', edge: 'tilePurpleEdge', content: 'textPrimary' },
  teal: { face: 'tileTeal', edge: 'tileTealEdge', content: 'textPrimary' },
  orange: { face: 'tileOrange', edge: 'tileOrangeEdge', content: 'textPrimary' },
} satisfies Record<string, Record<'face' | 'edge' | 'content', ColorName>>;

export type Tone = keyof typeof TONES;

export function useColors(): ColorPalette {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
