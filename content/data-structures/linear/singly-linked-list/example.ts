import {formatLines} from '@cases';
import {drawLinkedList, type Drawing, type Tone} from '@kit';
import {
  InputError,
  defineExample,
  defineIntegerField,
  defineOperationsField,
  type Steps,
} from '@player';
import {
  SAMPLE_OPERATIONS,
  runOperations,
  type Operation,
  type Pointer,
  type State,
} from './algorithm';

const MAX_NODE_COUNT = 7;
const LINES: Record<State['action'], number[]> = {
  compare: [2, 3],
  found: [2],
  missing: [2],
  create: [5],
  link: [6],
  unlink: [8],
  startReversal: [9],
  reverseLink: [10, 11, 12],
  idle: [],
};
const DETACHED_TONES: Partial<Record<State['action'], Tone>> = {
  create: 'success',
  link: 'success',
  unlink: 'danger',
};

function describeState(state: State): string {
  const {action, values, next, previous, current, tail, key} = state;
  const formatNode = (pointer: Pointer) =>
    pointer === null ? '„brak”' : `węzeł ${values[pointer]}`;
  const formatSuccessor = (pointer: Pointer) =>
    formatNode(pointer === null ? null : next[pointer]);
  const predecessor = previous === null ? 'głowa' : formatNode(previous);
  switch (action) {
    case 'compare':
      return `Szukamy wartości ${key}, a to ${formatNode(current)}. Idziemy dalej.`;
    case 'found':
      return `Znaleźliśmy ${formatNode(current)}.`;
    case 'missing':
      return `Lista się skończyła: nie ma w niej wartości ${key}.`;
    case 'create':
      return `Tworzymy ${formatNode(current)} i ustawiamy jego wskaźnik na ${formatSuccessor(current)}.`;
    case 'link':
      return `Teraz ${predecessor} wskazuje na nowy ${formatNode(current)}${current === tail ? ', który zostaje ogonem' : ''}.`;
    case 'unlink':
      return `Omijamy ${formatNode(current)}: ${predecessor} wskazuje teraz na ${formatSuccessor(current)}.`;
    case 'startReversal':
      return `Część odwrócona jest pusta, a v wskazuje na ${formatNode(current)}.`;
    case 'reverseLink':
      return `Zawracamy wskaźnik: ${predecessor} wskazuje na ${formatSuccessor(previous)}. Przesuwamy p i v.`;
    case 'idle':
      return values.length > 0
        ? `Lista od głowy do ogona: ${values.join(', ')}.`
        : 'Lista jest pusta.';
  }
}

function drawState({
  action,
  values,
  next,
  head,
  tail,
  previous,
  current,
}: State): Drawing {
  const detachedTone = DETACHED_TONES[action];
  const isOnlyNode = current === head && current === tail;
  return drawLinkedList(values, {
    next,
    nullLabel: 'brak',
    detached: detachedTone && current !== null && !isOnlyNode ? [current] : [],
    tones: index => index === current && (detachedTone ?? 'primary'),
    pointers: [
      {index: head, label: 'głowa', tone: 'neutral'},
      {index: tail, label: 'ogon', tone: 'neutral'},
      previous !== null && {index: previous, label: 'p'},
      action !== 'idle' && {index: current, label: 'v'},
    ],
  });
}

/** Returns null for a command that the example does not have. */
function parseOperation(line: string): Operation | null {
  const [command, ...parameters] = line.split(' ');
  const [first, second] = parameters.map(Number);
  switch (command) {
    case 'push_back':
      return {type: 'pushBack', value: first};
    case 'push_front':
      return {type: 'pushFront', value: first};
    case 'insert_after':
      return {type: 'insertAfter', key: first, value: second};
    case 'remove':
      return {type: 'remove', value: first};
    case 'reverse':
      return {type: 'reverse'};
    default:
      return null;
  }
}

export default defineExample({
  title: 'Lista jednokierunkowa',
  fields: {
    history: defineOperationsField({
      parameters: {
        value: defineIntegerField({
          label: 'Wartość x',
          default: 5,
          min: 0,
          max: 99,
        }),
        key: defineIntegerField({
          label: 'Poprzednik y',
          default: 9,
          min: 0,
          max: 99,
        }),
      },
      operations: {
        pushBack: {label: 'Dodaj z tyłu', parameters: ['value']},
        pushFront: {label: 'Dodaj z przodu', parameters: ['value']},
        insertAfter: {label: 'Wstaw za', parameters: ['key', 'value']},
        remove: {label: 'Usuń', parameters: ['value']},
        reverse: {label: 'Odwróć'},
      },
      default: SAMPLE_OPERATIONS,
    }),
  },
  pseudocode: [
    'szukanie: p ← brak, v ← głowa',
    '  dopóki v ma inną wartość wykonuj',
    '    p ← v, v ← v.nast',
    'wstawianie v za p (lub z przodu):',
    '  v.nast ← p.nast (lub głowa)',
    '  p.nast (lub głowa) ← v',
    'usuwanie v:',
    '  p.nast (lub głowa) ← v.nast',
    'odwracanie: p ← brak, v ← głowa',
    '  dopóki v ≠ brak wykonuj',
    '    w ← v.nast, v.nast ← p',
    '    p ← v, v ← w',
    '  zamień głowę z ogonem',
  ],
  *run({history}): Steps<State> {
    const counters = {Porównania: 0};
    for (const state of runOperations(history)) {
      if (state.values.length > MAX_NODE_COUNT) {
        throw new InputError(
          `Rysunek mieści ${MAX_NODE_COUNT} węzłów. Najpierw usuń jeden z nich.`,
        );
      }
      if (state.action === 'compare' || state.action === 'found') {
        counters.Porównania++;
      }
      yield {
        state,
        counters,
        line: LINES[state.action],
        message: describeState(state),
      };
    }
  },
  draw: drawState,
  centered: true,
  legend: {primary: 'bieżący', success: 'nowy', danger: 'usuwany'},
  programs: {
    parseInput(text) {
      const history = text.trim().split('\n').slice(1).map(parseOperation);
      return history.every(operation => operation !== null) ? {history} : null;
    },
    formatOutput({values}, {history}) {
      const misses = [...runOperations(history)].filter(
        ({action}) => action === 'missing',
      );
      return formatLines([...misses.map(() => 'BRAK'), values]);
    },
  },
});
