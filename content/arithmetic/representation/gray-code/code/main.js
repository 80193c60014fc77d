// Kod Graya: koduje i dekoduje liczby nieujemne.
// Wejście: długość słowa n, liczba q, a potem q liczb.
// Wyjście: słowa n-bitowe, potem każda liczba zakodowana i zdekodowana.
'use strict';

const fs = require('node:fs');

// Używamy BigInt, bo operatory bitowe obcinają Number do 32 bitów.
function toGray(number) {
  // Jedynka powstaje tam, gdzie bit różni się od lewego sąsiada.
  return number ^ (number >> 1n);
}

function fromGray(code) {
  // Bit liczby to XOR bitów kodu od tej samej pozycji wzwyż.
  let number = 0n;
  while (code > 0n) {
    number ^= code;
    code >>= 1n;
  }
  return number;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const n = Number(tokens[0]);
  const words = Array.from({length: 2 ** n}, (_, i) =>
    toGray(BigInt(i)).toString(2).padStart(n, '0'),
  );
  console.log(words.join(' '));
  for (const value of tokens.slice(2).map(BigInt)) {
    console.log(`${toGray(value)} ${fromGray(value)}`);
  }
}

main();
