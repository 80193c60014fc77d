export const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

const ROTOR_TYPES = [
  {name: 'I', wiring: 'EKMFLGDQVZNTOWYHXUSPAIBRCJ', notch: 'Q'},
  {name: 'II', wiring: 'AJDKSIRUXBLHWTMCQGZNPYFVOE', notch: 'E'},
  {name: 'III', wiring: 'BDFHJLCPRTXVZNYEIWGAKMUSQO', notch: 'V'},
  {name: 'IV', wiring: 'ESOVPZJAYQUIRHXLNFTGKDCMWB', notch: 'J'},
  {name: 'V', wiring: 'VZBRGITYUPSDNHLXAWMJQOFECK', notch: 'Z'},
];
const REFLECTOR = 'YRUHQSLDPXNGOKMIEBFZCWVJAT';

/** Rotors, rings and positions are listed from left to right. */
export interface Settings {
  rotorNumbers: readonly number[];
  rings: string;
  positions: string;
  plugPairs: readonly string[];
}

export interface KeyPress {
  previousPositions: string;
  positions: string;
  /** The key, then the letter after the plugboard and after each rotor. */
  forwardPath: string[];
  /** The letter after the reflector, each rotor and the plugboard. */
  returnPath: string[];
  output: string;
}

interface Rotor {
  wiring: string;
  notch: string;
  ring: string;
  position: string;
}

export function getRotorName(rotorNumber: number): string {
  return ROTOR_TYPES[rotorNumber - 1].name;
}

function shiftLetter(letter: string, shift: number): string {
  const size = ALPHABET.length;
  return ALPHABET[(ALPHABET.indexOf(letter) + shift + size) % size];
}

function getOffset({position, ring}: Rotor): number {
  return ALPHABET.indexOf(position) - ALPHABET.indexOf(ring);
}

function mapForward(rotor: Rotor, letter: string): string {
  const offset = getOffset(rotor);
  const contact = ALPHABET.indexOf(shiftLetter(letter, offset));
  return shiftLetter(rotor.wiring[contact], -offset);
}

function mapBackward(rotor: Rotor, letter: string): string {
  const offset = getOffset(rotor);
  const contact = rotor.wiring.indexOf(shiftLetter(letter, offset));
  return shiftLetter(ALPHABET[contact], -offset);
}

function applyPlugboard(pairs: readonly string[], letter: string): string {
  const pair = pairs.find(candidate => candidate.includes(letter));
  return pair ? pair.replace(letter, '') : letter;
}

function stepRotors([left, middle, right]: Rotor[]): void {
  const steppingRotors = [right];
  if (middle.position === middle.notch) {
    steppingRotors.push(left, middle);
  } else if (right.position === right.notch) {
    steppingRotors.push(middle);
  }
  for (const rotor of steppingRotors) {
    rotor.position = shiftLetter(rotor.position, 1);
  }
}

function readPositions(rotors: Rotor[]): string {
  return rotors.map(({position}) => position).join('');
}

export function* pressKeys(
  settings: Settings,
  text: string,
): Generator<KeyPress> {
  const rotors = settings.rotorNumbers.map((rotorNumber, slot) => ({
    ...ROTOR_TYPES[rotorNumber - 1],
    ring: settings.rings[slot],
    position: settings.positions[slot],
  }));
  for (const key of text) {
    const previousPositions = readPositions(rotors);
    stepRotors(rotors);
    let letter = applyPlugboard(settings.plugPairs, key);
    const forwardPath = [key, letter];
    for (const rotor of [...rotors].reverse()) {
      letter = mapForward(rotor, letter);
      forwardPath.push(letter);
    }
    letter = REFLECTOR[ALPHABET.indexOf(letter)];
    const returnPath = [letter];
    for (const rotor of rotors) {
      letter = mapBackward(rotor, letter);
      returnPath.push(letter);
    }
    const output = applyPlugboard(settings.plugPairs, letter);
    returnPath.push(output);
    const positions = readPositions(rotors);
    yield {previousPositions, positions, forwardPath, returnPath, output};
  }
}
