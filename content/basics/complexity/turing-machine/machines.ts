export const BLANK = '_';

/** `move` is L (left) or P (right), as in the programs' input. */
export type Rule = [
  state: number,
  symbol: string,
  nextState: number,
  writtenSymbol: string,
  move: 'L' | 'P',
];

/** Adds 1 to a binary number, and halts in state 2. */
export const INCREMENT_RULES: Rule[] = [
  [0, '0', 0, '0', 'P'],
  [0, '1', 0, '1', 'P'],
  [0, BLANK, 1, BLANK, 'L'],
  [1, '1', 1, '0', 'L'],
  [1, '0', 2, '1', 'L'],
  [1, BLANK, 2, '1', 'L'],
];

/** Halts in state 4 if and only if the word is k zeros followed by k ones. */
export const EQUAL_RUNS_RULES: Rule[] = [
  [0, '0', 1, BLANK, 'P'],
  [0, BLANK, 4, BLANK, 'P'],
  [1, '0', 1, '0', 'P'],
  [1, '1', 1, '1', 'P'],
  [1, BLANK, 2, BLANK, 'L'],
  [2, '1', 3, BLANK, 'L'],
  [3, '0', 3, '0', 'L'],
  [3, '1', 3, '1', 'L'],
  [3, BLANK, 0, BLANK, 'P'],
];
