// Algorytm de Casteljau: przybliża krzywą Béziera łamaną.
// Wejście: stopień n, liczba odcinków k, a potem n + 1 punktów (pary x y).
// Wyjście: k + 1 punktów krzywej dla t = 0, 1/k, ..., 1.
'use strict';

const fs = require('node:fs');

function interpolatePoints(a, b, t) {
  return {x: (1 - t) * a.x + t * b.x, y: (1 - t) * a.y + t * b.y};
}

function evaluateBezier(controlPoints, t) {
  const points = [...controlPoints];
  // Każda runda zastępuje pary sąsiadów punktami leżącymi między nimi.
  while (points.length > 1) {
    for (let i = 0; i + 1 < points.length; i++) {
      points[i] = interpolatePoints(points[i], points[i + 1], t);
    }
    points.pop();
  }
  return points[0];
}

function flattenBezier(controlPoints, segmentCount) {
  // Dzielenie, inaczej niż sumowanie kroków, daje na końcu dokładnie t = 1.
  return Array.from({length: segmentCount + 1}, (_, j) =>
    evaluateBezier(controlPoints, j / segmentCount),
  );
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [degree, segmentCount, ...coordinates] = tokens.map(Number);
  const controlPoints = Array.from({length: degree + 1}, (_, i) => ({
    x: coordinates[2 * i],
    y: coordinates[2 * i + 1],
  }));
  for (const {x, y} of flattenBezier(controlPoints, segmentCount)) {
    console.log(x.toFixed(4), y.toFixed(4));
  }
}

main();
