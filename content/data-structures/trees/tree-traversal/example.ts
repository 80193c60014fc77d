import {formatLines} from '@cases';
import {drawArrayRows, drawTree, stackVertically, type CellValue} from '@kit';
import {
  InputError,
  defineChoiceField,
  defineExample,
  defineTextField,
  type Steps,
} from '@player';
import {
  MISSING_CHILD,
  SAMPLE_TREE,
  getHeight,
  parseTree,
  traverseDepthFirst,
  traverseLevelOrder,
  type DepthFirstOrder,
  type TreeNode,
  type Visit,
} from './algorithm';

interface Frame {
  root: TreeNode;
  currentId: number | null;
  /** The call stack or the queue. */
  pending: TreeNode[];
  printed: TreeNode[];
}

type Order = DepthFirstOrder | 'levels';

const MAX_NODE_COUNT = 12;
const MAX_HEIGHT = 5;
const ORDERS: Order[] = ['preorder', 'inorder', 'postorder', 'levels'];
const LEFT_CALL = '    przejdź(v.lewy)';
const RIGHT_CALL = '    przejdź(v.prawy)';
const PRINT_STATEMENT = '    wypisz v';
const HEADER = ['funkcja przejdź(v)', '  jeżeli v ≠ brak to'];

const PSEUDOCODE: Record<Order, string[]> = {
  preorder: [...HEADER, PRINT_STATEMENT, LEFT_CALL, RIGHT_CALL],
  inorder: [...HEADER, LEFT_CALL, PRINT_STATEMENT, RIGHT_CALL],
  postorder: [...HEADER, LEFT_CALL, RIGHT_CALL, PRINT_STATEMENT],
  levels: [
    'dodaj korzeń do kolejki',
    'dopóki kolejka niepusta wykonuj',
    '  pobierz v z kolejki i wypisz v',
    '  dodaj do kolejki dzieci v',
  ],
};

const PRINT_REASONS: Record<DepthFirstOrder, string> = {
  preorder: 'zanim zajrzymy do jego poddrzew',
  inorder: 'bo po jego lewej stronie nic już nie zostało',
  postorder: 'bo po żadnej stronie nic już nie zostało',
};

function describeCall({node, phase}: Visit): string {
  const isLeft = phase === 'preorder';
  const child = isLeft ? node.left : node.right;
  return child
    ? `Z węzła ${node.label} schodzimy w ${isLeft ? 'lewo' : 'prawo'}, do ${child.label}.`
    : `Węzeł ${node.label} nie ma ${isLeft ? 'lewego' : 'prawego'} dziecka, więc to wywołanie od razu się kończy.`;
}

function* runDepthFirst(state: Frame, order: DepthFirstOrder): Steps<Frame> {
  const getLine = (text: string) => PSEUDOCODE[order].indexOf(text) + 1;
  for (const visit of traverseDepthFirst(state.root)) {
    const {node, phase, path} = visit;
    state.currentId = node.id;
    state.pending = path;
    if (phase === order) {
      state.printed.push(node);
      yield {
        state,
        line: getLine(PRINT_STATEMENT),
        counters: {Wypisane: state.printed.length},
        message: `Wypisujemy węzeł ${node.label}, ${PRINT_REASONS[order]}.`,
      };
    }
    if (phase !== 'postorder') {
      yield {
        state,
        line: getLine(phase === 'preorder' ? LEFT_CALL : RIGHT_CALL),
        message: describeCall(visit),
      };
    }
  }
}

function* runLevelOrder(state: Frame): Steps<Frame> {
  for (const {node, action, queue} of traverseLevelOrder(state.root)) {
    state.pending = queue;
    if (action === 'enqueue') {
      yield {
        state,
        line: node === state.root ? 1 : 4,
        message: `Dodajemy węzeł ${node.label} na koniec kolejki.`,
      };
    } else {
      state.currentId = node.id;
      state.printed.push(node);
      yield {
        state,
        line: 3,
        counters: {Wypisane: state.printed.length},
        message: `Pobieramy węzeł ${node.label} z początku kolejki i go wypisujemy.`,
      };
    }
  }
}

function listLabels(root: TreeNode, order: Order): string[] {
  const steps =
    order === 'levels'
      ? [...traverseLevelOrder(root)].filter(({action}) => action === 'dequeue')
      : [...traverseDepthFirst(root)].filter(({phase}) => phase === order);
  return steps.map(({node}) => node.label);
}

function countNodes(node: TreeNode | null): number {
  return node ? 1 + countNodes(node.left) + countNodes(node.right) : 0;
}

function padLabels(nodes: TreeNode[], length: number): CellValue[] {
  return Array.from({length}, (_, index) => nodes[index]?.label ?? null);
}

function readTree(text: string): TreeNode {
  const root = parseTree(text);
  if (!root) {
    throw new InputError(
      text.startsWith(MISSING_CHILD)
        ? 'Zacznij od korzenia, a nie od kropki.'
        : 'Kropek jest za dużo: dla jednego z węzłów zabrakło rodzica.',
      'tree',
    );
  }
  if (countNodes(root) > MAX_NODE_COUNT) {
    throw new InputError(`Rysunek mieści ${MAX_NODE_COUNT} węzłów.`, 'tree');
  }
  if (getHeight(root) > MAX_HEIGHT) {
    throw new InputError(
      `Rysunek mieści drzewo o wysokości najwyżej ${MAX_HEIGHT}.`,
      'tree',
    );
  }
  return root;
}

/** Converts the programs' input to the notation of `parseTree`. */
function convertInput(text: string): string {
  const [, ...rows] = text
    .trim()
    .split('\n')
    .map(line => line.split(' '));
  const queue = [0];
  let notation = '';
  for (const index of queue) {
    const [label, ...children] = rows[index] ?? [MISSING_CHILD];
    notation += label;
    queue.push(...children.map(Number));
  }
  return notation;
}

export default defineExample({
  title: 'Przechodzenie drzewa',
  fields: {
    order: defineChoiceField({
      label: 'Kolejność',
      default: 'inorder',
      options: {
        preorder: 'Preorder',
        inorder: 'Inorder',
        postorder: 'Postorder',
        levels: 'Poziomami',
      },
    }),
    tree: defineTextField({
      label: 'Drzewo',
      default: SAMPLE_TREE,
      maxLength: 2 * MAX_NODE_COUNT + 1,
      alphabet: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789+-*/.',
      hint: 'Jeden znak to jeden węzeł. Wpisz korzeń, a potem poziomami po dwoje dzieci każdego węzła. Kropka oznacza brak dziecka.',
      random: random =>
        random
          .shuffle([...'ABCDEFGHJ'])
          .map(label => label + (random.boolean(0.4) ? MISSING_CHILD : ''))
          .join(''),
    }),
  },
  presets: {
    Wyrażenie: {tree: '*-+7231', order: 'postorder'},
    'Drzewo poszukiwań': {tree: '5381479.2', order: 'inorder'},
    Zygzak: {tree: 'AB..CD..E', order: 'preorder'},
    'Pełne poziomy': {tree: 'ABCDEFG', order: 'levels'},
  },
  pseudocode: ({order}) => PSEUDOCODE[order],
  *run({tree, order}): Steps<Frame> {
    const root = readTree(tree);
    const state: Frame = {root, currentId: null, pending: [], printed: []};
    yield {
      state,
      line: 1,
      counters: {Wypisane: 0, Wysokość: getHeight(root)},
      message: `Zaczynamy od korzenia, czyli węzła ${root.label}.`,
    };
    yield* order === 'levels'
      ? runLevelOrder(state)
      : runDepthFirst(state, order);
    yield {
      state: {...state, currentId: null, pending: []},
      message: `Odwiedziliśmy wszystkie węzły: ${state.printed.map(({label}) => label).join(', ')}.`,
    };
  },
  draw({root, currentId, pending, printed}, {input}) {
    const nodeCount = countNodes(root);
    const isPrinted = (id: number) => printed.some(node => node.id === id);
    const isPending = (id: number) => pending.some(node => node.id === id);
    return stackVertically([
      drawTree(root, {
        nodeSize: 26,
        levelGap: 12,
        tones({id}) {
          if (id === currentId) {
            return 'primary';
          }
          return isPrinted(id) ? 'success' : isPending(id) && 'warning';
        },
      }),
      drawArrayRows(
        [
          {
            label: input.order === 'levels' ? 'kolejka' : 'stos',
            values: padLabels(pending, nodeCount),
          },
          {
            label: 'wynik',
            values: padLabels(printed, nodeCount),
            tones: index => index < printed.length && 'success',
          },
        ],
        {cellHeight: 28},
      ),
    ]);
  },
  legend: {primary: 'bieżący', warning: 'czeka', success: 'wypisany'},
  programs: {
    // The example takes non-empty trees with one-character labels.
    parseInput: text =>
      /^\d+\n(\S -?\d+ -?\d+\n)+$/.test(text)
        ? {tree: convertInput(text)}
        : null,
    formatOutput: ({root}) =>
      formatLines([
        ...ORDERS.map(order => listLabels(root, order)),
        getHeight(root),
      ]),
  },
});
