import type {Point} from '@kit';

export const BLANK = '.';
export const OUTLINE = '#';
export const START = 'S';

export const SAMPLE_IMAGE = [
  '..###..',
  '.#...#.',
  '#.S#.#.',
  '.#..#..',
  '..##...',
];

export type Connectivity = 'four' | 'eight';

/** Offsets [dx, dy], clockwise from the top. */
const NEIGHBOR_OFFSETS: Record<Connectivity, number[][]> = {
  four: [
    [0, -1],
    [1, 0],
    [0, 1],
    [-1, 0],
  ],
  eight: [
    [0, -1],
    [1, -1],
    [1, 0],
    [1, 1],
    [0, 1],
    [-1, 1],
    [-1, 0],
    [-1, -1],
  ],
};

export interface State {
  /** The filled pixels in fill order, which is also the queue order. */
  filled: Point[];
  /** The index in `filled` of the first pixel that is still in the queue. */
  queueHead: number;
}

/** Yields the initial state, then the state after each dequeued pixel. */
export function* floodFill(
  image: readonly string[],
  connectivity: Connectivity,
): Generator<State> {
  const startY = image.findIndex(row => row.includes(START));
  const filled = [{x: image[startY].indexOf(START), y: startY}];
  const isBlank = image.map(row => [...row].map(color => color === BLANK));
  let queueHead = 0;
  yield {filled: [...filled], queueHead};
  while (queueHead < filled.length) {
    const pixel = filled[queueHead];
    queueHead++;
    for (const [dx, dy] of NEIGHBOR_OFFSETS[connectivity]) {
      const x = pixel.x + dx;
      const y = pixel.y + dy;
      const isInside =
        y >= 0 && y < image.length && x >= 0 && x < image[y].length;
      if (isInside && isBlank[y][x]) {
        isBlank[y][x] = false;
        filled.push({x, y});
      }
    }
    yield {filled: [...filled], queueHead};
  }
}

/** Returns the pixel's index in `filled`, or -1 if it is not filled. */
export function findFillIndex({filled}: State, x: number, y: number): number {
  return filled.findIndex(pixel => pixel.x === x && pixel.y === y);
}
