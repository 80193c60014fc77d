export interface MarkState {
  /** The object whose fields were just scanned; null after the roots. */
  scanned: number | null;
  marked: boolean[];
  stack: number[];
}

export const SAMPLE_ROOTS = {x: 0, y: 3};

/** The non-null fields of the object at each address. */
export const SAMPLE_FIELDS = [[2, 6], [4], [0], [6], [1, 5], [6], []];

export function* markObjects(
  fields: number[][],
  roots: number[],
): Generator<MarkState> {
  const marked = fields.map(() => false);
  const stack: number[] = [];
  function markAddresses(addresses: number[]): void {
    for (const address of addresses) {
      if (!marked[address]) {
        marked[address] = true;
        stack.push(address);
      }
    }
  }

  markAddresses(roots);
  yield {scanned: null, marked: [...marked], stack: [...stack]};
  for (
    let address = stack.pop();
    address !== undefined;
    address = stack.pop()
  ) {
    markAddresses(fields[address]);
    yield {scanned: address, marked: [...marked], stack: [...stack]};
  }
}
