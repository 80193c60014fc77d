// Tablica sufiksowa (podwajanie) i tablica LCP (algorytm Kasaiego).
// Wejście: jeden wiersz małych liter od a do z.
// Wyjście: tablica sufiksowa, a w drugim wierszu tablica LCP.
'use strict';

const fs = require('node:fs');

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

function buildSuffixArray(text) {
  const n = text.length;
  let rank = Int32Array.from(text, letter => ALPHABET.indexOf(letter) + 1);
  const order = Int32Array.from(rank.keys());
  let sa = sortByRank(order, rank);
  for (let k = 1; k < n; k *= 2) {
    // Kolejność według drugich połówek; puste połówki idą pierwsze.
    let size = 0;
    for (let i = n - k; i < n; i++) {
      order[size++] = i;
    }
    for (const i of sa) {
      if (i >= k) {
        order[size++] = i - k;
      }
    }
    sa = sortByRank(order, rank);
    rank = combineRanks(sa, rank, k);
    if (rank[sa[n - 1]] === n) {
      break;
    }
  }
  return sa;
}

// Stabilne sortowanie przez zliczanie.
function sortByRank(order, rank) {
  const counts = new Int32Array(Math.max(order.length, ALPHABET.length) + 1);
  for (const r of rank) {
    counts[r]++;
  }
  for (let r = 1; r < counts.length; r++) {
    counts[r] += counts[r - 1];
  }
  const sorted = new Int32Array(order.length);
  for (const i of order.toReversed()) {
    sorted[--counts[rank[i]]] = i;
  }
  return sorted;
}

// Z rang fragmentów długości k tworzy rangi fragmentów długości 2k.
function combineRanks(sa, rank, k) {
  const getSecond = i => (i + k < sa.length ? rank[i + k] : 0);
  const combined = new Int32Array(sa.length);
  combined[sa[0]] = 1;
  for (let j = 1; j < sa.length; j++) {
    const i = sa[j];
    const p = sa[j - 1];
    const isTie = rank[i] === rank[p] && getSecond(i) === getSecond(p);
    combined[i] = isTie ? combined[p] : combined[p] + 1;
  }
  return combined;
}

function buildLcpArray(text, sa) {
  const n = text.length;
  const row = new Int32Array(n);
  for (let j = 0; j < n; j++) {
    row[sa[j]] = j;
  }
  const lcp = new Int32Array(n);
  let h = 0;
  for (let i = 0; i < n; i++) {
    if (row[i] === 0) {
      continue;
    }
    const p = sa[row[i] - 1];
    while (Math.max(i, p) + h < n && text[i + h] === text[p + h]) {
      h++;
    }
    lcp[row[i]] = h;
    // Następny sufiks traci najwyżej jedną wspólną literę.
    h = Math.max(h - 1, 0);
  }
  return lcp;
}

function main() {
  const text = fs.readFileSync(0, 'utf8').trim();
  const sa = buildSuffixArray(text);
  console.log(sa.join(' '));
  console.log(buildLcpArray(text, sa).join(' '));
}

main();
