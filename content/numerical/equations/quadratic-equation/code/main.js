// Równanie kwadratowe: wyznacza pierwiastki stabilnym wzorem.
// Wejście: n, a potem n trójek współczynników a, b, c (a różne od 0).
// Wyjście: dla każdego równania pierwiastki rosnąco albo BRAK.
'use strict';

const fs = require('node:fs');

function solveQuadratic(a, b, c) {
  const discriminant = b * b - 4 * a * c;
  if (discriminant < 0) {
    return [];
  }
  if (discriminant === 0) {
    return [-b / (2 * a)];
  }
  // Oba składniki mają ten sam znak, więc ich cyfry się nie znoszą.
  const offset = b < 0 ? Math.sqrt(discriminant) : -Math.sqrt(discriminant);
  const q = (-b + offset) / 2;
  const x1 = q / a;
  // Iloczyn pierwiastków wynosi c / a.
  const x2 = c / q;
  return [Math.min(x1, x2), Math.max(x1, x2)];
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const coefficients = tokens.slice(1).map(Number);
  for (let i = 0; i < coefficients.length; i += 3) {
    const roots = solveQuadratic(...coefficients.slice(i, i + 3));
    const line = roots.map(root => root.toFixed(10)).join(' ');
    console.log(roots.length === 0 ? 'BRAK' : line);
  }
}

main();
