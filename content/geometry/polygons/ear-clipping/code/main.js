// Obcinanie uszu: dzieli wielokąt prosty na trójkąty.
// Wejście: n, a potem n kolejnych wierzchołków x y.
// Wyjście: n - 2 trójek numerów wierzchołków albo BRAK, gdy zabraknie uszu.
'use strict';

const fs = require('node:fs');

// Zwraca pustą tablicę, gdy zabraknie uszu.
function clipEars(polygon) {
  const remaining = [...polygon.keys()];
  if (isClockwise(polygon)) {
    remaining.reverse();
  }
  // Flaga ears[i] dotyczy wierzchołka remaining[i].
  const ears = remaining.map((_, i) => isEar(polygon, remaining, i));
  const triangles = [];
  while (remaining.length >= 3) {
    const i = ears.indexOf(true);
    if (i === -1) {
      return [];
    }
    triangles.push(getTriangle(remaining, i));
    remaining.splice(i, 1);
    ears.splice(i, 1);
    // Wynik testu mógł się zmienić tylko u sąsiadów obciętego ucha.
    const count = remaining.length;
    for (const neighbor of [(i + count - 1) % count, i % count]) {
      ears[neighbor] = isEar(polygon, remaining, neighbor);
    }
  }
  return triangles;
}

function isEar(polygon, remaining, i) {
  const triangle = getTriangle(remaining, i);
  const [a, b, c] = triangle.map(v => polygon[v]);
  if (computeCross(a, b, c) <= 0) {
    return false;
  }
  const others = remaining.filter(v => !triangle.includes(v));
  return !others.some(v => isInTriangle(a, b, c, polygon[v]));
}

function getTriangle(remaining, i) {
  const next = remaining[(i + 1) % remaining.length];
  return [remaining.at(i - 1), remaining[i], next];
}

function isInTriangle(a, b, c, p) {
  // Brzeg też się liczy: cięcie nie może przejść przez wierzchołek.
  return (
    computeCross(a, b, p) >= 0 &&
    computeCross(b, c, p) >= 0 &&
    computeCross(c, a, p) >= 0
  );
}

function isClockwise(polygon) {
  let doubledArea = 0;
  for (let i = 2; i < polygon.length; i++) {
    doubledArea += computeCross(polygon[0], polygon[i - 1], polygon[i]);
  }
  return doubledArea < 0;
}

function computeCross(a, b, p) {
  return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, ...numbers] = tokens.map(Number);
  const polygon = Array.from({length: n}, (_, i) => ({
    x: numbers[2 * i],
    y: numbers[2 * i + 1],
  }));
  const lines = clipEars(polygon).map(triangle => triangle.join(' '));
  console.log(lines.length === 0 ? 'BRAK' : lines.join('\n'));
}

main();
