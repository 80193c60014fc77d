export const WORKED_EXAMPLE = {p: 13, q: 23, e: 5, plaintext: 42};

export interface PowerStep {
  /** The power of two that this bit of the exponent represents. */
  weight: number;
  /** The base raised to `weight`, reduced by the modulus. */
  square: number;
  isBitSet: boolean;
  previousProduct: number;
  product: number;
}

export interface PowerTrace {
  base: number;
  exponent: number;
  modulus: number;
  steps: PowerStep[];
  result: number;
}

/** Returns null when `value` and `modulus` are not coprime. */
export function computeInverse(value: number, modulus: number): number | null {
  let [a, b] = [value, modulus];
  let [u, nextU] = [1, 0];
  while (b !== 0) {
    [u, nextU] = [nextU, u - Math.floor(a / b) * nextU];
    [a, b] = [b, a % b];
  }
  return a === 1 ? (u + modulus) % modulus : null;
}

export function tracePower(
  base: number,
  exponent: number,
  modulus: number,
): PowerTrace {
  const steps: PowerStep[] = [];
  let square = base;
  let product = 1;
  for (let weight = 1; weight <= exponent; weight *= 2) {
    const isBitSet = Math.floor(exponent / weight) % 2 === 1;
    const previousProduct = product;
    if (isBitSet) {
      product = (product * square) % modulus;
    }
    steps.push({weight, square, isBitSet, previousProduct, product});
    square = (square * square) % modulus;
  }
  return {base, exponent, modulus, steps, result: product};
}
