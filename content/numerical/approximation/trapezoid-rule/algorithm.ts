import type {Coordinates} from '@kit';

export type Rule = 'left' | 'right' | 'midpoint' | 'trapezoid';

export interface Integral {
  /** Polynomial coefficients, from the highest power. */
  coefficients: number[];
  a: number;
  b: number;
}

export interface Subinterval {
  start: number;
  end: number;
  startHeight: number;
  endHeight: number;
  /** Negative below the x axis. */
  area: number;
}

export const SAMPLE_INTEGRAL: Integral = {coefficients: [-1, 6, 0], a: 0, b: 4};

/** Where each rule samples its two heights, as fractions of the width. */
const SAMPLE_OFFSETS: Record<Rule, [number, number]> = {
  left: [0, 0],
  right: [1, 1],
  midpoint: [0.5, 0.5],
  trapezoid: [0, 1],
};

export function evaluatePolynomial(coefficients: number[], x: number): number {
  return coefficients.reduce(
    (value, coefficient) => value * x + coefficient,
    0,
  );
}

export function integrateExactly({coefficients, a, b}: Integral): number {
  const antiderivative = [
    ...coefficients.map((value, i) => value / (coefficients.length - i)),
    0,
  ];
  return (
    evaluatePolynomial(antiderivative, b) -
    evaluatePolynomial(antiderivative, a)
  );
}

export function listSubintervals(
  {coefficients, a, b}: Integral,
  rule: Rule,
  n: number,
): Subinterval[] {
  const h = (b - a) / n;
  return Array.from({length: n}, (_, i) => {
    const start = a + i * h;
    const [startHeight, endHeight] = SAMPLE_OFFSETS[rule].map(offset =>
      evaluatePolynomial(coefficients, start + offset * h),
    );
    const area = (h * (startHeight + endHeight)) / 2;
    return {start, end: start + h, startHeight, endHeight, area};
  });
}

export function sumAreas(subintervals: Subinterval[]): number {
  return subintervals.reduce((sum, {area}) => sum + area, 0);
}

export function listVertices({
  start,
  end,
  startHeight,
  endHeight,
}: Subinterval): Coordinates[] {
  return [
    [start, 0],
    [start, startHeight],
    [end, endHeight],
    [end, 0],
  ];
}
