export const RADIUS = { small: 10, control: 16, card: 24, tile: 28, pill: 999 };

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  screenMargin: 16,
  tileGap: 12,
};

export const EDGE_WIDTH = { card: 4, button: 5, tile: 6, pressed: 2 };

export const SIZE = {
  childTarget: 64,
  adultTarget: 48,
  adultButton: 56,
  pathNode: 64,
  pathNodeCurrent: 76,
  maxContentWidth: 560,
};

export const DURATION_MS = { fade: 220, slide: 280, slowSlide: 600, pulse: 1400, breath: 3600 };

export const TYPOGRAPHY = {
  display: { fontFamily: 'Lexend_600SemiBold', fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: 'Lexend_600SemiBold', fontSize: 22, lineHeight: 28 },
  title: { fontFamily: 'Lexend_600SemiBold', fontSize: 19, lineHeight: 25 },
  button: { fontFamily: 'Lexend_600SemiBold', fontSize: 17, lineHeight: 22 },
  label: { fontFamily: 'Lexend_600SemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Lexend_400Regular', fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: 'Lexend_400Regular', fontSize: 15, lineHeight: 20 },
};

/** The style of content that is full width on a phone and centered on a tablet. */
export const CENTERED_COLUMN = {
  width: '100%',
  maxWidth: SIZE.maxContentWidth,
  alignSelf: 'center',
} as const;
