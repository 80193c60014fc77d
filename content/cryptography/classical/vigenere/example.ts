import {drawArray, drawArrayRows, stackVertically, type Drawing} from '@kit';
import {
  defineChoiceField,
  defineExample,
  defineTextField,
  type Steps,
} from '@player';
import {
  ALPHABET,
  getLetterIndex,
  traceVigenere,
  type Mode,
  type Substitution,
} from './algorithm';

interface State {
  characters: string[];
  key: string;
  substitutions: Substitution[];
  /** The index of the current character, or null outside the loop. */
  index: number | null;
}

function describeSubstitution(
  {input, output, keyIndex}: Substitution,
  key: string,
  mode: Mode,
): string {
  if (keyIndex === null) {
    const subject = input === ' ' ? 'Spacja' : `Znak „${input}”`;
    return `${subject} nie należy do alfabetu A–Z, więc się nie zmienia i nie zużywa litery klucza.`;
  }
  const letterIndex = getLetterIndex(input);
  const shift = getLetterIndex(key[keyIndex]);
  const expression =
    mode === 'encrypt'
      ? `${letterIndex} + ${shift}`
      : `${letterIndex} − ${shift} + 26`;
  return `Litera „${input}” (${letterIndex}) trafia na literę klucza „${key[keyIndex]}” (${shift}): (${expression}) mod 26 = ${getLetterIndex(output)}, czyli „${output}”.`;
}

function formatResult({substitutions}: State): string {
  return substitutions.map(({output}) => output).join('');
}

function drawState({characters, key, substitutions, index}: State): Drawing {
  const keyIndexes = characters.map(
    (_, column) => substitutions[column]?.keyIndex ?? null,
  );
  const currentKeyIndex = index === null ? null : keyIndexes[index];
  const keyRow = drawArray(key, {
    label: 'k',
    indexes: false,
    notes: [...key].map(letter => String(getLetterIndex(letter))),
    tones: column => column === currentKeyIndex && 'accent',
    cellHeight: 30,
    font: 'mono',
  });
  const textRows = drawArrayRows(
    [
      {
        label: 'tekst',
        values: characters,
        tones: column => column === index && 'primary',
      },
      {
        label: 'klucz',
        values: keyIndexes.map(keyIndex =>
          keyIndex === null ? null : key[keyIndex],
        ),
        tones: column =>
          column === index && currentKeyIndex !== null && 'accent',
      },
      {
        label: 'wynik',
        values: characters.map(
          (_, column) => substitutions[column]?.output ?? null,
        ),
        tones: column => column < substitutions.length && 'success',
      },
    ],
    {columns: 13, cellHeight: 28, rowGap: 2, font: 'mono'},
  );
  return stackVertically([keyRow, textRows]);
}

export default defineExample({
  title: "Szyfr Vigenère'a",
  fields: {
    text: defineTextField({
      label: 'Tekst',
      default: 'ATAK ZA LASEM',
      maxLength: 26,
      samples: [
        'ARMATA NA WALE',
        'KURIER JEST SZPIEGIEM',
        'Brama otwarta',
        'Czekaj na znak',
        'ABRAKADABRA',
        'Wymarsz o 5 rano',
      ],
    }),
    key: defineTextField({
      label: 'Klucz',
      default: 'SOWA',
      maxLength: 12,
      alphabet: ALPHABET,
      samples: ['LIS', 'KOT', 'WILK', 'BORSUK', 'SARNA', 'KRUK'],
    }),
    mode: defineChoiceField({
      label: 'Działanie',
      default: 'encrypt',
      options: {encrypt: 'Szyfruj', decrypt: 'Odszyfruj'},
    }),
  },
  presets: {
    Odszyfrowanie: {text: 'SHWK RO HAKSI', key: 'SOWA', mode: 'decrypt'},
    'Same litery A': {text: 'AAAAAAAAAAAA', key: 'SOWA', mode: 'encrypt'},
    'Jak u Cezara': {text: 'ATAK ZA LASEM', key: 'D', mode: 'encrypt'},
  },
  pseudocode: ({mode}) => [
    'j ← 0',
    'dla i = 0, 1, …, n − 1 wykonuj',
    '  jeżeli s[i] jest literą A–Z to',
    mode === 'encrypt'
      ? '    p ← numer(k[j mod m])'
      : '    p ← 26 − numer(k[j mod m])',
    '    y ← (numer(s[i]) + p) mod 26',
    '    s[i] ← litera(y), j ← j + 1',
    'zwróć s',
  ],
  *run({text, key, mode}): Steps<State> {
    const state: State = {
      characters: [...text],
      key,
      substitutions: [],
      index: null,
    };
    const shifts = [...key].map(getLetterIndex).join(', ');
    let letterCount = 0;
    yield {
      state,
      line: 1,
      counters: {'Licznik liter j': letterCount},
      message: `Klucz ${key} wyznacza powtarzany w kółko ciąg przesunięć: ${shifts}.`,
    };
    for (const substitution of traceVigenere(text, key, mode)) {
      const isLetter = substitution.keyIndex !== null;
      if (isLetter) {
        letterCount++;
      }
      state.index = state.substitutions.length;
      state.substitutions.push(substitution);
      yield {
        state,
        line: isLetter ? [4, 5, 6] : 3,
        counters: {'Licznik liter j': letterCount},
        message: describeSubstitution(substitution, key, mode),
      };
    }
    state.index = null;
    const resultName = mode === 'encrypt' ? 'Szyfrogram' : 'Tekst jawny';
    yield {
      state,
      line: 7,
      message: `${resultName} to „${formatResult(state)}”.`,
    };
  },
  draw: drawState,
  legend: {primary: 'bieżący znak', accent: 'litera klucza', success: 'gotowe'},
  programs: {
    parseInput(input) {
      const [key, queryCount, command] = input.split('\n');
      if (Number(queryCount) !== 1) {
        return null;
      }
      const mode: Mode = command.startsWith('E') ? 'encrypt' : 'decrypt';
      return {key: key.toUpperCase(), text: command.slice(2), mode};
    },
    formatOutput: formatResult,
  },
});
