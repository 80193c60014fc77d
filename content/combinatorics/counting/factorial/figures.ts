import {
  addPadding,
  drawArrayRows,
  drawArrow,
  drawFlowchart,
  drawLabel,
  drawTextBox,
  drawTree,
  getAnchorPoint,
  overlay,
  type Drawing,
} from '@kit';

const N = 5;
const ADDRESSES = ['A', 'B', 'C'];
const BOX_SIZE = {width: 110, height: 28};
const ROW_SPACING = 48;
const COLUMN_SPACING = 160;

function computeFactorials(n: number): number[] {
  const values = [1];
  for (let i = 1; i <= n; i++) {
    values.push(values[i - 1] * i);
  }
  return values;
}

const factorials = computeFactorials(N);

function getCallBox(n: number) {
  return {x: 0, y: (N - n) * ROW_SPACING, ...BOX_SIZE};
}

function getReturnBox(n: number) {
  return {...getCallBox(n), x: COLUMN_SPACING};
}

function drawBaseCase(): Drawing {
  return overlay(
    drawTextBox('silnia(0)', getCallBox(0), {tone: 'primary'}),
    drawTextBox(1, getReturnBox(0), {tone: 'success'}),
    drawArrow(
      getAnchorPoint(getCallBox(0), 'right'),
      getAnchorPoint(getReturnBox(0), 'left'),
    ),
  );
}

function drawRecursiveCase(n: number): Drawing {
  const product = `${n} · ${factorials[n - 1]} = ${factorials[n]}`;
  return overlay(
    drawTextBox(`silnia(${n})`, getCallBox(n), {tone: 'primary'}),
    drawTextBox(product, getReturnBox(n), {tone: 'success'}),
    drawArrow(
      getAnchorPoint(getCallBox(n), 'bottom'),
      getAnchorPoint(getCallBox(n - 1), 'top'),
      {tone: 'primary'},
    ),
    drawArrow(
      getAnchorPoint(getReturnBox(n - 1), 'top'),
      getAnchorPoint(getReturnBox(n), 'bottom'),
      {tone: 'success'},
    ),
  );
}

function drawTrace(): Drawing {
  const products = factorials.slice(1);
  const factors = Array.from({length: N - 1}, (_, index) => index + 2);
  return drawArrayRows(
    [
      {
        label: 'w',
        values: products,
        notes: products.map((_, index) => `${index + 1}!`),
        tones: {[N - 1]: 'success'},
        arcs: factors.map((factor, index) => ({
          from: index,
          to: index + 1,
          label: `· ${factor}`,
          tone: 'primary',
        })),
      },
    ],
    {cellWidth: 54},
  );
}

const routeTree = drawTree<string>('', {
  children: route =>
    ADDRESSES.filter(address => !route.includes(address)).map(
      address => route + address,
    ),
  labels: route => route || 'baza',
  shapes: 'box',
  tones: route => route.length === ADDRESSES.length && 'success',
  levelNotes: ['', '3', '3·2', '3·2·1'],
});

// The padding keeps the longest level note from being clipped.
export const routes = addPadding(routeTree, 6, 0);

export const flowchart = drawFlowchart([
  {input: 'n'},
  'w ← 1\ni ← 2',
  {while: 'i ≤ n', do: ['w ← w · i\ni ← i + 1']},
  {output: 'w'},
]);

export const trace = drawTrace();

export const calls = overlay(
  factorials.map((_, n) => (n === 0 ? drawBaseCase() : drawRecursiveCase(n))),
  drawLabel('wywołania', getCallBox(N), 'top', {tone: 'primary'}),
  drawLabel('zwracane wyniki', getReturnBox(N), 'top', {tone: 'success'}),
);
