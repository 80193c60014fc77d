import {
  addLegend,
  drawArray,
  drawFlowchart,
  drawGrid,
  drawTable,
  type CellTone,
  type CellValue,
  type Drawing,
} from '@kit';

const N = 36;

interface Trial {
  candidate: number;
  remainder: number;
  /** Null if `candidate` does not divide `n` or is its square root. */
  cofactor: number | null;
}

function traceTrials(n: number): Trial[] {
  const result: Trial[] = [];
  for (let candidate = 1; candidate * candidate <= n; candidate++) {
    const remainder = n % candidate;
    const hasCofactor = remainder === 0 && candidate * candidate !== n;
    result.push({
      candidate,
      remainder,
      cofactor: hasCofactor ? n / candidate : null,
    });
  }
  return result;
}

const trials = traceTrials(N);

function drawPairs(): Drawing {
  const small = trials
    .filter(({remainder}) => remainder === 0)
    .map(({candidate}) => candidate);
  const large = trials.flatMap(({cofactor}) => cofactor ?? []);
  const divisors = [...small, ...large.toReversed()];
  const rootIndex = small.length - 1;
  return drawArray(divisors, {
    indexes: false,
    tones: {[rootIndex]: 'accent'},
    arcs: large.map((_, index) => ({
      from: index,
      to: divisors.length - 1 - index,
      tone: 'primary',
    })),
    pointers: [{index: rootIndex, label: `pierwiastek z ${N}`, tone: 'accent'}],
  });
}

function getTrialTones({remainder, cofactor}: Trial): CellTone[] {
  return remainder === 0
    ? ['success', null, cofactor !== null && 'success']
    : ['muted', 'muted', 'muted'];
}

function drawTrace(): Drawing {
  const rows: CellValue[][] = trials.map(({candidate, remainder, cofactor}) => [
    candidate,
    remainder,
    cofactor ?? '–',
  ]);
  const table = drawTable(rows, {
    headers: ['próba d', `${N} mod d`, 'drugi dzielnik'],
    align: 'center',
    tones: (row, column) => getTrialTones(trials[row])[column],
  });
  return addLegend(table, [{tone: 'success', label: 'wypisany dzielnik'}]);
}

function drawProducts(): Drawing {
  const exponents = [0, 1, 2];
  const formatPowers = (base: number) =>
    exponents.map(exponent => `${base}^{${exponent}} = ${base ** exponent}`);
  return drawGrid(
    exponents.map(row => exponents.map(column => 2 ** row * 3 ** column)),
    {
      rowHeaders: formatPowers(2),
      columnHeaders: formatPowers(3),
      cellWidth: 60,
      cellHeight: 40,
    },
  );
}

export const pairs = drawPairs();

export const flowchart = drawFlowchart([
  {input: 'n'},
  'd ← 1',
  {
    while: 'd · d ≤ n',
    do: [
      {
        if: 'n mod d = 0',
        then: [{output: 'd'}, {if: 'd · d ≠ n', then: [{output: 'n div d'}]}],
      },
      'd ← d + 1',
    ],
  },
]);

export const trace = drawTrace();

export const products = drawProducts();
