export interface HuffmanNode {
  /** Leaves by character code, then inner nodes in creation order. */
  id: number;
  weight: number;
  /** The symbols of the subtree's leaves, from the left. */
  symbols: string;
  /** Indexed by bit. Empty in a leaf. */
  children: HuffmanNode[];
}

export interface State {
  action:
    'count' | 'select' | 'merge' | 'assign' | 'encode' | 'descend' | 'decode';
  /** Sorted by weight, then by id. */
  forest: HuffmanNode[];
  activeIds: number[];
  codes: Map<string, string>;
  /** The bits from the root to the current node. */
  path: string;
  codewords: string[];
  decoded: string;
}

export const SAMPLE = 'abrakadabra';

export function isLeaf(node: HuffmanNode): boolean {
  return node.children.length === 0;
}

function compareNodes(a: HuffmanNode, b: HuffmanNode): number {
  return a.weight - b.weight || a.id - b.id;
}

function createLeaves(text: string): HuffmanNode[] {
  return [...new Set(text)].sort().map((symbol, id) => ({
    id,
    weight: [...text].filter(other => other === symbol).length,
    symbols: symbol,
    children: [],
  }));
}

function listCodes(node: HuffmanNode, prefix = ''): [string, string][] {
  return isLeaf(node)
    ? [[node.symbols, prefix || '0']]
    : node.children.flatMap((child, bit) =>
        listCodes(child, `${prefix}${bit}`),
      );
}

/** Returns the visited nodes, starting with `node`. */
function followPath(node: HuffmanNode, path: string): HuffmanNode[] {
  return path === '' || isLeaf(node)
    ? [node]
    : [node, ...followPath(node.children[Number(path[0])], path.slice(1))];
}

/** Builds the tree, encodes the non-empty `text`, and decodes it again. */
export function* runHuffman(text: string): Generator<State> {
  let forest = createLeaves(text).sort(compareNodes);
  let codes = new Map<string, string>();
  const codewords: string[] = [];
  let decoded = '';
  const createState = (
    action: State['action'],
    activeNodes: HuffmanNode[] = [],
    path = '',
  ): State => ({
    action,
    forest,
    activeIds: activeNodes.map(({id}) => id),
    codes,
    path,
    codewords: [...codewords],
    decoded,
  });

  yield createState('count');
  let nextId = forest.length;
  while (forest.length > 1) {
    const [left, right, ...rest] = forest;
    yield createState('select', [left, right]);
    const parent = {
      id: nextId++,
      weight: left.weight + right.weight,
      symbols: left.symbols + right.symbols,
      children: [left, right],
    };
    forest = [...rest, parent].sort(compareNodes);
    yield createState('merge', [parent]);
  }

  const [root] = forest;
  codes = new Map(listCodes(root));
  yield createState('assign');
  for (const symbol of text) {
    const codeword = codes.get(symbol) ?? '';
    codewords.push(codeword);
    yield createState('encode', followPath(root, codeword), codeword);
  }

  let prefix = '';
  for (const bit of codewords.join('')) {
    prefix += bit;
    const nodes = followPath(root, prefix);
    const node = nodes[nodes.length - 1];
    if (isLeaf(node)) {
      decoded += node.symbols;
      yield createState('decode', nodes, prefix);
      prefix = '';
    } else {
      yield createState('descend', nodes, prefix);
    }
  }
}
