/** The first value of a sequence that is not yet in the output. */
export interface Head {
  value: number;
  source: number;
  index: number;
}

/** The state after one value was moved to the output. */
export interface State {
  removed: Head;
  inserted: Head | null;
  heap: Head[];
}

export function compareHeads(left: Head, right: Head): number {
  return left.value - right.value || left.source - right.source;
}

function siftDown(heap: Head[], parent: number): void {
  let smallest = parent;
  for (const child of [2 * parent + 1, 2 * parent + 2]) {
    if (child < heap.length && compareHeads(heap[child], heap[smallest]) < 0) {
      smallest = child;
    }
  }
  if (smallest !== parent) {
    [heap[parent], heap[smallest]] = [heap[smallest], heap[parent]];
    siftDown(heap, smallest);
  }
}

export function* kWayMerge(sequences: number[][]): Generator<State> {
  function readHead(source: number, index: number): Head | null {
    const value = sequences[source].at(index);
    return value === undefined ? null : {value, source, index};
  }

  const heap = sequences.flatMap((_, source) => readHead(source, 0) ?? []);
  for (let i = Math.floor(heap.length / 2) - 1; i >= 0; i--) {
    siftDown(heap, i);
  }
  while (heap.length > 0) {
    const removed = heap[0];
    const inserted = readHead(removed.source, removed.index + 1);
    if (inserted) {
      heap[0] = inserted;
    } else {
      heap[0] = heap[heap.length - 1];
      heap.pop();
    }
    siftDown(heap, 0);
    yield {removed, inserted, heap: [...heap]};
  }
}
