export type RealFunction = (x: number) => number;

export interface Bracket {
  a: number;
  b: number;
}

export function createPolynomial(coefficients: number[]): RealFunction {
  return x =>
    coefficients.reduce((value, coefficient) => value * x + coefficient, 0);
}

export function getMidpoint({a, b}: Bracket): number {
  return (a + b) / 2;
}

/**
 * Lists the brackets from `initial` on; `f` must change sign across it. The
 * result of the method is the midpoint of the last bracket.
 */
export function listBrackets(
  f: RealFunction,
  initial: Bracket,
  epsilon: number,
): Bracket[] {
  const brackets = [initial];
  const leftSign = Math.sign(f(initial.a));
  let {a, b} = initial;
  while (b - a > 2 * epsilon) {
    const midpoint = getMidpoint({a, b});
    const value = f(midpoint);
    if (value === 0) {
      break;
    }
    if (Math.sign(value) === leftSign) {
      a = midpoint;
    } else {
      b = midpoint;
    }
    brackets.push({a, b});
  }
  return brackets;
}
