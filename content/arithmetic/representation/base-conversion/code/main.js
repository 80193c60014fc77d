// Zamiana systemów liczbowych: przelicza zapis między podstawami 2–36.
// Wejście: q, a potem q razy: zapis, jego podstawa i nowa podstawa.
// Wyjście: w każdym wierszu wynik wersji iteracyjnej i rekurencyjnej.
'use strict';

const fs = require('node:fs');

const DIGITS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';

// Wartość i podstawa są typu BigInt, żeby nie gubić cyfr powyżej 2^53.
function convertFromBase(numeral, base) {
  let value = 0n;
  for (const symbol of numeral.replace('-', '').toUpperCase()) {
    // Nowa cyfra przesuwa poprzednie o jedną pozycję w lewo.
    value = value * base + BigInt(DIGITS.indexOf(symbol));
  }
  return numeral.startsWith('-') ? -value : value;
}

function convertToBase(value, base) {
  const symbols = [];
  let magnitude = value < 0n ? -value : value;
  do {
    symbols.push(DIGITS[Number(magnitude % base)]);
    magnitude /= base;
  } while (magnitude > 0n);
  if (value < 0n) {
    symbols.push('-');
  }
  // Reszty to cyfry od ostatniej, więc odwracamy ich kolejność.
  return symbols.reverse().join('');
}

function convertToBaseRecursive(value, base) {
  if (value < 0n) {
    return '-' + convertToBaseRecursive(-value, base);
  }
  const lastDigit = DIGITS[Number(value % base)];
  if (value < base) {
    return lastDigit;
  }
  return convertToBaseRecursive(value / base, base) + lastDigit;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  for (let i = 1; i < tokens.length; i += 3) {
    const sourceBase = BigInt(tokens[i + 1]);
    const targetBase = BigInt(tokens[i + 2]);
    const value = convertFromBase(tokens[i], sourceBase);
    const iterative = convertToBase(value, targetBase);
    const recursive = convertToBaseRecursive(value, targetBase);
    console.log(iterative, recursive);
  }
}

main();
