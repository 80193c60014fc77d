// Szybkie potęgowanie: oblicza a^n przez podnoszenie do kwadratu.
// Wejście: q, a potem q par: podstawa a i nieujemny wykładnik n.
// Wyjście: dla każdej pary a^n z wersji iteracyjnej i z rekurencyjnej.
'use strict';

const fs = require('node:fs');

// Oba argumenty są typu BigInt, więc dzielenie przez 2n odrzuca resztę.
function fastPower(base, exponent) {
  let result = 1n;
  // Iloczyn result * base ** exponent jest stale równy szukanej potędze.
  while (exponent > 0n) {
    if (exponent % 2n === 1n) {
      result *= base;
    }
    exponent /= 2n;
    // Ostatni kwadrat byłby zbędny, a kosztowałby najwięcej.
    if (exponent > 0n) {
      base *= base;
    }
  }
  return result;
}

function fastPowerRecursive(base, exponent) {
  if (exponent === 0n) {
    return 1n;
  }
  const half = fastPowerRecursive(base, exponent / 2n);
  return exponent % 2n === 0n ? half * half : half * half * base;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const numbers = tokens.slice(1).map(BigInt);
  for (let i = 0; i < numbers.length; i += 2) {
    const [a, n] = numbers.slice(i, i + 2);
    console.log(`${fastPower(a, n)} ${fastPowerRecursive(a, n)}`);
  }
}

main();
