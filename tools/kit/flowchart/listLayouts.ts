import {ORIGIN} from '../core';
import {
  drawFlowchartBlock,
  getBlockFont,
  getSideOffset,
  measureBlock,
  type FlowchartBlockType,
} from './blocks';
import {listDecisionLayouts} from './decisions';
import {
  appendFragment,
  createEmptyFragment,
  createFragment,
  type Fragment,
} from './fragment';
import {listWrappings} from './lineBreaks';
import {layOutEndlessLoop, layOutRepeatLoop, listWhileLayouts} from './loops';
import {canFallThrough, type FlowNode} from './statements';

/** Bounds the work, because a decision combines every pair of its branches' layouts. */
const MAX_LAYOUT_COUNT = 16;

function getCost(fragment: Fragment): number {
  return fragment.bottom + fragment.penalty;
}

function getWidth(fragment: Fragment): number {
  return fragment.right - fragment.left;
}

/** Keeps a costlier layout only if it is more than `tolerance` narrower on one side. */
function getParetoFront(
  cheapestFirst: readonly Fragment[],
  tolerance: number,
): Fragment[] {
  const front: Fragment[] = [];
  for (const candidate of cheapestFirst) {
    const isDominated = front.some(
      ({left, right}) =>
        left >= candidate.left - tolerance &&
        right <= candidate.right + tolerance,
    );
    if (!isDominated) {
      front.push(candidate);
    }
  }
  return front;
}

/** Keeps a few diverse layouts that fit in `maxWidth`, cheapest first, and always the narrowest one. */
function pruneLayouts(
  layouts: readonly Fragment[],
  maxWidth: number,
): Fragment[] {
  if (layouts.length === 0) {
    return [];
  }
  const fullFront = getParetoFront(
    [...layouts].sort(
      (first, second) =>
        getCost(first) - getCost(second) || getWidth(first) - getWidth(second),
    ),
    0,
  );
  const narrowest = fullFront.reduce((best, layout) =>
    getWidth(layout) < getWidth(best) ? layout : best,
  );
  const fitting = fullFront.filter(layout => getWidth(layout) <= maxWidth);
  let front = fitting;
  for (let tolerance = 2; front.length > MAX_LAYOUT_COUNT; tolerance += 2) {
    front = getParetoFront(fitting, tolerance);
  }
  return [...new Set([...front, narrowest])];
}

function listBlockLayouts(type: FlowchartBlockType, text: string): Fragment[] {
  return listWrappings(text, getBlockFont(type)).map(({lines, penalty}) => {
    const size = measureBlock(type, lines);
    const block = createFragment({
      left: -size.width / 2,
      right: size.width / 2,
      bottom: size.height,
      penalty,
      entryY: 0,
      draw: () => drawFlowchartBlock(type, lines.join('\n')),
    });
    if (type === 'decision') {
      return block;
    }
    return {
      ...block,
      sideEntry: {x: getSideOffset(type, size), y: size.height / 2},
      exits: [[{x: 0, y: size.height}]],
    };
  });
}

function combineLayouts(
  firstLayouts: readonly Fragment[],
  secondLayouts: readonly Fragment[],
  combine: (first: Fragment, second: Fragment) => Fragment | Fragment[],
): Fragment[] {
  return firstLayouts.flatMap(first =>
    secondLayouts.flatMap(second => combine(first, second)),
  );
}

function listIfLayouts(
  node: Extract<FlowNode, {type: 'if'}>,
  rest: readonly FlowNode[],
  maxWidth: number,
): Fragment[] {
  const diamonds = listBlockLayouts('decision', node.condition);
  const listDecisions = (
    yesLayouts: Fragment[],
    noLayouts: Fragment[],
  ): Fragment[] =>
    pruneLayouts(
      combineLayouts(yesLayouts, noLayouts, (yes, no) =>
        diamonds.flatMap(diamond => listDecisionLayouts(diamond, yes, no)),
      ),
      maxWidth,
    );
  const yesContinues = canFallThrough(node.yes);
  if (yesContinues && canFallThrough(node.no)) {
    const decisions = listDecisions(
      listLayouts(node.yes, maxWidth),
      listLayouts(node.no, maxWidth),
    );
    return combineLayouts(
      decisions,
      listLayouts(rest, maxWidth),
      appendFragment,
    );
  }
  // Only one branch reaches `rest`. They can stand beside the other branch, or below it.
  const yes = listLayouts(
    yesContinues ? [...node.yes, ...rest] : node.yes,
    maxWidth,
  );
  const no = listLayouts(
    yesContinues ? node.no : [...node.no, ...rest],
    maxWidth,
  );
  const empty = [createEmptyFragment()];
  const guards = yesContinues
    ? listDecisions(empty, no)
    : listDecisions(yes, empty);
  return [
    ...listDecisions(yes, no),
    ...combineLayouts(guards, yesContinues ? yes : no, appendFragment),
  ];
}

function listCandidates(
  [node, ...rest]: readonly FlowNode[],
  maxWidth: number,
): Fragment[] {
  const appendRest = (layouts: Fragment[]): Fragment[] =>
    combineLayouts(layouts, listLayouts(rest, maxWidth), appendFragment);
  switch (node.type) {
    case 'block':
      return appendRest(listBlockLayouts(node.blockType, node.text));
    case 'stop':
      return listBlockLayouts('terminal', 'STOP').map(block => ({
        ...block,
        exits: [],
      }));
    case 'break':
      return [createFragment({breaks: [[ORIGIN]]})];
    case 'if':
      return listIfLayouts(node, rest, maxWidth);
    case 'while': {
      const diamonds = listBlockLayouts('decision', node.condition);
      return combineLayouts(
        listLayouts(node.body, maxWidth),
        listLayouts(rest, maxWidth),
        (body, next) =>
          diamonds.flatMap(diamond => listWhileLayouts(diamond, body, next)),
      );
    }
    case 'repeat': {
      const bodies = listLayouts(node.body, maxWidth);
      return appendRest(
        node.condition === undefined
          ? bodies.map(layOutEndlessLoop)
          : combineLayouts(
              bodies,
              listBlockLayouts('decision', node.condition),
              layOutRepeatLoop,
            ),
      );
    }
  }
}

/**
 * Lists the useful layouts of `nodes`, cheapest first. A narrow but tall layout
 * stays listed, because the enclosing statements may need the width.
 */
export function listLayouts(
  nodes: readonly FlowNode[],
  maxWidth: number,
): Fragment[] {
  return nodes.length === 0
    ? [createEmptyFragment()]
    : pruneLayouts(listCandidates(nodes, maxWidth), maxWidth);
}
