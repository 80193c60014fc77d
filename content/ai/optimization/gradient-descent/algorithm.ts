import type {Point} from '@kit';

const DIVERGENCE_LIMIT = 1e9;

export interface Term {
  coefficient: number;
  xPower: number;
  yPower: number;
}

export interface Settings {
  learningRate: number;
  tolerance: number;
  maxSteps: number;
}

export interface Iteration {
  point: Point;
  gradient: Point;
  gradientLength: number;
  status: 'running' | 'converged' | 'diverged' | 'limitReached';
}

export function createPolynomial(rows: number[][]): Term[] {
  return rows.map(([coefficient, xPower, yPower]) => ({
    coefficient,
    xPower,
    yPower,
  }));
}

export const SAMPLE_POLYNOMIAL = createPolynomial([
  [1, 2, 0],
  [4, 0, 2],
]);
export const SAMPLE_START: Point = {x: 4, y: 1};
export const SAMPLE_SETTINGS: Settings = {
  learningRate: 0.2,
  tolerance: 1,
  maxSteps: 60,
};

export function evaluatePolynomial(terms: Term[], {x, y}: Point): number {
  return terms.reduce(
    (sum, {coefficient, xPower, yPower}) =>
      sum + coefficient * x ** xPower * y ** yPower,
    0,
  );
}

function computeGradient(terms: Term[], {x, y}: Point): Point {
  const gradient = {x: 0, y: 0};
  for (const {coefficient, xPower, yPower} of terms) {
    if (xPower > 0) {
      gradient.x += coefficient * xPower * x ** (xPower - 1) * y ** yPower;
    }
    if (yPower > 0) {
      gradient.y += coefficient * yPower * x ** xPower * y ** (yPower - 1);
    }
  }
  return gradient;
}

export function* gradientDescent(
  terms: Term[],
  start: Point,
  {learningRate, tolerance, maxSteps}: Settings,
): Generator<Iteration> {
  let point = start;
  let status: Iteration['status'] = 'running';
  for (let stepCount = 0; status === 'running'; stepCount++) {
    const gradient = computeGradient(terms, point);
    const gradientLength = Math.hypot(gradient.x, gradient.y);
    if (gradientLength < tolerance) {
      status = 'converged';
    } else if (gradientLength > DIVERGENCE_LIMIT) {
      status = 'diverged';
    } else if (stepCount === maxSteps) {
      status = 'limitReached';
    }
    yield {point, gradient, gradientLength, status};
    point = {
      x: point.x - learningRate * gradient.x,
      y: point.y - learningRate * gradient.y,
    };
  }
}
