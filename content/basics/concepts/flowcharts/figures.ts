import {
  addTitle,
  drawFlowchart,
  drawFlowchartBlock,
  drawTable,
  drawText,
  overlay,
  placeAt,
  wrapDrawings,
  type Drawing,
} from '@kit';

const EXAMPLE_NUMBER = 4072;
const BLOCK_ROW_HEIGHT = 58;
const DESCRIPTION_X = 76;

const BLOCKS = [
  ['terminal', 'START', 'blok graniczny', 'początek albo koniec'],
  ['io', 'Wczytaj n', 'blok wejścia lub wyjścia', 'dane albo wynik'],
  ['process', 'k ← k + 1', 'blok operacyjny', 'obliczenie i przypisanie'],
  ['decision', 'n = 0', 'blok decyzyjny', 'wybór drogi: TAK albo NIE'],
  ['call', 'sortuj(a)', 'blok podprogramu', 'algorytm opisany osobno'],
] as const;

interface Iteration {
  digit: number;
  evenCount: number;
  quotient: number;
}

function* countEvenDigits(n: number): Generator<Iteration> {
  let evenCount = 0;
  do {
    const digit = n % 10;
    if (digit % 2 === 0) {
      evenCount++;
    }
    n = Math.floor(n / 10);
    yield {digit, evenCount, quotient: n};
  } while (n !== 0);
}

function drawBlocks(): Drawing {
  return overlay(
    BLOCKS.map(([type, text, name, description], row) => {
      const y = row * BLOCK_ROW_HEIGHT;
      return [
        placeAt(drawFlowchartBlock(type, text), {x: 0, y}, 'center'),
        drawText(
          name,
          {x: DESCRIPTION_X, y: y - 9},
          {anchor: 'left', font: 'semibold'},
        ),
        drawText(
          description,
          {x: DESCRIPTION_X, y: y + 9},
          {anchor: 'left', color: 'text-secondary'},
        ),
      ];
    }),
  );
}

function drawTrace(): Drawing {
  const iterations = [...countEvenDigits(EXAMPLE_NUMBER)];
  const headers = ['obrót', 'cyfra c', 'licznik k', 'n', 'n = 0?'];
  const rows = iterations.map(({digit, evenCount, quotient}, index) => [
    index + 1,
    digit,
    evenCount,
    quotient,
    quotient === 0 ? 'TAK' : 'NIE',
  ]);
  return drawTable([['start', '–', 0, EXAMPLE_NUMBER, '–'], ...rows], {
    headers,
    tones: (row, column) =>
      row === rows.length && headers[column] === 'licznik k' && 'success',
  });
}

export const blocks = drawBlocks();

export const flowchart = drawFlowchart([
  {input: 'n'},
  'k ← 0',
  {
    repeat: [
      'c ← n mod 10',
      {if: 'c mod 2 = 0', then: ['k ← k + 1']},
      'n ← n div 10',
    ],
    until: 'n = 0',
  },
  {output: 'k'},
]);

export const trace = drawTrace();

export const loops = wrapDrawings(
  [
    addTitle(
      drawFlowchart([{while: 'n ≠ 0', do: ['n ← n div 10']}], {maxWidth: 156}),
      'dopóki',
    ),
    addTitle(
      drawFlowchart([{repeat: ['n ← n div 10'], until: 'n = 0'}], {
        maxWidth: 156,
      }),
      'powtarzaj',
    ),
  ],
  {gap: 20, align: 'start'},
);
