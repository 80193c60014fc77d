// Kod Hamminga: dodaje bity kontrolne i naprawia pojedyncze przekłamanie.
// Wejście: q, a potem q poleceń: „K dane” (koduj) albo „D słowo” (dekoduj).
// Wyjście: dla K słowo kodowe, dla D dane i syndrom albo BRAK.
'use strict';

const fs = require('node:fs');

// Pozycje liczymy od 1; bity kontrolne stoją na potęgach dwójki.
function isCheckPosition(position) {
  return (position & (position - 1)) === 0;
}

function computeSyndrome(word) {
  let syndrome = 0;
  for (let position = 1; position <= word.length; position++) {
    if (word[position - 1] === 1) {
      syndrome ^= position;
    }
  }
  return syndrome;
}

function encodeHamming(data) {
  const word = [];
  for (const bit of data) {
    while (isCheckPosition(word.length + 1)) {
      word.push(0);
    }
    word.push(bit);
  }
  // Jedynka na pozycji p zeruje w syndromie bit o wadze p.
  const syndrome = computeSyndrome(word);
  for (let p = 1; p <= word.length; p *= 2) {
    if (syndrome & p) {
      word[p - 1] = 1;
    }
  }
  return word;
}

// Zwraca null, gdy syndrom wskazuje poza słowo.
function decodeHamming(word) {
  const syndrome = computeSyndrome(word);
  if (syndrome > word.length) {
    return null;
  }
  const data = word
    .map((bit, index) => (index + 1 === syndrome ? 1 - bit : bit))
    .filter((_, index) => !isCheckPosition(index + 1));
  return {data, syndrome};
}

function answerQuery(command, bits) {
  if (command === 'K') {
    return encodeHamming(bits).join('');
  }
  const decoded = decodeHamming(bits);
  return decoded ? `${decoded.data.join('')} ${decoded.syndrome}` : 'BRAK';
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const queryCount = Number(tokens[0]);
  for (let i = 0; i < queryCount; i++) {
    const bits = Array.from(tokens[2 * i + 2], Number);
    console.log(answerQuery(tokens[2 * i + 1], bits));
  }
}

main();
