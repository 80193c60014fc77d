import {formatLines} from '@cases';
import {drawForest, type Tone} from '@kit';
import {
  InputError,
  defineExample,
  defineIntegerField,
  defineOperationsField,
  type Steps,
} from '@player';
import {
  SAMPLE_OPERATIONS,
  listPreorder,
  runOperations,
  type Forest,
  type Operation,
  type State,
  type TreeEvent,
} from './algorithm';

interface Frame extends Forest {
  tones: Record<number, Tone>;
  answers: string[];
}

const MAX_KEY_COUNT = 8;
const COMMANDS: Record<string, Operation['type']> = {
  '+': 'insert',
  '-': 'remove',
  '?': 'find',
};
const ROTATION_COUNTS: Partial<Record<TreeEvent['action'], number>> = {
  zig: 1,
  zigZig: 2,
  zigZag: 2,
};
const LINES: Record<TreeEvent['action'], number> = {
  compare: 1,
  attach: 2,
  reach: 3,
  lastVisited: 3,
  found: 4,
  missing: 4,
  inserted: 4,
  zig: 5,
  zigZig: 6,
  zigZag: 7,
  detach: 8,
  maximum: 9,
  join: 10,
};

function describeState({root, operation, event}: State): string {
  const {key} = event;
  switch (event.action) {
    case 'compare':
      return `Porównujemy ${operation.key} z ${key} i schodzimy w ${operation.key < key ? 'lewo' : 'prawo'}.`;
    case 'reach':
      return `Dotarliśmy do węzła z kluczem ${key}.`;
    case 'lastVisited':
      return `Dalej zejść się nie da. Splay wykonamy na ostatnim odwiedzonym węźle, czyli ${key}.`;
    case 'attach':
      return `W pustym miejscu dołączamy liść ${key}.`;
    case 'zig':
      return `Zig: rodzic ${event.parent} był korzeniem, więc podnosimy ${key} jedną rotacją.`;
    case 'zigZig':
      return `Zig-zig: najpierw podnosimy ${event.parent} nad ${event.grandparent}, a potem ${key} nad ${event.parent}.`;
    case 'zigZag':
      return `Zig-zag: podnosimy ${key} dwa razy, nad ${event.parent} i nad ${event.grandparent}.`;
    case 'found':
      return operation.type === 'insert'
        ? `Klucz ${key} już był w zbiorze, więc nowy węzeł nie powstaje.`
        : `Klucz ${key} należy do zbioru i jest teraz w korzeniu.`;
    case 'inserted':
      return `Nowy klucz ${key} jest w korzeniu.`;
    case 'missing':
      return `Klucza ${key} nie ma w zbiorze.`;
    case 'detach':
      return root
        ? `Usuwamy korzeń ${key}. Jego poddrzewa trzeba teraz połączyć.`
        : `Usuwamy korzeń ${key}. Nie miał lewego poddrzewa, więc nie ma czego łączyć.`;
    case 'maximum':
      return `Największy klucz lewego drzewa to ${key}. Wykonujemy na nim splay.`;
    case 'join':
      return root?.right
        ? `Węzeł ${key} nie miał prawego dziecka. Podczepiamy tam drzewo o korzeniu ${root.right.key}.`
        : `Prawe drzewo jest puste, więc zostaje samo drzewo o korzeniu ${key}.`;
  }
}

function getTones(event: TreeEvent): Frame['tones'] {
  switch (event.action) {
    case 'zig':
      return {[event.key]: 'primary', [event.parent]: 'warning'};
    case 'zigZig':
    case 'zigZag':
      return {
        [event.key]: 'primary',
        [event.parent]: 'warning',
        [event.grandparent]: 'warning',
      };
    case 'found':
    case 'inserted':
    case 'join':
      return {[event.key]: 'success'};
    default:
      return {[event.key]: 'primary'};
  }
}

export default defineExample({
  title: 'Drzewo splay',
  fields: {
    history: defineOperationsField({
      parameters: {
        key: defineIntegerField({label: 'Klucz', default: 15, min: 0, max: 99}),
      },
      operations: {
        insert: {label: 'Wstaw', parameters: ['key']},
        remove: {label: 'Usuń', parameters: ['key']},
        find: {label: 'Szukaj', parameters: ['key']},
      },
      default: SAMPLE_OPERATIONS,
    }),
  },
  pseudocode: [
    'szukaj x, schodząc od korzenia',
    'wstawianie: dołącz liść x',
    'v ← ostatni węzeł ścieżki',
    'dopóki v nie jest korzeniem wykonuj',
    '  zig: podnieś v',
    '  zig-zig: podnieś rodzica, potem v',
    '  zig-zag: podnieś v dwa razy',
    'usuwanie: odetnij korzeń x',
    '  splay(maksimum lewego drzewa)',
    '  podczep prawe drzewo',
  ],
  *run({history}): Steps<Frame> {
    const answers: string[] = [];
    const counters = {Klucze: 0, Rotacje: 0};
    yield {
      state: {root: null, detached: null, tones: {}, answers},
      counters,
      message: 'Drzewo jest puste. Każdy użyty klucz powędruje do korzenia.',
    };
    for (const state of runOperations(history)) {
      const {root, detached, operation, event} = state;
      counters.Klucze = [root, detached].flatMap(listPreorder).length;
      if (counters.Klucze > MAX_KEY_COUNT) {
        throw new InputError(
          `Rysunek mieści ${MAX_KEY_COUNT} kluczy. Usuń któryś, aby wstawić następny.`,
        );
      }
      counters.Rotacje += ROTATION_COUNTS[event.action] ?? 0;
      const isResult = event.action === 'found' || event.action === 'missing';
      if (operation.type === 'find' && isResult) {
        answers.push(event.action === 'found' ? 'TAK' : 'NIE');
      }
      yield {
        state: {root, detached, tones: getTones(event), answers},
        counters,
        line: LINES[event.action],
        message: describeState(state),
      };
    }
  },
  draw: ({root, detached, tones}) =>
    drawForest(
      [root, detached].filter(tree => tree !== null),
      {tones, nodeSize: 24, levelGap: 6},
    ),
  centered: true,
  legend: {primary: 'bieżący', warning: 'obniżony', success: 'nowy korzeń'},
  programs: {
    parseInput: text => ({
      history: [...text.matchAll(/([-+?])\s+(-?\d+)/g)].map(
        ([, command, key]) => ({type: COMMANDS[command], key: Number(key)}),
      ),
    }),
    formatOutput: ({root, detached, answers}) =>
      formatLines([...answers, listPreorder(root ?? detached)]),
  },
});
