// Wzory Gaussa i Picka: pole wielokąta prostego i jego punkty kratowe.
// Wejście: n, a potem n kolejnych wierzchołków x y.
// Wyjście: pole, a pod nim liczby punktów kratowych brzegu i wnętrza.
'use strict';

const fs = require('node:fs');

// Zwraca podwojone pole, ujemne przy obiegu zgodnym z zegarem.
// Współrzędne są typu BigInt, bo suma częściowa może przekroczyć 2^53.
function computeShoelaceSum(polygon) {
  let sum = 0n;
  for (const [a, b] of listEdges(polygon)) {
    sum += a.x * b.y - b.x * a.y;
  }
  return sum;
}

function countBoundaryPoints(polygon) {
  let count = 0n;
  for (const [a, b] of listEdges(polygon)) {
    // NWD liczy punkty boku bez końca, który należy do następnego boku.
    count += computeGcd(b.x - a.x, b.y - a.y);
  }
  return count;
}

function countInteriorPoints(doubledArea, boundaryCount) {
  // Wzór Picka pomnożony przez 2 to 2S = 2W + B - 2.
  return (doubledArea - boundaryCount + 2n) / 2n;
}

function listEdges(polygon) {
  return polygon.map((a, i) => [a, polygon[(i + 1) % polygon.length]]);
}

function computeGcd(a, b) {
  return b === 0n ? getAbsoluteValue(a) : computeGcd(b, a % b);
}

function getAbsoluteValue(value) {
  return value < 0n ? -value : value;
}

function main() {
  const [n, ...tokens] = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const polygon = Array.from({length: Number(n)}, (_, i) => ({
    x: BigInt(tokens[2 * i]),
    y: BigInt(tokens[2 * i + 1]),
  }));

  const doubledArea = getAbsoluteValue(computeShoelaceSum(polygon));
  const boundaryCount = countBoundaryPoints(polygon);
  const interiorCount = countInteriorPoints(doubledArea, boundaryCount);

  console.log((Number(doubledArea) / 2).toFixed(1));
  console.log(`${boundaryCount} ${interiorCount}`);
}

main();
