import {drawTree, formatCellValue, type Drawing, type Tone} from '@kit';

/** Leaves beyond `valueCount` are padding, and are drawn faded. */
export function drawSegmentTree(
  nodes: number[],
  valueCount: number,
  getTone: (v: number) => Tone | false,
): Drawing {
  const leafCount = nodes.length / 2;
  const isPadding = (v: number) => v >= leafCount + valueCount;
  return drawTree<number>(1, {
    children: v => (v < leafCount ? [2 * v, 2 * v + 1] : []),
    labels: v => `${formatCellValue(nodes[v])}\nt[${v}]`,
    shapes: 'box',
    tones: v => (isPadding(v) ? 'muted' : getTone(v)),
    notes: v =>
      v >= leafCount &&
      !isPadding(v) && {text: `a[${v - leafCount}]`, tone: 'muted'},
    levelGap: 16,
  });
}
