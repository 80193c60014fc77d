// Algorytm Duvala: rozkład Lyndona i minimalna rotacja napisu.
// Wejście: jeden wiersz małych liter od a do z.
// Wyjście: czynniki rozkładu, a pod nimi minimalna rotacja.
'use strict';

const fs = require('node:fs');

function findLyndonFactors(text) {
  const factors = [];
  let i = 0;
  while (i < text.length) {
    let k = i;
    let j = i + 1;
    // Znaki od i do j - 1 powtarzają słowo Lyndona o długości j - k.
    while (j < text.length && text[j] >= text[k]) {
      // Większy znak skleja cały fragment w jedno słowo Lyndona.
      k = text[j] === text[k] ? k + 1 : i;
      j++;
    }
    // Odcinamy pełne kopie, a niedokończoną przeczytamy od nowa.
    const period = j - k;
    while (i <= k) {
      factors.push(text.slice(i, i + period));
      i += period;
    }
  }
  return factors;
}

function findMinimalRotation(text) {
  let start = 0;
  // Szukamy ostatniego czynnika, który zaczyna się w pierwszej połowie.
  for (const factor of findLyndonFactors(text + text)) {
    if (start + factor.length >= text.length) {
      break;
    }
    start += factor.length;
  }
  return text.slice(start) + text.slice(0, start);
}

function main() {
  const text = fs.readFileSync(0, 'utf8').trim();
  console.log(findLyndonFactors(text).join(' '));
  console.log(findMinimalRotation(text));
}

main();
