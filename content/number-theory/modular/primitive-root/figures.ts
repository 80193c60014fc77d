import {
  addLegend,
  drawFlowchart,
  drawGraph,
  drawGrid,
  drawTable,
  type CellValue,
  type Drawing,
} from '@kit';

const PRIME = 41;
const PRIME_FACTORS = [2, 5];
const EXPONENTS = PRIME_FACTORS.map(factor => (PRIME - 1) / factor);

const DIVISOR_POSITIONS: Record<number, [number, number]> = {
  1: [1, 4],
  2: [2, 3],
  4: [3, 2],
  8: [4, 1],
  5: [0, 3],
  10: [1, 2],
  20: [2, 1],
  40: [3, 0],
};

/** The powers of `base` from the first one to the first that equals 1. */
function listPowers(base: number, prime: number): number[] {
  const powers: number[] = [];
  let power = 1;
  do {
    power = (power * base) % prime;
    powers.push(power);
  } while (power !== 1);
  return powers;
}

function drawOrders(prime: number): Drawing {
  const cycles = Array.from({length: prime - 1}, (_, index) =>
    listPowers(index + 1, prime),
  );
  const rows = cycles.map(cycle =>
    Array.from({length: prime - 1}, (_, column) => cycle[column] ?? null),
  );
  return drawGrid(rows, {
    rowHeaders: 1,
    columnHeaders: 1,
    rowTitle: 'podstawa',
    columnTitle: 'wykładnik',
    tones(row, column) {
      if (column >= cycles[row].length) {
        return {fill: 'none', stroke: 'none'};
      }
      return cycles[row].length === prime - 1 && 'success';
    },
  });
}

function drawDivisors(): Drawing {
  const vertices = Object.keys(DIVISOR_POSITIONS).map(Number);
  const edges = vertices
    .flatMap(from => PRIME_FACTORS.map(factor => ({from, to: from * factor})))
    .filter(({to}) => vertices.includes(to));
  const graph = drawGraph(
    {vertices, edges, directed: true},
    {
      positions: DIVISOR_POSITIONS,
      height: 220,
      margin: 4,
      maxWidth: 260,
      tones: {8: 'warning', 20: 'warning', 40: 'success'},
    },
  );
  return addLegend(graph, [
    {tone: 'warning', label: 'badane wykładniki', symbol: 'circle'},
    {tone: 'success', label: 'pełny cykl', symbol: 'circle'},
  ]);
}

/** The tested powers of `candidate`, up to the first that equals 1. */
function testCandidate(candidate: number): number[] {
  const powers: number[] = [];
  for (const exponent of EXPONENTS) {
    const power = BigInt(candidate) ** BigInt(exponent) % BigInt(PRIME);
    powers.push(Number(power));
    if (power === 1n) {
      break;
    }
  }
  return powers;
}

function drawTrace(): Drawing {
  const rows: CellValue[][] = [];
  let isRoot = false;
  for (let candidate = 1; !isRoot; candidate++) {
    const powers = testCandidate(candidate);
    isRoot = !powers.includes(1);
    rows.push([
      candidate,
      ...EXPONENTS.map((_, index) => powers[index] ?? '–'),
      isRoot ? 'pasuje' : 'odpada',
    ]);
  }
  return drawTable(rows, {
    headers: [
      'g',
      ...EXPONENTS.map(exponent => `g^{${exponent}} mod ${PRIME}`),
      'ocena',
    ],
    align: 'center',
    tones(row, column) {
      if (row === rows.length - 1) {
        return 'success';
      }
      return column > 0 && rows[row][column] === 1 && 'danger';
    },
  });
}

export const orders = drawOrders(13);

export const divisors = drawDivisors();

export const flowchart = drawFlowchart([
  {input: 'p'},
  'Q ← dzielniki pierwsze p − 1\ng ← 1\ni ← 0',
  {
    while: 'i < rozmiar Q',
    do: [
      'e ← (p − 1) div Q[i]\nr ← potęga_mod(g, e, p)',
      {if: 'r = 1', then: ['g ← g + 1\ni ← 0'], else: ['i ← i + 1']},
    ],
  },
  {output: 'g'},
]);

export const trace = drawTrace();
