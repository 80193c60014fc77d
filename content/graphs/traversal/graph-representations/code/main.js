// Reprezentacje grafu: zamienia listę krawędzi na macierz i listy sąsiedztwa.
// Wejście: n, m, rodzaj (0: nieskierowany, 1: skierowany) i m krawędzi u v.
// Wyjście: n wierszy macierzy, a pod nimi n list w postaci „u: sąsiedzi”.
'use strict';

const fs = require('node:fs');

// Komórka [u][v] to liczba krawędzi z u do v.
function buildAdjacencyMatrix(n, edges, isDirected) {
  const matrix = Array.from({length: n}, () => new Array(n).fill(0));
  for (const [u, v] of edges) {
    matrix[u][v]++;
    if (!isDirected) {
      matrix[v][u]++;
    }
  }
  return matrix;
}

// Pętla nieskierowana trafia na listę dwa razy, więc długość listy to stopień.
function buildAdjacencyLists(n, edges, isDirected) {
  // Wywołanie `fill([])` dałoby wszystkim wierzchołkom tę samą tablicę.
  const lists = Array.from({length: n}, () => []);
  for (const [u, v] of edges) {
    lists[u].push(v);
    if (!isDirected) {
      lists[v].push(u);
    }
  }
  return lists;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, directedFlag, ...ends] = tokens.map(Number);
  const isDirected = directedFlag === 1;
  const edges = Array.from({length: m}, (_, i) => ends.slice(2 * i, 2 * i + 2));

  const matrix = buildAdjacencyMatrix(n, edges, isDirected);
  const lists = buildAdjacencyLists(n, edges, isDirected);

  for (const row of matrix) {
    console.log(row.join(' '));
  }
  for (const [u, neighbors] of lists.entries()) {
    console.log([`${u}:`, ...neighbors].join(' '));
  }
}

main();
