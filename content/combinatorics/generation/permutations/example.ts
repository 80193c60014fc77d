import {drawArray, drawText, overlay, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerField,
  defineIntegerListField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {advancePermutation, type Step} from './algorithm';

const MAX_CALL_COUNT = 120;
/** The longest list whose permutations all fit in `MAX_CALL_COUNT` calls. */
const MAX_ENUMERATED_LENGTH = 5;
const VISIBLE_HISTORY_LENGTH = 6;
const HISTORY_TOP = 90;

interface State extends Omit<Step, 'action'> {
  action: Step['action'] | 'start';
  history: number[][];
}

const LINES: Record<State['action'], number[]> = {
  start: [1],
  extendSuffix: [2, 3, 4],
  findPivot: [2, 3],
  finish: [5],
  skipCandidate: [7, 8],
  findSuccessor: [7],
  swap: [9],
  reverse: [10, 11],
};

function formatValues(values: number[]): string {
  return values.map(value => formatDecimal(value)).join(', ');
}

function describeStep({action, values, i, j = i}: Step): string {
  const labels = values.map(value => formatDecimal(value));
  switch (action) {
    case 'extendSuffix':
      return `${labels[i]} ≥ ${labels[i + 1]}, więc ${labels[i]} należy do nierosnącej końcówki. Idziemy w lewo.`;
    case 'findPivot':
      return `${labels[i]} < ${labels[i + 1]}, więc zwiększymy element a[${i}] = ${labels[i]}.`;
    case 'skipCandidate':
      return `${labels[j]} ≤ ${labels[i]}, więc ta zamiana nie zwiększyłaby a[${i}]. Szukamy dalej.`;
    case 'findSuccessor':
      return `${labels[j]} to najmniejsza liczba w końcówce większa od ${labels[i]}.`;
    case 'swap':
      return `Zamieniamy ${labels[j]} z ${labels[i]}. Końcówka pozostaje nierosnąca.`;
    case 'reverse':
      return `Po odwróceniu końcówki mamy następną permutację: ${formatValues(values)}.`;
    case 'finish':
      return `Cała tablica jest nierosnąca, więc ${formatValues(values)} to ostatnia permutacja.`;
  }
}

function drawState({action, values, i, j, history}: State): Drawing {
  const isInProgress = !['start', 'reverse', 'finish'].includes(action);
  const array = drawArray(values, {
    indexSide: 'top',
    tones(index) {
      if (!isInProgress) {
        return 'success';
      }
      if (index === j) {
        return 'warning';
      }
      return index === i ? 'accent' : index > i && 'info';
    },
    pointers: [
      isInProgress && {index: i, label: 'i', tone: 'accent'},
      j !== undefined && {index: j, label: 'j', tone: 'warning'},
    ],
  });
  const lines = history.slice(-VISIBLE_HISTORY_LENGTH).map(formatValues);
  const lastCell = array.getCellBox(values.length - 1);
  return overlay(
    array,
    drawText(
      ['ostatnio wypisane:', ...lines].join('\n'),
      {x: (lastCell.x + lastCell.width) / 2, y: HISTORY_TOP},
      {anchor: 'top', color: 'text-secondary'},
    ),
  );
}

export default defineExample({
  title: 'Następna permutacja',
  fields: {
    values: defineIntegerListField({
      label: 'Początkowe ustawienie',
      default: [2, 3, 6, 5, 4, 1],
      min: -99,
      max: 99,
      maxLength: 8,
      random: random => random.shuffle([1, 2, 3, 4, 5, 6]),
    }),
    callCount: defineIntegerField({
      label: 'Ile następnych permutacji',
      default: 4,
      min: 1,
      max: MAX_CALL_COUNT,
      random: false,
    }),
  },
  presets: {
    'Wszystkie dla trzech liczb': {values: [1, 2, 3], callCount: 6},
    'Z powtórzeniami': {values: [1, 2, 2, 3], callCount: 12},
    Ostatnia: {values: [5, 4, 3, 2, 1]},
  },
  pseudocode: [
    'i ← n − 2',
    'dopóki i ≥ 0 oraz',
    '    a[i] ≥ a[i + 1] wykonuj',
    '  i ← i − 1',
    'jeżeli i < 0 to zwróć fałsz',
    'j ← n − 1',
    'dopóki a[j] ≤ a[i] wykonuj',
    '  j ← j − 1',
    'zamień a[i] z a[j]',
    'odwróć a[i + 1..n − 1]',
    'zwróć prawda',
  ],
  *run({values, callCount}): Steps<State> {
    const history = [[...values]];
    yield {
      state: {action: 'start', values, i: values.length - 2, history},
      line: LINES.start,
      message: `Zaczynamy od ustawienia ${formatValues(values)}.`,
      counters: {Permutacje: 1},
    };
    for (let call = 0; call < callCount; call++) {
      for (const step of advancePermutation(values)) {
        if (step.action === 'reverse') {
          history.push(step.values);
        }
        yield {
          state: {...step, history},
          line: LINES[step.action],
          message: describeStep(step),
          counters: {Permutacje: history.length},
        };
        if (step.action === 'finish') {
          return;
        }
      }
    }
  },
  draw: drawState,
  legend: {info: 'końcówka', warning: 'kandydat do zamiany', success: 'gotowa'},
  programs: {
    parseInput(text) {
      const [n, ...values] = readNumbers(text);
      if (n > MAX_ENUMERATED_LENGTH) {
        return null;
      }
      return {values: values.sort((a, b) => a - b), callCount: MAX_CALL_COUNT};
    },
    formatOutput: ({history}) =>
      [...history.map(values => values.join(' ')), history.length].join('\n'),
  },
});
