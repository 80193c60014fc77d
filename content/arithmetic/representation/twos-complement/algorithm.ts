/** The most significant bit comes first. */
export type Bits = number[];

export function toBinary(magnitude: number, width: number): Bits {
  return Array.from(magnitude.toString(2).padStart(width, '0'), Number);
}

export function invertBits(bits: Bits): Bits {
  return bits.map(bit => 1 - bit);
}

/** Adds 1 to `bits` in place, and yields the index of each changed bit. */
export function* incrementBits(bits: Bits): Generator<number> {
  for (let index = bits.length - 1; index >= 0; index--) {
    bits[index] = 1 - bits[index];
    yield index;
    if (bits[index] === 1) {
      return;
    }
  }
}

export function getWeights(width: number): number[] {
  const weights = Array.from(
    {length: width},
    (_, index) => 2 ** (width - 1 - index),
  );
  weights[0] = -weights[0];
  return weights;
}

export function decodeTwosComplement(bits: Bits): number {
  const weights = getWeights(bits.length);
  return bits.reduce((sum, bit, index) => sum + bit * weights[index], 0);
}
