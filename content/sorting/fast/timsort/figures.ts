import {createRandom} from '@cases';
import {
  addLegend,
  drawArray,
  drawBarChart,
  drawSteps,
  type Drawing,
  type FigureStep,
} from '@kit';
import {gallopToBoundary, timsort, type State} from './algorithm';

const INPUT = [1, 4, 6, 9, 12, 13, 11, 8, 5, 2, 7, 10, 3];
const MEASURED_SIZE = 10_000;

const states: State[] = [];
timsort(INPUT, {minRun: 3, onState: state => states.push(state)});

const ascending = Array.from({length: MEASURED_SIZE}, (_, index) => index);
const shuffled = createRandom(1).shuffle(ascending);

function createStackStep({action, values, runs, runIndex}: State): FigureStep {
  const ranges = runs.map(({start, length}) => ({
    from: start,
    to: start + length - 1,
    label: `długość ${length}`,
  }));
  const {from, to} = ranges[runIndex];
  const tone = action === 'push' ? 'primary' : 'success';
  return {
    label:
      action === 'push'
        ? `seria z liczb ${INPUT.slice(from, to + 1).join(', ')}`
        : 'scalenie',
    drawing: drawArray(values, {
      indexes: false,
      tones: index => from <= index && index <= to && tone,
      ranges: ranges.map(range => ({...range, side: 'bottom'})),
    }),
  };
}

function drawGallop(values: number[], key: number): Drawing {
  const probes: number[] = [];
  const boundary = gallopToBoundary(0, values.length, index => {
    probes.push(index);
    return values[index] <= key;
  });
  return drawArray(values, {
    indexes: false,
    tones: index =>
      probes.includes(index) && (index < boundary ? 'success' : 'danger'),
    notes: Object.fromEntries(
      probes.map((index, order) => [index, `${order + 1}.`]),
    ),
    ranges: [{from: 0, to: boundary - 1, label: 'przepisywane jednym blokiem'}],
  });
}

function sortSlice(start: number, end: number): number[] {
  return shuffled.slice(start, end).sort((a, b) => a - b);
}

function countComparisons(input: number[]): number {
  let comparisonCount = 0;
  timsort(input, {
    isLess(a, b) {
      comparisonCount++;
      return a < b;
    },
  });
  return comparisonCount;
}

const measuredInputs = {
  rosnące: ascending,
  malejące: ascending.toReversed(),
  'sto dopisanych': [...sortSlice(0, -100), ...shuffled.slice(-100)],
  'dziesięć serii': Array.from({length: 10}, (_, index) =>
    sortSlice(1000 * index, 1000 * (index + 1)),
  ).flat(),
  losowe: shuffled,
};

export const runStack = drawSteps(states.map(createStackStep));

export const gallop = addLegend(
  drawGallop([3, 5, 8, 9, 12, 14, 17, 21, 22, 26, 30, 33, 41, 45, 52], 35),
  [
    {tone: 'success', label: 'sprawdzone, ≤ 35'},
    {tone: 'danger', label: 'sprawdzone, > 35'},
  ],
);

export const comparisons = drawBarChart(
  Object.entries(measuredInputs).map(([label, input]) => ({
    label,
    value: countComparisons(input),
  })),
  {horizontal: true, title: 'liczba porównań'},
);
