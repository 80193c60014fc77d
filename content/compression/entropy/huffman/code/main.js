// Kodowanie Huffmana: buduje optymalny kod prefiksowy, koduje i dekoduje.
// Wejście: wiersz znaków ASCII.
// Wyjście: k, potem k wierszy „znak słowo”, bity i odczytany z nich tekst.
'use strict';

const fs = require('node:fs');

const isLeaf = node => node.children === undefined;

// Wagi w obu kolejkach nie maleją. Przy remisie pierwszy jest liść.
function popLightest(leaves, merged) {
  const leafWeight = leaves[0]?.weight ?? Infinity;
  const mergedWeight = merged[0]?.weight ?? Infinity;
  return leafWeight <= mergedWeight ? leaves.shift() : merged.shift();
}

// Tekst nie może być pusty.
function buildHuffmanTree(text) {
  const counts = new Map();
  for (const symbol of text) {
    counts.set(symbol, (counts.get(symbol) ?? 0) + 1);
  }
  // Sortowanie jest stabilne, więc równe wagi zachowają kolejność znaków.
  const leaves = [...counts.keys()]
    .sort()
    .map(symbol => ({weight: counts.get(symbol), symbol}))
    .sort((a, b) => a.weight - b.weight);
  const merged = [];
  while (leaves.length + merged.length > 1) {
    const left = popLightest(leaves, merged);
    const right = popLightest(leaves, merged);
    merged.push({weight: left.weight + right.weight, children: [left, right]});
  }
  return popLightest(leaves, merged);
}

function collectCodes(node, prefix = '', codes = new Map()) {
  if (isLeaf(node)) {
    // Korzeń będący liściem miałby puste słowo, więc dostaje 0.
    codes.set(node.symbol, prefix || '0');
  } else {
    collectCodes(node.children[0], `${prefix}0`, codes);
    collectCodes(node.children[1], `${prefix}1`, codes);
  }
  return codes;
}

function encodeText(text, codes) {
  return Array.from(text, symbol => codes.get(symbol)).join('');
}

function decodeBits(bits, root) {
  let text = '';
  let node = root;
  for (const bit of bits) {
    if (!isLeaf(node)) {
      node = node.children[Number(bit)];
    }
    if (isLeaf(node)) {
      text += node.symbol;
      node = root;
    }
  }
  return text;
}

function main() {
  const [text] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  if (text === '') {
    console.log('0');
    return;
  }
  const root = buildHuffmanTree(text);
  const codes = collectCodes(root);
  const bits = encodeText(text, codes);
  const table = [...codes].map(entry => entry.join(' ')).sort();
  console.log([codes.size, ...table, bits, decodeBits(bits, root)].join('\n'));
}

main();
