import {
  addLegend,
  drawArrayRows,
  drawArrow,
  drawBits,
  drawBrace,
  drawSteps,
  formatBits,
  getAnchorPoint,
  inflateBox,
  overlay,
  uniteBoxes,
  type Box,
  type Drawing,
  type Tone,
} from '@kit';

const LEAD_PREFIXES = ['0', '110', '1110', '11110'];
const CONTINUATION_PREFIX = '10';
const BIT_WIDTH = 12;
const BYTE_GAP = 10;

interface EncodedByte {
  hex: string;
  prefix: string;
  payload: string;
  prefixTone: Tone;
}

function formatHex(value: number, width: number): string {
  return value.toString(16).toUpperCase().padStart(width, '0');
}

function encodeCharacter(character: string): EncodedByte[] {
  const bytes = new TextEncoder().encode(character);
  return Array.from(bytes, (byte, index) => {
    const prefix =
      index === 0 ? LEAD_PREFIXES[bytes.length - 1] : CONTINUATION_PREFIX;
    return {
      hex: formatHex(byte, 2),
      prefix,
      payload: formatBits(byte, 8).slice(prefix.length),
      prefixTone: index === 0 ? 'accent' : 'warning',
    };
  });
}

/** `character` must be in the Basic Multilingual Plane. */
function describeCharacter(character: string): string {
  return `${character} = U+${formatHex(character.charCodeAt(0), 4)}`;
}

function drawPayloadArrow(from: Box, to: Box): Drawing {
  return drawArrow(
    getAnchorPoint(inflateBox(from, 3), 'bottom'),
    getAnchorPoint(inflateBox(to, 3), 'top'),
  );
}

function drawEncoding(character: string): Drawing {
  const bytes = encodeCharacter(character);
  const bits = bytes.map(({payload}) => payload).join('');
  const bytePitch = 8 * BIT_WIDTH + BYTE_GAP;
  const sourceWidth = bits.length * BIT_WIDTH;
  const source = drawBits(bits, {
    groups: bytes.map(({payload}) => ({length: payload.length})),
    indexes: false,
    maxWidth: sourceWidth,
    origin: {x: (bytes.length * bytePitch - sourceWidth) / 2, y: 0},
  });
  const layers = bytes.map(({hex, prefix, payload, prefixTone}, index) => {
    const target = drawBits(prefix + payload, {
      groups: [{length: prefix.length, tone: prefixTone}],
      indexes: false,
      maxWidth: 8 * BIT_WIDTH,
      origin: {x: index * bytePitch, y: 60},
    });
    const lastBit = bits.length - 1 - 6 * (bytes.length - 1 - index);
    const firstBit = lastBit - payload.length + 1;
    return [
      target,
      drawBrace(target.bounds, 'bottom', {label: hex}),
      drawPayloadArrow(
        uniteBoxes([source.getCellBox(firstBit), source.getCellBox(lastBit)]),
        uniteBoxes([target.getCellBox(prefix.length), target.getCellBox(7)]),
      ),
    ];
  });
  return overlay(source, layers);
}

function drawDecoding(text: string): Drawing {
  const layers: Drawing[] = [];
  let y = 0;
  for (const character of text) {
    const rows = drawArrayRows(
      encodeCharacter(character).map(({hex, prefix, payload, prefixTone}) => ({
        label: hex,
        values: prefix + payload,
        tones: index => index < prefix.length && prefixTone,
      })),
      {
        font: 'mono',
        cellWidth: 24,
        cellHeight: 26,
        rowGap: 3,
        origin: {x: 0, y},
      },
    );
    const label = describeCharacter(character);
    layers.push(rows, drawBrace(rows.bounds, 'right', {label}));
    y += rows.bounds.height + 12;
  }
  return overlay(layers);
}

function addPrefixLegend(drawing: Drawing): Drawing {
  return addLegend(drawing, [
    {tone: 'accent', label: 'prefiks początkowy'},
    {tone: 'warning', label: 'prefiks kontynuacji'},
    {tone: 'neutral', label: 'bity numeru'},
  ]);
}

export const encoding = addPrefixLegend(
  drawSteps(
    [
      {label: `litera ${describeCharacter('ł')}`, drawing: drawEncoding('ł')},
      {label: `symbol ${describeCharacter('√')}`, drawing: drawEncoding('√')},
    ],
    {columns: 1, numbered: false},
  ),
);

export const decoding = addPrefixLegend(drawDecoding('żółw'));
