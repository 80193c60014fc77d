import {createRandom} from '@cases';
import {
  addCaption,
  addLegend,
  arrangeInGrid,
  createRaster,
  drawArrayRows,
  drawLabel,
  drawRaster,
  drawTable,
  formatBits,
  overlay,
  stackVertically,
  type Drawing,
} from '@kit';

const PLAINTEXT = 'TAK';
const KEY = [0x3c, 0xa7, 0x91];
const IMAGE_SIZE = 48;

function encodeAscii(text: string): number[] {
  return [...text].map(character => character.charCodeAt(0));
}

function xorValues(first: number[], second: number[]): number[] {
  return first.map((value, index) => value ^ second[index]);
}

function formatHex(bytes: number[]): string {
  return bytes.map(byte => byte.toString(16).padStart(2, '0')).join(' ');
}

const message = encodeAscii(PLAINTEXT);
const ciphertext = xorValues(message, KEY);

function drawByteEncryption(index: number): Drawing {
  const bytes = [message[index], KEY[index], ciphertext[index]];
  const [messageBits, keyBits, resultBits] = bytes.map(byte =>
    formatBits(byte, 8),
  );
  const rows = drawArrayRows(
    [
      {label: `litera ${PLAINTEXT[index]}`, values: messageBits},
      {
        label: 'xor klucz',
        values: keyBits,
        tones: (bit: number) => keyBits[bit] === '1' && 'accent',
      },
      {
        label: 'szyfrogram',
        values: resultBits,
        tones: (bit: number) => keyBits[bit] === '1' && 'warning',
      },
    ],
    {font: 'mono', cellWidth: 23, cellHeight: 23, rowGap: 3},
  );
  return overlay(
    rows,
    bytes.map((byte, row) =>
      drawLabel(formatHex([byte]), rows.getCellBox(row, 7), 'right', {
        font: 'mono',
        gap: 10,
      }),
    ),
  );
}

export const encryption = addLegend(
  stackVertically([...message.keys()].map(drawByteEncryption), {gap: 16}),
  [
    {tone: 'accent', label: 'jedynka klucza'},
    {tone: 'warning', label: 'odwrócony bit'},
  ],
);

export const candidates = drawTable(
  [PLAINTEXT, 'NIE', 'KOT', '123'].map(text => [
    formatHex(ciphertext),
    formatHex(xorValues(ciphertext, encodeAscii(text))),
    text,
  ]),
  {
    headers: ['szyfrogram', 'klucz', 'tekst jawny'],
    font: 'mono',
    align: 'center',
    tones: (_, column) => column === 1 && 'accent',
  },
);

/** Returns one bit a pixel. `isInside` gets coordinates from the center. */
function createBitmap(isInside: (x: number, y: number) => boolean): number[] {
  const center = (IMAGE_SIZE - 1) / 2;
  return Array.from({length: IMAGE_SIZE ** 2}, (_, index) => {
    const x = (index % IMAGE_SIZE) - center;
    const y = Math.floor(index / IMAGE_SIZE) - center;
    return Number(isInside(x, y));
  });
}

function drawBitmap(bits: number[], caption: string): Drawing {
  const image = createRaster(IMAGE_SIZE, IMAGE_SIZE, (x, y) =>
    bits[y * IMAGE_SIZE + x] === 1 ? 40 : 225,
  );
  return addCaption(
    drawRaster(image, {width: 2 * IMAGE_SIZE, crisp: true}),
    caption,
    {size: 14},
  );
}

const ring = createBitmap((x, y) => Math.abs(Math.hypot(x, y) - 19) < 3);
const cross = createBitmap(
  (x, y) =>
    Math.abs(Math.abs(x) - Math.abs(y)) < 4 && Math.abs(x) + Math.abs(y) < 19,
);
const imageKey = createRandom(1).integers(IMAGE_SIZE ** 2, 0, 1);
const encryptedRing = xorValues(ring, imageKey);
const encryptedCross = xorValues(cross, imageKey);

export const keyReuse = arrangeInGrid(
  [
    drawBitmap(ring, 'obrazek t₁'),
    drawBitmap(cross, 'obrazek t₂'),
    drawBitmap(imageKey, 'klucz k'),
    drawBitmap(encryptedRing, 'c₁ = t₁ xor k'),
    drawBitmap(encryptedCross, 'c₂ = t₂ xor k'),
    drawBitmap(xorValues(encryptedRing, encryptedCross), 'c₁ xor c₂'),
  ],
  {columns: 3},
);
