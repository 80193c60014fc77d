import {
  drawArray,
  drawArrayRows,
  overlay,
  type ArrayRow,
  type CellTone,
  type Drawing,
} from '@kit';
import {
  defineExample,
  defineTextField,
  formatDecimal,
  type InputOf,
  type Steps,
} from '@player';
import {
  computeGoodSuffixShifts,
  searchBoyerMoore,
  type Attempt,
} from './algorithm';

const ALPHABET = 'abcdefghijklmnopqrstuvwxyząćęłńóśźż0123456789 ';
const CELL_HEIGHT = 30;

const fields = {
  text: defineTextField({
    label: 'Tekst',
    default: 'karta czy tarta',
    maxLength: 16,
    alphabet: ALPHABET,
    random: random => random.string(16, 'abcde'),
  }),
  pattern: defineTextField({
    label: 'Wzorzec',
    default: 'tarta',
    maxLength: 8,
    alphabet: ALPHABET,
  }),
};

type Input = InputOf<typeof fields>;

interface AttemptState {
  action: 'align' | 'match' | 'mismatch' | 'report';
  attempt: Attempt;
  /** The lowest pattern index compared so far; the length before any comparison. */
  index: number;
}

type State = AttemptState | {action: 'finish'; positions: number[]};

const LINES: Record<State['action'], number[]> = {
  align: [7, 8],
  match: [2, 3],
  mismatch: [13, 14, 15],
  report: [10, 11],
  finish: [7],
};

function markSpaces(text: string): string {
  return text.replaceAll(' ', '␣');
}

function* expandAttempt(
  attempt: Attempt,
  patternLength: number,
): Generator<AttemptState> {
  const lowestIndex = patternLength - attempt.comparisonCount;
  yield {action: 'align', attempt, index: patternLength};
  for (let index = patternLength - 1; index >= lowestIndex; index--) {
    const action = index === attempt.mismatchIndex ? 'mismatch' : 'match';
    yield {action, attempt, index};
  }
  if (attempt.mismatchIndex === -1) {
    yield {action: 'report', attempt, index: lowestIndex};
  }
}

function describeMismatch(attempt: Attempt, {text, pattern}: Input): string {
  const {start, mismatchIndex, shift} = attempt;
  const symbol = text[start + mismatchIndex];
  const badSymbolShift = mismatchIndex - pattern.lastIndexOf(symbol);
  const matched = pattern.length - 1 - mismatchIndex;
  const goodSuffixShift = computeGoodSuffixShifts(pattern)[matched];
  return `Znak „${markSpaces(symbol)}” nie pasuje do p[${mismatchIndex}]. Zły znak daje skok ${formatDecimal(badSymbolShift)}, a dobry sufiks g[${matched}] = ${goodSuffixShift}. Skaczemy o ${shift}.`;
}

function describeState(
  {action, attempt, index}: AttemptState,
  input: Input,
): string {
  const {start, knownLength, shift} = attempt;
  switch (action) {
    case 'align':
      return knownLength > 0
        ? `Przykładamy wzorzec od indeksu ${start}. Początek „${markSpaces(input.pattern.slice(0, knownLength))}” pasuje na pewno, więc go pominiemy.`
        : `Przykładamy wzorzec od indeksu ${start} i porównujemy od końca.`;
    case 'match':
      return `Znak t[${start + index}] = „${markSpaces(input.pattern[index])}” zgadza się z p[${index}].`;
    case 'mismatch':
      return describeMismatch(attempt, input);
    case 'report':
      return `Mamy wystąpienie od indeksu ${start}. Skaczemy o okres wzorca, czyli o ${shift}.`;
  }
}

function getPatternTone(
  {attempt, index}: AttemptState,
  patternIndex: number,
): CellTone {
  if (patternIndex < attempt.knownLength) {
    return {tone: 'primary', dashed: true};
  }
  if (patternIndex < index) {
    return false;
  }
  return patternIndex === attempt.mismatchIndex
    ? {tone: 'danger', solid: true}
    : 'success';
}

function createAlignmentRows(state: State, {text, pattern}: Input): ArrayRow[] {
  const textRow: ArrayRow = {
    label: 't',
    values: markSpaces(text),
    indexes: true,
    indexSide: 'top',
  };
  if (state.action === 'finish') {
    const isInMatch = (index: number) =>
      state.positions.some(
        start => start <= index && index < start + pattern.length,
      );
    return [{...textRow, tones: index => isInMatch(index) && 'success'}];
  }
  const {start} = state.attempt;
  const tones = Array.from(pattern, (_, index) => getPatternTone(state, index));
  return [
    {...textRow, tones: index => tones[index - start]},
    {
      label: 'p',
      values: markSpaces(pattern),
      offset: start,
      tones,
      pointers: [
        (state.action === 'match' || state.action === 'mismatch') && {
          index: state.index,
          label: 'j',
        },
      ],
    },
  ];
}

/** Returns the keys with which the step reads the two shift tables. */
function getTableKeys(
  state: State,
  {text, pattern}: Input,
): {badSymbol?: string; matched?: number} {
  if (state.action === 'mismatch') {
    return {
      badSymbol: text[state.attempt.start + state.index],
      matched: pattern.length - 1 - state.index,
    };
  }
  return state.action === 'report' ? {matched: pattern.length} : {};
}

function drawShiftTables(state: State, input: Input): Drawing {
  const {pattern} = input;
  const {badSymbol, matched} = getTableKeys(state, input);
  const symbols = [...new Set(pattern)];
  const lastIndexes = [
    ...symbols.map(symbol => pattern.lastIndexOf(symbol)),
    -1,
  ];
  const layout = {
    indexSide: 'top',
    cellHeight: CELL_HEIGHT,
  } as const;
  return overlay(
    drawArray(lastIndexes, {
      ...layout,
      label: 'ostatni',
      maxWidth: 316,
      indexes: [...symbols.map(markSpaces), 'inne'],
      tones: index =>
        badSymbol !== undefined &&
        lastIndexes[index] === pattern.lastIndexOf(badSymbol) &&
        'accent',
      origin: {x: 42, y: 124},
    }),
    drawArray(computeGoodSuffixShifts(pattern), {
      ...layout,
      label: 'g',
      maxWidth: 278,
      tones: index => index === matched && 'accent',
      origin: {x: 42, y: 180},
    }),
  );
}

export default defineExample({
  title: "Algorytm Boyera-Moore'a",
  fields,
  random(random, {text}) {
    const start = Math.max(0, text.length - random.integer(4, 8));
    return {pattern: text.slice(start, start + 4)};
  },
  presets: {
    'Długie skoki': {text: 'miód albo ser', pattern: 'ser'},
    'Ujemna propozycja': {text: 'chata i tarta', pattern: 'tarta'},
    'Reguła Galila': {text: 'tartartarta', pattern: 'tarta'},
  },
  pseudocode: [
    'funkcja różnica(s, u)',
    '  dla j = m − 1, m − 2, …, u wykonuj',
    '    jeżeli p[j] ≠ t[s + j] to',
    '      zwróć j',
    '  zwróć −1',
    's ← 0, u ← 0',
    'dopóki s ≤ n − m wykonuj',
    '  j ← różnica(s, u)',
    '  jeżeli j = −1 to',
    '    wypisz s',
    '    s ← s + g[m], u ← m − g[m]',
    '  w przeciwnym razie',
    '    zły ← j − ostatni[t[s + j]]',
    '    dobry ← g[m − 1 − j]',
    '    s ← s + max(zły, dobry), u ← 0',
  ],
  *run(input): Steps<State> {
    const positions: number[] = [];
    let attemptCount = 0;
    let comparisonCount = 0;
    for (const attempt of searchBoyerMoore(input.text, input.pattern)) {
      for (const state of expandAttempt(attempt, input.pattern.length)) {
        if (state.action === 'align') {
          attemptCount++;
        } else if (state.action === 'report') {
          positions.push(attempt.start);
        } else {
          comparisonCount++;
        }
        yield {
          state,
          line: LINES[state.action],
          message: describeState(state, input),
          counters: {Przyłożenia: attemptCount, Porównania: comparisonCount},
        };
      }
    }
    const summary =
      positions.length > 0
        ? `Początki wystąpień: ${positions.join(', ')}.`
        : 'Nie ma żadnego wystąpienia.';
    yield {
      state: {action: 'finish', positions},
      line: LINES.finish,
      message: `Wzorzec wystaje poza tekst, więc kończymy. ${summary}`,
    };
  },
  draw: (state, {input}) =>
    overlay(
      drawArrayRows(createAlignmentRows(state, input), {
        cellHeight: CELL_HEIGHT,
      }),
      drawShiftTables(state, input),
    ),
  legend: {
    success: 'zgodne',
    danger: 'niezgodne',
    primary: 'znane z góry',
    accent: 'odczyt z tablicy',
  },
  programs: {
    parseInput(input) {
      const [text, pattern] = input.split('\n');
      return {text, pattern};
    },
    formatOutput: state =>
      state.action === 'finish'
        ? `${state.positions.length}\n${state.positions.join(' ')}`
        : '',
  },
});
