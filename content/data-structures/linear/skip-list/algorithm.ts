export const SAMPLE_KEYS = [4, 9, 15, 21, 28, 34, 47, 53];
export const INSERTED_KEY = 40;
export const REMOVED_KEY = 21;

const HEAD_INDEX = -1;
const MAX_HEIGHT = 32;
const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;
const SEED = 324;

export interface SkipListNode {
  key: number;
  height: number;
}

export type Cell = [index: number, level: number];

/** Produces the same heights as the programs. */
export function createHeightGenerator(): () => number {
  let randomState = SEED;
  function generateBit(): number {
    randomState = (randomState * MULTIPLIER) % MODULUS;
    return randomState % 2;
  }

  return () => {
    let height = 1;
    while (height < MAX_HEIGHT && generateBit() === 1) {
      height++;
    }
    return height;
  };
}

/** `nodes` are sorted by key; `predecessors` holds one node index a level. */
export function traceSearch(
  nodes: SkipListNode[],
  key: number,
): {path: Cell[]; predecessors: number[]} {
  function findNextIndex(from: number, level: number): number {
    return nodes.findIndex(({height}, index) => index > from && height > level);
  }

  const levelCount = Math.max(...nodes.map(({height}) => height));
  const path: Cell[] = [];
  const predecessors: number[] = [];
  let current = HEAD_INDEX;
  for (let level = levelCount - 1; level >= 0; level--) {
    path.push([current, level]);
    let next = findNextIndex(current, level);
    while (next !== -1 && nodes[next].key < key) {
      current = next;
      path.push([current, level]);
      next = findNextIndex(current, level);
    }
    predecessors[level] = current;
  }
  return {path, predecessors};
}
