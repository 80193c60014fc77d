import {
  addLegend,
  drawArrow,
  drawCircle,
  drawGrid,
  drawLine,
  drawText,
  offsetPoint,
  overlay,
  type Drawing,
  type Point,
  type Tone,
} from '@kit';
import {findFrontPoints, tracePath, type FrontPoint} from './algorithm';

const OLD_LINES = ['sok', 'chleb', 'ser', 'jajka', 'mleko', 'kawa'];
const NEW_LINES = ['chleb', 'ser', 'sok', 'mleko', 'kawa'];
const CELL_SIZE = 43;
const COORDINATE_OFFSET = 13;

const points = findFrontPoints(OLD_LINES, NEW_LINES);
const goal = points[points.length - 1];
const path = tracePath(goal);

function getVertex(x: number, y: number): Point {
  return {x: x * CELL_SIZE, y: y * CELL_SIZE};
}

function getEditTone(from: FrontPoint, to: FrontPoint): Tone {
  return to.k > from.k ? 'danger' : 'success';
}

function drawPathSegment(point: FrontPoint): Drawing {
  const {k, entryX, x, previous} = point;
  const entry = getVertex(entryX, entryX - k);
  return overlay(
    previous &&
      drawArrow(getVertex(previous.x, previous.x - previous.k), entry, {
        tone: getEditTone(previous, point),
        strokeWidth: 2.5,
      }),
    x > entryX &&
      drawArrow(entry, getVertex(x, x - k), {
        tone: 'primary',
        strokeWidth: 2.5,
      }),
  );
}

const freeEdges = OLD_LINES.flatMap((oldLine, x) =>
  NEW_LINES.map(
    (newLine, y) =>
      oldLine === newLine &&
      drawLine(getVertex(x, y), getVertex(x + 1, y + 1), {
        tone: 'primary',
        dashed: true,
      }),
  ),
);

function drawCoordinate(value: number, position: Point): Drawing {
  return drawText(String(value), position, {size: 12, tone: 'muted'});
}

const xLabels = Array.from({length: OLD_LINES.length + 1}, (_, x) =>
  drawCoordinate(
    x,
    offsetPoint(getVertex(x, NEW_LINES.length), 0, COORDINATE_OFFSET),
  ),
);
const yLabels = Array.from({length: NEW_LINES.length + 1}, (_, y) =>
  drawCoordinate(
    y,
    offsetPoint(getVertex(OLD_LINES.length, y), COORDINATE_OFFSET, 0),
  ),
);

export const editGraph = addLegend(
  overlay(
    drawGrid(
      NEW_LINES.map(() => OLD_LINES.map(() => null)),
      {
        variant: 'lines',
        rowHeaders: NEW_LINES,
        columnHeaders: OLD_LINES,
        cellWidth: CELL_SIZE,
        cellHeight: CELL_SIZE,
      },
    ),
    xLabels,
    yLabels,
    freeEdges,
    path.map(drawPathSegment),
    drawCircle(getVertex(0, 0), 4, {tone: 'neutral', solid: true}),
  ),
  [
    {tone: 'danger', label: 'w prawo: usunięcie', symbol: 'line'},
    {tone: 'success', label: 'w dół: wstawienie', symbol: 'line'},
    {tone: 'primary', label: 'skos: wspólny wiersz', symbol: 'line'},
  ],
);

const diagonals = Array.from(
  {length: 2 * goal.d + 1},
  (_, index) => index - goal.d,
);

function getFrontCell({d, k}: FrontPoint): [row: number, column: number] {
  return [d, diagonals.indexOf(k)];
}

export const fronts = addLegend(
  drawGrid(
    path.map(({d}) =>
      diagonals.map(
        k => points.find(point => point.d === d && point.k === k)?.x ?? null,
      ),
    ),
    {
      rowHeaders: true,
      rowTitle: 'liczba zmian d',
      columnHeaders: diagonals,
      columnTitle: 'przekątna k',
      tones: Object.fromEntries(
        path.map(point => [getFrontCell(point).join(','), 'primary']),
      ),
      arrows: path.slice(1).map((point, index) => ({
        from: getFrontCell(path[index]),
        to: getFrontCell(point),
        tone: getEditTone(path[index], point),
      })),
    },
  ),
  [
    {tone: 'danger', label: 'usunięcie: k + 1', symbol: 'arrow'},
    {tone: 'success', label: 'wstawienie: k − 1', symbol: 'arrow'},
  ],
);
