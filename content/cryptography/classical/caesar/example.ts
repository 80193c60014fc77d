import {addTitle, drawArrayRows, stackVertically, type Drawing} from '@kit';
import {
  defineChoiceField,
  defineExample,
  defineIntegerField,
  defineTextField,
  formatDecimal,
  type Steps,
} from '@player';
import {
  ALPHABET,
  encryptCaesar,
  getLetterIndex,
  traceCaesar,
  type State,
} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  start: [1],
  shift: [4, 5, 6],
  copy: [3],
  finish: [7],
};

const ROW_LAYOUT = {
  columns: 13,
  cellWidth: 19.5,
  cellHeight: 24,
  rowGap: 2,
  font: 'mono',
} as const;

function describeState(state: State, signedKey: number): string {
  const {action, characters, output, index, shift} = state;
  switch (action) {
    case 'start':
      return `Obliczamy przesunięcie: ${formatDecimal(signedKey)} mod 26 = ${shift}. Litera A przejdzie więc na ${ALPHABET[shift]}.`;
    case 'shift': {
      const x = getLetterIndex(characters[index]);
      const y = getLetterIndex(output[index]);
      return `Litera „${characters[index]}” ma numer ${x}. Ponieważ (${x} + ${shift}) mod 26 = ${y}, zapisujemy „${output[index]}”.`;
    }
    case 'copy':
      return characters[index] === ' '
        ? 'Spacja nie jest literą, więc zostaje bez zmian.'
        : `Znak „${characters[index]}” nie należy do alfabetu A–Z, więc zostaje bez zmian.`;
    case 'finish':
      return `Po przesunięciu liter o ${shift} otrzymujemy „${output.join('')}”.`;
  }
}

function drawState({action, characters, output, index, shift}: State): Drawing {
  const letterIndex =
    action === 'shift' ? getLetterIndex(characters[index]) : -1;
  const alphabetTones = [...ALPHABET].map(
    (_, column) => column === letterIndex && 'primary',
  );
  const alphabets = drawArrayRows(
    [
      {label: 'przed', values: ALPHABET, tones: alphabetTones},
      {
        label: 'po',
        values: encryptCaesar(ALPHABET, shift),
        tones: alphabetTones,
      },
    ],
    ROW_LAYOUT,
  );
  const texts = drawArrayRows(
    [
      {
        label: 'tekst',
        values: characters,
        tones: column => column === index && 'primary',
      },
      {
        label: 'wynik',
        values: characters.map((_, column) => output[column] ?? null),
        tones: column =>
          column === index ? 'primary' : column < index && 'success',
      },
    ],
    ROW_LAYOUT,
  );
  return stackVertically(
    [texts, addTitle(alphabets, `alfabet przesunięty o ${shift}`)],
    {align: 'start'},
  );
}

export default defineExample({
  title: 'Szyfr Cezara',
  fields: {
    text: defineTextField({
      label: 'Tekst',
      default: 'RZYM CZEKA',
      maxLength: 26,
      samples: [
        'LEGION RUSZA',
        'MOST NA RENIE',
        'ZIMA W GALII',
        'Przekraczamy Rubikon',
        'Uczta o zmroku',
        'Wracam 15 marca',
      ],
    }),
    key: defineIntegerField({
      label: 'Klucz',
      default: 3,
      min: -9999,
      max: 9999,
      random: random => random.integer(1, 25),
    }),
    mode: defineChoiceField({
      label: 'Działanie',
      default: 'encrypt',
      options: {encrypt: 'Szyfruj', decrypt: 'Odszyfruj'},
    }),
  },
  presets: {
    Odszyfrowanie: {text: 'UCBP FCHND', key: 3, mode: 'decrypt'},
    ROT13: {text: 'Winny jest lokaj', key: 13, mode: 'encrypt'},
    'Duży klucz': {text: 'WYSPA', key: 107, mode: 'encrypt'},
  },
  pseudocode: ({mode}) => [
    mode === 'encrypt' ? 'k ← k mod 26' : 'k ← (−k) mod 26',
    'dla i = 0, 1, …, n − 1 wykonuj',
    '  jeżeli s[i] jest literą A–Z to',
    '    x ← numer litery s[i]',
    '    y ← (x + k) mod 26',
    '    s[i] ← litera o numerze y',
    'zwróć s',
  ],
  *run({text, key, mode}): Steps<State> {
    const signedKey = mode === 'encrypt' ? key : -key;
    let letterCount = 0;
    for (const state of traceCaesar(text, signedKey)) {
      if (state.action === 'shift') {
        letterCount++;
      }
      yield {
        state,
        line: LINES[state.action],
        counters: {'Przesunięte litery': letterCount},
        message: describeState(state, signedKey),
      };
    }
  },
  draw: drawState,
  legend: {primary: 'bieżący znak', success: 'gotowe'},
  programs: {
    parseInput(input) {
      const [key, text] = input.split('\n');
      return {key: Number(key), text};
    },
    formatOutput({output, shift}) {
      const ciphertext = output.join('');
      return `${ciphertext}\n${encryptCaesar(ciphertext, -shift)}`;
    },
  },
});
