// Kolejka dwustronna w buforze cyklicznym, który podwaja pojemność.
// Wejście: q, a potem q poleceń dodania, pobrania lub odczytu elementu.
// Wyjście: pobrane i odczytane wartości (lub BRAK), na końcu cała kolejka.
'use strict';

const fs = require('node:fs');

const INITIAL_CAPACITY = 4;

// Odczyt i pobrania zwracają undefined, gdy elementu nie ma.
class Deque {
  #items = new Array(INITIAL_CAPACITY);
  #head = 0;
  #size = 0;

  get size() {
    return this.#size;
  }

  get(index) {
    const exists = index >= 0 && index < this.#size;
    return exists ? this.#items[this.#getCellIndex(index)] : undefined;
  }

  getFront() {
    return this.get(0);
  }

  getBack() {
    return this.get(this.#size - 1);
  }

  pushBack(value) {
    this.#growIfFull();
    this.#items[this.#getCellIndex(this.#size)] = value;
    this.#size++;
  }

  pushFront(value) {
    this.#growIfFull();
    // Krok w lewo zapisany tak, żeby reszta nie wyszła ujemna.
    this.#head = this.#getCellIndex(this.#items.length - 1);
    this.#items[this.#head] = value;
    this.#size++;
  }

  popBack() {
    if (this.#size === 0) {
      return undefined;
    }
    const value = this.getBack();
    this.#size--;
    this.#items[this.#getCellIndex(this.#size)] = undefined;
    return value;
  }

  popFront() {
    if (this.#size === 0) {
      return undefined;
    }
    const value = this.getFront();
    this.#items[this.#head] = undefined;
    this.#head = this.#getCellIndex(1);
    this.#size--;
    return value;
  }

  toArray() {
    return Array.from({length: this.#size}, (_, i) => this.get(i));
  }

  #getCellIndex(index) {
    return (this.#head + index) % this.#items.length;
  }

  #growIfFull() {
    if (this.#size === this.#items.length) {
      // Kopiujemy według numerów, bo kolejka może być zawinięta.
      this.#items = Array.from({length: 2 * this.#size}, (_, i) => this.get(i));
      this.#head = 0;
    }
  }
}

function main() {
  const [commandCount, ...lines] = fs.readFileSync(0, 'utf8').split('\n');
  const deque = new Deque();
  for (const line of lines.slice(0, Number(commandCount))) {
    const [command, parameter] = line.trim().split(/\s+/);
    switch (command) {
      case 'push_front':
        deque.pushFront(Number(parameter));
        break;
      case 'push_back':
        deque.pushBack(Number(parameter));
        break;
      case 'pop_front':
        console.log(deque.popFront() ?? 'BRAK');
        break;
      case 'pop_back':
        console.log(deque.popBack() ?? 'BRAK');
        break;
      case 'front':
        console.log(deque.getFront() ?? 'BRAK');
        break;
      case 'back':
        console.log(deque.getBack() ?? 'BRAK');
        break;
      case 'get':
        console.log(deque.get(Number(parameter)) ?? 'BRAK');
        break;
    }
  }
  console.log(deque.toArray().join(' '));
}

main();
