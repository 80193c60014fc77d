// Algorytm Manachera: wszystkie palindromy w tekście w czasie liniowym.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: najdłuższy palindrom, a pod nim liczba wystąpień palindromów.
'use strict';

const fs = require('node:fs');

// Zwraca długości najdłuższych palindromów dla 2n + 1 środków.
function computeManacherRadii(text) {
  const t = '#' + Array.from(text, character => `${character}#`).join('');
  const radii = new Int32Array(t.length);
  // Środek i ostatni indeks palindromu, który sięga najdalej w prawo.
  let center = 0;
  let boundary = 0;
  for (let i = 0; i < t.length; i++) {
    // Odbiciu można ufać tylko do granicy.
    let k = i < boundary ? Math.min(radii[2 * center - i], boundary - i) : 0;
    const maxRadius = Math.min(i, t.length - 1 - i);
    while (k < maxRadius && t[i - k - 1] === t[i + k + 1]) {
      k++;
    }
    radii[i] = k;
    if (i + k > boundary) {
      center = i;
      boundary = i + k;
    }
  }
  return radii;
}

function findLongestPalindrome(text, radii) {
  const length = radii.reduce((longest, radius) => Math.max(longest, radius));
  const start = (radii.indexOf(length) - length) / 2;
  return text.slice(start, start + length);
}

function countPalindromes(radii) {
  return radii.reduce((count, radius) => count + Math.ceil(radius / 2), 0);
}

function main() {
  const [text] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const radii = computeManacherRadii(text);
  console.log(findLongestPalindrome(text, radii));
  console.log(countPalindromes(radii));
}

main();
