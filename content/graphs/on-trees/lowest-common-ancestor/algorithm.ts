export interface JumpTable {
  depths: number[];
  /** `ancestors[k][v]` is 2^k levels above `v`. The root is its own parent. */
  ancestors: number[][];
}

export interface State {
  action:
    | 'start'
    | 'skip'
    | 'lift'
    | 'aligned'
    | 'meet'
    | 'reject'
    | 'jump'
    | 'finish';
  u: number;
  v: number;
  /** The length of the jump that was tested, or 0. */
  jumpLength: number;
  jumps: {from: number; to: number}[];
  answer?: number;
}

export const SAMPLE_PARENTS = [0, 0, 0, 1, 1, 2, 3, 4, 4, 6, 7, 9, 11, 12];

export function listChildren(parents: number[], parent: number): number[] {
  return [...parents.keys()].filter(v => v !== 0 && parents[v] === parent);
}

/** A vertex that is not connected to the root gets the depth -1. */
export function computeDepths(parents: number[]): number[] {
  const depths = parents.map(() => -1);
  depths[0] = 0;
  const queue = [0];
  for (const parent of queue) {
    for (const child of listChildren(parents, parent)) {
      depths[child] = depths[parent] + 1;
      queue.push(child);
    }
  }
  return depths;
}

export function buildJumpTable(parents: number[]): JumpTable {
  const depths = computeDepths(parents);
  const ancestors = [parents];
  while (2 ** ancestors.length <= Math.max(...depths)) {
    const previous = ancestors[ancestors.length - 1];
    ancestors.push(previous.map(ancestor => previous[ancestor]));
  }
  return {depths, ancestors};
}

export function* findLca(
  {depths, ancestors}: JumpTable,
  first: number,
  second: number,
): Generator<State> {
  let [u, v] =
    depths[first] < depths[second] ? [second, first] : [first, second];
  function createState(
    action: State['action'],
    jumpLength = 0,
    jumps: State['jumps'] = [],
  ): State {
    return {action, u, v, jumpLength, jumps};
  }

  yield createState('start');
  for (let k = ancestors.length - 1; k >= 0; k--) {
    if (depths[u] - depths[v] >= 2 ** k) {
      const jump = {from: u, to: ancestors[k][u]};
      u = jump.to;
      yield createState('lift', 2 ** k, [jump]);
    } else if (depths[u] > depths[v]) {
      yield createState('skip', 2 ** k);
    }
  }
  if (u === v) {
    yield {...createState('meet'), answer: u};
    return;
  }
  yield createState('aligned');
  for (let k = ancestors.length - 1; k >= 0; k--) {
    const jumps = [u, v].map(from => ({from, to: ancestors[k][from]}));
    if (ancestors[k][u] === ancestors[k][v]) {
      yield createState('reject', 2 ** k, jumps);
    } else {
      u = ancestors[k][u];
      v = ancestors[k][v];
      yield createState('jump', 2 ** k, jumps);
    }
  }
  yield {...createState('finish'), answer: ancestors[0][u]};
}
