// Cykl Hamiltona: przeszukiwanie z nawrotami w grafie nieskierowanym.
// Wejście: n i m, a potem m krawędzi u v.
// Wyjście: n + 1 kolejnych wierzchołków cyklu albo BRAK.
'use strict';

const fs = require('node:fs');

// Przyjmuje macierz sąsiedztwa. Gdy cyklu nie ma, zwraca `null`.
function findHamiltonCycle(adjacent) {
  const n = adjacent.length;
  // Set pamięta kolejność dodawania, więc jest i ścieżką, i znacznikami.
  const path = new Set();

  function extendPath(u) {
    path.add(u);
    if (path.size === n && adjacent[u][0]) {
      return true;
    }
    for (let v = 0; v < n; v++) {
      if (adjacent[u][v] && !path.has(v) && extendPath(v)) {
        return true;
      }
    }
    // Nawrót: u może się jeszcze przydać w innym miejscu ścieżki.
    path.delete(u);
    return false;
  }

  // Przejście tam i z powrotem jedną krawędzią nie jest cyklem.
  return n >= 3 && extendPath(0) ? [...path, 0] : null;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, ...ends] = tokens.map(Number);
  const adjacent = Array.from({length: n}, () => new Array(n).fill(false));
  for (let i = 0; i < m; i++) {
    const [u, v] = ends.slice(2 * i, 2 * i + 2);
    adjacent[u][v] = true;
    adjacent[v][u] = true;
  }

  const cycle = findHamiltonCycle(adjacent);

  console.log(cycle === null ? 'BRAK' : cycle.join(' '));
}

main();
