// Izomorfizm drzew: sprawdza, czy dwa drzewa bez korzeni mają ten sam kształt.
// Wejście: q, a potem q par drzew; każde drzewo to n oraz n - 1 krawędzi.
// Wyjście: TAK albo NIE dla każdej pary.
'use strict';

const fs = require('node:fs');

// Oba drzewa są zapisane jako listy sąsiedztwa.
function areIsomorphic(first, second) {
  // Etykiety wolno porównywać tylko wtedy, gdy pochodzą z jednego słownika.
  const shapes = new Map();
  return labelTree(first, shapes) === labelTree(second, shapes);
}

function labelTree(tree, shapes) {
  const degrees = tree.map(neighbors => neighbors.length);
  const labels = new Map();

  function labelSubtree(u) {
    // Dzieci to sąsiedzi usunięci wcześniej: tylko oni mają etykiety.
    const children = tree[u].filter(v => labels.has(v));
    const childLabels = children.map(v => labels.get(v));
    return labelShape(childLabels, shapes);
  }

  let leaves = [...tree.keys()].filter(v => degrees[v] <= 1);
  while (tree.length - labels.size > 2) {
    const nextLeaves = [];
    for (const leaf of leaves) {
      labels.set(leaf, labelSubtree(leaf));
      for (const v of tree[leaf]) {
        degrees[v]--;
        if (degrees[v] === 1) {
          nextLeaves.push(v);
        }
      }
    }
    leaves = nextLeaves;
  }
  // Zostało centrum. Jego wierzchołki są dziećmi sztucznego korzenia.
  return labelShape(leaves.map(labelSubtree), shapes);
}

function labelShape(childLabels, shapes) {
  // Kluczem jest napis, bo tablic słownik nie porównuje po zawartości.
  const key = childLabels.toSorted((a, b) => a - b).join(',');
  if (!shapes.has(key)) {
    shapes.set(key, shapes.size);
  }
  return shapes.get(key);
}

function readTree(readNumber) {
  const n = readNumber();
  const tree = Array.from({length: n}, () => []);
  for (let i = 0; i < n - 1; i++) {
    const u = readNumber();
    const v = readNumber();
    tree[u].push(v);
    tree[v].push(u);
  }
  return tree;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  let position = 0;
  const readNumber = () => Number(tokens[position++]);
  const q = readNumber();
  for (let i = 0; i < q; i++) {
    const first = readTree(readNumber);
    const second = readTree(readNumber);
    console.log(areIsomorphic(first, second) ? 'TAK' : 'NIE');
  }
}

main();
