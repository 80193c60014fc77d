// Algorytm Grahama: otoczka wypukła z punktów posortowanych według kąta.
// Wejście: n (co najmniej 1), a potem n punktów x y.
// Wyjście: liczba wierzchołków i one same, przeciwnie do wskazówek zegara.
'use strict';

const fs = require('node:fs');

// Wynik dodatni oznacza skręt w lewo, a zero punkty współliniowe.
function computeTurn(a, b, c) {
  return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
}

function computeSquaredDistance(a, b) {
  return (b.x - a.x) ** 2 + (b.y - a.y) ** 2;
}

function chooseLower(a, b) {
  return a.y < b.y || (a.y === b.y && a.x < b.x) ? a : b;
}

function compareAngles(pivot, a, b) {
  const turn = computeTurn(pivot, a, b);
  if (turn !== 0) {
    return -turn;
  }
  // Bliższy punkt musi być pierwszy, żeby dalszy zdjął go ze stosu.
  return computeSquaredDistance(pivot, a) - computeSquaredDistance(pivot, b);
}

function grahamScan(points) {
  const pivot = points.reduce(chooseLower);
  const others = points
    .filter(({x, y}) => x !== pivot.x || y !== pivot.y)
    .sort((a, b) => compareAngles(pivot, a, b));

  // Stos zawiera otoczkę punktów rozpatrzonych do tej pory.
  const hull = [pivot];
  for (const point of others) {
    while (
      hull.length >= 2 &&
      computeTurn(hull.at(-2), hull.at(-1), point) <= 0
    ) {
      hull.pop();
    }
    hull.push(point);
  }
  return hull;
}

function main() {
  const numbers = fs.readFileSync(0, 'utf8').trim().split(/\s+/).map(Number);
  const points = Array.from({length: numbers[0]}, (_, i) => ({
    x: numbers[2 * i + 1],
    y: numbers[2 * i + 2],
  }));
  const hull = grahamScan(points);
  console.log(hull.length);
  console.log(hull.map(({x, y}) => `${x} ${y}`).join('\n'));
}

main();
