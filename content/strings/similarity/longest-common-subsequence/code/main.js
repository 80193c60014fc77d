// Najdłuższy wspólny podciąg dwóch napisów (przerwy są dozwolone).
// Wejście: dwa wiersze, a i b.
// Wyjście: długość podciągu, a pod nią sam podciąg.
'use strict';

const fs = require('node:fs');

function findLcs(a, b) {
  const n = a.length;
  const m = b.length;
  // lengths[i][j] to wynik dla prefiksów o długościach i oraz j.
  const lengths = Array.from({length: n + 1}, () => new Int32Array(m + 1));
  for (let i = 1; i <= n; i++) {
    for (let j = 1; j <= m; j++) {
      lengths[i][j] =
        a[i - 1] === b[j - 1]
          ? lengths[i - 1][j - 1] + 1
          : Math.max(lengths[i - 1][j], lengths[i][j - 1]);
    }
  }

  // Wracając od ostatniego pola, poznajemy znaki podciągu od końca.
  const characters = [];
  let i = n;
  let j = m;
  while (i > 0 && j > 0) {
    if (a[i - 1] === b[j - 1]) {
      characters.push(a[i - 1]);
      i--;
      j--;
    } else if (lengths[i - 1][j] >= lengths[i][j - 1]) {
      i--;
    } else {
      j--;
    }
  }
  return characters.reverse().join('');
}

function main() {
  const [a, b = ''] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const subsequence = findLcs(a, b);
  console.log(`${subsequence.length}\n${subsequence}`);
}

main();
