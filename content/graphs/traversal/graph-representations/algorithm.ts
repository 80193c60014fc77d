import type {GraphInput} from '@player';

export interface State {
  action: 'start' | 'add' | 'addReverse' | 'finish';
  matrix: number[][];
  lists: number[][];
  /** The entry that was just written, and the index of its edge. */
  entry?: {from: number; to: number; edgeIndex: number};
}

export const SAMPLE_GRAPH = {
  edges: [
    [0, 1],
    [0, 3],
    [1, 2],
    [1, 3],
    [2, 4],
    [3, 4],
  ],
  positions: [
    [0, 0.5],
    [1, 0],
    [2.3, 0],
    [1, 1],
    [2.3, 1],
  ],
};

export function* buildRepresentations(
  {vertexCount, edges}: GraphInput,
  isDirected: boolean,
): Generator<State> {
  const matrix = Array.from({length: vertexCount}, () =>
    new Array<number>(vertexCount).fill(0),
  );
  const lists = Array.from({length: vertexCount}, (): number[] => []);
  function createState(action: State['action'], entry?: State['entry']): State {
    return {
      action,
      matrix: matrix.map(row => [...row]),
      lists: lists.map(list => [...list]),
      entry,
    };
  }

  yield createState('start');
  for (const [edgeIndex, {from, to}] of edges.entries()) {
    matrix[from][to]++;
    lists[from].push(to);
    yield createState('add', {from, to, edgeIndex});
    if (!isDirected) {
      matrix[to][from]++;
      lists[to].push(from);
      yield createState('addReverse', {from: to, to: from, edgeIndex});
    }
  }
  yield createState('finish');
}
