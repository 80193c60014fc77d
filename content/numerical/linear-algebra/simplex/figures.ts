import {
  addCaption,
  addLegend,
  drawGrid,
  drawPlot,
  drawSteps,
  stackHorizontally,
  type CellTone,
  type Drawing,
  type Mark,
  type PlotOptions,
} from '@kit';

interface Pivot {
  row: number;
  column: number;
}

interface Tableau {
  rows: number[][];
  basis: number[];
}

const INITIAL_TABLEAU: Tableau = {
  rows: [
    [1, 0, 1, 0, 0, 6],
    [1, 1, 0, 1, 0, 8],
    [1, 3, 0, 0, 1, 18],
    [-2, -3, 0, 0, 0, 0],
  ],
  basis: [2, 3, 4],
};
const OBJECTIVE_ROW = 3;
const VALUE_COLUMN = 5;
const VARIABLE_NAMES = ['x_{0}', 'x_{1}', 'x_{2}', 'x_{3}', 'x_{4}'];
const SMALL_PLOT: PlotOptions = {
  x: {range: [0, 6], ticks: [0, 2, 4, 6], title: 'x_{0}'},
  y: {range: [0, 6], ticks: [0, 2, 4, 6], title: 'x_{1}'},
  width: 154,
  height: 130,
};

function findPivot({rows, basis}: Tableau): Pivot | null {
  const column = rows[OBJECTIVE_ROW].slice(0, VALUE_COLUMN).findIndex(
    value => value < 0,
  );
  if (column === -1) {
    return null;
  }
  const ratios = basis.map((_, i) =>
    rows[i][column] > 0 ? rows[i][VALUE_COLUMN] / rows[i][column] : Infinity,
  );
  return {row: ratios.indexOf(Math.min(...ratios)), column};
}

function applyPivot({rows, basis}: Tableau, {row, column}: Pivot): Tableau {
  const pivotRow = rows[row].map(value => value / rows[row][column]);
  return {
    rows: rows.map((values, i) =>
      i === row
        ? pivotRow
        : values.map((value, j) => value - values[column] * pivotRow[j]),
    ),
    basis: basis.with(row, column),
  };
}

function listTableaus(tableau: Tableau): Tableau[] {
  const pivot = findPivot(tableau);
  return pivot
    ? [tableau, ...listTableaus(applyPivot(tableau, pivot))]
    : [tableau];
}

function getVariableValue({rows, basis}: Tableau, variable: number): number {
  const row = basis.indexOf(variable);
  return row === -1 ? 0 : rows[row][VALUE_COLUMN];
}

function getVertex(tableau: Tableau): [number, number] {
  return [getVariableValue(tableau, 0), getVariableValue(tableau, 1)];
}

function getCellTone(
  pivot: Pivot | null,
  row: number,
  column: number,
): CellTone {
  if (pivot === null) {
    return column === VALUE_COLUMN && 'success';
  }
  if (row === pivot.row && column === pivot.column) {
    return {tone: 'accent', solid: true};
  }
  return (row === pivot.row || column === pivot.column) && 'primary';
}

function describeTableau(tableau: Tableau): string {
  const pivot = findPivot(tableau);
  const action = pivot
    ? `${VARIABLE_NAMES[pivot.column]} wchodzi za ${VARIABLE_NAMES[tableau.basis[pivot.row]]}`
    : 'optimum';
  return `punkt (${getVertex(tableau).join('; ')}): ${action}`;
}

function drawTableau(tableau: Tableau): Drawing {
  const pivot = findPivot(tableau);
  return drawGrid(tableau.rows, {
    rowHeaders: [
      ...tableau.basis.map(variable => VARIABLE_NAMES[variable]),
      'z',
    ],
    columnHeaders: [...VARIABLE_NAMES, 'b'],
    cellWidth: 46,
    cellHeight: 27,
    tones: (row, column) => getCellTone(pivot, row, column),
  });
}

function createVertexMark(tableau: Tableau): Mark {
  return {
    point: getVertex(tableau),
    tone: findPivot(tableau) ? 'primary' : 'success',
    label: `z = ${tableau.rows[OBJECTIVE_ROW][VALUE_COLUMN]}`,
    labelSide: getVariableValue(tableau, 1) === 0 ? 'top-right' : undefined,
  };
}

const states = listTableaus(INITIAL_TABLEAU);
const vertices = states.map(getVertex);

export const vertexPath = drawPlot(
  {
    x: {range: [0, 8], title: 'tony soku x_{0}'},
    y: {range: [0, 7], title: 'tony musu x_{1}'},
    height: 250,
  },
  [
    {polygon: [...vertices, [0, 6]], tone: 'info', strokeWidth: 1},
    {text: 'plany\ndopuszczalne', at: [2.2, 3]},
    {
      line: [
        [0, 7],
        [9, 1],
      ],
      tone: 'success',
      dashed: true,
    },
    ...vertices.slice(1).map((vertex, index): Mark => ({
      vector: [vertices[index], vertex],
      tone: 'primary',
      strokeWidth: 2.5,
    })),
    ...states.map(createVertexMark),
  ],
);

export const tableaus = addLegend(
  drawSteps(
    states.map(tableau => ({
      label: describeTableau(tableau),
      drawing: drawTableau(tableau),
    })),
    {columns: 1},
  ),
  [
    {tone: 'accent', solid: true, label: 'element główny'},
    {tone: 'success', label: 'rozwiązanie'},
  ],
);

export const noOptimum = stackHorizontally([
  addCaption(
    drawPlot(SMALL_PLOT, [
      {
        polygon: [
          [0, 0],
          [4, 0],
          [0, 4],
        ],
        tone: 'info',
      },
      {
        polygon: [
          [5, 0],
          [9, 0],
          [9, 9],
          [0, 9],
          [0, 5],
        ],
        tone: 'danger',
      },
      {text: 'suma\n≤ 4', at: [0.3, 1], anchor: 'left'},
      {text: 'suma ≥ 5', at: [4, 4.7]},
    ]),
    'sprzeczne',
  ),
  addCaption(
    drawPlot(SMALL_PLOT, [
      {
        polygon: [
          [0, 0],
          [2, 0],
          [10, 8],
          [8, 10],
          [0, 2],
        ],
        tone: 'info',
        strokeWidth: 1,
      },
      {
        vector: [
          [2, 0],
          [5.7, 3.7],
        ],
        tone: 'primary',
        strokeWidth: 2.5,
      },
      {text: 'z → ∞', at: [3.2, 3.3]},
    ]),
    'nieograniczone',
  ),
]);
