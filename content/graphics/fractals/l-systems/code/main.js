// L-system: rozwija aksjomat według reguł i zamienia wynik na odcinki.
// Wejście: liczba pokoleń, kąt, aksjomat, liczba reguł i pary: znak, zamiennik.
// Wyjście: rozwinięty napis, a pod nim odcinki x1 y1 x2 y2.
'use strict';

const fs = require('node:fs');

function expandLSystem(axiom, rules, n) {
  let word = axiom;
  for (let i = 0; i < n; i++) {
    // Powstaje nowy napis, więc wszystkie znaki zmieniają się naraz.
    word = Array.from(word, symbol => rules.get(symbol) ?? symbol).join('');
  }
  return word;
}

// Nawiasy muszą być sparowane. Na stos trafia położenie razem z kierunkiem.
function* traceTurtle(word, angle) {
  const stack = [];
  let turtle = {x: 0, y: 0, heading: 90};
  for (const symbol of word) {
    if (symbol === 'F') {
      const {x, y, heading} = turtle;
      turtle.x += Math.cos((heading * Math.PI) / 180);
      turtle.y += Math.sin((heading * Math.PI) / 180);
      yield [x, y, turtle.x, turtle.y];
    } else if (symbol === '+') {
      turtle.heading += angle;
    } else if (symbol === '-') {
      turtle.heading -= angle;
    } else if (symbol === '[') {
      // Bez kopii dalsze ruchy zmieniałyby także zapamiętany stan.
      stack.push({...turtle});
    } else if (symbol === ']') {
      turtle = stack.pop();
    }
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, angle, axiom, ruleCount, ...ruleTokens] = tokens;
  const rules = new Map();
  for (let i = 0; i < Number(ruleCount); i++) {
    rules.set(ruleTokens[2 * i], ruleTokens[2 * i + 1]);
  }
  const word = expandLSystem(axiom, rules, Number(n));
  console.log(word);
  for (const segment of traceTurtle(word, Number(angle))) {
    console.log(segment.map(coordinate => coordinate.toFixed(4)).join(' '));
  }
}

main();
