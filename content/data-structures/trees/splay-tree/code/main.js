// Drzewo splay: zbiór, który każdy użyty klucz wynosi do korzenia.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
'use strict';

const fs = require('node:fs');

class SplayTree {
  #root = null;

  // Przebudowuje drzewo także wtedy, gdy klucza nie ma.
  contains(key) {
    if (!this.#root) {
      return false;
    }
    this.#splayNode(this.#findLastVisited(key));
    return this.#root.key === key;
  }

  insert(key) {
    if (!this.#root) {
      this.#root = createNode(key, null);
      return;
    }
    let node = this.#findLastVisited(key);
    if (key !== node.key) {
      const side = key < node.key ? 'left' : 'right';
      node[side] = createNode(key, node);
      node = node[side];
    }
    this.#splayNode(node);
  }

  remove(key) {
    if (!this.contains(key)) {
      return;
    }
    // Wyszukiwanie wyniosło usuwany klucz do korzenia.
    const {left, right} = this.#root;
    this.#replaceNode(this.#root, left ?? right);
    if (left) {
      // Szukanie usuniętego klucza kończy się w maksimum lewego drzewa.
      this.#splayNode(this.#findLastVisited(key));
      this.#root.right = right;
      if (right) {
        right.parent = this.#root;
      }
    }
  }

  // Używa stosu, bo drzewo może być za wysokie na rekurencję.
  listPreorder() {
    const keys = [];
    const stack = [this.#root];
    while (stack.length > 0) {
      const node = stack.pop();
      if (node) {
        keys.push(node.key);
        stack.push(node.right, node.left);
      }
    }
    return keys;
  }

  // Drzewo nie może być puste.
  #findLastVisited(key) {
    let node = this.#root;
    while (key !== node.key) {
      const child = key < node.key ? node.left : node.right;
      if (!child) {
        break;
      }
      node = child;
    }
    return node;
  }

  #replaceNode(node, replacement) {
    if (node.parent) {
      node.parent[getSide(node)] = replacement;
    } else {
      this.#root = replacement;
    }
    if (replacement) {
      replacement.parent = node.parent;
    }
  }

  #rotateUp(node) {
    const {parent} = node;
    const innerSide = node === parent.left ? 'right' : 'left';
    this.#replaceNode(node, node[innerSide]);
    this.#replaceNode(parent, node);
    node[innerSide] = parent;
    parent.parent = node;
  }

  #splayNode(node) {
    while (node.parent) {
      const {parent} = node;
      if (parent.parent) {
        // Zig-zig zaczyna od rodzica: to skraca ścieżkę o połowę.
        const isZigZig = getSide(node) === getSide(parent);
        this.#rotateUp(isZigZig ? parent : node);
      }
      this.#rotateUp(node);
    }
  }
}

function createNode(key, parent) {
  return {key, parent, left: null, right: null};
}

function getSide(node) {
  return node === node.parent.left ? 'left' : 'right';
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const q = Number(tokens[0]);
  const tree = new SplayTree();
  const lines = [];
  for (let i = 0; i < q; i++) {
    const command = tokens[2 * i + 1];
    const key = Number(tokens[2 * i + 2]);
    if (command === '+') {
      tree.insert(key);
    } else if (command === '-') {
      tree.remove(key);
    } else {
      lines.push(tree.contains(key) ? 'TAK' : 'NIE');
    }
  }
  lines.push(tree.listPreorder().join(' '));
  console.log(lines.join('\n'));
}

main();
