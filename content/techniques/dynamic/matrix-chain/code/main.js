// Nawiasowanie iloczynu macierzy: wybiera najtańszą kolejność mnożeń.
// Wejście: liczba macierzy n (co najmniej 1), a potem n + 1 wymiarów.
// Wyjście: najmniejsza liczba mnożeń, a pod nią iloczyn z nawiasami.
'use strict';

const fs = require('node:fs');

function findMatrixChainOrder(dimensions) {
  const n = dimensions.length - 1;
  const costs = Array.from({length: n}, () => new Array(n).fill(0));
  const splits = Array.from({length: n}, () => new Array(n).fill(0));
  // Przedział korzysta tylko z krótszych, więc te liczymy wcześniej.
  for (let length = 2; length <= n; length++) {
    for (let i = 0; i + length <= n; i++) {
      const j = i + length - 1;
      const resultSize = dimensions[i] * dimensions[j + 1];
      costs[i][j] = Infinity;
      for (let k = i; k < j; k++) {
        const cost =
          costs[i][k] + costs[k + 1][j] + resultSize * dimensions[k + 1];
        if (cost < costs[i][j]) {
          costs[i][j] = cost;
          splits[i][j] = k;
        }
      }
    }
  }
  return {cost: costs[0][n - 1], splits};
}

// Lewy czynnik iloczynu i..j kończy się na macierzy splits[i][j].
function formatProduct(splits, i, j) {
  if (i === j) {
    return `A${i}`;
  }
  const left = formatProduct(splits, i, splits[i][j]);
  const right = formatProduct(splits, splits[i][j] + 1, j);
  return `(${left} ${right})`;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const n = Number(tokens[0]);
  const dimensions = tokens.slice(1, n + 2).map(Number);
  const {cost, splits} = findMatrixChainOrder(dimensions);
  console.log(`${cost}\n${formatProduct(splits, 0, n - 1)}`);
}

main();
