import sharp from 'sharp';
import { decodePhoto } from './decodePhoto';

function createPhoto(width: number, height: number, background = 'white') {
  return sharp({ create: { width, height, channels: 3, background } });
}

test('applies the EXIF orientation', async () => {
  const jpeg = await createPhoto(400, 50).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const { width, height } = await decodePhoto(jpeg);

  expect([width, height]).toEqual([250, 2000]);
});

test.each(['red', 'lime', 'blue'])('keeps %s ink dark', async (color) => {
  const jpeg = await createPhoto(400, 50, color).jpeg().toBuffer();

  const { pixels } = await decodePhoto(jpeg);

  expect(pixels[0]).toBeLessThan(10);
});

test.each(['b-w', 'cmyk'])('decodes a JPEG in the %s color space', async (colorSpace) => {
  const jpeg = await createPhoto(400, 50).toColorspace(colorSpace).jpeg().toBuffer();

  const { pixels } = await decodePhoto(jpeg);

  expect(pixels.at(-1)).toBeGreaterThan(245);
});

test('rejects an image that is not a JPEG', async () => {
  const png = await createPhoto(40, 40).png().toBuffer();

  await expect(decodePhoto(png)).rejects.toMatchObject({ code: 'invalidImage' });
});

test('rejects a truncated JPEG', async () => {
  const jpeg = await createPhoto(800, 800).jpeg().toBuffer();

  const truncatedJpeg = jpeg.subarray(0, jpeg.length / 2);

  await expect(decodePhoto(truncatedJpeg)).rejects.toMatchObject({ code: 'invalidImage' });
});

test('rejects a header that declares too many pixels', async () => {
  const jpeg = await createPhoto(40, 40).jpeg().toBuffer();
  const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(20_000, frameHeaderOffset + 5);
  jpeg.writeUInt16BE(20_000, frameHeaderOffset + 7);

  await expect(decodePhoto(jpeg)).rejects.toMatchObject({ code: 'tooManyPixels' });
});

test('rejects a photo that is too narrow to show a sheet', async () => {
  const jpeg = await createPhoto(4000, 1).jpeg().toBuffer();

  await expect(decodePhoto(jpeg)).rejects.toMatchObject({ code: 'noScoresheet' });
});
