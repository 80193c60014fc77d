import {
  drawFlowchart,
  drawLine,
  drawTable,
  drawText,
  overlay,
  type Drawing,
  type Tone,
} from '@kit';

const DIVIDEND = '74215';
const DIVISOR = 36;
const COLUMN_WIDTH = 22;
const ROW_HEIGHT = 28;
const DIGIT_SIZE = 18;

interface Step {
  partialDividend: number;
  quotientDigit: number;
  remainder: number;
}

function* divideBig(dividend: string, divisor: number): Generator<Step> {
  let remainder = 0;
  for (const digit of dividend) {
    const partialDividend = 10 * remainder + Number(digit);
    const quotientDigit = Math.floor(partialDividend / divisor);
    remainder = partialDividend % divisor;
    yield {partialDividend, quotientDigit, remainder};
  }
}

const steps = [...divideBig(DIVIDEND, DIVISOR)];

/** Draws one character a column, right-aligned at `lastColumn`. */
function drawDigits(
  text: string,
  row: number,
  lastColumn: number,
  tone?: Tone,
): Drawing {
  const firstColumn = lastColumn - text.length + 1;
  return overlay(
    [...text].map((character, index) =>
      drawText(
        character,
        {x: (firstColumn + index) * COLUMN_WIDTH, y: row * ROW_HEIGHT},
        {font: 'mono', size: DIGIT_SIZE, tone},
      ),
    ),
  );
}

function drawRuleBelow(row: number, from: number, to: number): Drawing {
  const y = (row + 0.5) * ROW_HEIGHT;
  return drawLine(
    {x: (from - 0.5) * COLUMN_WIDTH, y},
    {x: (to + 0.5) * COLUMN_WIDTH, y},
  );
}

function drawNote(text: string, row: number, tone: Tone): Drawing {
  const point = {x: (steps.length + 0.5) * COLUMN_WIDTH, y: row * ROW_HEIGHT};
  return drawText(text, point, {anchor: 'left', tone});
}

function drawWrittenDivision(): Drawing {
  const lastColumn = steps.length - 1;
  const quotient = Number(steps.map(step => step.quotientDigit).join(''));
  const subtractions = steps
    .map((step, column) => ({...step, column}))
    .filter(step => step.quotientDigit > 0);
  const remainderRow = 2 * subtractions.length + 1;
  return overlay(
    drawDigits(`${quotient}`, 0, lastColumn, 'success'),
    drawNote('iloraz', 0, 'success'),
    drawRuleBelow(0, 0, lastColumn),
    drawDigits(DIVIDEND, 1, lastColumn),
    drawDigits(`:${DIVISOR}`, 1, lastColumn + `:${DIVISOR}`.length),
    subtractions.map(({partialDividend, quotientDigit, column}, index) => {
      const row = 2 * index + 2;
      const subtrahend = `−${quotientDigit * DIVISOR}`;
      return overlay(
        // The first partial dividend is already drawn as the dividend's prefix.
        index > 0 && drawDigits(`${partialDividend}`, row - 1, column),
        drawDigits(subtrahend, row, column, 'primary'),
        drawNote(`${quotientDigit} · ${DIVISOR}`, row, 'primary'),
        drawRuleBelow(row, column - subtrahend.length + 1, column),
      );
    }),
    drawDigits(
      `${steps[lastColumn].remainder}`,
      remainderRow,
      lastColumn,
      'success',
    ),
    drawNote('reszta', remainderRow, 'success'),
  );
}

export const flowchart = drawFlowchart([
  {input: 'a, n, b'},
  'r ← 0\ni ← n − 1',
  {
    while: 'i ≥ 0',
    do: ['s ← 10 · r + a[i]\nq[i] ← s div b\nr ← s mod b\ni ← i − 1'],
  },
  'usuń zera wiodące z q',
  {output: 'q, r'},
]);

export const trace = drawTable(
  steps.map(({partialDividend, quotientDigit, remainder}, index) => [
    DIVIDEND[index],
    partialDividend,
    quotientDigit,
    remainder,
  ]),
  {
    headers: ['a[i]', '10 · r + a[i]', 'q[i]', 'reszta r'],
    tones: (_, column) => column === 2 && 'success',
  },
);

export const writtenDivision = drawWrittenDivision();
