import {formatLines} from '@cases';
import {drawTree, type Tone} from '@kit';
import {
  InputError,
  defineExample,
  defineIntegerField,
  defineOperationsField,
  type Steps,
} from '@player';
import {
  SAMPLE_INSERTIONS,
  SAMPLE_OPERATIONS,
  createInsertions,
  getHeight,
  listPreorder,
  runOperations,
  type Operation,
  type State,
  type TreeEvent,
  type TreeNode,
} from './algorithm';

interface Frame {
  root: TreeNode | null;
  tones: Record<number, Tone>;
  answers: (number | string)[];
}

const MAX_KEY_COUNT = 15;
const MAX_HEIGHT = 6;
const COMMANDS: Record<string, Operation['type']> = {
  '+': 'insert',
  '-': 'remove',
  '?': 'find',
  '>': 'successor',
};
const LINES: Record<TreeEvent['action'], number | number[]> = {
  compare: 1,
  found: 1,
  missing: 1,
  attach: 2,
  descend: [4, 5],
  replace: [5, 6],
  detach: 7,
  removed: 7,
  consider: 8,
  answer: 8,
};

function describeState({root, operation, event}: State): string {
  const {key} = event;
  switch (event.action) {
    case 'compare':
      return operation.key < key
        ? `${operation.key} < ${key}, więc idziemy w lewo.`
        : `${operation.key} > ${key}, więc idziemy w prawo.`;
    case 'found':
      return operation.type === 'insert'
        ? `Klucz ${key} już należy do zbioru i nie wstawiamy go drugi raz.`
        : `Dotarliśmy do węzła z kluczem ${key}.`;
    case 'missing':
      return `Wskaźnik jest pusty, a więc klucza ${key} nie ma w drzewie.`;
    case 'attach':
      return root?.key === key
        ? `Drzewo było puste, więc ${key} zostaje korzeniem.`
        : `To miejsce jest wolne: ${key} zostaje nowym liściem.`;
    case 'detach':
      return event.child === null
        ? `Węzeł ${key} jest liściem, więc wystarczy go odczepić.`
        : `Węzeł ${key} ma jedno dziecko, ${event.child}, które zajmie jego miejsce.`;
    case 'descend':
      return `Węzeł ${key} ma dwoje dzieci, więc szukamy minimum jego prawego poddrzewa. Z ${event.successor} idziemy w lewo.`;
    case 'replace':
      return `Minimum prawego poddrzewa to ${event.successor}. Wpiszemy je zamiast ${key} i wytniemy jego dawny węzeł.`;
    case 'removed':
      return `Klucz ${key} został usunięty.`;
    case 'consider':
      return key > operation.key
        ? `${key} > ${operation.key}, więc ${key} zostaje kandydatem. Lepszego szukamy po lewej.`
        : `${key} ≤ ${operation.key}, więc następnika szukamy po prawej.`;
    case 'answer':
      return event.candidate === null
        ? `W drzewie nie ma klucza większego od ${key}.`
        : `Ścieżka się skończyła. Następnikiem ${key} jest ostatni kandydat, ${event.candidate}.`;
  }
}

function getTones(event: TreeEvent): Frame['tones'] {
  switch (event.action) {
    case 'compare':
      return {[event.key]: 'primary'};
    case 'detach':
      return {[event.key]: 'danger'};
    case 'descend':
    case 'replace':
      return {[event.key]: 'danger', [event.successor]: 'warning'};
    case 'consider':
      return event.candidate === null
        ? {[event.key]: 'primary'}
        : {[event.key]: 'primary', [event.candidate]: 'warning'};
    case 'answer':
      return event.candidate === null ? {} : {[event.candidate]: 'success'};
    default:
      return {[event.key]: 'success'};
  }
}

function validateSize(root: TreeNode | null): void {
  if (listPreorder(root).length > MAX_KEY_COUNT) {
    throw new InputError(
      `Na rysunku jest miejsce na ${MAX_KEY_COUNT} kluczy. Najpierw któryś usuń.`,
    );
  }
  if (getHeight(root) > MAX_HEIGHT) {
    throw new InputError(
      `Rysunek mieści drzewo o wysokości najwyżej ${MAX_HEIGHT}. Wybierz klucz z innej gałęzi albo usuń któryś z tej.`,
    );
  }
}

export default defineExample({
  title: 'Drzewo poszukiwań',
  fields: {
    history: defineOperationsField({
      parameters: {
        key: defineIntegerField({label: 'Klucz', default: 36, min: 0, max: 99}),
      },
      operations: {
        insert: {label: 'Wstaw', parameters: ['key']},
        remove: {label: 'Usuń', parameters: ['key']},
        find: {label: 'Szukaj', parameters: ['key']},
        successor: {label: 'Następnik', parameters: ['key']},
      },
      default: SAMPLE_INSERTIONS,
    }),
  },
  presets: {
    'Trzy usunięcia': {history: SAMPLE_OPERATIONS},
    Rosnąco: {history: createInsertions([1, 2, 3, 4, 5, 6, 7])},
    'Od środka': {history: createInsertions([4, 2, 6, 1, 3, 5, 7])},
  },
  pseudocode: [
    'v ← szukaj(x)',
    'wstawianie: dołącz liść x',
    'usuwanie:',
    '  jeżeli v ma dwoje dzieci to',
    '    s ← minimum prawego poddrzewa',
    '    v.klucz ← s.klucz, v ← s',
    '  zastąp v jego dzieckiem lub brakiem',
    'następnik: ostatni mijany klucz > x',
  ],
  *run({history}): Steps<Frame> {
    const answers: Frame['answers'] = [];
    let comparisonCount = 0;
    yield {
      state: {root: null, tones: {}, answers},
      counters: {Wysokość: -1, Porównania: 0},
      message:
        'Drzewo jest puste. Pierwszy wstawiony klucz zostanie korzeniem.',
    };
    for (const state of runOperations(history)) {
      const {root, operation, event} = state;
      validateSize(root);
      if (['compare', 'found', 'consider'].includes(event.action)) {
        comparisonCount++;
      }
      if (event.action === 'answer') {
        answers.push(event.candidate ?? 'BRAK');
      } else if (operation.type === 'find' && event.action !== 'compare') {
        answers.push(event.action === 'found' ? 'TAK' : 'NIE');
      }
      yield {
        state: {root, tones: getTones(event), answers},
        counters: {Wysokość: getHeight(root), Porównania: comparisonCount},
        line: LINES[event.action],
        message: describeState(state),
      };
    }
  },
  draw: ({root, tones}) =>
    drawTree(root, {
      tones,
      nodeSize: 26,
      levelGap: getHeight(root) > 4 ? 9 : 22,
    }),
  centered: true,
  legend: {
    primary: 'bieżący',
    warning: 'kandydat',
    danger: 'usuwany',
    success: 'wynik',
  },
  programs: {
    // The example has no predecessor query.
    parseInput: text =>
      text.includes('<')
        ? null
        : {
            history: [...text.matchAll(/([-+?>])\s+(-?\d+)/g)].map(
              ([, command, key]) => ({
                type: COMMANDS[command],
                key: Number(key),
              }),
            ),
          },
    formatOutput: ({root, answers}) =>
      formatLines([...answers, listPreorder(root)]),
  },
});
