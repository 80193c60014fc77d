// Algorytm Aho-Corasick: wystąpienia wielu wzorców w jednym przejściu.
// Wejście: tekst, liczba k i k niepustych wzorców, w osobnych wierszach.
// Wyjście: liczba wystąpień, a dla każdego wiersz: początek i wzorzec.
'use strict';

const fs = require('node:fs');

class Node {
  children = new Map();
  pattern = null;
  // Najdłuższy sufiks właściwy obecny w drzewie.
  suffixLink = null;
  // Najdłuższy sufiks właściwy, który jest wzorcem.
  outputLink = null;

  getLongestMatch() {
    return this.pattern !== null ? this : this.outputLink;
  }
}

class AhoCorasick {
  #root = new Node();

  constructor(patterns) {
    for (const pattern of patterns) {
      this.#insertPattern(pattern);
    }
    this.#buildLinks();
  }

  findMatches(text) {
    const matches = [];
    let node = this.#root;
    for (let i = 0; i < text.length; i++) {
      node = this.#followSymbol(node, text[i]);
      let output = node.getLongestMatch();
      while (output !== null) {
        const {pattern} = output;
        matches.push({start: i + 1 - pattern.length, pattern});
        output = output.outputLink;
      }
    }
    return matches;
  }

  #insertPattern(pattern) {
    let node = this.#root;
    for (const symbol of pattern.split('')) {
      if (!node.children.has(symbol)) {
        node.children.set(symbol, new Node());
      }
      node = node.children.get(symbol);
    }
    node.pattern = pattern;
  }

  #buildLinks() {
    // Idziemy wszerz, więc łącza płytszych węzłów są już gotowe.
    const queue = [this.#root];
    for (let head = 0; head < queue.length; head++) {
      const parent = queue[head];
      for (const [symbol, child] of parent.children) {
        child.suffixLink = this.#followSymbol(parent.suffixLink, symbol);
        child.outputLink = child.suffixLink.getLongestMatch();
        queue.push(child);
      }
    }
  }

  #followSymbol(start, symbol) {
    for (let node = start; node !== null; node = node.suffixLink) {
      if (node.children.has(symbol)) {
        return node.children.get(symbol);
      }
    }
    return this.#root;
  }
}

function main() {
  const [text, count, ...lines] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const patterns = lines.slice(0, Number(count));
  const matches = new AhoCorasick(patterns).findMatches(text);
  const rows = matches.map(({start, pattern}) => `${start} ${pattern}`);
  console.log([matches.length, ...rows].join('\n'));
}

main();
