import {drawSteps, drawTree, type Drawing, type TreeOptions} from '@kit';

interface SuffixNode {
  start: number;
  depth: number;
  parentDepth: number;
  children: Map<string, SuffixNode>;
  link?: SuffixNode;
}

const TEXT = 'barbara$';
const PATTERN = 'ar';

function attachNode(parent: SuffixNode, node: SuffixNode): void {
  node.parentDepth = parent.depth;
  parent.children.set(TEXT[node.start + parent.depth], node);
}

/** Runs phases 0 to `lastPhase`, and returns all nodes, the root first. */
function buildTree(lastPhase: number): SuffixNode[] {
  const nodes: SuffixNode[] = [];
  function addNode(start: number, depth: number): SuffixNode {
    const node = {start, depth, parentDepth: 0, children: new Map()};
    nodes.push(node);
    return node;
  }

  const root = addNode(0, 0);
  let active = root;
  let j = 0;
  for (let i = 0; i <= lastPhase; i++) {
    let previous: SuffixNode | undefined;
    for (; j <= i; j++) {
      let child = active.children.get(TEXT[j + active.depth]);
      while (child && child.depth <= i - j) {
        active = child;
        child = active.children.get(TEXT[j + active.depth]);
      }
      const isPresent = child && TEXT[child.start + i - j] === TEXT[i];
      let parent = active;
      if (child && !isPresent) {
        parent = addNode(child.start, i - j);
        attachNode(active, parent);
        attachNode(parent, child);
      }
      if (previous) {
        previous.link = parent;
      }
      if (isPresent) {
        break;
      }
      attachNode(parent, addNode(j, lastPhase + 1 - j));
      previous = parent;
      active = active.link ?? root;
    }
  }
  return nodes;
}

function getPath({start, depth}: SuffixNode): string {
  return TEXT.slice(start, start + depth);
}

function getEdgeLabel(node: SuffixNode): string {
  return getPath(node).slice(node.parentDepth);
}

function drawSuffixTree(
  root: SuffixNode,
  options: TreeOptions<SuffixNode>,
): Drawing {
  return drawTree<SuffixNode>(root, {
    children: ({children}) =>
      [...children.keys()].sort().map(letter => children.get(letter)!),
    labels: ({children, start}) => (children.size === 0 ? start : ''),
    shapes: ({children}) => (children.size === 0 ? 'box' : 'circle'),
    edges: node => ({label: getEdgeLabel(node)}),
    direction: 'right',
    nodeSize: 28,
    levelGap: 68,
    ...options,
  });
}

export const completeTree = drawSuffixTree(buildTree(TEXT.length - 1)[0], {
  tones: node =>
    PATTERN.startsWith(getPath(node))
      ? 'primary'
      : getPath(node).startsWith(PATTERN) && 'success',
  edges: node => ({
    label: getEdgeLabel(node),
    tone: PATTERN.startsWith(getPath(node)) ? 'primary' : undefined,
  }),
});

function drawPhase(phase: number): Drawing {
  const [root, ...nodes] = buildTree(phase);
  return drawSuffixTree(root, {
    // Insertion order puts each suffix link between adjacent siblings.
    children: ({children}) => [...children.values()],
    levelGap: 100,
    links: nodes.flatMap(node =>
      node.link && node.link !== root
        ? [{from: node, to: node.link, bend: 0}]
        : [],
    ),
  });
}

export const phases = drawSteps(
  [5, 6].map(phase => ({
    label: `po fazie ${phase}: ${TEXT.slice(0, phase + 1)}`,
    drawing: drawPhase(phase),
  })),
  {columns: 1, numbered: false},
);
