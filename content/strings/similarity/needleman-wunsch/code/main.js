// Algorytm Needlemana-Wunscha: najlepsze globalne dopasowanie sekwencji.
// Wejście: punkty za zgodność, niezgodność i przerwę, potem wiersze a i b.
// Wyjście: ocena, a pod nią dwa wiersze dopasowania.
'use strict';

const fs = require('node:fs');

function alignNeedlemanWunsch(a, b, {match, mismatch, gap}) {
  // scores[i][j] to najwyższa ocena dla prefiksów o długościach i oraz j.
  const scores = [Int32Array.from({length: b.length + 1}, (_, j) => j * gap)];
  const scoreDiagonal = (i, j) =>
    scores[i - 1][j - 1] + (a[i - 1] === b[j - 1] ? match : mismatch);
  for (let i = 1; i <= a.length; i++) {
    scores.push(new Int32Array(b.length + 1));
    scores[i][0] = i * gap;
    for (let j = 1; j <= b.length; j++) {
      scores[i][j] = Math.max(
        scoreDiagonal(i, j),
        scores[i - 1][j] + gap,
        scores[i][j - 1] + gap,
      );
    }
  }

  let top = '';
  let bottom = '';
  let i = a.length;
  let j = b.length;
  // Kolumny powstają od końca. Na brzegu tabeli zostają już tylko przerwy.
  while (i > 0 || j > 0) {
    if (i > 0 && j > 0 && scores[i][j] === scoreDiagonal(i, j)) {
      top = a[--i] + top;
      bottom = b[--j] + bottom;
    } else if (i > 0 && scores[i][j] === scores[i - 1][j] + gap) {
      top = a[--i] + top;
      bottom = '-' + bottom;
    } else {
      top = '-' + top;
      bottom = b[--j] + bottom;
    }
  }
  return {score: scores[a.length][b.length], top, bottom};
}

function main() {
  const [header, a = '', b = ''] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const [match, mismatch, gap] = header.trim().split(/\s+/).map(Number);
  const scoring = {match, mismatch, gap};
  const {score, top, bottom} = alignNeedlemanWunsch(a, b, scoring);
  console.log(`${score}\n${top}\n${bottom}`);
}

main();
