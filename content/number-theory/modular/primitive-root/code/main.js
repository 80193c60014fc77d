// Pierwiastek pierwotny: znajduje najmniejszy generator modulo p.
// Wejście: liczba zapytań, a potem liczby pierwsze p.
// Wyjście: dla każdego p najmniejszy pierwiastek pierwotny.
'use strict';

const fs = require('node:fs');

// Liczba p jest typu BigInt, bo jej kwadrat może przekroczyć 2^53.
function primitiveRoot(p) {
  const factors = findPrimeFactors(p - 1n);
  // Jedynka przechodzi test tylko dla p = 2.
  let g = 1n;
  while (!isPrimitiveRoot(g, p, factors)) {
    g++;
  }
  return g;
}

function isPrimitiveRoot(g, p, factors) {
  // Każdy rząd mniejszy od p - 1 dzieli któryś z badanych wykładników.
  return factors.every(q => computePower(g, (p - 1n) / q, p) !== 1n);
}

// Zwraca dzielniki pierwsze bez powtórzeń.
function findPrimeFactors(value) {
  const factors = [];
  for (let divisor = 2n; divisor * divisor <= value; divisor++) {
    if (value % divisor === 0n) {
      factors.push(divisor);
      while (value % divisor === 0n) {
        value /= divisor;
      }
    }
  }
  if (value > 1n) {
    factors.push(value);
  }
  return factors;
}

function computePower(base, exponent, modulus) {
  let result = 1n;
  for (; exponent > 0n; exponent /= 2n) {
    if (exponent % 2n === 1n) {
      result = (result * base) % modulus;
    }
    base = (base * base) % modulus;
  }
  return result;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  for (const p of tokens.slice(1).map(BigInt)) {
    console.log(String(primitiveRoot(p)));
  }
}

main();
