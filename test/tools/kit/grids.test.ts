import fc from 'fast-check';
import {
  drawBits,
  drawGrid,
  drawMaze,
  drawTable,
  drawTimeline,
  formatBits,
  getCenter,
} from '@kit';
import {findDrawingFaults} from '@tools/kit/checks/findDrawingFaults';
import {getLabel, getTexts} from './queries';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 50};

test('arrows and paths never cross the text of a grid', () => {
  const values = Array.from({length: 5}, (_row, row) =>
    Array.from({length: 10}, (_cell, column) => row * column),
  );
  const address = fc.tuple(fc.nat(4), fc.nat(9));
  const gridOptions = fc.record({
    variant: fc.constantFrom(
      'tiles' as const,
      'lines' as const,
      'plain' as const,
    ),
    arrows: fc.array(fc.record({from: address, to: address})),
    path: fc.array(address),
  });
  fc.assert(
    fc.property(gridOptions, options => {
      const grid = drawGrid(values, {
        ...options,
        rowHeaders: true,
        columnHeaders: true,
        rowTitle: 'i',
        columnTitle: 'j',
      });
      expect(findDrawingFaults(grid)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a grid holds 16 columns of two-digit numbers', () => {
  const grid = drawGrid([Array(16).fill(40)], {
    rowHeaders: true,
    columnHeaders: true,
    tones: () => 'primary',
  });
  expect(findDrawingFaults(grid)).toEqual([]);
});

test('text on literal fills is readable in both themes', () => {
  const fills = ['#000000', '#757575', '#FF0000', '#FFFFFF'] as const;
  expect(
    findDrawingFaults(
      drawGrid(['abcd'], {tones: (_row, column) => ({fill: fills[column]})}),
    ),
  ).toEqual([]);
});

test('a cell outside the grid is rejected', () => {
  expect(() => drawGrid(['ab']).getCellBox(0, 2)).toThrow('column is 2');
});

test('a maze shows neither walls nor free cells as text', () => {
  expect(getTexts(drawMaze(['S.#', '# M']))).toEqual(['S', 'M']);
});

describe('a table with long text', () => {
  const table = drawTable(
    [
      [
        'Sortowanie przez scalanie',
        'O(n log n)',
        'tak, bo przy remisie bierze element z lewej połowy',
      ],
    ],
    {
      headers: ['Algorytm', 'Czas', 'Stabilny'],
      tones: () => 'primary',
    },
  );

  test('fits the figure', () => {
    expect(findDrawingFaults(table)).toEqual([]);
  });

  test('keeps its short entry on one line', () => {
    expect(getTexts(table)).toContain('O(n log n)');
  });
});

test("formatBits writes a negative number in two's complement", () => {
  expect(formatBits(-42, 8)).toBe('11010110');
});

test('bit 0 is the rightmost bit', () => {
  const bits = drawBits('xxxx');
  expect(getLabel(bits, '0').x).toBeCloseTo(getCenter(bits.getCellBox(3)).x);
});

test.each([8, 16, 19, 24, 32, 64])(
  'a field of %i bits has no faults',
  width => {
    const groups = [
      {length: 1, label: 'znak'},
      {length: 4, label: 'wykładnik'},
      {length: width - 5, label: 'mantysa'},
    ];
    expect(
      findDrawingFaults(
        drawBits(formatBits(-42, width), {groups, tones: {6: 'warning'}}),
      ),
    ).toEqual([]);
  },
);

test('groups longer than the bits are rejected', () => {
  expect(() => drawBits('01', {groups: [{length: 3}]})).toThrow('cover 3 bits');
});

test('an interval takes the first row in which it overlaps no other', () => {
  const timeline = drawTimeline([
    {start: 0, end: 4},
    {start: 3, end: 6},
    {start: 4, end: 8},
  ]);
  const [first, second, third] = [0, 1, 2].map(
    index => timeline.getCellBox(index).y,
  );
  expect(second).toBeGreaterThan(first);
  expect(third).toBe(first);
});

test('a timeline of any intervals has no faults', () => {
  const interval = fc
    .record({
      start: fc.integer({min: -20, max: 100}),
      length: fc.nat(40),
      label: fc.constantFrom('A', 'wykład'),
    })
    .map(({start, length, label}) => ({start, end: start + length, label}));
  fc.assert(
    fc.property(
      fc.array(interval, {maxLength: 6}),
      fc.nat(100),
      (intervals, time) => {
        expect(
          findDrawingFaults(
            drawTimeline(intervals, {markers: [{time, label: 'teraz'}]}),
          ),
        ).toEqual([]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
