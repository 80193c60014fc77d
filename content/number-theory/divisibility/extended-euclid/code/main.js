// Rozszerzony algorytm Euklidesa: znajduje d = NWD(a, b) = a * x + b * y.
// Wejście: liczba par, a potem pary liczb całkowitych a i b.
// Wyjście: d, x, y z wersji iteracyjnej, a pod nimi z rekurencyjnej.
'use strict';

const fs = require('node:fs');

// Dla ujemnych danych r może wyjść ujemne; znak zmieniamy w całym wierszu.
function normalizeSign(row) {
  return row.r < 0n ? {r: -row.r, x: -row.x, y: -row.y} : row;
}

// Argumenty i pola wyniku są typu BigInt.
function extendedEuclid(a, b) {
  // Każdy wiersz spełnia równość r = a * x + b * y.
  let u = {r: a, x: 1n, y: 0n};
  let v = {r: b, x: 0n, y: 1n};
  while (v.r !== 0n) {
    const q = u.r / v.r;
    const w = {r: u.r - q * v.r, x: u.x - q * v.x, y: u.y - q * v.y};
    [u, v] = [v, w];
  }
  return normalizeSign(u);
}

function extendedEuclidRecursive(a, b) {
  if (b === 0n) {
    return normalizeSign({r: a, x: 1n, y: 0n});
  }
  const {r, x, y} = extendedEuclidRecursive(b, a % b);
  // Do równości dla mniejszej pary wstawiamy a mod b = a - q * b.
  const q = a / b;
  return {r, x: y, y: x - q * y};
}

function printRow({r, x, y}) {
  console.log(`${r} ${x} ${y}`);
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const queryCount = Number(tokens[0]);
  for (let i = 0; i < queryCount; i++) {
    const a = BigInt(tokens[2 * i + 1]);
    const b = BigInt(tokens[2 * i + 2]);
    printRow(extendedEuclid(a, b));
    printRow(extendedEuclidRecursive(a, b));
  }
}

main();
