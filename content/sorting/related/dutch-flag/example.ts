import {drawArray, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerField,
  defineIntegerListField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {partitionDutchFlag, type State} from './algorithm';
import {getZoneTone} from './zoneTones';

const LINES: Record<State['action'], number[]> = {
  start: [1],
  inspect: [2, 3],
  moveLeft: [4, 5],
  moveRight: [7, 8, 9],
  keep: [10, 11],
  finish: [12],
};

function describeState(state: State): string {
  const {action, values, pivot, left, current, right} = state;
  const labels = values.map(value => formatDecimal(value));
  const pivotLabel = formatDecimal(pivot);
  switch (action) {
    case 'start':
      return `Dzielimy względem x = ${pivotLabel}. Strefa niezbadana obejmuje całą tablicę.`;
    case 'inspect':
      return `Pierwsza niezbadana liczba to ${labels[current]}. Porównujemy ją z ${pivotLabel}.`;
    case 'moveLeft':
      return left === current
        ? `${labels[left - 1]} < ${pivotLabel}. Równych jeszcze nie ma, więc liczba zamienia się sama ze sobą. Rosną ℓ oraz i.`
        : `${labels[left - 1]} < ${pivotLabel}, więc zamieniamy tę liczbę z pierwszą z równych. Rosną ℓ oraz i.`;
    case 'moveRight':
      return current === right
        ? `${labels[right]} > ${pivotLabel}. To ostatnia niezbadana liczba, więc zamienia się sama ze sobą i dołącza do większych.`
        : `${labels[right]} > ${pivotLabel}, więc ta liczba idzie pod indeks ${right}. Indeks i stoi, bo trzeba jeszcze zbadać ${labels[current]}.`;
    case 'keep':
      return `Liczba ${pivotLabel} jest równa x, więc bez zamiany dołącza do środkowej strefy.`;
    case 'finish':
      return `Koniec podziału. Mniejszych od ${pivotLabel}: ${left}, równych: ${right - left}, większych: ${values.length - right}.`;
  }
}

function drawState(state: State): Drawing {
  const {values, left, current, right} = state;
  return drawArray(values, {
    tones: index => getZoneTone(state, index),
    ranges: [
      {from: 0, to: left - 1, label: '< x', tone: 'danger'},
      {from: left, to: current - 1, label: '= x', tone: 'accent'},
      {from: current, to: right - 1, label: '?'},
      {from: right, to: values.length - 1, label: '> x', tone: 'info'},
    ],
    pointers: [
      {index: left, label: 'ℓ'},
      {index: current, label: 'i'},
      {index: right, label: 'r'},
    ],
  });
}

export default defineExample({
  title: 'Problem flagi holenderskiej',
  fields: {
    values: defineIntegerListField({
      label: 'Liczby',
      default: [7, 5, 2, 9, 5, 1, 8, 3],
      min: -99,
      max: 99,
      minLength: 0,
      maxLength: 10,
      random: random => random.integers(8, 1, 6),
    }),
    pivot: defineIntegerField({
      label: 'Element osiowy x',
      default: 5,
      min: -99,
      max: 99,
    }),
  },
  random: (random, {values}) => ({pivot: random.pick(values)}),
  presets: {
    'Zera, jedynki, dwójki': {values: [1, 0, 2, 1, 2, 0, 2, 0, 1, 0], pivot: 1},
    'Według znaku': {values: [4, -2, 0, 7, -5, 0, -1, 3], pivot: 0},
    'Wszystkie równe': {values: [5, 5, 5, 5, 5], pivot: 5},
  },
  pseudocode: [
    'l ← 0, i ← 0, r ← n',
    'dopóki i < r wykonuj',
    '  jeżeli a[i] < x to',
    '    zamień a[i] z a[l]',
    '    l ← l + 1, i ← i + 1',
    '  w przeciwnym razie',
    '    jeżeli a[i] > x to',
    '      r ← r − 1',
    '      zamień a[i] z a[r]',
    '    w przeciwnym razie',
    '      i ← i + 1',
    'zwróć l, r',
  ],
  *run({values, pivot}): Steps<State> {
    const counters = {Niezbadane: values.length, Zamiany: 0};
    for (const state of partitionDutchFlag(values, pivot)) {
      counters.Niezbadane = state.right - state.current;
      if (state.action === 'moveLeft' || state.action === 'moveRight') {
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
  legend: {
    warning: 'badana',
    danger: 'mniejsze',
    accent: 'równe',
    info: 'większe',
  },
  programs: {
    parseInput: text => {
      const [, pivot, ...values] = readNumbers(text);
      return {values, pivot};
    },
    formatOutput: ({values, left, right}) =>
      `${left} ${right}\n${values.join(' ')}`,
  },
});
