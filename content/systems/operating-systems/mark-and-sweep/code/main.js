// Sterta z odśmiecaniem metodą „oznacz i zamieć”.
// Wejście: c, r, q, a potem q poleceń: new, root i b, field a i b lub gc.
// Wyjście: dla new adres obiektu albo -1, dla gc liczba zwolnionych obiektów.
'use strict';

const fs = require('node:fs');

const NULL_ADDRESS = -1;

function createCell() {
  return {fields: [NULL_ADDRESS, NULL_ADDRESS], marked: false};
}

class MarkSweepHeap {
  #cells;
  #roots;
  #freeList;

  constructor(capacity, rootCount) {
    this.#cells = Array.from({length: capacity}, createCell);
    this.#roots = new Array(rootCount).fill(NULL_ADDRESS);
    this.#sweepCells();
  }

  setRoot(index, target) {
    this.#roots[index] = target;
  }

  setField(address, index, target) {
    this.#cells[address].fields[index] = target;
  }

  // Zwraca NULL_ADDRESS, gdy całą stertę zajmują żywe obiekty.
  allocateObject() {
    if (this.#freeList.length === 0 && this.collectGarbage() === 0) {
      return NULL_ADDRESS;
    }
    const address = this.#freeList.pop();
    this.#cells[address] = createCell();
    return address;
  }

  // Zwraca liczbę zwolnionych obiektów.
  collectGarbage() {
    const freeBefore = this.#freeList.length;
    this.#markReachable();
    this.#sweepCells();
    return this.#freeList.length - freeBefore;
  }

  #markReachable() {
    const stack = [];
    this.#markTargets(this.#roots, stack);
    while (stack.length > 0) {
      this.#markTargets(stack.pop().fields, stack);
    }
  }

  #markTargets(targets, stack) {
    for (const address of targets) {
      // Bit sprawia, że nawet obiekt z cyklu trafia na stos tylko raz.
      if (address !== NULL_ADDRESS && !this.#cells[address].marked) {
        this.#cells[address].marked = true;
        stack.push(this.#cells[address]);
      }
    }
  }

  #sweepCells() {
    // Przydzielamy z końca listy, więc tam ma leżeć najmniejszy adres.
    this.#freeList = [];
    for (let address = this.#cells.length - 1; address >= 0; address--) {
      if (!this.#cells[address].marked) {
        this.#freeList.push(address);
      }
      this.#cells[address].marked = false;
    }
  }
}

function main() {
  const lines = fs.readFileSync(0, 'utf8').trim().split('\n');
  const [header, ...commands] = lines.map(line => line.trim().split(/\s+/));
  const [capacity, rootCount] = header.map(Number);
  const heap = new MarkSweepHeap(capacity, rootCount);
  const answers = [];
  for (const [command, ...operands] of commands) {
    if (command === 'new') {
      answers.push(heap.allocateObject());
    } else if (command === 'root') {
      heap.setRoot(...operands.map(Number));
    } else if (command === 'field') {
      heap.setField(...operands.map(Number));
    } else {
      answers.push(heap.collectGarbage());
    }
  }
  console.log(answers.join('\n'));
}

main();
