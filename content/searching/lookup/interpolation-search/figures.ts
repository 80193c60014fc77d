import {createRandom} from '@cases';
import {
  addLegend,
  drawArray,
  drawFlowchart,
  drawPlot,
  stackVertically,
} from '@kit';
import {interpolationSearch, isProbe} from './algorithm';
import {getHighlights} from './getHighlights';

const VALUES = [10, 13, 18, 24, 29, 35, 41, 52, 63, 71, 82, 90];
const KEY = 52;
const MEASURED_LENGTHS = [10, 100, 1000, 10_000, 100_000];
const ARRAYS_PER_LENGTH = 4;
const QUERIES_PER_ARRAY = 500;

const states = [...interpolationSearch(VALUES, KEY)];
const [firstProbe] = states.filter(isProbe);
const points = VALUES.map((value, index) => ({x: index, y: value}));

function countInterpolationProbes(values: number[], key: number): number {
  return [...interpolationSearch(values, key)].filter(isProbe).length;
}

function countBinaryProbes(values: number[], key: number): number {
  let left = 0;
  let right = values.length;
  let probeCount = 0;
  while (left < right) {
    const middle = Math.floor((left + right) / 2);
    if (values[middle] < key) {
      left = middle + 1;
    } else {
      right = middle;
    }
    probeCount++;
  }
  return probeCount;
}

function measureAverageProbes(length: number) {
  const random = createRandom(length);
  let binaryTotal = 0;
  let interpolationTotal = 0;
  for (let i = 0; i < ARRAYS_PER_LENGTH; i++) {
    const values = random.integers(length, 0, 1e9).sort((a, b) => a - b);
    for (let j = 0; j < QUERIES_PER_ARRAY; j++) {
      const key = random.pick(values);
      binaryTotal += countBinaryProbes(values, key);
      interpolationTotal += countInterpolationProbes(values, key);
    }
  }
  const queryCount = ARRAYS_PER_LENGTH * QUERIES_PER_ARRAY;
  return {
    length,
    binary: binaryTotal / queryCount,
    interpolation: interpolationTotal / queryCount,
  };
}

const averages = MEASURED_LENGTHS.map(measureAverageProbes);

export const flowchart = drawFlowchart([
  {input: 'n, a, x'},
  'ℓ ← 0\nr ← n − 1\nwynik ← −1',
  {
    while: 'ℓ ≤ r oraz\na[ℓ] ≤ x ≤ a[r]',
    do: [
      {if: 'a[ℓ] = x', then: [{return: 'ℓ'}]},
      {call: 's ← oszacuj(a, ℓ, r, x)'},
      {if: 'a[s] = x', then: ['wynik ← s']},
      {if: 'a[s] < x', then: ['ℓ ← s + 1'], else: ['r ← s − 1']},
    ],
  },
  {return: 'wynik'},
]);

export const chord = drawPlot(
  {
    x: {range: [-0.5, 11.5], title: 'indeks', ticks: [...VALUES.keys()]},
    y: {range: [0, 100], title: 'wartość'},
  },
  [
    {
      segment: [points[firstProbe.left], points[firstProbe.right]],
      tone: 'primary',
    },
    {horizontal: KEY, tone: 'accent', dashed: true, label: `x = ${KEY}`},
    {points, tone: 'neutral', radius: 3},
    {
      point: points[firstProbe.probe],
      tone: 'warning',
      radius: 5,
      label: 'pierwsza próba',
      labelSide: 'bottom-right',
    },
  ],
);

export const probes = addLegend(
  stackVertically(
    states
      .filter(state => isProbe(state) || state.action === 'finish')
      .map(state => drawArray(VALUES, getHighlights(state))),
    {align: 'origin'},
  ),
  [
    {tone: 'warning', label: 'próba'},
    {tone: 'muted', label: 'odrzucone'},
    {tone: 'success', label: 'wynik'},
  ],
);

export const averageProbes = drawPlot(
  {
    x: {log: true, title: 'n'},
    y: {range: [0, 20], title: 'średnia liczba prób'},
  },
  [
    {
      polyline: averages.map(({length, binary}) => ({x: length, y: binary})),
      markers: true,
      tone: 'info',
      label: 'binarne',
    },
    {
      polyline: averages.map(({length, interpolation}) => ({
        x: length,
        y: interpolation,
      })),
      markers: true,
      tone: 'primary',
      label: 'interpolacyjne',
    },
  ],
);
