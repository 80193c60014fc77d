// Pole trójkąta: z boków wzorem Herona, z wierzchołków wyznacznikiem.
// Wejście: n i m, potem n trójek boków oraz m trójek punktów (pary x y).
// Wyjście: dla każdej trójki pole albo BRAK, gdy nie tworzy ona trójkąta.
'use strict';

const fs = require('node:fs');

function isTriangle(a, b, c) {
  // Z tych trzech nierówności wynika też, że boki są dodatnie.
  return a + b > c && a + c > b && b + c > a;
}

// Wzór Herona. Boki muszą spełniać warunek trójkąta.
function computeAreaFromSides(a, b, c) {
  const p = (a + b + c) / 2;
  return Math.sqrt(p * (p - a) * (p - b) * (p - c));
}

// Dla punktów współliniowych zwraca dokładnie zero.
function computeAreaFromVertices(a, b, c) {
  const crossProduct = (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
  return Math.abs(crossProduct) / 2;
}

function printArea(area) {
  console.log(area > 0 ? area.toFixed(4) : 'BRAK');
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readNumber = () => Number(tokens.next().value);
  const readPoint = () => ({x: readNumber(), y: readNumber()});
  const sideQueryCount = readNumber();
  const vertexQueryCount = readNumber();
  for (let i = 0; i < sideQueryCount; i++) {
    const sides = Array.from({length: 3}, readNumber);
    printArea(isTriangle(...sides) ? computeAreaFromSides(...sides) : 0);
  }
  for (let i = 0; i < vertexQueryCount; i++) {
    const vertices = Array.from({length: 3}, readPoint);
    printArea(computeAreaFromVertices(...vertices));
  }
}

main();
