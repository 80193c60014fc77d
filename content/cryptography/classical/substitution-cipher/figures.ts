import {
  addLegend,
  addTitle,
  drawArray,
  drawArrayRows,
  drawFlowchart,
  stackVertically,
  type CellTone,
  type Drawing,
} from '@kit';
import {
  ALPHABET,
  expandKeyword,
  expandPairs,
  substituteLetters,
} from './algorithm';

const KEY = 'GA-DE-RY-PO-LU-KI';
const PLAINTEXT = 'MAPA POD SKLEPEM';
const LETTER_TONES: Record<string, CellTone> = {P: 'primary', A: 'info'};

const keyPairs = KEY.split('-');
const pairStarts = keyPairs.map((_, index) => 2 * index);
const pairAlphabet = expandPairs(KEY);

export const pairs = drawArray(keyPairs.join(''), {
  indexes: false,
  tone: 'accent',
  gapsBefore: pairStarts.slice(1),
  arcs: pairStarts.map(start => ({
    from: start,
    to: start + 1,
    swap: true,
    tone: 'accent',
  })),
});

const columnTones = [...ALPHABET].map(
  (letter, index) => letter !== pairAlphabet[index] && 'accent',
);

export const cipherAlphabet = addLegend(
  drawArrayRows(
    [
      {label: 'litera', values: ALPHABET, indexes: true, tones: columnTones},
      {label: 'p', values: pairAlphabet, tones: columnTones},
    ],
    {columns: 13, cellHeight: 28, rowGap: 2},
  ),
  [{tone: 'accent', label: 'litery z klucza'}],
);

export const flowchart = drawFlowchart([
  {input: 's, n, p'},
  {
    for: 'i',
    from: 0,
    to: 'n − 1',
    do: [{if: 's[i] jest literą A–Z', then: ['x ← numer(s[i])\ns[i] ← p[x]']}],
  },
  {return: 's'},
]);

function drawMessage(title: string, alphabet: string): Drawing {
  const letters = PLAINTEXT.replace(/ /g, '');
  return addTitle(
    drawArray(substituteLetters(letters, alphabet), {
      indexes: false,
      gapsBefore: [letters.indexOf('POD'), letters.indexOf('SKLEPEM')],
      tones: index => LETTER_TONES[letters[index]],
    }),
    title,
  );
}

export const repetitions = addLegend(
  stackVertically([
    drawMessage('tekst jawny', ALPHABET),
    drawMessage(`klucz ${KEY}`, pairAlphabet),
    drawMessage('alfabet z hasła HARCERZ', expandKeyword('HARCERZ')),
  ]),
  [
    {tone: 'primary', label: 'P i jego zamienniki'},
    {tone: 'info', label: 'A i jego zamienniki'},
  ],
);
