/** One call on the range from `left` to `right`, with both ends. */
export interface Call {
  method: 'partition' | 'heapsort' | 'insertionSort';
  /** The array at the start of the call. */
  values: number[];
  left: number;
  right: number;
  depth: number;
}

interface Options {
  /** Ranges of at most this length use insertion sort. */
  threshold?: number;
  /** `Infinity` disables heapsort. */
  depthLimit?: number;
  isLess?: (a: number, b: number) => boolean;
  onCall?: (call: Call) => void;
}

export function introsort(
  input: readonly number[],
  {
    threshold = 16,
    depthLimit = 2 * Math.floor(Math.log2(input.length)),
    isLess = (a, b) => a < b,
    onCall,
  }: Options = {},
): number[] {
  const values = [...input];

  function swapValues(i: number, j: number): void {
    [values[i], values[j]] = [values[j], values[i]];
  }

  /** Moves the smaller value to index `i`, and returns true if it swapped. */
  function orderPair(i: number, j: number): boolean {
    const isInverted = isLess(values[j], values[i]);
    if (isInverted) {
      swapValues(i, j);
    }
    return isInverted;
  }

  function partitionRange(left: number, right: number): number {
    const middle = Math.floor((left + right) / 2);
    orderPair(left, middle);
    orderPair(middle, right);
    orderPair(left, middle);
    const pivot = values[middle];
    for (let i = left, j = right; ; i++, j--) {
      while (isLess(values[i], pivot)) {
        i++;
      }
      while (isLess(pivot, values[j])) {
        j--;
      }
      if (i >= j) {
        return j;
      }
      swapValues(i, j);
    }
  }

  function siftDown(offset: number, parent: number, size: number): void {
    let child = 2 * parent + 1;
    if (
      child + 1 < size &&
      isLess(values[offset + child], values[offset + child + 1])
    ) {
      child++;
    }
    if (child < size && orderPair(offset + child, offset + parent)) {
      siftDown(offset, child, size);
    }
  }

  function heapsort(left: number, right: number): void {
    const count = right - left + 1;
    for (let root = Math.floor(count / 2) - 1; root >= 0; root--) {
      siftDown(left, root, count);
    }
    for (let size = count - 1; size > 0; size--) {
      swapValues(left, left + size);
      siftDown(left, 0, size);
    }
  }

  function insertionSort(left: number, right: number): void {
    for (let i = left + 1; i <= right; i++) {
      let j = i;
      while (j > left && orderPair(j - 1, j)) {
        j--;
      }
    }
  }

  function sortRange(left: number, right: number, depth: number): void {
    const reportCall = (method: Call['method']) =>
      onCall?.({method, values: [...values], left, right, depth});
    if (right - left + 1 <= threshold) {
      reportCall('insertionSort');
      insertionSort(left, right);
    } else if (depth === depthLimit) {
      reportCall('heapsort');
      heapsort(left, right);
    } else {
      reportCall('partition');
      const split = partitionRange(left, right);
      sortRange(left, split, depth + 1);
      sortRange(split + 1, right, depth + 1);
    }
  }

  sortRange(0, values.length - 1, 0);
  return values;
}

/**
 * Returns a permutation on which the first `levelCount` partitions are as
 * uneven as possible. It sorts indexes and assigns their values lazily: the
 * likely pivot gets the smallest unused value (McIlroy's adversary).
 */
export function createAdversarialInput(
  length: number,
  levelCount = Infinity,
): number[] {
  const UNASSIGNED = Infinity;
  const values = new Array<number>(length).fill(UNASSIGNED);
  let nextValue = 0;
  let likelyPivot = 0;

  function isLess(a: number, b: number): boolean {
    if (values[a] === UNASSIGNED && values[b] === UNASSIGNED) {
      values[a === likelyPivot ? a : b] = nextValue++;
    }
    if (values[a] === UNASSIGNED) {
      likelyPivot = a;
    } else if (values[b] === UNASSIGNED) {
      likelyPivot = b;
    }
    return values[a] < values[b];
  }

  introsort([...values.keys()], {depthLimit: levelCount, isLess});
  return values.map(value => (value === UNASSIGNED ? nextValue++ : value));
}
