// Algorytm Brona-Kerboscha z wierzchołkiem osiowym: kliki maksymalne.
// Wejście: n (do 64) i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: każda klika maksymalna w osobnym wierszu.
'use strict';

const fs = require('node:fs');

// graph[u] to zbiór sąsiadów u. Wynikiem jest generator klik.
function bronKerbosch(graph) {
  function filterNeighbors(vertices, u) {
    return new Set([...vertices].filter(v => graph[u].has(v)));
  }

  function choosePivot(candidates, excluded) {
    // Sortujemy tylko po to, żeby przy remisie wybrać mniejszy numer.
    const options = [...candidates, ...excluded].sort((u, v) => u - v);
    const counts = options.map(u => filterNeighbors(candidates, u).size);
    return options[counts.indexOf(Math.max(...counts))];
  }

  function* extendClique(clique, candidates, excluded) {
    if (candidates.size === 0 && excluded.size === 0) {
      yield clique;
      return;
    }
    const pivot = choosePivot(candidates, excluded);
    // Dokładając samych sąsiadów osi, nie dostaniemy kliki maksymalnej.
    const branches = [...candidates].filter(v => !graph[pivot].has(v));
    for (const v of branches) {
      yield* extendClique(
        [...clique, v],
        filterNeighbors(candidates, v),
        filterNeighbors(excluded, v),
      );
      candidates.delete(v);
      excluded.add(v);
    }
  }

  return extendClique([], new Set(graph.keys()), new Set());
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, ...ends] = tokens.map(Number);
  const graph = Array.from({length: n}, () => new Set());
  for (let i = 0; i < m; i++) {
    const [u, v] = ends.slice(2 * i, 2 * i + 2);
    // Algorytm wymaga grafu bez pętli.
    if (u !== v) {
      graph[u].add(v);
      graph[v].add(u);
    }
  }

  for (const clique of bronKerbosch(graph)) {
    console.log(clique.sort((u, v) => u - v).join(' '));
  }
}

main();
