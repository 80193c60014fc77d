export const FIRST_TERM = 2;

export interface Step {
  x: number;
  y: number;
  divisor: number;
}

/** Exact while `modulus` squared is below 2^53. */
export function getNextTerm(x: number, modulus: number): number {
  return (x * x + 1) % modulus;
}

function computeGcd(a: number, b: number): number {
  return b === 0 ? a : computeGcd(b, a % b);
}

/** Runs one attempt, with c = 1. The last step's `divisor` may equal `n`. */
export function* pollardRho(n: number): Generator<Step> {
  let x = FIRST_TERM;
  let y = FIRST_TERM;
  let divisor = 1;
  while (divisor === 1) {
    x = getNextTerm(x, n);
    y = getNextTerm(getNextTerm(y, n), n);
    divisor = computeGcd(Math.abs(x - y), n);
    yield {x, y, divisor};
  }
}
