// Potęgowanie modularne: oblicza resztę z dzielenia potęgi.
// Wejście: podstawa a, wykładnik b >= 0 i moduł m >= 1.
// Wyjście: a^b mod m.
'use strict';

const fs = require('node:fs');

// Argumenty są typu BigInt, bo iloczyn dwóch reszt może przekroczyć 2^53.
function modularPower(base, exponent, modulus) {
  // Modulo 1 nawet zerowa potęga daje resztę 0.
  let result = 1n % modulus;
  // Dla ujemnej podstawy operator % może dać ujemną resztę.
  base = ((base % modulus) + modulus) % modulus;
  // Reszta iloczynu result * base^exponent jest po każdym obrocie ta sama.
  while (exponent > 0n) {
    if (exponent % 2n === 1n) {
      result = (result * base) % modulus;
    }
    base = (base * base) % modulus;
    exponent /= 2n;
  }
  return result;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [base, exponent, modulus] = tokens.map(BigInt);
  console.log(String(modularPower(base, exponent, modulus)));
}

main();
