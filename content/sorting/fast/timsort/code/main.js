// Timsort: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
'use strict';

const fs = require('node:fs');

const MIN_MERGE = 64;
const MIN_GALLOP = 7;

function timsort(values) {
  let minRun = values.length;
  while (minRun >= MIN_MERGE) {
    minRun = Math.ceil(minRun / 2);
  }
  const runs = [];
  let start = 0;
  while (start < values.length) {
    const run = buildRun(values, start, minRun);
    runs.push(run);
    start += run.length;
    balanceStack(values, runs);
  }
  while (runs.length > 1) {
    mergeRuns(values, runs, runs.length - 2);
  }
}

function buildRun(values, start, minRun) {
  let end = start + 1;
  if (end < values.length && values[end] < values[start]) {
    // Tylko serię ściśle malejącą da się odwrócić stabilnie.
    while (end < values.length && values[end] < values[end - 1]) {
      end++;
    }
    reverseRange(values, start, end);
  } else {
    while (end < values.length && values[end] >= values[end - 1]) {
      end++;
    }
  }
  // Zbyt krótką serię wydłużamy przez wstawianie binarne.
  for (; end < values.length && end - start < minRun; end++) {
    const key = values[end];
    const index = findBoundary(values, start, end, value => value <= key);
    values.copyWithin(index + 1, index, end);
    values[index] = key;
  }
  return {start, length: end - start};
}

function reverseRange(values, start, end) {
  for (let i = start, j = end - 1; i < j; i++, j--) {
    [values[i], values[j]] = [values[j], values[i]];
  }
}

function balanceStack(values, runs) {
  while (runs.length > 1) {
    const top = runs.length - 1;
    if (isTooShort(runs, top - 2) || isTooShort(runs, top - 3)) {
      // Środkową serię scalamy z krótszą sąsiadką.
      const isLeftShorter = runs[top - 2].length < runs[top].length;
      mergeRuns(values, runs, isLeftShorter ? top - 2 : top - 1);
    } else if (runs[top - 1].length <= runs[top].length) {
      mergeRuns(values, runs, top - 1);
    } else {
      break;
    }
  }
}

// Seria ma być dłuższa niż dwie następne razem.
function isTooShort(runs, i) {
  return i >= 0 && runs[i].length <= runs[i + 1].length + runs[i + 2].length;
}

function mergeRuns(values, runs, index) {
  const left = runs[index];
  const [right] = runs.splice(index + 1, 1);
  mergeRanges(values, left.start, right.start, right.start + right.length);
  left.length += right.length;
}

function mergeRanges(values, start, middle, end) {
  const buffer = values.slice(start, middle);
  let i = 0;
  let j = middle;
  let k = start;
  let leftWins = 0;
  let rightWins = 0;
  const precedesRight = value => value <= values[j];
  const precedesLeft = value => value < buffer[i];
  while (i < buffer.length && j < end) {
    if (buffer[i] <= values[j]) {
      leftWins++;
      rightWins = 0;
      let stop = i + 1;
      if (leftWins >= MIN_GALLOP) {
        stop = findBlockEnd(buffer, stop, buffer.length, precedesRight);
      }
      while (i < stop) {
        values[k++] = buffer[i++];
      }
    } else {
      rightWins++;
      leftWins = 0;
      let stop = j + 1;
      if (rightWins >= MIN_GALLOP) {
        stop = findBlockEnd(values, stop, end, precedesLeft);
      }
      while (j < stop) {
        values[k++] = values[j++];
      }
    }
  }
  while (i < buffer.length) {
    values[k++] = buffer[i++];
  }
}

// Galop: coraz dłuższe skoki zawężają zakres wyszukiwania binarnego.
function findBlockEnd(values, low, high, precedesKey) {
  for (let step = 1; step <= high - low; step *= 2) {
    const probe = low + step - 1;
    if (!precedesKey(values[probe])) {
      high = probe;
      break;
    }
    low = probe + 1;
  }
  return findBoundary(values, low, high, precedesKey);
}

// Zwraca indeks za ostatnim elementem spełniającym precedesKey.
function findBoundary(values, low, high, precedesKey) {
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (precedesKey(values[middle])) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const count = Number(tokens[0]);
  const values = tokens.slice(1, count + 1).map(Number);
  timsort(values);
  console.log(values.join(' '));
}

main();
