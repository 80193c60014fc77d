const ALPHABET = 'ABCDEFGHIKLMNOPQRSTUVWXYZ';
const SIDE = 5;

export type Cell = [row: number, column: number];

export interface PairSubstitution {
  rule: 'row' | 'column' | 'rectangle';
  sources: Cell[];
  targets: Cell[];
}

export function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^A-Z]/g, '')
    .replace(/J/g, 'I');
}

/** Returns the rows of the key square. */
export function buildSquare(key: string): string[] {
  const letters = [...new Set(normalizeText(key) + ALPHABET)].join('');
  return Array.from({length: SIDE}, (_, row) =>
    letters.slice(row * SIDE, (row + 1) * SIDE),
  );
}

export function* splitPairs(text: string): Generator<string> {
  const letters = normalizeText(text);
  let index = 0;
  while (index < letters.length) {
    const first = letters[index];
    index++;
    if (index < letters.length && letters[index] !== first) {
      yield first + letters[index];
      index++;
    } else {
      yield first + (first === 'X' ? 'Q' : 'X');
    }
  }
}

function findCell(square: readonly string[], letter: string): Cell {
  const row = square.findIndex(letters => letters.includes(letter));
  return [row, square[row].indexOf(letter)];
}

export function encryptPair(
  square: readonly string[],
  pair: string,
): PairSubstitution {
  const sources = [...pair].map(letter => findCell(square, letter));
  const [[row1, column1], [row2, column2]] = sources;
  if (row1 === row2) {
    const targets = sources.map(([row, column]): Cell => [
      row,
      (column + 1) % SIDE,
    ]);
    return {rule: 'row', sources, targets};
  }
  if (column1 === column2) {
    const targets = sources.map(([row, column]): Cell => [
      (row + 1) % SIDE,
      column,
    ]);
    return {rule: 'column', sources, targets};
  }
  const targets: Cell[] = [
    [row1, column2],
    [row2, column1],
  ];
  return {rule: 'rectangle', sources, targets};
}
