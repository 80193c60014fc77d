// Punkt w wielokącie: liczy przecięcia brzegu z półprostą biegnącą w prawo.
// Wejście: n i q, n kolejnych wierzchołków x y, a potem q punktów x y.
// Wyjście: dla każdego punktu TAK (wnętrze), BRZEG albo NIE.
'use strict';

const fs = require('node:fs');

const Location = {INSIDE: 'TAK', BOUNDARY: 'BRZEG', OUTSIDE: 'NIE'};

function locateInPolygon(polygon, p) {
  let crossingCount = 0;
  for (const [i, v] of polygon.entries()) {
    const u = polygon.at(i - 1);
    // Dla współrzędnych do miliona iloczyn mieści się dokładnie w Number.
    const cross = (v.x - u.x) * (p.y - u.y) - (v.y - u.y) * (p.x - u.x);
    if (cross === 0 && isBetween(u, v, p)) {
      return Location.BOUNDARY;
    }
    // Wierzchołek na wysokości p traktujemy jak leżący pod półprostą.
    const isUpward = u.y <= p.y && p.y < v.y;
    const isDownward = v.y <= p.y && p.y < u.y;
    if ((isUpward && cross > 0) || (isDownward && cross < 0)) {
      crossingCount++;
    }
  }
  return crossingCount % 2 === 1 ? Location.INSIDE : Location.OUTSIDE;
}

function isBetween(u, v, p) {
  // Punkt prostej leży poza odcinkiem, gdy ma oba końce po jednej stronie.
  return (u.x - p.x) * (v.x - p.x) + (u.y - p.y) * (v.y - p.y) <= 0;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, q, ...numbers] = tokens.map(Number);
  const points = Array.from({length: n + q}, (_, i) => ({
    x: numbers[2 * i],
    y: numbers[2 * i + 1],
  }));
  const polygon = points.slice(0, n);
  for (const p of points.slice(n)) {
    console.log(locateInPolygon(polygon, p));
  }
}

main();
