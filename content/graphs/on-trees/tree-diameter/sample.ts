export type Edge = [u: number, v: number];

export const SAMPLE_EDGES: Edge[] = [
  [0, 1],
  [0, 2],
  [1, 3],
  [1, 4],
  [3, 5],
  [4, 6],
  [5, 7],
  [6, 8],
  [7, 9],
  [3, 10],
];
