import {drawArray, type Drawing} from '@kit';
import {
  defineExample,
  defineTextField,
  defineToggleField,
  formatCount,
  formatDecimal,
  type Steps,
} from '@player';
import {checkPalindrome, normalizeText, type State} from './algorithm';
import {getCharacterTone} from './tones';

const LINES: Record<State['action'], number[]> = {
  start: [1],
  match: [3, 5],
  reject: [3, 4],
  accept: [6],
};

function formatCharacter(character: string): string {
  return character === ' ' ? '␣' : character;
}

function describeState({action, characters, left, right}: State): string {
  const describeCharacter = (index: number): string =>
    `s[${index}] = „${formatCharacter(characters[index])}”`;
  switch (action) {
    case 'start':
      return `Sprawdzany napis ma ${formatCount(characters.length, 'znak', 'znaki', 'znaków')}, więc zaczynamy od indeksów 0 i ${formatDecimal(right)}.`;
    case 'match':
      return `Znaki ${describeCharacter(left)} i ${describeCharacter(right)} są równe. Przesuwamy oba indeksy do środka.`;
    case 'reject':
      return `Znaki ${describeCharacter(left)} i ${describeCharacter(right)} są różne. To nie jest palindrom.`;
    case 'accept':
      return left === right
        ? `Został tylko środkowy znak ${describeCharacter(left)}, który nie potrzebuje pary. To palindrom.`
        : `Indeksy ${left} i ${formatDecimal(right)} minęły się, więc nie została żadna para. To palindrom.`;
  }
}

function drawState(state: State): Drawing {
  const hasCharacters = state.characters.length > 0;
  return drawArray(state.characters.map(formatCharacter), {
    tones: index => getCharacterTone(state, index),
    pointers: [
      hasCharacters && {index: state.left, label: 'ℓ'},
      hasCharacters && {index: state.right, label: 'r'},
    ],
  });
}

export default defineExample({
  title: 'Czy to palindrom?',
  fields: {
    text: defineTextField({
      label: 'Słowo lub zdanie',
      default: 'Kobyła ma mały bok',
      maxLength: 30,
      samples: [
        'Kajak i kajak',
        'Oko w oko',
        'Kot ma potok',
        '22.02.2022',
        'zaraz',
        'potop',
        'tatar',
        'kabłąk',
      ],
    }),
    shouldNormalize: defineToggleField({
      label: 'Pomijaj odstępy, interpunkcję i wielkość liter',
      default: true,
    }),
  },
  presets: {
    'Parzysta długość': {text: 'Anna', shouldNormalize: true},
    'Różnica w środku': {text: 'kajmak'},
    'Bez normalizacji': {text: 'kobyła ma mały bok', shouldNormalize: false},
  },
  pseudocode: [
    'l ← 0, r ← n − 1',
    'dopóki l < r wykonuj',
    '  jeżeli s[l] ≠ s[r] to',
    '    zwróć fałsz',
    '  l ← l + 1, r ← r − 1',
    'zwróć prawda',
  ],
  *run({text, shouldNormalize}): Steps<State> {
    const characters = shouldNormalize ? normalizeText(text) : [...text];
    let comparisonCount = 0;
    for (const state of checkPalindrome(characters)) {
      if (state.action === 'match' || state.action === 'reject') {
        comparisonCount++;
      }
      yield {
        state,
        line: LINES[state.action],
        counters: {Porównania: comparisonCount},
        message: describeState(state),
      };
    }
  },
  draw: drawState,
  legend: {warning: 'porównywane', success: 'zgodne', danger: 'różne'},
  programs: {
    parseInput(input) {
      const [queryCount, text] = input.split('\n');
      return Number(queryCount) === 1 ? {text} : null;
    },
    formatOutput: ({action}) => (action === 'accept' ? 'TAK' : 'NIE'),
  },
});
