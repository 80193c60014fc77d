// Odwrotność modulo: znajduje takie x, że a * x przystaje do 1 modulo m.
// Wejście: liczba zapytań, a potem pary liczb a i m.
// Wyjście: dla każdej pary odwrotność od 0 do m - 1 albo BRAK.
'use strict';

const fs = require('node:fs');

// Argumenty są typu BigInt. Gdy odwrotności nie ma, wynikiem jest null.
function modularInverse(a, m) {
  let [r, s] = [m, ((a % m) + m) % m];
  let [x, y] = [0n, 1n];
  // Modulo m iloczyn a * x przystaje do r, natomiast a * y do s.
  while (s !== 0n) {
    const quotient = r / s;
    [r, s] = [s, r - quotient * s];
    [x, y] = [y, x - quotient * y];
  }
  // W r został NWD liczb a i m.
  if (r !== 1n) {
    return null;
  }
  return x < 0n ? x + m : x;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [queryCount, ...numbers] = tokens.map(BigInt);
  for (let i = 0; i < queryCount; i++) {
    const [a, m] = numbers.slice(2 * i, 2 * i + 2);
    console.log(String(modularInverse(a, m) ?? 'BRAK'));
  }
}

main();
