// Algorytm DPLL: rozstrzyga spełnialność formuły w postaci CNF.
// Wejście: n i m, a potem m klauzul zakończonych zerem; minus to negacja.
// Wyjście: TAK i wartości zmiennych od 1 do n albo NIE.
'use strict';

const fs = require('node:fs');

// Zwraca literały, które wystarczą do spełnienia formuły.
function dpll(formula) {
  if (formula.length === 0) {
    return new Set();
  }
  for (const literal of chooseCandidates(formula)) {
    const model = dpll(simplifyFormula(formula, literal));
    if (model !== null) {
      return model.add(literal);
    }
  }
  return null;
}

function chooseCandidates(formula) {
  const shortest = formula.reduce((best, clause) =>
    clause.length < best.length ? clause : best,
  );
  // Klauzula pusta nie daje żadnej możliwości, a jednostkowa tylko jedną.
  if (shortest.length <= 1) {
    return shortest;
  }
  const literals = new Set(formula.flat());
  const pureLiteral = [...literals].find(literal => !literals.has(-literal));
  // Negacji czystego literału nie trzeba próbować.
  return pureLiteral ? [pureLiteral] : [shortest[0], -shortest[0]];
}

function simplifyFormula(formula, literal) {
  return formula
    .filter(clause => !clause.includes(literal))
    .map(clause => clause.filter(other => other !== -literal));
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, ...numbers] = tokens.map(Number);
  const formula = [];
  let start = 0;
  while (formula.length < m) {
    const end = numbers.indexOf(0, start);
    formula.push(numbers.slice(start, end));
    start = end + 1;
  }

  const model = dpll(formula);

  if (model === null) {
    console.log('NIE');
  } else {
    const values = Array.from({length: n}, (_, i) => Number(model.has(i + 1)));
    console.log(`TAK\n${values.join(' ')}`);
  }
}

main();
