import {addLegend, drawArrayRows, drawFlowchart, type Drawing} from '@kit';

const TEMPERATURES = [-7, -4, -6, -2, -5, -2, -3];
const WEEKDAYS = ['pn', 'wt', 'śr', 'cz', 'pt', 'sb', 'nd'];

interface Comparison {
  index: number;
  maxIndex: number;
}

function* findFirstMaximum(values: number[]): Generator<Comparison> {
  let maxIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index] > values[maxIndex]) {
      maxIndex = index;
    }
    yield {index, maxIndex};
  }
}

function drawSpecification(): Drawing {
  const isMaximum = TEMPERATURES.map(candidate =>
    TEMPERATURES.every(value => value <= candidate),
  );
  const exceedsPrefix = TEMPERATURES.map((candidate, index) =>
    TEMPERATURES.slice(0, index).every(value => value < candidate),
  );
  return drawArrayRows([
    {
      label: 'a',
      values: TEMPERATURES,
      indexes: WEEKDAYS,
      tones: index => isMaximum[index] && exceedsPrefix[index] && 'success',
    },
    ...[isMaximum, exceedsPrefix].map((results, row) => ({
      label: `(${row + 1})`,
      values: results.map(isMet => (isMet ? '✓' : '✗')),
      tones: results.map(isMet => (isMet ? 'success' : 'muted')),
    })),
  ]);
}

export const specification = drawSpecification();

export const flowchart = drawFlowchart([
  {input: 'n, a'},
  'k ← 0\ni ← 1',
  {while: 'i < n', do: [{if: 'a[i] > a[k]', then: ['k ← i']}, 'i ← i + 1']},
  {output: 'k'},
]);

export const trace = addLegend(
  drawArrayRows(
    [...findFirstMaximum(TEMPERATURES)].map(({index, maxIndex}, row) => ({
      label: `i = ${index}, k = ${maxIndex}`,
      values: TEMPERATURES,
      indexes: row === 0,
      tones: {[index]: 'warning', [maxIndex]: 'primary'},
    })),
    {cellHeight: 30},
  ),
  [
    {tone: 'primary', label: 'rekord a[k]'},
    {tone: 'warning', label: 'a[i] nie bije rekordu'},
  ],
);
