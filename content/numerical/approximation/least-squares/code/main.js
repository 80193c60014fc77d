// Metoda najmniejszych kwadratów: dopasowuje do punktów prostą y = ax + b.
// Wejście: n, a potem n par x y.
// Wyjście: a i b, niżej suma kwadratów reszt; BRAK, gdy x się nie zmienia.
'use strict';

const fs = require('node:fs');

function fitLeastSquares(points) {
  // Porównujemy same x: zaokrąglona średnia może dać niezerowy mianownik.
  if (points.every(({x}) => x === points[0].x)) {
    return null;
  }
  const meanX = sumTerms(points, ({x}) => x) / points.length;
  const meanY = sumTerms(points, ({y}) => y) / points.length;
  const sumXx = sumTerms(points, ({x}) => (x - meanX) ** 2);
  const sumXy = sumTerms(points, ({x, y}) => (x - meanX) * (y - meanY));
  const slope = sumXy / sumXx;
  // Najlepsza prosta przechodzi przez środek ciężkości.
  return {slope, intercept: meanY - slope * meanX, meanX, meanY};
}

// Odchylenia od średnich, bo przy dużych x wyrazy ax i b prawie się znoszą.
function computeSquaredError(points, {slope, meanX, meanY}) {
  return sumTerms(points, ({x, y}) => (y - meanY - slope * (x - meanX)) ** 2);
}

function sumTerms(points, getTerm) {
  return points.reduce((sum, point) => sum + getTerm(point), 0);
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, ...numbers] = tokens.map(Number);
  const points = Array.from({length: n}, (_, i) => ({
    x: numbers[2 * i],
    y: numbers[2 * i + 1],
  }));
  const line = fitLeastSquares(points);
  if (line === null) {
    console.log('BRAK');
  } else {
    console.log(line.slope.toFixed(6), line.intercept.toFixed(6));
    console.log(computeSquaredError(points, line).toFixed(6));
  }
}

main();
