// Algorytm żółwia i zająca: cykl w ciągu x, f(x), f(f(x)), ...
// Wejście: pierwszy wyraz oraz c i m ze wzoru f(x) = (x * x + c) mod m.
// Wyjście: długość ogona i długość cyklu.
'use strict';

const fs = require('node:fs');

function findCycle(f, start) {
  let tortoise = f(start);
  let hare = f(f(start));
  while (tortoise !== hare) {
    tortoise = f(tortoise);
    hare = f(f(hare));
  }

  // Zając wyprzedza start o pełne okrążenia, więc w równym tempie
  // obaj dotrą do początku cyklu jednocześnie.
  tortoise = start;
  let tailLength = 0;
  while (tortoise !== hare) {
    tortoise = f(tortoise);
    hare = f(hare);
    tailLength++;
  }

  // Żółw stoi, a zając mierzy jedno okrążenie.
  hare = f(tortoise);
  let cycleLength = 1;
  while (tortoise !== hare) {
    hare = f(hare);
    cycleLength++;
  }
  return {tailLength, cycleLength};
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  // Kwadrat może przekroczyć 2^53, dlatego liczymy na typie BigInt.
  const [start, increment, modulus] = tokens.map(BigInt);
  const f = x => (x * x + increment) % modulus;
  const {tailLength, cycleLength} = findCycle(f, start);
  console.log(`${tailLength} ${cycleLength}`);
}

main();
