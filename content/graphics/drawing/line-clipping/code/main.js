// Algorytm Cohena-Sutherlanda: obcina odcinki do prostokątnego okna.
// Wejście: n, lewy dolny i prawy górny róg okna, końce n odcinków (pary x y).
// Wyjście: dla każdego odcinka końce widocznej części albo BRAK.
'use strict';

const fs = require('node:fs');

const LEFT = 0b0001;
const RIGHT = 0b0010;
const BOTTOM = 0b0100;
const TOP = 0b1000;

function computeOutcode({min, max}, {x, y}) {
  return (
    (x < min.x ? LEFT : 0) |
    (x > max.x ? RIGHT : 0) |
    (y < min.y ? BOTTOM : 0) |
    (y > max.y ? TOP : 0)
  );
}

// Za wybraną prostą leży tylko jeden koniec, więc nie dzielimy przez zero.
function intersectEdge({min, max}, a, b, code) {
  if (code & (LEFT | RIGHT)) {
    const x = code & LEFT ? min.x : max.x;
    return {x, y: a.y + ((b.y - a.y) * (x - a.x)) / (b.x - a.x)};
  }
  const y = code & BOTTOM ? min.y : max.y;
  return {x: a.x + ((b.x - a.x) * (y - a.y)) / (b.y - a.y), y};
}

// Zwraca końce widocznej części albo `null`.
function clipSegment(clipWindow, a, b) {
  let p = a;
  let q = b;
  while (true) {
    const codeP = computeOutcode(clipWindow, p);
    const codeQ = computeOutcode(clipWindow, q);
    if ((codeP | codeQ) === 0) {
      return [p, q];
    }
    if ((codeP & codeQ) !== 0) {
      return null;
    }
    // Liczymy z pierwotnych końców, aby nie gromadzić błędów zaokrągleń.
    if (codeP !== 0) {
      p = intersectEdge(clipWindow, a, b, codeP);
    } else {
      q = intersectEdge(clipWindow, a, b, codeQ);
    }
  }
}

function formatPoint({x, y}) {
  return `${x.toFixed(4)} ${y.toFixed(4)}`;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readNumber = () => Number(tokens.next().value);
  const readPoint = () => ({x: readNumber(), y: readNumber()});
  const segmentCount = readNumber();
  const clipWindow = {min: readPoint(), max: readPoint()};
  for (let i = 0; i < segmentCount; i++) {
    const visible = clipSegment(clipWindow, readPoint(), readPoint());
    console.log(visible ? visible.map(formatPoint).join(' ') : 'BRAK');
  }
}

main();
