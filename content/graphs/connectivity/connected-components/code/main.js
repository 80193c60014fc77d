// Spójne składowe: nadaje wspólny numer wierzchołkom połączonym ścieżką.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba składowych, składowe wierzchołków i rozmiary składowych.
'use strict';

const fs = require('node:fs');

const UNASSIGNED = -1;

// Zwraca numer składowej każdego wierzchołka i rozmiary składowych.
function findComponents(graph) {
  const components = new Array(graph.length).fill(UNASSIGNED);

  // Oznacza składową i zwraca liczbę jej wierzchołków.
  function labelComponent(source, label) {
    components[source] = label;
    const stack = [source];
    let size = 0;
    while (stack.length > 0) {
      const u = stack.pop();
      size++;
      for (const v of graph[u]) {
        if (components[v] === UNASSIGNED) {
          // Numer nadajemy od razu, żeby v trafił na stos tylko raz.
          components[v] = label;
          stack.push(v);
        }
      }
    }
    return size;
  }

  const sizes = [];
  for (const source of graph.keys()) {
    if (components[source] === UNASSIGNED) {
      sizes.push(labelComponent(source, sizes.length));
    }
  }
  return {components, sizes};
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

  const {components, sizes} = findComponents(graph);

  console.log(sizes.length);
  console.log(components.join(' '));
  console.log(sizes.join(' '));
}

main();
