// Metoda gąsienicy: najdłuższy fragment o sumie nie większej niż limit.
// Wejście: n i limit, a potem n liczb nieujemnych.
// Wyjście: długość tego fragmentu.
'use strict';

const fs = require('node:fs');

// Elementy i limit muszą być nieujemne.
function findLongestWindow(values, limit) {
  let bestLength = 0;
  let windowSum = 0;
  let left = 0;
  for (let right = 0; right < values.length; right++) {
    windowSum += values[right];
    // Pusty fragment ma sumę 0, więc left nie przekroczy right + 1.
    while (windowSum > limit) {
      windowSum -= values[left];
      left++;
    }
    bestLength = Math.max(bestLength, right - left + 1);
  }
  return bestLength;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [count, limit, ...numbers] = tokens.map(Number);
  console.log(findLongestWindow(numbers.slice(0, count), limit));
}

main();
