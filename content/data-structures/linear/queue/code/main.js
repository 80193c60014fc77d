// Kolejka w buforze cyklicznym o stałej pojemności c.
// Wejście: c i q, a potem q poleceń: enqueue x, dequeue, front lub size.
// Wyjście: odpowiedzi; NIE przy pełnej kolejce, BRAK przy pustej.
'use strict';

const fs = require('node:fs');

class CircularQueue {
  // Kolejka zaczyna się w #head, a za ostatnią komórką wraca do pierwszej.
  #items;
  #head = 0;
  #size = 0;

  constructor(capacity) {
    this.#items = new Array(capacity);
  }

  get size() {
    return this.#size;
  }

  // Zwraca false, gdy kolejka jest pełna.
  enqueue(value) {
    if (this.#size === this.#items.length) {
      return false;
    }
    this.#items[(this.#head + this.#size) % this.#items.length] = value;
    this.#size++;
    return true;
  }

  front() {
    return this.#size > 0 ? this.#items[this.#head] : undefined;
  }

  dequeue() {
    if (this.#size === 0) {
      return undefined;
    }
    const value = this.#items[this.#head];
    // Bufor nie powinien trzymać w pamięci wydanego obiektu.
    this.#items[this.#head] = undefined;
    this.#head = (this.#head + 1) % this.#items.length;
    this.#size--;
    return value;
  }
}

function main() {
  const lines = fs.readFileSync(0, 'utf8').split('\n');
  const [header, ...commands] = lines.map(line => line.trim().split(/\s+/));
  const [capacity, commandCount] = header.map(Number);
  const queue = new CircularQueue(capacity);
  for (const [command, value] of commands.slice(0, commandCount)) {
    if (command === 'enqueue') {
      if (!queue.enqueue(Number(value))) {
        console.log('NIE');
      }
    } else if (command === 'dequeue') {
      console.log(queue.dequeue() ?? 'BRAK');
    } else if (command === 'front') {
      console.log(queue.front() ?? 'BRAK');
    } else {
      console.log(queue.size);
    }
  }
}

main();
