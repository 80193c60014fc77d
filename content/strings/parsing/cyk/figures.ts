import {
  addLegend,
  addTitle,
  drawGrid,
  drawTree,
  stackVertically,
  type TreeData,
} from '@kit';
import {SAMPLE_RULES, fillTable, type ParseTree} from './algorithm';

const WORD = 'crprpr';
const SENTENCE = ['obserwuję', 'sąsiada', 'z', 'lornetką', 'na', 'balkonie'];
const SHORT_SENTENCE_LENGTH = 4;
const READINGS = ['lornetkę ma sąsiad', 'lornetkę ma obserwator'];

const cells = fillTable(SAMPLE_RULES, WORD);
const [root] = cells[WORD.length][0];

function createSentenceTree({
  symbol,
  start,
  length,
  children,
}: ParseTree): TreeData {
  return {
    label: symbol,
    tone: symbol === 'W' ? 'warning' : 'neutral',
    children:
      length === 1
        ? [{label: SENTENCE[start], shape: 'text'}]
        : children.map(createSentenceTree),
  };
}

function createRuleTree({
  symbol,
  start,
  length,
  children,
}: ParseTree): TreeData {
  const body =
    length === 1 ? WORD[start] : children.map(child => child.symbol).join('');
  return {
    label: `${symbol} → ${body}\nT[${length}, ${start}]`,
    shape: 'box',
    tone: length === 1 ? 'neutral' : 'primary',
    children: children.map(createRuleTree),
  };
}

function formatCell(trees: ParseTree[] | undefined): string | null {
  if (trees === undefined) {
    return null;
  }
  return [...new Set(trees.map(({symbol}) => symbol))].join(', ') || '∅';
}

function isInCell(
  {length, start}: ParseTree,
  row: number,
  column: number,
): boolean {
  return length === row + 1 && start === column;
}

export const ambiguity = stackVertically(
  cells[SHORT_SENTENCE_LENGTH][0].map((tree, index) =>
    addTitle(
      drawTree(createSentenceTree(tree), {nodeSize: 26, levelGap: 14}),
      READINGS[index],
    ),
  ),
  {gap: 20},
);

export const table = addLegend(
  drawGrid(
    cells
      .slice(1)
      .map(row => Array.from(WORD, (_, start) => formatCell(row[start]))),
    {
      rowHeaders: 1,
      columnHeaders: Array.from(
        WORD,
        (terminal, start) => `${start}: ${terminal}`,
      ),
      rowTitle: 'długość d',
      columnTitle: 'początek i',
      cellWidth: 44,
      cellHeight: 34,
      tones(row, column) {
        const trees = cells[row + 1][column];
        if (trees === undefined) {
          return {fill: 'none', stroke: 'none'};
        }
        if (isInCell(root, row, column)) {
          return 'success';
        }
        if (root.children.some(child => isInCell(child, row, column))) {
          return 'warning';
        }
        return trees.length === 0 && 'muted';
      },
    },
  ),
  [
    {tone: 'success', label: 'całe słowo'},
    {tone: 'warning', label: 'jego części dla k = 1'},
  ],
);

export const parseTree = drawTree(createRuleTree(root), {levelGap: 18});
