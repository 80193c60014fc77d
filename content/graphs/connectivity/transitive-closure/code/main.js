// Domknięcie przechodnie grafu skierowanego: algorytm Warshalla na bitach.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: macierz osiągalności, n wierszy po n zer i jedynek.
'use strict';

const fs = require('node:fs');

// Wiersz macierzy jest liczbą BigInt, której bit j odpowiada kolumnie j.
function transitiveClosure(adjacency) {
  const reachable = [...adjacency];
  for (let k = 0; k < reachable.length; k++) {
    const columnMask = 1n << BigInt(k);
    for (let i = 0; i < reachable.length; i++) {
      // Kto dochodzi do k, dojdzie wszędzie tam, dokąd dochodzi k.
      if (reachable[i] & columnMask) {
        reachable[i] |= reachable[k];
      }
    }
  }
  return reachable;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, ...edgeData] = tokens.map(Number);
  const adjacency = new Array(n).fill(0n);
  for (let i = 0; i < m; i++) {
    const [u, v] = edgeData.slice(2 * i, 2 * i + 2);
    adjacency[u] |= 1n << BigInt(v);
  }

  for (const row of transitiveClosure(adjacency)) {
    // W zapisie dwójkowym kolumna 0 stoi na końcu.
    const digits = [...row.toString(2).padStart(n, '0')].reverse();
    console.log(digits.join(' '));
  }
}

main();
