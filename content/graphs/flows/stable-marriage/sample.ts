export const STUDENT_PREFERENCES = [
  [0, 1, 2, 3],
  [0, 1, 3, 2],
  [3, 2, 0, 1],
  [0, 3, 1, 2],
];

export const COMPANY_PREFERENCES = [
  [1, 0, 2, 3],
  [2, 0, 3, 1],
  [3, 1, 2, 0],
  [1, 0, 3, 2],
];
