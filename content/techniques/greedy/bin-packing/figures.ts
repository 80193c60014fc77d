import {
  addCaption,
  addLegend,
  addTitle,
  arrangeInGrid,
  drawRect,
  drawTextBox,
  inflateBox,
  overlay,
  stackHorizontally,
  wrapDrawings,
  type Drawing,
  type Tone,
} from '@kit';
import {packItems, sumSizes, type Bin, type Rule} from './algorithm';

const CAPACITY = 10;
const SIZES = [2, 3, 7, 6, 4, 3, 8, 5];
const COUNTEREXAMPLE_OPTIMUM = [
  [5, 3, 2],
  [4, 4, 2],
];
const ITEM_WIDTH = 24;
const UNIT_HEIGHT = 11;

function sortDescending(sizes: number[]): number[] {
  return sizes.toSorted((a, b) => b - a);
}

function getFinalBins(sizes: number[], rule: Rule): Bin[] {
  const states = [...packItems(sizes, CAPACITY, rule)];
  return states[states.length - 1].bins;
}

function drawBin(bin: Bin, lastItemTone: Tone): Drawing {
  const box = {x: 0, y: 0, width: ITEM_WIDTH, height: CAPACITY * UNIT_HEIGHT};
  return overlay(
    drawRect(inflateBox(box, 3, 2), {fill: 'none', stroke: 'line', radius: 5}),
    bin.map((size, index) => {
      const freeSpace = CAPACITY - sumSizes(bin.slice(0, index + 1));
      return drawTextBox(
        size,
        {
          ...box,
          y: freeSpace * UNIT_HEIGHT + 1,
          height: size * UNIT_HEIGHT - 2,
        },
        {tone: index === bin.length - 1 ? lastItemTone : 'success', radius: 3},
      );
    }),
  );
}

function drawBins(bins: Bin[], currentIndex?: number): Drawing {
  return stackHorizontally(
    bins.map((bin, index) =>
      drawBin(bin, index === currentIndex ? 'primary' : 'success'),
    ),
    {gap: 3},
  );
}

function drawPacking(name: string, bins: Bin[]): Drawing {
  return addCaption(drawBins(bins), `${name}: m = ${bins.length}`);
}

const reusedBinStates = [
  ...packItems(sortDescending(SIZES), CAPACITY, 'firstFit'),
].filter(({bins, binIndex}) => bins[binIndex].length > 1);

export const trace = addLegend(
  arrangeInGrid(
    reusedBinStates.map(({size, bins, binIndex}) =>
      addTitle(
        drawBins(bins, binIndex),
        `krok ${bins.flat().length}: komplet ${size} kg`,
      ),
    ),
    {columns: 2, gap: 28, rowGap: 16},
  ),
  [
    {tone: 'primary', label: 'dokładany'},
    {tone: 'success', label: 'już spakowane'},
  ],
);

export const rules = wrapDrawings(
  [
    drawPacking('NF', getFinalBins(SIZES, 'nextFit')),
    drawPacking('FF', getFinalBins(SIZES, 'firstFit')),
    drawPacking('FFD', getFinalBins(sortDescending(SIZES), 'firstFit')),
  ],
  {gap: 20, rowGap: 16},
);

export const counterexample = stackHorizontally(
  [
    drawPacking(
      'FFD',
      getFinalBins(sortDescending(COUNTEREXAMPLE_OPTIMUM.flat()), 'firstFit'),
    ),
    drawPacking('optimum', COUNTEREXAMPLE_OPTIMUM),
  ],
  {gap: 40},
);
