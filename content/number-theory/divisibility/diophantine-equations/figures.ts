import {drawArrayRows, drawFlowchart, drawPlane, type Drawing} from '@kit';

const EQUATION = {a: 14, b: 10, c: 206};

interface Solution {
  t: number;
  x: number;
  y: number;
}

function extendedEuclid(
  a: number,
  b: number,
): [gcd: number, u: number, v: number] {
  if (b === 0) {
    return [a, 1, 0];
  }
  const [gcd, u, v] = extendedEuclid(b, a % b);
  return [gcd, v, u - Math.floor(a / b) * v];
}

/** Returns the non-negative solutions and `margin` more on each side. */
function listSolutions(margin: number): Solution[] {
  const {a, b, c} = EQUATION;
  const [gcd, u, v] = extendedEuclid(a, b);
  const firstT = Math.ceil((-u * c) / b) - margin;
  const lastT = Math.floor((v * c) / a) + margin;
  return Array.from({length: lastT - firstT + 1}, (_, index) => {
    const t = firstT + index;
    return {t, x: (u * c + b * t) / gcd, y: (v * c - a * t) / gcd};
  });
}

function drawSolutionLine(): Drawing {
  const points = listSolutions(0);
  const [first, second] = points;
  const corner = {x: second.x, y: first.y};
  const {a, b, c} = EQUATION;
  return drawPlane({x: [0, 20], y: [0, 22], maxHeight: 350}, [
    {line: [first, second], tone: 'primary'},
    {
      text: `${a}x + ${b}y = ${c}`,
      at: [2, 20],
      anchor: 'left',
      tone: 'primary',
    },
    {vector: [first, corner], tone: 'accent', label: `+${second.x - first.x}`},
    {vector: [corner, second], tone: 'accent', label: `−${first.y - second.y}`},
    {points, labels: points.map(({x, y}) => `(${x}, ${y})`), tone: 'success'},
  ]);
}

function drawSolutionRows(): Drawing {
  const columns = listSolutions(2);
  const isNonNegative = columns.map(({x, y}) => x >= 0 && y >= 0);
  const getTones = (variable: 'x' | 'y') =>
    columns.map((solution, index) =>
      solution[variable] < 0 ? 'danger' : isNonNegative[index] && 'success',
    );
  return drawArrayRows(
    [
      {label: 't', values: columns.map(({t}) => t)},
      {label: 'x', values: columns.map(({x}) => x), tones: getTones('x')},
      {
        label: 'y',
        values: columns.map(({y}) => y),
        tones: getTones('y'),
        ranges: [
          {
            from: isNonNegative.indexOf(true),
            to: isNonNegative.lastIndexOf(true),
            label: 'możliwe zakupy',
            tone: 'success',
            side: 'bottom',
          },
        ],
      },
    ],
    {cellWidth: 40},
  );
}

export const line = drawSolutionLine();

export const flowchart = drawFlowchart([
  {input: 'a, b, c'},
  {call: '(d, u, v) ← Euklides(a, b)'},
  {if: 'c mod d ≠ 0', then: [{output: 'BRAK'}, {stop: true}]},
  'A ← a div d\nB ← b div d\nx ← (u · (c div d)) mod B\ny ← (c − a · x) div b\nk ← 0',
  {if: 'y ≥ 0', then: ['k ← y div A + 1']},
  {output: 'x, y, k'},
]);

export const solutions = drawSolutionRows();
