export interface Operation {
  type: 'unite' | 'query';
  u: number;
  v: number;
}

export interface Forest {
  parents: number[];
  /** Up to date only for roots. */
  sizes: number[];
}

export type ForestEvent =
  /** `path` runs from an element to its root. */
  | {action: 'find'; path: number[]}
  | {action: 'compress'; node: number; root: number}
  | {action: 'compare'; roots: [number, number]}
  | {action: 'link'; node: number; root: number};

export const SAMPLE_SIZE = 8;

export function createUnions(...pairs: [number, number][]): Operation[] {
  return pairs.map(([u, v]) => ({type: 'unite', u, v}));
}

/** The operations of each numbered step of the worked example. */
export const SAMPLE_STEPS: Operation[][] = [
  createUnions([0, 1], [2, 3], [4, 5], [6, 7]),
  [...createUnions([1, 3], [5, 7]), {type: 'query', u: 1, v: 5}],
  createUnions([2, 6]),
];

export const SAMPLE_QUERY: Operation = {type: 'query', u: 7, v: 1};

export function createForest(size: number): Forest {
  return {
    parents: Array.from({length: size}, (_, index) => index),
    sizes: new Array<number>(size).fill(1),
  };
}

function* findRoot(
  {parents}: Forest,
  element: number,
): Generator<ForestEvent, number> {
  const path = [element];
  let root = element;
  while (parents[root] !== root) {
    root = parents[root];
    path.push(root);
  }
  yield {action: 'find', path};
  for (const node of path) {
    if (parents[node] !== root) {
      parents[node] = root;
      yield {action: 'compress', node, root};
    }
  }
  return root;
}

/** Mutates `forest` as the events are consumed. */
export function* runOperation(
  forest: Forest,
  {type, u, v}: Operation,
): Generator<ForestEvent> {
  const {parents, sizes} = forest;
  const a = yield* findRoot(forest, u);
  const b = yield* findRoot(forest, v);
  yield {action: 'compare', roots: [a, b]};
  if (type === 'unite' && a !== b) {
    const [root, node] = sizes[a] < sizes[b] ? [b, a] : [a, b];
    parents[node] = root;
    sizes[root] += sizes[node];
    yield {action: 'link', node, root};
  }
}
