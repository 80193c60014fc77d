/** Both ends are included. */
export interface Query {
  left: number;
  right: number;
}

export function buildPrefixSums(values: readonly number[]): number[] {
  const prefixSums = [0];
  for (let i = 0; i < values.length; i++) {
    prefixSums.push(prefixSums[i] + values[i]);
  }
  return prefixSums;
}

export function sumRange(
  prefixSums: readonly number[],
  {left, right}: Query,
): number {
  return prefixSums[right + 1] - prefixSums[left];
}
