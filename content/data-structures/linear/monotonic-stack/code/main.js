// Stos monotoniczny: najbliższy wyższy słupek i największy prostokąt.
// Wejście: n, a potem n nieujemnych wysokości słupków.
// Wyjście: indeksy najbliższych wyższych po prawej (lub -1), potem pole.
'use strict';

const fs = require('node:fs');

function findNextGreater(values) {
  const nextGreater = new Array(values.length).fill(-1);
  // Indeksy bez odpowiedzi; ich wartości nie rosną w stronę szczytu.
  const stack = [];
  for (const [i, value] of values.entries()) {
    while (stack.length > 0 && values[stack.at(-1)] < value) {
      nextGreater[stack.pop()] = i;
    }
    stack.push(i);
  }
  return nextGreater;
}

function findLargestArea(heights) {
  let largestArea = 0;
  const stack = [];
  // Wartownik o wysokości 0 rozlicza słupki pozostałe na stosie.
  for (const [right, height] of [...heights, 0].entries()) {
    while (stack.length > 0 && heights[stack.at(-1)] > height) {
      const top = stack.pop();
      // Prostokąt sięga w lewo do słupka odsłoniętego na szczycie.
      const left = stack.at(-1) ?? -1;
      largestArea = Math.max(largestArea, heights[top] * (right - left - 1));
    }
    stack.push(right);
  }
  return largestArea;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const heights = tokens.slice(1).map(Number);
  console.log(findNextGreater(heights).join(' '));
  console.log(findLargestArea(heights));
}

main();
