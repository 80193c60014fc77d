import {
  addTitle,
  drawArray,
  drawArrow,
  drawFlowchart,
  drawTable,
  getAnchorPoint,
  offsetPoint,
  overlay,
  stackVertically,
  type Drawing,
} from '@kit';
import {DIGITS, extractDigits} from './algorithm';

const VALUE = 0o754;
const REMAINDER_COLUMN = 2;
const ARROW_GAP = 16;

function getDigits(base: number): string[] {
  return [...extractDigits(VALUE, base)]
    .map(({remainder}) => DIGITS[remainder])
    .reverse();
}

function drawDivisions(): Drawing {
  const rows = [...extractDigits(VALUE, 2)].map(
    ({dividend, quotient, remainder}) => [dividend, quotient, remainder],
  );
  const table = drawTable(rows, {
    headers: ['liczba x', 'iloraz x div 2', 'reszta'],
    align: ['right', 'right', 'center'],
    tones: (_, column) => column === REMAINDER_COLUMN && 'success',
  });
  const firstBox = table.getCellBox(0, REMAINDER_COLUMN);
  const lastBox = table.getCellBox(rows.length - 1, REMAINDER_COLUMN);
  return overlay(
    table,
    drawArrow(
      offsetPoint(getAnchorPoint(lastBox, 'right'), ARROW_GAP, 0),
      offsetPoint(getAnchorPoint(firstBox, 'right'), ARROW_GAP, 0),
      {tone: 'success'},
    ),
  );
}

function drawGroups(groupLength: number): Drawing {
  const bits = getDigits(2).join('');
  const digits = getDigits(2 ** groupLength);
  const paddedBits = bits.padStart(digits.length * groupLength, '0');
  return drawArray(paddedBits, {
    indexes: false,
    cellWidth: 22,
    tones: index => index < paddedBits.length - bits.length && 'muted',
    gapsBefore: digits.slice(1).map((_, index) => (index + 1) * groupLength),
    ranges: digits.map((digit, index) => ({
      from: index * groupLength,
      to: (index + 1) * groupLength - 1,
      label: digit,
      tone: 'primary',
      side: 'bottom',
    })),
  });
}

export const flowchart = drawFlowchart([
  {input: 'x, t'},
  'w ← pusty napis',
  {repeat: ['w ← cyfra(x mod t) + w\nx ← x div t'], until: 'x = 0'},
  {output: 'w'},
]);

export const divisions = drawDivisions();

export const groups = stackVertically(
  [
    addTitle(drawGroups(3), 'system ósemkowy'),
    addTitle(drawGroups(4), 'system szesnastkowy'),
  ],
  {gap: 18},
);
