import {
  drawFlowchart,
  drawTable,
  drawTree,
  formatBits,
  type Drawing,
  type TreeData,
} from '@kit';

const WEIGHTS = [2, 3, 5];

function formatSubset(subset: number[]): string {
  return subset.length === 0 ? '∅' : `{${subset.join(', ')}}`;
}

function drawMasks(): Drawing {
  const rows = Array.from({length: 2 ** WEIGHTS.length}, (_, mask) => {
    const subset = WEIGHTS.filter((_weight, i) => (mask & (1 << i)) !== 0);
    const total = subset.reduce((sum, weight) => sum + weight, 0);
    const bits = formatBits(mask, WEIGHTS.length);
    return [mask, ...bits, formatSubset(subset), `${total} kg`];
  });
  return drawTable(rows, {
    headers: ['maska', ...WEIGHTS.toReversed().map(String), 'podzbiór', 'suma'],
    align: 'center',
    // Bits are strings, so the numeric mask 1 is not highlighted.
    tones: (row, column) => rows[row][column] === '1' && 'primary',
  });
}

function buildDecisionTree(index: number, subset: number[]): TreeData {
  const label = formatSubset(subset);
  const id = `${index}:${label}`;
  if (index === WEIGHTS.length) {
    return {id, label, tone: 'success'};
  }
  const weight = WEIGHTS[index];
  return {
    id,
    label,
    children: [
      buildDecisionTree(index + 1, subset),
      {
        ...buildDecisionTree(index + 1, [...subset, weight]),
        edge: {tone: 'primary', label: `+${weight}`},
      },
    ],
  };
}

export const flowchart = drawFlowchart([
  {input: 'n, a'},
  {
    for: 'm',
    from: 0,
    to: '2^{n} − 1',
    do: [
      'S ← ∅\ni ← 0',
      {
        while: 'i < n',
        do: [{if: '(m and 2^{i}) ≠ 0', then: ['dodaj a[i] do S']}, 'i ← i + 1'],
      },
      {output: 'S'},
    ],
  },
]);

export const masks = drawMasks();

export const decisionTree = drawTree(buildDecisionTree(0, []), {
  direction: 'right',
  shapes: 'box',
});
