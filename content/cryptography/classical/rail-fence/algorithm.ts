export interface Visit {
  row: number;
  /** The character's index in the plaintext. */
  index: number;
  /** The distance from the row's previous character, or 0 for its first. */
  distance: number;
}

export function getPeriod(rowCount: number): number {
  return Math.max(1, 2 * (rowCount - 1));
}

/** Returns one visit for each character, in ciphertext order. */
export function listVisits(length: number, rowCount: number): Visit[] {
  const period = getPeriod(rowCount);
  const visits: Visit[] = [];
  for (let row = 0; row < Math.min(rowCount, length); row++) {
    let index = row;
    let previousIndex = row;
    let step = period - 2 * row;
    while (index < length) {
      if (step > 0) {
        visits.push({row, index, distance: index - previousIndex});
        previousIndex = index;
      }
      index += step;
      step = period - step;
    }
  }
  return visits;
}
