export const SAMPLE_HEIGHTS = [6, 3, 2, 5, 5, 7, 1, 4];

export interface State {
  index: number;
  /** Indexes from the bottom, after `index` is pushed. */
  stack: number[];
  /** The indexes whose next greater element is at `index`. */
  popped: number[];
}

export interface Rectangle {
  /** The bar that limits the height. */
  index: number;
  /** Both bounds are exclusive. */
  left: number;
  right: number;
  area: number;
}

export function* traceNextGreater(heights: number[]): Generator<State> {
  const stack: number[] = [];
  for (const [index, height] of heights.entries()) {
    const popped: number[] = [];
    while (stack.length > 0 && heights[stack[stack.length - 1]] < height) {
      popped.push(stack[stack.length - 1]);
      stack.pop();
    }
    stack.push(index);
    yield {index, stack: [...stack], popped};
  }
}

export function findLargestRectangle(heights: number[]): Rectangle {
  const stack: number[] = [];
  let largest: Rectangle = {index: 0, left: -1, right: 0, area: 0};
  for (const [right, height] of [...heights, 0].entries()) {
    while (stack.length > 0 && heights[stack[stack.length - 1]] > height) {
      const index = stack[stack.length - 1];
      stack.pop();
      const left = stack.at(-1) ?? -1;
      const area = heights[index] * (right - left - 1);
      if (area > largest.area) {
        largest = {index, left, right, area};
      }
    }
    stack.push(right);
  }
  return largest;
}
