import {
  addTitle,
  addLegend,
  drawGraph,
  drawSteps,
  stackHorizontally,
  type Drawing,
  type Tone,
} from '@kit';
import {formatCount} from '@player';
import {
  SAMPLE_EDGES,
  SAMPLE_VERTEX_COUNT,
  boruvka,
  type Edge,
  type Phase,
} from './algorithm';

const TRIANGLE_EDGES: Edge[] = [
  [0, 1, 5],
  [1, 2, 5],
  [2, 0, 5],
];

const positions = Array.from({length: SAMPLE_VERTEX_COUNT}, (_, vertex) => ({
  x: vertex % 3,
  y: Math.floor(vertex / 3),
}));
const samplePhases = [...boruvka(SAMPLE_VERTEX_COUNT, SAMPLE_EDGES)];
const [trianglePhase] = boruvka(3, TRIANGLE_EDGES);

/**
 * An edge becomes an arrow from each endpoint `v` that has it in
 * `selectedEdges[v]`. An edge that neither endpoint selected stays a line.
 */
function createSelectionEdges(
  edges: Edge[],
  selectedEdges: Edge[],
  tone: Tone,
  getLabel: (edge: Edge) => string,
) {
  const lines = edges
    .filter(edge => !selectedEdges.includes(edge))
    .map(edge => ({
      from: edge[0],
      to: edge[1],
      label: getLabel(edge),
      dashed: true,
    }));
  const arrows = selectedEdges.map((edge, vertex) => ({
    from: vertex,
    to: edge[0] === vertex ? edge[1] : edge[0],
    label: getLabel(edge),
    directed: true,
    thick: false,
    tone,
  }));
  return [...lines, ...arrows];
}

function drawPhase({tree, selectedEdges}: Phase): Drawing {
  return drawGraph(
    {vertices: SAMPLE_VERTEX_COUNT, edges: SAMPLE_EDGES},
    {
      positions,
      height: 160,
      maxWidth: 250,
      radius: 12,
      margin: 0,
      tones: () => 'success',
      edges(_, index) {
        if (selectedEdges.includes(SAMPLE_EDGES[index])) {
          return 'primary';
        }
        return tree.includes(SAMPLE_EDGES[index]) ? 'success' : {dashed: true};
      },
    },
  );
}

function drawTriangle(selectedEdges: Edge[], tone: Tone): Drawing {
  return drawGraph(
    {
      vertices: 3,
      edges: createSelectionEdges(
        TRIANGLE_EDGES,
        selectedEdges,
        tone,
        edge => `nr ${TRIANGLE_EDGES.indexOf(edge)}`,
      ),
    },
    {
      positions: [
        [0, 1],
        [2, 1],
        [1, 0],
      ],
      maxWidth: 150,
      height: 135,
      margin: 0,
    },
  );
}

export const choices = drawGraph(
  {
    vertices: SAMPLE_VERTEX_COUNT,
    edges: createSelectionEdges(
      SAMPLE_EDGES,
      samplePhases[0].selectedEdges,
      'primary',
      ([, , weight]) => String(weight),
    ),
  },
  {positions, height: 250},
);

export const phases = addLegend(
  drawSteps(
    samplePhases.map(phase => ({
      label: formatCount(
        phase.components.length,
        'składowa',
        'składowe',
        'składowych',
      ),
      drawing: drawPhase(phase),
    })),
  ),
  [
    {tone: 'success', symbol: 'line', label: 'wybrana wcześniej'},
    {tone: 'primary', symbol: 'line', label: 'wybrana teraz'},
  ],
);

export const ties = stackHorizontally(
  [
    addTitle(drawTriangle(TRIANGLE_EDGES, 'danger'), 'bez reguły: cykl'),
    addTitle(
      drawTriangle(trianglePhase.selectedEdges, 'primary'),
      'z regułą: drzewo',
    ),
  ],
  {gap: 20, align: 'start'},
);
