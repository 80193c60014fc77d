import {
  addLegend,
  drawBeforeAfter,
  drawGraph,
  drawTree,
  layoutGraph,
  type Tone,
} from '@kit';

interface Call {
  path: number[];
  children: Call[];
  isSuccessful: boolean;
}

const EDGES = [
  [0, 1],
  [0, 3],
  [1, 2],
  [1, 3],
  [1, 4],
  [2, 3],
  [2, 5],
  [4, 5],
];
const POSITIONS = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
  [2, 0],
  [2, 1],
];
const VERTEX_COUNT = POSITIONS.length;

function areAdjacent(u: number, v: number): boolean {
  return u !== v && EDGES.some(edge => edge.includes(u) && edge.includes(v));
}

function extendPath(path: number[]): Call {
  const u = path[path.length - 1];
  const children: Call[] = [];
  let isSuccessful = path.length === VERTEX_COUNT && areAdjacent(u, 0);
  for (let v = 0; v < VERTEX_COUNT && !isSuccessful; v++) {
    if (areAdjacent(u, v) && !path.includes(v)) {
      const child = extendPath([...path, v]);
      children.push(child);
      isSuccessful = child.isSuccessful;
    }
  }
  return {path, children, isSuccessful};
}

function getFinalPath({path, children}: Call): number[] {
  return children.length === 0
    ? path
    : getFinalPath(children[children.length - 1]);
}

function getCallTone({isSuccessful, children}: Call): Tone {
  if (isSuccessful) {
    return 'success';
  }
  return children.length === 0 ? 'danger' : 'neutral';
}

function describeLeaf({path, isSuccessful}: Call): string {
  if (path.length < VERTEX_COUNT) {
    return 'zaułek';
  }
  return `${isSuccessful ? 'jest' : 'brak'} ${path[path.length - 1]}–0`;
}

const rootCall = extendPath([0]);
const cycleEdgeKeys = getFinalPath(rootCall).map(
  (u, index, path) => `${u}-${path[(index + 1) % VERTEX_COUNT]}`,
);

export const guests = addLegend(
  drawGraph(
    {vertices: VERTEX_COUNT, edges: EDGES},
    {
      positions: POSITIONS,
      maxWidth: 270,
      margin: 0,
      edges: Object.fromEntries(
        cycleEdgeKeys.map(key => [key, 'success'] as const),
      ),
    },
  ),
  [{tone: 'success', symbol: 'line', label: 'cykl Hamiltona'}],
);

export const searchTree = drawTree<Call>(rootCall, {
  children: call => call.children,
  labels: ({path}) => path[path.length - 1],
  tones: getCallTone,
  edges: call => call.isSuccessful && 'success',
  notes: call => call.children.length === 0 && describeLeaf(call),
  nodeSize: 28,
  levelGap: 18,
});

const SEPARATOR = [0, 4];
const thetaGraph = {
  vertices: 6,
  edges: [
    [0, 1],
    [1, 4],
    [0, 2],
    [2, 4],
    [0, 3],
    [3, 5],
    [5, 4],
  ],
};
const thetaLayout = layoutGraph(thetaGraph, {
  positions: [
    [0, 1],
    [2, 0],
    [2, 1],
    [1, 2],
    [4, 1],
    [3, 2],
  ],
  maxWidth: 135,
  height: 125,
  margin: 0,
  radius: 12,
});

export const separator = drawBeforeAfter(
  drawGraph(thetaGraph, {
    layout: thetaLayout,
    tones: vertex => SEPARATOR.includes(vertex) && 'danger',
  }),
  drawGraph(
    {
      vertices: [1, 2, 3, 5],
      edges: thetaGraph.edges.filter(edge =>
        edge.every(vertex => !SEPARATOR.includes(vertex)),
      ),
    },
    {layout: thetaLayout},
  ),
);
