import {
  addLegend,
  addTitle,
  drawGrid,
  drawTree,
  stackHorizontally,
  stackVertically,
  type Drawing,
  type Tone,
} from '@kit';
import {findOptimalBst} from './algorithm';

type RootSelector = (i: number, j: number) => number;

interface Subtree {
  key: number;
  /** The half-open range of the subtree's keys. */
  range: [start: number, end: number];
  level: number;
  left: Subtree | null;
  right: Subtree | null;
}

const FREQUENCIES = [7, 6, 1, 3, 8];
const KEY_COUNT = FREQUENCIES.length;

const {costs, roots} = findOptimalBst(FREQUENCIES);

function buildTree(
  selectRoot: RootSelector,
  i = 0,
  j = KEY_COUNT,
  level = 1,
): Subtree | null {
  if (i === j) {
    return null;
  }
  const key = selectRoot(i, j);
  return {
    key,
    range: [i, j],
    level,
    left: buildTree(selectRoot, i, key, level + 1),
    right: buildTree(selectRoot, key + 1, j, level + 1),
  };
}

function listNodes(tree: Subtree | null): Subtree[] {
  return tree ? [tree, ...listNodes(tree.left), ...listNodes(tree.right)] : [];
}

function selectMostFrequentKey(i: number, j: number): number {
  return FREQUENCIES.indexOf(Math.max(...FREQUENCIES.slice(i, j)), i);
}

const optimalTree = buildTree((i, j) => roots[i][j]);
const greedyTree = buildTree(selectMostFrequentKey);
const medianTree = buildTree((i, j) =>
  j - i === KEY_COUNT ? Math.floor(KEY_COUNT / 2) : roots[i][j],
);
const optimalRanges = listNodes(optimalTree).map(({range}) => range);

function drawRangeTable(table: number[][], title: string): Drawing {
  const rows = table
    .slice(0, KEY_COUNT)
    .map((row, i) => row.map((value, j) => (i < j ? value : null)).slice(1));
  const grid = drawGrid(rows, {
    rowHeaders: true,
    columnHeaders: 1,
    maxWidth: 154,
    cellHeight: 28,
    tones(i, column) {
      const j = column + 1;
      if (j <= i) {
        return {fill: 'none', stroke: 'none'};
      }
      const isUsed = optimalRanges.some(
        ([start, end]) => start === i && end === j,
      );
      return isUsed && 'success';
    },
  });
  return addTitle(grid, title);
}

export const tables = addLegend(
  stackHorizontally(
    [
      drawRangeTable(costs, 'koszt c[i][j]'),
      drawRangeTable(roots, 'korzeń r[i][j]'),
    ],
    {gap: 16},
  ),
  [{tone: 'success', label: 'poddrzewa drzewa optymalnego'}],
);

function drawTreeWithCost(
  tree: Subtree | null,
  title: string,
  tone: Tone,
): Drawing {
  const cost = listNodes(tree).reduce(
    (sum, {key, level}) => sum + FREQUENCIES[key] * level,
    0,
  );
  const drawing = drawTree(tree, {
    tones: () => tone,
    notes: FREQUENCIES.map(frequency => `×${frequency}`),
    maxWidth: 153,
    nodeSize: 26,
    levelGap: 14,
  });
  return addTitle(drawing, `${title}: ${cost}`);
}

export const trees = stackVertically(
  [
    drawTreeWithCost(medianTree, 'od środka', 'neutral'),
    stackHorizontally(
      [
        drawTreeWithCost(greedyTree, 'zachłanne', 'neutral'),
        drawTreeWithCost(optimalTree, 'optymalne', 'success'),
      ],
      {gap: 24, align: 'start'},
    ),
  ],
  {gap: 18},
);
