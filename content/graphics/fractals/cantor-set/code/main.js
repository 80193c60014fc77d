// Zbiór Cantora: wyznacza odcinki stopnia n i bada przynależność ułamków.
// Wejście: stopień n i liczba k, a potem k ułamków p q z przedziału [0, 1].
// Wyjście: końce kawałków odcinka [0, 3^n], a potem k słów TAK lub NIE.
'use strict';

const fs = require('node:fs');

// Długość musi być podzielna przez 3^n.
function* generateCantor(start, length, n) {
  if (n === 0) {
    yield [start, start + length];
    return;
  }
  const third = length / 3;
  yield* generateCantor(start, third, n - 1);
  yield* generateCantor(start + 2 * third, third, n - 1);
}

function isInCantorSet(p, q) {
  // Licznik ma q + 1 możliwych wartości, więc później tylko się powtarza.
  for (let i = 0; i <= q; i++) {
    p *= 3;
    if (q < p && p < 2 * q) {
      return false;
    }
    if (p >= 2 * q) {
      p -= 2 * q;
    }
  }
  return true;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, fractionCount, ...numbers] = tokens.map(Number);
  for (const [start, end] of generateCantor(0, 3 ** n, n)) {
    console.log(`${start} ${end}`);
  }
  for (let i = 0; i < fractionCount; i++) {
    const [p, q] = numbers.slice(2 * i, 2 * i + 2);
    console.log(isInCantorSet(p, q) ? 'TAK' : 'NIE');
  }
}

main();
