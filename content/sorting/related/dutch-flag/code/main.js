// Flaga holenderska: dzieli liczby na mniejsze od x, równe x i większe.
// Wejście: n i x, a potem n liczb.
// Wyjście: granice [l, r) liczb równych x, a pod nimi tablica po podziale.
'use strict';

const fs = require('node:fs');

function partitionDutchFlag(values, pivot) {
  // Mniejsze są przed left, równe w [left, i), a większe od right.
  let left = 0;
  let i = 0;
  let right = values.length;
  while (i < right) {
    if (values[i] < pivot) {
      [values[i], values[left]] = [values[left], values[i]];
      left++;
      i++;
    } else if (values[i] > pivot) {
      // Z prawej przychodzi element niezbadany, więc i nie rośnie.
      right--;
      [values[i], values[right]] = [values[right], values[i]];
    } else {
      i++;
    }
  }
  return {left, right};
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const count = Number(tokens[0]);
  const pivot = Number(tokens[1]);
  const values = tokens.slice(2, count + 2).map(Number);
  const {left, right} = partitionDutchFlag(values, pivot);
  console.log(`${left} ${right}`);
  console.log(values.join(' '));
}

main();
