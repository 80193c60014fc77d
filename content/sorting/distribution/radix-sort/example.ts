import {drawArray, stackVertically, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerListField,
  readNumbers,
  type Steps,
} from '@player';
import {getDigit, radixSort, type State} from './algorithm';
import {drawBucketColumns} from './drawing';

const LINES: Record<State['action'], number[]> = {
  initialize: [1],
  shift: [],
  distribute: [5, 6],
  collect: [7, 8],
  finish: [2],
};

const DIGIT_NAMES: Record<number, string> = {
  1: 'jedności',
  10: 'dziesiątek',
  100: 'setek',
  1000: 'tysięcy',
};

function describeState({action, values, offset, weight, index}: State): string {
  if (values.length === 0) {
    return 'Tablica jest pusta, więc nie ma czego rozdzielać.';
  }
  const maximum = Math.max(...values);
  switch (action) {
    case 'initialize':
      return offset > 0
        ? `Minimum to −${offset}, więc przed sortowaniem trzeba pozbyć się liczb ujemnych.`
        : `Największa liczba to M = ${maximum}. Zaczynamy od wagi w = 1.`;
    case 'shift':
      return `Do każdej liczby dodajemy ${offset}, co nie zmienia ich porządku. Teraz M = ${maximum}.`;
    case 'distribute': {
      const digit = getDigit(values[index], weight);
      return `Cyfra ${DIGIT_NAMES[weight]} liczby ${values[index]} to ${digit}, więc liczba trafia na koniec kubełka ${digit}.`;
    }
    case 'collect':
      return `Zbieramy kubełki od 0 do 9. Liczby o równej cyfrze ${DIGIT_NAMES[weight]} zachowują kolejność.`;
    case 'finish':
      return offset > 0
        ? `Nie ma więcej cyfr. Odejmujemy z powrotem ${offset} i tablica jest posortowana.`
        : `Waga ${weight} przekracza M = ${maximum}, więc tablica jest posortowana.`;
  }
}

function drawState({action, values, buckets, weight, index}: State): Drawing {
  const activeDigit =
    action === 'distribute' ? getDigit(values[index], weight) : undefined;
  return stackVertically([
    drawArray(values, {
      indexes: false,
      cellWidth: 38,
      tone: action === 'finish' ? 'success' : 'neutral',
      tones: i => (i === index ? 'primary' : i < index && 'muted'),
    }),
    drawBucketColumns(buckets, activeDigit),
  ]);
}

export default defineExample({
  title: 'Sortowanie pozycyjne',
  fields: {
    values: defineIntegerListField({
      label: 'Liczby',
      default: [352, 47, 915, 340, 72, 358, 905],
      min: -999,
      max: 999,
      minLength: 0,
      maxLength: 8,
      random: random => random.integers(7, 0, 999),
    }),
  },
  presets: {
    Ujemne: {values: [4, -15, 23, -8, 0]},
    'Zera w środku': {values: [201, 102, 305, 104]},
    Jednakowe: {values: [42, 42, 42]},
  },
  pseudocode: [
    'w ← 1',
    'dopóki w ≤ M wykonuj',
    '  opróżnij kubełki K[0..9]',
    '  dla każdego x z a wykonuj',
    '    c ← (x div w) mod 10',
    '    dopisz x na koniec K[c]',
    '  a ← połączone K[0], …, K[9]',
    '  w ← w · 10',
  ],
  *run({values}): Steps<State> {
    const counters = {Przebiegi: 0, 'Odczytane cyfry': 0};
    for (const state of radixSort(values)) {
      if (state.action === 'distribute') {
        counters['Odczytane cyfry']++;
      } else if (state.action === 'collect') {
        counters.Przebiegi++;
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
  legend: {primary: 'bieżąca liczba', warning: 'w kubełku', success: 'gotowe'},
  programs: {
    parseInput: text => ({values: readNumbers(text).slice(1)}),
    formatOutput: ({values}) => values.join(' '),
  },
});
