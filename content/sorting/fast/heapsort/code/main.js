// Sortowanie przez kopcowanie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
'use strict';

const fs = require('node:fs');

function heapSort(values) {
  const count = values.length;
  // Idziemy od dołu, więc poddrzewa dzieci są już kopcami.
  for (let parent = Math.floor(count / 2) - 1; parent >= 0; parent--) {
    siftDown(values, parent, count);
  }
  // Maksimum trafia tuż za kopiec, na swoje ostateczne miejsce.
  for (let size = count - 1; size > 0; size--) {
    [values[0], values[size]] = [values[size], values[0]];
    siftDown(values, 0, size);
  }
}

// Przesiewa w dół w kopcu złożonym z pierwszych size elementów.
function siftDown(values, parent, size) {
  while (2 * parent + 1 < size) {
    let child = 2 * parent + 1;
    // Tylko większe dziecko może zostać rodzicem drugiego.
    if (child + 1 < size && values[child + 1] > values[child]) {
      child++;
    }
    if (values[parent] >= values[child]) {
      break;
    }
    [values[parent], values[child]] = [values[child], values[parent]];
    parent = child;
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const count = Number(tokens[0]);
  const values = tokens.slice(1, count + 1).map(Number);
  heapSort(values);
  console.log(values.join(' '));
}

main();
