// Wykrywanie cyklu: znajduje jeden cykl za pomocą przeszukiwania w głąb.
// Wejście: n, m, rodzaj (0: nieskierowany, 1: skierowany) i m krawędzi u v.
// Wyjście: NIE albo TAK i w drugim wierszu kolejne wierzchołki cyklu.
'use strict';

const fs = require('node:fs');

// graph[u] to tablica krawędzi {target, id}. Oba wpisy krawędzi nieskierowanej
// mają ten sam numer. Dla grafu bez cykli wynikiem jest null.
function findCycle(graph) {
  const states = new Array(graph.length).fill('unvisited');
  const path = [];

  // Po znalezieniu cyklu zwraca true i zostawia w path tylko ten cykl.
  function visitVertex(u, entryEdgeId) {
    states[u] = 'active';
    path.push(u);
    for (const {target: v, id} of graph[u]) {
      // Powrót tą samą krawędzią nie jest cyklem.
      if (id === entryEdgeId) {
        continue;
      }
      if (states[v] === 'active') {
        path.splice(0, path.indexOf(v));
        return true;
      }
      if (states[v] === 'unvisited' && visitVertex(v, id)) {
        return true;
      }
    }
    path.pop();
    states[u] = 'finished';
    return false;
  }

  for (const u of graph.keys()) {
    if (states[u] === 'unvisited' && visitVertex(u, null)) {
      return path;
    }
  }
  return null;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, directedFlag, ...ends] = tokens.map(Number);
  const graph = Array.from({length: n}, () => []);
  for (let id = 0; id < m; id++) {
    const [u, v] = ends.slice(2 * id, 2 * id + 2);
    graph[u].push({target: v, id});
    if (directedFlag === 0) {
      graph[v].push({target: u, id});
    }
  }

  const cycle = findCycle(graph);

  console.log(cycle === null ? 'NIE' : `TAK\n${cycle.join(' ')}`);
}

main();
