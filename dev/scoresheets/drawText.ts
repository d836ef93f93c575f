import { type Font, loadSync } from 'opentype.js';
import type { RandomNumberGenerator } from '../../src/random/random';

/** Text becomes SVG paths, so the result does not depend on the fonts that are installed. */
const PRINT_FONT = loadSync(
  require.resolve('@expo-google-fonts/lexend/400Regular/Lexend_400Regular.ttf'),
);

export const HANDWRITING_FONTS = {
  upright: loadSync(
    require.resolve('@expo-google-fonts/patrick-hand/400Regular/PatrickHand_400Regular.ttf'),
  ),
  slanted: loadSync(require.resolve('@expo-google-fonts/caveat/400Regular/Caveat_400Regular.ttf')),
  round: loadSync(
    require.resolve('@expo-google-fonts/indie-flower/400Regular/IndieFlower_400Regular.ttf'),
  ),
};

/** `y` is the baseline. */
interface TextPosition {
  x: number;
  y: number;
  fontSize: number;
}

const MAX_SIZE_CHANGE = 0.08;
const MAX_BASELINE_SHIFT = 0.04;
const LETTER_SPACING = 0.06;

function drawOutline(font: Font, text: string, { x, y, fontSize }: TextPosition): string {
  return `<path d="${font.getPath(text, x, y, fontSize).toPathData(1)}"/>`;
}

export function drawPrint(text: string, position: TextPosition): string {
  return drawOutline(PRINT_FONT, text, position);
}

/** Varies the size and baseline of each character. */
export function drawHandwriting(
  text: string,
  { x, y, fontSize }: TextPosition,
  font: Font,
  random: RandomNumberGenerator,
): string {
  const pickOffset = (fraction: number): number => (2 * random() - 1) * fraction * fontSize;
  return text
    .split('')
    .map((character, index) =>
      drawOutline(font, character, {
        x:
          x +
          font.getAdvanceWidth(text.slice(0, index), fontSize) +
          index * LETTER_SPACING * fontSize,
        y: y + pickOffset(MAX_BASELINE_SHIFT),
        fontSize: fontSize + pickOffset(MAX_SIZE_CHANGE),
      }),
    )
    .join('');
}
