import {drawPlot, drawTable, type Drawing} from '@kit';

const BIT_COUNT = 4;
const INCREMENT_COUNT = 8;
const APPEND_COUNT = 40;

/** Increments `bits` in place, and returns the number of flipped bits. */
function incrementCounter(bits: number[]): number {
  let index = 0;
  while (bits[index] === 1) {
    bits[index] = 0;
    index++;
  }
  bits[index] = 1;
  return index + 1;
}

function drawCounterTrace(): Drawing {
  const bits = new Array<number>(BIT_COUNT).fill(0);
  const rows: (number | null)[][] = [[0, ...bits, null, 0]];
  let totalCost = 0;
  for (let step = 1; step <= INCREMENT_COUNT; step++) {
    const cost = incrementCounter(bits);
    totalCost += cost;
    rows.push([step, ...bits.toReversed(), cost, totalCost]);
  }
  return drawTable(rows, {
    headers: ['krok', 'b[3]', 'b[2]', 'b[1]', 'b[0]', 'koszt', 'suma'],
    align: 'center',
    tones(row, column) {
      const isBitColumn = column >= 1 && column <= BIT_COUNT;
      const hasChanged = row > 0 && rows[row][column] !== rows[row - 1][column];
      return isBitColumn && hasChanged && 'warning';
    },
  });
}

function countCumulativeWrites(
  growCapacity: (capacity: number) => number,
): [appendCount: number, writeCount: number][] {
  const points: [number, number][] = [[0, 0]];
  let capacity = 1;
  let writeCount = 0;
  for (let size = 0; size < APPEND_COUNT; size++) {
    if (size === capacity) {
      writeCount += size;
      capacity = growCapacity(capacity);
    }
    writeCount++;
    points.push([size + 1, writeCount]);
  }
  return points;
}

export const counter = drawCounterTrace();

export const arrayGrowth = drawPlot(
  {
    x: {range: [0, APPEND_COUNT], title: 'liczba dopisań n'},
    y: {range: [0, 250], title: 'łączna liczba zapisów'},
    height: 210,
  },
  [
    {fn: n => 3 * n, dashed: true, tone: 'neutral', name: 'prosta 3n'},
    {
      steps: countCumulativeWrites(capacity => capacity + 4),
      tone: 'danger',
      label: 'po 4 miejsca',
    },
    {
      steps: countCumulativeWrites(capacity => capacity * 2),
      tone: 'success',
      label: 'podwajanie',
    },
  ],
);
