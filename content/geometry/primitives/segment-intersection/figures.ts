import {
  addCaption,
  addLegend,
  arrangeInGrid,
  drawFlowchart,
  drawPlane,
  formatCellValue,
  type Drawing,
  type Mark,
} from '@kit';
import {
  SAMPLE_POINTS,
  classifyEndpoints,
  createPoints,
  findCrossing,
} from './algorithm';

function drawBoundaryCase(caption: string, coordinates: number[]): Drawing {
  const points = createPoints(coordinates);
  const [a, b, c, d] = points;
  return addCaption(
    drawPlane({x: [0, 8], y: [0, 6], axes: false, margin: 4, maxWidth: 152}, [
      {segment: [a, b], tone: 'primary', strokeWidth: 5},
      {segment: [c, d], tone: 'warning', strokeWidth: 2.5},
      ...classifyEndpoints(points).map(
        ({name, point, isOnOtherSegment}): Mark => ({
          point,
          label: name,
          tone: isOnOtherSegment ? 'success' : 'neutral',
          radius: isOnOtherSegment ? 6 : 3.5,
        }),
      ),
    ]),
    caption,
  );
}

function drawCrossing(): Drawing {
  const [a, b, c, d] = SAMPLE_POINTS;
  const endpoints = classifyEndpoints(SAMPLE_POINTS);
  const intersection = findCrossing(endpoints);
  return drawPlane({x: [0, 12], y: [0, 7]}, [
    {segment: [a, b], tone: 'primary', strokeWidth: 3},
    {segment: [c, d], tone: 'warning', strokeWidth: 3},
    ...endpoints.map(({name, point, determinant}) => ({
      point,
      label: `${name}: ${formatCellValue(determinant)}`,
    })),
    intersection && {
      point: intersection,
      label: 'P',
      tone: 'success',
      radius: 6,
    },
  ]);
}

export const boundaryCases = addLegend(
  arrangeInGrid(
    [
      drawBoundaryCase('styk końcem', [1, 2, 7, 2, 4, 2, 6, 5]),
      drawBoundaryCase('C na przedłużeniu', [1, 2, 4, 2, 6, 2, 7, 5]),
      drawBoundaryCase('wspólny fragment', [1, 1, 5, 3, 3, 2, 7, 4]),
      drawBoundaryCase('przerwa na prostej', [1, 1, 3, 2, 5, 3, 7, 4]),
    ],
    {columns: 2},
  ),
  [
    {
      label: 'koniec leżący na drugim odcinku',
      tone: 'success',
      symbol: 'circle',
      solid: true,
    },
  ],
);

export const flowchart = drawFlowchart([
  {input: 'A, B, C, D'},
  'oblicz d_{A}, d_{B}, d_{C}, d_{D}',
  {
    if: 'przeciwne znaki\nw obu parach',
    then: ['t ← d_{A} / (d_{A} − d_{B})\nP ← A + t · (B − A)', {return: 'P'}],
  },
  {if: 'któryś koniec na\ndrugim odcinku', then: [{return: 'ten koniec'}]},
  {return: 'brak'},
]);

export const crossing = drawCrossing();
