import {formatLines} from '@cases';
import {drawArray, drawHeap, stackVertically, type Tone} from '@kit';
import {
  InputError,
  defineExample,
  defineIntegerField,
  defineIntegerListField,
  defineOperationsField,
  type Steps,
} from '@player';
import {
  SAMPLE_KEYS,
  SAMPLE_OPERATIONS,
  runOperations,
  type HeapEvent,
  type Operation,
  type State,
} from './algorithm';

interface Frame {
  keys: number[];
  tones: Record<number, Tone>;
  answers: (number | string)[];
}

const MAX_KEY_COUNT = 15;

const FINISH_PREFIXES: Record<Operation['type'], string> = {
  push: 'Po wstawieniu',
  pop: 'Po pobraniu',
  remove: 'Po usunięciu',
};

function describeState({keys, event}: State): string {
  switch (event.action) {
    case 'load':
      return 'Układamy klucze poziomami. Przesiejemy w dół każdego rodzica, zaczynając od ostatniego.';
    case 'built':
      return keys.length > 0
        ? `Kopiec jest zbudowany, a jego minimum to ${keys[0]}.`
        : 'Zaczynamy od pustego kopca.';
    case 'empty':
      return 'Kopiec jest pusty, więc nie ma czego pobrać.';
    case 'append':
      return `Dopisujemy ${keys[event.index]} na końcu tablicy, pod indeksem ${event.index}.`;
    case 'take':
      return `Pobieramy z korzenia minimum, czyli ${keys[0]}.`;
    case 'replace':
      return `Ostatni klucz, ${keys[0]}, przenosimy do korzenia.`;
    case 'missing':
      return `Przejrzeliśmy całą tablicę: nie ma w niej klucza ${event.key}.`;
    case 'find':
      return `Przeglądamy tablicę i znajdujemy ${keys[event.index]} pod indeksem ${event.index}.`;
    case 'overwrite':
      return `Ostatni klucz, ${keys[event.index]}, przenosimy na miejsce usuniętego.`;
    case 'finish':
      return keys.length > 0
        ? `${FINISH_PREFIXES[event.operation.type]} porządek jest zachowany. Minimum to ${keys[0]}.`
        : 'To był jedyny klucz, więc kopiec jest pusty.';
    case 'swap':
      return `Zamieniamy ${keys[event.index]} z ${keys[event.otherIndex]}. Przesiewany klucz ma teraz indeks ${event.index}.`;
    case 'compare': {
      const key = keys[event.index];
      const otherKey = keys[event.otherIndex];
      return event.direction === 'up'
        ? `Rodzicem ${key} jest ${otherKey}, więc klucz ${key < otherKey ? 'musi pójść w górę' : 'zostaje na miejscu'}.`
        : `Najmniejsze dziecko ${key} to ${otherKey}, więc klucz ${key > otherKey ? 'musi zejść niżej' : 'zostaje na miejscu'}.`;
    }
  }
}

function getLine(event: HeapEvent): number | undefined {
  switch (event.action) {
    case 'load':
    case 'built':
      return 1;
    case 'append':
      return 2;
    case 'take':
    case 'empty':
      return 3;
    case 'replace':
      return 4;
    case 'find':
    case 'missing':
      return 5;
    case 'overwrite':
      return 6;
    case 'compare':
      return event.direction === 'up' ? 9 : 12;
    case 'swap':
      return event.direction === 'up' ? 10 : 13;
    case 'finish':
      return undefined;
  }
}

function getTones(event: HeapEvent): Frame['tones'] {
  switch (event.action) {
    case 'compare':
    case 'swap':
      return {[event.index]: 'primary', [event.otherIndex]: 'warning'};
    case 'append':
    case 'replace':
    case 'overwrite':
      return {[event.index]: 'primary'};
    case 'find':
      return {[event.index]: 'danger'};
    case 'load':
      return {};
    default:
      return {0: 'success'};
  }
}

function parseOperation(line: string): Operation {
  const [type, key] = line.split(' ');
  return type === 'push' || type === 'remove'
    ? {type, key: Number(key)}
    : {type: 'pop'};
}

export default defineExample({
  title: 'Kopiec binarny',
  fields: {
    initialKeys: defineIntegerListField({
      label: 'Klucze początkowe',
      default: SAMPLE_KEYS,
      min: 0,
      max: 99,
      minLength: 0,
      maxLength: 12,
    }),
    history: defineOperationsField({
      parameters: {
        key: defineIntegerField({label: 'Klucz', default: 5, min: 0, max: 99}),
      },
      operations: {
        push: {label: 'Wstaw', parameters: ['key']},
        pop: {label: 'Pobierz'},
        remove: {label: 'Usuń', parameters: ['key']},
      },
      default: SAMPLE_OPERATIONS,
    }),
  },
  presets: {
    'Pusty kopiec': {initialKeys: [], history: []},
    Malejąco: {initialKeys: [10, 9, 8, 7, 6, 5, 4, 3, 2, 1], history: []},
  },
  pseudocode: [
    'budowa: w_dół dla rodziców, od końca',
    'wstawianie: dopisz x, w_górę(n − 1)',
    'pobieranie: wynik ← a[0]',
    '  przenieś ostatni do a[0], w_dół(0)',
    'usuwanie: i ← indeks klucza',
    '  przenieś ostatni do a[i]',
    '  w_górę(i), w_dół(i)',
    'w_górę(i): x ← a[i]',
    '  dopóki x < rodzic wykonuj',
    '    zamień x z rodzicem',
    'w_dół(i): x ← a[i]',
    '  dopóki x > mniejsze dziecko wykonuj',
    '    zamień x z tym dzieckiem',
  ],
  *run({initialKeys, history}): Steps<Frame> {
    const answers: Frame['answers'] = [];
    let swapCount = 0;
    for (const state of runOperations(initialKeys, history)) {
      const {keys, event} = state;
      if (keys.length > MAX_KEY_COUNT) {
        throw new InputError(
          `Rysunek mieści ${MAX_KEY_COUNT} kluczy. Pobierz minimum, aby zrobić miejsce.`,
        );
      }
      if (event.action === 'swap') {
        swapCount++;
      } else if (event.action === 'take') {
        answers.push(keys[0]);
      } else if (event.action === 'empty' || event.action === 'missing') {
        answers.push('BRAK');
      }
      yield {
        state: {keys, tones: getTones(event), answers},
        counters: {Klucze: keys.length, Zamiany: swapCount},
        line: getLine(event),
        message: describeState(state),
      };
    }
  },
  draw({keys, tones}) {
    const tree = drawHeap(keys, {tones, nodeSize: 28, levelGap: 14});
    return keys.length > 0
      ? stackVertically([tree, drawArray(keys, {tones, cellHeight: 30})])
      : tree;
  },
  centered: true,
  legend: {
    primary: 'przesiewany',
    warning: 'porównywany',
    success: 'minimum',
    danger: 'usuwany',
  },
  programs: {
    parseInput(text) {
      // The example has no `top` or `change` operation.
      if (/top|change/.test(text)) {
        return null;
      }
      const [keyCount, ...tokens] = text.trim().split(/\s+/);
      return {
        initialKeys: tokens.slice(0, Number(keyCount)).map(Number),
        history: (text.match(/^[a-z].*/gm) ?? []).map(parseOperation),
      };
    },
    formatOutput: ({keys, answers}) => formatLines([...answers, keys]),
  },
});
