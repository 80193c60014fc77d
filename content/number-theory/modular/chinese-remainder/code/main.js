// Chińskie twierdzenie o resztach: rozwiązuje układ kongruencji.
// Wejście: n, a potem n par: reszta i moduł.
// Wyjście: najmniejsze nieujemne rozwiązanie i okres albo BRAK.
'use strict';

const fs = require('node:fs');

// Reszty i moduły są typu BigInt. Dla układu sprzecznego wynikiem jest null.
function chineseRemainder(congruences) {
  let x = 0n;
  let period = 1n;
  // Rozwiązania dotychczasowych kongruencji to liczby x + k * period.
  for (const {remainder, modulus} of congruences) {
    const {gcd, u} = computeExtendedGcd(period, modulus);
    const difference = reduceModulo(remainder - x, modulus);
    if (difference % gcd !== 0n) {
      return null;
    }
    const factor = modulus / gcd;
    // Dzięki k < factor rozwiązanie jest mniejsze od nowego okresu.
    const k = reduceModulo((difference / gcd) * u, factor);
    x += k * period;
    period *= factor;
  }
  return {remainder: x, modulus: period};
}

// Zwraca NWD(a, b) i takie u, że u * a przystaje do NWD modulo b.
function computeExtendedGcd(a, b) {
  let [u, nextU] = [1n, 0n];
  while (b !== 0n) {
    [u, nextU] = [nextU, u - (a / b) * nextU];
    [a, b] = [b, a % b];
  }
  return {gcd: a, u};
}

function reduceModulo(value, modulus) {
  return ((value % modulus) + modulus) % modulus;
}

function main() {
  const [count, ...tokens] = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const congruences = Array.from({length: Number(count)}, (_, i) => ({
    remainder: BigInt(tokens[2 * i]),
    modulus: BigInt(tokens[2 * i + 1]),
  }));
  const solution = chineseRemainder(congruences);
  console.log(solution ? `${solution.remainder} ${solution.modulus}` : 'BRAK');
}

main();
