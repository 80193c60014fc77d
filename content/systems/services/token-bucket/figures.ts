import {
  addLegend,
  drawArrayRows,
  drawPlot,
  formatCellValue,
  type Point,
} from '@kit';

interface Request {
  timeMs: number;
  cost: number;
}

interface Decision extends Request {
  isAccepted: boolean;
  /** In tokens, after the refill and before the payment. */
  levelBefore: number;
  levelAfter: number;
}

const CAPACITY = 4;
const RATE = 2;
const MS_PER_SECOND = 1000;
/** One millisecond adds `RATE` units, so the arithmetic is exact. */
const UNITS_PER_TOKEN = MS_PER_SECOND;
const PLOT_END_MS = 5400;
const WINDOW_MS = 2000;
const WINDOW_LIMIT = 4;

const SAMPLE_REQUESTS: Request[] = [
  {timeMs: 500, cost: 3},
  {timeMs: 750, cost: 1},
  {timeMs: 1000, cost: 2},
  {timeMs: 1500, cost: 2},
  {timeMs: 4000, cost: 3},
  {timeMs: 4500, cost: 2},
  {timeMs: 4800, cost: 1},
];

function runTokenBucket(requests: Request[]): Decision[] {
  const maxUnits = CAPACITY * UNITS_PER_TOKEN;
  let units = maxUnits;
  let lastRefillMs = 0;
  return requests.map(({timeMs, cost}) => {
    units = Math.min(maxUnits, units + RATE * (timeMs - lastRefillMs));
    lastRefillMs = timeMs;
    const levelBefore = units / UNITS_PER_TOKEN;
    const isAccepted = levelBefore >= cost;
    if (isAccepted) {
      units -= cost * UNITS_PER_TOKEN;
    }
    const levelAfter = units / UNITS_PER_TOKEN;
    return {timeMs, cost, isAccepted, levelBefore, levelAfter};
  });
}

function runFixedWindow(requests: Request[]): boolean[] {
  const countsByWindow = new Map<number, number>();
  return requests.map(({timeMs}) => {
    const windowIndex = Math.floor(timeMs / WINDOW_MS);
    const count = (countsByWindow.get(windowIndex) ?? 0) + 1;
    countsByWindow.set(windowIndex, count);
    return count <= WINDOW_LIMIT;
  });
}

function traceLevel(requests: Request[]): Point[] {
  const points = [{x: 0, y: CAPACITY}];
  // A request with no cost extends the line to the end of the plot.
  const decisions = runTokenBucket([
    ...requests,
    {timeMs: PLOT_END_MS, cost: 0},
  ]);
  for (const {timeMs, levelBefore, levelAfter} of decisions) {
    const time = timeMs / MS_PER_SECOND;
    const previous = points[points.length - 1];
    const fullTime = previous.x + (CAPACITY - previous.y) / RATE;
    if (previous.x < fullTime && fullTime < time) {
      points.push({x: fullTime, y: CAPACITY});
    }
    points.push({x: time, y: levelBefore}, {x: time, y: levelAfter});
  }
  return points;
}

export const tokenLevel = addLegend(
  drawPlot(
    {
      x: {range: [0, PLOT_END_MS / MS_PER_SECOND], title: 'czas (s)'},
      y: {range: [0, CAPACITY + 0.7], ticks: [0, 1, 2, 3, 4], title: 'zapas z'},
    },
    [
      {horizontal: CAPACITY, dashed: true, tone: 'muted'},
      {text: `b = ${CAPACITY}`, at: [2.2, CAPACITY + 0.3], tone: 'muted'},
      {polyline: traceLevel(SAMPLE_REQUESTS), tone: 'primary'},
      ...runTokenBucket(SAMPLE_REQUESTS).map(
        ({timeMs, cost, isAccepted, levelBefore}) => ({
          point: {x: timeMs / MS_PER_SECOND, y: levelBefore},
          tone: isAccepted ? ('success' as const) : ('danger' as const),
          label: isAccepted ? formatCellValue(-cost) : '✗',
        }),
      ),
    ],
  ),
  [
    {tone: 'success', solid: true, symbol: 'circle', label: 'zgoda i zapłata'},
    {tone: 'danger', solid: true, symbol: 'circle', label: 'odmowa (✗)'},
  ],
);

const burst = Array.from({length: 8}, (_, index) => ({
  timeMs: 1600 + 100 * index,
  cost: 1,
}));
const secondWindowStart = burst.findIndex(({timeMs}) => timeMs >= WINDOW_MS);

function createVerdictRow(label: string, verdicts: boolean[]) {
  return {
    label,
    values: verdicts.map(isAccepted => (isAccepted ? '✓' : '✗')),
    tones: verdicts.map(isAccepted => (isAccepted ? 'success' : 'danger')),
  };
}

export const windowBoundary = addLegend(
  drawArrayRows([
    {
      label: 'czas',
      values: burst.map(({timeMs}) => timeMs / MS_PER_SECOND),
      ranges: [
        {from: 0, to: secondWindowStart - 1, label: 'pierwsze okno'},
        {from: secondWindowStart, to: burst.length - 1, label: 'drugie okno'},
      ],
    },
    createVerdictRow('licznik', runFixedWindow(burst)),
    createVerdictRow(
      'wiadro',
      runTokenBucket(burst).map(({isAccepted}) => isAccepted),
    ),
  ]),
  [
    {tone: 'success', label: 'zgoda'},
    {tone: 'danger', label: 'odmowa'},
  ],
);
