import fc from 'fast-check';
import {
  drawArray,
  drawArrayRows,
  drawBars,
  drawStack,
  formatCellValue,
  getCenter,
} from '@kit';
import {findDrawingFaults} from '@tools/kit/checks/findDrawingFaults';
import {getArrowTips, getLabel, getLabelBox, getTexts} from './queries';

const markedValues = fc
  .constantFrom(9, 99, 9999)
  .chain(max =>
    fc.array(fc.integer({min: -max, max}), {
      minLength: 1,
      maxLength: 32,
      size: 'max',
    }),
  )
  .chain(values => {
    const index = fc.nat(values.length - 1);
    const side = fc.constantFrom('top' as const, 'bottom' as const);
    const label = fc.constantFrom('i', 'lewy', 'środek', 'gotowe');
    return fc.record({
      values: fc.constant(values),
      tone: fc.constantFrom('neutral' as const, 'warning' as const),
      pointers: fc.array(
        fc.record({
          index: fc.integer({min: -1, max: values.length}),
          label,
          side,
        }),
        {maxLength: 4},
      ),
      ranges: fc.array(fc.record({from: index, to: index, label, side}), {
        maxLength: 3,
      }),
      arcs: fc.array(
        fc.record({from: index, to: index, swap: fc.boolean(), side}),
        {maxLength: 3},
      ),
    });
  });

test.each([
  ['an array', drawArray],
  ['a bar chart', drawBars],
] as const)('%s with any marks has no faults', (_name, draw) => {
  fc.assert(
    fc.property(markedValues, ({values, ...options}) => {
      expect(findDrawingFaults(draw(values, options))).toEqual([]);
    }),
    {seed: 1, numRuns: 100},
  );
});

test.each([
  [-4, '−4'],
  [0.1 + 0.2, '0,3'],
  [0.00001234, '0,0000123'],
  [-Infinity, '−∞'],
  [2n ** 64n, '18446744073709551616'],
  [null, ''],
  ['a-b.c', 'a-b.c'],
])('the value %p is shown as %p', (value, expected) => {
  expect(formatCellValue(value)).toBe(expected);
});

test('getCellBox locates a value in a wrapped array with an origin', () => {
  const array = drawArray('abcde', {columns: 2, origin: {x: 30, y: 50}});
  const expected = getCenter(getLabelBox(array, 'd'));
  expect(getCenter(array.getCellBox(3))).toEqual({
    x: expect.closeTo(expected.x),
    y: expect.closeTo(expected.y),
  });
});

test('tones override the common tone', () => {
  const array = drawArray('ab', {tone: 'success', tones: {1: 'danger'}});
  expect([...'ab'].map(text => getLabel(array, text).fill)).toEqual([
    'success',
    'danger',
  ]);
});

test('a pointer with a displaced label still points at its cell', () => {
  const array = drawArray('abcdefghijkl', {
    pointers: [{index: 0, label: 'początek zakresu'}],
  });
  expect(getArrowTips(array)[0].x).toBeCloseTo(
    getCenter(array.getCellBox(0)).x,
  );
});

test('a pointer past the end of a full-width array is outside the last cell', () => {
  const array = drawArray('abcdefghijkl', {
    pointers: [{index: 12, label: 'n'}],
  });
  const {x, width} = array.getCellBox(11);
  expect(getArrowTips(array)[0].x).toBeGreaterThan(x + width);
});

test('a pointer far outside the array is rejected', () => {
  expect(() => drawArray([1], {pointers: [{index: 5, label: 'j'}]})).toThrow(
    'pointer "j" is 5',
  );
});

test('an empty range is not drawn', () => {
  expect(
    getTexts(drawArray('a', {ranges: [{from: 0, to: -1, label: 'gotowe'}]})),
  ).toEqual(['a', '0']);
});

test('an arc between lines names the other end on each line', () => {
  const array = drawArray('abcd', {columns: 2, arcs: [{from: 0, to: 3}]});
  expect(getTexts(array)).toEqual(expect.arrayContaining(['→ 3', '← 0']));
});

test('an offset row is aligned with the columns above it', () => {
  const rows = drawArrayRows([{values: 'abcd'}, {values: 'cd', offset: 2}]);
  expect(rows.getCellBox(1, 0).x).toBe(rows.getCellBox(0, 2).x);
});

test.each([drawArray, drawBars, drawStack])(
  '%p draws empty data without faults',
  draw => {
    expect(findDrawingFaults(draw([]))).toEqual([]);
  },
);

test('a stack grows upward', () => {
  const stack = drawStack([1, 2]);
  expect(stack.getCellBox(1).y).toBeLessThan(stack.getCellBox(0).y);
});

test('bars are proportional on both sides of the baseline', () => {
  const bars = drawBars([3, -1], {height: 100});
  expect([bars.getCellBox(0), bars.getCellBox(1)]).toMatchObject([
    {y: -75, height: 75},
    {y: 0, height: 25},
  ]);
});
