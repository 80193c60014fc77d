import {
  addLegend,
  drawArray,
  drawArrayRows,
  drawFlowchart,
  drawGrid,
  type Drawing,
} from '@kit';

/** Returns n mod d for d = 2, 3, ..., until trial division terminates. */
function traceRemainders(n: number): number[] {
  const trace: number[] = [];
  for (let divisor = 2; divisor * divisor <= n; divisor++) {
    trace.push(n % divisor);
    if (n % divisor === 0) {
      break;
    }
  }
  return trace;
}

function drawDivisorPairs(root: number): Drawing {
  const n = root * root;
  const divisors = Array.from({length: n}, (_, index) => index + 1).filter(
    divisor => n % divisor === 0,
  );
  const rootIndex = divisors.indexOf(root);
  return drawArray(divisors, {
    indexes: false,
    tones: index => index <= rootIndex && 'primary',
    arcs: divisors.slice(0, rootIndex).map((divisor, index) => ({
      from: index,
      to: divisors.indexOf(n / divisor),
      swap: true,
    })),
    ranges: [
      {
        from: 0,
        to: rootIndex,
        label: `najwyżej √${n} = ${root}`,
        tone: 'primary',
        side: 'bottom',
      },
    ],
  });
}

function drawRemainders(): Drawing {
  const compositeTrace = traceRemainders(91);
  const primeTrace = traceRemainders(97);
  const zeroIndex = compositeTrace.indexOf(0);
  return drawArrayRows([
    {
      label: 'd',
      values: primeTrace.map((_, index) => index + 2),
      tone: 'primary',
    },
    {
      label: '91 mod d',
      values: compositeTrace,
      tones: {[zeroIndex]: 'danger'},
      pointers: [{index: zeroIndex, label: 'złożona', tone: 'danger'}],
    },
    {
      label: '97 mod d',
      values: primeTrace,
      ranges: [
        {
          from: 0,
          to: primeTrace.length - 1,
          label: 'nie ma zera: pierwsza',
          tone: 'success',
          side: 'bottom',
        },
      ],
    },
  ]);
}

function drawCandidates(): Drawing {
  const offsets = [-1, 0, 1, 2, 3, 4];
  const rows = [1, 2, 3, 4, 5, 6].map(k =>
    offsets.map(offset => 6 * k + offset),
  );
  const grid = drawGrid(rows, {
    columnHeaders: ['6k − 1', '6k', '6k + 1', '6k + 2', '6k + 3', '6k + 4'],
    cellWidth: 48,
    cellHeight: 28,
    tones(row, column) {
      if (Math.abs(offsets[column]) !== 1) {
        return 'muted';
      }
      const isComposite = traceRemainders(rows[row][column]).includes(0);
      return isComposite ? {tone: 'danger', dashed: true} : 'success';
    },
  });
  return addLegend(grid, [
    {tone: 'success', label: 'pierwsza'},
    {tone: 'danger', dashed: true, label: 'złożony kandydat'},
    {tone: 'muted', label: 'pomijana'},
  ]);
}

export const divisorPairs = drawDivisorPairs(6);

export const flowchart = drawFlowchart([
  {input: 'n'},
  {if: 'n < 2', then: [{return: 'fałsz'}]},
  'd ← 2',
  {
    while: 'd · d ≤ n',
    do: [{if: 'n mod d = 0', then: [{return: 'fałsz'}]}, 'd ← d + 1'],
  },
  {return: 'prawda'},
]);

export const remainders = drawRemainders();

export const candidates = drawCandidates();
