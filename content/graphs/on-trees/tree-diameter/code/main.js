// Średnica i centrum drzewa: dwa przeszukiwania wszerz.
// Wejście: n, a potem n - 1 krawędzi u v.
// Wyjście: w trzech wierszach średnica, najdłuższa ścieżka i centrum.
'use strict';

const fs = require('node:fs');

// tree[u] to tablica sąsiadów wierzchołka u.
function findDiameterPath(tree) {
  // Wierzchołek najdalszy od dowolnego startu kończy najdłuższą ścieżkę.
  const [endpoint] = findPathFromFarthest(tree, 0);
  return findPathFromFarthest(tree, endpoint);
}

// Zwraca ścieżkę do source z najdalszego od niego wierzchołka.
function findPathFromFarthest(tree, source) {
  const previous = new Array(tree.length).fill(null);
  const queue = [source];
  // Pętla obejmuje także wierzchołki dopisane w jej trakcie.
  for (const u of queue) {
    for (const v of tree[u]) {
      // W drzewie jedynym odwiedzonym już sąsiadem jest poprzednik.
      if (v !== previous[u]) {
        previous[v] = u;
        queue.push(v);
      }
    }
  }
  // Kolejka wydaje wierzchołki według odległości: ostatni jest najdalszy.
  const path = [];
  for (let v = queue.at(-1); v !== null; v = previous[v]) {
    path.push(v);
  }
  return path;
}

function findCenter(diameterPath) {
  const middle = (diameterPath.length - 1) / 2;
  return diameterPath.slice(Math.floor(middle), Math.ceil(middle) + 1);
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, ...endpoints] = tokens.map(Number);
  const tree = Array.from({length: n}, () => []);
  for (let i = 0; i < n - 1; i++) {
    const [u, v] = endpoints.slice(2 * i, 2 * i + 2);
    tree[u].push(v);
    tree[v].push(u);
  }

  const path = findDiameterPath(tree);

  console.log(String(path.length - 1));
  console.log(path.join(' '));
  console.log(findCenter(path).join(' '));
}

main();
