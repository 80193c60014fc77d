import {
  drawGraph,
  drawPlot,
  drawSteps,
  formatCellValue,
  layoutGraph,
  type Point,
} from '@kit';
import {
  computeTotalLoss,
  propagateBackward,
  propagateForward,
  trainEpoch,
  type Network,
  type Sample,
} from './algorithm';

const XOR_SAMPLES: Sample[] = [
  {features: [1, 0], target: 1},
  {features: [0, 1], target: 1},
  {features: [0, 0], target: 0},
  {features: [1, 1], target: 0},
];
const INITIAL_NETWORK: Network = {
  hiddenWeights: [
    [-0.5, 1, 0.5],
    [-1, 0.5, 1],
  ],
  outputWeights: [0, 1, -1],
};
const ZERO_NETWORK: Network = {
  hiddenWeights: [
    [0, 0, 0],
    [0, 0, 0],
  ],
  outputWeights: [0, 0, 0],
};
const LEARNING_RATE = 1;
const EPOCH_COUNT = 2000;
const PLOT_INTERVAL = 10;

const [{features, target}] = XOR_SAMPLES;
const activations = propagateForward(INITIAL_NETWORK, features);
const deltas = propagateBackward(INITIAL_NETWORK, activations, target);

const vertices = ['x_{1}', 'x_{2}', 'h_{1}', 'h_{2}', 'y'];
const hiddenEdges = INITIAL_NETWORK.hiddenWeights.flatMap((weights, j) =>
  [1, 2].map(i => ({from: `x_{${i}}`, to: `h_{${j + 1}}`, weight: weights[i]})),
);
const outputEdges = [1, 2].map(j => ({
  from: `h_{${j}}`,
  to: 'y',
  weight: INITIAL_NETWORK.outputWeights[j],
}));
const forwardGraph = {
  vertices,
  directed: true,
  edges: [...hiddenEdges, ...outputEdges],
};
const layout = layoutGraph(forwardGraph, {
  positions: {
    'x_{1}': [0, 0],
    'x_{2}': [0, 2],
    'h_{1}': [2.4, 0],
    'h_{2}': [2.4, 2],
    y: [4, 1],
  },
  margin: 26,
});

function formatNote(value: number): string {
  return formatCellValue(Number(value.toFixed(3)));
}

function recordLosses(initialNetwork: Network): Point[] {
  const losses: Point[] = [];
  let network = initialNetwork;
  for (let epoch = 0; epoch <= EPOCH_COUNT; epoch++) {
    if (epoch % PLOT_INTERVAL === 0) {
      losses.push({x: epoch, y: computeTotalLoss(network, XOR_SAMPLES)});
    }
    network = trainEpoch(network, XOR_SAMPLES, LEARNING_RATE);
  }
  return losses;
}

const forwardPass = drawGraph(forwardGraph, {
  layout,
  tones: () => 'primary',
  notes: {
    'x_{1}': formatNote(features[0]),
    'x_{2}': formatNote(features[1]),
    'h_{1}': formatNote(activations.hidden[0]),
    'h_{2}': formatNote(activations.hidden[1]),
    y: formatNote(activations.output),
  },
});

const backwardPass = drawGraph(
  {
    vertices,
    directed: true,
    edges: [
      ...hiddenEdges.map(({from, to}) => ({
        from,
        to,
        directed: false,
        tone: 'muted' as const,
      })),
      ...outputEdges.map(({from, to, weight}) => ({
        from: to,
        to: from,
        weight,
        tone: 'danger' as const,
      })),
    ],
  },
  {
    layout,
    tones: {
      'x_{1}': 'muted',
      'x_{2}': 'muted',
      'h_{1}': 'danger',
      'h_{2}': 'danger',
      y: 'danger',
    },
    notes: {
      'h_{1}': {text: formatNote(deltas.hiddenDeltas[0]), tone: 'danger'},
      'h_{2}': {text: formatNote(deltas.hiddenDeltas[1]), tone: 'danger'},
      y: {text: formatNote(deltas.outputDelta), tone: 'danger'},
    },
  },
);

export const passes = drawSteps([
  {label: 'w przód: wartości neuronów', drawing: forwardPass},
  {label: 'wstecz: błędy δ', drawing: backwardPass},
]);

export const lossCurves = drawPlot(
  {
    x: {range: [0, EPOCH_COUNT], title: 'epoka'},
    y: {range: [0, 0.6], title: 'strata'},
  },
  [
    {
      polyline: recordLosses(INITIAL_NETWORK),
      tone: 'primary',
      label: 'wagi z przykładu',
    },
    {
      polyline: recordLosses(ZERO_NETWORK),
      tone: 'danger',
      dashed: true,
      label: 'same zera',
    },
  ],
);
