// Stos w tablicy, która po zapełnieniu podwaja długość.
// Wejście: q, a potem q poleceń: push x, pop, top lub size.
// Wyjście: odpowiedzi na pop, top i size; BRAK, gdy nie ma szczytu.
'use strict';

const fs = require('node:fs');

const INITIAL_CAPACITY = 4;

class Stack {
  #items = new Array(INITIAL_CAPACITY);
  #size = 0; // Zarazem indeks pierwszej wolnej komórki.

  get size() {
    return this.#size;
  }

  push(value) {
    if (this.#size === this.#items.length) {
      this.#items.length *= 2;
    }
    this.#items[this.#size] = value;
    this.#size++;
  }

  top() {
    return this.#size > 0 ? this.#items[this.#size - 1] : undefined;
  }

  pop() {
    if (this.#size === 0) {
      return undefined;
    }
    this.#size--;
    const value = this.#items[this.#size];
    // Pozostawiona referencja nie pozwoliłaby zwolnić obiektu.
    this.#items[this.#size] = undefined;
    return value;
  }
}

function main() {
  const [commandCount, ...lines] = fs.readFileSync(0, 'utf8').split('\n');
  const stack = new Stack();
  for (const line of lines.slice(0, Number(commandCount))) {
    const [command, value] = line.trim().split(/\s+/);
    if (command === 'push') {
      stack.push(Number(value));
    } else if (command === 'pop') {
      console.log(stack.pop() ?? 'BRAK');
    } else if (command === 'top') {
      console.log(stack.top() ?? 'BRAK');
    } else {
      console.log(stack.size);
    }
  }
}

main();
