// Generowanie permutacji: wypisuje je w porządku leksykograficznym.
// Wejście: n, a potem n liczb, które mogą się powtarzać.
// Wyjście: różne permutacje, po jednej w wierszu, a na końcu ich liczba.
'use strict';

const fs = require('node:fs');

// Zamienia permutację na następną. Dla ostatniej zwraca fałsz.
function advancePermutation(values) {
  // Nierosnącej końcówki nie da się już zwiększyć.
  let i = values.length - 2;
  while (i >= 0 && values[i] >= values[i + 1]) {
    i--;
  }
  if (i < 0) {
    return false;
  }
  const j = values.findLastIndex(value => value > values[i]);
  [values[i], values[j]] = [values[j], values[i]];
  // Końcówka nadal jest nierosnąca, więc odwrócenie ją sortuje.
  let left = i + 1;
  let right = values.length - 1;
  while (left < right) {
    [values[left], values[right]] = [values[right], values[left]];
    left++;
    right--;
  }
  return true;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const n = Number(tokens[0]);
  const values = tokens.slice(1, 1 + n).map(Number);

  values.sort((a, b) => a - b);
  let permutationCount = 0;
  do {
    console.log(values.join(' '));
    permutationCount++;
  } while (advancePermutation(values));
  console.log(String(permutationCount));
}

main();
