import {
  addLegend,
  drawBeforeAfter,
  drawForest,
  type Drawing,
  type Tone,
} from '@kit';
import {
  MODULUS,
  createPriorityGenerator,
  insertKey,
  removeKey,
  splitTree,
  type Treap,
} from './algorithm';

function drawTreaps(roots: Treap[], tones: Record<number, Tone> = {}): Drawing {
  return drawForest(
    roots.filter(root => root !== null),
    {
      tones,
      nodeSize: 28,
      levelGap: 16,
      notes: ({priority}) => ({
        text: `${Math.floor((100 * priority) / MODULUS)}%`,
        tone: 'accent',
      }),
    },
  );
}

function highlightSpine(
  node: Treap,
  side: 'left' | 'right',
  tone: Tone,
): Record<number, Tone> {
  return node
    ? {[node.key]: tone, ...highlightSpine(node[side], side, tone)}
    : {};
}

const generatePriority = createPriorityGenerator();
const initial = [10, 20, 30, 40, 50, 60, 70].reduce<Treap>(
  (root, key) => insertKey(root, key, generatePriority()),
  null,
);
const extended = insertKey(initial, 35, generatePriority())!;
const searchPath = {50: 'primary', 30: 'primary', 40: 'primary'} as const;
const spines = {
  ...highlightSpine(extended.left, 'right', 'primary'),
  ...highlightSpine(extended.right, 'left', 'warning'),
};

export const twoOrders = drawTreaps([initial]);

export const insertion = addLegend(
  drawBeforeAfter(
    drawTreaps(splitTree(initial, 35), searchPath),
    drawTreaps([extended], {...searchPath, 35: 'success'}),
    {label: 'scalamy z węzłem 35', direction: 'vertical'},
  ),
  [
    {tone: 'primary', symbol: 'circle', label: 'ścieżka podziału'},
    {tone: 'success', symbol: 'circle', label: 'nowy węzeł'},
  ],
);

export const removal = addLegend(
  drawBeforeAfter(
    drawTreaps([extended.left, extended.right], spines),
    drawTreaps([removeKey(extended, 50)], spines),
    {label: 'scalamy', direction: 'vertical'},
  ),
  [
    {tone: 'primary', symbol: 'circle', label: 'brzeg lewej części'},
    {tone: 'warning', symbol: 'circle', label: 'brzeg prawej części'},
  ],
);
