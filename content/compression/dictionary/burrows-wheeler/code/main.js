// Transformata Burrowsa-Wheelera i transformata odwrotna.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: ostatnia kolumna, numer wiersza z oryginałem, odtworzony tekst.
'use strict';

const fs = require('node:fs');

const ALPHABET_SIZE = 256;

// Zwraca początki posortowanych przesunięć; przy remisie rosnąco.
function sortRotations(text) {
  const n = text.length;
  const order = Array.from({length: n}, (_, start) => start);
  let rank = order.map(start => text.charCodeAt(start));
  for (let h = 1; h < n; h *= 2) {
    // Z rang fragmentów długości h powstają rangi dla długości 2h.
    const compareStarts = (a, b) =>
      rank[a] - rank[b] || rank[(a + h) % n] - rank[(b + h) % n];
    order.sort(compareStarts);
    const newRank = new Array(n).fill(0);
    for (let j = 1; j < n; j++) {
      const isTie = compareStarts(order[j - 1], order[j]) === 0;
      newRank[order[j]] = newRank[order[j - 1]] + (isTie ? 0 : 1);
    }
    rank = newRank;
  }
  return order;
}

function encodeBwt(text) {
  const order = sortRotations(text);
  return {
    lastColumn: order.map(start => text.at(start - 1)).join(''),
    primaryIndex: text === '' ? 0 : order.indexOf(0),
  };
}

function decodeBwt(lastColumn, primaryIndex) {
  // Sortowanie stabilne: równe znaki zachowują kolejność wierszy.
  const buckets = Array.from({length: ALPHABET_SIZE}, () => []);
  for (let j = 0; j < lastColumn.length; j++) {
    buckets[lastColumn.charCodeAt(j)].push(j);
  }
  const nextRows = buckets.flat();

  let text = '';
  let row = primaryIndex;
  while (text.length < lastColumn.length) {
    row = nextRows[row];
    text += lastColumn[row];
  }
  return text;
}

function main() {
  const [text] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const {lastColumn, primaryIndex} = encodeBwt(text);
  console.log(`${lastColumn}\n${primaryIndex}`);
  console.log(decodeBwt(lastColumn, primaryIndex));
}

main();
