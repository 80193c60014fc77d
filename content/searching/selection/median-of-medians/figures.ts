import {
  addLegend,
  drawArray,
  drawBeforeAfter,
  drawFlowchart,
  drawGrid,
  drawSteps,
  overlay,
  type FigureStep,
  type Tone,
} from '@kit';
import {
  getMedian,
  selectElement,
  sortValues,
  splitIntoGroups,
  type Call,
} from './algorithm';

const VALUES = [
  52, 17, 83, 29, 64, 8, 91, 23, 46, 14, 75, 38, 60, 97, 69, 31, 5, 88, 34, 57,
  20, 72, 11, 26, 43,
];
const MEDIAN_INDEX = 12;
// The middle row and the middle column of the 5 × 5 grid.
const MIDDLE = 2;
const SMALL_CELLS = {cellWidth: 25, cellHeight: 28};
const GROUPS_PER_ROW = 2;
const GROUP_SPACING = {x: 168, y: 38};

const inputGroups = splitIntoGroups(VALUES);
const sortedGroups = inputGroups.map(sortValues);
const groupsByMedian = sortedGroups.toSorted(
  (first, second) => getMedian(first) - getMedian(second),
);
const trace: Call[] = [];
selectElement(VALUES, MEDIAN_INDEX, trace);

function transposeMatrix(columns: number[][]): number[][] {
  return columns[0].map((_, row) => columns.map(column => column[row]));
}

function getMedianTone(row: number, column: number): Tone {
  if (row !== MIDDLE) {
    return 'neutral';
  }
  return sortedGroups[column][row] === trace[0].pivot ? 'accent' : 'warning';
}

function getGuaranteeTone(row: number, column: number): Tone {
  if (row === MIDDLE && column === MIDDLE) {
    return 'accent';
  }
  if (row <= MIDDLE && column <= MIDDLE) {
    return 'info';
  }
  return row >= MIDDLE && column >= MIDDLE ? 'danger' : 'neutral';
}

function createCallStep({values, k, pivot}: Call, depth: number): FigureStep {
  // VALUES are distinct, so a value identifies its cell.
  function getTone(value: number): Tone {
    if (pivot === null) {
      return value === values[k] ? 'success' : 'muted';
    }
    if (value === pivot) {
      return 'accent';
    }
    return trace[depth + 1].values.includes(value) ? 'primary' : 'muted';
  }

  const groupDrawings = splitIntoGroups(values).map((group, index) =>
    drawArray(group, {
      indexes: false,
      tones: group.map(getTone),
      cellWidth: 25,
      cellHeight: 28,
      origin: {
        x: GROUP_SPACING.x * (index % GROUPS_PER_ROW),
        y: GROUP_SPACING.y * Math.floor(index / GROUPS_PER_ROW),
      },
    }),
  );
  const decision = pivot === null ? 'sortujemy' : `x = ${pivot}`;
  return {
    label: `n = ${values.length}, k = ${k}, ${decision}`,
    drawing: overlay(groupDrawings),
  };
}

export const flowchart = drawFlowchart(
  [
    {if: '|A| ≤ 5', then: ['posortuj A', {return: 'A[k]'}]},
    'M ← mediany piątek z A',
    {call: 'x ← wybierz(M, |M| div 2)'},
    'L ← elementy A mniejsze od x\nP ← elementy A większe od x\nw ← |A| − |P|',
    {if: 'k < |L|', then: [{return: 'wybierz(L, k)'}]},
    {if: 'k ≥ w', then: [{return: 'wybierz(P, k − w)'}]},
    {return: 'x'},
  ],
  {start: 'wybierz(A, k)'},
);

export const groups = addLegend(
  drawBeforeAfter(
    drawGrid(transposeMatrix(inputGroups), SMALL_CELLS),
    drawGrid(transposeMatrix(sortedGroups), {
      ...SMALL_CELLS,
      tones: getMedianTone,
    }),
  ),
  [
    {tone: 'warning', label: 'mediana piątki'},
    {tone: 'accent', label: 'mediana median'},
  ],
);

export const calls = addLegend(drawSteps(trace.map(createCallStep)), [
  {tone: 'accent', label: 'mediana median'},
  {tone: 'primary', label: 'zostają'},
  {tone: 'success', label: 'wynik'},
]);

export const guarantee = addLegend(
  drawGrid(transposeMatrix(groupsByMedian), {
    tones: getGuaranteeTone,
    columnTitle: 'mediany rosną →',
    cellWidth: 42,
  }),
  [
    {tone: 'info', label: `na pewno ≤ ${trace[0].pivot}`},
    {tone: 'danger', label: `na pewno ≥ ${trace[0].pivot}`},
  ],
);
