import {
  addLegend,
  drawGraph,
  drawSteps,
  type Drawing,
  type EdgeStyle,
} from '@kit';

type Edge = [from: number, to: number];

interface State {
  path: number[];
  finished: number[];
  /** The visited vertex that the examined edge leads to. */
  target?: number;
}

const EDGES: Edge[] = [
  [0, 1],
  [0, 2],
  [1, 3],
  [2, 3],
  [2, 4],
  [4, 5],
  [5, 2],
];

/** Records each entry and each edge to a visited vertex, up to the first cycle. */
function traceSearch(): State[] {
  const states: State[] = [];
  const path: number[] = [];
  const finished: number[] = [];

  function visitVertex(u: number): boolean {
    path.push(u);
    states.push({path: [...path], finished: [...finished]});
    for (const [, v] of EDGES.filter(([from]) => from === u)) {
      const isVisited = path.includes(v) || finished.includes(v);
      if (isVisited) {
        states.push({path: [...path], finished: [...finished], target: v});
      }
      if (path.includes(v) || (!isVisited && visitVertex(v))) {
        return true;
      }
    }
    path.pop();
    finished.push(u);
    return false;
  }

  visitVertex(0);
  return states;
}

function getEdgeStyle({path, target}: State, u: number, v: number): EdgeStyle {
  if (u === path.at(-1) && v === target) {
    return path.includes(v)
      ? {tone: 'danger'}
      : {tone: 'neutral', dashed: true};
  }
  return path.includes(u) && path[path.indexOf(u) + 1] === v
    ? {tone: 'primary'}
    : {};
}

function drawState(state: State): Drawing {
  return drawGraph(
    {vertices: 6, edges: EDGES, directed: true},
    {
      positions: [
        [0, 1],
        [1, 0],
        [1, 2],
        [2, 1],
        [0.2, 3.3],
        [1.8, 3.3],
      ],
      maxWidth: 152,
      height: 170,
      margin: 10,
      radius: 12,
      tones: v =>
        state.path.includes(v)
          ? 'primary'
          : state.finished.includes(v) && 'success',
      edges: ({from, to}) => getEdgeStyle(state, from, to),
    },
  );
}

/** The article's steps: entering 3 and 5, and both edges to visited vertices. */
const shownStates = traceSearch().filter(
  ({path, target}) =>
    target !== undefined || path.at(-1) === 3 || path.at(-1) === 5,
);

export const searchSteps = addLegend(
  drawSteps(
    shownStates.map(state => ({
      label: `stos: ${state.path.join(', ')}`,
      drawing: drawState(state),
    })),
    {columns: 2},
  ),
  [
    {tone: 'primary', symbol: 'circle', label: 'aktywny'},
    {tone: 'success', symbol: 'circle', label: 'zakończony'},
    {tone: 'neutral', symbol: 'arrow', dashed: true, label: 'pomijana'},
    {tone: 'danger', symbol: 'arrow', label: 'zamyka cykl'},
  ],
);

function drawVertexPair(styles: EdgeStyle[]): Drawing {
  return drawGraph(
    {vertices: 2, edges: styles.map(() => ({from: 0, to: 1}))},
    {
      positions: [
        [0, 0],
        [1, 0],
      ],
      maxWidth: 152,
      height: 70,
      margin: 10,
      radius: 14,
      tones: () => 'primary',
      edges: (_, index) => styles[index],
    },
  );
}

const entryEdge: EdgeStyle = {tone: 'primary', label: 'e_{0}'};

export const parallelEdges = drawSteps(
  [
    {label: 'bez cyklu', drawing: drawVertexPair([entryEdge])},
    {
      label: 'cykl długości 2',
      drawing: drawVertexPair([entryEdge, {tone: 'danger', label: 'e_{1}'}]),
    },
  ],
  {columns: 2, numbered: false},
);
