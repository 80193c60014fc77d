import type {Box, Size} from '../core';

/** Each channel is from 0 to 255. */
export type Rgb = readonly [red: number, green: number, blue: number];

export interface RasterImage extends Size {
  readonly channels: 1 | 3;
  /** Row by row from the top, with each pixel's channels adjacent. */
  readonly data: Uint8ClampedArray;
}

/**
 * Calls `getPixel` once for each pixel, row by row. Values are rounded and
 * clamped to 0–255. The image is grayscale if every pixel is a number.
 */
export function createRaster(
  width: number,
  height: number,
  getPixel: (x: number, y: number) => number | Rgb,
): RasterImage {
  if (![width, height].every(size => Number.isInteger(size) && size > 0)) {
    throw new Error(
      `width and height must be positive integers, got ${width} × ${height}.`,
    );
  }
  const pixels = Array.from({length: width * height}, (_, index) =>
    getPixel(index % width, Math.floor(index / width)),
  );
  const channels = pixels.every(pixel => typeof pixel === 'number') ? 1 : 3;
  const data = new Uint8ClampedArray(pixels.length * channels);
  pixels.forEach((pixel, index) => {
    for (let channel = 0; channel < channels; channel++) {
      data[index * channels + channel] =
        typeof pixel === 'number' ? pixel : pixel[channel];
    }
  });
  return {width, height, channels, data};
}

/** Coordinates outside the image read the nearest edge pixel. */
export function getRgb(
  {width, height, channels, data}: RasterImage,
  x: number,
  y: number,
): Rgb {
  const column = Math.min(width - 1, Math.max(0, Math.floor(x)));
  const row = Math.min(height - 1, Math.max(0, Math.floor(y)));
  const offset = (row * width + column) * channels;
  return channels === 1
    ? [data[offset], data[offset], data[offset]]
    : [data[offset], data[offset + 1], data[offset + 2]];
}

/** Returns the pixel's luma (ITU-R BT.601), an integer from 0 to 255. */
export function getGray(image: RasterImage, x: number, y: number): number {
  const [red, green, blue] = getRgb(image, x, y);
  return Math.round(0.299 * red + 0.587 * green + 0.114 * blue);
}

export function cropRaster(image: RasterImage, box: Box): RasterImage {
  const getPixel = image.channels === 1 ? getGray : getRgb;
  return createRaster(box.width, box.height, (x, y) =>
    getPixel(image, box.x + x, box.y + y),
  );
}

/** Repeats each pixel `factor` times in both directions. */
export function enlargeRaster(image: RasterImage, factor: number): RasterImage {
  const {channels} = image;
  const width = image.width * factor;
  const height = image.height * factor;
  const data = new Uint8ClampedArray(width * height * channels);
  let offset = 0;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const source =
        (Math.floor(y / factor) * image.width + Math.floor(x / factor)) *
        channels;
      for (let channel = 0; channel < channels; channel++) {
        data[offset++] = image.data[source + channel];
      }
    }
  }
  return {width, height, channels, data};
}
