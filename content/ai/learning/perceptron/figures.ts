import {addLegend, drawPlane, drawSteps, type Drawing, type Mark} from '@kit';
import {
  WORKED_EXAMPLE,
  createSamples,
  trainPerceptron,
  type Sample,
} from './algorithm';
import {
  createBoundaryMarks,
  createSampleMark,
  createStateMarks,
  formatVector,
} from './marks';

const EPOCH_LIMIT = 100;
const CLASS_LEGEND = [
  {tone: 'primary', label: 'klasa +1', symbol: 'circle', solid: true},
  {tone: 'neutral', label: 'klasa −1', symbol: 'circle'},
] as const;

const days = createSamples(WORKED_EXAMPLE.positives, WORKED_EXAMPLE.negatives);

function createGateSamples(gate: (a: number, b: number) => number): Sample[] {
  const inputs = [0, 1].flatMap(x => [0, 1].map(y => ({x, y})));
  return createSamples(
    inputs.filter(({x, y}) => gate(x, y) === 1),
    inputs.filter(({x, y}) => gate(x, y) === 0),
  );
}

function drawGate(samples: Sample[], marks: Mark[]): Drawing {
  return drawPlane(
    {x: [-0.6, 1.6], y: [-0.5, 1.5], axes: false, maxWidth: 153, margin: 4},
    [
      ...marks,
      ...samples.map(sample =>
        createSampleMark(sample, formatVector([sample.x, sample.y])),
      ),
    ],
  );
}

export const updates = addLegend(
  drawSteps(
    [...trainPerceptron(days, EPOCH_LIMIT)]
      .filter(({action}) => action === 'update')
      .map(state => ({
        label: `w = ${formatVector(state.weights)}`,
        drawing: drawPlane(
          {x: [-5, 5], y: [-5, 5], axes: false, maxWidth: 153, margin: 4},
          createStateMarks(state),
        ),
      })),
    {columns: 2},
  ),
  [
    ...CLASS_LEGEND,
    {tone: 'danger', label: 'powód poprawki', symbol: 'circle'},
  ],
);

const andSamples = createGateSamples((a, b) => a & b);
const andStates = [...trainPerceptron(andSamples, EPOCH_LIMIT)];
const xorSamples = createGateSamples((a, b) => a ^ b);

export const gates = addLegend(
  drawSteps(
    [
      {
        label: 'koniunkcja (AND)',
        drawing: drawGate(
          andSamples,
          createBoundaryMarks(andStates[andStates.length - 1].weights),
        ),
      },
      {
        label: 'XOR',
        drawing: drawGate(xorSamples, [
          {
            polyline: xorSamples.filter(({label}) => label > 0),
            tone: 'primary',
            dashed: true,
          },
          {polyline: xorSamples.filter(({label}) => label < 0), dashed: true},
        ]),
      },
    ],
    {columns: 2, numbered: false},
  ),
  [...CLASS_LEGEND],
);
