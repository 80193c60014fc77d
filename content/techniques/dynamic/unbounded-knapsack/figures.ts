import {drawArrayRows, drawFlowchart, drawPlot, type IndexArc} from '@kit';

interface Item {
  name: string;
  weight: number;
  value: number;
}

const CAPACITY = 11;
const PLOT_CAPACITY = 21;
const ITEMS: Item[] = [
  {name: 'brelok', weight: 3, value: 13},
  {name: 'doniczka', weight: 5, value: 23},
  {name: 'figurka', weight: 7, value: 35},
];

function getRatio({weight, value}: Item): number {
  return value / weight;
}

function fillTables(capacity: number) {
  const best = new Array<number>(capacity + 1).fill(0);
  const lastItems = new Array<Item | null>(capacity + 1).fill(null);
  for (let c = 1; c <= capacity; c++) {
    for (const item of ITEMS) {
      if (item.weight <= c && best[c - item.weight] + item.value > best[c]) {
        best[c] = best[c - item.weight] + item.value;
        lastItems[c] = item;
      }
    }
  }
  return {best, lastItems};
}

function createTracebackArcs(
  lastItems: (Item | null)[],
  from: number,
): IndexArc[] {
  const item = lastItems[from];
  if (!item) {
    return [];
  }
  const to = from - item.weight;
  return [
    {from, to, label: item.name, tone: 'success', side: 'bottom'},
    ...createTracebackArcs(lastItems, to),
  ];
}

function computeGreedyValue(capacity: number): number {
  let remaining = capacity;
  let total = 0;
  for (const item of ITEMS.toSorted((a, b) => getRatio(b) - getRatio(a))) {
    total += Math.floor(remaining / item.weight) * item.value;
    remaining %= item.weight;
  }
  return total;
}

export const flowchart = drawFlowchart([
  {input: 'n, W, w, v'},
  'P[0..W] ← same zera',
  {
    for: 'c',
    from: 0,
    to: 'W',
    do: [
      {
        for: 'i',
        from: 0,
        to: 'n − 1',
        do: [
          {
            if: 'w[i] ≤ c',
            then: ['x ← P[c − w[i]] + v[i]\nP[c] ← max(P[c], x)'],
          },
        ],
      },
    ],
  },
  {output: 'P[W]'},
]);

const tables = fillTables(CAPACITY);
const arcs = createTracebackArcs(tables.lastItems, CAPACITY);
const tones = Object.fromEntries(
  arcs.map(({from}) => [from, 'success'] as const),
);

export const table = drawArrayRows(
  [
    {label: 'P', values: tables.best, indexes: true, tones},
    {
      label: 'R',
      values: tables.lastItems.map(item => item && item.name[0].toUpperCase()),
      tones,
      arcs,
    },
  ],
  {cellHeight: 32},
);

const bestRatio = Math.max(...ITEMS.map(getRatio));
const bestValues = fillTables(PLOT_CAPACITY).best;

export const lossPlot = drawPlot(
  {
    x: {
      range: [0, PLOT_CAPACITY + 0.5],
      title: 'liczba godzin c',
      ticks: [0, 3, 7, 11, 14, 18, 21],
    },
    y: {range: [0, 11], title: 'strata w złotych'},
  },
  [
    {
      bars: bestValues.map((_, c) => bestRatio * c - computeGreedyValue(c)),
      tone: 'danger',
      name: 'dodatkowa strata planu zachłannego',
    },
    {
      bars: bestValues.map((value, c) => bestRatio * c - value),
      solid: true,
      tone: 'primary',
      name: 'strata najlepszego planu',
    },
  ],
);
