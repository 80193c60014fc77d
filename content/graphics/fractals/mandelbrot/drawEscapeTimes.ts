import {createRaster, drawRaster, type Drawing, type Rgb} from '@kit';

const INTERIOR_COLOR: Rgb = [0, 0, 0];

/** A cyclic gradient. Each doubling of the escape time advances by one stop. */
const GRADIENT_STOPS: Rgb[] = [
  [30, 48, 120],
  [36, 72, 160],
  [52, 120, 204],
  [128, 196, 236],
  [250, 246, 220],
  [250, 184, 64],
  [206, 76, 52],
  [112, 44, 128],
];

function getColor(escapeTime: number): Rgb {
  if (escapeTime === 0) {
    return INTERIOR_COLOR;
  }
  const position = Math.log2(escapeTime);
  const index = Math.floor(position);
  const from = GRADIENT_STOPS[index % GRADIENT_STOPS.length];
  const to = GRADIENT_STOPS[(index + 1) % GRADIENT_STOPS.length];
  const mixChannel = (channel: number): number =>
    from[channel] + (to[channel] - from[channel]) * (position - index);
  return [mixChannel(0), mixChannel(1), mixChannel(2)];
}

export function drawEscapeTimes(
  escapeTimes: number[][],
  width: number,
): Drawing {
  const maxTime = Math.max(...escapeTimes.map(row => Math.max(...row)));
  const palette = Array.from({length: maxTime + 1}, (_, time) =>
    getColor(time),
  );
  const image = createRaster(
    escapeTimes[0].length,
    escapeTimes.length,
    (column, row) => palette[escapeTimes[row][column]],
  );
  return drawRaster(image, {width});
}
