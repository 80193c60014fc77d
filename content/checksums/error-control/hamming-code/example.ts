import {
  drawArrayRows,
  overlay,
  uniteBoxes,
  type ArrayRow,
  type Tone,
} from '@kit';
import {
  InputError,
  defineExample,
  defineIntegerListField,
  defineTextField,
  formatCount,
  type InputOf,
  type Steps,
} from '@player';
import {
  countGroupOnes,
  encodeHamming,
  extractData,
  flipBits,
  getGroups,
  getPositions,
  insertCheckBits,
  isCheckPosition,
  isInGroup,
  type Word,
} from './algorithm';

const MAX_DATA_LENGTH = 11;
const MAX_WORD_LENGTH = 15;

const fields = {
  data: defineTextField({
    label: 'Bity danych',
    default: '1011',
    maxLength: MAX_DATA_LENGTH,
    alphabet: '01',
  }),
  errorPositions: defineIntegerListField({
    label: 'Pozycje przekłamań',
    hint: 'Numery pozycji słowa kodowego, liczone od 1. Puste pole oznacza brak błędów.',
    default: [6],
    min: 1,
    max: MAX_WORD_LENGTH,
    minLength: 0,
    maxLength: MAX_WORD_LENGTH,
    distinct: true,
    random: random => [random.integer(1, 7)],
  }),
};

type Input = InputOf<typeof fields>;

interface State {
  word: Word;
  syndrome: number;
  /** Keyed by position. */
  bitTones: Partial<Record<number, Tone>>;
  /** Keyed by group. */
  groupTones: Partial<Record<number, Tone>>;
}

function describeGroup(group: number, oneCount: number): string {
  return `Grupa ${group} ma ${formatCount(oneCount, 'jedynkę', 'jedynki', 'jedynek')}`;
}

function* setCheckBits(state: State): Steps<State> {
  for (const group of getGroups(state.word)) {
    const oneCount = countGroupOnes(state.word, group);
    state.word[group - 1] = oneCount % 2;
    state.groupTones = {[group]: 'primary'};
    yield {
      state,
      line: 3,
      message: `${describeGroup(group, oneCount)} wśród danych, więc jej bit kontrolny to ${oneCount % 2}.`,
    };
  }
  state.groupTones = {};
}

function* transmitWord(state: State, errorPositions: number[]): Steps<State> {
  const codeword = state.word.join('');
  state.word = flipBits(state.word, errorPositions);
  for (const position of errorPositions) {
    state.bitTones[position] = 'danger';
  }
  yield {
    state,
    line: [4, 5],
    message:
      errorPositions.length === 0
        ? `Słowo kodowe ${codeword} dociera bez zmian.`
        : `Wysyłamy słowo kodowe ${codeword}, ale dociera ${state.word.join('')}.`,
    counters: {Syndrom: 0},
  };
}

function* checkGroups(state: State): Steps<State> {
  for (const group of getGroups(state.word)) {
    const oneCount = countGroupOnes(state.word, group);
    const isOdd = oneCount % 2 === 1;
    if (isOdd) {
      state.syndrome += group;
    }
    state.groupTones[group] = isOdd ? 'danger' : 'success';
    const verdict = isOdd
      ? `To liczba nieparzysta, więc dodajemy ${group} do syndromu.`
      : 'Parzystość się zgadza.';
    yield {
      state,
      line: isOdd ? [7, 8] : 7,
      message: `${describeGroup(group, oneCount)}. ${verdict}`,
      counters: {Syndrom: state.syndrome},
    };
  }
}

function* correctWord(state: State, data: string): Steps<State> {
  const {syndrome} = state;
  if (syndrome > state.word.length) {
    yield {
      state,
      line: 9,
      message: `Słowo nie ma pozycji ${syndrome}. Błędów było więcej niż jeden i nie da się ich naprawić.`,
    };
    return;
  }
  state.groupTones = {};
  if (syndrome !== 0) {
    state.word = flipBits(state.word, [syndrome]);
    const wasCorrupted = state.bitTones[syndrome] === 'danger';
    state.bitTones[syndrome] = wasCorrupted ? 'success' : 'danger';
    yield {
      state,
      line: 10,
      message: `Syndrom wskazuje pozycję ${syndrome}, więc zmieniamy jej bit na ${state.word[syndrome - 1]}.`,
    };
  }
  const decoded = extractData(state.word);
  yield {
    state,
    line: 11,
    message:
      decoded === data
        ? `Odczytujemy dane ${decoded}, dokładnie te, które wysłano.`
        : `Odczytujemy ${decoded} zamiast ${data}. Więcej niż jeden błąd wystarcza, by zmylić dekoder.`,
  };
}

function createRows(state: State, errorPositions: number[]): ArrayRow[] {
  const {word, bitTones, groupTones} = state;
  const wordRow: ArrayRow = {
    label: 'c',
    values: word,
    indexes: 1,
    tones: index =>
      bitTones[index + 1] ?? (isCheckPosition(index + 1) && 'accent'),
    // A mark under every bit keeps the rows in position when none is selected.
    notes: getPositions(word).map(position =>
      errorPositions.includes(position) ? '✗' : '·',
    ),
  };
  const groupRows = getGroups(word).map((group): ArrayRow => ({
    label: `g_{${group}}`,
    values: word.map((bit, index) =>
      isInGroup(index + 1, group) ? bit : null,
    ),
    tones: index => (isInGroup(index + 1, group) ? groupTones[group] : 'muted'),
  }));
  return [wordRow, ...groupRows];
}

function togglePosition(positions: number[], position: number): number[] {
  return positions.includes(position)
    ? positions.filter(other => other !== position)
    : [...positions, position];
}

/** Accepts a case that encodes one word and then decodes its corrupted copy. */
function parseTransmission(text: string): Input | null {
  const match = /^2\s+K ([01]+)\s+D ([01]+)\s*$/.exec(text);
  if (!match) {
    return null;
  }
  const [, data, received] = match;
  const codeword = encodeHamming(data);
  const errorPositions = getPositions(codeword).filter(
    position => codeword[position - 1] !== Number(received[position - 1]),
  );
  return {data, errorPositions};
}

export default defineExample({
  title: 'Kod Hamminga',
  fields,
  presets: {
    'Bez błędu': {errorPositions: []},
    'Błąd w bicie kontrolnym': {errorPositions: [2]},
    'Dwa błędy': {data: '1011', errorPositions: [1, 2]},
    'Syndrom poza słowem': {data: '10011010', errorPositions: [5, 8]},
  },
  pseudocode: [
    'wpisz dane do słowa c',
    'dla p = 1, 2, 4, … wykonuj',
    '  c[p] ← jedynki(g_{p}) mod 2',
    'prześlij c',
    's ← 0',
    'dla p = 1, 2, 4, … wykonuj',
    '  jeżeli jedynki(g_{p}) mod 2 = 1 to',
    '    s ← s + p',
    'jeżeli s > n to zwróć brak',
    'jeżeli s ≠ 0 to c[s] ← 1 − c[s]',
    'zwróć c bez pozycji 1, 2, 4, …',
  ],
  *run({data, errorPositions}): Steps<State> {
    const word = insertCheckBits(data);
    if (errorPositions.some(position => position > word.length)) {
      throw new InputError(
        `Słowo kodowe tych danych ma tylko pozycje od 1 do ${word.length}.`,
        'errorPositions',
      );
    }
    const state: State = {word, syndrome: 0, bitTones: {}, groupTones: {}};
    yield {
      state,
      line: 1,
      message: `Wpisujemy dane ${data}, omijając pozycje ${getGroups(word).join(', ')}. Wiersz g_{p} pokazuje bity grupy p.`,
    };
    yield* setCheckBits(state);
    yield* transmitWord(state, errorPositions);
    yield* checkGroups(state);
    yield* correctWord(state, data);
  },
  draw(state, stage) {
    const {errorPositions} = stage.input;
    const rows = createRows(state, errorPositions);
    const cells = drawArrayRows(rows, {font: 'mono', cellHeight: 32});
    const buttons = getPositions(state.word).map((position, index) =>
      stage.createButton(
        uniteBoxes(rows.map((_, row) => cells.getCellBox(row, index))),
        `Przełącz błąd na pozycji ${position}`,
        () => ({errorPositions: togglePosition(errorPositions, position)}),
      ),
    );
    return overlay(cells, buttons);
  },
  hint: 'Dotknij kolumny, aby dodać lub usunąć przekłamanie.',
  legend: {
    accent: 'bit kontrolny',
    primary: 'bieżąca grupa',
    danger: 'błąd',
    success: 'zgodne',
  },
  programs: {
    parseInput: parseTransmission,
    formatOutput({word, syndrome}, {data}) {
      const decoded =
        syndrome > word.length ? 'BRAK' : `${extractData(word)} ${syndrome}`;
      return `${encodeHamming(data).join('')}\n${decoded}`;
    },
  },
});
