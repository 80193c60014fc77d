import {
  drawArrayRows,
  drawBars,
  stackVertically,
  type Drawing,
  type Tone,
} from '@kit';
import {
  InputError,
  defineExample,
  defineIntegerField,
  defineIntegerListField,
  formatDecimal,
  readNumbers,
  type InputOf,
  type Steps,
} from '@player';
import {
  SAMPLE_VALUES,
  SAMPLE_WINDOW_SIZE,
  traceWindowMaxima,
  type State,
} from './algorithm';

const MAX_LENGTH = 10;

const fields = {
  values: defineIntegerListField({
    label: 'Ciąg a',
    default: SAMPLE_VALUES,
    min: -9,
    max: 99,
    maxLength: MAX_LENGTH,
  }),
  windowSize: defineIntegerField({
    label: 'Długość okna k',
    default: SAMPLE_WINDOW_SIZE,
    min: 1,
    max: MAX_LENGTH,
    random: random => random.integer(3, 5),
  }),
};

type Input = InputOf<typeof fields>;

const LINES: Record<State['action'], number[]> = {
  start: [],
  popFront: [3, 4],
  keepFront: [3],
  popBack: [5, 6],
  pushBack: [7],
  output: [8, 9],
  done: [],
};

function describeState(state: State, {values, windowSize}: Input): string {
  const {index, candidates, removedIndex = index, maxima} = state;
  function formatElement(elementIndex: number): string {
    return `a[${elementIndex}] = ${formatDecimal(values[elementIndex])}`;
  }

  switch (state.action) {
    case 'start':
      return `Szukamy maksimów w oknach o długości ${windowSize}. Kolejka kandydatów D jest pusta.`;
    case 'popFront':
      return `Element ${formatElement(removedIndex)} wypada z okna. Stał na przodzie D, więc go usuwamy.`;
    case 'keepFront':
      return `Element ${formatElement(removedIndex)} wypada z okna. Został wyparty już wcześniej, więc D się nie zmienia.`;
    case 'popBack':
      return `Nowy element ${formatElement(index)} wypiera z tyłu ${formatElement(removedIndex)}, który jest starszy i ${values[removedIndex] === values[index] ? 'ma tę samą wartość' : 'mniejszy'}.`;
    case 'pushBack':
      return candidates.length === 1
        ? `Dopisujemy ${formatElement(index)} do pustej kolejki. To teraz jedyny kandydat.`
        : `Kandydat ${formatElement(candidates[candidates.length - 2])} jest większy, więc zostaje. Dopisujemy za nim ${formatElement(index)}.`;
    case 'output':
      return `Maksimum okna a[${index - windowSize + 1}..${index}] stoi na przodzie D: to ${formatElement(candidates[0])}.`;
    case 'done':
      return `Okno doszło do końca ciągu. Wynik: ${maxima.map(value => formatDecimal(value)).join(', ')}.`;
  }
}

function getValueTone(state: State, index: number): Tone {
  if (index === state.removedIndex) {
    return 'danger';
  }
  if (state.action === 'output' && index === state.candidates[0]) {
    return 'success';
  }
  if (index === state.index && !['output', 'done'].includes(state.action)) {
    return 'primary';
  }
  if (state.candidates.includes(index)) {
    return 'warning';
  }
  return index < state.index ? 'muted' : 'neutral';
}

function drawState(state: State, {values, windowSize}: Input): Drawing {
  const {index, candidates, maxima} = state;
  const bars = drawBars(values, {
    height: 70,
    tones: barIndex => getValueTone(state, barIndex),
    ranges: [
      state.action === 'start'
        ? {from: 0, to: windowSize - 1, label: 'pierwsze okno'}
        : {from: Math.max(0, index - windowSize + 1), to: index, label: 'okno'},
    ],
  });
  // Empty cells keep the drawing's size constant between steps.
  const slots = Array.from({length: windowSize}, (_, slot) =>
    slot < candidates.length ? candidates[slot] : null,
  );
  const rows = drawArrayRows(
    [
      {
        label: 'D',
        values: slots.map(slot => (slot === null ? null : values[slot])),
        indexes: slots.map(slot => (slot === null ? '·' : String(slot))),
        tones: candidates.map(candidate => getValueTone(state, candidate)),
      },
      {
        label: 'wynik',
        values: Array.from(
          {length: values.length - windowSize + 1},
          (_, windowIndex) =>
            windowIndex < maxima.length ? maxima[windowIndex] : null,
        ),
        tones: windowIndex => windowIndex < maxima.length && 'success',
      },
    ],
    {cellHeight: 30},
  );
  return stackVertically([bars, rows]);
}

export default defineExample({
  title: 'Maksimum w oknie',
  fields,
  pseudocode: [
    'dla i = 0, 1, …, n − 1 wykonuj',
    '  jeżeli i ≥ k to',
    '    jeżeli przód.numer = i − k to',
    '      usuń przód z D',
    '  dopóki D ma tył ≤ a[i] wykonuj',
    '    usuń tył z D',
    '  dopisz parę (i, a[i]) z tyłu D',
    '  jeżeli i ≥ k − 1 to',
    '    wypisz przód.wartość',
  ],
  *run(input): Steps<State> {
    const {values, windowSize} = input;
    if (windowSize > values.length) {
      throw new InputError(
        `Okno o długości ${windowSize} nie mieści się w ciągu o długości ${values.length}.`,
        'windowSize',
      );
    }
    const counters = {
      Dopisane: 0,
      'Usunięte z tyłu': 0,
      'Usunięte z przodu': 0,
    };
    for (const state of traceWindowMaxima(values, windowSize)) {
      if (state.action === 'pushBack') {
        counters.Dopisane++;
      } else if (state.action === 'popBack') {
        counters['Usunięte z tyłu']++;
      } else if (state.action === 'popFront') {
        counters['Usunięte z przodu']++;
      }
      yield {
        state,
        counters,
        line: LINES[state.action],
        message: describeState(state, input),
      };
    }
  },
  draw: (state, stage) => drawState(state, stage.input),
  legend: {
    primary: 'nowy',
    warning: 'kandydat',
    danger: 'odpada',
    success: 'maksimum',
  },
  presets: {
    Malejący: {values: [9, 8, 7, 6, 5, 4, 3, 2], windowSize: 4},
    Rosnący: {values: [2, 3, 4, 5, 6, 7, 8, 9], windowSize: 4},
    'Nagły poryw': {values: [9, 7, 6, 4, 2, 15, 3, 1], windowSize: 6},
  },
  programs: {
    parseInput(text) {
      const [, windowSize, ...values] = readNumbers(text);
      return windowSize > values.length ? null : {values, windowSize};
    },
    formatOutput: ({maxima}) => maxima.join(' '),
  },
});
