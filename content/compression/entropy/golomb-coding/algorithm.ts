export interface Codeword {
  quotient: number;
  remainder: number;
  quotientBits: string;
  remainderBits: string;
}

export const SAMPLE = {values: [3, 9, 0, 17, 6], divisor: 5};

/**
 * Builds the truncated binary code without the threshold formula: replaces the
 * last of the shortest codewords with its two extensions until there are enough.
 */
export function listRemainderCodes(divisor: number): string[] {
  const codes = [''];
  let splitIndex = 0;
  while (codes.length < divisor) {
    const prefix = codes[splitIndex];
    codes.splice(splitIndex, 1, `${prefix}0`, `${prefix}1`);
    splitIndex = splitIndex > 0 ? splitIndex - 1 : codes.length - 1;
  }
  return codes;
}

export function encodeGolomb(values: number[], divisor: number): Codeword[] {
  const remainderCodes = listRemainderCodes(divisor);
  return values.map(value => {
    const quotient = Math.floor(value / divisor);
    const remainder = value % divisor;
    return {
      quotient,
      remainder,
      quotientBits: `${'1'.repeat(quotient)}0`,
      remainderBits: remainderCodes[remainder],
    };
  });
}

export function formatCodeword({
  quotientBits,
  remainderBits,
}: Codeword): string {
  return quotientBits + remainderBits;
}
