import {drawArray, drawArrayRows, stackVertically, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerListField,
  defineTextField,
  InputError,
  readNumbers,
  type Steps,
} from '@player';
import {ALPHABET, getRotorName, pressKeys, type KeyPress} from './algorithm';
import {drawCircuit, FORWARD_TONE, RETURN_TONE} from './drawing';

interface State {
  rotorNumbers: readonly number[];
  previousPositions: string;
  positions: string;
  forwardPath: string[];
  returnPath: string[];
  text: string;
  result: string;
  currentIndex: number | null;
}

function parsePlugPairs(plugboard: string): string[] {
  const letters = plugboard.replace(/ /g, '');
  const duplicate = [...letters].find(
    (letter, index) => letters.indexOf(letter) !== index,
  );
  if (duplicate) {
    throw new InputError(
      `Litera ${duplicate} powtarza się, a ma w łącznicy tylko jedno gniazdo.`,
      'plugboard',
    );
  }
  if (letters.length % 2 !== 0) {
    throw new InputError(
      'Jedna z liter nie ma pary. Każdy kabel łączy dwie litery.',
      'plugboard',
    );
  }
  return letters.match(/../g) ?? [];
}

function describeStepping({previousPositions, positions}: KeyPress): string {
  if (positions[0] !== previousPositions[0]) {
    return `Środkowy wirnik był na wycięciu (${previousPositions[1]}), więc ruszają wszystkie trzy`;
  }
  if (positions[1] !== previousPositions[1]) {
    return `Prawy wirnik był na wycięciu (${previousPositions[2]}), więc rusza razem ze środkowym`;
  }
  return 'Rusza tylko prawy wirnik';
}

function describePlugboard([from, to]: string[]): string {
  return from === to
    ? `Łącznica przepuszcza ${from} bez zmiany`
    : `Łącznica zamienia ${from} na ${to}`;
}

function drawState(state: State): Drawing {
  const {positions, previousPositions, text, result, currentIndex} = state;
  return stackVertically(
    [
      drawArray(positions, {
        label: 'okienka',
        font: 'mono',
        cellHeight: 26,
        indexes: false,
        tones: slot => positions[slot] !== previousPositions[slot] && 'warning',
      }),
      drawCircuit(state, 26),
      drawArrayRows(
        [
          {
            label: 'tekst',
            values: text,
            tones: (index: number) => index === currentIndex && FORWARD_TONE,
          },
          {
            label: 'wynik',
            values: [...text].map((_, index) => result[index] ?? null),
            tones: (index: number) => index < result.length && RETURN_TONE,
          },
        ],
        {font: 'mono', cellHeight: 22, rowGap: 3},
      ),
    ],
    {gap: 8},
  );
}

export default defineExample({
  title: 'Symulator Enigmy',
  fields: {
    text: defineTextField({
      label: 'Tekst jawny lub szyfrogram',
      default: 'ALARM',
      maxLength: 14,
      alphabet: ALPHABET,
      samples: ['REJEWSKI', 'ZYGALSKI', 'WARSZAWA', 'POGODA', 'DEPESZA'],
    }),
    rotorNumbers: defineIntegerListField({
      label: 'Wirniki od lewej',
      default: [1, 2, 3],
      min: 1,
      max: 5,
      minLength: 3,
      maxLength: 3,
      distinct: true,
    }),
    rings: defineTextField({
      label: 'Pierścienie',
      default: 'AAA',
      minLength: 3,
      maxLength: 3,
      alphabet: ALPHABET,
    }),
    positions: defineTextField({
      label: 'Pozycje początkowe',
      default: 'ADU',
      minLength: 3,
      maxLength: 3,
      alphabet: ALPHABET,
    }),
    plugboard: defineTextField({
      label: 'Łącznica',
      hint: 'Do 13 par liter, na przykład AG MP. Puste pole to brak kabli.',
      default: 'AG MP ST',
      minLength: 0,
      maxLength: 39,
      alphabet: `${ALPHABET} `,
      random: random =>
        parsePlugPairs(random.shuffle([...ALPHABET]).join(''))
          .slice(0, 6)
          .join(' '),
    }),
  },
  presets: {
    Odszyfrowanie: {
      text: 'MHTIZ',
      rotorNumbers: [1, 2, 3],
      rings: 'AAA',
      positions: 'ADU',
      plugboard: 'AG MP ST',
    },
    'Pięć razy A': {
      text: 'AAAAA',
      rotorNumbers: [1, 2, 3],
      rings: 'AAA',
      positions: 'AAA',
      plugboard: '',
    },
  },
  pseudocode: [
    'dla każdej litery x tekstu wykonuj',
    '  obróć wirniki',
    '  x ← łącznica[x]',
    '  przeprowadź x przez P, S, L',
    '  x ← reflektor[x]',
    '  przeprowadź x wstecz przez L, S, P',
    '  wypisz łącznica[x]',
  ],
  *run({text, rotorNumbers, rings, positions, plugboard}): Steps<State> {
    const plugPairs = parsePlugPairs(plugboard);
    const settings = {rotorNumbers, rings, positions, plugPairs};
    const state: State = {
      rotorNumbers,
      previousPositions: positions,
      positions,
      forwardPath: [],
      returnPath: [],
      text,
      result: '',
      currentIndex: null,
    };
    yield {
      state,
      line: 1,
      counters: {Naciśnięcia: 0},
      message: `Wkładamy wirniki ${rotorNumbers.map(getRotorName).join(', ')} z pierścieniami ${rings} i ustawiamy w okienkach ${positions}.`,
    };
    for (const press of pressKeys(settings, text)) {
      const {forwardPath, returnPath} = press;
      state.currentIndex = state.result.length;
      state.previousPositions = press.previousPositions;
      state.positions = press.positions;
      state.forwardPath = forwardPath.slice(0, 1);
      state.returnPath = [];
      yield {
        state,
        line: 2,
        counters: {Naciśnięcia: state.currentIndex + 1},
        message: `Naciskamy ${forwardPath[0]}. ${describeStepping(press)}: ${press.previousPositions} → ${press.positions}.`,
      };
      state.forwardPath = forwardPath;
      yield {
        state,
        line: [3, 4],
        message: `${describePlugboard(forwardPath)}. Wirniki od prawego do lewego dają ${forwardPath.slice(1).join(' → ')}.`,
      };
      state.returnPath = returnPath.slice(0, 1);
      yield {
        state,
        line: 5,
        message: `Reflektor łączy styk ${forwardPath[forwardPath.length - 1]} ze stykiem ${returnPath[0]} i zawraca prąd.`,
      };
      state.returnPath = returnPath;
      state.result += press.output;
      yield {
        state,
        line: [6, 7],
        message: `Prąd wraca drogą ${returnPath.slice(0, -1).join(' → ')}. ${describePlugboard(returnPath.slice(-2))} i zapala się lampka ${press.output}.`,
      };
    }
    state.currentIndex = null;
    yield {
      state,
      message: `Wynik to ${state.result}. Wpisany przy tych samych ustawieniach początkowych da z powrotem ${text}.`,
    };
  },
  draw: drawState,
  legend: {
    warning: 'obrócony wirnik',
    [FORWARD_TONE]: 'od klawisza',
    [RETURN_TONE]: 'do lampki',
  },
  programs: {
    parseInput(input) {
      const [rotors, rings, positions, plugboard, text] = input.split('\n');
      const rotorNumbers = readNumbers(rotors);
      return {rotorNumbers, rings, positions, plugboard, text};
    },
    formatOutput: ({result}) => result,
  },
});
