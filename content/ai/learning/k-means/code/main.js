// Algorytm k-średnich: dzieli punkty na k skupień wokół ich średnich.
// Wejście: n, d, k, potem n punktów i k środków początkowych, po d liczb.
// Wyjście: koszt, numery skupień kolejnych punktów i końcowe środki.
'use strict';

const fs = require('node:fs');

function computeSquaredDistance(a, b) {
  return a.reduce((sum, value, axis) => sum + (value - b[axis]) ** 2, 0);
}

// Przy remisie wybiera środek o mniejszym numerze.
function findNearestCenter(point, centers) {
  const distances = centers.map(center =>
    computeSquaredDistance(point, center),
  );
  return distances.indexOf(Math.min(...distances));
}

function computeMean(members) {
  return members[0].map((_, axis) => {
    const total = members.reduce((sum, point) => sum + point[axis], 0);
    return total / members.length;
  });
}

function moveCenters(points, assignment, centers) {
  return centers.map((center, j) => {
    const members = points.filter((_, i) => assignment[i] === j);
    // Puste skupienie nie ma średniej, więc jego środek zostaje.
    return members.length > 0 ? computeMean(members) : center;
  });
}

function runKMeans(points, initialCenters) {
  let centers = initialCenters;
  let assignment = [];
  for (;;) {
    const nearest = points.map(point => findNearestCenter(point, centers));
    if (nearest.every((cluster, i) => cluster === assignment[i])) {
      break;
    }
    assignment = nearest;
    centers = moveCenters(points, assignment, centers);
  }
  let cost = 0;
  for (const [i, point] of points.entries()) {
    cost += computeSquaredDistance(point, centers[assignment[i]]);
  }
  return {cost, assignment, centers};
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [count, dimension, k, ...numbers] = tokens.map(Number);
  const rows = Array.from({length: count + k}, (_, i) =>
    numbers.slice(i * dimension, (i + 1) * dimension),
  );

  const clustering = runKMeans(rows.slice(0, count), rows.slice(count));

  console.log(clustering.cost.toFixed(4));
  console.log(clustering.assignment.join(' '));
  for (const center of clustering.centers) {
    console.log(center.map(value => value.toFixed(4)).join(' '));
  }
}

main();
