// Algorytm Boyera-Moore'a z regułami złego znaku, dobrego sufiksu i Galila.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
'use strict';

const fs = require('node:fs');

function computeZFunction(symbols) {
  const n = symbols.length;
  const z = [n];
  let left = 0;
  let right = 0;
  for (let i = 1; i < n; i++) {
    let k = i < right ? Math.min(z[i - left], right - i) : 0;
    while (i + k < n && symbols[k] === symbols[i + k]) {
      k++;
    }
    z.push(k);
    if (i + k > right) {
      left = i;
      right = i + k;
    }
  }
  return z;
}

// Element k to skok po dopasowaniu k ostatnich znaków wzorca.
function computeSuffixShifts(pattern) {
  const m = pattern.length;
  const z = computeZFunction(pattern.split('').reverse());
  const shifts = [m];
  // Skoki, po których pod dobrym sufiksem zostaje początek wzorca.
  for (let k = 1; k <= m; k++) {
    const isBorder = k < m && z[m - k] === k;
    shifts.push(isBorder ? m - k : shifts[k - 1]);
  }
  // Skoki do pełnej kopii sufiksu; krótsze nadpisują dłuższe.
  for (let shift = m - 1; shift > 0; shift--) {
    shifts[z[shift]] = shift;
  }
  return shifts;
}

function searchBoyerMoore(text, pattern) {
  const m = pattern.length;
  const lastIndex = new Map(pattern.split('').map((symbol, j) => [symbol, j]));
  const suffixShifts = computeSuffixShifts(pattern);
  const period = suffixShifts[m];
  const positions = [];
  let start = 0;
  let knownLength = 0;
  while (start + m <= text.length) {
    let j = m - 1;
    while (j >= knownLength && pattern[j] === text[start + j]) {
      j--;
    }
    if (j < knownLength) {
      positions.push(start);
      start += period;
      // Po skoku o okres początek wzorca pasuje bez sprawdzania.
      knownLength = m - period;
    } else {
      const symbolShift = j - (lastIndex.get(text[start + j]) ?? -1);
      start += Math.max(symbolShift, suffixShifts[m - 1 - j]);
      knownLength = 0;
    }
  }
  return positions;
}

function main() {
  const [text, pattern] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const positions = searchBoyerMoore(text, pattern);
  console.log(`${positions.length}\n${positions.join(' ')}`);
}

main();
