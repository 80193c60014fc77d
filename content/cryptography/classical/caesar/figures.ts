import {
  addLegend,
  drawArrayRows,
  drawCircle,
  drawFlowchart,
  drawGrid,
  drawLine,
  drawText,
  overlay,
  rotatePoint,
  ORIGIN,
  type Drawing,
  type Point,
} from '@kit';
import {ALPHABET, encryptCaesar, getLetterIndex} from './algorithm';

const KEY = 3;
const PLAINTEXT = 'RZYM CZEKA';
const OUTER_RADIUS = 138;
const RING_WIDTH = 29;
const INNER_RADIUS = OUTER_RADIUS - RING_WIDTH;
const HUB_RADIUS = INNER_RADIUS - RING_WIDTH;

function getWheelPoint(radius: number, letterIndex: number): Point {
  const degrees = (360 * letterIndex) / ALPHABET.length;
  return rotatePoint({x: 0, y: -radius}, ORIGIN, degrees);
}

function drawRingLetters(letters: string, outerRadius: number): Drawing[] {
  return [...letters].map((letter, index) =>
    drawText(letter, getWheelPoint(outerRadius - RING_WIDTH / 2, index), {
      font: 'semibold',
    }),
  );
}

export const wheel = addLegend(
  overlay(
    drawCircle(ORIGIN, OUTER_RADIUS, {tone: 'neutral'}),
    drawCircle(ORIGIN, INNER_RADIUS, {tone: 'accent'}),
    drawCircle(ORIGIN, HUB_RADIUS, {tone: 'accent', fill: 'surface'}),
    [...ALPHABET].map((_, index) =>
      drawLine(
        getWheelPoint(HUB_RADIUS, index + 0.5),
        getWheelPoint(OUTER_RADIUS, index + 0.5),
        {stroke: 'line', strokeWidth: 0.75},
      ),
    ),
    drawRingLetters(ALPHABET, OUTER_RADIUS),
    drawRingLetters(encryptCaesar(ALPHABET, KEY), INNER_RADIUS),
    drawText(`k = ${KEY}`, ORIGIN, {size: 20, font: 'semibold'}),
  ),
  [
    {tone: 'neutral', label: 'na zewnątrz: tekst jawny'},
    {tone: 'accent', label: 'wewnątrz: szyfrogram'},
  ],
);

export const flowchart = drawFlowchart([
  {input: 's, n, k'},
  'k ← k mod 26',
  {
    for: 'i',
    from: 0,
    to: 'n − 1',
    do: [
      {
        if: 's[i] jest literą A–Z',
        then: ['x ← kod(s[i]) − 65\ny ← (x + k) mod 26\ns[i] ← znak(y + 65)'],
      },
    ],
  },
  {return: 's'},
]);

function listLetterIndexes(text: string): (number | null)[] {
  return [...text].map(getLetterIndex).map(index => (index < 0 ? null : index));
}

const ciphertext = encryptCaesar(PLAINTEXT, KEY);
const columnTones = listLetterIndexes(PLAINTEXT).map(index =>
  index === null ? 'muted' : index + KEY >= ALPHABET.length && 'warning',
);

export const encryption = addLegend(
  drawArrayRows([
    {label: 'tekst', values: PLAINTEXT, tones: columnTones},
    {label: 'x', values: listLetterIndexes(PLAINTEXT), tones: columnTones},
    {label: 'y', values: listLetterIndexes(ciphertext), tones: columnTones},
    {label: 'wynik', values: ciphertext, tones: columnTones},
  ]),
  [{tone: 'warning', label: 'powrót na początek alfabetu'}],
);

const testedKeys = [1, 2, 3, 4, 5, 6, 7];
const candidates = testedKeys.map(key => encryptCaesar('SLNPVU', -key));

export const bruteForce = drawGrid(candidates, {
  columnTitle: 'szyfrogram',
  columnHeaders: [...'SLNPVU'],
  rowHeaders: testedKeys.map(key => `k = ${key}`),
  tones: row => candidates[row] === 'LEGION' && 'success',
  cellWidth: 34,
  cellHeight: 28,
});
