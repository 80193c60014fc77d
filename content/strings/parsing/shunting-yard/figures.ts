import {
  addLegend,
  drawArray,
  drawArrow,
  drawBezierArrow,
  drawFlowchart,
  drawLabel,
  drawStack,
  drawTable,
  drawText,
  overlay,
  placeAt,
  type Drawing,
} from '@kit';
import {
  SAMPLE_EXPRESSION,
  convertToRpn,
  formatToken,
  isOperand,
  splitTokens,
  type State,
} from './algorithm';

/** The last state of each token, and then the final state. */
function listStatesAfterTokens(tokens: string[]): State[] {
  const states = [...convertToRpn(tokens)].slice(1);
  return states.filter((state, i) => state.index !== states[i + 1]?.index);
}

function drawYard(expression: string, readCount: number): Drawing {
  const tokens = splitTokens(expression);
  const state = listStatesAfterTokens(tokens)[readCount - 1];
  const cellOptions = {indexes: false, cellWidth: 30, cellHeight: 30};
  const output = placeAt(
    drawArray(state.output.map(formatToken), {...cellOptions, tone: 'success'}),
    {x: -62, y: 0},
    'right',
  );
  const input = placeAt(
    drawArray(tokens.slice(readCount).map(formatToken), {
      ...cellOptions,
      tones: {0: 'primary'},
    }),
    {x: 62, y: 0},
    'left',
  );
  const stack = drawStack(state.stack.map(formatToken), {
    label: 'stos',
    tone: 'warning',
    cellWidth: 36,
    cellHeight: 30,
  });
  return overlay(
    output,
    input,
    placeAt(stack, {x: 0, y: 66}, 'top'),
    drawLabel('wyjście', output.bounds, 'top'),
    drawLabel('wejście', input.bounds, 'top'),
    drawArrow({x: 56, y: -4}, {x: -56, y: -4}),
    drawText('liczby', {x: 0, y: -17}),
    drawBezierArrow(
      [
        {x: 56, y: 8},
        {x: 8, y: 8},
        {x: 8, y: 62},
      ],
      {tone: 'warning'},
    ),
    drawBezierArrow(
      [
        {x: -8, y: 62},
        {x: -8, y: 8},
        {x: -56, y: 8},
      ],
      {tone: 'warning'},
    ),
    drawText('operatory', {x: 24, y: 46}, {anchor: 'left', tone: 'warning'}),
  );
}

function drawTrace(expression: string): Drawing {
  const tokens = splitTokens(expression);
  const states = listStatesAfterTokens(tokens);
  function hasWrittenOperator(row: number): boolean {
    const previousLength = row === 0 ? 0 : states[row - 1].output.length;
    return !states[row].output.slice(previousLength).every(isOperand);
  }
  return drawTable(
    states.map(({index, stack, output}) => [
      formatToken(tokens[index] ?? 'koniec'),
      stack.map(formatToken).join(' '),
      output.map(formatToken).join(' '),
    ]),
    {
      headers: ['token', 'stos', 'wyjście'],
      align: ['center', 'left', 'left'],
      font: ['regular', 'mono', 'mono'],
      tones: row => hasWrittenOperator(row) && 'warning',
    },
  );
}

export const yard = drawYard('9 - 4 * 2 + 1', 5);

export const operatorFlowchart = drawFlowchart([
  {
    while: 'stos niepusty',
    do: [
      {
        if: 'szczyt wyprzedza t',
        then: ['s ← zdejmij', {output: 's'}],
        else: [{break: true}],
      },
    ],
  },
  'włóż t',
]);

export const trace = addLegend(drawTrace(SAMPLE_EXPRESSION), [
  {tone: 'warning', label: 'operatory schodzą ze stosu'},
]);
