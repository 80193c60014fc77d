import {defineCases, formatLines, type TestCase} from '@cases';

/** Pascal's triangle modulo 2. */
function createTriangleCase(name: string, level: number): TestCase {
  const size = 2 ** level;
  const lines: string[] = [];
  let parities = [1, ...Array<number>(size - 1).fill(0)];
  while (lines.length < size) {
    lines.push(parities.map(parity => (parity === 1 ? '#' : '.')).join(''));
    parities = parities.map(
      (parity, column, row) => (parity + (row[column - 1] ?? 0)) % 2,
    );
  }
  return {
    name,
    input: formatLines([['T', level]]),
    expected: formatLines(lines),
  };
}

/** A cell is empty if both coordinates have a ternary 1 at the same index. */
function createCarpetCase(name: string, level: number): TestCase {
  const coordinates = Array.from({length: 3 ** level}, (_, index) =>
    index.toString(3).padStart(level, '0'),
  );
  const isEmpty = (row: string, column: string): boolean =>
    [...row].some((digit, index) => digit === '1' && column[index] === '1');
  const lines = coordinates.map(row =>
    coordinates.map(column => (isEmpty(row, column) ? '.' : '#')).join(''),
  );
  return {
    name,
    input: formatLines([['D', level]]),
    expected: formatLines(lines),
  };
}

export default defineCases({
  input:
    'Litera `T` (trójkąt) albo `D` (dywan) i stopień $n$: od 0 do 11 dla trójkąta, od 0 do 7 dla dywanu.',
  output:
    'Plansza wiersz po wierszu. Znak `#` to kratka zamalowana, a kropka to pusta.',
  cases: [
    createTriangleCase('worked example', 2),
    createTriangleCase('triangle of level zero', 0),
    createCarpetCase('carpet of level zero', 0),
    createCarpetCase('carpet with one hole', 1),
    createCarpetCase('carpet with nested offsets', 3),
    createTriangleCase('large triangle', 7),
    createCarpetCase('large carpet', 5),
  ],
});
