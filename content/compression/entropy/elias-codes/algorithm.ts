/** A codeword is the concatenation of its fields. */
export interface Field {
  role: 'length' | 'value' | 'terminator';
  bits: string;
}

export type Encoder = (value: number) => Field[];

export const SAMPLE = [5, 1, 13, 2];

export function joinFields(fields: Field[]): string {
  return fields.map(({bits}) => bits).join('');
}

export function encodeGamma(value: number): Field[] {
  const binary = value.toString(2);
  return [
    {role: 'length', bits: '0'.repeat(binary.length - 1)},
    {role: 'value', bits: binary},
  ];
}

export function encodeDelta(value: number): Field[] {
  const binary = value.toString(2);
  return [
    {role: 'length', bits: joinFields(encodeGamma(binary.length))},
    {role: 'value', bits: binary.slice(1)},
  ];
}

export function encodeOmega(value: number): Field[] {
  const fields: Field[] = [{role: 'terminator', bits: '0'}];
  let current = value;
  while (current > 1) {
    const bits = current.toString(2);
    fields.unshift({role: current === value ? 'value' : 'length', bits});
    current = bits.length - 1;
  }
  return fields;
}
