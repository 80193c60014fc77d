import {
  drawArrayRows,
  overlay,
  type ArrayRow,
  type CellTone,
  type Drawing,
} from '@kit';
import {
  defineExample,
  defineTextField,
  type InputOf,
  type Steps,
} from '@player';
import {
  getPatternOffset,
  isComparison,
  searchKmp,
  type State,
} from './algorithm';

const ALPHABET = 'abcdefghijklmnopqrstuvwxyząćęłńóśźż0123456789 ';
const LAYOUT = {cellHeight: 30, maxWidth: 318};

const fields = {
  text: defineTextField({
    label: 'Tekst',
    default: 'ababaabaabac',
    maxLength: 16,
    alphabet: ALPHABET,
    random: random => random.string(14, 'aab'),
  }),
  pattern: defineTextField({
    label: 'Wzorzec',
    default: 'abaaba',
    maxLength: 12,
    alphabet: ALPHABET,
  }),
};

type Input = InputOf<typeof fields>;

function markSpaces(text: string): string {
  return text.replaceAll(' ', '␣');
}

function getLines({phase, action}: State): number[] {
  const callLine = phase === 'table' ? 9 : 12;
  switch (action) {
    case 'start':
      return phase === 'table' ? [7] : [10];
    case 'shorten':
      return [2, 3];
    case 'extend':
      return [4, 5, callLine];
    case 'skip':
      return [4, 6, callLine];
    case 'report':
      return [13, 14, 15];
    case 'finish':
      return [11];
  }
}

function describeComparison(state: State, {text, pattern}: Input): string {
  const {phase, action, index, matched, prefixFunction} = state;
  const [name, scanned] = phase === 'table' ? ['p', pattern] : ['t', text];
  const actual = `${name}[${index}] = „${markSpaces(scanned[index])}”`;
  const expected = `p[${matched}] = „${markSpaces(pattern[matched])}”`;
  const target = phase === 'table' ? `π[${index}]` : 'k';
  if (action === 'extend') {
    return `Znak ${actual} pasuje do p[${matched}], więc ${target} = ${matched + 1}.`;
  }
  if (action === 'shorten') {
    return `Znak ${actual} nie pasuje do ${expected}. Skracamy dopasowanie z ${matched} do π[${matched - 1}] = ${prefixFunction[matched - 1]}.`;
  }
  return `Znak ${actual} nie pasuje do ${expected}. Nie ma czego skracać, więc ${target} = 0.`;
}

function describeState(state: State, input: Input): string {
  const {phase, action, matched, prefixFunction, positions} = state;
  switch (action) {
    case 'start':
      return phase === 'table'
        ? 'Najpierw przykładamy wzorzec do niego samego. Jedna litera ma tylko pusty prefikso-sufiks, więc π[0] = 0.'
        : 'Tablica π jest gotowa. Zaczynamy czytać tekst z k = 0.';
    case 'report':
      return `Cały wzorzec pasuje od indeksu ${getPatternOffset(state)}. Szukamy dalej z k = π[${matched - 1}] = ${prefixFunction[matched - 1]}.`;
    case 'finish':
      return positions.length > 0
        ? `Tekst przeczytany. Początki wystąpień: ${positions.join(', ')}.`
        : 'Tekst przeczytany. Wzorzec w nim nie występuje.';
    default:
      return describeComparison(state, input);
  }
}

function getPatternTone({action, matched}: State, index: number): CellTone {
  if (index < 0 || index > matched) {
    return false;
  }
  if (action === 'report') {
    return index < matched && 'success';
  }
  if (index < matched) {
    return 'primary';
  }
  return action === 'extend' ? 'success' : {tone: 'danger', solid: true};
}

function createScanRows(state: State, {text, pattern}: Input): ArrayRow[] {
  const {phase, action, positions} = state;
  const [label, scanned] = phase === 'table' ? ['p', pattern] : ['t', text];
  const scannedRow = {label, values: markSpaces(scanned), indexes: true};
  if (action === 'start' || action === 'finish') {
    const isInMatch = (index: number) =>
      positions.some(start => start <= index && index < start + pattern.length);
    return [{...scannedRow, tones: index => isInMatch(index) && 'success'}];
  }
  const offset = getPatternOffset(state);
  return [
    {
      ...scannedRow,
      tones: index => getPatternTone(state, index - offset),
      pointers: [{index: state.index, label: 'i', side: 'top'}],
    },
    {
      label: 'p',
      values: markSpaces(pattern).slice(0, scanned.length - offset),
      offset,
      tones: index => getPatternTone(state, index),
    },
  ];
}

/** Includes the value that the state's own comparison determines. */
function getKnownPrefixValues(state: State): number[] {
  const {phase, action, matched, prefixFunction} = state;
  if (phase === 'table' && action === 'extend') {
    return [...prefixFunction, matched + 1];
  }
  if (phase === 'table' && action === 'skip') {
    return [...prefixFunction, 0];
  }
  return prefixFunction;
}

function drawState(state: State, input: Input): Drawing {
  const {phase, action, index, matched} = state;
  const prefixValues = getKnownPrefixValues(state);
  const isTableRead = action === 'shorten' || action === 'report';
  const scan = drawArrayRows(
    createScanRows(state, input).map(row => ({...row, indexSide: 'top'})),
    LAYOUT,
  );
  const table = drawArrayRows(
    [
      {label: 'p', values: markSpaces(input.pattern), indexes: true},
      {
        label: 'π',
        values: Array.from(input.pattern, (_, i) => prefixValues[i]),
        tones: i =>
          isTableRead
            ? i === matched - 1 && 'accent'
            : phase === 'table' && i === index && 'accent',
      },
    ],
    {...LAYOUT, rowGap: 4, origin: {x: 0, y: 112}},
  );
  return overlay(scan, table);
}

export default defineExample({
  title: 'Algorytm KMP',
  fields,
  random(random, {text}) {
    const start = random.integer(0, Math.max(0, text.length - 5));
    return {pattern: text.slice(start, start + 5)};
  },
  presets: {
    'Seria skróceń': {text: 'aaaabaaaaa', pattern: 'aaaaa'},
    'Gęste wystąpienia': {text: 'abababab', pattern: 'abab'},
    'Bez powtórzeń': {text: 'kokos i kot', pattern: 'kot'},
  },
  pseudocode: [
    'funkcja krok(k, c)',
    '  dopóki k > 0 oraz p[k] ≠ c wykonuj',
    '    k ← π[k − 1]',
    '  jeżeli p[k] = c to',
    '    k ← k + 1',
    '  zwróć k',
    'π[0] ← 0',
    'dla i = 1, 2, …, m − 1 wykonuj',
    '  π[i] ← krok(π[i − 1], p[i])',
    'k ← 0',
    'dla i = 0, 1, …, n − 1 wykonuj',
    '  k ← krok(k, t[i])',
    '  jeżeli k = m to',
    '    wypisz i − m + 1',
    '    k ← π[m − 1]',
  ],
  *run(input): Steps<State> {
    const comparisonCounts = {table: 0, search: 0};
    for (const state of searchKmp(input.text, input.pattern)) {
      if (isComparison(state)) {
        comparisonCounts[state.phase]++;
      }
      yield {
        state,
        line: getLines(state),
        message: describeState(state, input),
        counters: {
          'Porównania w p': comparisonCounts.table,
          'Porównania w t': comparisonCounts.search,
        },
      };
    }
  },
  draw: (state, stage) => drawState(state, stage.input),
  legend: {
    primary: 'dopasowane wcześniej',
    success: 'zgodne',
    danger: 'niezgodne',
    accent: 'używana komórka π',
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
