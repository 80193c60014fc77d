import {
  addLegend,
  drawArrow,
  drawFlowchart,
  drawText,
  drawTextBox,
  drawTree,
  overlay,
  type Drawing,
} from '@kit';
import {EXAMPLE_VALUES, sumPrefix, sumRange, type SumCall} from './algorithm';

const FRAME_WIDTH = 220;
const FRAME_HEIGHT = 30;
const FRAME_GAP = 28;
const ARROW_INSET = 50;

function drawCallChain(call: SumCall, y: number): Drawing {
  const box = {x: 0, y, width: FRAME_WIDTH, height: FRAME_HEIGHT};
  if (call.subcalls.length === 0) {
    return drawTextBox(`przypadek bazowy: S(0) = ${call.result}`, box, {
      tone: 'success',
    });
  }
  const [subcall] = call.subcalls;
  const top = y + FRAME_HEIGHT;
  const bottom = top + FRAME_GAP;
  const callX = ARROW_INSET;
  const returnX = FRAME_WIDTH - ARROW_INSET;
  return overlay(
    drawTextBox(
      `S(${call.right}) = S(${subcall.right}) + ${EXAMPLE_VALUES[subcall.right]} = ${call.result}`,
      box,
    ),
    drawArrow({x: callX, y: top}, {x: callX, y: bottom}, {tone: 'primary'}),
    drawArrow({x: returnX, y: bottom}, {x: returnX, y: top}, {tone: 'success'}),
    drawText(
      String(subcall.result),
      {x: returnX + 10, y: top + FRAME_GAP / 2},
      {anchor: 'left', tone: 'success', font: 'semibold'},
    ),
    drawCallChain(subcall, bottom),
  );
}

function containsLastElement(call: SumCall): boolean {
  return call.right === EXAMPLE_VALUES.length;
}

export const flowchart = drawFlowchart(
  [
    {if: 'n = 0', then: [{return: '0'}]},
    {call: 's ← suma(a, n − 1)'},
    {return: 's + a[n − 1]'},
  ],
  {start: 'suma(a, n)'},
);

export const calls = addLegend(
  drawCallChain(sumPrefix(EXAMPLE_VALUES, EXAMPLE_VALUES.length), 0),
  [
    {tone: 'primary', symbol: 'arrow', label: 'wywołanie'},
    {tone: 'success', symbol: 'arrow', label: 'powrót z wynikiem'},
  ],
);

export const callTree = addLegend(
  drawTree<SumCall>(sumRange(EXAMPLE_VALUES, 0, EXAMPLE_VALUES.length), {
    children: call => call.subcalls,
    labels: ({left, right, result}) => `${result}\n[${left}, ${right})`,
    shapes: 'box',
    tones: call => containsLastElement(call) && 'primary',
    edges: call => containsLastElement(call) && 'primary',
  }),
  [{tone: 'primary', label: 'na stosie przy ostatnim elemencie'}],
);
