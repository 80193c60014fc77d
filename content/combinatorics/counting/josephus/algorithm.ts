export interface Round {
  /** The people in the circle before this round's elimination. */
  circle: number[];
  /** The index of the previous elimination; it may equal `circle.length`. */
  startIndex: number;
  /** The eliminated person's index; in the last round, the survivor's. */
  index: number;
}

export function* simulateJosephus(n: number, k: number): Generator<Round> {
  const circle = Array.from({length: n}, (_, index) => index + 1);
  let startIndex = 0;
  while (circle.length > 0) {
    const index = (startIndex + k - 1) % circle.length;
    yield {circle: [...circle], startIndex, index};
    circle.splice(index, 1);
    startIndex = index;
  }
}

export function findSurvivorIndex(n: number, k: number): number {
  let index = 0;
  for (let size = 2; size <= n; size++) {
    index = (index + k) % size;
  }
  return index;
}
