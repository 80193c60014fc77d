/** The variables at a test of the loop condition. */
export interface LoopState {
  k: number;
  p: bigint;
  w: bigint;
}

/** Yields the state before each iteration, and then the final state. */
export function* tracePower(a: bigint, n: number): Generator<LoopState> {
  let w = 1n;
  let p = a;
  let k = n;
  while (k > 0) {
    yield {k, p, w};
    if (k % 2 === 1) {
      w *= p;
    }
    k = Math.floor(k / 2);
    if (k > 0) {
      p *= p;
    }
  }
  yield {k, p, w};
}
