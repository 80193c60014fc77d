import {addLegend, drawArray, drawArrayRows, type CellTone} from '@kit';

const VALUES = [6, 4, 9, 7, 8, 5, 9, 3, 6, 2];
const QUERY = {l: 2, r: 8};

function buildTable(values: number[]): number[][] {
  const rows = [values];
  for (let half = 1; 2 * half <= values.length; half *= 2) {
    const previous = rows[rows.length - 1];
    rows.push(
      previous.slice(half).map((value, i) => Math.min(previous[i], value)),
    );
  }
  return rows;
}

const table = buildTable(VALUES);
const level = Math.floor(Math.log2(QUERY.r - QUERY.l));
const length = 2 ** level;
const halfStarts = [QUERY.l, QUERY.l + length / 2];
const rangeStarts = [QUERY.l, QUERY.r - length];

function getTableTone(k: number, index: number): CellTone {
  if (k === level && index === QUERY.l) {
    return 'primary';
  }
  return k === level - 1 && halfStarts.includes(index) && 'warning';
}

function getCoverageTone(index: number): CellTone {
  const rangeCount = rangeStarts.filter(
    start => start <= index && index < start + length,
  ).length;
  return (['muted', 'neutral', 'accent'] as const)[rangeCount];
}

export const levels = addLegend(
  drawArrayRows(
    table.map((values, k) => ({
      values,
      label: `T[${k}]`,
      indexes: k === 0,
      tones: (index: number) => getTableTone(k, index),
    })),
    {
      rowGap: 22,
      arrows: halfStarts.map(start => ({
        from: [level - 1, start],
        to: [level, QUERY.l],
        tone: 'warning',
      })),
    },
  ),
  [
    {tone: 'warning', label: 'minima połówek'},
    {tone: 'primary', label: 'obliczana komórka'},
  ],
);

export const query = addLegend(
  drawArray(VALUES, {
    tones: getCoverageTone,
    ranges: rangeStarts.map((start, i) => ({
      from: start,
      to: start + length - 1,
      label: `T[${level}][${start}] = ${table[level][start]}`,
      tone: 'primary',
      side: i === 0 ? 'top' : 'bottom',
    })),
  }),
  [
    {tone: 'accent', label: 'część wspólna'},
    {tone: 'muted', label: 'poza zapytaniem'},
  ],
);
