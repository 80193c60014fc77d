import {
  addCaption,
  addTitle,
  addLegend,
  drawBeforeAfter,
  drawCircle,
  drawFlowchart,
  drawGrid,
  overlay,
  wrapDrawings,
  type Drawing,
  type Tone,
} from '@kit';

const N = 6;
const HIGHLIGHTED_PART = 3;
const CONJUGATED_PARTS = [4, 2];
const LABEL_MAX_WIDTH = 120;

function listPartitions(total: number, maxPart = total): number[][] {
  if (total === 0) {
    return [[]];
  }
  const partitions: number[][] = [];
  for (let part = Math.min(total, maxPart); part >= 1; part--) {
    for (const rest of listPartitions(total - part, part)) {
      partitions.push([part, ...rest]);
    }
  }
  return partitions;
}

function conjugatePartition(parts: number[]): number[] {
  return Array.from(
    {length: parts[0]},
    (_, column) => parts.filter(part => part > column).length,
  );
}

/** Row `k` holds the counts of partitions into parts of at most `k`. */
function computeCountRows(n: number): number[][] {
  const ways = [1, ...new Array<number>(n).fill(0)];
  const rows = [[...ways]];
  for (let part = 1; part <= n; part++) {
    for (let total = part; total <= n; total++) {
      ways[total] += ways[total - part];
    }
    rows.push([...ways]);
  }
  return rows;
}

function drawFerrersDiagram(
  parts: number[],
  spacing: number,
  getTone: (row: number, column: number) => Tone,
): Drawing {
  return overlay(
    parts.flatMap((part, row) =>
      Array.from({length: part}, (_, column) =>
        drawCircle({x: column * spacing, y: row * spacing}, spacing * 0.35, {
          tone: getTone(row, column),
          solid: true,
        }),
      ),
    ),
  );
}

function drawCountTable(): Drawing {
  const k = HIGHLIGHTED_PART;
  const grid = drawGrid(computeCountRows(N), {
    rowHeaders: true,
    columnHeaders: true,
    rowTitle: 'składniki do k',
    columnTitle: 'suma s',
    tones: {
      [`${k - 1},${N}`]: 'accent',
      [`${k},${N - k}`]: 'warning',
      [`${k},${N}`]: {tone: 'primary', solid: true},
      [`${N},${N}`]: 'success',
    },
  });
  return addLegend(grid, [
    {label: 'bez trójki', tone: 'accent'},
    {label: 'z trójką', tone: 'warning'},
    {label: 'razem', tone: 'primary', solid: true},
    {label: `p(${N})`, tone: 'success'},
  ]);
}

function drawConjugation(): Drawing {
  const columns = conjugatePartition(CONJUGATED_PARTS);
  const before = drawFerrersDiagram(CONJUGATED_PARTS, 22, row =>
    row === 0 ? 'primary' : 'warning',
  );
  const after = drawFerrersDiagram(columns, 22, (_, column) =>
    column === 0 ? 'primary' : 'warning',
  );
  return drawBeforeAfter(
    addCaption(before, CONJUGATED_PARTS.join(' + ')),
    addCaption(after, columns.join(' + '), {maxWidth: LABEL_MAX_WIDTH}),
    {label: 'sprzężenie'},
  );
}

export const diagrams = wrapDrawings(
  listPartitions(N).map(parts =>
    addTitle(
      drawFerrersDiagram(parts, 11, () => 'primary'),
      parts.join('+'),
      {maxWidth: LABEL_MAX_WIDTH},
    ),
  ),
  {gap: 32, rowGap: 18, align: 'start'},
);

export const flowchart = drawFlowchart([
  {input: 'n'},
  'w[0..n] ← same zera\nw[0] ← 1\nk ← 1',
  {
    while: 'k ≤ n',
    do: [
      's ← k',
      {while: 's ≤ n', do: ['w[s] ← w[s] + w[s − k]\ns ← s + 1']},
      'k ← k + 1',
    ],
  },
  {output: 'w[n]'},
]);

export const table = drawCountTable();

export const conjugate = drawConjugation();
