import {encode} from 'fast-png';
import {createDrawing, drawRect, overlay, setKind, type Drawing} from '../core';
import {enlargeRaster, type RasterImage} from './rasterImage';

/** Image pixels in one drawing unit at which smoothing no longer shows. */
const CRISP_DENSITY = 3;

export interface RasterOptions {
  /** The height follows. Default: one unit for each pixel. */
  width?: number;
  /** Shows pixels as sharp squares. Default: if each is at least 3 units wide. */
  crisp?: boolean;
}

function encodeDataUri(image: RasterImage): string {
  const characters = Array.from(encode(image), byte =>
    String.fromCharCode(byte),
  );
  return `data:image/png;base64,${btoa(characters.join(''))}`;
}

/** Draws `image` with its top left corner at the origin. */
export function drawRaster(
  image: RasterImage,
  options: RasterOptions = {},
): Drawing {
  const {width = image.width} = options;
  const scale = width / image.width;
  const {crisp = scale >= 3} = options;
  // react-native-svg has no `image-rendering`, so the PNG itself is enlarged.
  const href = encodeDataUri(
    crisp ? enlargeRaster(image, Math.ceil(scale * CRISP_DENSITY)) : image,
  );
  const box = {x: 0, y: 0, width, height: scale * image.height};
  return overlay(
    createDrawing([{type: 'image', ...box, href}]),
    drawRect(box, {fill: 'none', stroke: 'grid', radius: 0}),
  );
}

/** Like `drawRaster`, but the figure is an asset of kind `photo`. */
export function drawPhoto(
  image: RasterImage,
  options: RasterOptions = {},
): Drawing {
  return setKind(drawRaster(image, options), 'photo');
}
