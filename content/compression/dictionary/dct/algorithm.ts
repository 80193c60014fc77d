export type Matrix = number[][];
export type Cell = [row: number, column: number];

export interface CompressedBlock {
  coefficients: Matrix;
  quantized: Matrix;
  decoded: Matrix;
}

export const BLOCK_SIZE = 8;
export const INDEXES = [...Array(BLOCK_SIZE).keys()];

/** The camera photo's block whose top left corner is at x = 56, y = 48. */
export const EXAMPLE_BLOCK: Matrix = [
  [52, 45, 66, 90, 97, 98, 105, 102],
  [57, 59, 74, 92, 99, 99, 104, 103],
  [58, 57, 64, 83, 94, 99, 103, 104],
  [64, 58, 59, 70, 82, 93, 101, 107],
  [67, 58, 57, 52, 66, 82, 94, 100],
  [68, 60, 56, 47, 47, 67, 83, 91],
  [61, 61, 53, 51, 46, 47, 70, 79],
  [66, 51, 49, 42, 42, 41, 49, 68],
];

/** The JPEG standard's sample luminance table (section K.1). */
const BASE_STEPS: Matrix = [
  [16, 11, 10, 16, 24, 40, 51, 61],
  [12, 12, 14, 19, 26, 58, 60, 55],
  [14, 13, 16, 24, 40, 57, 69, 56],
  [14, 17, 22, 29, 51, 87, 80, 62],
  [18, 22, 37, 56, 68, 109, 103, 77],
  [24, 35, 55, 64, 81, 104, 113, 92],
  [49, 64, 78, 87, 103, 121, 120, 101],
  [72, 92, 95, 98, 112, 100, 103, 99],
];
const LEVEL_SHIFT = 128;

export const CELLS = INDEXES.flatMap(row =>
  INDEXES.map((column): Cell => [row, column]),
);

export const ZIGZAG = CELLS.toSorted(
  (a, b) => getZigzagKey(a) - getZigzagKey(b),
);

export const COSINES = createBlock((k, j) =>
  Math.cos(((2 * j + 1) * k * Math.PI) / (2 * BLOCK_SIZE)),
);

function getZigzagKey([row, column]: Cell): number {
  const diagonal = row + column;
  return diagonal * BLOCK_SIZE + (diagonal % 2 === 1 ? row : column);
}

function createBlock(
  getValue: (row: number, column: number) => number,
): Matrix {
  return INDEXES.map(row => INDEXES.map(column => getValue(row, column)));
}

function sumOverCells(
  getTerm: (row: number, column: number) => number,
): number {
  return CELLS.reduce((sum, [row, column]) => sum + getTerm(row, column), 0);
}

function getNormalization(k: number): number {
  return Math.sqrt((k === 0 ? 1 : 2) / BLOCK_SIZE);
}

function getBasisValue(u: number, v: number, y: number, x: number): number {
  return (
    getNormalization(u) * getNormalization(v) * COSINES[u][y] * COSINES[v][x]
  );
}

/** The margin keeps floating-point error from deciding exact halves. */
function roundHalfUp(value: number): number {
  return Math.floor(value + 0.5 + 1e-9);
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Uses the two-dimensional definition, with no row and column passes. */
export function compressBlock(block: Matrix, quality: number): CompressedBlock {
  const percent = quality < 50 ? Math.floor(5000 / quality) : 200 - 2 * quality;
  const steps = createBlock((u, v) =>
    clampValue(roundHalfUp((BASE_STEPS[u][v] * percent) / 100), 1, 255),
  );
  const coefficients = createBlock((u, v) =>
    sumOverCells(
      (y, x) => (block[y][x] - LEVEL_SHIFT) * getBasisValue(u, v, y, x),
    ),
  );
  const quantized = createBlock((u, v) =>
    roundHalfUp(coefficients[u][v] / steps[u][v]),
  );
  const decoded = createBlock((y, x) => {
    const value = sumOverCells(
      (u, v) => quantized[u][v] * steps[u][v] * getBasisValue(u, v, y, x),
    );
    return clampValue(roundHalfUp(value + LEVEL_SHIFT), 0, 255);
  });
  return {coefficients, quantized, decoded};
}

export function compressImage(
  image: Matrix,
  quality: number,
): {blocks: CompressedBlock[]; decoded: Matrix} {
  const height = image.length;
  const width = image[0].length;
  const blockRows: CompressedBlock[][] = [];
  for (let top = 0; top < height; top += BLOCK_SIZE) {
    const blockRow: CompressedBlock[] = [];
    for (let left = 0; left < width; left += BLOCK_SIZE) {
      const block = createBlock(
        (y, x) =>
          image[Math.min(top + y, height - 1)][Math.min(left + x, width - 1)],
      );
      blockRow.push(compressBlock(block, quality));
    }
    blockRows.push(blockRow);
  }
  const paddedRows = blockRows.flatMap(blockRow =>
    INDEXES.map(y => blockRow.flatMap(({decoded}) => decoded[y])),
  );
  return {
    blocks: blockRows.flat(),
    decoded: paddedRows.slice(0, height).map(row => row.slice(0, width)),
  };
}

/** Lists the values in zigzag order, without the zeros that end the list. */
export function listCode(quantized: Matrix): number[] {
  const values = ZIGZAG.map(([u, v]) => quantized[u][v]);
  const lastIndex = values.findLastIndex(value => value !== 0);
  return values.slice(0, Math.max(lastIndex, 0) + 1);
}
