// Algorytm stacji rozrządowej: zamienia wyrażenie infiksowe na ONP.
// Wejście: q, a potem q wyrażeń z nawiasami i operatorami + - * / ^.
// Wyjście: tokeny każdego wyrażenia w kolejności ONP; BRAK przy złej składni.
'use strict';

const fs = require('node:fs');

const PRECEDENCES = new Map([
  ['+', 1],
  ['-', 1],
  ['*', 2],
  ['/', 2],
  ['^', 3],
]);

function isOperand(token) {
  return /^[A-Za-z0-9]/.test(token);
}

function getPrecedence(token) {
  return PRECEDENCES.get(token) ?? 0;
}

function hasPrecedence(top, incoming) {
  // Potęgowanie jest prawostronnie łączne, więc remis nie zdejmuje szczytu.
  return incoming === '^'
    ? getPrecedence(top) > getPrecedence(incoming)
    : getPrecedence(top) >= getPrecedence(incoming);
}

function isWellFormed(tokens) {
  let expectsOperand = true;
  let depth = 0;
  for (const token of tokens) {
    if (expectsOperand && token === '(') {
      depth++;
    } else if (expectsOperand && isOperand(token)) {
      expectsOperand = false;
    } else if (!expectsOperand && token === ')' && depth > 0) {
      depth--;
    } else if (!expectsOperand && PRECEDENCES.has(token)) {
      expectsOperand = true;
    } else {
      return false;
    }
  }
  return !expectsOperand && depth === 0;
}

function convertToRpn(tokens) {
  if (!isWellFormed(tokens)) {
    return null;
  }
  const output = [];
  const stack = [];
  for (const token of tokens) {
    if (isOperand(token)) {
      output.push(token);
    } else if (token === '(') {
      stack.push(token);
    } else if (token === ')') {
      while (stack.at(-1) !== '(') {
        output.push(stack.pop());
      }
      stack.pop();
    } else {
      // Nawias otwierający ma priorytet 0, więc zatrzymuje tę pętlę.
      while (stack.length > 0 && hasPrecedence(stack.at(-1), token)) {
        output.push(stack.pop());
      }
      stack.push(token);
    }
  }
  return output.concat(stack.reverse());
}

function splitTokens(expression) {
  return expression.match(/[A-Za-z0-9]+|\S/g) ?? [];
}

function main() {
  const [queryCount, ...lines] = fs.readFileSync(0, 'utf8').split('\n');
  for (const line of lines.slice(0, Number(queryCount))) {
    console.log(convertToRpn(splitTokens(line))?.join(' ') ?? 'BRAK');
  }
}

main();
