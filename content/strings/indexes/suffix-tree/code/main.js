// Drzewo sufiksowe (algorytm Ukkonena): powtórzenia i wystąpienia wzorców.
// Wejście: wiersz z tekstem, q i q niepustych wzorców; litery od a do z.
// Wyjście: długość najdłuższego powtórzenia; liczby i pozycje wystąpień.
'use strict';

const fs = require('node:fs');

// Ścieżka od korzenia do węzła to depth znaków tekstu od pozycji start.
function createNode(start, depth) {
  return {start, depth, link: null, children: new Map()};
}

class SuffixTree {
  #text;
  #root = createNode(0, 0);
  longestRepeat = 0;

  constructor(letters) {
    const text = letters + '$';
    this.#text = text;
    let node = this.#root;
    // Pozycja pierwszego sufiksu, który nie ma jeszcze liścia.
    let j = 0;
    for (let i = 0; i < text.length; i++) {
      let previous = null;
      for (; j <= i; j++) {
        node = this.#skipEdges(node, j, i - j);
        const child = node.children.get(text[j + node.depth]);
        const isPresent = child && text[child.start + i - j] === text[i];
        let parent = node;
        if (child && !isPresent) {
          parent = this.#splitEdge(node, child, i - j);
        }
        if (previous) {
          previous.link = parent;
        }
        // Krótsze sufiksy też już są w drzewie.
        if (isPresent) {
          break;
        }
        this.#attachChild(parent, createNode(j, text.length - j));
        previous = parent;
        node = node.link ?? this.#root;
      }
    }
  }

  // Zwraca nieposortowane pozycje wystąpień.
  findOccurrences(pattern) {
    const match = this.#findNode(pattern);
    const stack = match ? [match] : [];
    const positions = [];
    while (stack.length > 0) {
      const {start, children} = stack.pop();
      if (children.size === 0) {
        positions.push(start);
      }
      stack.push(...children.values());
    }
    return positions;
  }

  #attachChild(parent, child) {
    parent.children.set(this.#text[child.start + parent.depth], child);
  }

  // Schodzi wzdłuż sufiksu j całymi krawędziami, najdalej na głębokość depth.
  #skipEdges(node, j, depth) {
    let child = node.children.get(this.#text[j + node.depth]);
    while (child && child.depth <= depth) {
      node = child;
      child = node.children.get(this.#text[j + node.depth]);
    }
    return node;
  }

  #splitEdge(parent, child, depth) {
    const middle = createNode(child.start, depth);
    this.#attachChild(parent, middle);
    this.#attachChild(middle, child);
    this.longestRepeat = Math.max(this.longestRepeat, depth);
    return middle;
  }

  #findNode(pattern) {
    let node = this.#root;
    for (let h = 0; h < pattern.length; h++) {
      if (h === node.depth) {
        node = node.children.get(pattern[h]);
      }
      if (!node || this.#text[node.start + h] !== pattern[h]) {
        return null;
      }
    }
    return node;
  }
}

function main() {
  const [text, q, ...patterns] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const tree = new SuffixTree(text);
  console.log(String(tree.longestRepeat));
  for (const pattern of patterns.slice(0, Number(q))) {
    const positions = tree.findOccurrences(pattern).sort((a, b) => a - b);
    console.log([positions.length, ...positions].join(' '));
  }
}

main();
