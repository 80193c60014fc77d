// Kody Eliasa: gamma, delta i omega zapisują liczby bez separatorów.
// Wejście: n, a potem n dodatnich liczb całkowitych.
// Wyjście: dla każdego kodu wiersz bitów i wiersz odczytanych z nich liczb.
'use strict';

const fs = require('node:fs');

function encodeGamma(x) {
  const binary = x.toString(2);
  return '0'.repeat(binary.length - 1) + binary;
}

function encodeDelta(x) {
  const binary = x.toString(2);
  return encodeGamma(binary.length) + binary.slice(1);
}

function encodeOmega(x) {
  // Słowo rośnie od końca: każda grupa zapowiada długość następnej.
  let codeword = '0';
  while (x > 1) {
    const binary = x.toString(2);
    codeword = binary + codeword;
    x = binary.length - 1;
  }
  return codeword;
}

class BitReader {
  #bits;
  #position = 0;

  constructor(bits) {
    this.#bits = bits;
  }

  readBits(count) {
    const start = this.#position;
    this.#position += count;
    return this.#bits.slice(start, this.#position);
  }
}

// Dokleja bitCount kolejnych bitów do wiodącej jedynki.
function readNumber(reader, bitCount) {
  return parseInt(`1${reader.readBits(bitCount)}`, 2);
}

function decodeGamma(reader) {
  let zeroCount = 0;
  while (reader.readBits(1) === '0') {
    zeroCount++;
  }
  return readNumber(reader, zeroCount);
}

function decodeDelta(reader) {
  return readNumber(reader, decodeGamma(reader) - 1);
}

function decodeOmega(reader) {
  let x = 1;
  // Jedynka otwiera następną grupę, a zero kończy słowo.
  while (reader.readBits(1) === '1') {
    x = readNumber(reader, x);
  }
  return x;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, ...values] = tokens.map(Number);
  const codes = [
    [encodeGamma, decodeGamma],
    [encodeDelta, decodeDelta],
    [encodeOmega, decodeOmega],
  ];
  for (const [encode, decode] of codes) {
    const bits = values.map(encode).join('');
    const reader = new BitReader(bits);
    console.log(bits);
    console.log(Array.from({length: n}, () => decode(reader)).join(' '));
  }
}

main();
