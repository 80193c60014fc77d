import {addLegend, drawGraph, drawPlot, drawSteps, type Drawing} from '@kit';
import {findMinCostFlow, type Augmentation, type Edge} from './algorithm';

const EDGES: Edge[] = [
  {from: 0, to: 1, capacity: 3, cost: 2},
  {from: 0, to: 2, capacity: 4, cost: 6},
  {from: 1, to: 2, capacity: 3, cost: 1},
  {from: 1, to: 3, capacity: 2, cost: 7},
  {from: 2, to: 3, capacity: 4, cost: 2},
];
const POSITIONS = [
  [0, 1],
  [1, 0],
  [1, 2],
  [2, 1],
];
const STEP_LAYOUT = {
  positions: POSITIONS,
  maxWidth: 150,
  height: 160,
  margin: 0,
};

const graph = {vertices: POSITIONS.length, edges: EDGES, directed: true};
const steps = [...findMinCostFlow(EDGES, 0, 3, 5)];
const {flows, totalCost} = steps[steps.length - 1];

function drawResidualNetwork({residualEdges, path}: Augmentation): Drawing {
  return drawGraph(
    {...graph, edges: residualEdges},
    {
      ...STEP_LAYOUT,
      edges: (_, index) => ({
        label: residualEdges[index].cost,
        dashed: residualEdges[index].isBackward,
        tone: path.includes(residualEdges[index]) ? 'primary' : 'neutral',
      }),
    },
  );
}

export const carriers = drawGraph(graph, {
  positions: POSITIONS,
  height: 190,
  tones: {0: 'primary', 3: 'primary'},
  notes: {0: 'sad', 3: 'sklep'},
  edges: (_, index) => ({
    label: `${EDGES[index].capacity} po ${EDGES[index].cost} zł`,
  }),
});

export const augmentations = addLegend(
  drawSteps(
    [
      ...steps.map(step => ({
        label: `wysyłamy ${step.amount} po ${step.unitCost} zł`,
        drawing: drawResidualNetwork(step),
      })),
      {
        label: `plan za ${totalCost} zł`,
        drawing: drawGraph(graph, {
          ...STEP_LAYOUT,
          edges: (_, index) => ({
            label: `${flows[index]}/${EDGES[index].capacity}`,
            tone: 'success',
          }),
        }),
      },
    ],
    {columns: 2},
  ),
  [
    {tone: 'primary', symbol: 'arrow', label: 'najtańsza ścieżka'},
    {tone: 'neutral', symbol: 'arrow', dashed: true, label: 'krawędź wsteczna'},
  ],
);

export const costCurve = drawPlot(
  {
    x: {range: [0, 6.5], ticks: [0, 1, 2, 3, 4, 5, 6], title: 'skrzynki'},
    y: {range: [0, 50], title: 'koszt w zł'},
  },
  [...findMinCostFlow(EDGES, 0, 3, Infinity)].map(step => ({
    polyline: [
      {
        x: step.value - step.amount,
        y: step.totalCost - step.amount * step.unitCost,
      },
      {x: step.value, y: step.totalCost},
    ],
    markers: true,
    label: `po ${step.unitCost} zł`,
  })),
);
