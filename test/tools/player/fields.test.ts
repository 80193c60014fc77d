import {createRandom} from '@cases';
import {
  createGraphInput,
  defineBigIntegerField,
  defineGraphField,
  defineIntegerField,
  defineIntegerListField,
  defineMatrixField,
  definePointsField,
  defineRealField,
  defineRealListField,
  defineRowsField,
  defineTextField,
} from '@player';
import {parseFieldText} from '@tools/player/fields/baseField';
import type {BaseField, TextCodec} from '@tools/player/fields/types';

const label = 'Pole';
const range = {label, min: -99, max: 99};
const fields = {
  integer: defineIntegerField({label, default: 1, min: -99, max: 20000}),
  bigInteger: defineBigIntegerField({
    label,
    default: 1n,
    min: 0n,
    max: 10n ** 18n,
  }),
  real: defineRealField({...range, default: 1}),
  list: defineIntegerListField({...range, default: [1, 2, 3], maxLength: 5}),
  set: defineIntegerListField({
    ...range,
    default: [1, 2, 3],
    maxLength: 5,
    sorted: true,
    distinct: true,
  }),
  realList: defineRealListField({...range, default: [1, 2], maxLength: 5}),
  text: defineTextField({
    label,
    default: 'ABC',
    maxLength: 5,
    alphabet: 'ABCDEŻ',
  }),
  matrix: defineMatrixField({
    ...range,
    default: [
      [1, 2],
      [3, 4],
    ],
    maxRows: 3,
    maxColumns: 3,
    square: true,
  }),
  rows: defineRowsField({
    label,
    columns: {
      weight: {label: 'waga', min: 1, max: 9},
      value: {label: 'wartość', min: 0, max: 99},
    },
    default: [{weight: 1, value: 2}],
    maxRows: 3,
  }),
  points: definePointsField({
    label,
    default: [
      {x: 0, y: 0},
      {x: 1, y: 1},
    ],
    x: [-9, 9],
    y: [-9, 9],
    step: 0.1,
    maxCount: 3,
  }),
  graph: defineGraphField({
    label,
    default: {
      edges: [
        [0, 1, 1],
        [1, 2, 1],
        [2, 3, 1],
        [3, 4, 1],
        [0, 4, 1],
      ],
    },
    weights: {min: -9, max: 9},
    letters: true,
    maxVertices: 6,
  }),
};
type FieldName = keyof typeof fields;

function getField(name: FieldName): BaseField<unknown> & TextCodec<unknown> {
  return fields[name];
}

test.each<[FieldName, string, unknown]>([
  ['integer', ' −7 ', -7],
  ['integer', '+7', 7],
  ['integer', '12 000', 12000],
  ['bigInteger', '999999999999999999', 999999999999999999n],
  ['real', '–1,25', -1.25],
  ['real', '.5', 0.5],
  ['real', '1e-7', 1e-7],
  ['list', '1,2; 3\n−4  5', [1, 2, 3, -4, 5]],
  ['list', '[1, 2, 3,]', [1, 2, 3]],
  ['realList', '1,5 2,5, 3', [1.5, 2.5, 3]],
  ['realList', '1.5,2.5', [1.5, 2.5]],
  ['realList', '1,2,3', [1, 2, 3]],
  ['text', 'ab cz\u0307', 'ABCŻ'],
  [
    'matrix',
    '1 2\r\n3 4\n',
    [
      [1, 2],
      [3, 4],
    ],
  ],
  [
    'matrix',
    '[[1, 2], [3, 4]]',
    [
      [1, 2],
      [3, 4],
    ],
  ],
  [
    'rows',
    '1 2, 3 4',
    [
      {weight: 1, value: 2},
      {weight: 3, value: 4},
    ],
  ],
  ['rows', '1, 2', [{weight: 1, value: 2}]],
  [
    'points',
    '(1,2), (3, −4)',
    [
      {x: 1, y: 2},
      {x: 3, y: -4},
    ],
  ],
  ['points', '1,5 2,5', [{x: 1.5, y: 2.5}]],
  ['points', '(1,5; 2)', [{x: 1.5, y: 2}]],
])('the %s field reads %j', (name, text, expected) => {
  expect(parseFieldText(getField(name), text)).toEqual(expected);
});

test.each<[FieldName, string, string]>([
  ['integer', '', 'Wpisz liczbę.'],
  ['integer', '2,5', '„2,5” nie jest liczbą całkowitą.'],
  ['integer', '1 2', '„1 2” nie jest liczbą całkowitą.'],
  ['integer', '-100', 'Liczba −100 jest za mała.'],
  ['integer', '9007199254740993', 'Ta liczba jest za duża.'],
  ['real', '1,2,3', '„1,2,3” nie jest liczbą.'],
  ['real', '1e999', 'Ta liczba jest za duża.'],
  ['list', '1 x', '„x” nie jest liczbą całkowitą.'],
  ['list', '', 'Za mało liczb (0). Minimum to 1.'],
  ['list', '1 2 3 4 5 6', 'Za dużo liczb (6). Maksimum to 5.'],
  ['set', '1 1', 'Liczba 1 się powtarza'],
  ['set', '2 1', '1 stoi po 2'],
  ['text', 'ax', 'Znak „x” jest niedozwolony. Dozwolone znaki: A–E Ż'],
  ['text', 'aaaaaa', 'Za dużo znaków (6).'],
  ['matrix', '1 2\n3', 'Wiersz 2: ma długość 1'],
  ['matrix', '1 2', 'Macierz musi być kwadratowa'],
  ['rows', '1 2\n10 2', 'Wiersz 2, waga: liczba 10 jest za duża.'],
  ['points', '1 2; 3', 'Punkt 2: za mało współrzędnych'],
  ['graph', 'A B', 'Krawędź „A B” musi mieć dwa wierzchołki i wagę.'],
  ['graph', 'A G 1', '„G” nie jest wierzchołkiem. Dozwolone: od A do F.'],
  ['graph', 'A A 1', 'jest pętlą'],
  ['graph', 'A B 1; B A 2', 'Krawędź „B A 2” się powtarza.'],
  ['graph', 'A B 10', 'liczba 10 jest za duża'],
])('the %s field rejects %j with its cause', (name, text, message) => {
  expect(() => parseFieldText(getField(name), text)).toThrow(message);
});

test.each(Object.keys(fields) as FieldName[])(
  'the %s field accepts the text of its random values',
  name => {
    const field = getField(name);
    const random = createRandom(1);
    const values = random.array(100, () => field.random?.(random));
    expect(
      values.map(value => parseFieldText(field, field.format(value))),
    ).toEqual(values);
  },
);

test('a field that allows negative numbers avoids the numeric keypad', () => {
  expect([fields.integer.inputMode, fields.bigInteger.inputMode]).toEqual([
    'text',
    'numeric',
  ]);
});

describe('the graph field', () => {
  test.each([
    'A B 4\nB C -2',
    'a-b 4, b - c −2',
    'A->B: 4; B → C: -2',
    '(A,B,4), (B,C,-2)',
  ])('reads %j', text => {
    expect(fields.graph.parse(text).edges).toEqual([
      {from: 0, to: 1, weight: 4},
      {from: 1, to: 2, weight: -2},
    ]);
  });

  test('counts an isolated vertex', () => {
    expect(fields.graph.parse('A B 1; F').vertexCount).toBe(6);
  });

  describe('with three collinear vertices', () => {
    const previous = createGraphInput({
      edges: [
        [0, 1, 1],
        [1, 2, 1],
      ],
      positions: [
        [0, 0],
        [1, 0],
        [2, 0],
      ],
    });

    test('keeps the positions when a weight changes', () => {
      expect(fields.graph.parse('A B 5; B C 1', previous).positions).toEqual(
        previous.positions,
      );
    });

    test('moves them when a new edge would cross a vertex', () => {
      expect(fields.graph.parse('A C 1', previous).positions).not.toEqual(
        previous.positions,
      );
    });
  });
});
