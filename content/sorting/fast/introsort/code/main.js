// Sortowanie introspektywne: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
'use strict';

const fs = require('node:fs');

const INSERTION_THRESHOLD = 16;

function introsort(values) {
  if (values.length > 1) {
    const depthLimit = 2 * Math.floor(Math.log2(values.length));
    sortRange(values, 0, values.length - 1, depthLimit);
  }
}

// Sortuje fragment od left do right włącznie.
function sortRange(values, left, right, depthLimit) {
  if (right - left + 1 <= INSERTION_THRESHOLD) {
    insertionSort(values, left, right);
  } else if (depthLimit === 0) {
    // Dalsze podziały groziłyby czasem kwadratowym.
    heapSort(values, left, right);
  } else {
    const split = partitionRange(values, left, right);
    sortRange(values, left, split, depthLimit - 1);
    sortRange(values, split + 1, right, depthLimit - 1);
  }
}

// Podział Hoare'a. Zwraca ostatni indeks lewej części.
function partitionRange(values, left, right) {
  const middle = Math.floor((left + right) / 2);
  // Po tych trzech krokach mediana z trzech leży pośrodku.
  orderPair(values, left, middle);
  orderPair(values, middle, right);
  orderPair(values, left, middle);
  const pivot = values[middle];
  let i = left;
  let j = right;
  for (;;) {
    while (values[i] < pivot) {
      i++;
    }
    while (values[j] > pivot) {
      j--;
    }
    if (i >= j) {
      return j;
    }
    [values[i], values[j]] = [values[j], values[i]];
    i++;
    j--;
  }
}

function orderPair(values, i, j) {
  if (values[i] > values[j]) {
    [values[i], values[j]] = [values[j], values[i]];
  }
}

function heapSort(values, left, right) {
  const lastParent = left + Math.floor((right - left + 1) / 2) - 1;
  for (let parent = lastParent; parent >= left; parent--) {
    siftDown(values, parent, left, right);
  }
  for (let last = right; last > left; last--) {
    [values[left], values[last]] = [values[last], values[left]];
    siftDown(values, left, left, last - 1);
  }
}

function siftDown(values, parent, left, right) {
  for (;;) {
    // Korzeń kopca ma indeks left, więc od niego liczymy pozycje.
    let child = left + 2 * (parent - left) + 1;
    if (child < right && values[child + 1] > values[child]) {
      child++;
    }
    if (child > right || values[parent] >= values[child]) {
      return;
    }
    [values[parent], values[child]] = [values[child], values[parent]];
    parent = child;
  }
}

function insertionSort(values, left, right) {
  for (let i = left + 1; i <= right; i++) {
    const key = values[i];
    let j = i;
    while (j > left && values[j - 1] > key) {
      values[j] = values[j - 1];
      j--;
    }
    values[j] = key;
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const count = Number(tokens[0]);
  const values = tokens.slice(1, count + 1).map(Number);
  introsort(values);
  console.log(values.join(' '));
}

main();
