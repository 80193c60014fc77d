// Ułamki łańcuchowe: rozwija ułamek m/n i oblicza jego redukty.
// Wejście: liczba ułamków, a potem pary m, n, gdzie n > 0.
// Wyjście: dla każdego ułamka wiersz wyrazów i wiersz reduktów.
'use strict';

const fs = require('node:fs');

// Argumenty i wyrazy rozwinięcia są typu BigInt.
function expandContinuedFraction(m, n) {
  const terms = [];
  while (n !== 0n) {
    let term = m / n;
    let remainder = m % n;
    // Operator / zaokrągla w stronę zera, a trzeba zaokrąglić w dół.
    if (remainder < 0n) {
      term--;
      remainder += n;
    }
    terms.push(term);
    [m, n] = [n, remainder];
  }
  return terms;
}

function computeConvergents(terms) {
  const convergents = [];
  // u i v to dwa ostatnie redukty, na początku umowne 0/1 i 1/0.
  let u = {p: 0n, q: 1n};
  let v = {p: 1n, q: 0n};
  for (const term of terms) {
    const w = {p: term * v.p + u.p, q: term * v.q + u.q};
    convergents.push(w);
    [u, v] = [v, w];
  }
  return convergents;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const queryCount = Number(tokens[0]);
  for (let i = 0; i < queryCount; i++) {
    const m = BigInt(tokens[2 * i + 1]);
    const n = BigInt(tokens[2 * i + 2]);
    const terms = expandContinuedFraction(m, n);
    const convergents = computeConvergents(terms);
    console.log(terms.join(' '));
    console.log(convergents.map(({p, q}) => `${p}/${q}`).join(' '));
  }
}

main();
