import {
  addLegend,
  drawArray,
  drawBarChart,
  drawFlowchart,
  drawTable,
  stackVertically,
  type CellTone,
  type Drawing,
  type Tone,
} from '@kit';
import {isFermatWitness, isMillerRabinWitness, listPowers} from './algorithm';

const COMPOSITES = [91, 341, 561, 1729];

// Each n - 1 is 16 times an odd number, so the sequences have equal lengths.
const TRIALS = [
  {n: 113, base: 16},
  {n: 113, base: 2},
  {n: 113, base: 3},
  {n: 209, base: 2},
  {n: 561, base: 2},
];

function getResidueTones(residues: number[], n: number): CellTone[] {
  const firstOneIndex = residues.indexOf(1);
  const decisiveIndex =
    firstOneIndex === -1 ? residues.length - 1 : Math.max(firstOneIndex - 1, 0);
  const hasPassed = [1, n - 1].includes(residues[decisiveIndex]);
  const tone: CellTone = hasPassed ? 'success' : {tone: 'danger', solid: true};
  return residues.map((_, index) => index === decisiveIndex && tone);
}

function drawSequences(): Drawing {
  const rows = TRIALS.map(({n, base}) => {
    const residues = listPowers(base, n).map(({residue}) => residue);
    return {
      values: [n, base, ...residues],
      tones: [null, null, ...getResidueTones(residues, n)],
    };
  });
  const table = drawTable(
    rows.map(({values}) => values),
    {
      headers: ['n', 'a', 'a^{d}', 'a^{2d}', 'a^{4d}', 'a^{8d}', 'a^{16d}'],
      font: ['semibold', 'semibold'],
      tones: (row, column) => rows[row].tones[column],
    },
  );
  return addLegend(table, [
    {tone: 'success', label: 'próba zaliczona'},
    {tone: 'danger', solid: true, label: 'dowód złożoności'},
  ]);
}

function drawTrace(base: number, n: number): Drawing {
  const powers = listPowers(base, n);
  const residues = powers.map(({residue}) => residue);
  const rootIndex = residues.indexOf(1) - 1;
  return drawArray(residues, {
    cellWidth: 60,
    indexes: powers.map(({exponent}) => `${base}^{${exponent}}`),
    indexSide: 'bottom',
    tones: {[rootIndex]: 'danger'},
    arcs: powers
      .slice(1)
      .map((_, index) => ({from: index, to: index + 1, label: 'x²'})),
    pointers: [
      {index: rootIndex, label: `ani 1, ani ${n - 1}`, tone: 'danger'},
    ],
  });
}

function drawLiarShares(
  title: string,
  isWitness: (base: number, n: number) => boolean,
  tone: Tone,
): Drawing {
  const bars = COMPOSITES.map(n => {
    const bases = Array.from({length: n - 1}, (_, index) => index + 1);
    const liarCount = bases.filter(base => !isWitness(base, n)).length;
    return {label: `n = ${n}`, value: (100 * liarCount) / bases.length, tone};
  });
  return drawBarChart(bars, {
    horizontal: true,
    title,
    max: 100,
    format: percentage => `${Math.round(percentage)}%`,
  });
}

export const sequences = drawSequences();

export const flowchart = drawFlowchart(
  [
    'd ← n − 1\ns ← 0',
    {while: 'd mod 2 = 0', do: ['d ← d div 2\ns ← s + 1']},
    'x ← potęga(a, d, n)',
    {if: 'x = 1', then: [{return: 'fałsz'}]},
    'i ← 1',
    {
      while: 'i ≤ s',
      do: [
        {if: 'x = n − 1', then: [{return: 'fałsz'}]},
        'x ← x · x mod n\ni ← i + 1',
      ],
    },
    {return: 'prawda'},
  ],
  {start: 'świadek(a, n)'},
);

export const trace = drawTrace(2, 561);

export const liarShares = stackVertically(
  [
    drawLiarShares('test Fermata', isFermatWitness, 'info'),
    drawLiarShares('test Millera-Rabina', isMillerRabinWitness, 'primary'),
  ],
  {align: 'start', gap: 16},
);
