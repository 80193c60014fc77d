/** Moves the smaller of two elements to index `low`. */
export interface Comparator {
  low: number;
  high: number;
  swapped: boolean;
}

export interface Layer {
  /** The length of the blocks that this layer's phase sorts. */
  blockSize: number;
  /** Index `i` is compared with index `i ^ mask`. */
  mask: number;
  comparators: Comparator[];
  /** The array after the layer. */
  values: number[];
}

function applyLayer(values: number[], blockSize: number, mask: number): Layer {
  const comparators: Comparator[] = [];
  for (let low = 0; low < values.length; low++) {
    const high = low ^ mask;
    if (low < high && high < values.length) {
      const swapped = values[low] > values[high];
      if (swapped) {
        [values[low], values[high]] = [values[high], values[low]];
      }
      comparators.push({low, high, swapped});
    }
  }
  return {blockSize, mask, comparators, values: [...values]};
}

export function* bitonicSort(input: readonly number[]): Generator<Layer> {
  const values = [...input];
  for (let blockSize = 2; blockSize / 2 < values.length; blockSize *= 2) {
    yield applyLayer(values, blockSize, blockSize - 1);
    for (let distance = blockSize / 4; distance >= 1; distance /= 2) {
      yield applyLayer(values, blockSize, distance);
    }
  }
}
