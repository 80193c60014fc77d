import {
  drawFlowchart,
  drawLabel,
  drawPlot,
  drawTextBox,
  formatCellValue,
  overlay,
  stackHorizontally,
  stackVertically,
  type Coordinates,
  type Drawing,
} from '@kit';
import {listSides, type Sides} from './algorithm';

const PIXELS_PER_UNIT = 29;
const PLOT_EPSILON = 1e-7;

function drawRectangle({x, y}: Sides, iteration: number): Drawing {
  const box = {
    x: 0,
    y: 0,
    width: x * PIXELS_PER_UNIT,
    height: y * PIXELS_PER_UNIT,
  };
  const title = iteration === 0 ? 'początek' : `iteracja ${iteration}`;
  return overlay(
    drawTextBox(title, box, {tone: 'primary', radius: 0}),
    drawLabel(formatCellValue(x), box, 'top'),
    drawLabel(formatCellValue(y), box, 'right'),
  );
}

function drawRectangles(): Drawing {
  const [initial, first, second, third] = listSides(10, 0.001).map(
    drawRectangle,
  );
  return stackVertically(
    [
      initial,
      first,
      stackHorizontally([second, third], {gap: 24, align: 'start'}),
    ],
    {align: 'start'},
  );
}

function listRelativeErrors(a: number): Coordinates[] {
  const root = Math.sqrt(a);
  return listSides(a, PLOT_EPSILON).map(({x}, iteration) => [
    iteration,
    (x - root) / root,
  ]);
}

export const flowchart = drawFlowchart([
  {input: 'a, ε'},
  {if: 'a = 0', then: [{return: '0'}]},
  'x ← max(a, 1)\ny ← a / x',
  {while: 'x − y > ε · x', do: ['x ← (x + y) / 2\ny ← a / x']},
  {return: 'x'},
]);

export const rectangles = drawRectangles();

export const convergence = drawPlot(
  {
    x: {range: [0, 25], title: 'liczba iteracji'},
    y: {range: [1e-15, 1e7], log: true, title: 'błąd względny'},
    height: 200,
  },
  [
    {
      polyline: listRelativeErrors(10),
      markers: true,
      tone: 'primary',
      name: 'a = 10',
    },
    {
      polyline: listRelativeErrors(1e6),
      markers: true,
      tone: 'warning',
      name: 'a = 10⁶',
    },
    {
      polyline: listRelativeErrors(1e12),
      markers: true,
      tone: 'accent',
      name: 'a = 10¹²',
    },
  ],
);
