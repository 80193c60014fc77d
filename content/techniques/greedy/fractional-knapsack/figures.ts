import {
  addLegend,
  addTitle,
  drawFlowchart,
  drawPlot,
  drawTimeline,
  stackVertically,
  type Drawing,
  type Mark,
} from '@kit';

interface Item {
  name: string;
  weight: number;
  value: number;
}

/** An item's range on the cumulative weight axis. */
interface Segment {
  name: string;
  start: number;
  end: number;
  unitPrice: number;
}

const CAPACITY = 12;
const ITEMS: Item[] = [
  {name: 'miód', weight: 5, value: 250},
  {name: 'ser', weight: 3, value: 210},
  {name: 'jagody', weight: 7, value: 280},
  {name: 'grzyby', weight: 2, value: 180},
  {name: 'orzechy', weight: 4, value: 120},
];

const sortedItems = ITEMS.toSorted(
  (a, b) => b.value * a.weight - a.value * b.weight,
);

function sumField(items: Item[], field: 'weight' | 'value'): number {
  return items.reduce((sum, item) => sum + item[field], 0);
}

/** Returns the non-empty portions, in the order of `sortedItems`. */
function packFractions(): Item[] {
  const portions: Item[] = [];
  for (const {name, weight, value} of sortedItems) {
    const amount = Math.min(weight, CAPACITY - sumField(portions, 'weight'));
    if (amount > 0) {
      portions.push({name, weight: amount, value: (value * amount) / weight});
    }
  }
  return portions;
}

function packWholeItems(): Item[] {
  const packed: Item[] = [];
  for (const item of sortedItems) {
    if (sumField(packed, 'weight') + item.weight <= CAPACITY) {
      packed.push(item);
    }
  }
  return packed;
}

function findOptimalSubset(): Item[] {
  let subsets: Item[][] = [[]];
  for (const item of sortedItems) {
    subsets = subsets.flatMap(subset => [subset, [...subset, item]]);
  }
  return subsets
    .filter(subset => sumField(subset, 'weight') <= CAPACITY)
    .toSorted((a, b) => sumField(b, 'value') - sumField(a, 'value'))[0];
}

function createSegments(items: Item[]): Segment[] {
  return items.map(({name, weight, value}, index) => {
    const start = sumField(items.slice(0, index), 'weight');
    return {name, start, end: start + weight, unitPrice: value / weight};
  });
}

function createItemMarks({name, start, end, unitPrice}: Segment): Mark[] {
  // The label of the divided item starts after the capacity line.
  const labelX = start < CAPACITY && CAPACITY < end ? CAPACITY : start;
  return [
    {
      rect: [
        [start, 0],
        [end, unitPrice],
      ],
      tone: 'neutral',
    },
    {text: name, at: [labelX + 0.3, unitPrice + 2], anchor: 'bottom-left'},
  ];
}

function createPortionMarks({start, end, unitPrice}: Segment): Mark[] {
  return [
    {
      rect: [
        [start, 0],
        [end, unitPrice],
      ],
      tone: 'success',
      fill: 'success-fill',
      fillOpacity: 1,
    },
    {text: `${(end - start) * unitPrice}`, at: [(start + end) / 2, 15]},
  ];
}

function drawKnapsack(title: string, items: Item[]): Drawing {
  return addTitle(
    drawTimeline(
      createSegments(items).map(({name, start, end}) => ({
        start,
        end,
        row: 0,
        label: name,
        tone: 'success',
      })),
      {min: 0, max: CAPACITY, axisLabel: 'kg'},
    ),
    `${title}: ${sumField(items, 'value')} zł`,
  );
}

export const flowchart = drawFlowchart([
  {input: 'n, W, w, v'},
  {call: 'sortuj nierosnąco wg v / w'},
  'r ← W, V ← 0',
  {
    for: 'i',
    from: 0,
    to: 'n − 1',
    do: [
      {if: 'w[i] ≤ r', then: ['x[i] ← w[i]'], else: ['x[i] ← r']},
      'V ← V + v[i] · x[i] / w[i]\nr ← r − x[i]',
    ],
  },
  {output: 'V, x'},
]);

const itemSegments = createSegments(sortedItems);

export const areas = addLegend(
  drawPlot(
    {
      x: {
        range: [0, sumField(ITEMS, 'weight')],
        title: 'łączna waga w kg',
        ticks: [0, CAPACITY, ...itemSegments.map(({end}) => end)].toSorted(
          (a, b) => a - b,
        ),
      },
      y: {
        range: [0, 105],
        title: 'zł za kg',
        ticks: itemSegments.map(({unitPrice}) => unitPrice).toReversed(),
      },
      height: 200,
      grid: false,
    },
    [
      ...itemSegments.flatMap(createItemMarks),
      ...createSegments(packFractions()).flatMap(createPortionMarks),
      {
        vertical: CAPACITY,
        dashed: true,
        tone: 'accent',
        label: `W = ${CAPACITY}`,
      },
    ],
  ),
  [
    {tone: 'success', label: 'w plecaku'},
    {tone: 'neutral', label: 'zostaje w domu'},
  ],
);

export const variants = stackVertically([
  drawKnapsack('towar na wagę', packFractions()),
  drawKnapsack('całe paczki, zachłannie', packWholeItems()),
  drawKnapsack('całe paczki, optymalnie', findOptimalSubset()),
]);
