// PageRank: wyznacza rangi stron metodą potęgową.
// Wejście: n, m, współczynnik tłumienia d < 1, a potem m linków u v.
// Wyjście: rangi kolejnych stron w jednym wierszu.
'use strict';

const fs = require('node:fs');

const TOLERANCE = 1e-10;

function computeSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

function pageRank(n, links, damping) {
  const outDegrees = new Array(n).fill(0);
  for (const [source] of links) {
    outDegrees[source]++;
  }
  let ranks = new Array(n).fill(1 / n);
  // Zmiana maleje geometrycznie, więc dla d < 1 pętla się skończy.
  let change;
  do {
    // Strony bez linków dzielą swoją rangę między wszystkie strony.
    const danglingRank = computeSum(
      ranks.filter((_, u) => outDegrees[u] === 0),
    );
    const baseRank = (1 - damping + damping * danglingRank) / n;
    const nextRanks = new Array(n).fill(baseRank);
    for (const [source, target] of links) {
      nextRanks[target] += (damping * ranks[source]) / outDegrees[source];
    }
    change = computeSum(ranks.map((rank, v) => Math.abs(nextRanks[v] - rank)));
    ranks = nextRanks;
  } while (change >= TOLERANCE);
  return ranks;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, damping, ...ends] = tokens.map(Number);
  const links = Array.from({length: m}, (_, i) => ends.slice(2 * i, 2 * i + 2));
  const ranks = pageRank(n, links, damping);
  console.log(ranks.map(rank => rank.toFixed(6)).join(' '));
}

main();
