// Zachłanne wydawanie reszty: zawsze największy nominał, który się mieści.
// Wejście: n (co najmniej 1) i kwota, a potem n różnych dodatnich nominałów.
// Wyjście: liczba monet i wiersze „nominał sztuki” albo BRAK.
'use strict';

const fs = require('node:fs');

// Zwraca null, gdy metoda utknie, choć inny zestaw monet może istnieć.
function makeGreedyChange(denominations, amount) {
  const change = [];
  let remaining = amount;
  for (const denomination of denominations.toSorted((a, b) => b - a)) {
    // Jedno dzielenie zastępuje wielokrotne odejmowanie tej samej monety.
    const count = Math.floor(remaining / denomination);
    remaining %= denomination;
    if (count > 0) {
      change.push({denomination, count});
    }
  }
  return remaining === 0 ? change : null;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, amount, ...numbers] = tokens.map(Number);
  const change = makeGreedyChange(numbers.slice(0, n), amount);
  if (change === null) {
    console.log('BRAK');
    return;
  }
  const coinCount = change.reduce((sum, {count}) => sum + count, 0);
  const lines = change.map(group => `${group.denomination} ${group.count}`);
  console.log([coinCount, ...lines].join('\n'));
}

main();
