// Sortowanie bitoniczne: porządkuje liczby całkowite niemalejąco.
// Wejście: n (niekoniecznie potęga dwójki), a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
'use strict';

const fs = require('node:fs');

function bitonicSort(values) {
  // Na początku fazy obie połowy każdego bloku są posortowane.
  for (let blockSize = 2; blockSize / 2 < values.length; blockSize *= 2) {
    // Maska z samych jedynek łączy elementy bloku lustrzanie.
    applyLayer(values, blockSize - 1);
    for (let distance = blockSize / 4; distance >= 1; distance /= 2) {
      applyLayer(values, distance);
    }
  }
}

// Pary są rozłączne, więc można by je porównywać równolegle.
function applyLayer(values, mask) {
  for (let i = 0; i < values.length; i++) {
    const j = i ^ mask;
    // Za końcem tablicy stoją umowne nieskończoności: pomijamy je.
    if (i < j && j < values.length && values[i] > values[j]) {
      [values[i], values[j]] = [values[j], values[i]];
    }
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const count = Number(tokens[0]);
  const values = tokens.slice(1, count + 1).map(Number);
  bitonicSort(values);
  console.log(values.join(' '));
}

main();
