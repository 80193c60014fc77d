// Para najdalszych punktów: obraca suwmiarkę wokół otoczki wypukłej.
// Wejście: n (co najmniej 2), a potem n punktów x y.
// Wyjście: kwadrat największej odległości, a pod nim oba punkty.
'use strict';

const fs = require('node:fs');

// Podwojone pole trójkąta, dodatnie przy skręcie w lewo.
function computeTurn(a, b, c) {
  return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
}

// Brzeg otoczki bez ostatniego punktu, który zaczyna drugi brzeg.
function buildChain(points) {
  const chain = [];
  for (const point of points) {
    while (
      chain.length >= 2 &&
      computeTurn(chain.at(-2), chain.at(-1), point) <= 0
    ) {
      chain.pop();
    }
    chain.push(point);
  }
  return chain.slice(0, -1);
}

function buildHull(points) {
  const sorted = points.toSorted((a, b) => a.x - b.x || a.y - b.y);
  return [...buildChain(sorted), ...buildChain(sorted.toReversed())];
}

function findFarthestPair(points) {
  const hull = buildHull(points);
  const h = hull.length;
  let best = {squaredDistance: 0, first: hull[0], second: hull[0]};
  let j = 1;
  for (const [i, a] of hull.entries()) {
    const b = hull[(i + 1) % h];
    // Wierzchołek najdalszy od boku przesuwa się tylko do przodu.
    while (computeTurn(a, b, hull[(j + 1) % h]) > computeTurn(a, b, hull[j])) {
      j = (j + 1) % h;
    }
    const c = hull[j];
    const squaredDistance = (c.x - a.x) ** 2 + (c.y - a.y) ** 2;
    if (squaredDistance > best.squaredDistance) {
      best = {squaredDistance, first: a, second: c};
    }
  }
  return best;
}

function main() {
  const numbers = fs.readFileSync(0, 'utf8').trim().split(/\s+/).map(Number);
  const points = Array.from({length: numbers[0]}, (_, i) => ({
    x: numbers[2 * i + 1],
    y: numbers[2 * i + 2],
  }));
  const {squaredDistance, first, second} = findFarthestPair(points);
  console.log(squaredDistance);
  console.log(`${first.x} ${first.y}\n${second.x} ${second.y}`);
}

main();
