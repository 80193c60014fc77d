// Enigma I z reflektorem B: to samo ustawienie szyfruje i odszyfrowuje.
// Wejście: w pięciu wierszach wirniki, pierścienie, pozycje, łącznica, tekst.
// Wyjście: litery kolejno zapalonych lampek.
'use strict';

const fs = require('node:fs');

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const LETTER_COUNT = ALPHABET.length;
const WIRINGS = [
  'EKMFLGDQVZNTOWYHXUSPAIBRCJ', // I
  'AJDKSIRUXBLHWTMCQGZNPYFVOE', // II
  'BDFHJLCPRTXVZNYEIWGAKMUSQO', // III
  'ESOVPZJAYQUIRHXLNFTGKDCMWB', // IV
  'VZBRGITYUPSDNHLXAWMJQOFECK', // V
];
const NOTCHES = 'QEVJZ';
const REFLECTOR = 'YRUHQSLDPXNGOKMIEBFZCWVJAT';

class Rotor {
  constructor(number, ring, position) {
    const wiring = WIRINGS[number - 1];
    this.forward = Array.from(wiring, letter => ALPHABET.indexOf(letter));
    this.backward = Array.from(ALPHABET, letter => wiring.indexOf(letter));
    this.notch = ALPHABET.indexOf(NOTCHES[number - 1]);
    this.ring = ALPHABET.indexOf(ring);
    this.position = ALPHABET.indexOf(position);
  }

  isAtNotch() {
    return this.position === this.notch;
  }

  advancePosition() {
    this.position = (this.position + 1) % LETTER_COUNT;
  }

  mapSignal(wiring, signal) {
    // O tyle przewody są obrócone względem nieruchomych styków.
    const offset = this.position - this.ring;
    const contact = wiring[(signal + offset + LETTER_COUNT) % LETTER_COUNT];
    return (contact - offset + LETTER_COUNT) % LETTER_COUNT;
  }
}

class Enigma {
  #rotors;
  #plugboard = new Map(Array.from(ALPHABET, letter => [letter, letter]));

  constructor(rotors, plugPairs) {
    this.#rotors = rotors;
    for (const [first, second] of plugPairs) {
      this.#plugboard.set(first, second);
      this.#plugboard.set(second, first);
    }
  }

  pressKey(letter) {
    this.#stepRotors();
    let signal = ALPHABET.indexOf(this.#plugboard.get(letter));
    for (const rotor of this.#rotors.toReversed()) {
      signal = rotor.mapSignal(rotor.forward, signal);
    }
    signal = ALPHABET.indexOf(REFLECTOR[signal]);
    for (const rotor of this.#rotors) {
      signal = rotor.mapSignal(rotor.backward, signal);
    }
    return this.#plugboard.get(ALPHABET[signal]);
  }

  #stepRotors() {
    const [left, middle, right] = this.#rotors;
    if (middle.isAtNotch()) {
      // Podwójny krok: środkowy wirnik rusza razem z lewym.
      left.advancePosition();
      middle.advancePosition();
    } else if (right.isAtNotch()) {
      middle.advancePosition();
    }
    right.advancePosition();
  }
}

function main() {
  const lines = fs.readFileSync(0, 'utf8').split('\n');
  const [rotorLine, rings, positions, plugLine, text = ''] = lines;
  const numbers = rotorLine.trim().split(/\s+/).map(Number);
  const rotors = numbers.map(
    (number, i) => new Rotor(number, rings[i], positions[i]),
  );
  const enigma = new Enigma(rotors, plugLine.match(/[A-Z]{2}/g) ?? []);
  const letters = Array.from(text.trim(), letter => enigma.pressKey(letter));
  console.log(letters.join(''));
}

main();
