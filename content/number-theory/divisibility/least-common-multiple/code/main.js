// Najmniejsza wspólna wielokrotność: oblicza NWW za pomocą NWD.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: NWW wszystkich liczb.
'use strict';

const fs = require('node:fs');

function computeGcd(a, b) {
  while (b !== 0n) {
    [a, b] = [b, a % b];
  }
  return a < 0n ? -a : a;
}

// Liczymy w typie BigInt, bo NWW nawet małych liczb może przekroczyć 2^53.
function computeLcm(a, b) {
  if (a === 0n || b === 0n) {
    return 0n;
  }
  const multiple = (a / computeGcd(a, b)) * b;
  return multiple < 0n ? -multiple : multiple;
}

function computeLcmOfAll(values) {
  return values.reduce(computeLcm, 1n);
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const count = Number(tokens[0]);
  const values = tokens.slice(1, count + 1).map(BigInt);
  console.log(String(computeLcmOfAll(values)));
}

main();
