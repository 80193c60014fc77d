export type Update = [key: number, count: number];

export type HashFunction = (key: number) => number;

const PRIME = 2n ** 31n - 1n;
const SEED = 123456789n;

export const SAMPLE_UPDATES: Update[] = [
  [1, 8],
  [2, 5],
  [3, 2],
  [8, 1],
  [7, 3],
];

/** Returns the programs' hash function for each row. */
export function createHashFunctions(
  depth: number,
  width: number,
): HashFunction[] {
  let state = SEED;
  function generateRandom(): bigint {
    state = (state * 48271n) % PRIME;
    return state;
  }

  return Array.from({length: depth}, () => {
    const a = generateRandom();
    const b = generateRandom();
    return key => Number((a * BigInt(key) + b) % PRIME) % width;
  });
}

export class CountMinSketch {
  readonly counters: number[][];
  private readonly hashFunctions: HashFunction[];

  constructor(depth: number, width: number, updates: Update[]) {
    this.hashFunctions = createHashFunctions(depth, width);
    this.counters = Array.from({length: depth}, () =>
      new Array<number>(width).fill(0),
    );
    for (const [key, count] of updates) {
      for (const [row, column] of this.getColumns(key).entries()) {
        this.counters[row][column] += count;
      }
    }
  }

  getColumns(key: number): number[] {
    return this.hashFunctions.map(hashKey => hashKey(key));
  }

  readCounters(key: number): number[] {
    return this.getColumns(key).map(
      (column, row) => this.counters[row][column],
    );
  }

  estimateCount(key: number): number {
    return Math.min(...this.readCounters(key));
  }
}
