// Położenie punktu względem prostej: bada znak iloczynu wektorowego.
// Wejście: różne punkty A i B, liczba n, a potem n punktów (pary x y).
// Wyjście: dla każdego punktu LEWO, PRAWO albo NA PROSTEJ.
'use strict';

const fs = require('node:fs');

const Orientation = Object.freeze({
  LEFT: 'LEWO',
  RIGHT: 'PRAWO',
  COLLINEAR: 'NA PROSTEJ',
});

// Współrzędne są typu BigInt, bo iloczyny mogą przekroczyć 2^53.
function computeCrossProduct(a, b, p) {
  return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
}

// Podaje stronę, po której leży p, gdy patrzymy z a na b.
function getOrientation(a, b, p) {
  const crossProduct = computeCrossProduct(a, b, p);
  if (crossProduct > 0n) {
    return Orientation.LEFT;
  }
  if (crossProduct < 0n) {
    return Orientation.RIGHT;
  }
  return Orientation.COLLINEAR;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readInteger = () => BigInt(tokens.next().value);
  const readPoint = () => ({x: readInteger(), y: readInteger()});
  const a = readPoint();
  const b = readPoint();
  const pointCount = Number(readInteger());
  for (let i = 0; i < pointCount; i++) {
    console.log(getOrientation(a, b, readPoint()));
  }
}

main();
