import {formatLines} from '@cases';
import {drawTree, type Drawing} from '@kit';
import {
  InputError,
  defineChoiceField,
  defineExample,
  defineIntegerField,
  defineOperationsField,
  type Steps,
} from '@player';
import {
  SAMPLE_OPERATIONS,
  formatNode,
  listLevels,
  runOperations,
  type BTreeNode,
  type Operation,
  type State,
  type TreeEvent,
} from './algorithm';

interface Frame {
  root: BTreeNode;
  event?: TreeEvent;
  answers: string[];
}

const MAX_KEY_COUNT = 16;
const MIN_DEGREES = {two: 2, three: 3};
const COMMANDS: Record<string, Operation['type']> = {
  '+': 'insert',
  '-': 'remove',
  '?': 'find',
};
const LINES: Record<TreeEvent['action'], number> = {
  visit: 1,
  found: 1,
  missing: 1,
  full: 2,
  split: 3,
  replace: 4,
  minimal: 5,
  borrow: 6,
  merge: 7,
  insert: 8,
  remove: 8,
};

function describeRange({node, key}: TreeEvent): string {
  const index = node.keys.findIndex(other => other > key);
  if (index === -1) {
    return `większymi od ${node.keys[node.keys.length - 1]}`;
  }
  return index === 0
    ? `mniejszymi od ${node.keys[0]}`
    : `między ${node.keys[index - 1]} a ${node.keys[index]}`;
}

function describeState({operation, event}: State): string {
  const {key} = event;
  const node = formatNode(event.node);
  switch (event.action) {
    case 'visit':
      return `Z węzła ${node} klucz ${key} prowadzi do poddrzewa z kluczami ${describeRange(event)}.`;
    case 'found':
      return operation.type === 'insert'
        ? `Klucz ${key} już jest w węźle ${node}, więc go nie wstawiamy.`
        : `Klucz ${key} jest w węźle ${node}.`;
    case 'missing':
      return event.node.keys.length === 0
        ? `Drzewo jest puste, więc nie ma w nim klucza ${key}.`
        : `Klucza ${key} nie ma w liściu ${node}, a więc i w całym drzewie.`;
    case 'full':
      return `Na ścieżce klucza ${key} leży pełny węzeł ${node}. Podzielimy go przed wejściem.`;
    case 'split':
      return `Środkowy klucz ${key} idzie poziom wyżej i rozdziela dwie połowy węzła.`;
    case 'insert':
      return `W liściu jest wolne miejsce. Po wstawieniu ${key} ma on postać ${node}.`;
    case 'minimal':
      return `Węzeł ${node} ma minimalną liczbę kluczy. Uzupełnimy go przed wejściem.`;
    case 'borrow':
      return `Pożyczka: ${key} schodzi z rodzica, a zastępuje go ${event.separator} z ${event.side === 'left' ? 'lewego' : 'prawego'} brata.`;
    case 'merge':
      return `Oba węzły pod kluczem ${key} były minimalne. Scalamy je razem z nim w ${node}.`;
    case 'replace':
      return `Klucz ${event.replacedKey} zastępujemy ${event.side === 'left' ? 'poprzednikiem' : 'następnikiem'} ${key}. Teraz usuniemy ${key} z poddrzewa.`;
    case 'remove':
      return `Usuwamy klucz ${key} z liścia.`;
  }
}

function drawFrame({root, event}: Frame): Drawing {
  const needsRepair = event?.action === 'full' || event?.action === 'minimal';
  return drawTree(root.keys.length > 0 ? root : null, {
    tones: node =>
      node === event?.node && (needsRepair ? 'warning' : 'primary'),
    keyTones: (key, node) =>
      node === event?.node && key === event.key && 'accent',
  });
}

export default defineExample({
  title: 'B-drzewo',
  fields: {
    history: defineOperationsField({
      parameters: {
        key: defineIntegerField({label: 'Klucz', default: 25, min: 0, max: 99}),
      },
      operations: {
        insert: {label: 'Wstaw', parameters: ['key']},
        remove: {label: 'Usuń', parameters: ['key']},
        find: {label: 'Szukaj', parameters: ['key']},
      },
      default: SAMPLE_OPERATIONS,
    }),
    minDegree: defineChoiceField({
      label: 'Stopień minimalny',
      default: 'two',
      options: {two: 't = 2', three: 't = 3'},
    }),
  },
  presets: {
    Rosnąco: {
      history: Array.from({length: 12}, (_, index): Operation => ({
        type: 'insert',
        key: 5 * (index + 1),
      })),
    },
  },
  pseudocode: [
    'schodź od korzenia w stronę x',
    '  wstawianie: przed pełnym węzłem',
    '    podziel go',
    '  usuwanie: zastąp x spoza liścia',
    '  usuwanie: przed minimalnym węzłem',
    '    pożycz klucz od jego brata',
    '    albo scal go z bratem',
    'wstaw x do liścia lub usuń z liścia',
  ],
  *run({history, minDegree}): Steps<Frame> {
    const t = MIN_DEGREES[minDegree];
    const answers: string[] = [];
    const counters = {Podziały: 0, Pożyczki: 0, Scalenia: 0};
    yield {
      state: {root: {keys: [], children: []}, answers},
      counters,
      message: `Drzewo jest puste. Dla t = ${t} limit kluczy w węźle wynosi ${2 * t - 1}.`,
    };
    for (const state of runOperations(history, t)) {
      const {root, operation, event} = state;
      const nodes = listLevels(root).flat();
      if (nodes.flatMap(node => node.keys).length > MAX_KEY_COUNT) {
        throw new InputError(
          `Rysunek mieści ${MAX_KEY_COUNT} kluczy. Usuń któryś, aby wstawić następny.`,
        );
      }
      if (event.action === 'split') {
        counters.Podziały++;
      } else if (event.action === 'borrow') {
        counters.Pożyczki++;
      } else if (event.action === 'merge') {
        counters.Scalenia++;
      }
      if (operation.type === 'find' && event.action !== 'visit') {
        answers.push(event.action === 'found' ? 'TAK' : 'NIE');
      }
      yield {
        state: {root, event, answers},
        counters,
        line: LINES[event.action],
        message: describeState(state),
      };
    }
  },
  draw: drawFrame,
  centered: true,
  legend: {
    primary: 'bieżący węzeł',
    warning: 'do przebudowy',
    accent: 'bieżący klucz',
  },
  programs: {
    parseInput: text => ({
      history: [...text.matchAll(/([-+?])\s+(-?\d+)/g)].map(
        ([, command, key]) => ({type: COMMANDS[command], key: Number(key)}),
      ),
    }),
    formatOutput: ({root, answers}) =>
      formatLines([
        ...answers,
        ...listLevels(root).map(level => level.map(formatNode)),
      ]),
  },
});
