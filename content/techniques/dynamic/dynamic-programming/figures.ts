import {addLegend, addTitle, drawGrid, drawTree, stackVertically} from '@kit';
import {
  SAMPLE_COSTS,
  findCheapestRoute,
  findPredecessor,
  includesCell,
  type Cell,
} from './algorithm';

interface CallNode {
  label: string;
  tone: 'neutral' | 'danger';
  children: CallNode[];
}

function buildCallTree([row, column]: Cell, visited: Set<string>): CallNode {
  const label = `${row}, ${column}`;
  const tone = visited.has(label) ? 'danger' : 'neutral';
  visited.add(label);
  const children: CallNode[] = [];
  if (row > 0) {
    children.push(buildCallTree([row - 1, column], visited));
  }
  if (column > 0) {
    children.push(buildCallTree([row, column - 1], visited));
  }
  return {label, tone, children};
}

function findGreedyRoute(costs: number[][]): Cell[] {
  const cells: Cell[] = [[0, 0]];
  while (cells.length < costs.length + costs[0].length - 1) {
    const [i, j] = cells[cells.length - 1];
    const belowCost = costs[i + 1]?.[j] ?? Infinity;
    const rightCost = costs[i][j + 1] ?? Infinity;
    cells.push(belowCost <= rightCost ? [i + 1, j] : [i, j + 1]);
  }
  return cells;
}

export const callTree = addLegend(
  drawTree(buildCallTree([2, 2], new Set()), {shapes: 'box'}),
  [
    {tone: 'neutral', label: 'pierwsze wywołanie'},
    {tone: 'danger', label: 'powtórka'},
  ],
);

const states = [...findCheapestRoute(SAMPLE_COSTS)];
const {totals, route} = states[states.length - 1];
const greedyRoute = findGreedyRoute(SAMPLE_COSTS);
const gridOptions = {
  rowHeaders: true,
  columnHeaders: true,
  cellWidth: 50,
  cellHeight: 42,
};

const costGrid = drawGrid(SAMPLE_COSTS, {
  ...gridOptions,
  tones: (row, column) => includesCell(greedyRoute, [row, column]) && 'danger',
});

const totalGrid = drawGrid(totals, {
  ...gridOptions,
  tones: (row, column) => includesCell(route, [row, column]) && 'success',
  arrows: states
    .filter(({action}) => action === 'fill')
    .map(({cell}) => ({
      from: findPredecessor(totals, cell),
      to: cell,
      tone: includesCell(route, cell) ? 'success' : 'neutral',
    })),
});

export const table = addLegend(
  stackVertically([
    addTitle(costGrid, 'koszty pól a[i][j]'),
    addTitle(totalGrid, 'koszty dojścia d[i][j]'),
  ]),
  [
    {tone: 'danger', label: 'trasa zachłanna'},
    {tone: 'success', label: 'trasa najtańsza'},
  ],
);
