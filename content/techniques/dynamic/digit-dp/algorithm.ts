/** The numbers that start with `prefix` and have `freeLength` more digits. */
export interface Block {
  prefix: number[];
  freeLength: number;
  /** The sum that the free digits must have. */
  remainingSum: number;
}

/** Entry [length][sum] counts the digit strings of that length and sum. */
export function buildCountTable(maxLength: number, maxSum: number): number[][] {
  const counts = Array.from({length: maxLength + 1}, () =>
    new Array<number>(maxSum + 1).fill(0),
  );
  counts[0][0] = 1;
  for (let length = 1; length <= maxLength; length++) {
    for (let sum = 0; sum <= maxSum; sum++) {
      for (let digit = 0; digit <= Math.min(9, sum); digit++) {
        counts[length][sum] += counts[length - 1][sum - digit];
      }
    }
  }
  return counts;
}

/** Partitions [0, limit) by the first digit that differs from the limit's. */
export function* listBlocks(limit: number, digitSum: number): Generator<Block> {
  const digits = [...`${limit}`].map(Number);
  let remainingSum = digitSum;
  for (const [position, limitDigit] of digits.entries()) {
    for (let digit = 0; digit < limitDigit; digit++) {
      yield {
        prefix: [...digits.slice(0, position), digit],
        freeLength: digits.length - 1 - position,
        remainingSum: remainingSum - digit,
      };
    }
    remainingSum -= limitDigit;
  }
}
