import {
  addLegend,
  addTitle,
  drawArray,
  drawBarChart,
  drawFlowchart,
  stackHorizontally,
  stackVertically,
  type CellAddress,
  type Drawing,
} from '@kit';
import {tileSquare} from './algorithm';
import {drawTiling} from './drawTiling';

const SIZE = 8;
const DRAIN: CellAddress = [2, 5];

const tiles = tileSquare({top: 0, left: 0, size: SIZE}, DRAIN);

function drawFirstTiles(tileCount: number): Drawing {
  return drawTiling(tiles.slice(0, tileCount), {
    size: SIZE,
    drain: DRAIN,
    cellSize: 12,
  });
}

/** Evaluates T(n) = T(m) + T(n − m) + n, where m is `getPartSize(n)`. */
function computeCost(size: number, getPartSize: (n: number) => number): number {
  const costs = [0, 0];
  for (let n = 2; n <= size; n++) {
    const m = getPartSize(n);
    costs[n] = costs[m] + costs[n - m] + n;
  }
  return costs[size];
}

export const flowchart = drawFlowchart(
  [
    {
      if: 'bok K > 1',
      then: [
        'podziel K na ćwiartki\nC_{0}, C_{1}, C_{2}, C_{3}',
        'połóż płytkę na środku K,\nomijając ćwiartkę z p',
        {
          for: 'i',
          from: 0,
          to: 3,
          do: ['q ← zajęte pole w C_{i}', {call: 'pokryj(C_{i}, q)'}],
        },
      ],
    },
  ],
  {start: 'pokryj(K, p)'},
);

export const trace = addLegend(
  stackVertically([
    stackHorizontally([
      addTitle(drawFirstTiles(1), '1 płytka'),
      addTitle(drawFirstTiles(2), '2 płytki'),
      addTitle(drawFirstTiles(6), '6 płytek'),
    ]),
    drawTiling(tiles, {
      size: SIZE,
      drain: DRAIN,
      cellSize: 32,
      hasHeaders: true,
      hasNumbers: true,
    }),
  ]),
  [
    {tone: 'neutral', solid: true, label: 'odpływ'},
    {tone: 'accent', label: 'środek tarasu'},
    {tone: 'info', label: 'środek ćwiartki'},
    {tone: 'success', label: 'kwadrat 2 × 2'},
  ],
);

export const crossing = drawArray([5, -7, 3, 1, -1, 4, -8, 6], {
  indexes: false,
  gapsBefore: [4],
  tones: index => index >= 2 && index <= 5 && 'success',
  ranges: [
    {from: 0, to: 3, label: 'lewa połowa: wynik 5'},
    {from: 4, to: 7, label: 'prawa połowa: wynik 6'},
    {
      from: 2,
      to: 5,
      label: 'przez cięcie: 4 + 3 = 7',
      tone: 'success',
      side: 'bottom',
    },
  ],
});

export const splitCosts = drawBarChart(
  [
    {
      label: 'm = n/2',
      value: computeCost(1024, n => Math.ceil(n / 2)),
      tone: 'success',
    },
    {label: 'm = n/10', value: computeCost(1024, n => Math.ceil(n / 10))},
    {label: 'm = n/100', value: computeCost(1024, n => Math.ceil(n / 100))},
    {label: 'm = 1', value: computeCost(1024, () => 1), tone: 'danger'},
  ],
  {horizontal: true, title: 'liczba operacji'},
);
