// IEEE 754: koduje ułamek jako liczbę pojedynczej precyzji.
// Wejście: q, a potem q par: licznik i dodatni mianownik (moduły do 10^18).
// Wyjście: dla każdego ułamka bity znaku, cechy i mantysy.
'use strict';

const fs = require('node:fs');

const EXPONENT_BITS = 8;
const MANTISSA_BITS = 23;
const EXPONENT_BIAS = 127;

// Licznik i mianownik są typu BigInt, żeby rachunek był dokładny.
function encodeFloat(numerator, denominator) {
  if (numerator === 0n) {
    return {sign: 0, biasedExponent: 0, mantissa: 0};
  }
  let sign = 0;
  if (numerator < 0n) {
    sign = 1;
    numerator = -numerator;
  }

  // Normalizacja sprowadza ułamek do przedziału [1, 2).
  let exponent = 0;
  while (numerator >= 2n * denominator) {
    denominator *= 2n;
    exponent++;
  }
  while (numerator < denominator) {
    numerator *= 2n;
    exponent--;
  }

  // Pomijamy jedynkę sprzed przecinka. Każde podwojenie daje jeden bit.
  let remainder = numerator - denominator;
  let mantissa = 0;
  for (let i = 0; i < MANTISSA_BITS; i++) {
    remainder *= 2n;
    mantissa = 2 * mantissa + Number(remainder / denominator);
    remainder %= denominator;
  }

  // Wybieramy bliższą mantysę, a przy remisie parzystą.
  const isTie = 2n * remainder === denominator;
  if (2n * remainder > denominator || (isTie && mantissa % 2 === 1)) {
    mantissa++;
  }
  // Zaokrąglenie w górę mogło dać następną potęgę dwójki.
  if (mantissa === 2 ** MANTISSA_BITS) {
    mantissa = 0;
    exponent++;
  }
  return {sign, biasedExponent: exponent + EXPONENT_BIAS, mantissa};
}

function formatBits(value, width) {
  return value.toString(2).padStart(width, '0');
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  for (let i = 1; i < tokens.length; i += 2) {
    const fields = encodeFloat(BigInt(tokens[i]), BigInt(tokens[i + 1]));
    const exponent = formatBits(fields.biasedExponent, EXPONENT_BITS);
    const mantissa = formatBits(fields.mantissa, MANTISSA_BITS);
    console.log(`${fields.sign} ${exponent} ${mantissa}`);
  }
}

main();
