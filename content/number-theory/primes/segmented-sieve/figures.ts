import {addLegend, drawArray, drawFlowchart, type Drawing} from '@kit';

const LEFT = 100;
const RIGHT = 129;
const BASE_PRIMES = [2, 3, 5, 7, 11];
const COLUMN_COUNT = 10;

const values = Array.from(
  {length: RIGHT - LEFT + 1},
  (_, index) => LEFT + index,
);

function findMarkedIndexes(p: number): number[] {
  const indexes: number[] = [];
  const start = Math.max(p * p, Math.ceil(LEFT / p) * p);
  for (let multiple = start; multiple <= RIGHT; multiple += p) {
    indexes.push(multiple - LEFT);
  }
  return indexes;
}

function drawOffsets(p: number): Drawing {
  const markedIndexes = findMarkedIndexes(p);
  return drawArray(values, {
    columns: COLUMN_COUNT,
    tones: index => markedIndexes.includes(index) && 'danger',
    pointers: markedIndexes.map((index, step) => ({
      index,
      label: step === 0 ? `początek: ${values[index] / p} · ${p}` : `+${p}`,
      tone: 'danger',
    })),
  });
}

function drawResult(): Drawing {
  const firstMarkingPrimes = values.map((_, index) =>
    BASE_PRIMES.find(p => findMarkedIndexes(p).includes(index)),
  );
  const segment = drawArray(values, {
    columns: COLUMN_COUNT,
    indexes: false,
    tones: firstMarkingPrimes.map(p => (p === undefined ? 'success' : 'muted')),
    notes: firstMarkingPrimes.map(p => (p === undefined ? '' : String(p))),
  });
  return addLegend(segment, [
    {tone: 'success', label: 'pierwsza'},
    {tone: 'muted', label: 'wykreślona'},
  ]);
}

export const flowchart = drawFlowchart([
  {input: 'ℓ, r, P'},
  't[0..r − ℓ] ← prawda\nj ← 0',
  {
    while: 'j < długość P',
    do: [
      'p ← P[j]\nj ← j + 1\nm ← ((ℓ + p − 1) div p) · p\nm ← max(m, p · p)',
      {while: 'm ≤ r', do: ['t[m − ℓ] ← fałsz\nm ← m + p']},
    ],
  },
  {output: 'liczby niewykreślone'},
]);

export const offsets = drawOffsets(7);

export const result = drawResult();
