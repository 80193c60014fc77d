// Przecinanie się odcinków: znajduje punkt wspólny odcinków AB i CD.
// Wejście: q, a potem q czwórek punktów A, B, C, D (całkowite pary x y).
// Wyjście: dla każdej czwórki TAK i punkt wspólny albo NIE.
'use strict';

const fs = require('node:fs');

// Dla współrzędnych od -10^6 do 10^6 wynik w typie Number jest dokładny.
function computeCrossProduct(a, b, p) {
  return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
}

function haveOppositeSigns(first, second) {
  return Math.sign(first) * Math.sign(second) < 0;
}

function isBetween(a, b, value) {
  return Math.min(a, b) <= value && value <= Math.max(a, b);
}

function isOnSegment(a, b, p) {
  const isInBox = isBetween(a.x, b.x, p.x) && isBetween(a.y, b.y, p.y);
  return isInBox && computeCrossProduct(a, b, p) === 0;
}

// Zwraca punkt wspólny albo `undefined`.
function intersectSegments(a, b, c, d) {
  const detA = computeCrossProduct(c, d, a);
  const detB = computeCrossProduct(c, d, b);
  const detC = computeCrossProduct(a, b, c);
  const detD = computeCrossProduct(a, b, d);
  if (haveOppositeSigns(detA, detB) && haveOppositeSigns(detC, detD)) {
    // Wzdłuż AB wyznacznik zmienia się liniowo, a t to jego miejsce zerowe.
    const t = detA / (detA - detB);
    return {x: a.x + t * (b.x - a.x), y: a.y + t * (b.y - a.y)};
  }
  // Odcinki, które się nie krzyżują, mogą się jeszcze stykać lub nakładać.
  return [a, b, c, d].find(p => isOnSegment(a, b, p) && isOnSegment(c, d, p));
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readNumber = () => Number(tokens.next().value);
  const readPoint = () => ({x: readNumber(), y: readNumber()});
  const queryCount = readNumber();
  for (let i = 0; i < queryCount; i++) {
    const [a, b, c, d] = Array.from({length: 4}, readPoint);
    const point = intersectSegments(a, b, c, d);
    if (point) {
      console.log('TAK', point.x.toFixed(4), point.y.toFixed(4));
    } else {
      console.log('NIE');
    }
  }
}

main();
