export const INITIAL_REGISTER = 0xffffffff;

const REVERSED_POLYNOMIAL = 0xedb88320;

export interface Subtraction {
  offset: number;
  before: string;
  after: string;
}

export interface RegisterUpdate {
  byte: number;
  before: number;
  tableIndex: number;
  tableEntry: number;
  after: number;
}

export function appendZeros(message: string, divisor: string): string {
  return message + '0'.repeat(divisor.length - 1);
}

/** Long division over GF(2). `divisor` must start with 1. */
export function* dividePolynomials(
  dividend: string,
  divisor: string,
): Generator<Subtraction> {
  const bits = Array.from(dividend, Number);
  for (let offset = 0; offset + divisor.length <= bits.length; offset++) {
    if (bits[offset] === 1) {
      const before = bits.join('');
      for (let i = 0; i < divisor.length; i++) {
        bits[offset + i] ^= Number(divisor[i]);
      }
      yield {offset, before, after: bits.join('')};
    }
  }
}

function computeTableEntry(index: number): number {
  let entry = index;
  for (let step = 0; step < 8; step++) {
    entry = entry & 1 ? (entry >>> 1) ^ REVERSED_POLYNOMIAL : entry >>> 1;
  }
  return entry >>> 0;
}

export function* traceRegister(text: string): Generator<RegisterUpdate> {
  let before = INITIAL_REGISTER;
  for (const byte of new TextEncoder().encode(text)) {
    const tableIndex = (before ^ byte) & 0xff;
    const tableEntry = computeTableEntry(tableIndex);
    const after = ((before >>> 8) ^ tableEntry) >>> 0;
    yield {byte, before, tableIndex, tableEntry, after};
    before = after;
  }
}

export function formatByte(value: number): string {
  return (value & 0xff).toString(16).padStart(2, '0');
}

export function formatWord(value: number): string {
  return (value >>> 0).toString(16).padStart(8, '0');
}

export function formatWordBytes(value: number): string[] {
  return [24, 16, 8, 0].map(shift => formatByte(value >>> shift));
}
