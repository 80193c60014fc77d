// Punkt w trójkącie: porównuje znaki trzech iloczynów wektorowych.
// Wejście: q, trzy wierzchołki x y, a potem q badanych punktów x y.
// Wyjście: dla każdego punktu TAK (wnętrze), BRZEG albo NIE.
'use strict';

const fs = require('node:fs');

const Location = {INSIDE: 'TAK', BOUNDARY: 'BRZEG', OUTSIDE: 'NIE'};

function locateInTriangle(a, b, c, p) {
  // Bez tego testu współliniowe wierzchołki miałyby za brzeg całą prostą.
  if (!isInRange(p.x, [a.x, b.x, c.x]) || !isInRange(p.y, [a.y, b.y, c.y])) {
    return Location.OUTSIDE;
  }
  const products = [
    computeCross(a, b, p),
    computeCross(b, c, p),
    computeCross(c, a, p),
  ];
  // Przeciwne znaki wykluczają punkt przy obu kierunkach obiegu.
  if (products.some(d => d > 0) && products.some(d => d < 0)) {
    return Location.OUTSIDE;
  }
  return products.includes(0) ? Location.BOUNDARY : Location.INSIDE;
}

// Wynik jest dodatni, gdy p leży na lewo od wektora z a do b.
// Dla współrzędnych do miliona nie przekracza 2^53, więc jest dokładny.
function computeCross(a, b, p) {
  return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
}

function isInRange(value, coordinates) {
  return Math.min(...coordinates) <= value && value <= Math.max(...coordinates);
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [q, ...numbers] = tokens.map(Number);
  const [a, b, c, ...queries] = Array.from({length: 3 + q}, (_, i) => ({
    x: numbers[2 * i],
    y: numbers[2 * i + 1],
  }));
  for (const p of queries) {
    console.log(locateInTriangle(a, b, c, p));
  }
}

main();
