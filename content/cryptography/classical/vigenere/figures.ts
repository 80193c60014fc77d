import {addLegend, drawArrayRows, drawFlowchart, type CellTone} from '@kit';
import {ALPHABET, encryptVigenere, traceVigenere} from './algorithm';

const KEY = 'SOWA';
const PLAINTEXT = 'ATAK ZA LASEM';
const KASISKI_KEY = 'LIS';
const KASISKI_WORDS = 'KTO PYTA TEN WIE KTO WIE TEN PYTA'.split(' ');
const CHARACTER_TONES: Record<string, CellTone> = {A: 'primary', ' ': 'muted'};
const WORD_TONES: Record<string, CellTone> = {TEN: 'warning', WIE: 'info'};

function listKeyLetters(text: string, key: string): (string | null)[] {
  return [...traceVigenere(text, key, 'encrypt')].map(({keyIndex}) =>
    keyIndex === null ? null : key[keyIndex],
  );
}

export const flowchart = drawFlowchart([
  {input: 's, n, k, m'},
  'j ← 0',
  {
    for: 'i',
    from: 0,
    to: 'n − 1',
    do: [
      {
        if: 's[i] jest literą A–Z',
        then: [
          'p ← numer(k[j mod m])\ny ← (numer(s[i]) + p) mod 26\ns[i] ← litera(y)\nj ← j + 1',
        ],
      },
    ],
  },
  {return: 's'},
]);

const characterTones = [...PLAINTEXT].map(
  character => CHARACTER_TONES[character],
);
const keyLetters = listKeyLetters(PLAINTEXT, KEY);

export const encryption = addLegend(
  drawArrayRows(
    [
      {label: 'tekst', values: PLAINTEXT, tones: characterTones},
      {
        label: 'klucz',
        values: keyLetters,
        tones: index => (keyLetters[index] ? 'accent' : 'muted'),
        notes: keyLetters.map(letter =>
          letter ? String(ALPHABET.indexOf(letter)) : '',
        ),
      },
      {
        label: 'wynik',
        values: encryptVigenere(PLAINTEXT, KEY),
        tones: characterTones,
      },
    ],
    {columns: 13, cellHeight: 30},
  ),
  [
    {tone: 'primary', label: 'A i jego zamienniki'},
    {tone: 'accent', label: 'klucz i przesunięcia'},
  ],
);

const lookupColumn = ALPHABET.indexOf('T');

function getTableauTone(keyLetter: string, column: number): CellTone {
  if (keyLetter === 'O') {
    return column === lookupColumn ? {tone: 'success', solid: true} : 'accent';
  }
  return column === lookupColumn && 'primary';
}

export const tableau = addLegend(
  drawArrayRows(
    [...KEY].map((keyLetter, row) => ({
      label: keyLetter,
      values: encryptVigenere(ALPHABET, keyLetter),
      indexes: row === 0 && [...ALPHABET],
      tones: (column: number) => getTableauTone(keyLetter, column),
    })),
    {columns: 13, cellHeight: 26, rowGap: 2},
  ),
  [
    {tone: 'accent', label: 'wiersz O'},
    {tone: 'primary', label: 'kolumna T'},
    {tone: 'success', solid: true, label: 'wynik'},
  ],
);

const kasiskiText = KASISKI_WORDS.join('');
const wordTones = KASISKI_WORDS.flatMap(word =>
  [...word].map(() => WORD_TONES[word]),
);

export const kasiski = addLegend(
  drawArrayRows(
    [
      {label: 'tekst', values: kasiskiText, indexes: true, tones: wordTones},
      {
        label: 'klucz',
        values: listKeyLetters(kasiskiText, KASISKI_KEY),
        tones: wordTones,
      },
      {
        label: 'wynik',
        values: encryptVigenere(kasiskiText, KASISKI_KEY),
        tones: wordTones,
      },
    ],
    {columns: 13, cellHeight: 28, rowGap: 2},
  ),
  [
    {tone: 'warning', label: 'BWY: 19 − 7 = 12'},
    {tone: 'info', label: 'EAP: 16 − 10 = 6'},
  ],
);
