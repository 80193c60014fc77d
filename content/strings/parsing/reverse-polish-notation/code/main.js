// Oblicza wartość wyrażenia w odwrotnej notacji polskiej.
// Wejście: q, a potem q wierszy z tokenami oddzielonymi spacjami.
// Wyjście: wartości wyrażeń; BRAK przy złym zapisie lub dzieleniu przez 0.
'use strict';

const fs = require('node:fs');

const OPERATIONS = new Map([
  ['+', (left, right) => left + right],
  ['-', (left, right) => left - right],
  ['*', (left, right) => left * right],
  ['/', (left, right) => left / right],
]);

function evaluateRpn(tokens) {
  const stack = [];
  for (const token of tokens) {
    const operation = OPERATIONS.get(token);
    if (operation === undefined) {
      stack.push(Number(token));
      continue;
    }
    if (stack.length < 2) {
      return null;
    }
    // Prawy argument trafił na stos później, więc schodzi pierwszy.
    const right = stack.pop();
    const left = stack.pop();
    if (token === '/' && right === 0) {
      return null;
    }
    stack.push(operation(left, right));
  }
  return stack.length === 1 ? stack[0] : null;
}

function main() {
  const [queryCount, ...lines] = fs.readFileSync(0, 'utf8').split('\n');
  for (const line of lines.slice(0, Number(queryCount))) {
    const value = evaluateRpn(line.match(/\S+/g) ?? []);
    console.log(value?.toFixed(4) ?? 'BRAK');
  }
}

main();
