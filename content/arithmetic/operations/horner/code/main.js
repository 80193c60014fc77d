// Schemat Hornera: oblicza W(c) i dzieli wielomian W przez x - c.
// Wejście: stopień n, n + 1 współczynników od najwyższej potęgi, punkt c.
// Wyjście: W(c) iteracyjnie, W(c) rekurencyjnie, współczynniki ilorazu.
'use strict';

const fs = require('node:fs');

function horner(coefficients, x) {
  let value = coefficients[0];
  for (let i = 1; i < coefficients.length; i++) {
    // Mnożenie podnosi o jeden wykładniki wcześniejszych wyrazów.
    value = value * x + coefficients[i];
  }
  return value;
}

function hornerRecursive(coefficients, degree, x) {
  if (degree === 0) {
    return coefficients[0];
  }
  const value = hornerRecursive(coefficients, degree - 1, x);
  return value * x + coefficients[degree];
}

// Wyniki pośrednie schematu, bez ostatniego, tworzą iloraz.
function divideByBinomial(coefficients, c) {
  const quotient = coefficients.slice(0, -1);
  for (let i = 1; i < quotient.length; i++) {
    quotient[i] += quotient[i - 1] * c;
  }
  return quotient;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const degree = Number(tokens[0]);
  // Wartość wielomianu łatwo przekracza 2^53, stąd typ BigInt.
  const coefficients = tokens.slice(1, degree + 2).map(BigInt);
  const c = BigInt(tokens[degree + 2]);

  console.log(String(horner(coefficients, c)));
  console.log(String(hornerRecursive(coefficients, degree, c)));
  console.log(divideByBinomial(coefficients, c).join(' '));
}

main();
