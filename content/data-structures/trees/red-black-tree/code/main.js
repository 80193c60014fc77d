// Drzewo czerwono-czarne: uporządkowany zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla pytań, potem klucze w preorder (czerwone z *).
'use strict';

const fs = require('node:fs');

class RedBlackTree {
  #root = null;

  contains(key) {
    return this.#findNode(key) !== null;
  }

  insert(key) {
    let parent = null;
    let node = this.#root;
    while (node) {
      if (key === node.key) {
        return;
      }
      parent = node;
      node = key < node.key ? node.left : node.right;
    }
    const leaf = {key, red: true, parent, left: null, right: null};
    if (!parent) {
      this.#root = leaf;
    } else if (key < parent.key) {
      parent.left = leaf;
    } else {
      parent.right = leaf;
    }
    this.#fixInsertion(leaf);
  }

  remove(key) {
    let node = this.#findNode(key);
    if (!node) {
      return;
    }
    if (node.left && node.right) {
      let successor = node.right;
      while (successor.left) {
        successor = successor.left;
      }
      node.key = successor.key;
      node = successor;
    }
    const child = node.left ?? node.right;
    if (child) {
      child.red = false;
    } else {
      // Liść odcinamy po naprawie, aby mogła znaleźć jego brata.
      this.#fixRemoval(node);
    }
    this.#replaceNode(node, child);
  }

  listPreorder() {
    return [...traversePreorder(this.#root)];
  }

  #findNode(key) {
    let node = this.#root;
    while (node && node.key !== key) {
      node = key < node.key ? node.left : node.right;
    }
    return node;
  }

  #replaceNode(node, replacement) {
    if (!node.parent) {
      this.#root = replacement;
    } else if (isLeftChild(node)) {
      node.parent.left = replacement;
    } else {
      node.parent.right = replacement;
    }
    if (replacement) {
      replacement.parent = node.parent;
    }
  }

  // Rotacja, po której węzeł zajmuje miejsce rodzica.
  #rotateUp(node) {
    const {parent} = node;
    const innerSide = isLeftChild(node) ? 'right' : 'left';
    this.#replaceNode(node, node[innerSide]);
    this.#replaceNode(parent, node);
    node[innerSide] = parent;
    parent.parent = node;
  }

  #fixInsertion(node) {
    while (node.parent?.red) {
      const {parent} = node;
      const grandparent = parent.parent;
      const uncle = getSibling(parent);
      if (uncle?.red) {
        // W1: konflikt może się powtórzyć dwa poziomy wyżej.
        parent.red = false;
        uncle.red = false;
        grandparent.red = true;
        node = grandparent;
      } else if (isLeftChild(node) !== isLeftChild(parent)) {
        // W2: prostujemy zygzak.
        this.#rotateUp(node);
        node = parent;
      } else {
        // W3: czarny rodzic zajmuje miejsce dziadka.
        parent.red = false;
        grandparent.red = true;
        this.#rotateUp(parent);
      }
    }
    this.#root.red = false;
  }

  // Uzupełnia niedobór czerni na ścieżkach przez node.
  #fixRemoval(node) {
    while (node.parent && !node.red) {
      const {parent} = node;
      const sibling = getSibling(node);
      const near = isLeftChild(node) ? sibling.left : sibling.right;
      const far = isLeftChild(node) ? sibling.right : sibling.left;
      if (sibling.red) {
        // U1: nowy brat będzie czarny.
        sibling.red = false;
        parent.red = true;
        this.#rotateUp(sibling);
      } else if (!near?.red && !far?.red) {
        // U2: niedobór przechodzi na rodzica.
        sibling.red = true;
        node = parent;
      } else if (!far?.red) {
        // U3: sprowadzamy układ do U4.
        near.red = false;
        sibling.red = true;
        this.#rotateUp(near);
      } else {
        // U4: nad node przybywa czarny węzeł.
        sibling.red = parent.red;
        parent.red = false;
        far.red = false;
        this.#rotateUp(sibling);
        return;
      }
    }
    node.red = false;
  }
}

function isLeftChild(node) {
  return node === node.parent.left;
}

function getSibling(node) {
  return isLeftChild(node) ? node.parent.right : node.parent.left;
}

function* traversePreorder(node) {
  if (node) {
    yield {key: node.key, red: node.red};
    yield* traversePreorder(node.left);
    yield* traversePreorder(node.right);
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const q = Number(tokens[0]);
  const tree = new RedBlackTree();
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
  const labels = tree
    .listPreorder()
    .map(({key, red}) => (red ? `${key}*` : key));
  lines.push(labels.join(' '));
  console.log(lines.join('\n'));
}

main();
