export interface Trace {
  /** The indexes compared with the key while the bound doubles. */
  doublingProbes: number[];
  /** Each binary search step, on the half-open range [left, right). */
  binarySteps: {left: number; right: number; middle: number}[];
  lowerBound: number;
}

export function traceExponentialSearch(
  length: number,
  isBelowKey: (index: number) => boolean,
): Trace {
  const doublingProbes = [];
  let left = 0;
  let right = 0;
  while (right < length) {
    doublingProbes.push(right);
    if (!isBelowKey(right)) {
      break;
    }
    left = right + 1;
    right = 2 * right + 1;
  }
  right = Math.min(right, length);

  const binarySteps = [];
  while (left < right) {
    const middle = Math.floor((left + right) / 2);
    binarySteps.push({left, right, middle});
    if (isBelowKey(middle)) {
      left = middle + 1;
    } else {
      right = middle;
    }
  }
  return {doublingProbes, binarySteps, lowerBound: left};
}
