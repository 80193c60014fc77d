// Tablica dynamiczna: podwaja pełny blok, a zajęty w ćwierci zmniejsza.
// Wejście: q, a potem q poleceń wstawienia, usunięcia, odczytu lub zmiany.
// Wyjście: wyniki poleceń (lub BRAK), rozmiar i pojemność, elementy.
'use strict';

const fs = require('node:fs');

class DynamicArray {
  // Ta tablica udaje blok pamięci: nigdy nie zmieniamy jej długości.
  #items = new Array(1);
  #size = 0;

  get size() {
    return this.#size;
  }

  get capacity() {
    return this.#items.length;
  }

  get(index) {
    this.#checkIndex(index, this.#size - 1);
    return this.#items[index];
  }

  set(index, value) {
    this.#checkIndex(index, this.#size - 1);
    this.#items[index] = value;
  }

  append(value) {
    this.insert(this.#size, value);
  }

  insert(index, value) {
    this.#checkIndex(index, this.#size);
    if (this.#size === this.capacity) {
      this.#resizeBlock(2 * this.capacity);
    }
    // Idziemy od końca, żeby nie nadpisać elementu przed przesunięciem.
    for (let j = this.#size; j > index; j--) {
      this.#items[j] = this.#items[j - 1];
    }
    this.#items[index] = value;
    this.#size++;
  }

  remove(index) {
    const value = this.get(index);
    for (let j = index; j < this.#size - 1; j++) {
      this.#items[j] = this.#items[j + 1];
    }
    this.#size--;
    // Referencja w wolnej komórce blokowałaby odśmiecanie.
    this.#items[this.#size] = undefined;
    if (this.capacity > 1 && 4 * this.#size <= this.capacity) {
      this.#resizeBlock(this.capacity / 2);
    }
    return value;
  }

  toArray() {
    return this.#items.slice(0, this.#size);
  }

  #checkIndex(index, maxIndex) {
    if (index < 0 || index > maxIndex) {
      throw new RangeError(`invalid index ${index}`);
    }
  }

  #resizeBlock(capacity) {
    const block = new Array(capacity);
    for (let i = 0; i < this.#size; i++) {
      block[i] = this.#items[i];
    }
    this.#items = block;
  }
}

function runCommand(array, line) {
  const [command, ...tokens] = line.trim().split(/\s+/);
  const parameters = tokens.map(Number);
  switch (command) {
    case 'append':
      array.append(...parameters);
      break;
    case 'insert':
      array.insert(...parameters);
      break;
    case 'set':
      array.set(...parameters);
      break;
    case 'remove':
      console.log(array.remove(...parameters));
      break;
    case 'get':
      console.log(array.get(...parameters));
      break;
  }
}

function main() {
  const [commandCount, ...lines] = fs.readFileSync(0, 'utf8').split('\n');
  const array = new DynamicArray();
  for (const line of lines.slice(0, Number(commandCount))) {
    try {
      runCommand(array, line);
    } catch (error) {
      if (!(error instanceof RangeError)) {
        throw error;
      }
      console.log('BRAK');
    }
  }
  console.log(`${array.size} ${array.capacity}`);
  console.log(array.toArray().join(' '));
}

main();
