import {
  ORIGIN,
  PANEL_CONTENT_WIDTH,
  MAX_WIDTH,
  arrangeInGrid,
  drawArray,
  drawBeforeAfter,
  drawLegend,
  drawPanel,
  drawSteps,
  drawTextBox,
  stackHorizontally,
  stackVertically,
  type Drawing,
} from '@kit';
import {findDrawingFaults} from '@tools/kit/checks/findDrawingFaults';
import {getLabel, getTexts} from './queries';

function drawBlock(text: string, width: number): Drawing {
  return drawTextBox(text, {...ORIGIN, width, height: 30});
}

test('a vertical stack has gaps only between present drawings', () => {
  expect(
    stackVertically([drawBlock('a', 40), false, drawBlock('b', 40)], {gap: 5})
      .bounds.height,
  ).toBe(65);
});

test('a horizontal stack adds up widths and gaps', () => {
  expect(
    stackHorizontally([drawBlock('a', 40), drawBlock('b', 60)], {gap: 5}).bounds
      .width,
  ).toBe(105);
});

test('origin alignment keeps cells aligned despite a row label', () => {
  const stack = stackVertically(
    [drawArray('a', {label: 'tablica'}), drawArray('b')],
    {align: 'origin'},
  );
  expect(getLabel(stack, 'a').x).toBeCloseTo(getLabel(stack, 'b').x);
});

test('a grid layout takes as many columns as fit', () => {
  const grid = arrangeInGrid(
    [...'abc'].map(text => drawBlock(text, 150)),
    {gap: 10},
  );
  expect(grid.bounds).toMatchObject({width: 310, height: 70});
});

test('a panel around its widest content has the maximum width', () => {
  expect(
    drawPanel(drawBlock('a', PANEL_CONTENT_WIDTH), {title: 'Tytuł'}).bounds
      .width,
  ).toBe(MAX_WIDTH);
});

test('steps are numbered from firstNumber', () => {
  const steps = [...'ab'].map(text => ({drawing: drawBlock(text, 40)}));
  expect(getTexts(drawSteps(steps, {firstNumber: 4}))).toEqual([
    '4',
    'a',
    '5',
    'b',
  ]);
});

test('steps in a row stay level when only one has an arc', () => {
  const steps = drawSteps(
    [
      {drawing: drawArray('ab', {arcs: [{from: 0, to: 1}]})},
      {drawing: drawArray('cd')},
    ],
    {columns: 2},
  );
  expect(getLabel(steps, 'a').y).toBeCloseTo(getLabel(steps, 'c').y);
});

test('narrow states stand side by side', () => {
  expect(
    drawBeforeAfter(drawBlock('a', 100), drawBlock('b', 100)).bounds.height,
  ).toBe(30);
});

test('wide states stand one above the other', () => {
  expect(
    drawBeforeAfter(drawBlock('a', 200), drawBlock('b', 200)).bounds.width,
  ).toBe(200);
});

test('a long legend wraps', () => {
  const items = Array.from({length: 6}, () => ({
    label: 'porównywane elementy',
  }));
  expect(findDrawingFaults(drawLegend(items))).toEqual([]);
});
