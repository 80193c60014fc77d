// Mnożenie pisemne dużych liczb w blokach po 4 cyfry, od najmłodszego.
// Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
// Wyjście: iloczyn a * b.
'use strict';

const fs = require('node:fs');

const BLOCK_WIDTH = 4;
const BASE = 10 ** BLOCK_WIDTH;

function multiplyBig(a, b) {
  const product = new Array(a.length + b.length).fill(0);
  for (let j = 0; j < b.length; j++) {
    let carry = 0;
    for (let i = 0; i < a.length; i++) {
      // Ta suma jest zawsze mniejsza od BASE * BASE.
      const column = product[i + j] + a[i] * b[j] + carry;
      product[i + j] = column % BASE;
      carry = Math.floor(column / BASE);
    }
    product[a.length + j] = carry;
  }
  while (product.length > 1 && product.at(-1) === 0) {
    product.pop();
  }
  return product;
}

function parseNumber(text) {
  const blocks = [];
  for (let end = text.length; end > 0; end -= BLOCK_WIDTH) {
    blocks.push(Number(text.slice(Math.max(0, end - BLOCK_WIDTH), end)));
  }
  return blocks;
}

// Wszystkie bloki poza najstarszym dopełniamy zerami.
function formatNumber(blocks) {
  const [highest, ...rest] = blocks.map(String).reverse();
  const padded = rest.map(block => block.padStart(BLOCK_WIDTH, '0'));
  return highest + padded.join('');
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [a, b] = tokens.map(parseNumber);
  console.log(formatNumber(multiplyBig(a, b)));
}

main();
