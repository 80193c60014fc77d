import {
  addLegend,
  addTitle,
  drawFlowchart,
  drawGraph,
  drawGrid,
  drawPlot,
  stackHorizontally,
  stackVertically,
  type Drawing,
} from '@kit';

const MODULUS = 16;
const LATTICE_MODULUS = 256;
const INCREMENT = 3;
const SEED = 7;
const BIT_INDEXES = [3, 2, 1, 0];

/** `multiplier` must be coprime to `modulus`, so that `seed` recurs. */
function findCycle(
  multiplier: number,
  modulus: number,
  seed: number,
): number[] {
  const cycle: number[] = [];
  let state = seed;
  do {
    cycle.push(state);
    state = (multiplier * state + INCREMENT) % modulus;
  } while (state !== seed);
  return cycle;
}

function findAllCycles(multiplier: number): number[][] {
  const cycles = [findCycle(multiplier, MODULUS, SEED)];
  for (let state = 0; state < MODULUS; state++) {
    if (!cycles.some(cycle => cycle.includes(state))) {
      cycles.push(findCycle(multiplier, MODULUS, state));
    }
  }
  return cycles;
}

function getTransitions(cycle: number[]): [number, number][] {
  return cycle.map((state, i) => [state, cycle[(i + 1) % cycle.length]]);
}

function drawCycles(multiplier: number): Drawing {
  const cycles = findAllCycles(multiplier);
  const positions: Record<number, [number, number]> = {};
  let firstColumn = 0;
  // Each cycle runs right along the top row and back along the bottom row.
  for (const cycle of cycles) {
    const columnCount = cycle.length / 2;
    for (let i = 0; i < columnCount; i++) {
      positions[cycle[i]] = [firstColumn + i, 0];
      positions[cycle[cycle.length - 1 - i]] = [firstColumn + i, 1];
    }
    firstColumn += columnCount;
  }
  return addTitle(
    drawGraph(
      {edges: cycles.flatMap(getTransitions), directed: true},
      {positions, radius: 12, margin: 0, tones: {[SEED]: 'primary'}},
    ),
    `a = ${multiplier}: okres ${cycles[0].length}`,
  );
}

function drawBitPeriods(): Drawing {
  const values = [...findCycle(5, MODULUS, SEED).slice(1), SEED];
  return drawGrid(
    BIT_INDEXES.map(bit => values.map(value => (value >> bit) & 1)),
    {
      variant: 'plain',
      cellHeight: 28,
      columnHeaders: values,
      rowHeaders: BIT_INDEXES.map(bit => `bit ${bit}`),
      regions: BIT_INDEXES.map((bit, row) => ({
        from: [row, 0],
        to: [row, 2 ** (bit + 1) - 1],
        tone: 'primary',
      })),
    },
  );
}

function drawLattice(multiplier: number): Drawing {
  const points = getTransitions(findCycle(multiplier, LATTICE_MODULUS, SEED));
  const range = [0, LATTICE_MODULUS] as const;
  return addTitle(
    drawPlot(
      {
        x: {range, ticks: range, title: 'x_{i}'},
        y: {range, ticks: range, title: 'x_{i+1}'},
        width: 156,
        height: 120,
        grid: false,
      },
      [{points, radius: 1.2, strokeWidth: 0, tone: 'primary'}],
    ),
    `a = ${multiplier}`,
  );
}

export const flowchart = drawFlowchart([
  {input: 'n, a, c, m, ziarno'},
  'x ← ziarno',
  {for: 'i', from: 1, to: 'n', do: ['x ← (a · x + c) mod m', {output: 'x'}]},
]);

export const stateGraphs = addLegend(
  stackVertically([drawCycles(5), drawCycles(7)], {gap: 18}),
  [{tone: 'primary', label: 'ziarno', symbol: 'circle'}],
);

export const bitPeriods = drawBitPeriods();

export const lattices = stackHorizontally([drawLattice(5), drawLattice(137)]);
