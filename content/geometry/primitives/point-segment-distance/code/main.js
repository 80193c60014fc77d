// Odległość punktu od odcinka i od prostej.
// Wejście: q, a potem q trójek punktów A, B, P (całkowite pary x y).
// Wyjście: odległość P od odcinka AB i od prostej AB (BRAK, gdy A = B).
'use strict';

const fs = require('node:fs');

function computeCrossProduct(a, b, p) {
  return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
}

function computeDotProduct(a, b, p) {
  return (b.x - a.x) * (p.x - a.x) + (b.y - a.y) * (p.y - a.y);
}

function getDistance(a, b) {
  return Math.hypot(b.x - a.x, b.y - a.y);
}

// Dzieli pole równoległoboku przez podstawę. Wymaga różnych a i b.
function getLineDistance(a, b, p) {
  return Math.abs(computeCrossProduct(a, b, p)) / getDistance(a, b);
}

function getSegmentDistance(a, b, p) {
  const dotProduct = computeDotProduct(a, b, p);
  const squaredLength = computeDotProduct(a, b, b);
  // Rzut wypada w a lub przed nim. Tu trafia też odcinek o długości zero.
  if (dotProduct <= 0) {
    return getDistance(p, a);
  }
  if (dotProduct >= squaredLength) {
    return getDistance(p, b);
  }
  return getLineDistance(a, b, p);
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readNumber = () => Number(tokens.next().value);
  const readPoint = () => ({x: readNumber(), y: readNumber()});
  const queryCount = readNumber();
  for (let i = 0; i < queryCount; i++) {
    const [a, b, p] = Array.from({length: 3}, readPoint);
    const hasLine = a.x !== b.x || a.y !== b.y;
    const lineText = hasLine ? getLineDistance(a, b, p).toFixed(4) : 'BRAK';
    console.log(getSegmentDistance(a, b, p).toFixed(4), lineText);
  }
}

main();
