import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const STEP_COSTS: Record<string, number> = {
  '.': 1,
  S: 1,
  M: 1,
  '~': 3,
  '#': Infinity,
};

const random = createRandom(1);

/** Relaxes every cell until nothing changes, with no queue or heuristic. */
function findCheapestCost(board: string[]): number {
  const costs = board.map(row =>
    [...row].map(symbol => (symbol === 'S' ? 0 : Infinity)),
  );
  const getCost = (y: number, x: number): number => costs[y]?.[x] ?? Infinity;
  const cells = costs.flatMap((row, y) => row.map((_, x) => [y, x]));
  let hasChanged = true;
  while (hasChanged) {
    hasChanged = false;
    for (const [y, x] of cells) {
      const candidate =
        STEP_COSTS[board[y][x]] +
        Math.min(
          getCost(y - 1, x),
          getCost(y + 1, x),
          getCost(y, x - 1),
          getCost(y, x + 1),
        );
      if (candidate < costs[y][x]) {
        costs[y][x] = candidate;
        hasChanged = true;
      }
    }
  }
  return costs.flat()[board.join('').indexOf('M')];
}

/** Infinity unless `path` leads from S to M through adjacent cells. */
function getPathCost(board: string[], path: number[][]): number {
  const symbols = path.map(([y, x]) => board[y][x]);
  const isConnected = path
    .slice(1)
    .every(
      ([y, x], i) => Math.abs(y - path[i][0]) + Math.abs(x - path[i][1]) === 1,
    );
  return isConnected && symbols[0] === 'S' && symbols.at(-1) === 'M'
    ? symbols.slice(1).reduce((sum, symbol) => sum + STEP_COSTS[symbol], 0)
    : Infinity;
}

/** Several paths may be cheapest, so a checker judges the output. */
function createCase(name: string, board: string[]): TestCase {
  const expectedCost = findCheapestCost(board);
  if (expectedCost === Infinity) {
    throw new Error(`The board of case "${name}" has no path from S to M.`);
  }
  return {
    name,
    input: formatLines([[board.length, board[0].length], ...board]),
    check({output}) {
      const [costLine, ...pathLines] = output.split('\n');
      if (costLine !== String(expectedCost)) {
        return `expected the cost ${expectedCost}`;
      }
      const path = pathLines.map(line => line.split(' ').map(Number));
      return getPathCost(board, path) === expectedCost
        ? null
        : `expected a path from S to M of cost ${expectedCost}`;
    },
  };
}

/** The source is near the bottom right corner, the target near the top left. */
function createRandomBoard(height: number, width: number): string[] {
  const cells = random.array(height, () => [
    ...random.string(width, '....~~#'),
  ]);
  cells[height - 3][width - 3] = 'S';
  cells[2][2] = 'M';
  return cells.map(row => row.join(''));
}

export default defineCases({
  input:
    'Wysokość i szerokość planszy, a potem jej wiersze. Znak `.` to zwykłe pole, `~` to bagno, a `#` to ściana. Start `S` i meta `M` występują dokładnie raz. Wejście na bagno kosztuje $3$, a na każde inne dostępne pole $1$.',
  output:
    'Koszt najtańszej trasy, a pod nim jej kolejne pola od startu do mety: numer wiersza i kolumny, liczone od zera. Gdy meta jest nieosiągalna, `BRAK`.',
  cases: [
    {
      name: 'worked example',
      input: '5 7\n.......\n...##..\n.S..#M.\n....#..\n.......\n',
      expected: '8\n2 1\n2 2\n2 3\n3 3\n4 3\n4 4\n4 5\n3 5\n2 5\n',
    },
    {name: 'adjacent cells', input: '2 1\nM\nS\n', expected: '1\n1 0\n0 0\n'},
    {
      name: 'no diagonal moves and no wrapping around a row',
      input: '2 3\n.#S\nM.#\n',
      expected: 'BRAK\n',
    },
    createCase('detour cheaper than the swamp', ['S~~~M', '.....']),
    createCase('swamp cheaper than the detour', ['S~M', '.#.', '...']),
    createCase('corridor of 2,000 cells', [`S${'.'.repeat(1998)}M`]),
    createCase('random', createRandomBoard(25, 14)),
    createCase('large', createRandomBoard(90, 120)),
  ],
});
