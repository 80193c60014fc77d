// Wyszukiwanie liniowe: zwykłe i z wartownikiem.
// Wejście: n, potem n liczb i klucz.
// Wyjście: dla każdej wersji pierwszy indeks klucza albo -1.
'use strict';

const fs = require('node:fs');

function linearSearch(values, key) {
  for (let i = 0; i < values.length; i++) {
    if (values[i] === key) {
      return i;
    }
  }
  return -1;
}

// Na czas szukania wydłuża tablicę o wartownika.
function sentinelSearch(values, key) {
  values.push(key);
  let i = 0;
  // Pętla zatrzyma się najpóźniej na wartowniku.
  while (values[i] !== key) {
    i++;
  }
  values.pop();
  return i < values.length ? i : -1;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [count, ...numbers] = tokens.map(Number);
  const values = numbers.slice(0, count);
  const key = numbers[count];
  console.log(linearSearch(values, key));
  console.log(sentinelSearch(values, key));
}

main();
