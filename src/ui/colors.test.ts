import { DARK_COLORS, LIGHT_COLORS, type ColorName } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const REQUIREMENTS: [foreground: ColorName, minimum: number, backgrounds: ColorName[]][] = [
  [
    'textPrimary',
    MIN_TEXT_CONTRAST,
    [
      'background',
      'surface',
      'surfaceInset',
      'tileGreen',
      'tileYellow',
      'tileBlue',
      'tilePink',
      'tilePurple',
      'tileTeal',
      'tileOrange',
    ],
  ],
  ['textSecondary', MIN_TEXT_CONTRAST, ['background', 'surface', 'surfaceInset']],
  ['danger', MIN_TEXT_CONTRAST, ['background', 'surface', 'surfaceInset', 'dangerSurface']],
  ['success', MIN_TEXT_CONTRAST, ['background', 'surface', 'surfaceInset', 'successSurface']],
  ['primary', MIN_TEXT_CONTRAST, ['surface']],
  ['onPrimary', MIN_TEXT_CONTRAST, ['primary']],
  ['onAccent', MIN_TEXT_CONTRAST, ['accent']],
  ['onDisabled', MIN_TEXT_CONTRAST, ['disabledSurface']],
  ['border', MIN_GRAPHIC_CONTRAST, ['background', 'surface', 'surfaceInset']],
  ['focus', MIN_GRAPHIC_CONTRAST, ['background', 'surface', 'surfaceInset']],
  ['chartSecondary', MIN_GRAPHIC_CONTRAST, ['surface']],
  [
    'pieceWhiteContour',
    MIN_GRAPHIC_CONTRAST,
    [
      'boardLight',
      'boardDark',
      'boardSelected',
      'boardLastMoveLight',
      'boardLastMoveDark',
      'boardLightDimmed',
      'boardRegionLight',
      'boardRegionDark',
    ],
  ],
  [
    'pieceBlackContour',
    MIN_GRAPHIC_CONTRAST,
    [
      'boardLight',
      'boardDark',
      'boardSelected',
      'boardLastMoveLight',
      'boardLastMoveDark',
      'boardLightDimmed',
      'boardDarkDimmed',
      'boardRegionLight',
      'boardRegionDark',
    ],
  ],
  [
    'boardMoveIndicator',
    MIN_GRAPHIC_CONTRAST,
    ['boardLight', 'boardDark', 'boardSelected', 'boardLastMoveLight', 'boardLastMoveDark'],
  ],
  ['pieceWhite', MIN_GRAPHIC_CONTRAST, ['boardDarkDimmed']],
  ['boardRegionContour', MIN_GRAPHIC_CONTRAST, ['boardRegionLight', 'boardRegionDark']],
];

/** Relative luminance as defined by WCAG 2.2. */
function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor: string, secondColor: string) {
  const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s palette', (_name, colors) => {
  test.each(REQUIREMENTS)(
    'gives %s a contrast of at least %d',
    (foreground, minimum, backgrounds) => {
      const failingBackgrounds = backgrounds.filter(
        (background) => calculateContrast(colors[foreground], colors[background]) < minimum,
      );

      expect(failingBackgrounds).toEqual([]);
    },
  );
});
