import {drawGraph, drawGrid, drawSteps, type Drawing} from '@kit';

type Edge = [from: number, to: number];

const VERTEX_COUNT = 8;
const EDGES: Edge[] = [
  [0, 1],
  [0, 2],
  [1, 2],
  [1, 3],
  [2, 3],
  [3, 4],
  [5, 6],
];
const HALF_WIDTH = {maxWidth: 152, height: 124, margin: 10, radius: 12};

/** Returns the degree counters after each edge. */
function traceDegrees(): number[][] {
  const degrees = new Array<number>(VERTEX_COUNT).fill(0);
  const rows: number[][] = [];
  for (const [u, v] of EDGES) {
    degrees[u]++;
    degrees[v]++;
    rows.push([...degrees]);
  }
  return rows;
}

/** Highlights `path` in the largest component, vertices 0 to 4. */
function drawHighlightedPath(path: number[]): Drawing {
  return drawGraph(
    {vertices: 5, edges: EDGES.filter(([u]) => u < 5)},
    {
      ...HALF_WIDTH,
      positions: [
        [0, 0],
        [1, 0],
        [0, 1],
        [1, 1],
        [2, 1],
      ],
      tones: vertex => path.includes(vertex) && 'primary',
      edges: Object.fromEntries(
        path.slice(1).map((v, i) => [`${path[i]}-${v}`, 'primary' as const]),
      ),
    },
  );
}

export const friends = drawGraph(
  {vertices: VERTEX_COUNT, edges: EDGES},
  {
    positions: [
      [0, 1],
      [1, 0],
      [1, 2],
      [2, 1],
      [2.6, 2],
      [3, 0],
      [4, 0.5],
      [4, 2],
    ],
    height: 170,
  },
);

export const degreeTable = drawGrid(traceDegrees(), {
  rowHeaders: EDGES.map(([u, v]) => `${u}–${v}`),
  columnHeaders: true,
  rowTitle: 'krawędź',
  columnTitle: 'wierzchołek',
  cellHeight: 28,
  tones: (row, vertex) => EDGES[row].includes(vertex) && 'warning',
});

export const pathAndCycle = drawSteps(
  [
    {
      label: 'ścieżka 0, 1, 2, 3, 4',
      drawing: drawHighlightedPath([0, 1, 2, 3, 4]),
    },
    {
      label: 'cykl 0, 1, 3, 2, 0',
      drawing: drawHighlightedPath([0, 1, 3, 2, 0]),
    },
  ],
  {columns: 2, numbered: false},
);

export const weightedGraph = drawGraph(
  {
    vertices: 4,
    directed: true,
    edges: [
      [0, 1, 2],
      [1, 2, 3],
      [0, 2, 9],
      [2, 3, 4],
    ],
  },
  {
    positions: [
      [0, 1],
      [1, 0],
      [2, 1],
      [3.2, 1],
    ],
    height: 130,
    edges: {'0-1': 'primary', '1-2': 'primary'},
  },
);

export const families = drawSteps(
  [
    {
      label: 'graf pełny K_{5}',
      drawing: drawGraph(
        {
          vertices: 5,
          edges: [
            [0, 1],
            [0, 2],
            [0, 3],
            [0, 4],
            [1, 2],
            [1, 3],
            [1, 4],
            [2, 3],
            [2, 4],
            [3, 4],
          ],
        },
        {...HALF_WIDTH, method: 'circle'},
      ),
    },
    {
      label: 'drzewo',
      drawing: drawGraph(
        {
          vertices: 5,
          edges: [
            [0, 1],
            [0, 2],
            [1, 3],
            [1, 4],
          ],
        },
        {
          ...HALF_WIDTH,
          positions: [
            [2, 0],
            [1, 1],
            [3, 1],
            [0, 2],
            [2, 2],
          ],
        },
      ),
    },
    {
      label: 'graf dwudzielny',
      drawing: drawGraph(
        {
          vertices: 5,
          edges: [
            [0, 2],
            [0, 3],
            [0, 4],
            [1, 3],
            [1, 4],
          ],
        },
        {
          ...HALF_WIDTH,
          positions: [
            [0.5, 0],
            [1.5, 0],
            [0, 1],
            [1, 1],
            [2, 1],
          ],
          tones: vertex => (vertex < 2 ? 'primary' : 'info'),
        },
      ),
    },
    {
      label: 'DAG',
      drawing: drawGraph(
        {
          vertices: 4,
          directed: true,
          edges: [
            [0, 1],
            [0, 2],
            [1, 2],
            [1, 3],
            [2, 3],
          ],
        },
        {
          ...HALF_WIDTH,
          positions: [
            [0, 0],
            [1, 0],
            [0, 1],
            [1, 1],
          ],
        },
      ),
    },
  ],
  {columns: 2, numbered: false},
);
