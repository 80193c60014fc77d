export const SAMPLE_COSTS = [
  [6, 9, 12],
  [4, 11, 2],
  [10, 14, 3],
];
