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
  SAMPLE_OPERATIONS,
  formatBalance,
  getBalance,
  getHeight,
  listPreorder,
  runOperations,
  type AvlNode,
  type Operation,
  type State,
  type TreeEvent,
} from './algorithm';

interface Frame {
  root: AvlNode | null;
  tones: Record<number, Tone>;
  answers: string[];
}

const MAX_KEY_COUNT = 15;
const DIRECTION_NAMES = {left: 'w lewo', right: 'w prawo'};
const COMMANDS: Record<string, Operation['type']> = {
  '+': 'insert',
  '-': 'remove',
  '?': 'find',
};

function describeState({root, operation, event}: State): string {
  const {key} = event;
  switch (event.action) {
    case 'compare':
      return operation.key < key
        ? `${operation.key} < ${key}, więc schodzimy w lewo.`
        : `${operation.key} > ${key}, więc schodzimy w prawo.`;
    case 'found':
      return operation.type === 'insert'
        ? `Klucz ${key} już jest w drzewie, więc nic nie zmieniamy.`
        : `Znaleźliśmy klucz ${key}.`;
    case 'missing':
      return `Trafiliśmy na puste miejsce: klucza ${key} nie ma w drzewie.`;
    case 'attach':
      return `Dołączamy ${key} jako nowy liść.`;
    case 'detach':
      return `Węzeł ${key} ma najwyżej jedno dziecko, więc można go wyciąć.`;
    case 'replace':
      return `Węzeł ${key} ma dwoje dzieci. Przenosimy do niego następnik ${event.successor} i wycinamy węzeł następnika.`;
    case 'check':
      return Math.abs(event.balance) <= 1
        ? `Węzeł ${key} ma współczynnik ${formatBalance(event.balance)}, więc nie wymaga naprawy.`
        : `Węzeł ${key} ma współczynnik ${formatBalance(event.balance)}: jego ${event.balance > 0 ? 'lewe' : 'prawe'} poddrzewo jest za wysokie.`;
    case 'rotate':
      return event.isFirstOfTwo
        ? `Dziecko ${key} przechyla się w przeciwną stronę, więc najpierw wykonujemy w nim rotację ${DIRECTION_NAMES[event.direction]}.`
        : `Rotacja ${DIRECTION_NAMES[event.direction]} w węźle ${key}: korzeniem poddrzewa zostaje ${event.newRoot}.`;
    case 'finish':
      return root
        ? `Po ${operation.type === 'insert' ? 'wstawieniu' : 'usunięciu'} klucza ${key} drzewo jest zrównoważone i ma wysokość ${getHeight(root)}.`
        : `Po usunięciu klucza ${key} drzewo jest puste.`;
  }
}

function getLine(event: TreeEvent): number | number[] {
  switch (event.action) {
    case 'attach':
      return 2;
    case 'detach':
    case 'replace':
      return 3;
    case 'finish':
      return 4;
    case 'check':
      return 5;
    case 'rotate':
      return event.isFirstOfTwo ? [6, 7, 8] : 9;
    default:
      return 1;
  }
}

function getTones(event: TreeEvent): Frame['tones'] {
  switch (event.action) {
    case 'compare':
      return {[event.key]: 'primary'};
    case 'check':
      return {[event.key]: Math.abs(event.balance) > 1 ? 'danger' : 'primary'};
    case 'detach':
      return {[event.key]: 'warning'};
    case 'replace':
      return {[event.key]: 'primary', [event.successor]: 'warning'};
    case 'rotate':
      return {[event.key]: 'warning', [event.newRoot]: 'warning'};
    default:
      return {[event.key]: 'success'};
  }
}

function createInsertions(keys: number[]): Operation[] {
  return keys.map(key => ({type: 'insert', key}));
}

export default defineExample({
  title: 'Drzewo AVL',
  fields: {
    history: defineOperationsField({
      parameters: {
        key: defineIntegerField({label: 'Klucz', default: 7, min: 0, max: 99}),
      },
      operations: {
        insert: {label: 'Wstaw', parameters: ['key']},
        remove: {label: 'Usuń', parameters: ['key']},
        find: {label: 'Szukaj', parameters: ['key']},
      },
      default: SAMPLE_OPERATIONS,
    }),
  },
  presets: {
    Rosnąco: {history: createInsertions([1, 2, 3, 4, 5, 6, 7])},
    'Dwie naprawy': {
      history: [
        ...createInsertions([8, 5, 11, 3, 7, 10, 12, 2, 4, 6, 9, 1]),
        {type: 'remove', key: 12},
      ],
    },
  },
  pseudocode: [
    'szukaj x, schodząc od korzenia',
    'wstawianie: dołącz liść x',
    'usuwanie: wytnij x lub następnik',
    'dla przodków v, od dołu, wykonuj',
    '  jeżeli |b(v)| = 2 to',
    '    u ← wyższe dziecko v',
    '    jeżeli b(u) · b(v) < 0 to',
    '      wykonaj rotację w u',
    '    wykonaj rotację w v',
  ],
  *run({history}): Steps<Frame> {
    const answers: string[] = [];
    const counters = {Klucze: 0, Rotacje: 0};
    yield {
      state: {root: null, tones: {}, answers},
      counters,
      message:
        'Drzewo jest puste. Przy każdym wstawionym węźle zobaczysz jego współczynnik równowagi.',
    };
    for (const state of runOperations(history)) {
      const {root, operation, event} = state;
      counters.Klucze = listPreorder(root).length;
      if (counters.Klucze > MAX_KEY_COUNT) {
        throw new InputError(
          `Rysunek mieści ${MAX_KEY_COUNT} kluczy. Usuń któryś, aby wstawić następny.`,
        );
      }
      if (event.action === 'rotate') {
        counters.Rotacje++;
      }
      if (operation.type === 'find' && event.action !== 'compare') {
        answers.push(event.action === 'found' ? 'TAK' : 'NIE');
      }
      yield {
        state: {root, tones: getTones(event), answers},
        counters,
        line: getLine(event),
        message: describeState(state),
      };
    }
  },
  draw: ({root, tones}) =>
    drawTree(root, {
      tones,
      notes: node => formatBalance(getBalance(node)),
      noteWidth: 16,
      nodeSize: 26,
      levelGap: 13,
    }),
  centered: true,
  legend: {
    primary: 'bieżący',
    warning: 'zmieniany',
    danger: 'bez równowagi',
    success: 'klucz x',
  },
  programs: {
    parseInput: text => ({
      history: [...text.matchAll(/([-+?])\s+(-?\d+)/g)].map(
        ([, command, key]) => ({type: COMMANDS[command], key: Number(key)}),
      ),
    }),
    formatOutput: ({root, answers}) =>
      formatLines([...answers, listPreorder(root)]),
  },
});
