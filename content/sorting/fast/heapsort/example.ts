import {
  drawArray,
  drawHeap,
  stackVertically,
  type Drawing,
  type Tone,
} from '@kit';
import {
  defineExample,
  defineIntegerListField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {heapsort, type State} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  startSift: [2, 3],
  endBuild: [4],
  extract: [5, 6],
  chooseChild: [9],
  compare: [10],
  swap: [11, 12],
  finish: [],
};

function describeState({action, values, index, otherIndex}: State): string {
  const labels = values.map(value => formatDecimal(value));
  const current = labels[index];
  const other = labels[otherIndex];
  switch (action) {
    case 'startSift':
      return `Budujemy kopiec: przesiewamy w dół a[${index}] = ${current}.`;
    case 'chooseChild':
      return `Dzieci liczby ${current} to ${labels[2 * index + 1]} i ${labels[2 * index + 2]}. Do porównania z rodzicem wybieramy ${other}.`;
    case 'compare':
      return values[index] >= values[otherIndex]
        ? `${current} ≥ ${other}, więc rodzic zostaje na miejscu i przesiewanie się kończy.`
        : `${current} < ${other}, więc rodzic łamie warunek kopca.`;
    case 'swap':
      return `Zamieniamy: ${other} idzie w górę, a ${current} opada o poziom.`;
    case 'endBuild':
      return `Kopiec jest gotowy. W korzeniu stoi maksimum, czyli ${labels[0]}.`;
    case 'extract':
      return `Maksimum ${other} opuszcza kopiec i trafia do a[${otherIndex}]. W korzeniu zastępuje je ${current}.`;
    case 'finish':
      return `W kopcu została tylko liczba ${labels[0]}, więc tablica jest posortowana.`;
  }
}

function getTone(state: State, index: number): Tone {
  if (index >= state.size) {
    return 'success';
  }
  if (index === state.index) {
    return 'primary';
  }
  return index === state.otherIndex ? 'warning' : 'neutral';
}

function drawState(state: State): Drawing {
  const {values, size} = state;
  const tones = values.map((_, index) => getTone(state, index));
  // Extracted elements stay in the tree, so that its layout never changes.
  const tree = drawHeap(values, {
    tones,
    edges: index => index >= size && {tone: 'muted', dashed: true},
  });
  return stackVertically([tree, drawArray(values, {tones})]);
}

export default defineExample({
  title: 'Sortowanie przez kopcowanie',
  fields: {
    values: defineIntegerListField({
      label: 'Liczby',
      default: [2, 6, 3, 9, 5, 8, 4],
      min: -99,
      max: 99,
      maxLength: 10,
    }),
  },
  presets: {
    Rosnące: {values: [1, 2, 3, 4, 5, 6, 7]},
    'Gotowy kopiec': {values: [7, 5, 6, 1, 4, 2, 3]},
    Jednakowe: {values: [4, 4, 4, 4, 4, 4, 4]},
  },
  pseudocode: [
    'p ← n div 2 − 1  // ostatni rodzic',
    'dla i = p, p − 1, …, 0 wykonuj',
    '  przesiej(i, n)',
    'dla m = n − 1, n − 2, …, 1 wykonuj',
    '  zamień a[0] z a[m]',
    '  przesiej(0, m)',
    'funkcja przesiej(i, m)',
    '  dopóki 2 · i + 1 < m wykonuj',
    '    d ← indeks większego dziecka',
    '    jeżeli a[i] ≥ a[d] to przerwij',
    '    zamień a[i] z a[d]',
    '    i ← d',
  ],
  *run({values}): Steps<State> {
    const counters = {Porównania: 0, Zamiany: 0};
    for (const state of heapsort(values)) {
      if (state.action === 'chooseChild' || state.action === 'compare') {
        counters.Porównania++;
      } else if (state.action === 'swap' || state.action === 'extract') {
        counters.Zamiany++;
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
  legend: {primary: 'przesiewany', warning: 'porównywany', success: 'gotowe'},
  programs: {
    parseInput: text => ({values: readNumbers(text).slice(1)}),
    formatOutput: ({values}) => values.join(' '),
  },
});
