import {drawArrayRows, type Drawing, type Tone} from '@kit';
import {
  defineExample,
  defineIntegerListField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {mergeSort, type State} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  baseCase: [2],
  split: [3, 4],
  copy: [5, 6],
  takeLeft: [8, 9],
  takeRight: [10, 11],
  takeRemaining: [13],
  endMerge: [13],
};

function describeMergeEnd({left, right, depth, j}: State): string {
  const result =
    depth === 0
      ? 'Cała tablica jest posortowana.'
      : `Fragment a[${left}..${right}] jest posortowany.`;
  return j <= right
    ? `Lewa połowa się skończyła, a reszta prawej już stoi na miejscu. ${result}`
    : `Obie połowy są przepisane. ${result}`;
}

function describeState(state: State): string {
  const {action, values, buffer, left, middle, right, i, j, k} = state;
  const labels = buffer.map(value => formatDecimal(value));
  switch (action) {
    case 'baseCase':
      return values.length === 0
        ? 'Tablica jest pusta, więc nie ma czego dzielić ani scalać.'
        : `Fragment złożony z samej liczby ${formatDecimal(values[left])} jest już posortowany.`;
    case 'split':
      return `Dzielimy a[${left}..${right}] na a[${left}..${middle}] oraz a[${middle + 1}..${right}].`;
    case 'copy':
      return `Obie połowy a[${left}..${right}] są posortowane. Kopiujemy je do b i zaczynamy scalać.`;
    case 'takeLeft':
      return `${labels[i]} ≤ ${labels[j]}, więc do a[${k}] trafia ${labels[i]} z lewej połowy.`;
    case 'takeRight':
      return `${labels[i]} > ${labels[j]}, więc do a[${k}] trafia ${labels[j]} z prawej połowy.`;
    case 'takeRemaining':
      return `Prawa połowa się skończyła, więc ${labels[i]} trafia do a[${k}] bez porównywania.`;
    case 'endMerge':
      return describeMergeEnd(state);
  }
}

function getArrayTone({action, left, right, k}: State, index: number): Tone {
  if (index < left || index > right) {
    return 'neutral';
  }
  switch (action) {
    case 'split':
      return 'primary';
    case 'copy':
      return 'muted';
    case 'baseCase':
    case 'endMerge':
      return 'success';
    default:
      return index <= k ? 'success' : 'muted';
  }
}

function getBufferTone({middle, right, i, j}: State, index: number): Tone {
  const headIndex = index <= middle ? i : j;
  if (index < headIndex || index > right) {
    return 'muted';
  }
  return index === headIndex ? 'warning' : 'neutral';
}

function drawState(state: State): Drawing {
  const {action, values, buffer, left, middle, right, i, j, k} = state;
  const isWrite =
    action === 'takeLeft' ||
    action === 'takeRight' ||
    action === 'takeRemaining';
  const isMerging = isWrite || action === 'copy';
  return drawArrayRows(
    [
      {
        label: 'a',
        values,
        indexes: true,
        tones: index => getArrayTone(state, index),
        pointers: [isMerging && {index: k, label: 'k', side: 'top'}],
        ranges: [
          action === 'split' && {from: left, to: middle},
          action === 'split' && {from: middle + 1, to: right},
        ],
      },
      {
        label: 'b',
        values: values.map((_, index) =>
          isMerging && left <= index && index <= right ? buffer[index] : null,
        ),
        tones: index => (isMerging ? getBufferTone(state, index) : 'muted'),
        pointers: [
          isMerging && i <= middle && {index: i, label: 'i'},
          isMerging && j <= right && {index: j, label: 'j'},
        ],
        ranges: [
          isMerging && {from: left, to: middle, side: 'bottom'},
          isMerging && {from: middle + 1, to: right, side: 'bottom'},
        ],
      },
    ],
    {
      rowGap: 40,
      arrows: [
        isWrite && {from: [1, action === 'takeRight' ? j : i], to: [0, k]},
      ],
    },
  );
}

export default defineExample({
  title: 'Sortowanie przez scalanie',
  fields: {
    values: defineIntegerListField({
      label: 'Liczby',
      default: [8, 3, 6, 1, 7, 2, 5],
      min: -99,
      max: 99,
      minLength: 0,
      maxLength: 10,
    }),
  },
  presets: {
    Posortowane: {values: [1, 2, 3, 4, 5, 6, 7, 8]},
    'Najwięcej porównań': {values: [1, 5, 3, 7, 2, 6, 4, 8]},
    'Z powtórzeniami': {values: [2, 1, 2, 1, 2, 1]},
  },
  pseudocode: [
    'funkcja sortuj(l, r)',
    '  jeżeli l < r to',
    '    s ← (l + r) div 2',
    '    sortuj(l, s), sortuj(s + 1, r)',
    '    b[l..r] ← a[l..r]',
    '    i ← l, j ← s + 1, k ← l',
    '    dopóki i ≤ s oraz j ≤ r wykonuj',
    '      jeżeli b[i] ≤ b[j] to',
    '        a[k] ← b[i], i ← i + 1',
    '      w przeciwnym razie',
    '        a[k] ← b[j], j ← j + 1',
    '      k ← k + 1',
    '    dopisz resztę lewej połowy',
  ],
  *run({values}): Steps<State> {
    const counters = {Porównania: 0, Scalenia: 0};
    for (const state of mergeSort(values)) {
      if (state.action === 'takeLeft' || state.action === 'takeRight') {
        counters.Porównania++;
      } else if (state.action === 'endMerge') {
        counters.Scalenia++;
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
  legend: {primary: 'dzielone', warning: 'kandydaci', success: 'uporządkowane'},
  programs: {
    parseInput: text => ({values: readNumbers(text).slice(1)}),
    formatOutput: ({values}) => values.join(' '),
  },
});
