import {
  addLegend,
  drawArrayRows,
  drawFlowchart,
  drawGrid,
  type Drawing,
} from '@kit';

const COLUMN_COUNT = 10;

function createRange(start: number, length: number): number[] {
  return Array.from({length}, (_, index) => start + index);
}

function drawPermutation(prime: number, base: number): Drawing {
  const residues = createRange(1, prime - 1);
  const products = residues.map(residue => base * residue);
  return drawArrayRows([
    {label: 'x', values: residues, tone: 'primary'},
    {label: `${base}x`, values: products},
    {
      label: `${base}x mod ${prime}`,
      values: products.map(product => product % prime),
      tone: 'primary',
    },
  ]);
}

function isLiar(base: number, n: number): boolean {
  return BigInt(base) ** BigInt(n - 1) % BigInt(n) === 1n;
}

function drawBases(n: number): Drawing {
  const rows = createRange(0, (n - 1) / COLUMN_COUNT).map(row =>
    createRange(row * COLUMN_COUNT + 1, COLUMN_COUNT),
  );
  const grid = drawGrid(rows, {
    tones: (row, column) =>
      isLiar(rows[row][column], n) && {tone: 'danger', solid: true},
  });
  return addLegend(grid, [
    {tone: 'danger', solid: true, label: 'kłamca: reszta 1'},
    {tone: 'neutral', label: 'świadek: inna reszta'},
  ]);
}

export const permutation = drawPermutation(7, 3);

export const flowchart = drawFlowchart(
  [
    {if: 'n < 4', then: [{return: 'n > 1'}]},
    {
      for: 'i',
      from: 1,
      to: 'k',
      do: [
        'a ← losowa od 2 do n − 2\nr ← potęga(a, n − 1, n)',
        {if: 'r ≠ 1', then: [{return: 'fałsz'}]},
      ],
    },
    {return: 'prawda'},
  ],
  {start: 'Fermat(n, k)'},
);

export const bases = drawBases(91);
