import {
  addCaption,
  drawFlowchart,
  drawGrid,
  drawTable,
  stackHorizontally,
  type Drawing,
  type Tone,
} from '@kit';

const MAX_HYPOTENUSE = 30;
const CELL_SIZE = 22;

interface Pair {
  u: number;
  v: number;
  sides: number[];
  isPrimitive: boolean;
}

function computeGcd(a: number, b: number): number {
  return b === 0 ? a : computeGcd(b, a % b);
}

function* generatePairs(n: number): Generator<Pair> {
  for (let u = 2; u * u < n; u++) {
    for (let v = 1; v < u; v++) {
      yield {
        u,
        v,
        sides: [u * u - v * v, 2 * u * v, u * u + v * v],
        isPrimitive: (u + v) % 2 === 1 && computeGcd(u, v) === 1,
      };
    }
  }
}

function drawSquare(
  side: number,
  getTone: (row: number, column: number) => Tone,
): Drawing {
  const rows = Array.from({length: side}, () => Array<string>(side).fill(''));
  const square = drawGrid(rows, {
    tones: getTone,
    cellWidth: CELL_SIZE,
    cellHeight: CELL_SIZE,
  });
  return addCaption(square, `${side}^{2} = ${side * side}`);
}

function drawPairs(): Drawing {
  const trace = [...generatePairs(MAX_HYPOTENUSE)];
  return drawTable(
    trace.map(({u, v, sides, isPrimitive}) => [
      `${u}, ${v}`,
      sides.join(', '),
      isPrimitive ? 'tak' : 'nie',
      isPrimitive ? Math.floor(MAX_HYPOTENUSE / sides[2]) : '–',
    ]),
    {
      headers: ['u, v', 'a, b, c', 'dobra?', 'ile trójek'],
      tones: row => (trace[row].isPrimitive ? 'success' : 'muted'),
    },
  );
}

export const squares = stackHorizontally(
  [
    drawSquare(3, () => 'accent'),
    drawSquare(4, () => 'info'),
    drawSquare(5, (row, column) =>
      row === 0 || column === 4 ? 'accent' : 'info',
    ),
  ],
  {align: 'end', gap: 14},
);

export const flowchart = drawFlowchart([
  {input: 'n'},
  'u ← 2',
  {
    while: 'u · u < n',
    do: [
      {
        for: 'v',
        from: 1,
        to: 'u − 1',
        do: [
          {
            if: 'dobra(u, v)',
            then: [
              'a ← u² − v²\nb ← 2 · u · v\nc ← u² + v²',
              {call: 'wypisz ka, kb, kc\ndla k ≤ n div c'},
            ],
          },
        ],
      },
      'u ← u + 1',
    ],
  },
]);

export const pairs = drawPairs();
