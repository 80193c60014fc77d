import {createRandom} from '@cases';
import {
  addLegend,
  drawArrayRows,
  drawBarChart,
  drawSteps,
  type ArrayRow,
  type CellTone,
  type Drawing,
} from '@kit';
import {
  computeGoodSuffixShifts,
  searchBoyerMoore,
  type Attempt,
} from './algorithm';

const TEXT = 'karta czy tarta';
const PATTERN = 'tarta';
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

const goodSuffixShifts = computeGoodSuffixShifts(PATTERN);
const attempts = [...searchBoyerMoore(TEXT, PATTERN)];

function getComparisonTone(index: number, mismatchIndex: number): CellTone {
  if (index === mismatchIndex) {
    return {tone: 'danger', solid: true};
  }
  return index > mismatchIndex ? 'success' : 'muted';
}

function drawGoodSuffixShift(matched: number): Drawing {
  const shift = goodSuffixShifts[matched];
  const mismatchIndex = PATTERN.length - 1 - matched;
  const knownText = [
    ...new Array<string>(mismatchIndex).fill(''),
    `≠${PATTERN[mismatchIndex]}`,
    ...PATTERN.slice(mismatchIndex + 1),
    ...new Array<string>(PATTERN.length).fill(''),
  ];
  const tones = Array.from(PATTERN, (_, index) =>
    getComparisonTone(index, mismatchIndex),
  );
  return drawArrayRows(
    [
      {label: 'tekst', values: knownText, tones, tone: 'muted'},
      {label: 'przed', values: PATTERN, tones},
      {
        label: 'po',
        values: PATTERN,
        offset: shift,
        tones: index => index + shift < PATTERN.length && 'success',
      },
    ],
    {rowGap: 4},
  );
}

export const goodSuffix = drawSteps(
  [1, 4].map(matched => ({
    label: `dobry sufiks „${PATTERN.slice(-matched)}”: skok g[${matched}] = ${goodSuffixShifts[matched]}`,
    drawing: drawGoodSuffixShift(matched),
  })),
  {columns: 1, numbered: false},
);

function createAttemptRow({start, mismatchIndex}: Attempt): ArrayRow {
  return {
    label: `s = ${start}`,
    values: PATTERN,
    offset: start,
    tones: index => getComparisonTone(index, mismatchIndex),
  };
}

function isCompared(textIndex: number): boolean {
  return attempts.some(({start, comparisonCount}) => {
    const end = start + PATTERN.length;
    return end - comparisonCount <= textIndex && textIndex < end;
  });
}

export const trace = addLegend(
  drawArrayRows(
    [
      {
        label: 't',
        values: TEXT.replaceAll(' ', '␣'),
        indexes: true,
        tones: index => !isCompared(index) && 'muted',
      },
      ...attempts.map(createAttemptRow),
    ],
    {rowGap: 5},
  ),
  [
    {tone: 'success', label: 'zgodny'},
    {tone: 'danger', solid: true, label: 'niezgodny'},
    {tone: 'muted', label: 'pominięty'},
  ],
);

const random = createRandom(1);
const randomText = random.string(10000, LETTERS);

function countComparisons(pattern: string): number {
  let count = 0;
  for (const {comparisonCount} of searchBoyerMoore(randomText, pattern)) {
    count += comparisonCount;
  }
  return count;
}

export const comparisonChart = drawBarChart(
  [1, 2, 4, 8, 16, 32].map(length => ({
    label: `m = ${length}`,
    value: countComparisons(random.string(length, LETTERS)),
  })),
  {horizontal: true, title: 'liczba porównań'},
);
