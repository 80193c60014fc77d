import {createRandom} from '@cases';
import {
  drawBarChart,
  drawTable,
  stackVertically,
  type Drawing,
  type Tone,
} from '@kit';
import {
  defineChoiceField,
  defineExplorer,
  defineHiddenField,
  defineSliderField,
  formatCount,
  formatDecimal,
} from '@player';
import {
  hasDuplicateByPairs,
  hasDuplicateBySorting,
  hasKeyByBinarySearch,
  hasKeyByLinearSearch,
  type ComparisonHandler,
} from './algorithm';

interface Method {
  name: string;
  complexity: string;
  tone: Tone;
  solve: (values: number[], onComparison: ComparisonHandler) => boolean;
}

interface Problem {
  inputDescription: string;
  createValues: (size: number, seed: number) => number[];
  methods: [Method, Method];
}

interface Measurement {
  method: Method;
  count: number;
  doubledSizeCount: number;
}

// Greater than every element: the worst case of both searches.
const MISSING_KEY = Infinity;

function createSortedValues(size: number): number[] {
  return Array.from({length: size}, (_, index) => index);
}

const PROBLEMS: Record<'duplicates' | 'search', Problem> = {
  duplicates: {
    inputDescription: 'Numery są przetasowane i żaden się nie powtarza.',
    createValues: (size, seed) =>
      createRandom(seed).shuffle(createSortedValues(size)),
    methods: [
      {
        name: 'siłowa',
        complexity: 'n²',
        tone: 'warning',
        solve: hasDuplicateByPairs,
      },
      {
        name: 'z sortowaniem',
        complexity: 'n log n',
        tone: 'primary',
        solve: hasDuplicateBySorting,
      },
    ],
  },
  search: {
    inputDescription: 'Numery są posortowane, a szukanego wśród nich nie ma.',
    createValues: createSortedValues,
    methods: [
      {
        name: 'liniowa',
        complexity: 'n',
        tone: 'warning',
        solve: (values, onComparison) =>
          hasKeyByLinearSearch(values, MISSING_KEY, onComparison),
      },
      {
        name: 'binarna',
        complexity: 'log n',
        tone: 'primary',
        solve: (values, onComparison) =>
          hasKeyByBinarySearch(values, MISSING_KEY, onComparison),
      },
    ],
  },
};

function countComparisons(method: Method, values: number[]): number {
  let count = 0;
  method.solve(values, () => {
    count++;
  });
  return count;
}

function drawMeasurements(measurements: Measurement[]): Drawing {
  const bars = measurements.flatMap(({method, count, doubledSizeCount}) => [
    {label: `${method.name}, n`, value: count, tone: method.tone},
    {label: `${method.name}, 2n`, value: doubledSizeCount, tone: method.tone},
  ]);
  const rows = measurements.map(({method, count, doubledSizeCount}) => [
    method.name,
    `O(${method.complexity})`,
    `× ${formatDecimal(doubledSizeCount / count, 2)}`,
  ]);
  return stackVertically([
    drawBarChart(bars, {horizontal: true, title: 'liczba porównań'}),
    drawTable(rows, {headers: ['metoda', 'złożoność', 'wzrost']}),
  ]);
}

export default defineExplorer({
  title: 'Dwa razy więcej danych',
  fields: {
    size: defineSliderField({
      label: 'Liczba biletów n',
      default: 20,
      min: 2,
      max: 500,
    }),
    problem: defineChoiceField({
      label: 'Szukamy',
      default: 'duplicates',
      options: {duplicates: 'Powtórki', search: 'Jednego numeru'},
    }),
    seed: defineHiddenField({
      default: 1,
      random: random => random.integer(1, 1e6),
    }),
  },
  random: random => ({size: random.integer(2, 500)}),
  run({size, problem, seed}) {
    const {inputDescription, createValues, methods} = PROBLEMS[problem];
    const measurements = methods.map(method => ({
      method,
      count: countComparisons(method, createValues(size, seed)),
      doubledSizeCount: countComparisons(method, createValues(2 * size, seed)),
    }));
    const [first, second] = measurements;
    const comparisons = formatCount(
      first.count,
      'porównanie',
      'porównania',
      'porównań',
    );
    return {
      state: measurements,
      message: `${inputDescription} Dla n = ${size} metoda ${first.method.name} wykonuje ${comparisons}, a metoda ${second.method.name} – ${second.count}.`,
    };
  },
  draw: drawMeasurements,
});
