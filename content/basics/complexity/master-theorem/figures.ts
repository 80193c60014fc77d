import {
  addTitle,
  drawLabel,
  drawRect,
  drawTree,
  overlay,
  reserveSpace,
  stackVertically,
  type Drawing,
  type Tone,
} from '@kit';

const TREE_INPUT_SIZE = 4;
const TREE_CALL_COUNT = 3;
const BARS_INPUT_SIZE = 16;
const BARS_WIDTH = 300;
const BAR_SCALE = 3;
const BAR_HEIGHT = 14;
const ROW_HEIGHT = 18;

interface CallNode {
  label: number;
  children: CallNode[];
}

function buildCallTree(size: number, callCount: number): CallNode {
  const length = size > 1 ? callCount : 0;
  return {
    label: size,
    children: Array.from({length}, () => buildCallTree(size / 2, callCount)),
  };
}

/** A call's own cost equals its input size, which is the node's `label`. */
function sumLevelCosts(root: CallNode): number[] {
  const costs: number[] = [];
  let level = [root];
  while (level.length > 0) {
    costs.push(level.reduce((sum, node) => sum + node.label, 0));
    level = level.flatMap(node => node.children);
  }
  return costs;
}

function drawRecursionTree(): Drawing {
  const root = buildCallTree(TREE_INPUT_SIZE, TREE_CALL_COUNT);
  return drawTree(root, {
    levelNotes: sumLevelCosts(root).map((cost, depth) => {
      const nodeCount = TREE_CALL_COUNT ** depth;
      return `${nodeCount} · ${cost / nodeCount} = ${cost}`;
    }),
  });
}

function drawLevelBars(callCount: number, tone: Tone): Drawing {
  const costs = sumLevelCosts(buildCallTree(BARS_INPUT_SIZE, callCount));
  const totalCost = costs.reduce((sum, cost) => sum + cost);
  const bars = costs.map((cost, depth) => {
    const width = cost * BAR_SCALE;
    const x = (BARS_WIDTH - width) / 2;
    const box = {x, y: depth * ROW_HEIGHT, width, height: BAR_HEIGHT};
    return overlay(
      drawRect(box, {tone, radius: 0}),
      drawLabel(String(cost), box, 'right', {size: 12}),
    );
  });
  return addTitle(
    overlay(
      reserveSpace({x: 0, y: 0, width: BARS_WIDTH, height: BAR_HEIGHT}),
      bars,
    ),
    `a = ${callCount}, razem ${totalCost}`,
  );
}

export const recursionTree = drawRecursionTree();

export const levelCosts = stackVertically(
  [
    drawLevelBars(3, 'primary'),
    drawLevelBars(2, 'accent'),
    drawLevelBars(1, 'info'),
  ],
  {gap: 18},
);
