// Algorytm Douglasa-Peuckera: upraszcza łamaną z zadaną tolerancją.
// Wejście: n i tolerancja, a potem n kolejnych punktów x y.
// Wyjście: liczba zachowanych punktów, a pod nią ich indeksy.
'use strict';

const fs = require('node:fs');

// Współrzędne i tolerancja są typu BigInt, bo błędy przekraczają 2^53.
function douglasPeucker(points, tolerance) {
  const n = points.length;
  const isKept = points.map((_, i) => i === 0 || i === n - 1);
  const stack = [[0, n - 1]];
  while (stack.length > 0) {
    const [first, last] = stack.pop();
    if (last - first < 2) {
      continue;
    }
    const a = points[first];
    const b = points[last];
    let farthest = first;
    let maxError = 0n;
    for (let i = first + 1; i < last; i++) {
      const error = computeError(a, b, points[i]);
      if (error > maxError) {
        maxError = error;
        farthest = i;
      }
    }
    if (maxError > tolerance ** 2n * computeScale(a, b)) {
      isKept[farthest] = true;
      stack.push([farthest, last], [first, farthest]);
    }
  }
  return [...points.keys()].filter(i => isKept[i]);
}

// Zwraca kwadrat odległości p od odcinka ab pomnożony przez skalę.
function computeError(a, b, p) {
  const scale = computeScale(a, b);
  // Iloczyn skalarny mówi, czy rzut p wypada poza odcinkiem.
  const dot = (b.x - a.x) * (p.x - a.x) + (b.y - a.y) * (p.y - a.y);
  if (dot <= 0n) {
    return computeSquaredDistance(a, p) * scale;
  }
  if (dot >= scale) {
    return computeSquaredDistance(b, p) * scale;
  }
  const cross = (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
  return cross ** 2n;
}

function computeScale(a, b) {
  // Skala zastępuje dzielenie. Musi być dodatnia także dla a = b.
  return computeSquaredDistance(a, b) || 1n;
}

function computeSquaredDistance(a, b) {
  return (b.x - a.x) ** 2n + (b.y - a.y) ** 2n;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, tolerance, ...numbers] = tokens.map(BigInt);
  const points = Array.from({length: Number(n)}, (_, i) => ({
    x: numbers[2 * i],
    y: numbers[2 * i + 1],
  }));
  const indexes = douglasPeucker(points, tolerance);
  console.log(`${indexes.length}\n${indexes.join(' ')}`);
}

main();
