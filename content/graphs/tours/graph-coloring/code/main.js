// Kolorowanie grafu: zachłannie, od największych stopni (algorytm LF).
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba kolorów i kolory wierzchołków; BRAK, gdy graf ma pętlę.
'use strict';

const fs = require('node:fs');

function colorGraph(graph) {
  // Wierzchołek z pętlą musiałby różnić się kolorem od samego siebie.
  if (graph.some((neighbors, u) => neighbors.includes(u))) {
    return null;
  }
  const order = [...graph.keys()];
  // Sortowanie jest stabilne: przy remisie wygrywa mniejszy numer.
  order.sort((u, v) => graph[v].length - graph[u].length);

  // Zero oznacza brak koloru, więc taki sąsiad niczego nie blokuje.
  const colors = new Array(graph.length).fill(0);
  for (const u of order) {
    const neighborColors = new Set(graph[u].map(v => colors[v]));
    let color = 1;
    while (neighborColors.has(color)) {
      color++;
    }
    colors[u] = color;
  }
  return colors;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, ...ends] = tokens.map(Number);
  const graph = Array.from({length: n}, () => []);
  for (let i = 0; i < m; i++) {
    const [u, v] = ends.slice(2 * i, 2 * i + 2);
    graph[u].push(v);
    graph[v].push(u);
  }

  const colors = colorGraph(graph);

  if (colors === null) {
    console.log('BRAK');
  } else {
    console.log(new Set(colors).size);
    console.log(colors.join(' '));
  }
}

main();
