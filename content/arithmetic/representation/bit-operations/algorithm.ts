export const BIT_COUNT = 8;

/** The bit position of each cell, from left to right. */
export const BIT_POSITIONS = [7, 6, 5, 4, 3, 2, 1, 0];

export interface BitRemoval {
  before: number;
  after: number;
  position: number;
}

export function* clearLowestOnes(x: number): Generator<BitRemoval> {
  while (x !== 0) {
    const after = x & (x - 1);
    yield {before: x, after, position: 31 - Math.clz32(x ^ after)};
    x = after;
  }
}
