import type { AvatarColor } from '../types/profile';
import type { Tone } from './theme';

export type AvatarPalette = Record<
  'fill' | 'shade' | 'highlight' | 'contour' | 'head' | 'grain' | 'cheek',
  string
>;

export const AVATAR_PALETTES: Record<AvatarColor, AvatarPalette> = {
  orange: {
    fill: '#FBAB4C',
    shade: '#EE8C3A',
    highlight: '#FFCB85',
    contour: '#93491F',
    head: '#FDBF6F',
    grain: '#FFDBAA',
    cheek: '#F98F73',
  },
  pink: {
    fill: '#FBAFB4',
    shade: '#EE8A9B',
    highlight: '#FFD6D4',
    contour: '#85354C',
    head: '#FDC7C8',
    grain: '#FFE3DD',
    cheek: '#F78A9A',
  },
  purple: {
    fill: '#C2A9EE',
    shade: '#A287D9',
    highlight: '#E0D1FA',
    contour: '#4C3680',
    head: '#D5C2F5',
    grain: '#EBDFF6',
    cheek: '#F2A0C8',
  },
  blue: {
    fill: '#92C6F2',
    shade: '#6CA5E0',
    highlight: '#C6E4FB',
    contour: '#2A4F84',
    head: '#B2D9F8',
    grain: '#DAECF6',
    cheek: '#F5B0C4',
  },
  teal: {
    fill: '#7FD6C3',
    shade: '#54B8AB',
    highlight: '#BAEEDD',
    contour: '#1C5B5B',
    head: '#A4E5D3',
    grain: '#D2F2E3',
    cheek: '#F8B5AB',
  },
  green: {
    fill: '#BCDB75',
    shade: '#97C058',
    highlight: '#DDEFA9',
    contour: '#456326',
    head: '#D0E795',
    grain: '#E9F3C1',
    cheek: '#F7AE8C',
  },
};

/** A backdrop that contrasts with each avatar color. */
export const AVATAR_BACKDROP_TONES: Record<AvatarColor, Tone> = {
  orange: 'yellow',
  pink: 'teal',
  purple: 'green',
  blue: 'orange',
  teal: 'purple',
  green: 'pink',
};
