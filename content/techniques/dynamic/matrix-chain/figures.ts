import {
  addLegend,
  drawCircle,
  drawGrid,
  drawPolygon,
  drawText,
  drawTree,
  overlay,
  rotatePoint,
  type CellTone,
  type Drawing,
  type Point,
  type TreeData,
} from '@kit';
import {findMatrixChainOrder} from './algorithm';

const DIMENSIONS = [8, 5, 2, 3, 6, 4];
const LAST_INDEX = DIMENSIONS.length - 2;
const POLYGON_RADIUS = 115;

const {costs, splits} = findMatrixChainOrder(DIMENSIONS);

function getLastMultiplicationCost(i: number, j: number): number {
  return DIMENSIONS[i] * DIMENSIONS[splits[i][j] + 1] * DIMENSIONS[j + 1];
}

function formatCell(i: number, j: number): string | null {
  if (j < i) {
    return null;
  }
  return i === j ? '0' : `${costs[i][j]}_{ ${splits[i][j]}}`;
}

function getCellTone(i: number, j: number): CellTone {
  const k = splits[0][LAST_INDEX];
  if (j < i) {
    return {fill: 'none', stroke: 'none'};
  }
  if (i === 0 && j === LAST_INDEX) {
    return 'primary';
  }
  if ((i === 0 && j === k) || (i === k + 1 && j === LAST_INDEX)) {
    return 'success';
  }
  return (i === 0 || j === LAST_INDEX) && 'warning';
}

export const costTable = addLegend(
  drawGrid(
    costs.map((row, i) => row.map((_, j) => formatCell(i, j))),
    {
      rowHeaders: true,
      columnHeaders: true,
      rowTitle: 'początek i',
      columnTitle: 'koniec j',
      tones: getCellTone,
      cellWidth: 52,
      cellHeight: 36,
    },
  ),
  [
    {tone: 'primary', label: 'cały iloczyn'},
    {tone: 'success', label: 'najlepsza para'},
    {tone: 'warning', label: 'inne pary'},
  ],
);

function buildProductTree(i: number, j: number): TreeData {
  const id = `${i}-${j}`;
  const size = `${DIMENSIONS[i]} × ${DIMENSIONS[j + 1]}`;
  if (i === j) {
    return {id, label: `A_{${i}}\n${size}`};
  }
  return {
    id,
    label: size,
    tone: 'success',
    note: getLastMultiplicationCost(i, j),
    left: buildProductTree(i, splits[i][j]),
    right: buildProductTree(splits[i][j] + 1, j),
  };
}

export const productTree = drawTree(buildProductTree(0, LAST_INDEX), {
  shapes: 'box',
});

/** A fractional index gives a direction between two vertices. */
function getPolygonPoint(index: number, radius = POLYGON_RADIUS): Point {
  const degrees = ((index + 0.5) * 360) / DIMENSIONS.length;
  return rotatePoint({x: 0, y: radius}, {x: 0, y: 0}, degrees);
}

function drawTriangles(i: number, j: number): Drawing[] {
  if (i === j) {
    return [];
  }
  const k = splits[i][j];
  const [a, b, c] = [i, k + 1, j + 1].map(index => getPolygonPoint(index));
  const centroid = {x: (a.x + b.x + c.x) / 3, y: (a.y + b.y + c.y) / 3};
  return [
    drawPolygon([a, b, c], {tone: 'success'}),
    drawText(`${getLastMultiplicationCost(i, j)}`, centroid),
    ...drawTriangles(i, k),
    ...drawTriangles(k + 1, j),
  ];
}

export const triangulation = overlay(
  drawTriangles(0, LAST_INDEX),
  DIMENSIONS.flatMap((dimension, i) => [
    drawCircle(getPolygonPoint(i), 15, {tone: 'neutral'}),
    drawText(`${dimension}`, getPolygonPoint(i), {font: 'semibold'}),
    drawText(i <= LAST_INDEX ? `A_{${i}}` : 'wynik', getPolygonPoint(i + 0.5)),
  ]),
);
