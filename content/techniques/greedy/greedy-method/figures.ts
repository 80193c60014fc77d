import {
  addCaption,
  addLegend,
  addTitle,
  drawArrayRows,
  drawFlowchart,
  drawHeap,
  drawTimeline,
  stackHorizontally,
  stackVertically,
  type ArrayRow,
  type Drawing,
  type TimelineInterval,
  type Tone,
} from '@kit';

const DURATIONS = [7, 2, 5, 1, 3];
/** A perfect binary tree in level order. */
const TREE = [5, 7, 3, 2, 4, 20, 1];

function sumCompletionTimes(durations: readonly number[]): number {
  let time = 0;
  let sum = 0;
  for (const duration of durations) {
    time += duration;
    sum += time;
  }
  return sum;
}

function drawQueue(title: string, durations: readonly number[]): Drawing {
  const intervals: TimelineInterval[] = [];
  let start = 0;
  for (const [row, duration] of durations.entries()) {
    if (start > 0) {
      intervals.push({
        start: 0,
        end: start,
        row,
        tone: 'warning',
        dashed: true,
      });
    }
    const end = start + duration;
    intervals.push({start, end, row, tone: 'primary', label: `${duration}`});
    start = end;
  }
  return addTitle(
    drawTimeline(intervals, {ticks: 'endpoints'}),
    `${title}: S = ${sumCompletionTimes(durations)}`,
  );
}

function createExchangeRows(): ArrayRow[] {
  const durations = [...DURATIONS];
  const rows: ArrayRow[] = [];
  for (let i = 0; i < durations.length; i++) {
    const k = durations.indexOf(Math.min(...durations.slice(i)), i);
    if (k === i) {
      continue;
    }
    rows.push({
      label: `S = ${sumCompletionTimes(durations)}`,
      values: [...durations],
      tones: index =>
        index < i ? 'success' : (index === i || index === k) && 'primary',
      arcs: [{from: i, to: k, swap: true, tone: 'primary'}],
    });
    [durations[i], durations[k]] = [durations[k], durations[i]];
  }
  rows.push({
    label: `S = ${sumCompletionTimes(durations)}`,
    values: durations,
    tones: () => 'success',
  });
  return rows;
}

function getMaximumPathSum(node: number): number {
  if (node >= TREE.length) {
    return 0;
  }
  const leftSum = getMaximumPathSum(2 * node + 1);
  const rightSum = getMaximumPathSum(2 * node + 2);
  return TREE[node] + Math.max(leftSum, rightSum);
}

/** Descends from the root, always to the child with the higher score. */
function findPath(getScore: (node: number) => number): number[] {
  const path = [0];
  let left = 1;
  while (left < TREE.length) {
    const child = getScore(left) >= getScore(left + 1) ? left : left + 1;
    path.push(child);
    left = 2 * child + 1;
  }
  return path;
}

function drawTreePath(caption: string, path: number[], tone: Tone): Drawing {
  const sum = path.reduce((total, node) => total + TREE[node], 0);
  return addCaption(
    drawHeap(TREE, {
      maxWidth: 150,
      tones: node => path.includes(node) && tone,
      edges: node => path.includes(node) && tone,
    }),
    `${caption}: ${sum}`,
  );
}

export const queues = addLegend(
  stackVertically([
    drawQueue('kolejność pierwotna', DURATIONS),
    drawQueue(
      'od najkrótszego',
      DURATIONS.toSorted((a, b) => a - b),
    ),
  ]),
  [
    {tone: 'warning', dashed: true, label: 'czekanie'},
    {tone: 'primary', label: 'wydruk (w minutach)'},
  ],
);

export const flowchart = drawFlowchart([
  {input: 'K'},
  'R ← ∅',
  {
    while: 'K ≠ ∅',
    do: [
      'x ← najlepszy z K\nusuń x z K',
      {if: 'x pasuje do R', then: ['dodaj x do R']},
    ],
  },
  {output: 'R'},
]);

export const exchanges = addLegend(drawArrayRows(createExchangeRows()), [
  {tone: 'primary', label: 'wymieniana para'},
  {tone: 'success', label: 'zgodne z regułą'},
]);

export const counterexample = stackHorizontally(
  [
    drawTreePath(
      'zachłannie',
      findPath(node => TREE[node]),
      'danger',
    ),
    drawTreePath('optymalnie', findPath(getMaximumPathSum), 'success'),
  ],
  {gap: 22},
);
