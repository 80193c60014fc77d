import {drawFlowchart, drawPlot, drawTable, type Drawing} from '@kit';

interface LoopProgram {
  source: string;
  shouldContinue: (x: number) => boolean;
  getNextValue: (x: number) => number;
}

const PROGRAMS: LoopProgram[] = [
  {
    source: 'dopóki x > 0\nx ← x − 1',
    shouldContinue: x => x > 0,
    getNextValue: x => x - 1,
  },
  {
    source: 'dopóki x < 3\nx ← x · x',
    shouldContinue: x => x < 3,
    getNextValue: x => x * x,
  },
  {
    source: 'dopóki x ≠ 0\nx ← x mod 2',
    shouldContinue: x => x !== 0,
    getNextValue: x => x % 2,
  },
  {
    source: 'dopóki x ≠ 1\nx ← 3 − x',
    shouldContinue: x => x !== 1,
    getNextValue: x => 3 - x,
  },
];

/** Decidable here because each of `PROGRAMS` reaches finitely many values. */
function checkHalting(program: LoopProgram, input: number): boolean {
  const visitedValues = new Set<number>();
  let x = input;
  while (program.shouldContinue(x)) {
    if (visitedValues.has(x)) {
      return false;
    }
    visitedValues.add(x);
    x = program.getNextValue(x);
  }
  return true;
}

function formatOutcome(isHalting: boolean): string {
  return isHalting ? 'stop' : 'pętla';
}

function drawDiagonalTable(): Drawing {
  const inputs = [...PROGRAMS.keys()];
  const programRows = PROGRAMS.map((program, index) => [
    `P_{${index}}: ${program.source}`,
    ...inputs.map(input => formatOutcome(checkHalting(program, input))),
  ]);
  const invertedDiagonal = PROGRAMS.map((program, index) =>
    formatOutcome(!checkHalting(program, index)),
  );
  return drawTable([...programRows, ['przekora', ...invertedDiagonal]], {
    headers: ['program', ...inputs.map(input => `x = ${input}`)],
    align: ['right', 'center', 'center', 'center', 'center'],
    tones: (row, column) =>
      row === PROGRAMS.length ? 'accent' : column === row + 1 && 'warning',
  });
}

function drawCollatzTrajectory(start: number): Drawing {
  const values = [start];
  let n = start;
  while (n !== 1) {
    n = n % 2 === 0 ? n / 2 : 3 * n + 1;
    values.push(n);
  }
  const maximum = Math.max(...values);
  return drawPlot(
    {
      x: {range: [0, 125], title: 'obrót pętli'},
      y: {range: [0, 10_000], title: 'wartość n'},
    },
    [
      {
        polyline: values.map((y, x) => ({x, y})),
        tone: 'primary',
        strokeWidth: 1.5,
      },
      {
        point: [values.indexOf(maximum), maximum],
        label: String(maximum),
        labelSide: 'right',
      },
      {
        point: [values.length - 1, 1],
        tone: 'success',
        label: 'stop',
        labelSide: 'top',
      },
    ],
  );
}

export const collatz = drawCollatzTrajectory(27);

export const flowchart = drawFlowchart(
  [{if: 'staje(P, P)', then: [{repeat: ['nic nie rób']}]}, {return: '0'}],
  {start: 'przekora(P)'},
);

export const diagonal = drawDiagonalTable();
