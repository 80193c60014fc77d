const COLUMN_COUNT = 10;

export type SieveEvent =
  | {type: 'prime'; p: number}
  | {type: 'composite'; p: number}
  | {type: 'mark'; p: number; multiple: number; isRepeated: boolean};

export function* sieveOfEratosthenes(n: number): Generator<SieveEvent> {
  const isPrime = Array<boolean>(n + 1).fill(true);
  for (let p = 2; p * p <= n; p++) {
    if (!isPrime[p]) {
      yield {type: 'composite', p};
      continue;
    }
    yield {type: 'prime', p};
    for (let multiple = p * p; multiple <= n; multiple += p) {
      yield {type: 'mark', p, multiple, isRepeated: !isPrime[multiple]};
      isPrime[multiple] = false;
    }
  }
}

/** Arranges 1..n in rows of ten. Cells outside 2..n are null. */
export function createNumberRows(n: number): (number | null)[][] {
  return Array.from({length: Math.ceil(n / COLUMN_COUNT)}, (_row, row) =>
    Array.from({length: COLUMN_COUNT}, (_cell, column) => {
      const value = row * COLUMN_COUNT + column + 1;
      return value >= 2 && value <= n ? value : null;
    }),
  );
}
