// Kod Golomba: iloraz z dzielenia przez m unarnie, a reszta dwójkowo.
// Wejście: n i m, a potem n nieujemnych liczb całkowitych.
// Wyjście: bity, a pod nimi odczytane z nich liczby.
'use strict';

const fs = require('node:fs');

// Gdy m jest potęgą dwójki, jest to kod Rice'a.
class GolombCode {
  constructor(m) {
    this.m = m;
    this.k = m.toString(2).length - 1;
    // Reszty poniżej progu zajmują k bitów, a pozostałe k + 1.
    this.threshold = 2 ** (this.k + 1) - m;
  }

  encodeValues(values) {
    const {m, k, threshold} = this;
    let bits = '';
    for (const value of values) {
      const quotient = Math.floor(value / m);
      const remainder = value % m;
      bits += '1'.repeat(quotient) + '0';
      if (remainder < threshold) {
        bits += formatBits(remainder, k);
      } else {
        bits += formatBits(remainder + threshold, k + 1);
      }
    }
    return bits;
  }

  decodeBits(bits) {
    const {m, k, threshold} = this;
    const values = [];
    let position = 0;
    while (position < bits.length) {
      let quotient = 0;
      while (bits[position++] === '1') {
        quotient++;
      }
      let remainder = 0;
      for (let i = 0; i < k; i++) {
        remainder = 2 * remainder + Number(bits[position++]);
      }
      if (remainder >= threshold) {
        remainder = 2 * remainder + Number(bits[position++]) - threshold;
      }
      values.push(quotient * m + remainder);
    }
    return values;
  }
}

function formatBits(value, width) {
  return width > 0 ? value.toString(2).padStart(width, '0') : '';
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [, m, ...values] = tokens.map(Number);
  const code = new GolombCode(m);
  const bits = code.encodeValues(values);
  console.log(bits);
  console.log(code.decodeBits(bits).join(' '));
}

main();
