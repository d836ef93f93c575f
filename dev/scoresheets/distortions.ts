import sharp, { type Sharp } from 'sharp';

const TABLETOP = { background: '#6b5236' };

/** Darkens the lower left of the photo, with a soft diagonal edge. */
async function addShadow(photo: Sharp): Promise<Sharp> {
  const { width, height } = await photo.metadata();
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="shadow" x1="0.6" y1="0" x2="0" y2="1">
      <stop offset="0.44" stop-opacity="0"/><stop offset="0.48" stop-opacity="0.55"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#shadow)"/>
  </svg>`;
  return photo.composite([{ input: Buffer.from(svg) }]);
}

export const DISTORTION_NAMES = [
  'quarterTurn',
  'halfTurn',
  'skew',
  'blur',
  'shadow',
  'height600',
] as const;
export type DistortionName = (typeof DISTORTION_NAMES)[number];

const DISTORTIONS: Record<DistortionName, (photo: Sharp) => Sharp | Promise<Sharp>> = {
  quarterTurn: (photo) => photo.rotate(90),
  halfTurn: (photo) => photo.rotate(180),
  skew: (photo) => photo.affine([0.98, -0.1, 0.2, 0.95], TABLETOP),
  blur: (photo) => photo.blur(2.5),
  shadow: addShadow,
  height600: (photo) => photo.resize({ height: 600 }),
};

export async function distortPhoto(jpeg: Buffer, name: DistortionName): Promise<Buffer> {
  const photo = await DISTORTIONS[name](sharp(jpeg));
  return photo.jpeg().toBuffer();
}
