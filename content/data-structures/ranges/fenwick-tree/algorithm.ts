export type Operation =
  | {type: 'add'; index: number; delta: number}
  | {type: 'sum'; left: number; right: number};

export const SAMPLE_VALUES = [5, 3, 7, 1, 4, 6, 2, 9];
export const SAMPLE_QUERY = {type: 'sum', left: 3, right: 7} as const;
export const SAMPLE_UPDATE = {type: 'add', index: 4, delta: 5} as const;

export function getLowestBit(cell: number): number {
  return cell & -cell;
}

/** Returns the block sums, indexed from 1. */
export function buildTree(values: number[]): number[] {
  const tree = [0, ...values];
  for (let cell = 1; cell < tree.length; cell++) {
    const parent = cell + getLowestBit(cell);
    if (parent < tree.length) {
      tree[parent] += tree[cell];
    }
  }
  return tree;
}

/** Yields the cells whose blocks partition the first `length` elements. */
export function* visitPrefixCells(length: number): Generator<number> {
  for (let cell = length; cell > 0; cell -= getLowestBit(cell)) {
    yield cell;
  }
}

/** Yields the cells whose blocks contain the element at `index`. */
export function* visitCoveringCells(
  index: number,
  size: number,
): Generator<number> {
  for (let cell = index + 1; cell <= size; cell += getLowestBit(cell)) {
    yield cell;
  }
}
