import {
  addLegend,
  drawLabel,
  drawRect,
  drawText,
  drawTextBox,
  formatBits,
  getCenter,
  inflateBox,
  overlay,
  stackVertically,
  type Box,
  type Drawing,
} from '@kit';

const ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const BIT_WIDTH = 11.5;
const ROW_HEIGHT = 28;
const ROW_TOPS = {bytes: 0, byteBits: 32, digitBits: 72, digits: 104};

function getSpanBox(y: number, firstBit: number, bitCount: number): Box {
  const width = bitCount * BIT_WIDTH;
  const box = {x: firstBit * BIT_WIDTH, y, width, height: ROW_HEIGHT};
  return inflateBox(box, -1, 0);
}

function drawBitDigits(bits: string, y: number, firstBit: number): Drawing[] {
  return Array.from(bits, (bit, index) =>
    drawText(bit, getCenter(getSpanBox(y, firstBit + index, 1)), {
      font: 'mono',
      size: 11,
    }),
  );
}

function drawByte(letter: string, index: number): Drawing {
  const byte = letter.charCodeAt(0);
  const firstBit = 8 * index;
  return overlay(
    drawTextBox(
      `${letter} = ${byte}`,
      getSpanBox(ROW_TOPS.bytes, firstBit, 8),
      {
        tone: 'primary',
        font: 'mono',
      },
    ),
    drawRect(getSpanBox(ROW_TOPS.byteBits, firstBit, 8), {
      tone: 'primary',
      strokeWidth: 0.75,
      radius: 3,
    }),
    drawBitDigits(formatBits(byte, 8), ROW_TOPS.byteBits, firstBit),
  );
}

function drawDigit(groupBits: string, firstBit: number): Drawing {
  const dataBits = groupBits.slice(firstBit, firstBit + 6);
  const digitBox = getSpanBox(ROW_TOPS.digits, firstBit, 6);
  const bitsBox = getSpanBox(ROW_TOPS.digitBits, firstBit, 6);
  if (dataBits === '') {
    return overlay(
      drawRect(bitsBox, {tone: 'muted', dashed: true, radius: 3}),
      drawTextBox('=', digitBox, {tone: 'accent', font: 'mono'}),
    );
  }
  const bits = dataBits.padEnd(6, '0');
  const value = parseInt(bits, 2);
  const zeroCount = bits.length - dataBits.length;
  return overlay(
    drawRect(bitsBox, {tone: 'success', strokeWidth: 0.75, radius: 3}),
    zeroCount > 0 &&
      drawRect(getSpanBox(ROW_TOPS.digitBits, groupBits.length, zeroCount), {
        tone: 'warning',
        strokeWidth: 1,
        radius: 3,
      }),
    drawBitDigits(bits, ROW_TOPS.digitBits, firstBit),
    drawTextBox(`${value} → ${ALPHABET[value]}`, digitBox, {
      tone: 'success',
      font: 'mono',
    }),
  );
}

/** Encodes `text`, which has one to three ASCII characters. */
function drawGroup(text: string): Drawing {
  const letters = [...text];
  const bits = letters.map(letter => formatBits(letter.charCodeAt(0), 8));
  return overlay(
    drawLabel('bajty', getSpanBox(ROW_TOPS.bytes, 0, 1), 'left'),
    drawLabel('znaki', getSpanBox(ROW_TOPS.digits, 0, 1), 'left'),
    letters.map(drawByte),
    [0, 6, 12, 18].map(firstBit => drawDigit(bits.join(''), firstBit)),
  );
}

export const fullGroup = drawGroup('Kot');

export const padding = addLegend(
  stackVertically([drawGroup('ek'), drawGroup('y')], {gap: 28}),
  [
    {tone: 'warning', label: 'dopisane zera'},
    {tone: 'accent', label: 'dopełnienie'},
  ],
);
