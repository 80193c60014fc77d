import {
  addLegend,
  drawArray,
  drawFlowchart,
  drawPlot,
  drawStack,
  drawSteps,
  stackHorizontally,
  stackVertically,
  type Drawing,
} from '@kit';

interface Trace {
  /** The stack's brackets after each accepted character. */
  stacks: string[][];
  errorIndex?: number;
}

const SAMPLE = '{[()]()}';
const OPENING = '([{';
const CLOSING = ')]}';

/** `text` holds only brackets. */
function traceBrackets(text: string): Trace {
  const openIndexes: number[] = [];
  const stacks: string[][] = [];
  for (const [index, bracket] of [...text].entries()) {
    if (OPENING.includes(bracket)) {
      openIndexes.push(index);
    } else {
      const top = openIndexes.pop();
      const expected = OPENING[CLOSING.indexOf(bracket)];
      if (top === undefined || text[top] !== expected) {
        return {stacks, errorIndex: index};
      }
    }
    stacks.push(openIndexes.map(openIndex => text[openIndex]));
  }
  return {stacks, errorIndex: openIndexes.pop()};
}

function drawBalance(text: string): Drawing {
  const points = [{x: 0, y: 0}];
  for (const bracket of text) {
    const {x, y} = points[points.length - 1];
    points.push({x: x + 1, y: bracket === '(' ? y + 1 : y - 1});
  }
  return drawPlot(
    {
      x: {range: [0, text.length], title: 'przeczytane znaki'},
      y: {range: [-1.5, 2.5], ticks: [-1, 0, 1, 2], title: 'bilans'},
      height: 92,
    },
    [
      {horizontal: 0, dashed: true, tone: 'neutral'},
      {polyline: points, markers: true, tone: 'primary'},
      {points: points.filter(({y}) => y < 0), radius: 6, tone: 'danger'},
    ],
  );
}

export const balance = drawSteps(
  ['(()())', '())(()'].map(text => ({
    label: `napis ${[...text].join(' ')}`,
    drawing: drawBalance(text),
  })),
  {columns: 1, numbered: false},
);

export const flowchart = drawFlowchart([
  {input: 's, n'},
  'stos ← pusty',
  {
    for: 'i',
    from: 0,
    to: 'n − 1',
    do: [
      {if: 's[i] otwiera', then: ['włóż s[i]']},
      {
        if: 's[i] zamyka',
        then: [
          {
            if: 'szczyt pasuje',
            then: ['zdejmij szczyt'],
            else: [{return: 'fałsz'}],
          },
        ],
      },
    ],
  },
  {if: 'stos pusty', then: [{return: 'prawda'}], else: [{return: 'fałsz'}]},
]);

function drawStackColumn(stack: string[], index: number): Drawing {
  const bracket = SAMPLE[index];
  const cell = {cellWidth: 26, cellHeight: 30, font: 'mono'} as const;
  return stackVertically([
    drawArray([bracket], {
      ...cell,
      tone: OPENING.includes(bracket) ? 'primary' : 'success',
      indexes: [index],
      indexSide: 'top',
    }),
    drawStack(stack, {...cell, capacity: 3}),
  ]);
}

export const stackTrace = addLegend(
  stackHorizontally(traceBrackets(SAMPLE).stacks.map(drawStackColumn), {
    gap: 6,
    align: 'start',
  }),
  [
    {tone: 'primary', label: 'wkłada na stos'},
    {tone: 'success', label: 'zdejmuje swoją parę'},
  ],
);

function drawError(text: string): Drawing {
  const {errorIndex} = traceBrackets(text);
  return drawArray(text, {
    font: 'mono',
    tones: index => index === errorIndex && 'danger',
    pointers: [
      errorIndex !== undefined && {
        index: errorIndex,
        label: 'błąd',
        tone: 'danger',
      },
    ],
  });
}

export const errors = drawSteps(
  [
    {label: 'nie ma czego zamknąć', drawing: drawError('[]())(')},
    {label: 'na szczycie inny rodzaj', drawing: drawError('{([)]}')},
    {label: 'nawias zostaje na stosie', drawing: drawError('(){[]')},
  ],
  {columns: 1},
);
