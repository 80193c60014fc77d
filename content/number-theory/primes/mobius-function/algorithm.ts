export interface SievePass {
  divisor: number;
  multiples: number[];
  /** The values for 1 to `limit` after the pass. */
  values: number[];
}

export function* sieveMobius(limit: number): Generator<SievePass> {
  const values = Array<number>(limit + 1).fill(0);
  values[1] = 1;
  for (let divisor = 1; 2 * divisor <= limit; divisor++) {
    const multiples: number[] = [];
    for (let multiple = 2 * divisor; multiple <= limit; multiple += divisor) {
      values[multiple] -= values[divisor];
      multiples.push(multiple);
    }
    yield {divisor, multiples, values: values.slice(1)};
  }
}
