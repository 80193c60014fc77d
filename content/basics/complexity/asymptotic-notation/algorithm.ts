/** Called once for each comparison that reads an array element. */
export type ComparisonHandler = () => void;

export function hasDuplicateByPairs(
  values: number[],
  onComparison: (firstIndex: number, secondIndex: number) => void,
): boolean {
  for (let i = 0; i < values.length - 1; i++) {
    for (let j = i + 1; j < values.length; j++) {
      onComparison(i, j);
      if (values[i] === values[j]) {
        return true;
      }
    }
  }
  return false;
}

function mergeSort(
  values: number[],
  onComparison: ComparisonHandler,
): number[] {
  if (values.length < 2) {
    return values;
  }
  const middle = Math.floor(values.length / 2);
  const left = mergeSort(values.slice(0, middle), onComparison);
  const right = mergeSort(values.slice(middle), onComparison);
  const merged: number[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  while (leftIndex < left.length && rightIndex < right.length) {
    onComparison();
    if (left[leftIndex] <= right[rightIndex]) {
      merged.push(left[leftIndex++]);
    } else {
      merged.push(right[rightIndex++]);
    }
  }
  return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
}

export function hasDuplicateBySorting(
  values: number[],
  onComparison: ComparisonHandler,
): boolean {
  const sorted = mergeSort(values, onComparison);
  for (let index = 1; index < sorted.length; index++) {
    onComparison();
    if (sorted[index - 1] === sorted[index]) {
      return true;
    }
  }
  return false;
}

export function hasKeyByLinearSearch(
  values: number[],
  key: number,
  onComparison: ComparisonHandler,
): boolean {
  for (const value of values) {
    onComparison();
    if (value === key) {
      return true;
    }
  }
  return false;
}

export function hasKeyByBinarySearch(
  sorted: number[],
  key: number,
  onComparison: ComparisonHandler,
): boolean {
  let left = 0;
  let right = sorted.length - 1;
  while (left <= right) {
    const middle = Math.floor((left + right) / 2);
    // One three-way comparison.
    onComparison();
    if (sorted[middle] === key) {
      return true;
    }
    if (sorted[middle] < key) {
      left = middle + 1;
    } else {
      right = middle - 1;
    }
  }
  return false;
}
