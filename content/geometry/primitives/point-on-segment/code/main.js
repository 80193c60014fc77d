// Przynależność punktu do odcinka: dokładny test na liczbach całkowitych.
// Wejście: q, a potem q trójek punktów A, B, P (pary x y).
// Wyjście: dla każdej trójki TAK, jeśli P należy do odcinka AB, albo NIE.
'use strict';

const fs = require('node:fs');

// Współrzędne są typu BigInt, bo iloczyny mogą przekroczyć 2^53.
function computeCrossProduct(a, b, p) {
  return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
}

// Granice a i b mogą być podane w dowolnej kolejności.
function isBetween(a, b, value) {
  return (a <= value && value <= b) || (b <= value && value <= a);
}

function isOnSegment(a, b, p) {
  if (computeCrossProduct(a, b, p) !== 0n) {
    return false;
  }
  // Badamy obie współrzędne, bo odcinek może być pionowy albo poziomy.
  return isBetween(a.x, b.x, p.x) && isBetween(a.y, b.y, p.y);
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readInteger = () => BigInt(tokens.next().value);
  const readPoint = () => ({x: readInteger(), y: readInteger()});
  const queryCount = Number(readInteger());
  for (let i = 0; i < queryCount; i++) {
    const [a, b, p] = Array.from({length: 3}, readPoint);
    console.log(isOnSegment(a, b, p) ? 'TAK' : 'NIE');
  }
}

main();
