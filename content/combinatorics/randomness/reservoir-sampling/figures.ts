import {
  addLegend,
  drawArrayRows,
  drawFlowchart,
  drawTable,
  type ArrayRow,
  type CellTone,
} from '@kit';

const STREAM = [12, 45, 7, 33, 90, 21, 58, 16];
const CAPACITY = 3;
const SEED = 2026;
const MULTIPLIER = 48271;
const MODULUS = 2147483647;

interface Decision {
  item: number;
  seenCount: number;
  index: number;
  /** The reservoir after the decision. */
  sample: number[];
}

function* sampleStream(): Generator<Decision> {
  const sample = STREAM.slice(0, CAPACITY);
  let state = SEED;
  for (let seenCount = CAPACITY + 1; seenCount <= STREAM.length; seenCount++) {
    const limit = MODULUS - 1 - ((MODULUS - 1) % seenCount);
    do {
      state = (state * MULTIPLIER) % MODULUS;
    } while (state > limit);
    const index = (state - 1) % seenCount;
    const item = STREAM[seenCount - 1];
    if (index < CAPACITY) {
      sample[index] = item;
    }
    yield {item, seenCount, index, sample: [...sample]};
  }
}

function getCellTone(column: number, chosenIndex: number): CellTone {
  const isChosen = column === chosenIndex;
  if (column < CAPACITY) {
    return isChosen && 'success';
  }
  return isChosen
    ? {tone: 'danger', dashed: true}
    : {tone: 'muted', stroke: 'line', dashed: true};
}

function createDecisionRow({
  item,
  seenCount,
  index,
  sample,
}: Decision): ArrayRow {
  return {
    label: `t = ${seenCount}`,
    values: Array.from({length: seenCount}, (_, column) =>
      column === index ? item : (sample[column] ?? null),
    ),
    tones: column => getCellTone(column, index),
    indexes: seenCount === STREAM.length,
    indexSide: 'bottom',
  };
}

function formatProbability(numerator: number, denominator: number): string {
  return numerator === denominator ? '1' : `${numerator}/${denominator}`;
}

function createProbabilityRow(seenCount: number): string[] {
  // No item is evicted before the reservoir is full.
  const candidateCount = Math.max(seenCount, CAPACITY);
  return [
    String(seenCount),
    formatProbability(CAPACITY, candidateCount),
    formatProbability(candidateCount, STREAM.length),
    formatProbability(CAPACITY, STREAM.length),
  ];
}

export const flowchart = drawFlowchart([
  {input: 'k'},
  't ← 0',
  {
    while: 'są dane w S',
    do: [
      {input: 'x'},
      't ← t + 1',
      {
        if: 't ≤ k',
        then: ['r[t − 1] ← x'],
        else: ['j ← losuj(t)', {if: 'j < k', then: ['r[j] ← x']}],
      },
    ],
  },
  {output: 'r'},
]);

export const trace = addLegend(
  drawArrayRows([
    {
      label: `t = ${CAPACITY}`,
      values: STREAM.slice(0, CAPACITY),
      ranges: [{from: 0, to: CAPACITY - 1, label: 'rezerwuar'}],
    },
    ...Array.from(sampleStream(), createDecisionRow),
  ]),
  [
    {tone: 'success', label: 'nowy wchodzi'},
    {tone: 'danger', dashed: true, label: 'nowy przepada'},
  ],
);

export const probabilities = drawTable(
  STREAM.map((_, index) => createProbabilityRow(index + 1)),
  {
    headers: ['numer t', 'wejdzie', 'dotrwa', 'iloczyn'],
    align: 'center',
    tones: (_, column) => column === 3 && 'success',
  },
);
