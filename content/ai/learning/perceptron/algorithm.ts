import type {Point} from '@kit';

export interface Sample extends Point {
  name: string;
  label: 1 | -1;
}

export type Weights = [bias: number, first: number, second: number];

export type State = {
  samples: Sample[];
  weights: Weights;
  epoch: number;
} & (
  | {action: 'start' | 'converged' | 'exhausted'}
  | {action: 'correct' | 'mistake' | 'update'; current: Sample}
);

export const WORKED_EXAMPLE = {
  positives: [
    {x: 3, y: -1},
    {x: 3, y: 3},
    {x: 1, y: 1},
  ],
  negatives: [
    {x: 2, y: -3},
    {x: -3, y: -3},
    {x: -3, y: 3},
  ],
};

/** The positive points come first in the training order. */
export function createSamples(
  positives: Point[],
  negatives: Point[],
): Sample[] {
  return [...positives, ...negatives].map((point, index) => ({
    ...point,
    name: String.fromCharCode('A'.charCodeAt(0) + index),
    label: index < positives.length ? 1 : -1,
  }));
}

export function computeScore(
  [bias, first, second]: Weights,
  {x, y}: Point,
): number {
  return bias + first * x + second * y;
}

export function* trainPerceptron(
  samples: Sample[],
  epochLimit: number,
): Generator<State> {
  let weights: Weights = [0, 0, 0];
  yield {action: 'start', samples, weights, epoch: 0};
  for (let epoch = 1; epoch <= epochLimit; epoch++) {
    let hasMistake = false;
    for (const current of samples) {
      const {x, y, label} = current;
      if (label * computeScore(weights, current) > 0) {
        yield {action: 'correct', current, samples, weights, epoch};
        continue;
      }
      yield {action: 'mistake', current, samples, weights, epoch};
      weights = [
        weights[0] + label,
        weights[1] + label * x,
        weights[2] + label * y,
      ];
      hasMistake = true;
      yield {action: 'update', current, samples, weights, epoch};
    }
    if (!hasMistake) {
      yield {action: 'converged', samples, weights, epoch};
      return;
    }
  }
  yield {action: 'exhausted', samples, weights, epoch: epochLimit};
}
