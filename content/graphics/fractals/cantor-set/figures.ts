import {
  addTitle,
  connectBoxes,
  drawArrow,
  drawCircle,
  drawFlowchart,
  drawLabel,
  drawLine,
  drawRect,
  drawText,
  drawTextBox,
  overlay,
  stackVertically,
  type Box,
  type Drawing,
} from '@kit';

const LEVEL_WIDTH = 276;
const LEVEL_SPACING = 26;
const BAR_HEIGHT = 16;
const CALL_TREE_WIDTH = 306;
const CALL_SPACING = 58;
const AXIS_WIDTH = 300;

interface Call {
  start: number;
  length: number;
  level: number;
  parent?: Call;
}

/** Lists `call` and its descendants in preorder. */
function listCalls(call: Call): Call[] {
  if (call.level === 0) {
    return [call];
  }
  const child = {length: call.length / 3, level: call.level - 1, parent: call};
  return [
    call,
    ...listCalls({...child, start: call.start}),
    ...listCalls({...child, start: call.start + 2 * child.length}),
  ];
}

function drawLevel(level: number): Drawing {
  const y = level * LEVEL_SPACING;
  const bars = listCalls({start: 0, length: LEVEL_WIDTH, level})
    .filter(call => call.level === 0)
    .map(({start, length}) =>
      drawRect(
        {x: start, y, width: length, height: BAR_HEIGHT},
        {fill: 'primary', stroke: 'none', radius: 0},
      ),
    );
  const labelPosition = {x: -10, y: y + BAR_HEIGHT / 2};
  return overlay(
    bars,
    drawText(`n = ${level}`, labelPosition, {anchor: 'right'}),
  );
}

function drawCallTree(rootLevel: number): Drawing {
  const root = {start: 0, length: 3 ** rootLevel, level: rootLevel};
  const scale = CALL_TREE_WIDTH / root.length;
  const getBox = ({start, length, level}: Call): Box => ({
    x: start * scale,
    y: (rootLevel - level) * CALL_SPACING,
    width: length * scale,
    height: 28,
  });
  return overlay(
    listCalls(root).map((call, index) =>
      overlay(
        call.parent && connectBoxes(getBox(call.parent), getBox(call)),
        drawTextBox(`${call.start}–${call.start + call.length}`, getBox(call), {
          tone: call.level === 0 ? 'success' : 'neutral',
          size: 12,
        }),
        drawLabel(`${index + 1}.`, getBox(call), 'left', {
          tone: 'muted',
          gap: 3,
        }),
      ),
    ),
  );
}

function isInGap(numerator: number, denominator: number): boolean {
  return denominator < 3 * numerator && 3 * numerator < 2 * denominator;
}

/** Ends with the first numerator that repeats or lies in the middle third. */
function listNumerators(first: number, denominator: number): number[] {
  const visited: number[] = [];
  let numerator = first;
  while (!visited.includes(numerator) && !isInGap(numerator, denominator)) {
    visited.push(numerator);
    numerator = (3 * numerator) % (2 * denominator);
  }
  return [...visited, numerator];
}

function drawOrbit(first: number, denominator: number): Drawing {
  const numerators = listNumerators(first, denominator);
  const getPoint = (value: number, y = 0) => ({x: value * AXIS_WIDTH, y});
  const arrows = numerators.slice(1).map((target, index) => {
    const source = numerators[index];
    const y = target > source ? -9 : 28;
    return drawArrow(
      getPoint(source / denominator, y),
      getPoint(target / denominator, y),
      {bend: 18, label: target > source ? '3x' : '3x − 2'},
    );
  });
  const markers = [...new Set(numerators)].map(numerator => {
    const value = numerator / denominator;
    const tone = isInGap(numerator, denominator) ? 'danger' : 'primary';
    return overlay(
      drawCircle(getPoint(value), 5, {tone, solid: true}),
      drawText(`${numerator}/${denominator}`, getPoint(value, 17), {tone}),
    );
  });
  return overlay(
    drawLine(getPoint(1 / 3), getPoint(2 / 3), {dashed: true}),
    [0, 2 / 3].map(start =>
      drawLine(getPoint(start), getPoint(start + 1 / 3), {
        tone: 'primary',
        strokeWidth: 3,
      }),
    ),
    [0, 1].map(end => drawText(end, getPoint(end, 17), {tone: 'muted'})),
    arrows,
    markers,
  );
}

export const levels = overlay([0, 1, 2, 3, 4, 5].map(drawLevel));

export const flowchart = drawFlowchart(
  [
    {
      if: 'n = 0',
      then: [{output: 'x, x + d'}],
      else: [
        't ← d div 3',
        {call: 'cantor(x, t, n − 1)'},
        {call: 'cantor(x + 2t, t, n − 1)'},
      ],
    },
  ],
  {start: 'cantor(x, d, n)'},
);

export const calls = drawCallTree(2);

export const orbits = stackVertically(
  [
    addTitle(drawOrbit(2, 7), '2/7 nie należy do zbioru'),
    addTitle(drawOrbit(1, 4), '1/4 należy do zbioru'),
  ],
  {gap: 20},
);
