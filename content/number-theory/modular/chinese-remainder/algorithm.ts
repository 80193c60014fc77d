export interface Congruence {
  remainder: number;
  modulus: number;
}

export interface Merge {
  previous: Congruence;
  congruence: Congruence;
  gcd: number;
  /** Satisfies `coefficient * previous.modulus ≡ gcd (mod congruence.modulus)`. */
  coefficient: number;
  difference: number;
  /** The ratio of the merged modulus to the previous one. */
  factor: number;
  /** Null when `congruence` contradicts `previous`. */
  result: {stepCount: number; solution: Congruence} | null;
}

export const WORKED_EXAMPLE: Congruence[] = [
  {remainder: 3, modulus: 4},
  {remainder: 1, modulus: 5},
  {remainder: 3, modulus: 6},
];

export function reduceModulo(value: number, modulus: number): number {
  return ((value % modulus) + modulus) % modulus;
}

function computeExtendedGcd(a: number, b: number): [number, number] {
  let [u, nextU] = [1, 0];
  while (b !== 0) {
    [u, nextU] = [nextU, u - Math.floor(a / b) * nextU];
    [a, b] = [b, a % b];
  }
  return [a, u];
}

export function* mergeCongruences(
  congruences: readonly Congruence[],
): Generator<Merge> {
  let previous: Congruence = {remainder: 0, modulus: 1};
  for (const congruence of congruences) {
    const {remainder, modulus} = congruence;
    const [gcd, coefficient] = computeExtendedGcd(previous.modulus, modulus);
    const difference = reduceModulo(remainder - previous.remainder, modulus);
    const factor = modulus / gcd;
    const merge = {previous, congruence, gcd, coefficient, difference, factor};
    if (difference % gcd !== 0) {
      yield {...merge, result: null};
      return;
    }
    const stepCount = reduceModulo(coefficient * (difference / gcd), factor);
    const solution = {
      remainder: previous.remainder + stepCount * previous.modulus,
      modulus: previous.modulus * factor,
    };
    yield {...merge, result: {stepCount, solution}};
    previous = solution;
  }
}

/** The solutions of `previous` that are below the merged modulus. */
export function listCandidates({previous, factor}: Merge): number[] {
  return Array.from(
    {length: factor},
    (_, stepCount) => previous.remainder + stepCount * previous.modulus,
  );
}
