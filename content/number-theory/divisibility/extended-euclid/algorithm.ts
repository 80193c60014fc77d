/** Satisfies `remainder = a * x + b * y`. */
export interface Row {
  /** The quotient that produced the row; null in the two initial rows. */
  quotient: number | null;
  remainder: number;
  x: number;
  y: number;
}

/** Returns all rows. The last has remainder 0, and the GCD is just before it. */
export function traceExtendedEuclid(a: number, b: number): Row[] {
  let previous: Row = {quotient: null, remainder: a, x: 1, y: 0};
  let current: Row = {quotient: null, remainder: b, x: 0, y: 1};
  const rows = [previous, current];
  while (current.remainder !== 0) {
    const quotient = Math.floor(previous.remainder / current.remainder);
    const next: Row = {
      quotient,
      remainder: previous.remainder - quotient * current.remainder,
      x: previous.x - quotient * current.x,
      y: previous.y - quotient * current.y,
    };
    rows.push(next);
    previous = current;
    current = next;
  }
  return rows;
}
