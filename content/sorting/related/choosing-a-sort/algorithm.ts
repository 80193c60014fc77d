/** Performs the elementary operations of a sort, and counts them. */
export class OperationCounter<Item> {
  comparisons = 0;
  writes = 0;

  constructor(private readonly getKey: (item: Item) => number) {}

  isLess(left: Item, right: Item): boolean {
    this.comparisons++;
    return this.getKey(left) < this.getKey(right);
  }

  writeItem(items: Item[], index: number, item: Item): void {
    this.writes++;
    items[index] = item;
  }

  swapItems(items: Item[], i: number, j: number): void {
    const saved = items[i];
    this.writeItem(items, i, items[j]);
    this.writeItem(items, j, saved);
  }
}

function bubbleSort<Item>(
  items: Item[],
  counter: OperationCounter<Item>,
): void {
  for (let last = items.length - 1; last > 0; last--) {
    let swapped = false;
    for (let i = 0; i < last; i++) {
      if (counter.isLess(items[i + 1], items[i])) {
        counter.swapItems(items, i, i + 1);
        swapped = true;
      }
    }
    if (!swapped) {
      return;
    }
  }
}

export function selectionSort<Item>(
  items: Item[],
  counter: OperationCounter<Item>,
): void {
  for (let i = 0; i < items.length - 1; i++) {
    let minIndex = i;
    for (let j = i + 1; j < items.length; j++) {
      if (counter.isLess(items[j], items[minIndex])) {
        minIndex = j;
      }
    }
    if (minIndex !== i) {
      counter.swapItems(items, i, minIndex);
    }
  }
}

export function insertionSort<Item>(
  items: Item[],
  counter: OperationCounter<Item>,
): void {
  for (let i = 1; i < items.length; i++) {
    const item = items[i];
    let j = i;
    while (j > 0 && counter.isLess(item, items[j - 1])) {
      counter.writeItem(items, j, items[j - 1]);
      j--;
    }
    counter.writeItem(items, j, item);
  }
}

function mergeSort<Item>(items: Item[], counter: OperationCounter<Item>): void {
  const buffer = new Array<Item>(items.length);

  function sortRange(left: number, right: number): void {
    if (left >= right) {
      return;
    }
    const middle = Math.floor((left + right) / 2);
    sortRange(left, middle);
    sortRange(middle + 1, right);
    let i = left;
    let j = middle + 1;
    for (let target = left; target <= right; target++) {
      const isRightNext =
        i > middle || (j <= right && counter.isLess(items[j], items[i]));
      counter.writeItem(buffer, target, isRightNext ? items[j++] : items[i++]);
    }
    for (let target = left; target <= right; target++) {
      counter.writeItem(items, target, buffer[target]);
    }
  }

  sortRange(0, items.length - 1);
}

function quicksort<Item>(items: Item[], counter: OperationCounter<Item>): void {
  function partitionRange(left: number, right: number): number {
    const pivot = items[Math.floor((left + right) / 2)];
    let i = left;
    let j = right;
    for (;;) {
      while (counter.isLess(items[i], pivot)) {
        i++;
      }
      while (counter.isLess(pivot, items[j])) {
        j--;
      }
      if (i >= j) {
        return j;
      }
      counter.swapItems(items, i, j);
      i++;
      j--;
    }
  }

  function sortRange(left: number, right: number): void {
    if (left < right) {
      const split = partitionRange(left, right);
      sortRange(left, split);
      sortRange(split + 1, right);
    }
  }

  sortRange(0, items.length - 1);
}

function heapsort<Item>(items: Item[], counter: OperationCounter<Item>): void {
  function siftDown(parent: number, size: number): void {
    let child = 2 * parent + 1;
    if (child + 1 < size && counter.isLess(items[child], items[child + 1])) {
      child++;
    }
    if (child < size && counter.isLess(items[parent], items[child])) {
      counter.swapItems(items, parent, child);
      siftDown(child, size);
    }
  }

  for (let i = Math.floor(items.length / 2) - 1; i >= 0; i--) {
    siftDown(i, items.length);
  }
  for (let last = items.length - 1; last > 0; last--) {
    counter.swapItems(items, 0, last);
    siftDown(0, last);
  }
}

const SORTS = [
  {label: 'bąbelkowe', sort: bubbleSort},
  {label: 'wybieranie', sort: selectionSort},
  {label: 'wstawianie', sort: insertionSort},
  {label: 'scalanie', sort: mergeSort},
  {label: 'quicksort', sort: quicksort},
  {label: 'kopcowanie', sort: heapsort},
];

export interface Measurement {
  label: string;
  comparisons: number;
  writes: number;
}

/** Runs each sort on its own copy of `values`. */
export function measureSorts(values: readonly number[]): Measurement[] {
  return SORTS.map(({label, sort}) => {
    const counter = new OperationCounter<number>(value => value);
    sort([...values], counter);
    const {comparisons, writes} = counter;
    return {label, comparisons, writes};
  });
}
