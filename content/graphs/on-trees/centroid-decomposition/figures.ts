import {
  addLegend,
  drawGraph,
  drawTable,
  drawTree,
  stackVertically,
  type Tone,
} from '@kit';
import {
  SAMPLE_EDGES,
  createAdjacencyLists,
  findDistances,
  isCentroid,
  splitComponent,
} from './tree';

interface CentroidNode {
  key: number;
  component: number[];
  children: CentroidNode[];
}

const MARKED_VERTICES = [11, 2];
const QUERY_VERTEX = 7;

const tree = createAdjacencyLists(SAMPLE_EDGES);

function decomposeComponent(component: number[]): CentroidNode {
  const [key] = component.filter(v => isCentroid(tree, component, v));
  const children = splitComponent(tree, component, key).map(decomposeComponent);
  return {key, component, children};
}

function getMarkedDistance({key, component}: CentroidNode): number {
  const sources = MARKED_VERTICES.filter(v => component.includes(v));
  return findDistances(tree, sources)[key];
}

/** Returns the nodes from `QUERY_VERTEX` up to `node`. */
function findQueryPath(node: CentroidNode): CentroidNode[] {
  return node.component.includes(QUERY_VERTEX)
    ? [...node.children.flatMap(findQueryPath), node]
    : [];
}

const root = decomposeComponent([...tree.keys()]);
const queryPath = findQueryPath(root);
const queryDistances = findDistances(tree, [QUERY_VERTEX]);
const totals = queryPath.map(
  node => queryDistances[node.key] + getMarkedDistance(node),
);

function getNodeTone(node: CentroidNode): Tone {
  if (MARKED_VERTICES.includes(node.key)) {
    return 'success';
  }
  return queryPath.includes(node) ? 'primary' : 'neutral';
}

export const firstSplit = addLegend(
  drawGraph(
    {vertices: tree.length, edges: SAMPLE_EDGES},
    {
      positions: [
        [0, 1],
        [1, 1],
        [1, 2],
        [1, 0],
        [2.4, 0],
        [2.4, 1],
        [2.4, 2],
        [3.8, 0],
        [3.8, 1],
        [4.8, 1],
        [3.8, 2],
        [4.8, 2],
      ],
      height: 175,
      radius: 14,
      groups: root.children.map(({component}) => ({
        vertices: component,
        tone: 'info',
      })),
      tones: vertex =>
        vertex === root.key
          ? {tone: 'accent', solid: true}
          : root.children.some(({key}) => key === vertex) && 'accent',
      edges: (_, index) =>
        SAMPLE_EDGES[index].includes(root.key) && {dashed: true},
    },
  ),
  [
    {tone: 'accent', solid: true, symbol: 'circle', label: 'centroid drzewa'},
    {tone: 'accent', symbol: 'circle', label: 'centroid części'},
  ],
);

export const nearestQuery = stackVertically([
  addLegend(
    drawTree<CentroidNode>(root, {
      tones: getNodeTone,
      notes: getMarkedDistance,
      edges: node => queryPath.includes(node) && 'primary',
      arrows: 'to-parent',
    }),
    [
      {tone: 'success', symbol: 'circle', label: 'ładowarka'},
      {tone: 'primary', symbol: 'arrow', label: `zapytanie o ${QUERY_VERTEX}`},
    ],
  ),
  drawTable(
    queryPath.map((node, row) => [
      node.key,
      queryDistances[node.key],
      getMarkedDistance(node),
      totals[row],
    ]),
    {
      headers: ['c', `d(${QUERY_VERTEX}, c)`, 'b[c]', 'suma'],
      align: 'center',
      tones: {[`${totals.indexOf(Math.min(...totals))},3`]: 'primary'},
    },
  ),
]);
