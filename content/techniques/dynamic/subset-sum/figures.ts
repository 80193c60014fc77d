import {
  addLegend,
  drawArray,
  drawArrayRows,
  drawGrid,
  type ArrayRow,
  type CellTone,
  type IndexArc,
} from '@kit';

const VALUES = [5, 3, 8, 4];
const TARGET = 12;

/** `reachableRows[i][sum]` covers the first i values. */
function fillTables() {
  const reachable = Array.from({length: TARGET + 1}, (_, sum) => sum === 0);
  const reachedBy = new Array<number | null>(TARGET + 1).fill(null);
  const reachableRows = [[...reachable]];
  for (const [index, value] of VALUES.entries()) {
    for (let sum = TARGET; sum >= value; sum--) {
      if (reachable[sum - value] && !reachable[sum]) {
        reachable[sum] = true;
        reachedBy[sum] = index;
      }
    }
    reachableRows.push([...reachable]);
  }
  return {reachableRows, reachedBy};
}

const tables = fillTables();

function getSumTone(row: number, sum: number): CellTone {
  if (!tables.reachableRows[row][sum]) {
    return 'muted';
  }
  return tables.reachedBy[sum] === row - 1 ? 'primary' : 'neutral';
}

export const reachableSums = addLegend(
  drawGrid(
    tables.reachableRows.map(row =>
      row.map(isReachable => (isReachable ? '✓' : null)),
    ),
    {
      rowHeaders: ['nic', ...VALUES.map(value => `+${value}`)],
      columnHeaders: true,
      columnTitle: 'suma s',
      cellHeight: 28,
      tones: getSumTone,
    },
  ),
  [
    {tone: 'primary', label: 'nowa suma'},
    {tone: 'neutral', label: 'znana wcześniej'},
  ],
);

function createTracebackArcs(sum: number): IndexArc[] {
  const index = tables.reachedBy[sum];
  if (index === null) {
    return [];
  }
  const to = sum - VALUES[index];
  return [
    {from: sum, to, label: `a[${index}] = ${VALUES[index]}`, tone: 'success'},
    ...createTracebackArcs(to),
  ];
}

const arcs = createTracebackArcs(TARGET);

export const traceback = drawArray(tables.reachedBy, {
  label: 'p',
  cellHeight: 32,
  arcs,
  tones: sum => arcs.some(({from}) => from === sum) && 'success',
});

/** The bit of sum 0 is the rightmost one. */
function createBitRow(
  label: string,
  bits: boolean[],
  tone: CellTone,
): ArrayRow {
  const values = bits.map(Number).reverse();
  return {
    label,
    values,
    tones: index => (values[index] === 1 ? tone : 'muted'),
  };
}

const shift = VALUES[VALUES.length - 1];
const previousBits = tables.reachableRows[VALUES.length - 1];
const shiftedBits = previousBits.map(
  (_, sum) => sum >= shift && previousBits[sum - shift],
);
const unitedBits = previousBits.map((bit, sum) => bit || shiftedBits[sum]);

export const bitShift = drawArrayRows(
  [
    {
      ...createBitRow('z', previousBits, 'info'),
      indexes: previousBits.map((_, index) => String(TARGET - index)),
    },
    createBitRow(`z << ${shift}`, shiftedBits, 'primary'),
    createBitRow('or', unitedBits, 'success'),
  ],
  {font: 'mono', cellHeight: 28},
);
