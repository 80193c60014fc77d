// Optymalne drzewo poszukiwań z przyspieszeniem Knutha.
// Wejście: n, a potem częstości kluczy 0, 1, ..., n - 1.
// Wyjście: najmniejszy koszt, a pod nim klucze drzewa w kolejności preorder.
'use strict';

const fs = require('node:fs');

function findOptimalBst(frequencies) {
  const n = frequencies.length;
  const prefixSums = [0];
  // Pole [i][j] opisuje drzewo z kluczy od i do j - 1.
  const costs = Array.from({length: n + 1}, () => new Array(n + 1).fill(0));
  const roots = Array.from({length: n + 1}, () => new Array(n + 1).fill(0));
  for (const [i, frequency] of frequencies.entries()) {
    prefixSums.push(prefixSums[i] + frequency);
    costs[i][i + 1] = frequency;
    roots[i][i + 1] = i;
  }
  for (let length = 2; length <= n; length++) {
    for (let i = 0; i + length <= n; i++) {
      const j = i + length;
      const weight = prefixSums[j] - prefixSums[i];
      costs[i][j] = Infinity;
      // Korzeń leży między korzeniami przedziałów krótszych o klucz.
      for (let k = roots[i][j - 1]; k <= roots[i + 1][j]; k++) {
        const cost = weight + costs[i][k] + costs[k + 1][j];
        if (cost < costs[i][j]) {
          costs[i][j] = cost;
          roots[i][j] = k;
        }
      }
    }
  }
  const preorder = [];
  collectPreorder(roots, 0, n, preorder);
  return {cost: costs[0][n], preorder};
}

function collectPreorder(roots, i, j, preorder) {
  if (i < j) {
    const root = roots[i][j];
    preorder.push(root);
    collectPreorder(roots, i, root, preorder);
    collectPreorder(roots, root + 1, j, preorder);
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, ...frequencies] = tokens.map(Number);
  const {cost, preorder} = findOptimalBst(frequencies.slice(0, n));
  console.log(`${cost}\n${preorder.join(' ')}`);
}

main();
