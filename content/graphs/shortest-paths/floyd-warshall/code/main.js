// Algorytm Floyda-Warshalla: najkrótsze ścieżki między wszystkimi parami.
// Wejście: n i m, a potem m krawędzi skierowanych u v w.
// Wyjście: UJEMNY CYKL albo macierz odległości i ścieżka z 0 do n - 1.
'use strict';

const fs = require('node:fs');

// Zwraca null, gdy graf ma ujemny cykl.
function floydWarshall(weights) {
  const n = weights.length;
  const distances = weights.map(row => [...row]);
  // Na ścieżce o jednej krawędzi następnikiem jest sam cel.
  const successors = weights.map(row => [...row.keys()]);
  for (let k = 0; k < n; k++) {
    // Znamy już najlepsze ścieżki przez wierzchołki mniejsze niż k.
    if (distances[k][k] < 0) {
      return null;
    }
    for (let i = 0; i < n; i++) {
      for (let j = 0; j < n; j++) {
        const candidate = distances[i][k] + distances[k][j];
        if (candidate < distances[i][j]) {
          distances[i][j] = candidate;
          successors[i][j] = successors[i][k];
        }
      }
    }
  }
  return {distances, successors};
}

// Cel musi być osiągalny ze źródła.
function restorePath(successors, source, target) {
  const path = [source];
  while (path.at(-1) !== target) {
    path.push(successors[path.at(-1)][target]);
  }
  return path;
}

function readWeights() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, ...edgeData] = tokens.map(Number);
  const weights = Array.from({length: n}, () => new Array(n).fill(Infinity));
  for (let v = 0; v < n; v++) {
    weights[v][v] = 0;
  }
  for (let i = 0; i < m; i++) {
    const [u, v, weight] = edgeData.slice(3 * i, 3 * i + 3);
    weights[u][v] = Math.min(weights[u][v], weight);
  }
  return weights;
}

function main() {
  const paths = floydWarshall(readWeights());

  if (paths === null) {
    console.log('UJEMNY CYKL');
    return;
  }
  const {distances, successors} = paths;
  for (const row of distances) {
    console.log(row.map(d => (d === Infinity ? 'INF' : d)).join(' '));
  }
  const target = distances.length - 1;
  if (distances[0][target] === Infinity) {
    console.log('BRAK');
  } else {
    console.log(restorePath(successors, 0, target).join(' '));
  }
}

main();
