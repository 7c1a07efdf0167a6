import sharp from 'sharp';

const TABLE = '#5a4632';

export const greyPixels = (photo) =>
  sharp(photo).greyscale().raw().toBuffer({ resolveWithObject: true });

/** Redraws a photo: `shade(at, x, y, size)` gives each pixel, and `at(x, y)` the old ones. */
export async function redraw(photo, shade) {
  const { data, info } = await greyPixels(photo);
  const { width, height } = info;
  const pixel = (x, y) => data[Math.min(height - 1, Math.max(0, y)) * width + x];
  const at = (x, y) => {
    const row = Math.floor(y);
    return pixel(x, row) + (pixel(x, row + 1) - pixel(x, row)) * (y - row);
  };
  const pixels = Uint8ClampedArray.from(data, (_, index) =>
    shade(at, index % width, Math.floor(index / width), info),
  );
  return sharp(pixels, { raw: { width, height, channels: 1 } })
    .jpeg({ quality: 90 })
    .toBuffer();
}

/** Bends the right-hand side of the paper by this many pixels. */
export const curled = (photo, drop) =>
  redraw(photo, (at, x, y, { width }) => at(x, y - drop * (x / width) ** 3));

/** Casts a shadow with a razor-sharp edge wherever `isDark(x, y)`. */
export const shadowed = (photo, isDark) =>
  redraw(photo, (at, x, y) => at(x, y) * (isDark(x, y) ? 0.4 : 1));

export const turned = (photo, degrees) =>
  sharp(photo).rotate(degrees, { background: TABLE }).jpeg().toBuffer();

export const onTable = (photo, width, height) =>
  sharp({ create: { width, height, channels: 3, background: TABLE } })
    .composite([{ input: photo }])
    .jpeg()
    .toBuffer();

/** Only the ink, in this colour, on nothing. */
export async function transparent(photo, ink) {
  const { data, info } = await greyPixels(await sharp(photo).negate().toBuffer());
  return sharp({ create: { ...info, channels: 3, background: ink } })
    .joinChannel(data, { raw: info })
    .png()
    .toBuffer();
}
