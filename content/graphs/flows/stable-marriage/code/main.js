// Algorytm Gale'a-Shapleya: stabilne skojarzenie najlepsze dla studentów.
// Wejście: n, potem n rankingów studentów i n rankingów firm.
// Wyjście: firmy przydzielone kolejnym studentom.
'use strict';

const fs = require('node:fs');

function galeShapley(studentPreferences, companyPreferences) {
  const n = studentPreferences.length;
  // Pozycje w rankingach pozwalają porównać kandydatów w stałym czasie.
  const ranks = companyPreferences.map(invertPermutation);
  const nextChoices = new Array(n).fill(0);
  const studentOfCompany = new Array(n).fill(null);
  for (let student = 0; student < n; student++) {
    let proposer = student;
    while (proposer !== null) {
      const company = studentPreferences[proposer][nextChoices[proposer]];
      nextChoices[proposer]++;
      const current = studentOfCompany[company];
      const rank = ranks[company];
      if (current === null || rank[proposer] < rank[current]) {
        studentOfCompany[company] = proposer;
        // Dalej szuka wyparty kandydat, jeśli taki był.
        proposer = current;
      }
    }
  }
  return invertPermutation(studentOfCompany);
}

function invertPermutation(permutation) {
  const inverse = new Array(permutation.length);
  for (const [index, value] of permutation.entries()) {
    inverse[value] = index;
  }
  return inverse;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, ...numbers] = tokens.map(Number);
  const rankings = [];
  for (let i = 0; i < 2 * n; i++) {
    rankings.push(numbers.slice(i * n, (i + 1) * n));
  }

  const companies = galeShapley(rankings.slice(0, n), rankings.slice(n));

  console.log(companies.join(' '));
}

main();
