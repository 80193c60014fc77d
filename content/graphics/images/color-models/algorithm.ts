import type {Rgb} from '@kit';

export type ModelName = 'RGB' | 'HSV' | 'CMYK';

/** Hue is in degrees; the other HSV and CMYK components are from 0 to 1. */
export type Color = Record<ModelName, readonly number[]>;

export const MODEL_NAMES: ModelName[] = ['RGB', 'HSV', 'CMYK'];
export const SAMPLE_RGB: Rgb = [240, 140, 40];

export function convertRgbToHsv([red, green, blue]: Rgb): number[] {
  const max = Math.max(red, green, blue);
  const delta = max - Math.min(red, green, blue);
  if (delta === 0) {
    return [0, 0, max / 255];
  }
  let hue;
  if (max === red) {
    hue = (60 * (green - blue)) / delta;
  } else if (max === green) {
    hue = 120 + (60 * (blue - red)) / delta;
  } else {
    hue = 240 + (60 * (red - green)) / delta;
  }
  return [hue < 0 ? hue + 360 : hue, delta / max, max / 255];
}

function convertRgbToCmyk(rgb: Rgb): number[] {
  const max = Math.max(...rgb);
  return max === 0
    ? [0, 0, 0, 1]
    : [...rgb.map(channel => 1 - channel / max), 1 - max / 255];
}

function roundChannels([red, green, blue]: readonly number[]): Rgb {
  return [Math.round(red), Math.round(green), Math.round(blue)];
}

export function convertHsvToRgb(hsv: readonly number[]): Rgb {
  const [hue, saturation, value] = hsv;
  const max = 255 * value;
  const min = max * (1 - saturation);
  const sector = Math.floor(hue / 60);
  const offset = (max - min) * (hue / 60 - sector);
  const channelsBySector = [
    [max, min + offset, min],
    [max - offset, max, min],
    [min, max, min + offset],
    [min, max - offset, max],
    [min + offset, min, max],
    [max, min, max - offset],
  ];
  return roundChannels(channelsBySector[sector % 6]);
}

function convertCmykToRgb(cmyk: readonly number[]): Rgb {
  const [cyan, magenta, yellow, black] = cmyk;
  return roundChannels(
    [cyan, magenta, yellow].map(ink => 255 * (1 - black) * (1 - ink)),
  );
}

const RGB_CONVERTERS = {
  RGB: roundChannels,
  HSV: convertHsvToRgb,
  CMYK: convertCmykToRgb,
};

export function convertToRgb(
  model: ModelName,
  components: readonly number[],
): Rgb {
  return RGB_CONVERTERS[model](components);
}

/** Keeps `components` unchanged for `model`, and derives the other two models. */
export function createColor(
  model: ModelName,
  components: readonly number[],
): Color {
  const rgb = convertToRgb(model, components);
  return {
    RGB: rgb,
    HSV: convertRgbToHsv(rgb),
    CMYK: convertRgbToCmyk(rgb),
    [model]: components,
  };
}
