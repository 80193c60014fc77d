// Kod U2: zapisuje liczbę całkowitą na n bitach i odczytuje ją z powrotem.
// Wejście: q, a potem q par: liczba bitów n (1–64) i liczba x.
// Wyjście: dla każdej pary kod i jego wartość albo BRAK (x poza zakresem).
'use strict';

const fs = require('node:fs');

// Bit o indeksie 0 jest najmłodszy, a ostatni to bit znaku.
function negateCode(bits) {
  // Jedynka dodawana po negacji to początkowe przeniesienie.
  let carry = 1;
  for (let i = 0; i < bits.length; i++) {
    const sum = 1 - bits[i] + carry;
    bits[i] = sum % 2;
    carry = Math.floor(sum / 2);
  }
}

// Kodowana wartość jest typu BigInt, bo może zajmować pełne 64 bity.
function encodeTwosComplement(value, width) {
  const limit = 2n ** BigInt(width - 1);
  if (value < -limit || value >= limit) {
    return null;
  }
  const bits = [];
  let quotient = value < 0n ? -value : value;
  while (bits.length < width) {
    bits.push(Number(quotient % 2n));
    quotient /= 2n;
  }
  if (value < 0n) {
    negateCode(bits);
  }
  return bits;
}

function decodeTwosComplement(bits) {
  let value = -BigInt(bits.at(-1));
  for (let i = bits.length - 2; i >= 0; i--) {
    value = 2n * value + BigInt(bits[i]);
  }
  return value;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  for (let i = 1; i < tokens.length; i += 2) {
    const width = Number(tokens[i]);
    const bits = encodeTwosComplement(BigInt(tokens[i + 1]), width);
    if (bits === null) {
      console.log('BRAK');
    } else {
      const code = bits.toReversed().join('');
      console.log(`${code} ${decodeTwosComplement(bits)}`);
    }
  }
}

main();
