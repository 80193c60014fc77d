import {interpolatePoint, type Interval, type Point} from '@kit';

const GRID_STEP = 0.25;
const LEVEL_QUANTILES = [0.02, 0.08, 0.18, 0.32, 0.5, 0.7, 0.88];

interface Sample extends Point {
  value: number;
}

/** Joins consecutive pairs of the points where `level` crosses a cell's sides. */
function traceCell(corners: Sample[], level: number): Point[][] {
  const crossings = corners.flatMap((from, index) => {
    const to = corners[(index + 1) % corners.length];
    const isCrossed =
      Math.min(from.value, to.value) < level &&
      level <= Math.max(from.value, to.value);
    return isCrossed
      ? [
          interpolatePoint(
            from,
            to,
            (level - from.value) / (to.value - from.value),
          ),
        ]
      : [];
  });
  return [crossings.slice(0, 2), crossings.slice(2)].filter(
    segment => segment.length > 0,
  );
}

/** Finds contour segments by marching squares. Quantile levels suit any scale. */
export function traceContours(
  evaluate: (point: Point) => number,
  [minX, maxX]: Interval,
  [minY, maxY]: Interval,
): Point[][] {
  const createSample = (x: number, y: number): Sample => ({
    x,
    y,
    value: evaluate({x, y}),
  });
  const cells: Sample[][] = [];
  for (let x = minX; x < maxX; x += GRID_STEP) {
    for (let y = minY; y < maxY; y += GRID_STEP) {
      cells.push([
        createSample(x, y),
        createSample(x + GRID_STEP, y),
        createSample(x + GRID_STEP, y + GRID_STEP),
        createSample(x, y + GRID_STEP),
      ]);
    }
  }
  const values = cells.map(([corner]) => corner.value).sort((a, b) => a - b);
  return LEVEL_QUANTILES.flatMap(quantile => {
    const level = values[Math.floor(quantile * values.length)];
    return cells.flatMap(corners => traceCell(corners, level));
  });
}
