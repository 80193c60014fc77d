// Metoda Herona: przybliża pierwiastek kwadratowy, uśredniając boki.
// Wejście: n, dokładność względna (co najmniej 1e-15), a potem n liczb.
// Wyjście: pierwiastki w osobnych wierszach, BRAK dla liczby ujemnej.
'use strict';

const fs = require('node:fs');

// Wymaga a >= 0.
function computeSqrtHeron(a, epsilon) {
  if (a === 0) {
    return 0;
  }
  let x = Math.max(a, 1);
  let y = a / x;
  // Prostokąt x na y ma pole a, więc pierwiastek leży między y i x.
  while (x - y > epsilon * x) {
    x = (x + y) / 2;
    y = a / x;
  }
  return x;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [epsilon, ...values] = tokens.slice(1).map(Number);
  for (const a of values) {
    console.log(a < 0 ? 'BRAK' : computeSqrtHeron(a, epsilon).toFixed(10));
  }
}

main();
