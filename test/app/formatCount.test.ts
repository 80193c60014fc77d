import {STRINGS} from '@shared/text/strings';

test.each([
  '0 linii',
  '1 linia',
  '2 linie',
  '4 linie',
  '5 linii',
  '12 linii',
  '14 linii',
  '21 linii',
  '22 linie',
  '112 linii',
  '122 linie',
])('formats the count %s', expected => {
  expect(STRINGS.common.lineCount(parseInt(expected, 10))).toBe(expected);
});
