// Lista dwukierunkowa, cykliczna, z wartownikiem.
// Wejście: n i q, a potem q poleceń wstawiania i usuwania numerów od 1 do n.
// Wyjście: usunięte numery (lub BRAK), potem lista od przodu i od tyłu.
'use strict';

const fs = require('node:fs');

class DoublyLinkedList {
  #sentinel = {value: null, previous: null, next: null};

  constructor() {
    // W pustej liście wartownik jest swoim własnym sąsiadem.
    this.#sentinel.previous = this.#sentinel;
    this.#sentinel.next = this.#sentinel;
  }

  get isEmpty() {
    return this.#sentinel.next === this.#sentinel;
  }

  get first() {
    return this.isEmpty ? null : this.#sentinel.next;
  }

  get last() {
    return this.isEmpty ? null : this.#sentinel.previous;
  }

  insertAfter(previous, value) {
    const node = {value, previous, next: previous.next};
    node.previous.next = node;
    node.next.previous = node;
    return node;
  }

  insertBefore(next, value) {
    return this.insertAfter(next.previous, value);
  }

  pushFront(value) {
    return this.insertAfter(this.#sentinel, value);
  }

  pushBack(value) {
    return this.insertBefore(this.#sentinel, value);
  }

  // Węzeł musi należeć do listy.
  remove(node) {
    node.previous.next = node.next;
    node.next.previous = node.previous;
    return node.value;
  }

  // Zwraca pierwszy węzeł o podanej wartości albo null.
  find(value) {
    const end = this.#sentinel;
    for (let node = end.next; node !== end; node = node.next) {
      if (node.value === value) {
        return node;
      }
    }
    return null;
  }

  *[Symbol.iterator]() {
    const end = this.#sentinel;
    for (let node = end.next; node !== end; node = node.next) {
      yield node.value;
    }
  }

  *getReversedValues() {
    const end = this.#sentinel;
    for (let node = end.previous; node !== end; node = node.previous) {
      yield node.value;
    }
  }
}

function runRemoval(list, nodes, node) {
  if (node) {
    nodes[node.value] = null;
    console.log(list.remove(node));
  } else {
    console.log('BRAK');
  }
}

function runCommand(list, nodes, [command, ...parameters]) {
  const x = Number(parameters.at(-1));
  switch (command) {
    case 'push_front':
      nodes[x] = list.pushFront(x);
      break;
    case 'push_back':
      nodes[x] = list.pushBack(x);
      break;
    case 'insert_after':
      nodes[x] = list.insertAfter(nodes[Number(parameters[0])], x);
      break;
    case 'insert_before':
      nodes[x] = list.insertBefore(nodes[Number(parameters[0])], x);
      break;
    case 'find':
      console.log(list.find(x) ? 'TAK' : 'NIE');
      break;
    case 'remove':
      runRemoval(list, nodes, nodes[x]);
      break;
    case 'pop_front':
      runRemoval(list, nodes, list.first);
      break;
    case 'pop_back':
      runRemoval(list, nodes, list.last);
      break;
  }
}

function main() {
  const lines = fs.readFileSync(0, 'utf8').split('\n');
  const [header, ...commands] = lines.map(line => line.trim().split(/\s+/));
  const [n, commandCount] = header.map(Number);
  const list = new DoublyLinkedList();
  // nodes[x] to węzeł z numerem x, więc nie trzeba go szukać.
  const nodes = new Array(n + 1).fill(null);
  for (const tokens of commands.slice(0, commandCount)) {
    runCommand(list, nodes, tokens);
  }
  console.log([...list].join(' '));
  console.log([...list.getReversedValues()].join(' '));
}

main();
