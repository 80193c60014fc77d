import {
  addLegend,
  addTitle,
  drawGraph,
  drawGrid,
  drawSteps,
  formatCellValue,
  stackHorizontally,
  type CellTone,
  type Drawing,
} from '@kit';
import {traceHungarian, type State} from './algorithm';
import {SAMPLE_COSTS} from './sample';

const indexes = [...SAMPLE_COSTS.keys()];
const {states, assignment} = traceHungarian(SAMPLE_COSTS);
const lastRowStates = states.filter(
  ({visitedRows}) => visitedRows[0] === indexes.length - 1,
);

function findGreedyAssignment(): number[] {
  const cells = SAMPLE_COSTS.flatMap((costs, row) =>
    costs.map((cost, column) => ({row, column, cost})),
  );
  const columns: number[] = [];
  for (const {row, column} of cells.sort((a, b) => a.cost - b.cost)) {
    if (columns[row] === undefined && !columns.includes(column)) {
      columns[row] = column;
    }
  }
  return columns;
}

function drawAssignment(title: string, columns: number[]): Drawing {
  const total = columns.reduce(
    (sum, column, row) => sum + SAMPLE_COSTS[row][column],
    0,
  );
  return addTitle(
    drawGrid(SAMPLE_COSTS, {
      rowHeaders: true,
      columnHeaders: true,
      tones: (row, column) => columns[row] === column && 'success',
    }),
    `${title}: ${total} min`,
  );
}

function getCellTone(
  state: State,
  nextState: State | undefined,
  row: number,
  column: number,
): CellTone {
  if (state.assignment[row] === column) {
    return 'success';
  }
  if (state.cell.row === row && state.cell.column === column) {
    return {tone: 'primary', solid: true};
  }
  const isCandidate =
    nextState?.visitedRows.includes(row) &&
    !nextState.visitedColumns.includes(column);
  return isCandidate && {tone: 'warning', dashed: true};
}

export const assignments = stackHorizontally(
  [
    drawAssignment('zachłannie', findGreedyAssignment()),
    drawAssignment('najlepiej', assignment),
  ],
  {gap: 32},
);

export const reducedCosts = addLegend(
  drawSteps(
    lastRowStates.map((state, index) => ({
      label: `po zmianie o d = ${state.delta}`,
      drawing: drawGrid(state.reducedCosts, {
        cellWidth: 66,
        cellHeight: 30,
        rowHeaders: state.rowPotentials.map((value, i) => `u[${i}] = ${value}`),
        columnHeaders: state.columnPotentials.map(
          (value, j) => `v[${j}] = ${formatCellValue(value)}`,
        ),
        tones: (row, column) =>
          getCellTone(state, lastRowStates[index + 1], row, column),
      }),
    })),
    {columns: 1, firstNumber: 2},
  ),
  [
    {tone: 'success', label: 'wybrana para'},
    {tone: 'primary', solid: true, label: 'nowe zero'},
    {tone: 'warning', dashed: true, label: 'tu szukamy następnego minimum'},
  ],
);

export const augmentingPath = addLegend(
  drawGraph(
    {
      edges: [
        ...assignment.map((column, row) => ({
          from: `taksówka ${row}`,
          to: `pasażer ${column}`,
          tone: 'success' as const,
        })),
        ...lastRowStates[0].assignment.map((column, row) => ({
          from: `pasażer ${column}`,
          to: `taksówka ${row}`,
          tone: 'danger' as const,
          dashed: true,
        })),
      ],
      directed: true,
    },
    {
      layers: [
        indexes.map(row => `taksówka ${row}`),
        assignment.map(column => `pasażer ${column}`),
      ],
      height: 160,
      margin: 0,
    },
  ),
  [
    {tone: 'success', symbol: 'arrow', label: 'nowa para'},
    {
      tone: 'danger',
      symbol: 'arrow',
      dashed: true,
      label: 'dotychczasowa para',
    },
  ],
);
