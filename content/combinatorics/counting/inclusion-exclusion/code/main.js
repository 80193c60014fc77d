// Zasada włączeń i wyłączeń: zlicza wielokrotności podanych dzielników.
// Wejście: n i k, a potem k dodatnich dzielników.
// Wyjście: ile liczb od 1 do n dzieli się przez co najmniej jeden z nich.
'use strict';

const fs = require('node:fs');

// Liczba n i dzielniki są typu BigInt, więc NWW się nie przepełni.
function countByInclusionExclusion(n, divisors) {
  // Zlicza wielokrotności lcm podzielne przez któryś z dzielników
  // o indeksach od start wzwyż.
  function countMultiples(start, lcm) {
    let total = 0n;
    for (let i = start; i < divisors.length; i++) {
      const nextLcm = (lcm * divisors[i]) / findGcd(lcm, divisors[i]);
      // Gdy NWW przekracza n, cała gałąź składa się z zer.
      if (nextLcm <= n) {
        total += n / nextLcm - countMultiples(i + 1, nextLcm);
      }
    }
    return total;
  }

  return countMultiples(0, 1n);
}

function findGcd(a, b) {
  return b === 0n ? a : findGcd(b, a % b);
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const n = BigInt(tokens[0]);
  const k = Number(tokens[1]);
  const divisors = tokens.slice(2, 2 + k).map(BigInt);
  console.log(String(countByInclusionExclusion(n, divisors)));
}

main();
