export const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export interface State {
  action: 'start' | 'shift' | 'copy' | 'finish';
  characters: readonly string[];
  output: readonly string[];
  /** The current character's index: -1 at `start`, the length at `finish`. */
  index: number;
  /** The key reduced to the range 0 to 25. */
  shift: number;
}

/** Returns the index in `ALPHABET` of a letter of either case, or -1. */
export function getLetterIndex(character: string): number {
  return /^[A-Za-z]$/.test(character)
    ? ALPHABET.indexOf(character.toUpperCase())
    : -1;
}

function shiftLetter(letter: string, shift: number): string {
  const shifted = ALPHABET[(getLetterIndex(letter) + shift) % ALPHABET.length];
  return ALPHABET.includes(letter) ? shifted : shifted.toLowerCase();
}

export function* traceCaesar(text: string, key: number): Generator<State> {
  const shift = ((key % ALPHABET.length) + ALPHABET.length) % ALPHABET.length;
  const characters = [...text];
  let output: string[] = [];
  yield {action: 'start', characters, output, index: -1, shift};
  for (const [index, character] of characters.entries()) {
    const isLetter = getLetterIndex(character) >= 0;
    output = [...output, isLetter ? shiftLetter(character, shift) : character];
    yield {
      action: isLetter ? 'shift' : 'copy',
      characters,
      output,
      index,
      shift,
    };
  }
  yield {action: 'finish', characters, output, index: characters.length, shift};
}

export function encryptCaesar(text: string, key: number): string {
  const states = [...traceCaesar(text, key)];
  return states[states.length - 1].output.join('');
}
