import {
  addLegend,
  addTitle,
  drawArray,
  drawSteps,
  drawTree,
  stackHorizontally,
  type Drawing,
  type Tone,
} from '@kit';
import {
  SAMPLE,
  countSymbols,
  findSplit,
  getCodeword,
  listSplits,
  sumCounts,
  type Split,
  type SymbolCount,
} from './algorithm';

interface CodeNode {
  count: number;
  symbol?: string;
  children?: CodeNode[];
}

const counts = countSymbols(SAMPLE);
const sampleSplits = listSplits(counts);

function getTone(index: number, {start, middle, end}: Split): Tone {
  if (index < start || index >= end) {
    return 'muted';
  }
  return index < middle ? 'primary' : 'warning';
}

export const splits = addLegend(
  drawSteps(
    sampleSplits.map((split, step) => {
      const leftSum = sumCounts(counts.slice(split.start, split.middle));
      const rightSum = sumCounts(counts.slice(split.middle, split.end));
      const completedSplits = sampleSplits.slice(0, step + 1);
      return {
        label: `sumy ${leftSum} i ${rightSum}`,
        drawing: drawArray(
          counts.map(({count}) => count),
          {
            indexes: counts.map(({symbol}) => symbol),
            indexSide: 'top',
            tones: index => getTone(index, split),
            notes: counts.map((_, index) =>
              getCodeword(index, completedSplits),
            ),
            gapsBefore: [split.middle],
            maxWidth: 150,
          },
        ),
      };
    }),
    {columns: 2},
  ),
  [
    {tone: 'primary', label: 'dopisujemy 0'},
    {tone: 'warning', label: 'dopisujemy 1'},
  ],
);

function joinNodes(left: CodeNode, right: CodeNode): CodeNode {
  return {count: left.count + right.count, children: [left, right]};
}

function buildFanoTree(group: SymbolCount[]): CodeNode {
  if (group.length === 1) {
    return group[0];
  }
  const middle = findSplit(group);
  return joinNodes(
    buildFanoTree(group.slice(0, middle)),
    buildFanoTree(group.slice(middle)),
  );
}

function buildHuffmanTree(forest: CodeNode[]): CodeNode {
  if (forest.length === 1) {
    return forest[0];
  }
  const [left, right, ...rest] = [...forest].sort((a, b) => a.count - b.count);
  return buildHuffmanTree([...rest, joinNodes(left, right)]);
}

function countBits({count, children}: CodeNode): number {
  return children ? count + countBits(children[0]) + countBits(children[1]) : 0;
}

function drawCodeTree(name: string, root: CodeNode): Drawing {
  const tree = drawTree<CodeNode>(root, {
    children: node => node.children ?? [],
    labels: node => node.symbol ?? node.count,
    shapes: node => (node.children ? 'circle' : 'box'),
    notes: node => !node.children && node.count,
    tones: node => node.symbol === counts[0].symbol && 'accent',
    maxWidth: 150,
    nodeSize: 26,
    levelGap: 18,
  });
  return addTitle(tree, `${name}\nliczba bitów: ${countBits(root)}`);
}

export const comparison = stackHorizontally(
  [
    drawCodeTree('Shannon-Fano', buildFanoTree(counts)),
    drawCodeTree('Huffman', buildHuffmanTree(counts)),
  ],
  {gap: 20, align: 'start'},
);
