import {drawArrayRows, type Drawing} from '@kit';
import {defineExample, defineTextField, formatCount, type Steps} from '@player';
import {findNaiveMatches, type State} from './algorithm';
import {getPatternTone} from './tones';

const RANDOM_PATTERN_LENGTH = 3;

const LINES: Record<State['action'], number[]> = {
  align: [1, 2],
  match: [3, 4, 5],
  mismatch: [3, 4],
  report: [6, 7],
  finish: [1],
};

function formatCharacter(character: string): string {
  return character === ' ' ? '␣' : character;
}

function describeResult(positions: readonly number[]): string {
  if (positions.length === 0) {
    return 'Żadne położenie nie pasuje, więc wzorzec nie występuje w tekście.';
  }
  const occurrences = formatCount(
    positions.length,
    'wystąpienie',
    'wystąpienia',
    'wystąpień',
  );
  return `Dalej wzorzec się nie mieści. Mamy ${occurrences}: i = ${positions.join(', ')}.`;
}

function describeState(
  {action, shift, matchedCount, positions}: State,
  text: string[],
  pattern: string[],
): string {
  const describePair = (j: number): string =>
    `t[${shift + j}] = „${formatCharacter(text[shift + j])}” i p[${j}] = „${formatCharacter(pattern[j])}”`;
  switch (action) {
    case 'align':
      return `Przykładamy początek wzorca do indeksu ${shift}.`;
    case 'match':
      return `Znaki ${describePair(matchedCount - 1)} są zgodne.`;
    case 'mismatch':
      return `Znaki ${describePair(matchedCount)} się różnią, więc położenie ${shift} odpada.`;
    case 'report':
      return `Cały wzorzec pasuje. Wypisujemy indeks ${shift}.`;
    case 'finish':
      return pattern.length > text.length
        ? `Wzorzec jest dłuższy od tekstu (${pattern.length} > ${text.length}), więc nie może w nim wystąpić.`
        : describeResult(positions);
  }
}

function drawState(state: State, text: string[], pattern: string[]): Drawing {
  const isInOccurrence = (index: number): boolean =>
    state.positions.some(
      start => start <= index && index < start + pattern.length,
    );
  return drawArrayRows([
    {
      label: 't',
      values: text.map(formatCharacter),
      indexes: true,
      tones: index => isInOccurrence(index) && 'success',
      pointers: [
        state.action !== 'finish' && {
          index: state.shift,
          label: 'i',
          side: 'top',
        },
      ],
    },
    {
      label: 'p',
      values: pattern.map(formatCharacter),
      offset: state.shift,
      tones: index =>
        state.action === 'finish' ? 'muted' : getPatternTone(state, index),
    },
  ]);
}

export default defineExample({
  title: 'Naiwne wyszukiwanie wzorca',
  fields: {
    text: defineTextField({
      label: 'Tekst',
      default: 'antananarywa',
      maxLength: 24,
      samples: ['abrakadabra', 'rabarbar', 'kokos i kokon', 'tata i tatarak'],
    }),
    pattern: defineTextField({label: 'Wzorzec', default: 'ana', maxLength: 8}),
  },
  random(random, {text}) {
    const start = random.integer(0, text.length - RANDOM_PATTERN_LENGTH);
    return {pattern: text.slice(start, start + RANDOM_PATTERN_LENGTH)};
  },
  presets: {
    'Najgorszy przypadek': {text: 'aaaaaaaa', pattern: 'aaab'},
    'Najlepszy przypadek': {text: 'aaaaaaaa', pattern: 'baaa'},
    'Nachodzące wystąpienia': {text: 'aaaaa', pattern: 'aa'},
  },
  pseudocode: [
    'dla i = 0, 1, …, n − m wykonuj',
    '  j ← 0',
    '  dopóki j < m oraz',
    '      t[i + j] = p[j] wykonuj',
    '    j ← j + 1',
    '  jeżeli j = m to',
    '    wypisz i',
  ],
  *run(input): Steps<State> {
    const text = [...input.text];
    const pattern = [...input.pattern];
    let comparisonCount = 0;
    for (const state of findNaiveMatches(text, pattern)) {
      if (state.action === 'match' || state.action === 'mismatch') {
        comparisonCount++;
      }
      yield {
        state,
        line: LINES[state.action],
        counters: {
          Porównania: comparisonCount,
          Wystąpienia: state.positions.length,
        },
        message: describeState(state, text, pattern),
      };
    }
  },
  draw: (state, {input}) =>
    drawState(state, [...input.text], [...input.pattern]),
  legend: {primary: 'zgodny znak', danger: 'różnica', success: 'wystąpienie'},
  programs: {
    parseInput(input) {
      const [text, pattern] = input.split('\n');
      return {text, pattern};
    },
    formatOutput: ({positions}) =>
      `${positions.length}\n${positions.join(' ')}`,
  },
});
