import {
  ORIGIN,
  drawBrace,
  drawFlowchart,
  drawMatrix,
  drawRect,
  drawSteps,
  drawText,
  drawTextBox,
  overlay,
  stackHorizontally,
  stackVertically,
  type Box,
  type Drawing,
} from '@kit';

type Matrix = number[][];

const UNIT = 26;
const STRIP_LENGTH = 9;

// Tile coordinates are in units, from the left edge of the ending.
const ENDINGS: Box[][] = [
  [{x: 0, y: 0, width: 1, height: 2}],
  [
    {x: 0, y: 0, width: 2, height: 1},
    {x: 0, y: 1, width: 2, height: 1},
  ],
  [{x: 0, y: 0, width: 2, height: 2}],
];

function drawEnding(tiles: Box[]): Drawing {
  const endingLength = tiles[0].width;
  const prefixWidth = (STRIP_LENGTH - endingLength) * UNIT;
  return overlay(
    drawTextBox(
      `a_{n−${endingLength}} sposobów`,
      {x: -prefixWidth, y: 0, width: prefixWidth, height: 2 * UNIT},
      {dashed: true, radius: 2, size: 15},
    ),
    tiles.map(({x, y, width, height}) =>
      drawRect(
        {x: x * UNIT, y: y * UNIT, width: width * UNIT, height: height * UNIT},
        {tone: 'primary', radius: 2},
      ),
    ),
  );
}

function drawEndings(): Drawing {
  const strips = stackVertically(ENDINGS.map(drawEnding));
  return overlay(strips, drawBrace(strips.bounds, 'top', {label: 'długość n'}));
}

function drawProduct(left: Drawing, right: Drawing, result: Drawing): Drawing {
  return stackHorizontally(
    [
      left,
      drawText('·', ORIGIN, {size: 18}),
      right,
      drawText('=', ORIGIN, {size: 18}),
      result,
    ],
    {gap: 6},
  );
}

function multiplyMatrices(left: Matrix, right: Matrix): Matrix {
  return left.map(row =>
    right[0].map((_, column) =>
      row.reduce((sum, value, index) => sum + value * right[index][column], 0),
    ),
  );
}

function drawTrace(termIndex: number): Drawing {
  const steps = [];
  let power = [
    [0, 1],
    [2, 1],
  ];
  let exponent = 1;
  let state = [[1], [1]];
  let stateIndex = 0;
  for (let n = termIndex; n > 0; n = Math.floor(n / 2)) {
    const matrix = drawMatrix(power, {
      cellWidth: 42,
      label: `M^{${exponent}}:`,
    });
    if (n % 2 === 1) {
      const nextState = multiplyMatrices(power, state);
      steps.push({
        label: `n = ${n}: skok o ${exponent}, ze stanu ${stateIndex} do ${stateIndex + exponent}`,
        drawing: drawProduct(
          matrix,
          drawMatrix(state, {cellWidth: 36}),
          drawMatrix(nextState, {
            cellWidth: 58,
            tones: {'0,0': n === 1 && 'success'},
          }),
        ),
      });
      state = nextState;
      stateIndex += exponent;
    } else {
      steps.push({
        label: `n = ${n}: pomijamy skok o ${exponent}`,
        drawing: stackHorizontally([
          matrix,
          drawText('stan bez zmian', ORIGIN, {color: 'text-secondary'}),
        ]),
      });
    }
    power = multiplyMatrices(power, power);
    exponent *= 2;
  }
  return drawSteps(steps, {columns: 1});
}

export const endings = drawEndings();

export const transition = drawProduct(
  drawMatrix(
    [
      [0, 1, 0, 0],
      [0, 0, 1, 0],
      [0, 0, 0, 1],
      ['c_{4}', 'c_{3}', 'c_{2}', 'c_{1}'],
    ],
    {
      cellWidth: 32,
      tones: (row, column) =>
        row === 3 ? 'success' : column === row + 1 && 'primary',
    },
  ),
  drawMatrix([['a_{0}'], ['a_{1}'], ['a_{2}'], ['a_{3}']], {
    tones: row => row > 0 && 'primary',
  }),
  drawMatrix([['a_{1}'], ['a_{2}'], ['a_{3}'], ['a_{4}']], {
    tones: row => (row === 3 ? 'success' : 'primary'),
  }),
);

export const flowchart = drawFlowchart([
  {input: 'c, a, n, m'},
  'P ← macierz przejścia\nv ← a[0..k − 1] mod m',
  {
    while: 'n > 0',
    do: [
      {if: 'n mod 2 = 1', then: ['v ← P · v mod m']},
      'P ← P · P mod m\nn ← n div 2',
    ],
  },
  {output: 'v[0]'},
]);

export const trace = drawTrace(13);
