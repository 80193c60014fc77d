// Szyfr afiniczny: zamienia literę x na (ax + b) mod 26. Kod służy do nauki.
// Wejście: a i b, potem q oraz q poleceń `E tekst` lub `D tekst`.
// Wyjście: wynik każdego polecenia albo BRAK, gdy klucza nie da się odwrócić.
'use strict';

const fs = require('node:fs');

const ALPHABET_SIZE = 26;

function applyAffine(text, {a, b}) {
  return text.replace(/[A-Za-z]/g, letter => {
    const first = (letter <= 'Z' ? 'A' : 'a').charCodeAt(0);
    const x = letter.charCodeAt(0) - first;
    return String.fromCharCode(first + ((a * x + b) % ALPHABET_SIZE));
  });
}

// Zwraca klucz odszyfrowujący albo null, gdy a nie ma odwrotności.
function invertKey({a, b}) {
  for (let c = 1; c < ALPHABET_SIZE; c++) {
    if ((a * c) % ALPHABET_SIZE === 1) {
      // 26 - b zastępuje -b, żeby reszta nie wyszła ujemna.
      return {a: c, b: (c * (ALPHABET_SIZE - b)) % ALPHABET_SIZE};
    }
  }
  return null;
}

function main() {
  const lines = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const [a, b] = lines[0].trim().split(/\s+/).map(Number);
  const key = {a, b};
  const inverse = invertKey(key);
  if (inverse === null) {
    console.log('BRAK');
    return;
  }
  const queryCount = Number(lines[1]);
  for (const line of lines.slice(2, 2 + queryCount)) {
    const queryKey = line.startsWith('E') ? key : inverse;
    console.log(applyAffine(line.slice(2), queryKey));
  }
}

main();
