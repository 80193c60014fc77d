import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Matrix = number[][];

const MAX_ENTRY = 100000;
const random = createRandom(1969);

function multiplyByDefinition(a: Matrix, b: Matrix): Matrix {
  return a.map(row =>
    b.map((_, j) => row.reduce((sum, value, k) => sum + value * b[k][j], 0)),
  );
}

function createCase(name: string, a: Matrix, b: Matrix): TestCase {
  return {
    name,
    input: formatLines([a.length, ...a, ...b]),
    expected: formatLines(multiplyByDefinition(a, b)),
  };
}

function createRandomMatrix(size: number): Matrix {
  return random.array(size, () => random.integers(size, -MAX_ENTRY, MAX_ENTRY));
}

function createRandomCase(name: string, size: number): TestCase {
  return createCase(name, createRandomMatrix(size), createRandomMatrix(size));
}

function createConstantMatrix(size: number, value: number): Matrix {
  return Array.from({length: size}, () => Array<number>(size).fill(value));
}

export default defineCases({
  input:
    'Rozmiar $n$ od 1 do 256, niekoniecznie potęga dwójki, a po nim $n$ wierszy macierzy $A$ i $n$ wierszy macierzy $B$. Elementy to liczby całkowite od $-10^5$ do $10^5$.',
  output: 'Kolejne wiersze iloczynu $AB$.',
  cases: [
    createCase(
      'worked example',
      [
        [2, 3],
        [5, 4],
      ],
      [
        [6, 1],
        [7, 8],
      ],
    ),
    createCase('single element', [[-7]], [[6]]),
    createRandomCase('size at the threshold', 16),
    createRandomCase('padding above the threshold', 17),
    createCase(
      '64-bit totals',
      createConstantMatrix(32, MAX_ENTRY),
      createConstantMatrix(32, -MAX_ENTRY),
    ),
    createCase(
      'zero factor',
      createConstantMatrix(20, 0),
      createRandomMatrix(20),
    ),
    createRandomCase('two recursion levels', 64),
  ],
});
