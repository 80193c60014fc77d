import {
  addLegend,
  drawArray,
  drawFlowchart,
  drawPlot,
  drawSteps,
  drawTable,
  type Drawing,
} from '@kit';
import {planTrips, traceCapacitySearch} from './algorithm';

const WEIGHTS = [7, 2, 5, 10, 8, 4, 6, 3];
const TRIP_LIMIT = 3;
const VERDICT_COLUMN = 3;

const {probes, minCapacity} = traceCapacitySearch(WEIGHTS, TRIP_LIMIT);
const [firstProbe] = probes;
const bars = Array.from(
  {length: firstProbe.right - firstProbe.left + 1},
  (_, index) => {
    const capacity = firstProbe.left + index;
    return {x: capacity, y: planTrips(WEIGHTS, capacity).length};
  },
);

function drawTrips(capacity: number): Drawing {
  const trips = planTrips(WEIGHTS, capacity);
  const firstExcessIndex = trips.at(TRIP_LIMIT)?.from ?? WEIGHTS.length;
  return drawArray(WEIGHTS, {
    indexes: false,
    cellWidth: 32,
    gapsBefore: trips.slice(1).map(({from}) => from),
    tones: index => index >= firstExcessIndex && 'danger',
    ranges: trips.map(({from, to, load}) => ({
      from,
      to,
      label: `${load} t`,
      side: 'bottom',
    })),
  });
}

export const tripCounts = addLegend(
  drawPlot(
    {
      x: {title: 'ładowność [t]', ticks: [10, 15, 20, 25, 30, 35, 40, 45]},
      y: {title: 'liczba kursów'},
      height: 150,
    },
    [
      {bars: bars.filter(({y}) => y > TRIP_LIMIT), tone: 'danger'},
      {bars: bars.filter(({y}) => y <= TRIP_LIMIT), tone: 'success'},
      {horizontal: TRIP_LIMIT, dashed: true, label: `limit k = ${TRIP_LIMIT}`},
      {
        point: [minCapacity, TRIP_LIMIT],
        tone: 'success',
        label: `wynik: ${minCapacity}`,
        labelSide: 'top-right',
      },
    ],
  ),
  [
    {tone: 'danger', label: 'za mało'},
    {tone: 'success', label: 'wystarcza'},
  ],
);

export const flowchart = drawFlowchart(
  [
    'ℓ ← max(a)\nr ← suma(a)',
    {
      while: 'ℓ < r',
      do: [
        's ← (ℓ + r) div 2',
        {call: 'ile ← kursy(a, s)'},
        {if: 'ile ≤ k', then: ['r ← s'], else: ['ℓ ← s + 1']},
      ],
    },
    {return: 'ℓ'},
  ],
  {start: 'ładowność(a, k)'},
);

export const trace = drawTable(
  probes.map(({left, right, capacity, tripCount, isFeasible}) => [
    `[${left}, ${right}]`,
    capacity,
    tripCount,
    isFeasible ? `tak: r ← ${capacity}` : `nie: ℓ ← ${capacity + 1}`,
  ]),
  {
    headers: ['[ℓ, r]', 's', 'kursy', 'wystarcza?'],
    tones: (row, column) =>
      column === VERDICT_COLUMN &&
      (probes[row].isFeasible ? 'success' : 'danger'),
  },
);

export const loads = addLegend(
  drawSteps(
    [minCapacity - 1, minCapacity].map(capacity => ({
      label: `ładowność ${capacity} t`,
      drawing: drawTrips(capacity),
    })),
    {columns: 1, numbered: false},
  ),
  [{tone: 'danger', label: 'kurs ponad limit'}],
);
