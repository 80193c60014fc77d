export type Matrix = number[][];

export const MAX_VALUE = 255;

export const SAMPLE_IMAGE: Matrix = [
  [10, 10, 10, 90, 90],
  [10, 58, 10, 90, 90],
  [10, 10, 10, 90, 90],
  [10, 10, 10, 90, 90],
];

export const GAUSSIAN_KERNEL: Matrix = [
  [1, 2, 1],
  [2, 4, 2],
  [1, 2, 1],
];

export const LAPLACIAN_KERNEL: Matrix = [
  [0, -1, 0],
  [-1, 4, -1],
  [0, -1, 0],
];

export const SHARPENING_KERNEL: Matrix = [
  [0, -1, 0],
  [-1, 5, -1],
  [0, -1, 0],
];

/** The intermediate values of the convolution at one pixel. */
export interface PixelCalculation {
  row: number;
  column: number;
  neighborhood: Matrix;
  rotatedKernel: Matrix;
  products: Matrix;
  sum: number;
  divisor: number;
  unclampedValue: number;
  value: number;
}

export function clampValue(value: number, max: number): number {
  return Math.min(Math.max(value, 0), max);
}

function sumMatrix(matrix: Matrix): number {
  return matrix.flat().reduce((sum, value) => sum + value, 0);
}

export function convolvePixel(
  image: Matrix,
  kernel: Matrix,
  row: number,
  column: number,
): PixelCalculation {
  const radius = (kernel.length - 1) / 2;
  const rotatedKernel = kernel.map(weights => [...weights].reverse()).reverse();
  const neighborhood = kernel.map((weights, i) => {
    const pixels = image[clampValue(row + i - radius, image.length - 1)];
    return weights.map(
      (_, j) => pixels[clampValue(column + j - radius, pixels.length - 1)],
    );
  });
  const products = neighborhood.map((pixels, i) =>
    pixels.map((pixel, j) => pixel * rotatedKernel[i][j]),
  );
  const sum = sumMatrix(products);
  const divisor = Math.max(sumMatrix(kernel), 1);
  const unclampedValue = Math.round(sum / divisor);
  return {
    row,
    column,
    neighborhood,
    rotatedKernel,
    products,
    sum,
    divisor,
    unclampedValue,
    value: clampValue(unclampedValue, MAX_VALUE),
  };
}

export function convolveImage(image: Matrix, kernel: Matrix): Matrix {
  return image.map((pixels, row) =>
    pixels.map((_, column) => convolvePixel(image, kernel, row, column).value),
  );
}
