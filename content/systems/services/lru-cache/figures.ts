import {createRandom} from '@cases';
import {addLegend, drawArrayRows, drawPlot, type Point} from '@kit';
import {SAMPLE_CAPACITY, SAMPLE_STEPS, runOperations} from './algorithm';
import {drawCache, formatEntry} from './drawing';

const PRODUCT_COUNT = 100;
const READ_COUNT = 5000;
const CAPACITIES = [1, 3, 5, 10, 15, 20, 30, 40, 50, 60, 80, 99, 100];

const histories = SAMPLE_STEPS.map((_, step) => [
  ...runOperations(SAMPLE_CAPACITY, SAMPLE_STEPS.slice(0, step + 1).flat()),
]);
const stepResults = histories.map((states, step) => ({
  entries: states[states.length - 1].entries,
  evicted: states
    .slice(step > 0 ? histories[step - 1].length : 0)
    .filter(({action}) => action === 'evict')
    .flatMap(({entries}) => entries.slice(-1)),
}));

export const structure = drawCache(stepResults[1].entries, SAMPLE_CAPACITY);

export const trace = addLegend(
  drawArrayRows(
    stepResults.map(({entries, evicted}, step) => ({
      label: `krok ${step + 1}`,
      values: [...entries, ...evicted].map(formatEntry),
      tones: (index: number) =>
        index === SAMPLE_CAPACITY
          ? {tone: 'danger', dashed: true}
          : index === 0 && 'primary',
    })),
    {cellWidth: 60},
  ),
  [
    {tone: 'primary', label: 'właśnie użyty'},
    {tone: 'danger', dashed: true, label: 'usunięty'},
  ],
);

function measureHitPercentage(keys: number[], capacity: number): number {
  // A Set iterates in insertion order, so its first key is the least recent.
  const cached = new Set<number>();
  let hitCount = 0;
  for (const key of keys) {
    if (cached.delete(key)) {
      hitCount++;
    } else if (cached.size === capacity) {
      const [oldest] = cached;
      cached.delete(oldest);
    }
    cached.add(key);
  }
  return (100 * hitCount) / keys.length;
}

function measureHitCurve(getKey: (index: number) => number): Point[] {
  const keys = Array.from({length: READ_COUNT}, (_, index) => getKey(index));
  return CAPACITIES.map(capacity => ({
    x: capacity,
    y: measureHitPercentage(keys, capacity),
  }));
}

const random = createRandom(1);

/** Rejection sampling: the probability of `key` is proportional to 1 / key. */
function sampleZipfKey(): number {
  let key: number;
  do {
    key = random.integer(1, PRODUCT_COUNT);
  } while (!random.boolean(1 / key));
  return key;
}

export const hitRates = drawPlot(
  {
    x: {range: [0, 104], title: 'pojemność c'},
    y: {range: [-4, 100], ticks: [0, 25, 50, 75, 100], title: 'trafienia (%)'},
  },
  [
    {
      polyline: measureHitCurve(sampleZipfKey),
      tone: 'success',
      name: 'nierówna popularność',
    },
    {
      polyline: measureHitCurve(() => random.integer(1, PRODUCT_COUNT)),
      tone: 'primary',
      dashed: true,
      name: 'równa popularność',
    },
    {
      polyline: measureHitCurve(index => index % PRODUCT_COUNT),
      tone: 'danger',
      label: 'pętla',
    },
  ],
);
