// Przecięcie okręgów: znajduje punkty wspólne dwóch okręgów.
// Wejście: q, a potem q par okręgów (całkowite trójki x y r, r > 0).
// Wyjście: liczba punktów i ich współrzędne albo INF (ten sam okrąg).
'use strict';

const fs = require('node:fs');

// Okręgi a i b nie mogą się pokrywać.
function intersectCircles(a, b) {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  // O liczbie punktów decydują znaki dwóch dokładnych liczb całkowitych.
  const squaredDistance = dx ** 2 + dy ** 2;
  const outerSlack = (a.radius + b.radius) ** 2 - squaredDistance;
  const innerSlack = squaredDistance - (a.radius - b.radius) ** 2;
  if (outerSlack < 0 || innerSlack < 0) {
    return [];
  }

  const denominator = 2 * squaredDistance;
  const t = (squaredDistance + a.radius ** 2 - b.radius ** 2) / denominator;
  const midpoint = {x: a.x + t * dx, y: a.y + t * dy};
  if (outerSlack === 0 || innerSlack === 0) {
    return [midpoint];
  }

  // Ze środka cięciwy idziemy w obie strony wzdłuż wektora (-dy, dx).
  const k = Math.sqrt(outerSlack * innerSlack) / denominator;
  return [
    {x: midpoint.x - k * dy, y: midpoint.y + k * dx},
    {x: midpoint.x + k * dy, y: midpoint.y - k * dx},
  ];
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readNumber = () => Number(tokens.next().value);
  const queryCount = readNumber();
  for (let i = 0; i < queryCount; i++) {
    const a = {x: readNumber(), y: readNumber(), radius: readNumber()};
    const b = {x: readNumber(), y: readNumber(), radius: readNumber()};
    if (a.x === b.x && a.y === b.y && a.radius === b.radius) {
      console.log('INF');
      continue;
    }
    const points = intersectCircles(a, b);
    const pairs = points.map(({x, y}) => `${x.toFixed(4)} ${y.toFixed(4)}`);
    console.log([points.length, ...pairs].join(' '));
  }
}

main();
