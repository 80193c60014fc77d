import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Position = [row: number, column: number];

const EXAMPLE_WORDS = ['1010011', '1001111', '1010111', '1000001'];

const random = createRandom(1);

function getParityBit(bits: string[]): string {
  return String(bits.filter(bit => bit === '1').length % 2);
}

/** A row or column is odd if it holds an odd number of the injected errors. */
function formatOddIndexes(errorIndexes: number[]): string {
  const oddIndexes = [...new Set(errorIndexes)].filter(
    index => errorIndexes.filter(other => other === index).length % 2 === 1,
  );
  return oddIndexes.toSorted((a, b) => a - b).join(' ') || 'BRAK';
}

function createCase(
  name: string,
  words: string[],
  errors: Position[],
): TestCase {
  const rows = words.map(word => [...word, getParityBit([...word])]);
  rows.push(
    rows[0].map((_, column) => getParityBit(rows.map(row => row[column]))),
  );
  const sent = rows.map(row => row.join(''));
  for (const [row, column] of errors) {
    rows[row][column] = rows[row][column] === '0' ? '1' : '0';
  }
  const received = rows.map(row => row.join(''));
  return {
    name,
    input: formatLines([words.length, ...words, ...received]),
    expected: formatLines([
      ...sent,
      formatOddIndexes(errors.map(([row]) => row)),
      formatOddIndexes(errors.map(([, column]) => column)),
    ]),
  };
}

export default defineCases({
  input:
    'W pierwszym wierszu liczba słów $r$, a w kolejnych po jednym słowie danych z $n$ bitów, gdzie $r$ i $n$ wynoszą od 1 do 200. Potem odebrany blok: $r + 1$ wierszy po $n + 1$ bitów.',
  output:
    'Blok do wysłania: słowa z bitami parzystości i wiersz parzystości kolumn. Pod nim indeksy nieparzystych wierszy odebranego bloku, a niżej nieparzystych kolumn. Pustą listę zastępuje `BRAK`.',
  cases: [
    createCase('worked example', EXAMPLE_WORDS, [[1, 4]]),
    createCase('single bit without errors', ['1'], []),
    createCase('error in the corner parity bit', ['000', '000'], [[2, 3]]),
    createCase('two errors in one row', EXAMPLE_WORDS, [
      [1, 4],
      [1, 5],
    ]),
    createCase('three corners of a rectangle', EXAMPLE_WORDS, [
      [0, 6],
      [3, 0],
      [3, 6],
    ]),
    createCase('four corners of a rectangle', EXAMPLE_WORDS, [
      [0, 0],
      [0, 6],
      [3, 0],
      [3, 6],
    ]),
    createCase(
      'largest block',
      random.array(200, () => random.string(200, '01')),
      random.array(40, (): Position => [
        random.integer(0, 200),
        random.integer(0, 200),
      ]),
    ),
  ],
});
