import {
  addCaption,
  addLegend,
  drawFlowchart,
  drawGrid,
  drawSteps,
  type Drawing,
} from '@kit';
import {
  buildSquare,
  encryptPair,
  normalizeText,
  splitPairs,
  type PairSubstitution,
} from './algorithm';

const KEY = 'TAJEMNICA';
const RULE_LABELS: Record<PairSubstitution['rule'], string> = {
  row: 'wiersz: w prawo',
  column: 'kolumna: w dół',
  rectangle: 'prostokąt',
};

const square = buildSquare(KEY);

export const keySquare = addLegend(
  drawGrid(square, {
    rowHeaders: true,
    columnHeaders: true,
    tones: (row, column) =>
      normalizeText(KEY).includes(square[row][column]) && 'accent',
  }),
  [
    {tone: 'accent', label: 'litery hasła'},
    {tone: 'neutral', label: 'reszta alfabetu'},
  ],
);

export const flowchart = drawFlowchart([
  {input: 'T, a, b, d'},
  '(w1, k1) ← położenie a\n(w2, k2) ← położenie b',
  {
    if: 'w1 = w2',
    then: ['k1 ← (k1 + d) mod 5\nk2 ← (k2 + d) mod 5'],
    else: [
      {
        if: 'k1 = k2',
        then: ['w1 ← (w1 + d) mod 5\nw2 ← (w2 + d) mod 5'],
        else: ['zamień k1 z k2'],
      },
    ],
  },
  {return: 'T[w1][k1], T[w2][k2]'},
]);

function createStep(pair: string): {label: string; drawing: Drawing} {
  const {rule, sources, targets} = encryptPair(square, pair);
  const result = targets.map(([row, column]) => square[row][column]).join('');
  const grid = drawGrid(square, {
    cellWidth: 28,
    cellHeight: 26,
    tones: (row, column) =>
      result.includes(square[row][column]) && {tone: 'success', solid: true},
    regions: sources.map(cell => ({from: cell, to: cell, tone: 'primary'})),
  });
  return {
    label: `${pair} → ${result}`,
    drawing: addCaption(grid, RULE_LABELS[rule]),
  };
}

export const encryption = addLegend(
  drawSteps([...splitPairs('LEKKA JAZDA')].map(createStep), {columns: 2}),
  [
    {tone: 'primary', label: 'para z tekstu (w ramkach)'},
    {tone: 'success', solid: true, label: 'wynik'},
  ],
);
