// Przechodzenie drzewa binarnego w głąb i poziomami.
// Wejście: n, a potem n węzłów: etykieta i numery dzieci (-1 to brak).
// Wyjście: preorder, inorder, postorder, kolejność poziomami i wysokość.
'use strict';

const fs = require('node:fs');

function traversePreorder(node, visit) {
  if (node) {
    visit(node.label);
    traversePreorder(node.left, visit);
    traversePreorder(node.right, visit);
  }
}

function traverseInorder(node, visit) {
  if (node) {
    traverseInorder(node.left, visit);
    visit(node.label);
    traverseInorder(node.right, visit);
  }
}

function traversePostorder(node, visit) {
  if (node) {
    traversePostorder(node.left, visit);
    traversePostorder(node.right, visit);
    visit(node.label);
  }
}

function traverseLevelOrder(root, visit) {
  const queue = root ? [root] : [];
  // Przesuwamy indeks początku, bo `shift` może kopiować całą tablicę.
  for (let head = 0; head < queue.length; head++) {
    const {label, left, right} = queue[head];
    visit(label);
    if (left) {
      queue.push(left);
    }
    if (right) {
      queue.push(right);
    }
  }
}

// Liczymy krawędzie: liść ma wysokość 0, a puste drzewo -1.
function getHeight(node) {
  return node ? 1 + Math.max(getHeight(node.left), getHeight(node.right)) : -1;
}

function readTree() {
  const [n, ...tokens] = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const nodes = Array.from({length: Number(n)}, () => ({}));
  for (const [i, node] of nodes.entries()) {
    const [label, left, right] = tokens.slice(3 * i, 3 * i + 3);
    node.label = label;
    node.left = nodes[Number(left)] ?? null;
    node.right = nodes[Number(right)] ?? null;
  }
  return nodes[0] ?? null;
}

function printTraversal(traverse, root) {
  const labels = [];
  traverse(root, label => labels.push(label));
  console.log(labels.join(' '));
}

function main() {
  const root = readTree();
  printTraversal(traversePreorder, root);
  printTraversal(traverseInorder, root);
  printTraversal(traversePostorder, root);
  printTraversal(traverseLevelOrder, root);
  console.log(String(getHeight(root)));
}

main();
