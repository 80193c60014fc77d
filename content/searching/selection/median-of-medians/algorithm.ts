const GROUP_SIZE = 5;

export interface Call {
  values: number[];
  k: number;
  /** The median of medians; null in the base case, where `values` is sorted. */
  pivot: number | null;
}

export function sortValues(values: number[]): number[] {
  return values.toSorted((a, b) => a - b);
}

export function getMedian(values: number[]): number {
  return sortValues(values)[Math.floor(values.length / 2)];
}

export function splitIntoGroups(values: number[]): number[][] {
  const groups = [];
  for (let start = 0; start < values.length; start += GROUP_SIZE) {
    groups.push(values.slice(start, start + GROUP_SIZE));
  }
  return groups;
}

/** Appends each call to `calls`, except those that only choose a pivot. */
export function selectElement(
  values: number[],
  k: number,
  calls: Call[] = [],
): number {
  if (values.length <= GROUP_SIZE) {
    const sorted = sortValues(values);
    calls.push({values: sorted, k, pivot: null});
    return sorted[k];
  }
  const medians = splitIntoGroups(values).map(getMedian);
  const pivot = selectElement(medians, Math.floor(medians.length / 2));
  calls.push({values, k, pivot});

  const smaller = values.filter(value => value < pivot);
  const larger = values.filter(value => value > pivot);
  if (k < smaller.length) {
    return selectElement(smaller, k, calls);
  }
  const largerStart = values.length - larger.length;
  if (k >= largerStart) {
    return selectElement(larger, k - largerStart, calls);
  }
  return pivot;
}
