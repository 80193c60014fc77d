import {
  ORIGIN,
  addCaption,
  drawCircle,
  drawFlowchart,
  drawText,
  drawTree,
  overlay,
  stackHorizontally,
  type Drawing,
  type Tone,
  type TreeData,
} from '@kit';

const GUEST_COUNT = 100;
const DIVISORS = [4, 6, 10];
const SET_TONES: Tone[] = ['primary', 'accent', 'info'];

// Venn diagram coordinates are in units of the circle radius.
const SET_CENTERS = [
  {x: -0.52, y: -0.3},
  {x: 0.52, y: -0.3},
  {x: 0, y: 0.6},
];
const REGIONS = [
  {divisors: [4], x: -0.92, y: -0.53},
  {divisors: [6], x: 0.92, y: -0.53},
  {divisors: [10], x: 0, y: 1.06},
  {divisors: [4, 6], x: 0, y: -0.7},
  {divisors: [4, 10], x: -0.62, y: 0.36},
  {divisors: [6, 10], x: 0.62, y: 0.36},
  {divisors: [4, 6, 10], ...ORIGIN},
];

function drawVennDiagram(
  radius: number,
  getRegionValue: (divisors: number[]) => number,
): Drawing {
  const centers = SET_CENTERS.map(({x, y}) => ({x: x * radius, y: y * radius}));
  return overlay(
    centers.map((center, index) =>
      drawCircle(center, radius, {
        tone: SET_TONES[index],
        stroke: 'none',
        fillOpacity: 0.45,
      }),
    ),
    centers.map((center, index) =>
      drawCircle(center, radius, {tone: SET_TONES[index], fill: 'none'}),
    ),
    REGIONS.map(({divisors, x, y}) =>
      drawText(
        String(getRegionValue(divisors)),
        {x: x * radius, y: y * radius},
        {font: 'semibold', size: Math.max(12, radius / 4)},
      ),
    ),
  );
}

function countRegionGuests(regionDivisors: number[]): number {
  const guests = Array.from({length: GUEST_COUNT}, (_, index) => index + 1);
  return guests.filter(guest =>
    DIVISORS.every(
      divisor => (guest % divisor === 0) === regionDivisors.includes(divisor),
    ),
  ).length;
}

/** Sums the signs of the terms of at most `maxSize` sets that cover a region. */
function getMultiplicity(regionDivisors: number[], maxSize: number): number {
  return REGIONS.filter(
    ({divisors}) =>
      divisors.length <= maxSize &&
      divisors.every(divisor => regionDivisors.includes(divisor)),
  ).reduce((sum, {divisors}) => sum + (-1) ** (divisors.length + 1), 0);
}

function findGcd(a: number, b: number): number {
  return b === 0 ? a : findGcd(b, a % b);
}

function traceCalls(start: number, lcm: number) {
  const children: TreeData[] = [];
  let total = 0;
  for (let i = start; i < DIVISORS.length; i++) {
    const nextLcm = (lcm * DIVISORS[i]) / findGcd(lcm, DIVISORS[i]);
    const multipleCount = Math.floor(GUEST_COUNT / nextLcm);
    const call = traceCalls(i + 1, nextLcm);
    total += multipleCount - call.total;
    children.push({
      label: `m = ${nextLcm}\n${multipleCount} − ${call.total}`,
      edge: {label: DIVISORS[i]},
      children: call.children,
    });
  }
  return {total, children};
}

function drawCallTree(): Drawing {
  const {total, children} = traceCalls(0, 1);
  const root: TreeData = {
    label: `m = 1\nwynik ${total}`,
    tone: 'success',
    children,
  };
  return drawTree(root, {shapes: 'box', levelGap: 36});
}

export const regions = overlay(
  drawVennDiagram(64, countRegionGuests),
  drawText('A: co czwarty', {x: -60, y: -98}, {tone: SET_TONES[0]}),
  drawText('B: co szósty', {x: 60, y: -98}, {tone: SET_TONES[1]}),
  drawText('C: co dziesiąty', {x: 0, y: 117}, {tone: SET_TONES[2]}),
);

export const corrections = stackHorizontally(
  ['+ zbiory', '− pary', '+ trójka'].map((label, index) =>
    addCaption(
      drawVennDiagram(33, divisors => getMultiplicity(divisors, index + 1)),
      label,
    ),
  ),
  {gap: 8},
);

export const flowchart = drawFlowchart(
  [
    's ← 0\ni ← p',
    {
      while: 'i < k',
      do: [
        'w ← NWW(m, a[i])',
        {
          if: 'w ≤ n',
          then: ['s ← s + n div w', {call: 's ← s − zlicz(i + 1, w)'}],
        },
        'i ← i + 1',
      ],
    },
    {return: 's'},
  ],
  {start: 'zlicz(p, m)'},
);

export const callTree = drawCallTree();
