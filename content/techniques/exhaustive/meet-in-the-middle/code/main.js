// Spotkanie w połowie drogi: największa suma podzbioru w granicach limitu.
// Wejście: n i nieujemny limit, a potem n liczb całkowitych.
// Wyjście: największa suma, a pod nią indeksy jej składników.
'use strict';

const fs = require('node:fs');

function meetInTheMiddle(values, limit) {
  const middle = Math.floor(values.length / 2);
  const left = listSubsetSums(values.slice(0, middle));
  const right = listSubsetSums(values.slice(middle));
  // Float64Array sortuje się liczbowo bez funkcji porównującej.
  const best = findBestPair(left.toSorted(), right.toSorted(), limit);
  // Operatory bitowe mają 32 bity, więc masek obu połów nie łączymy.
  const leftMask = left.indexOf(best.leftSum);
  const rightMask = right.indexOf(best.rightSum);
  return [...values.keys()].filter(i =>
    i < middle ? (leftMask >> i) & 1 : (rightMask >> (i - middle)) & 1,
  );
}

// Indeks każdej sumy jest maską bitową jej podzbioru.
function listSubsetSums(values) {
  const sums = new Float64Array(2 ** values.length);
  let count = 1;
  for (const value of values) {
    for (let mask = 0; mask < count; mask++) {
      sums[count + mask] = sums[mask] + value;
    }
    count *= 2;
  }
  return sums;
}

function findBestPair(left, right, limit) {
  let best = {leftSum: 0, rightSum: 0};
  let i = 0;
  let j = right.length - 1;
  // Para lepsza od rekordu ma lewy indeks >= i, a prawy <= j.
  while (i < left.length && j >= 0) {
    const total = left[i] + right[j];
    if (total > limit) {
      j--;
    } else {
      if (total > best.leftSum + best.rightSum) {
        best = {leftSum: left[i], rightSum: right[j]};
      }
      i++;
    }
  }
  return best;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [, limit, ...values] = tokens.map(Number);

  const indexes = meetInTheMiddle(values, limit);

  const total = indexes.reduce((sum, i) => sum + values[i], 0);
  console.log(`${total}\n${indexes.join(' ')}`);
}

main();
