// Trójki pitagorejskie: generuje je ze wzorów Euklidesa.
// Wejście: n, największa dozwolona przeciwprostokątna.
// Wyjście: liczba trójek, a pod nią trójki a < b < c, po jednej w wierszu.
'use strict';

const fs = require('node:fs');

function pythagoreanTriples(n) {
  const triples = [];
  for (let u = 2; u * u < n; u++) {
    for (let v = 1; v < u; v++) {
      // Taka para dałaby wielokrotność innej trójki.
      if ((u + v) % 2 === 0 || computeGcd(u, v) !== 1) {
        continue;
      }
      const oddLeg = u * u - v * v;
      const evenLeg = 2 * u * v;
      const a = Math.min(oddLeg, evenLeg);
      const b = Math.max(oddLeg, evenLeg);
      const c = u * u + v * v;
      // Dla c > n ta pętla nie wykona się ani razu.
      for (let k = 1; k * c <= n; k++) {
        triples.push([k * a, k * b, k * c]);
      }
    }
  }
  return triples;
}

function computeGcd(a, b) {
  return b === 0 ? a : computeGcd(b, a % b);
}

function main() {
  const triples = pythagoreanTriples(Number(fs.readFileSync(0, 'utf8')));
  const lines = triples.map(triple => triple.join(' '));
  console.log([triples.length, ...lines].join('\n'));
}

main();
