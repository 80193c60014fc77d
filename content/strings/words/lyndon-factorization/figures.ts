import {
  addLegend,
  drawArray,
  drawArrayRows,
  type ArrayRow,
  type CellTone,
} from '@kit';

const TEXT = 'barbara';

/** The comparison of `text[j]` with `text[k]` in the phase that starts at `i`. */
interface Comparison {
  i: number;
  j: number;
  k: number;
}

interface DuvalTrace {
  comparisons: Comparison[];
  factorStarts: number[];
}

function traceDuval(text: string): DuvalTrace {
  const comparisons: Comparison[] = [];
  const factorStarts: number[] = [];
  let i = 0;
  while (i < text.length) {
    let k = i;
    let j = i + 1;
    while (j < text.length) {
      comparisons.push({i, j, k});
      if (text[j] < text[k]) {
        break;
      }
      k = text[j] === text[k] ? k + 1 : i;
      j++;
    }
    while (i <= k) {
      factorStarts.push(i);
      i += j - k;
    }
  }
  return {comparisons, factorStarts};
}

function getRelationSymbol(first: string, second: string): string {
  if (first === second) {
    return '=';
  }
  return first < second ? '<' : '>';
}

function createComparisonRow({i, j, k}: Comparison, row: number): ArrayRow {
  return {
    label: `s[${j}] ${getRelationSymbol(TEXT[j], TEXT[k])} s[${k}]`,
    values: TEXT,
    indexes: row === 0,
    tones(index: number): CellTone {
      if (index === j) {
        return 'primary';
      }
      if (index === k) {
        return 'warning';
      }
      return index < i && 'success';
    },
  };
}

const sortedRotations = Array.from(TEXT, (_, start) => ({
  start,
  rotation: TEXT.slice(start) + TEXT.slice(0, start),
})).sort((first, second) => first.rotation.localeCompare(second.rotation));

export const rotations = drawArrayRows(
  sortedRotations.map(({start, rotation}, row): ArrayRow => ({
    label: `od indeksu ${start}`,
    values: rotation,
    tones: () => row === 0 && 'success',
  })),
  {cellWidth: 30, cellHeight: 26, rowGap: 4},
);

const textTrace = traceDuval(TEXT);

export const trace = addLegend(
  drawArrayRows(
    [
      ...textTrace.comparisons.map(createComparisonRow),
      {
        label: 'wynik',
        values: TEXT,
        tones: () => 'success',
        ranges: textTrace.factorStarts.map((start, index, starts) => ({
          from: start,
          to: (starts[index + 1] ?? TEXT.length) - 1,
          label: `w_{${index + 1}}`,
          side: 'bottom',
          tone: 'success',
        })),
      },
    ],
    {cellHeight: 28, rowGap: 5},
  ),
  [
    {tone: 'success', label: 'odcięte'},
    {tone: 'warning', label: 'oczekiwany s[k]'},
    {tone: 'primary', label: 'czytany s[j]'},
  ],
);

const doubledStarts = traceDuval(TEXT + TEXT).factorStarts;
const rotationStart = Math.max(
  ...doubledStarts.filter(start => start < TEXT.length),
);
const rotationEnd = rotationStart + TEXT.length - 1;

export const doubled = drawArray(TEXT + TEXT, {
  gapsBefore: doubledStarts.slice(1),
  tones: index => rotationStart <= index && index <= rotationEnd && 'success',
  ranges: [
    {from: 0, to: TEXT.length - 1, label: 'pierwsza połowa'},
    {
      from: rotationStart,
      to: rotationEnd,
      label: 'minimalna rotacja',
      tone: 'success',
      side: 'bottom',
    },
  ],
});
