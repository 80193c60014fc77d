import {addLegend, drawArrayRows, drawSteps, type Drawing} from '@kit';
import {
  appendZeros,
  dividePolynomials,
  formatByte,
  formatWordBytes,
  traceRegister,
  type RegisterUpdate,
} from './algorithm';

const MESSAGE = '111001';
const DIVISOR = '1011';

function drawDivision(): Drawing {
  const dividend = appendZeros(MESSAGE, DIVISOR);
  const subtractions = [...dividePolynomials(dividend, DIVISOR)];
  const rows = subtractions.flatMap(({offset, after}, step) => {
    const isLast = step === subtractions.length - 1;
    return [
      {label: 'xor G', values: DIVISOR, offset, tone: 'primary' as const},
      {
        values: after,
        tones: (index: number) =>
          index < after.indexOf('1') ? 'muted' : isLast && 'success',
      },
    ];
  });
  return drawArrayRows(
    [
      {
        label: 'M · x^{3}',
        values: dividend,
        tones: index => index >= MESSAGE.length && 'warning',
      },
      ...rows,
    ],
    {font: 'mono', cellWidth: 28, cellHeight: 26, rowGap: 4},
  );
}

function drawUpdate(update: RegisterUpdate): Drawing {
  const {before, tableIndex, tableEntry, after} = update;
  return drawArrayRows(
    [
      {label: 'c', values: formatWordBytes(before), tones: {3: 'primary'}},
      {label: 'c div 256', values: formatWordBytes(before >>> 8)},
      {
        label: `xor T[${formatByte(tableIndex)}]`,
        values: formatWordBytes(tableEntry),
        tone: 'info',
      },
      {label: 'nowe c', values: formatWordBytes(after), tone: 'success'},
    ],
    {font: 'mono', cellWidth: 42, cellHeight: 24, rowGap: 4},
  );
}

function describeIndex({byte, before, tableIndex}: RegisterUpdate): string {
  const letter = String.fromCharCode(byte);
  return `litera ${letter}: i = ${formatByte(before)} xor ${formatByte(byte)} = ${formatByte(tableIndex)}`;
}

export const division = addLegend(drawDivision(), [
  {tone: 'warning', label: 'dopisane zera'},
  {tone: 'primary', label: 'dzielnik'},
  {tone: 'success', label: 'reszta'},
]);

export const register = drawSteps(
  Array.from(traceRegister('kot'), update => ({
    label: describeIndex(update),
    drawing: drawUpdate(update),
  })),
  {columns: 1},
);
