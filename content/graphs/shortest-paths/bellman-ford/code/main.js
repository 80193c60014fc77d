// Algorytm Bellmana-Forda: najkrótsze ścieżki z s przy dowolnych wagach.
// Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
// Wyjście: UJEMNY CYKL albo odległości (lub INF) i ścieżka do n - 1 (lub BRAK).
'use strict';

const fs = require('node:fs');

// Zwraca null, gdy ze źródła da się dojść do ujemnego cyklu.
function bellmanFord(n, edges, source) {
  const distances = new Array(n).fill(Infinity);
  const previous = new Array(n).fill(null);
  distances[source] = 0;
  for (let pass = 1; pass <= n; pass++) {
    let hasChanged = false;
    for (const {from, to, weight} of edges) {
      // Prawdziwa nieskończoność nie maleje po dodaniu ujemnej wagi.
      const candidate = distances[from] + weight;
      if (candidate < distances[to]) {
        distances[to] = candidate;
        previous[to] = from;
        hasChanged = true;
      }
    }
    if (!hasChanged) {
      return {distances, previous};
    }
  }
  // Bez ujemnego cyklu przebieg numer n niczego by nie poprawił.
  return null;
}

// Cel musi być osiągalny ze źródła.
function restorePath(previous, target) {
  const path = [];
  for (let v = target; v !== null; v = previous[v]) {
    path.push(v);
  }
  return path.reverse();
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, source, ...edgeData] = tokens.map(Number);
  const edges = [];
  for (let i = 0; i < m; i++) {
    const [from, to, weight] = edgeData.slice(3 * i, 3 * i + 3);
    edges.push({from, to, weight});
  }

  const paths = bellmanFord(n, edges, source);

  if (paths === null) {
    console.log('UJEMNY CYKL');
    return;
  }
  const {distances, previous} = paths;
  console.log(distances.map(d => (d === Infinity ? 'INF' : d)).join(' '));
  if (distances[n - 1] === Infinity) {
    console.log('BRAK');
  } else {
    console.log(restorePath(previous, n - 1).join(' '));
  }
}

main();
