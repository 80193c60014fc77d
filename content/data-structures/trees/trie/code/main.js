// Drzewo trie: zbiór słów z wyszukiwaniem według prefiksu.
// Wejście: q i q poleceń: `insert s`, `remove s`, `contains s`, `complete s`.
// Wyjście: TAK lub NIE dla `contains`; liczba słów i słowa dla `complete`.
'use strict';

const fs = require('node:fs');

class TrieNode {
  children = new Map();
  isWord = false;
  // Liczba słów, które kończą się w tym węźle lub pod nim.
  wordCount = 0;
}

class Trie {
  #root = new TrieNode();

  contains(word) {
    return this.#findNode(word)?.isWord ?? false;
  }

  insert(word) {
    if (this.contains(word)) {
      return;
    }
    let node = this.#root;
    node.wordCount++;
    for (const letter of word) {
      if (!node.children.has(letter)) {
        node.children.set(letter, new TrieNode());
      }
      node = node.children.get(letter);
      node.wordCount++;
    }
    node.isWord = true;
  }

  remove(word) {
    if (!this.contains(word)) {
      return;
    }
    let node = this.#root;
    node.wordCount--;
    for (const letter of word) {
      const child = node.children.get(letter);
      // Z tej gałęzi korzysta tylko usuwane słowo.
      if (child.wordCount === 1) {
        node.children.delete(letter);
        return;
      }
      node = child;
      node.wordCount--;
    }
    node.isWord = false;
  }

  countWords(prefix) {
    return this.#findNode(prefix)?.wordCount ?? 0;
  }

  // Zwraca słowa o danym prefiksie w kolejności alfabetycznej.
  listWords(prefix) {
    const words = [];
    const node = this.#findNode(prefix);
    if (node) {
      collectWords(node, [...prefix], words);
    }
    return words;
  }

  #findNode(prefix) {
    let node = this.#root;
    for (const letter of prefix) {
      node = node.children.get(letter);
      if (!node) {
        return null;
      }
    }
    return node;
  }
}

function collectWords(node, path, words) {
  if (node.isWord) {
    words.push(path.join(''));
  }
  for (const letter of [...node.children.keys()].sort()) {
    path.push(letter);
    collectWords(node.children.get(letter), path, words);
    path.pop();
  }
}

function main() {
  const [header, ...lines] = fs.readFileSync(0, 'utf8').split('\n');
  const trie = new Trie();
  for (const line of lines.slice(0, Number(header))) {
    const [command, word] = line.trim().split(/\s+/);
    if (command === 'insert') {
      trie.insert(word);
    } else if (command === 'remove') {
      trie.remove(word);
    } else if (command === 'contains') {
      console.log(trie.contains(word) ? 'TAK' : 'NIE');
    } else {
      console.log([trie.countWords(word), ...trie.listWords(word)].join(' '));
    }
  }
}

main();
