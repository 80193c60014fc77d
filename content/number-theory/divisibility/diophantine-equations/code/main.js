// Równanie diofantyczne: rozwiązuje a * x + b * y = c w liczbach całkowitych.
// Wejście: liczba równań, a potem trójki a, b, c, gdzie a > 0 i b > 0.
// Wyjście: x, y, ich kroki i liczba rozwiązań nieujemnych albo BRAK.
'use strict';

const fs = require('node:fs');

// Zwraca takie [d, u, v], że d = NWD(a, b) = a * u + b * v.
function extendedEuclid(a, b) {
  if (b === 0n) {
    return [a, 1n, 0n];
  }
  const [d, u, v] = extendedEuclid(b, a % b);
  return [d, v, u - (a / b) * v];
}

// Wynik opisuje pary (x + xStep * t, y - yStep * t), gdzie 0 <= x < xStep.
// Wszystkie liczby są typu BigInt.
function solveDiophantine(a, b, c) {
  const [d, u] = extendedEuclid(a, b);
  if (c % d !== 0n) {
    return null;
  }
  const xStep = b / d;
  let x = (u * (c / d)) % xStep;
  // Reszta ma znak dzielnej, więc może wyjść ujemna.
  if (x < 0n) {
    x += xStep;
  }
  return {x, y: (c - a * x) / b, xStep, yStep: a / d};
}

function countNonnegative({y, yStep}) {
  return y < 0n ? 0n : y / yStep + 1n;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const queryCount = Number(tokens[0]);
  for (let i = 0; i < queryCount; i++) {
    const [a, b, c] = tokens.slice(3 * i + 1, 3 * i + 4).map(BigInt);
    const solution = solveDiophantine(a, b, c);
    if (solution === null) {
      console.log('BRAK');
    } else {
      const {x, y, xStep, yStep} = solution;
      console.log([x, y, xStep, yStep, countNonnegative(solution)].join(' '));
    }
  }
}

main();
