// Pamięć podręczna LRU: przechowuje c ostatnio używanych kluczy.
// Wejście: c i q, a potem q poleceń: put k x (zapisz) lub get k (odczytaj).
// Wyjście: dla każdego odczytu wartość albo BRAK.
'use strict';

const fs = require('node:fs');

class Node {
  previous = this;
  next = this;

  constructor(key, value) {
    this.key = key;
    this.value = value;
  }
}

class LruCache {
  #capacity;
  #nodes = new Map();
  // Za wartownikiem stoi najnowszy wpis, a przed nim najstarszy.
  #sentinel = new Node(null, null);

  constructor(capacity) {
    this.#capacity = capacity;
  }

  get(key) {
    const node = this.#nodes.get(key);
    if (!node) {
      return undefined;
    }
    this.#unlinkNode(node);
    this.#pushFront(node);
    return node.value;
  }

  put(key, value) {
    let node = this.#nodes.get(key);
    if (node) {
      node.value = value;
      this.#unlinkNode(node);
    } else {
      if (this.#nodes.size === this.#capacity) {
        this.#evictOldest();
      }
      node = new Node(key, value);
      this.#nodes.set(key, node);
    }
    this.#pushFront(node);
  }

  #evictOldest() {
    const oldest = this.#sentinel.previous;
    this.#unlinkNode(oldest);
    // Tylko do tego węzeł potrzebuje własnego klucza.
    this.#nodes.delete(oldest.key);
  }

  #pushFront(node) {
    node.previous = this.#sentinel;
    node.next = this.#sentinel.next;
    node.next.previous = node;
    this.#sentinel.next = node;
  }

  #unlinkNode({previous, next}) {
    previous.next = next;
    next.previous = previous;
  }
}

function main() {
  const lines = fs.readFileSync(0, 'utf8').split('\n');
  const [header, ...commands] = lines.map(line => line.trim().split(/\s+/));
  const [capacity, commandCount] = header.map(Number);
  const cache = new LruCache(capacity);
  for (const [command, key, value] of commands.slice(0, commandCount)) {
    if (command === 'put') {
      cache.put(Number(key), Number(value));
    } else {
      console.log(cache.get(Number(key)) ?? 'BRAK');
    }
  }
}

main();
