export interface Addition {
  index: number;
  a: number;
  b: number;
  sum: number;
}

export function* iterateFibonacci(n: number): Generator<Addition> {
  let [a, b] = [0, 1];
  for (let index = 2; index <= n; index++) {
    const sum = a + b;
    yield {index, a, b, sum};
    [a, b] = [b, sum];
  }
}
