import {
  drawArrayRows,
  drawPlot,
  type ArrayRow,
  type Point,
  type Tone,
} from '@kit';
import {createAdversarialInput, introsort, type Call} from './algorithm';

const INPUT = [2, 9, 12, 6, 11, 3, 8, 5, 10, 7, 4, 1];
const DEPTH_LIMIT = 2;
const METHODS: Record<Call['method'], {label: string; tone: Tone}> = {
  partition: {label: 'podział', tone: 'primary'},
  heapsort: {label: 'kopcowanie', tone: 'warning'},
  insertionSort: {label: 'wstawianie', tone: 'info'},
};

const calls: Call[] = [];
const sorted = introsort(INPUT, {
  threshold: 3,
  depthLimit: DEPTH_LIMIT,
  onCall: call => calls.push(call),
});
const adversarialInputs = [50, 250, 500, 750, 1000, 1250, 1500, 1750, 2000].map(
  length => createAdversarialInput(length),
);

/** For `INPUT`, the calls at each depth cover one contiguous range. */
function createLevelRow(depth: number): ArrayRow {
  const levelCalls = calls.filter(call => call.depth === depth);
  const cells = levelCalls.flatMap(({method, values, left, right}) =>
    values
      .slice(left, right + 1)
      .map(value => ({value, tone: METHODS[method].tone})),
  );
  const offset = levelCalls[0].left;
  return {
    label: `g = ${DEPTH_LIMIT - depth}`,
    offset,
    values: cells.map(({value}) => value),
    tones: cells.map(({tone}) => tone),
    ranges: levelCalls.map(({method, left, right}) => ({
      from: left - offset,
      to: right - offset,
      side: 'bottom',
      ...METHODS[method],
    })),
  };
}

function measureComparisons(input: number[], depthLimit?: number): Point {
  let comparisonCount = 0;
  introsort(input, {
    depthLimit,
    isLess(a, b) {
      comparisonCount++;
      return a < b;
    },
  });
  return {x: input.length, y: comparisonCount / 1000};
}

export const methodsByLevel = drawArrayRows([
  ...Array.from({length: DEPTH_LIMIT + 1}, (_, depth) => createLevelRow(depth)),
  {label: 'wynik', values: sorted, tone: 'success'},
]);

export const adversarialCost = drawPlot(
  {
    x: {range: [0, 2100], title: 'n'},
    y: {range: [0, 1100], title: 'porównania w tysiącach'},
  },
  [
    {
      polyline: adversarialInputs.map(input =>
        measureComparisons(input, Infinity),
      ),
      markers: true,
      tone: 'danger',
      label: 'bez limitu',
    },
    {
      polyline: adversarialInputs.map(input => measureComparisons(input)),
      markers: true,
      tone: 'success',
      label: 'z limitem',
    },
  ],
);
