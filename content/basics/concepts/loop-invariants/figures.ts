import {
  addLegend,
  drawBrace,
  drawFlowchart,
  drawLabel,
  drawTextBox,
  overlay,
  type Drawing,
} from '@kit';

const X = 22;
const Y = 9;
const BAR_WIDTH = 264;
const BAR_HEIGHT = 28;
const ROW_HEIGHT = 34;

interface LoopState {
  a: number;
  b: number;
  sum: number;
}

/** Yields the variables at every evaluation of the loop condition. */
function* multiplyByHalving(x: number, y: number): Generator<LoopState> {
  let a = x;
  let b = y;
  let sum = 0;
  yield {a, b, sum};
  while (a !== 0) {
    if (a % 2 === 1) {
      sum += b;
    }
    a = Math.floor(a / 2);
    b *= 2;
    yield {a, b, sum};
  }
}

function drawLoopState({a, b, sum}: LoopState, row: number): Drawing {
  const scale = BAR_WIDTH / (X * Y);
  const y = row * ROW_HEIGHT;
  const sumBox = {x: 0, y, width: sum * scale, height: BAR_HEIGHT};
  const productBox = {...sumBox, x: sumBox.width, width: a * b * scale};
  return overlay(
    drawLabel(row === 0 ? 'start' : `obrót ${row}`, sumBox, 'left'),
    sum > 0 && drawTextBox(sum, sumBox, {tone: 'success', radius: 0}),
    a > 0 &&
      drawTextBox(`${a} · ${b}`, productBox, {tone: 'primary', radius: 0}),
  );
}

export const flowchart = drawFlowchart([
  {input: 'x, y'},
  'a ← x\nb ← y\ns ← 0',
  {
    while: 'a ≠ 0',
    do: [{if: 'a mod 2 = 1', then: ['s ← s + b']}, 'a ← a div 2\nb ← 2 · b'],
  },
  {output: 's'},
]);

export const invariant = addLegend(
  overlay(
    [...multiplyByHalving(X, Y)].map(drawLoopState),
    drawBrace({x: 0, y: 0, width: BAR_WIDTH, height: BAR_HEIGHT}, 'top', {
      label: `x · y = ${X * Y}`,
    }),
  ),
  [
    {tone: 'success', label: 'policzone: s'},
    {tone: 'primary', label: 'do policzenia: a · b'},
  ],
);
