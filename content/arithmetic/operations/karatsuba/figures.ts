import {
  addLegend,
  drawArrayRows,
  drawBrace,
  drawFlowchart,
  drawTextBox,
  drawTree,
  overlay,
  type Drawing,
  type Tone,
} from '@kit';

const SCALE = 4.5;

interface Call {
  a: number;
  b: number;
  product: number;
  /** The high, low and sum calls, in that order; empty in the base case. */
  children: Call[];
}

function traceKaratsuba(a: number, b: number): Call {
  if (a < 10 || b < 10) {
    return {a, b, product: a * b, children: []};
  }
  const shift = 10 ** Math.floor(String(Math.max(a, b)).length / 2);
  const high = traceKaratsuba(Math.floor(a / shift), Math.floor(b / shift));
  const low = traceKaratsuba(a % shift, b % shift);
  const sum = traceKaratsuba(high.a + low.a, high.b + low.b);
  const middle = sum.product - high.product - low.product;
  const product = high.product * shift ** 2 + middle * shift + low.product;
  return {a, b, product, children: [high, low, sum]};
}

function collectSumCalls({children}: Call): Call[] {
  return [...children.slice(-1), ...children.flatMap(collectSumCalls)];
}

function drawAreas({children: [high, low]}: Call): Drawing {
  const left = {x: 0, width: high.a * SCALE};
  const right = {x: left.width, width: low.a * SCALE};
  const top = {y: 0, height: high.b * SCALE};
  const bottom = {y: top.height, height: low.b * SCALE};
  const middleStyle = {tone: 'warning', radius: 0} as const;
  return overlay(
    drawTextBox('a_{0} · b_{1}', {...right, ...top}, middleStyle),
    drawTextBox('a_{1} · b_{0}', {...left, ...bottom}, middleStyle),
    drawTextBox(
      `z_{2} = ${high.product}`,
      {...left, ...top},
      {tone: 'primary', radius: 0},
    ),
    drawTextBox(
      `z_{0} = ${low.product}`,
      {...right, ...bottom},
      {tone: 'primary', radius: 0},
    ),
    drawBrace({...left, ...top}, 'top', {label: `a_{1} = ${high.a}`}),
    drawBrace({...right, ...top}, 'top', {label: `a_{0} = ${low.a}`}),
    drawBrace({...left, ...top}, 'left', {label: `b_{1} = ${high.b}`}),
    drawBrace({...left, ...bottom}, 'left', {label: `b_{0} = ${low.b}`}),
  );
}

function drawShiftedSum({product, children: [high, low, sum]}: Call): Drawing {
  const columnCount = String(product).length;
  function createRow(label: string, value: number, shift: number, tone: Tone) {
    const values = String(value);
    return {label, values, tone, offset: columnCount - values.length - shift};
  }
  const middle = sum.product - high.product - low.product;
  return drawArrayRows(
    [
      createRow('z_{2} · 10^{4}', high.product, 4, 'primary'),
      createRow('z_{1} · 10^{2}', middle, 2, 'warning'),
      createRow('z_{0}', low.product, 0, 'primary'),
      createRow('suma', product, 0, 'success'),
    ],
    {font: 'mono'},
  );
}

function drawCalls(root: Call): Drawing {
  const sumCalls = collectSumCalls(root);
  return addLegend(
    drawTree<Call>(root, {
      children: call => call.children,
      labels: ({a, b, product, children}) =>
        `${a} · ${b}${children.length > 0 ? '\n' : ' '}= ${product}`,
      tones: call => sumCalls.includes(call) && 'accent',
      shapes: 'box',
      direction: 'right',
    }),
    [{tone: 'accent', label: 'iloczyn sum połówek'}],
  );
}

const workedExample = traceKaratsuba(2132, 1413);

export const areas = drawAreas(workedExample);

export const shiftedSum = drawShiftedSum(workedExample);

export const flowchart = drawFlowchart(
  [
    {if: 'a < 10 lub\nb < 10', then: [{return: 'a · b'}]},
    'n ← liczba cyfr max(a, b)\nk ← n div 2',
    'a_{1}, a_{0} ← a div 10^{k}, a mod 10^{k}\nb_{1}, b_{0} ← b div 10^{k}, b mod 10^{k}',
    {
      call: 'z_{2} ← karacuba(a_{1}, b_{1})\nz_{0} ← karacuba(a_{0}, b_{0})\ns ← karacuba(a_{1} + a_{0}, b_{1} + b_{0})',
    },
    'z_{1} ← s − z_{2} − z_{0}',
    {return: 'z_{2} · 10^{2k} + z_{1} · 10^{k} + z_{0}'},
  ],
  {start: 'karacuba(a, b)'},
);

export const calls = drawCalls(workedExample);
