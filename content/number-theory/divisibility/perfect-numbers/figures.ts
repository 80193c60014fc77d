import {
  addTitle,
  drawFlowchart,
  drawRect,
  drawTable,
  drawText,
  drawTextBox,
  getCenter,
  overlay,
  stackHorizontally,
  stackVertically,
  type CellValue,
  type Drawing,
  type Tone,
} from '@kit';

const UNIT_WIDTH = 11.5;
const ROD_HEIGHT = 24;
const ROD_GAP = 4;

function findProperDivisors(n: number): number[] {
  return Array.from({length: n - 1}, (_, index) => index + 1).filter(
    candidate => n % candidate === 0,
  );
}

function drawRods(n: number, category: string, tone: Tone): Drawing {
  const parts: Drawing[] = [];
  let sum = 0;
  for (const divisor of findProperDivisors(n)) {
    const box = {
      x: sum * UNIT_WIDTH,
      y: ROD_HEIGHT + ROD_GAP,
      width: divisor * UNIT_WIDTH,
      height: ROD_HEIGHT,
    };
    parts.push(
      drawRect(box, {tone, radius: 0}),
      drawText(String(divisor), getCenter(box)),
    );
    sum += divisor;
  }
  const numberBox = {x: 0, y: 0, width: n * UNIT_WIDTH, height: ROD_HEIGHT};
  const title = `liczba ${category}: s(${n}) = ${sum}`;
  return overlay(
    drawText(title, {x: 0, y: -ROD_GAP}, {anchor: 'bottom-left'}),
    drawTextBox(n, numberBox, {radius: 0}),
    parts,
  );
}

function drawSumTrace(n: number): Drawing {
  let sum = 1;
  const rows: CellValue[][] = [['1', sum]];
  for (let divisor = 2; divisor * divisor <= n; divisor++) {
    if (n % divisor === 0) {
      const terms = [...new Set([divisor, n / divisor])];
      sum += terms.reduce((total, term) => total + term);
      rows.push([terms.join(' + '), sum]);
    }
  }
  const table = drawTable(rows, {
    headers: ['dodajemy', 'suma'],
    align: 'center',
    tones: (row, column) =>
      row === rows.length - 1 && column === 1 && 'success',
    maxWidth: 153,
  });
  return addTitle(table, `n = ${n}`);
}

export const rods = stackVertically(
  [
    drawRods(16, 'deficytowa', 'info'),
    drawRods(20, 'nadmiarowa', 'warning'),
    drawRods(28, 'doskonała', 'success'),
  ],
  {align: 'start', gap: 18},
);

export const flowchart = drawFlowchart([
  {input: 'n'},
  'm ← s(n)',
  {if: 'm = n', then: [{output: '„doskonała”'}, {stop: true}]},
  {if: 's(m) = n', then: [{output: '„zaprzyjaźniona”'}]},
]);

export const trace = stackHorizontally([drawSumTrace(220), drawSumTrace(284)], {
  align: 'start',
  gap: 18,
});
