// Algorytm Jarvisa: buduje otoczkę wypukłą bok po boku.
// Wejście: n (co najmniej 1), a potem n punktów x y.
// Wyjście: liczba wierzchołków, a pod nią wierzchołki w kolejności owijania.
'use strict';

const fs = require('node:fs');

function chooseLower(p, q) {
  return p.y < q.y || (p.y === q.y && p.x < q.x) ? p : q;
}

function computeSquaredDistance(p, q) {
  return (q.x - p.x) ** 2 + (q.y - p.y) ** 2;
}

// Czy z punktu p widać r na prawo od q albo dokładnie za q?
function isBetterCandidate(p, q, r) {
  const turn = (q.x - p.x) * (r.y - p.y) - (q.y - p.y) * (r.x - p.x);
  if (turn !== 0) {
    return turn < 0;
  }
  return computeSquaredDistance(p, r) > computeSquaredDistance(p, q);
}

function findNextVertex(points, current) {
  // Tego kandydata pokona pierwszy punkt różny od current.
  let candidate = current;
  for (const point of points) {
    if (isBetterCandidate(current, candidate, point)) {
      candidate = point;
    }
  }
  return candidate;
}

function jarvisMarch(points) {
  // Remis rozstrzyga x, bo do punktu ze środka boku nigdy byśmy nie wrócili.
  const start = points.reduce(chooseLower);
  const hull = [];
  let current = start;
  do {
    hull.push(current);
    current = findNextVertex(points, current);
  } while (current.x !== start.x || current.y !== start.y);
  return hull;
}

function main() {
  const numbers = fs.readFileSync(0, 'utf8').trim().split(/\s+/).map(Number);
  const points = Array.from({length: numbers[0]}, (_, i) => ({
    x: numbers[2 * i + 1],
    y: numbers[2 * i + 2],
  }));
  const hull = jarvisMarch(points);
  console.log(hull.length);
  console.log(hull.map(({x, y}) => `${x} ${y}`).join('\n'));
}

main();
