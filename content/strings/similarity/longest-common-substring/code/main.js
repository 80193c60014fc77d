// Najdłuższe wspólne podsłowo, czyli spójny fragment obu napisów.
// Wejście: dwa wiersze, a i b.
// Wyjście: długość podsłowa, a pod nią samo podsłowo.
'use strict';

const fs = require('node:fs');

function findLongestCommonSubstring(a, b) {
  // Pole j: długość wspólnego sufiksu prefiksów o długościach i oraz j.
  const suffixLengths = new Int32Array(b.length + 1);
  let bestLength = 0;
  let bestEnd = 0;
  for (let i = 1; i <= a.length; i++) {
    // Malejąco, bo pole j - 1 musi pochodzić z poprzedniego wiersza.
    for (let j = b.length; j > 0; j--) {
      suffixLengths[j] = a[i - 1] === b[j - 1] ? suffixLengths[j - 1] + 1 : 0;
      if (suffixLengths[j] > bestLength) {
        bestLength = suffixLengths[j];
        bestEnd = i;
      }
    }
  }
  return a.slice(bestEnd - bestLength, bestEnd);
}

function main() {
  const [a, b = ''] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const substring = findLongestCommonSubstring(a, b);
  console.log(`${substring.length}\n${substring}`);
}

main();
