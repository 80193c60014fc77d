import type {Point} from '@kit';

export const INITIAL_POINT: Point = {x: 0, y: 2};

export interface Stage extends Point {
  slope: number;
}

export type StepFunction = (point: Point, h: number) => Point;

/** The right side of y' = t - y; `x` is the time. */
function evaluateSlope({x, y}: Point): number {
  return x - y;
}

export function evaluateExactSolution(t: number): number {
  return t - 1 + 3 * Math.exp(-t);
}

export function advancePoint({x, y}: Point, slope: number, h: number): Point {
  return {x: x + h, y: y + h * slope};
}

export function computeStages(start: Point, h: number): Stage[] {
  let slope = evaluateSlope(start);
  const stages = [{...start, slope}];
  for (const offset of [h / 2, h / 2, h]) {
    const point = advancePoint(start, slope, offset);
    slope = evaluateSlope(point);
    stages.push({...point, slope});
  }
  return stages;
}

export function computeEulerStep(start: Point, h: number): Point {
  return advancePoint(start, evaluateSlope(start), h);
}

export function computeRungeKuttaStep(start: Point, h: number): Point {
  const [k1, k2, k3, k4] = computeStages(start, h).map(({slope}) => slope);
  return advancePoint(start, (k1 + 2 * k2 + 2 * k3 + k4) / 6, h);
}

export function traceSolution(
  computeStep: StepFunction,
  endTime: number,
  stepCount: number,
): Point[] {
  const points = [INITIAL_POINT];
  for (let i = 0; i < stepCount; i++) {
    points.push(computeStep(points[i], endTime / stepCount));
  }
  return points;
}
