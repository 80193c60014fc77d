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
  getDeficitKey,
  listPreorder,
  runOperations,
  type Operation,
  type Snapshot,
  type State,
  type TreeEvent,
} from './algorithm';

interface Frame {
  root: Snapshot | null;
  tones: Record<number, Tone>;
  answers: string[];
}

const MAX_KEY_COUNT = 15;
const ROTATING_CASES = ['W2', 'W3', 'U1', 'U3', 'U4'];
const COMMANDS: Record<string, Operation['type']> = {
  '+': 'insert',
  '-': 'remove',
  '?': 'find',
};
const LINES: Partial<Record<TreeEvent['action'], number>> = {
  compare: 1,
  found: 1,
  missing: 1,
  attach: 2,
  W1: 3,
  W2: 4,
  W3: 5,
  blackenRoot: 6,
  replace: 7,
  deficit: 7,
  U1: 8,
  U2: 9,
  absorb: 9,
  U3: 10,
  U4: 11,
  promote: 12,
  detach: 12,
};

function describeState({operation, event}: State): string {
  const {key} = event;
  switch (event.action) {
    case 'compare':
      return `Klucz ${operation.key} jest ${operation.key < key ? 'mniejszy' : 'większy'} od ${key}: idziemy w ${operation.key < key ? 'lewo' : 'prawo'}.`;
    case 'found':
      return operation.type === 'insert'
        ? `Klucz ${key} już należy do zbioru. Drugi raz go nie wstawiamy.`
        : `Klucz ${key} należy do zbioru.`;
    case 'missing':
      return `Dotarliśmy do NIL, więc klucza ${key} nie ma w zbiorze.`;
    case 'attach':
      return event.hasConflict
        ? `Dołączamy czerwony węzeł ${key}. Jego rodzic też jest czerwony, więc potrzebna jest naprawa.`
        : `Dołączamy czerwony węzeł ${key}. Nie sąsiaduje z innym czerwonym.`;
    case 'W1':
      return `W1: wujek węzła ${key} był czerwony. On i rodzic ${event.parent} czernieją, a dziadek ${event.grandparent} czerwienieje.`;
    case 'W2':
      return `W2: węzły ${event.grandparent}, ${event.parent} i ${key} tworzyły zygzak. Podnosimy ${key}, aby stanęły w linii.`;
    case 'W3':
      return `W3: węzły ${event.grandparent}, ${event.parent} i ${key} stały w linii. Podnosimy ${event.parent} i zamieniamy go kolorami z ${event.grandparent}.`;
    case 'blackenRoot':
      return `Korzeń ${key} malujemy na czarno.`;
    case 'replace':
      return `Węzeł z kluczem ${key} miał dwoje dzieci. Zamieniamy ${key} z następnikiem ${event.successor} i usuwamy z nowego miejsca.`;
    case 'promote':
      return `Węzeł ${key} ma jedno dziecko, ${event.child}. Zajmie ono jego miejsce i stanie się czarne.`;
    case 'deficit':
      return `Liść ${key} jest czarny. Bez niego na jednej ścieżce zabraknie czarnego węzła.`;
    case 'U1':
      return `U1: brat ${event.sibling} był czerwony. Podnosimy go i zamieniamy kolorami z rodzicem ${event.parent}.`;
    case 'U2':
      return `U2: brat ${event.sibling} nie ma czerwonych dzieci, więc sam czerwienieje. Niedobór przechodzi na ${event.parent}.`;
    case 'U3':
      return `U3: czerwone było tylko bliższe dziecko brata ${event.sibling}. Podnosimy je i zamieniamy z nim kolorami.`;
    case 'U4':
      return `U4: podnosimy brata ${event.sibling}. Przejmuje kolor rodzica ${event.parent}, a rodzic i dalsze dziecko brata są odtąd czarne.`;
    case 'absorb':
      return `Węzeł ${key} był czerwony. Malujemy go na czarno i niedobór znika.`;
    case 'detach':
      return `Liść ${key} można odciąć, nie łamiąc żadnej reguły.`;
    case 'finish':
      return `Klucz ${key} został ${operation.type === 'insert' ? 'wstawiony' : 'usunięty'}. Wszystkie trzy reguły są spełnione.`;
  }
}

function getTones(event: TreeEvent): Frame['tones'] {
  const deficitKey = getDeficitKey(event);
  if (deficitKey !== undefined) {
    return {[deficitKey]: 'warning'};
  }
  switch (event.action) {
    case 'W1':
      return {[event.grandparent]: 'primary'};
    case 'W2':
    case 'W3':
      return {[event.parent]: 'primary'};
    case 'U4':
      return {[event.sibling]: 'primary'};
    case 'found':
    case 'finish':
      return {[event.key]: 'success'};
    default:
      return {[event.key]: 'primary'};
  }
}

export default defineExample({
  title: 'Drzewo czerwono-czarne',
  fields: {
    history: defineOperationsField({
      parameters: {
        key: defineIntegerField({label: 'Klucz', default: 27, min: 0, max: 99}),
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
    Rosnąco: {
      history: Array.from({length: 10}, (_, index): Operation => ({
        type: 'insert',
        key: index + 1,
      })),
    },
  },
  pseudocode: [
    'szukaj x, schodząc od korzenia',
    'wstawianie: dołącz czerwony liść',
    '  W1 czerwony wujek: przemaluj',
    '  W2 zygzak: podnieś węzeł',
    '  W3 linia: podnieś rodzica',
    '  pomaluj korzeń na czarno',
    'usuwanie: weź x lub jego następnik',
    '  U1 czerwony brat: podnieś go',
    '  U2 czarne dzieci brata: przemaluj',
    '  U3 tylko bliższe czerwone: podnieś',
    '  U4 dalsze czerwone: podnieś brata',
    '  wytnij węzeł',
  ],
  *run({history}): Steps<Frame> {
    const answers: string[] = [];
    const counters = {Klucze: 0, Rotacje: 0};
    yield {
      state: {root: null, tones: {}, answers},
      counters,
      message: 'Zbiór jest pusty. Pierwszy klucz trafi do czarnego korzenia.',
    };
    for (const state of runOperations(history)) {
      const {root, operation, event} = state;
      counters.Klucze = listPreorder(root).length;
      if (counters.Klucze > MAX_KEY_COUNT) {
        throw new InputError(
          `Rysunek mieści ${MAX_KEY_COUNT} kluczy. Usuń któryś, aby wstawić następny.`,
        );
      }
      if (ROTATING_CASES.includes(event.action)) {
        counters.Rotacje++;
      }
      if (operation.type === 'find' && event.action !== 'compare') {
        answers.push(event.action === 'found' ? 'TAK' : 'NIE');
      }
      yield {
        state: {root, tones: getTones(event), answers},
        counters,
        line: LINES[event.action],
        message: describeState(state),
      };
    }
  },
  draw: ({root, tones}) => drawTree(root, {tones, nodeSize: 24, levelGap: 11}),
  centered: true,
  legend: {primary: 'bieżący', warning: 'niedobór czerni', success: 'klucz x'},
  programs: {
    parseInput: text => ({
      history: [...text.matchAll(/([-+?])\s+(-?\d+)/g)].map(
        ([, command, key]) => ({type: COMMANDS[command], key: Number(key)}),
      ),
    }),
    formatOutput: ({root, answers}) =>
      formatLines([
        ...answers,
        listPreorder(root).map(({key, color}) =>
          color === 'red' ? `${key}*` : key,
        ),
      ]),
  },
});
