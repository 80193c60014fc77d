import {
  addLegend,
  drawGraph,
  drawLabel,
  drawSteps,
  overlay,
  type Drawing,
} from '@kit';
import {SAMPLE_EDGES} from './sample';

const vertexCount = SAMPLE_EDGES.length + 1;
const tree = {vertices: vertexCount, edges: SAMPLE_EDGES};
const positions: [number, number][] = [
  [1, 0],
  [2, 0],
  [0, 0],
  [3, 0],
  [2, 1],
  [3, 1],
  [1, 1],
  [4, 1],
  [0, 1],
  [5, 1],
  [4, 0],
];
const layout = {positions, maxWidth: 300, height: 85, radius: 13, margin: 0};

function findDistances(source: number): number[] {
  const distances = new Array<number>(vertexCount).fill(Infinity);
  distances[source] = 0;
  const queue = [source];
  for (const u of queue) {
    for (const edge of SAMPLE_EDGES.filter(ends => ends.includes(u))) {
      const v = edge[0] === u ? edge[1] : edge[0];
      if (distances[v] === Infinity) {
        distances[v] = distances[u] + 1;
        queue.push(v);
      }
    }
  }
  return distances;
}

const distanceMatrix = positions.map((_, vertex) => findDistances(vertex));
const maxDistances = distanceMatrix.map(row => Math.max(...row));
const a = distanceMatrix[0].indexOf(maxDistances[0]);
const b = distanceMatrix[a].indexOf(maxDistances[a]);
const radius = Math.min(...maxDistances);

function isOnDiameter(vertex: number): boolean {
  return (
    distanceMatrix[a][vertex] + distanceMatrix[vertex][b] ===
    distanceMatrix[a][b]
  );
}

/** Draws notes above the top row of vertices and below the bottom row. */
function addNotes(
  graph: ReturnType<typeof drawGraph>,
  notes: (number | string)[],
): Drawing {
  return overlay(
    graph,
    notes.map((note, vertex) =>
      drawLabel(
        String(note),
        graph.getVertexBox(vertex),
        positions[vertex][1] === 0 ? 'top' : 'bottom',
        {tone: 'primary', font: 'semibold', size: 12, gap: 4},
      ),
    ),
  );
}

export const twoSearches = addLegend(
  drawSteps(
    [
      {
        label: `start w 0, najdalej a = ${a}`,
        drawing: addNotes(
          drawGraph(tree, {...layout, tones: {0: 'primary', [a]: 'success'}}),
          distanceMatrix[0],
        ),
      },
      {
        label: `start w ${a}, najdalej b = ${b}`,
        drawing: addNotes(
          drawGraph(tree, {
            ...layout,
            tones: {[a]: 'primary', [b]: 'success'},
            edges: (_, index) =>
              SAMPLE_EDGES[index].every(isOnDiameter) && 'success',
          }),
          distanceMatrix[a],
        ),
      },
    ],
    {columns: 1},
  ),
  [
    {tone: 'primary', symbol: 'circle', label: 'start'},
    {tone: 'success', symbol: 'circle', label: 'najdalszy'},
    {tone: 'success', symbol: 'line', label: 'ścieżka P'},
  ],
);

export const eccentricities = addLegend(
  addNotes(
    drawGraph(tree, {
      ...layout,
      tones: vertex => maxDistances[vertex] === radius && 'accent',
    }),
    maxDistances.map(distance => `e = ${distance}`),
  ),
  [{tone: 'accent', symbol: 'circle', label: 'centrum'}],
);

export const cycleCounterexample = addLegend(
  drawGraph(
    {
      vertices: 8,
      labels: ['s', ' ', ' ', 'a', ' ', ' ', 'x', 'y'],
      edges: [
        [0, 1],
        [1, 2],
        [2, 3],
        [3, 4],
        [4, 5],
        [5, 0],
        [1, 6],
        [5, 7],
      ],
    },
    {
      positions: [
        [2, 0],
        [1, 1],
        [1, 3],
        [2, 4],
        [3, 3],
        [3, 1],
        [0, 1],
        [4, 1],
      ],
      height: 140,
      margin: 0,
      maxWidth: 270,
      tones: {0: 'primary', 3: 'danger', 6: 'success', 7: 'success'},
      edges: {
        '1-6': 'success',
        '0-1': 'success',
        '5-0': 'success',
        '5-7': 'success',
      },
    },
  ),
  [
    {tone: 'danger', symbol: 'circle', label: 'najdalszy od s'},
    {tone: 'success', symbol: 'line', label: 'prawdziwa średnica'},
  ],
);
