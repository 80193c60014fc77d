import {ORIGIN, type Point} from '@kit';

/** A grid of pixels in the complex plane. */
export interface Viewport {
  width: number;
  height: number;
  /** The coordinates of the top left pixel. */
  left: number;
  top: number;
  /** The distance between adjacent pixels. */
  step: number;
}

/** `span` is the viewport's width in the complex plane. */
export function createViewport(
  center: Point,
  span: number,
  width: number,
  height: number,
): Viewport {
  const step = span / width;
  return {
    width,
    height,
    left: center.x - span / 2,
    top: center.y + (step * height) / 2,
    step,
  };
}

export function getPixelPoint(
  {left, top, step}: Viewport,
  column: number,
  row: number,
): Point {
  return {x: left + column * step, y: top - row * step};
}

/** Returns 0 if the orbit stays within radius 2 for `limit` iterations. */
export function computeEscapeTime(
  start: Point,
  c: Point,
  limit: number,
  onIteration?: (z: Point) => void,
): number {
  let {x, y} = start;
  for (let iteration = 1; iteration <= limit; iteration++) {
    const nextX = x * x - y * y + c.x;
    y = 2 * x * y + c.y;
    x = nextX;
    onIteration?.({x, y});
    if (x * x + y * y > 4) {
      return iteration;
    }
  }
  return 0;
}

/** Samples the Julia set of `juliaConstant`, or the Mandelbrot set without it. */
export function computeEscapeTimes(
  viewport: Viewport,
  limit: number,
  juliaConstant?: Point,
): number[][] {
  const columns = [...Array(viewport.width).keys()];
  return Array.from({length: viewport.height}, (_, row) =>
    columns.map(column => {
      const point = getPixelPoint(viewport, column, row);
      return juliaConstant
        ? computeEscapeTime(point, juliaConstant, limit)
        : computeEscapeTime(ORIGIN, point, limit);
    }),
  );
}
