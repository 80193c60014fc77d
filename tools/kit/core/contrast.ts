import type {ColorScheme} from '@shared/theme/colors';
import {FIGURE_PALETTES, type ColorRole} from '@shared/theme/figurePalette';
import type {Paint, ShapeStyle} from './types';

export const MIN_CONTRAST = 4.5;

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Returns red, green and blue from 0 to 1. */
function getChannels(paint: Paint, scheme: ColorScheme): number[] {
  const hex = paint.startsWith('#')
    ? paint
    : FIGURE_PALETTES[scheme][paint as ColorRole];
  return [1, 3, 5].map(
    start => parseInt(hex.slice(start, start + 2), 16) / 255,
  );
}

function getLuminance(channels: readonly number[]): number {
  return channels
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    )
    .reduce(
      (sum, channel, index) => sum + channel * LUMINANCE_WEIGHTS[index],
      0,
    );
}

function blendFills(
  base: Paint,
  layers: readonly ShapeStyle[],
  scheme: ColorScheme,
): number[] {
  return layers.reduce(
    (below, {fill, fillOpacity = 1}) =>
      fill
        ? getChannels(fill, scheme).map(
            (channel, index) =>
              channel * fillOpacity + below[index] * (1 - fillOpacity),
          )
        : below,
    getChannels(base, scheme),
  );
}

/** Returns the WCAG contrast of `color` with `backgrounds` painted on the surface. */
export function getContrast(
  color: Paint,
  backgrounds: readonly ShapeStyle[],
  scheme: ColorScheme,
): number {
  const luminances = [
    getChannels(color, scheme),
    blendFills('surface', backgrounds, scheme),
  ].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
