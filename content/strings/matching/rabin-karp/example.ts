import {drawArrayRows, type CellTone, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerField,
  defineTextField,
  type Steps,
} from '@player';
import {
  getSymbolValue,
  searchRabinKarp,
  type SearchInput,
  type State,
} from './algorithm';

const ALPHABET = '0123456789abcdefghijklmnopqrstuvwxyząćęłńóśźż ';

const LINES: Record<State['action'], number[]> = {
  prepare: [1, 2],
  start: [3],
  reject: [5],
  collide: [5, 6],
  report: [5, 6, 7],
  roll: [9, 10, 11],
  finish: [4],
};

const WINDOW_TONES: Record<State['action'], CellTone> = {
  prepare: false,
  start: 'primary',
  roll: 'primary',
  reject: 'primary',
  collide: {tone: 'danger', dashed: true},
  report: 'success',
  finish: false,
};

function markSpaces(text: string): string {
  return text.replaceAll(' ', '␣');
}

function describeRoll(state: State, input: SearchInput): string {
  const {text, pattern, base, modulus} = input;
  const start = state.windowHashes.length - 1;
  const [previousHash, hash] = state.windowHashes.slice(-2);
  const outgoing = text[start - 1];
  const incoming = text[start + pattern.length - 1];
  const difference = `${previousHash} − ${getSymbolValue(outgoing)} · ${state.weight}`;
  return `Usuwamy „${markSpaces(outgoing)}” i dopisujemy „${markSpaces(incoming)}”: h = ((${difference}) · ${base} + ${getSymbolValue(incoming)}) mod ${modulus} = ${hash}.`;
}

function describeState(state: State, input: SearchInput): string {
  const {action, patternHash, weight, windowHashes, positions} = state;
  const start = windowHashes.length - 1;
  const windowText = markSpaces(
    input.text.slice(start, start + input.pattern.length),
  );
  switch (action) {
    case 'prepare':
      return `Wzorzec ma hasz ${patternHash}. Pierwszy znak okna liczy się z wagą w = ${weight}.`;
    case 'start':
      return `Hasz pierwszego okna, „${windowText}”, liczymy ze wszystkich jego znaków: h = ${windowHashes[start]}.`;
    case 'roll':
      return describeRoll(state, input);
    case 'reject':
      return `${windowHashes[start]} ≠ ${patternHash}, więc okno „${windowText}” odpada bez porównywania znaków.`;
    case 'collide':
      return `Okno „${windowText}” też ma hasz ${patternHash}, ale różni się od wzorca. To kolizja.`;
    case 'report':
      return `Zgadza się i hasz ${patternHash}, i każdy znak. Wzorzec występuje od indeksu ${start}.`;
    case 'finish':
      if (windowHashes.length === 0) {
        return 'Wzorzec jest dłuższy niż tekst, więc nie ma żadnego okna.';
      }
      return positions.length > 0
        ? `Okna się skończyły. Początki wystąpień: ${positions.join(', ')}.`
        : 'Żadne okno nie jest równe wzorcowi.';
  }
}

function drawState(state: State, {text, pattern}: SearchInput): Drawing {
  const {action, patternHash, windowHashes, positions} = state;
  const start = Math.max(0, windowHashes.length - 1);
  const tone = WINDOW_TONES[action];
  const isInWindow = (windowStart: number, index: number) =>
    windowStart <= index && index < windowStart + pattern.length;
  const windowCount = Math.max(0, text.length - pattern.length + 1);
  return drawArrayRows([
    {
      label: 't',
      values: markSpaces(text),
      indexes: true,
      tones: index =>
        action === 'finish'
          ? positions.some(position => isInWindow(position, index)) && 'success'
          : isInWindow(start, index) && tone,
    },
    {
      label: 'p',
      values: markSpaces(pattern),
      offset: start,
      tone,
      ranges: [
        {
          from: 0,
          to: pattern.length - 1,
          label: `cel = ${patternHash}`,
          side: 'bottom',
        },
      ],
    },
    {
      label: 'h',
      values: Array.from({length: windowCount}, (_, i) => windowHashes[i]),
      tones: index =>
        positions.includes(index) ? 'success' : index === start && tone,
    },
  ]);
}

export default defineExample({
  title: 'Algorytm Karpa-Rabina',
  fields: {
    text: defineTextField({
      label: 'Tekst',
      default: '6183527146',
      maxLength: 14,
      alphabet: ALPHABET,
      hint: 'Do 14 cyfr, liter lub spacji. Cyfry mają wartości 0–9, a pozostałe znaki swoje kody.',
      random: random => random.string(12, '0123456789'),
    }),
    pattern: defineTextField({
      label: 'Wzorzec',
      default: '527',
      maxLength: 8,
      alphabet: ALPHABET,
    }),
    base: defineIntegerField({
      label: 'Podstawa B',
      default: 10,
      min: 1,
      max: 999,
      random: false,
    }),
    modulus: defineIntegerField({
      label: 'Moduł M',
      default: 13,
      min: 2,
      max: 100,
      random: false,
    }),
  },
  random(random, {text}) {
    const start = random.integer(0, Math.max(0, text.length - 3));
    return {pattern: text.slice(start, start + 3)};
  },
  presets: {
    'Zły moduł': {text: '2752572527', pattern: '527', base: 10, modulus: 9},
    Litery: {text: 'abrakadabra', pattern: 'abra', base: 257, modulus: 97},
    'Same wystąpienia': {
      text: '7777777',
      pattern: '777',
      base: 10,
      modulus: 13,
    },
  },
  pseudocode: [
    'w ← B^{m−1} mod M',
    'cel ← H(p)',
    'h ← H(t[0..m − 1])',
    'dla s = 0, 1, …, n − m wykonuj',
    '  jeżeli h = cel to',
    '    jeżeli t[s..s + m − 1] = p to',
    '      wypisz s',
    '  jeżeli s < n − m to',
    '    u ← t[s] · w mod M',
    '    h ← (h + M − u) mod M',
    '    h ← (h · B + t[s + m]) mod M',
  ],
  *run(input): Steps<State> {
    let collisionCount = 0;
    for (const state of searchRabinKarp(input)) {
      if (state.action === 'collide') {
        collisionCount++;
      }
      yield {
        state,
        line: LINES[state.action],
        message: describeState(state, input),
        counters: {
          Okna: state.windowHashes.length,
          Kolizje: collisionCount,
          Wystąpienia: state.positions.length,
        },
      };
    }
  },
  draw: (state, stage) => drawState(state, stage.input),
  legend: {
    primary: 'okno i jego hasz',
    danger: 'kolizja',
    success: 'wystąpienie',
  },
  programs: {
    parseInput(input) {
      const [text, pattern] = input.split('\n');
      return {text, pattern};
    },
    formatOutput: ({positions}) =>
      `${positions.length}\n${positions.join(' ')}`,
  },
});
