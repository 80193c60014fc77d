// Para najbliższych punktów metodą dziel i zwyciężaj.
// Wejście: n (co najmniej 2), a potem n punktów x y.
// Wyjście: kwadrat najmniejszej odległości, a pod nim oba punkty.
'use strict';

const fs = require('node:fs');

function mergeByY(left, right, merged) {
  let i = 0;
  let j = 0;
  for (let k = 0; k < merged.length; k++) {
    const isLeftNext =
      j === right.length || (i < left.length && left[i].y <= right[j].y);
    merged[k] = isLeftNext ? left[i++] : right[j++];
  }
}

function scanStrip(strip, best) {
  for (const [i, first] of strip.entries()) {
    // Ta pętla zmierzy najwyżej siedem odległości.
    for (let j = i + 1; j < strip.length; j++) {
      const second = strip[j];
      const dy = second.y - first.y;
      if (dy ** 2 >= best.squaredDistance) {
        break;
      }
      const squaredDistance = (second.x - first.x) ** 2 + dy ** 2;
      if (squaredDistance < best.squaredDistance) {
        best = {squaredDistance, first, second};
      }
    }
  }
  return best;
}

function chooseCloser(a, b) {
  return a.squaredDistance <= b.squaredDistance ? a : b;
}

// Dostaje punkty ułożone według x, a zostawia ułożone według y.
function searchHalves(points) {
  if (points.length === 1) {
    return {squaredDistance: Infinity};
  }
  const middle = Math.floor(points.length / 2);
  const middleX = points[middle].x;
  const left = points.slice(0, middle);
  const right = points.slice(middle);
  const best = chooseCloser(searchHalves(left), searchHalves(right));

  mergeByY(left, right, points);
  const strip = points.filter(p => (p.x - middleX) ** 2 < best.squaredDistance);
  return scanStrip(strip, best);
}

function findClosestPair(points) {
  return searchHalves(points.toSorted((a, b) => a.x - b.x));
}

function main() {
  const numbers = fs.readFileSync(0, 'utf8').trim().split(/\s+/).map(Number);
  const points = Array.from({length: numbers[0]}, (_, i) => ({
    x: numbers[2 * i + 1],
    y: numbers[2 * i + 2],
  }));
  const {squaredDistance, first, second} = findClosestPair(points);
  console.log(squaredDistance);
  console.log(`${first.x} ${first.y}\n${second.x} ${second.y}`);
}

main();
