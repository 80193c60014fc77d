export interface Tangent {
  x: number;
  value: number;
  slope: number;
  /** The tangent's x-intercept; not finite when `slope` is 0. */
  nextX: number;
}

export function evaluatePolynomial(coefficients: number[], x: number): number {
  return coefficients.reduce(
    (value, coefficient) => value * x + coefficient,
    0,
  );
}

function differentiatePolynomial(coefficients: number[]): number[] {
  const degree = coefficients.length - 1;
  return coefficients
    .slice(0, -1)
    .map((coefficient, index) => (degree - index) * coefficient);
}

export function computeTangent(coefficients: number[], x: number): Tangent {
  const value = evaluatePolynomial(coefficients, x);
  const slope = evaluatePolynomial(differentiatePolynomial(coefficients), x);
  return {x, value, slope, nextX: x - value / slope};
}
