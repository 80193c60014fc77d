export interface Trial {
  n: number;
  divisor: number;
  /** Null in the last trial, where `divisor` squared exceeds the prime `n`. */
  remainder: number | null;
}

/** Factorizes `n` ≥ 2 by trial division. */
export function* generateTrials(n: number): Generator<Trial> {
  let divisor = 2;
  while (divisor * divisor <= n) {
    const remainder = n % divisor;
    yield {n, divisor, remainder};
    if (remainder === 0) {
      n /= divisor;
    } else {
      divisor++;
    }
  }
  yield {n, divisor, remainder: null};
}
