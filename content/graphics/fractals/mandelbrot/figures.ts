import {
  ORIGIN,
  addCaption,
  createPlane,
  drawArrow,
  drawGrid,
  drawLine,
  drawPlane,
  drawText,
  formatCellValue,
  offsetPoint,
  overlay,
  stackHorizontally,
  type Drawing,
  type Mark,
  type Point,
} from '@kit';
import {
  computeEscapeTime,
  computeEscapeTimes,
  createViewport,
  getPixelPoint,
} from './algorithm';
import {drawEscapeTimes} from './drawEscapeTimes';

const OVERVIEW_WIDTH = 296;
const THUMBNAIL_WIDTH = 154;
const SAMPLE_VIEWPORT = {width: 7, height: 5, left: -2, top: 1, step: 0.5};
const SAMPLE_LIMIT = 20;
const TRACED_ROW = 1;
const TRACED_COLUMN = 5;

function drawOverview(): Drawing {
  const viewport = createViewport({x: -0.7, y: 0}, 3, 490, 400);
  const image = drawEscapeTimes(
    computeEscapeTimes(viewport, 100),
    OVERVIEW_WIDTH,
  );
  const scale = OVERVIEW_WIDTH / (viewport.width * viewport.step);
  const bottom = viewport.height * viewport.step * scale;
  const realTicks = [-2, -1.5, -1, -0.5, 0, 0.5].map(value => {
    const x = (value - viewport.left) * scale;
    return overlay(
      drawLine({x, y: bottom}, {x, y: bottom + 4}),
      drawText(formatCellValue(value), {x, y: bottom + 15}, {tone: 'muted'}),
    );
  });
  const imaginaryTicks = [
    {value: 1, label: 'i'},
    {value: 0, label: '0'},
    {value: -1, label: '−i'},
  ].map(({value, label}) => {
    const y = (viewport.top - value) * scale;
    return overlay(
      drawLine({x: -4, y}, {x: 0, y}),
      drawText(label, {x: -9, y}, {tone: 'muted', anchor: 'right'}),
    );
  });
  return overlay(image, realTicks, imaginaryTicks);
}

function drawOrbit(c: Point): Drawing {
  const points: Point[] = [ORIGIN];
  const escapeTime = computeEscapeTime(ORIGIN, c, SAMPLE_LIMIT, z =>
    points.push(z),
  );
  const plane = createPlane({x: [-2.3, 3.6], y: [-2.3, 2.3]});
  const [lastInside, firstOutside] = points.slice(-2).map(plane.toDrawing);
  // A straight arrow would pass through the marker of points[1].
  const escapeArrow = drawArrow(
    offsetPoint(lastInside, 5, 2),
    offsetPoint(firstOutside, -3, 5),
    {tone: 'danger', bend: -58},
  );
  const orbitDrawing = drawPlane(plane, [
    {circle: ORIGIN, radius: 2, tone: 'neutral', dashed: true},
    {polyline: points.slice(0, -1), tone: 'primary'},
    ...points.map((point, index): Mark => ({
      point,
      label: `z_{${index}}`,
      tone: index === escapeTime ? 'danger' : 'primary',
    })),
  ]);
  return overlay(orbitDrawing, escapeArrow);
}

function drawSamples(): Drawing {
  const escapeTimes = computeEscapeTimes(SAMPLE_VIEWPORT, SAMPLE_LIMIT);
  const tracedCell = [TRACED_ROW, TRACED_COLUMN] as const;
  return drawGrid(escapeTimes, {
    rowHeaders: escapeTimes.map(
      (_, row) => getPixelPoint(SAMPLE_VIEWPORT, 0, row).y,
    ),
    columnHeaders: escapeTimes[0].map(
      (_, column) => getPixelPoint(SAMPLE_VIEWPORT, column, 0).x,
    ),
    rowTitle: 'b',
    columnTitle: 'a',
    tones: (row, column) =>
      escapeTimes[row][column] === 0 && {tone: 'primary', solid: true},
    regions: [{from: tracedCell, to: tracedCell, tone: 'warning'}],
  });
}

function drawBoundaryDetail(limit: number): Drawing {
  const viewport = createViewport({x: -0.745, y: 0.186}, 0.08, 250, 250);
  return addCaption(
    drawEscapeTimes(computeEscapeTimes(viewport, limit), THUMBNAIL_WIDTH),
    `N = ${limit}`,
  );
}

function drawJuliaSet(c: Point): Drawing {
  const viewport = createViewport(ORIGIN, 3.4, 308, 308);
  return addCaption(
    drawEscapeTimes(computeEscapeTimes(viewport, 200, c), THUMBNAIL_WIDTH),
    `c = ${formatCellValue(c.x)} + ${formatCellValue(c.y)}i`,
  );
}

export const overview = drawOverview();

export const orbit = drawOrbit(
  getPixelPoint(SAMPLE_VIEWPORT, TRACED_COLUMN, TRACED_ROW),
);

export const samples = drawSamples();

export const limits = stackHorizontally([30, 300].map(drawBoundaryDetail));

export const julia = stackHorizontally([
  drawJuliaSet({x: -0.12, y: 0.75}),
  drawJuliaSet({x: -0.75, y: 0.35}),
]);
