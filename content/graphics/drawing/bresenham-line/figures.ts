import {
  createPlane,
  drawFlowchart,
  drawPlane,
  drawText,
  formatCellValue,
  overlay,
  type Drawing,
} from '@kit';
import {SAMPLE_ENDPOINTS, traceLine} from './algorithm';

const pixels = traceLine(...SAMPLE_ENDPOINTS);

function drawDecision(): Drawing {
  const {x, y} = pixels[1];
  return drawPlane({x: [0, 3], y: [0, 1], grid: 'cells'}, [
    {cells: [pixels[0]], tone: 'success'},
    {cells: [[x, y]], tone: 'primary'},
    {
      cells: [
        [x + 1, y],
        [x + 1, y + 1],
      ],
      tone: 'warning',
    },
    {segment: SAMPLE_ENDPOINTS, strokeWidth: 2},
    {points: [pixels[0], [x, y], [x + 1, y], [x + 1, y + 1]], radius: 2.5},
    {
      point: [x + 1, y + 0.5],
      tone: 'accent',
      label: 'M',
      labelSide: 'bottom-right',
    },
    {text: '(x, y)', at: [x, y - 0.25]},
    {text: 'prosto', at: [x + 1, y - 0.25]},
    {text: 'na ukos', at: [x + 1, y + 1.25]},
  ]);
}

function drawTrace(): Drawing {
  const [a, b] = SAMPLE_ENDPOINTS;
  const plane = createPlane({x: [a.x, b.x], y: [a.y, b.y], grid: 'cells'});
  const headerY = b.y + 0.9;
  return overlay(
    drawPlane(plane, [
      {cells: pixels, tone: 'success'},
      {segment: [a, b], strokeWidth: 1.5},
      {points: pixels, radius: 2},
    ]),
    drawText('d:', plane.toDrawing([a.x - 0.8, headerY])),
    pixels.map(pixel =>
      drawText(
        formatCellValue(pixel.decision),
        plane.toDrawing([pixel.x, headerY]),
        {font: pixel.decision > 0 ? 'semibold' : 'regular'},
      ),
    ),
  );
}

export const decision = drawDecision();

export const flowchart = drawFlowchart([
  {input: 'A, B'},
  'oblicz n, m, prosto, ukos\nP ← A\nd ← 2m − n',
  {call: 'zapal(P)'},
  {
    while: 'P ≠ B',
    do: [
      {
        if: 'd > 0',
        then: ['P ← P + ukos\nd ← d + 2(m − n)'],
        else: ['P ← P + prosto\nd ← d + 2m'],
      },
      {call: 'zapal(P)'},
    ],
  },
]);

export const trace = drawTrace();
