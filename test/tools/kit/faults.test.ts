import {
  ORIGIN,
  createDrawing,
  drawCircle,
  drawLine,
  drawRect,
  drawText,
  drawTextBox,
  overlay,
  type Drawing,
  type Tone,
} from '@kit';
import {findDrawingFaults} from '@tools/kit/checks/findDrawingFaults';

const BOX = {x: -40, y: -15, width: 80, height: 30};
const TONES: Tone[] = [
  'neutral',
  'muted',
  'primary',
  'warning',
  'success',
  'danger',
  'accent',
  'info',
];
const label = drawText('klucz', ORIGIN);
const line = drawLine({x: -30, y: -30}, {x: 30, y: 30});

test.each<[string, Drawing, string]>([
  [
    'a clipped label',
    {...label, bounds: {...label.bounds, width: 10}},
    '"klucz" is clipped',
  ],
  [
    'overlapping labels',
    overlay(label, drawText('oś', {x: 12, y: 3})),
    '"klucz" overlaps the label "oś"',
  ],
  [
    'a label across a rotated one',
    overlay(drawText('długa nazwa osi', {x: 0, y: 35}, {rotation: -90}), label),
    'overlaps the label "klucz"',
  ],
  [
    'a label wider than its box',
    drawTextBox('nieposortowane', BOX),
    '"nieposortowane" overflows its rect',
  ],
  [
    'a label wider than its circle',
    overlay(drawCircle(ORIGIN, 12), label),
    '"klucz" overflows its circle',
  ],
  ['a covered label', overlay(label, drawRect(BOX)), '"klucz" is covered'],
  [
    'a line under a label',
    overlay(line, label),
    '"klucz" has a line through it',
  ],
  [
    'a line over a plate',
    overlay(drawText('klucz', ORIGIN, {plate: true}), line),
    '"klucz" has a line through it',
  ],
  ['small text', drawText('klucz', ORIGIN, {size: 10}), '"klucz" is 10 px'],
  [
    'an unsupported character',
    drawText('a ♛', ORIGIN),
    'unsupported characters: ♛',
  ],
  [
    'an undefined value in a label',
    drawText(`i = ${undefined}`, ORIGIN),
    'not formatted as text',
  ],
  ['excess width', drawLine(ORIGIN, {x: 327, y: 0}), '329 px wide'],
  ['excess height', drawLine(ORIGIN, {x: 0, y: 999}), '1001 px high'],
  ['a NaN coordinate', drawText('klucz', {x: NaN, y: 0}), '"klucz" has a NaN'],
  ['a negative size', drawRect({...BOX, width: -5}), 'negative size'],
  ['a short hex color', drawRect(BOX, {fill: '#f00'}), 'must be #rrggbb'],
  ['an empty drawing', overlay(), 'no shapes'],
  [
    'black text in the dark theme',
    drawText('klucz', ORIGIN, {color: '#000000'}),
    'in the dark theme',
  ],
  [
    'theme text on a black fill',
    overlay(drawRect(BOX, {fill: '#000000'}), label),
    'in the light theme',
  ],
  [
    'a label on an image',
    overlay(createDrawing([{type: 'image', href: '', ...BOX}]), label),
    'on an image',
  ],
])('reports %s', (_name, drawing, expected) => {
  expect(findDrawingFaults(drawing)).toEqual([
    expect.stringContaining(expected),
  ]);
});

test.each<[string, Drawing]>([
  [
    'a line behind a plate',
    overlay(line, drawText('klucz', ORIGIN, {plate: true})),
  ],
  ['a line behind a filled node', overlay(line, drawCircle(ORIGIN, 22), label)],
  [
    'a diagonal that only passes near a label',
    overlay(line, drawText('a', {x: 20, y: -20})),
  ],
  [
    'a grid line behind a label',
    overlay(drawLine({x: 0, y: -20}, {x: 0, y: 20}, {stroke: 'grid'}), label),
  ],
  [
    'a nearly transparent dark fill',
    overlay(drawRect(BOX, {fill: '#000000', fillOpacity: 0.1}), label),
  ],
  ['consecutive lines of text', drawText('gęś\nŻółw', ORIGIN)],
  ['the maximum width', drawLine(ORIGIN, {x: 326, y: 0})],
])('accepts %s', (_name, drawing) => {
  expect(findDrawingFaults(drawing)).toEqual([]);
});

test.each(TONES)('the tone %s is readable as a tint and as a solid', tone => {
  const drawing = overlay(
    drawTextBox('a', BOX, {tone}),
    drawTextBox('b', {...BOX, y: 40}, {tone, solid: true}),
  );
  expect(findDrawingFaults(drawing)).toEqual([]);
});
