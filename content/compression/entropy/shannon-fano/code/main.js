// Kodowanie Shannona-Fano: kod z podziałów znaków na grupy o bliskich sumach.
// Wejście: wiersz znaków ASCII.
// Wyjście: k, potem k wierszy „znak słowo”, bity i odczytany z nich tekst.
'use strict';

const fs = require('node:fs');

// Zwraca pary [znak, słowo kodowe], od najczęstszego znaku.
function buildShannonFanoCodes(text) {
  const counts = new Map();
  for (const symbol of text) {
    counts.set(symbol, (counts.get(symbol) ?? 0) + 1);
  }
  const group = Array.from(counts, ([symbol, count]) => ({symbol, count}));
  group.sort((a, b) => b.count - a.count || (a.symbol < b.symbol ? -1 : 1));
  return group.length > 0 ? assignCodes(group, '') : [];
}

function assignCodes(group, prefix) {
  if (group.length === 1) {
    // Jedyny znak tekstu nie przechodzi żadnego podziału i dostaje 0.
    return [[group[0].symbol, prefix || '0']];
  }
  const split = findSplit(group.map(({count}) => count));
  return [
    ...assignCodes(group.slice(0, split), `${prefix}0`),
    ...assignCodes(group.slice(split), `${prefix}1`),
  ];
}

function findSplit(counts) {
  const total = counts.reduce((sum, count) => sum + count);
  let leftSum = counts[0];
  let split = 1;
  // Przesuwamy granicę, dopóki zmniejsza to różnicę sum obu części.
  while (2 * leftSum + counts[split] < total) {
    leftSum += counts[split];
    split++;
  }
  return split;
}

function encodeText(text, codes) {
  const codewords = new Map(codes);
  return Array.from(text, symbol => codewords.get(symbol)).join('');
}

function decodeBits(bits, codes) {
  const symbols = new Map(
    codes.map(([symbol, codeword]) => [codeword, symbol]),
  );
  let text = '';
  let prefix = '';
  for (const bit of bits) {
    prefix += bit;
    // W kodzie prefiksowym pierwsze pasujące słowo jest jedynym.
    if (symbols.has(prefix)) {
      text += symbols.get(prefix);
      prefix = '';
    }
  }
  return text;
}

function main() {
  const [text] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const codes = buildShannonFanoCodes(text);
  const bits = encodeText(text, codes);
  const decoded = decodeBits(bits, codes);
  const table = codes.map(code => code.join(' '));
  console.log([codes.length, ...table, bits, decoded].join('\n'));
}

main();
