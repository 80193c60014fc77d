// Sortowanie szybkie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
'use strict';

const fs = require('node:fs');

const SEED = 1;

function quicksort(values, seed) {
  // Tasowanie burzy układy danych, które dawałyby nierówne podziały.
  shuffleValues(values, seed);
  sortRange(values, 0, values.length - 1);
}

// Sortuje fragment od left do right włącznie.
function sortRange(values, left, right) {
  // Krótszą część sortuje rekurencja, a dłuższą pętla:
  // dzięki temu stos ma głębokość O(log n).
  while (left < right) {
    const split = partition(values, left, right);
    if (split - left < right - split) {
      sortRange(values, left, split);
      left = split + 1;
    } else {
      sortRange(values, split + 1, right);
      right = split;
    }
  }
}

// Podział Hoare'a. Zwraca indeks, na którym kończy się lewa część.
function partition(values, left, right) {
  // Środek zaokrąglony w dół gwarantuje dwie niepuste części.
  const pivot = values[Math.floor((left + right) / 2)];
  let i = left;
  let j = right;
  for (;;) {
    // Oba indeksy stają też na elementach równych osiowemu,
    // więc powtórzenia rozkładają się na obie części.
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

// Tasowanie Fishera-Yatesa z generatorem Lehmera; 0 < seed < 2^31 - 1.
function shuffleValues(values, seed) {
  let state = seed;
  for (let i = values.length - 1; i > 0; i--) {
    state = (state * 48271) % 2147483647;
    const j = state % (i + 1);
    [values[i], values[j]] = [values[j], values[i]];
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const count = Number(tokens[0]);
  const values = tokens.slice(1, count + 1).map(Number);
  quicksort(values, SEED);
  console.log(values.join(' '));
}

main();
