// Cykl Eulera: algorytm Hierholzera dla grafu nieskierowanego.
// Wejście: n i m, a potem m krawędzi u v.
// Wyjście: m + 1 kolejnych wierzchołków cyklu albo BRAK.
'use strict';

const fs = require('node:fs');

// Krawędź to obiekt {u, v}. Gdy cyklu nie ma, wynikiem jest `null`.
function findEulerCycle(n, edges) {
  const incident = Array.from({length: n}, () => []);
  edges.forEach(({u, v}, edgeIndex) => {
    incident[u].push(edgeIndex);
    incident[v].push(edgeIndex);
  });
  if (edges.length === 0 || incident.some(list => list.length % 2 === 1)) {
    return null;
  }

  // Iterator pamięta, w którym miejscu przerwaliśmy czytanie listy.
  const unread = incident.map(list => list.values());
  const used = new Array(edges.length).fill(false);
  const stack = [edges[0].u];
  const cycle = [];
  while (stack.length > 0) {
    const u = stack.at(-1);
    const {done, value: edgeIndex} = unread[u].next();
    if (done) {
      cycle.push(stack.pop());
    } else if (!used[edgeIndex]) {
      // Znacznik blokuje też wpis przy drugim końcu krawędzi.
      used[edgeIndex] = true;
      const edge = edges[edgeIndex];
      stack.push(edge.u === u ? edge.v : edge.u);
    }
  }
  // Krótszy wynik oznacza krawędzie w innej składowej.
  return cycle.length === edges.length + 1 ? cycle : null;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, ...ends] = tokens.map(Number);
  const edges = [];
  for (let i = 0; i < m; i++) {
    edges.push({u: ends[2 * i], v: ends[2 * i + 1]});
  }

  const cycle = findEulerCycle(n, edges);

  console.log(cycle === null ? 'BRAK' : cycle.join(' '));
}

main();
