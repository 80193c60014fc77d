import {addLegend, drawGraph, drawTree, type Tone} from '@kit';

interface TreeNode {
  id: string;
  /** The version that created the node. */
  version: number;
  begin: number;
  end: number;
  sum: number;
  children: TreeNode[];
}

const VERSION_TONES: Tone[] = ['neutral', 'primary', 'accent'];

function createLeaf(version: number, index: number, sum: number): TreeNode {
  const id = `${version}:${index}`;
  return {id, version, begin: index, end: index + 1, sum, children: []};
}

function joinNodes(version: number, left: TreeNode, right: TreeNode): TreeNode {
  return {
    id: `${version}:${left.begin}:${right.end}`,
    version,
    begin: left.begin,
    end: right.end,
    sum: left.sum + right.sum,
    children: [left, right],
  };
}

function buildTree(values: number[], begin = 0, end = values.length): TreeNode {
  if (end - begin === 1) {
    return createLeaf(0, begin, values[begin]);
  }
  const middle = Math.floor((begin + end) / 2);
  return joinNodes(
    0,
    buildTree(values, begin, middle),
    buildTree(values, middle, end),
  );
}

function copyPath(
  node: TreeNode,
  version: number,
  index: number,
  delta: number,
): TreeNode {
  if (node.children.length === 0) {
    return createLeaf(version, index, node.sum + delta);
  }
  const [left, right] = node.children;
  return index < left.end
    ? joinNodes(version, copyPath(left, version, index, delta), right)
    : joinNodes(version, left, copyPath(right, version, index, delta));
}

function listNodes(root: TreeNode): TreeNode[] {
  return [root, ...root.children.flatMap(listNodes)];
}

/** The copied path stands in a column to the right of the original tree. */
function getPosition({version, begin, end}: TreeNode): [number, number] {
  const y = -Math.log2(end - begin);
  return [version === 0 ? (begin + end) / 2 : 4.6, y];
}

const original = buildTree([5, 3, 7, 2]);
const firstUpdate = copyPath(original, 1, 3, 4);
const secondUpdate = copyPath(firstUpdate, 2, 1, 7);
const nodes = [...new Set([original, firstUpdate].flatMap(listNodes))];

export const copiedPath = addLegend(
  drawGraph(
    {
      vertices: nodes.map(({id}) => id),
      labels: Object.fromEntries(nodes.map(({id, sum}) => [id, sum])),
      edges: nodes.flatMap(({id, version, children}) =>
        children.map(child => ({
          from: id,
          to: child.id,
          tone: VERSION_TONES[version],
        })),
      ),
      directed: true,
    },
    {
      positions: Object.fromEntries(
        nodes.map(node => [node.id, getPosition(node)]),
      ),
      height: 230,
      tones: Object.fromEntries(
        nodes.map(({id, version}) => [id, VERSION_TONES[version]]),
      ),
      notes: {
        [original.id]: {text: 'wersja 0', tone: 'neutral'},
        [firstUpdate.id]: 'wersja 1',
      },
    },
  ),
  [{tone: 'primary', symbol: 'circle', label: 'skopiowana ścieżka'}],
);

const [firstHalf, secondHalf] = secondUpdate.children;
const answerNodes = [firstHalf.children[1], secondHalf];

export const latestVersion = addLegend(
  drawTree(secondUpdate, {
    children: node => node.children,
    labels: ({sum, begin, end}) => `${sum}\n[${begin}, ${end})`,
    shapes: 'box',
    nodeSize: 44,
    tones: node => VERSION_TONES[node.version],
    notes: node =>
      answerNodes.includes(node) && {text: 'do sumy', tone: 'success'},
  }),
  VERSION_TONES.map((tone, version) => ({tone, label: `z wersji ${version}`})),
);

function drawSelection(values: number[], l: number, r: number, k: number) {
  const roots = [buildTree(new Array<number>(Math.max(...values) + 1).fill(0))];
  values.forEach((value, i) => roots.push(copyPath(roots[i], i + 1, value, 1)));
  const answer = values.slice(l, r).sort((a, b) => a - b)[k - 1];

  function getPathTone([{begin, end}]: TreeNode[]): Tone | false {
    return begin <= answer && answer < end && 'success';
  }

  return addLegend(
    drawTree<TreeNode[]>([roots[r], roots[l]], {
      children: ([newer, older]) =>
        newer.children.map((child, i) => [child, older.children[i]]),
      labels: ([{sum, begin, end}, older]) => {
        const range =
          end - begin === 1
            ? `wartość ${begin}`
            : `wartości ${begin}–${end - 1}`;
        return `${sum} − ${older.sum} = ${sum - older.sum}\n${range}`;
      },
      shapes: 'box',
      tones: getPathTone,
      edges: getPathTone,
    }),
    [{tone: 'success', label: `zejście dla k = ${k}`}],
  );
}

export const orderStatistic = drawSelection([2, 0, 3, 2, 1, 3], 2, 6, 2);
