export const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export type Mode = 'encrypt' | 'decrypt';

export interface Substitution {
  input: string;
  output: string;
  /** The index of the key letter used, or null if `input` is not a letter. */
  keyIndex: number | null;
}

export function getLetterIndex(letter: string): number {
  return ALPHABET.indexOf(letter.toUpperCase());
}

function shiftLetter(letter: string, shift: number): string {
  const size = ALPHABET.length;
  const shifted = ALPHABET[(getLetterIndex(letter) + shift + size) % size];
  return ALPHABET.includes(letter) ? shifted : shifted.toLowerCase();
}

/** Yields one substitution for each character of `text`. */
export function* traceVigenere(
  text: string,
  key: string,
  mode: Mode,
): Generator<Substitution> {
  const direction = mode === 'encrypt' ? 1 : -1;
  let letterCount = 0;
  for (const input of text) {
    if (/[A-Za-z]/.test(input)) {
      const keyIndex = letterCount % key.length;
      const shift = direction * getLetterIndex(key[keyIndex]);
      yield {input, output: shiftLetter(input, shift), keyIndex};
      letterCount++;
    } else {
      yield {input, output: input, keyIndex: null};
    }
  }
}

export function encryptVigenere(text: string, key: string): string {
  const substitutions = [...traceVigenere(text, key, 'encrypt')];
  return substitutions.map(({output}) => output).join('');
}
