// Algorytm CYK dla gramatyki w postaci Chomsky'ego z symbolem startowym S.
// Wejście: g, g reguł typu `S AB` lub `A a`, a potem q i q słów.
// Wyjście: dla każdego słowa drzewo wyprowadzenia albo BRAK.
'use strict';

const fs = require('node:fs');

const START_SYMBOL = 'S';

function parseCyk(rules, word) {
  const n = word.length;
  // Indeksy to długość podsłowa i jego początek. Komórka przypisuje
  // symbolom prawą stronę reguły oraz długość lewej części podziału.
  const table = Array.from({length: n + 1}, () =>
    Array.from(word, () => new Map()),
  );
  for (let start = 0; start < n; start++) {
    for (const {head, body} of rules) {
      if (body === word[start]) {
        table[1][start].set(head, {body, split: 0});
      }
    }
  }
  for (let length = 2; length <= n; length++) {
    for (let start = 0; start + length <= n; start++) {
      fillCell(table, rules, length, start);
    }
  }
  if (n === 0 || !table[n][0].has(START_SYMBOL)) {
    return null;
  }
  return formatTree(table, START_SYMBOL, n, 0);
}

function fillCell(table, rules, length, start) {
  const cell = table[length][start];
  for (let split = 1; split < length; split++) {
    const left = table[split][start];
    const right = table[length - split][start + split];
    for (const {head, body} of rules) {
      // Zachowujemy pierwsze znalezione wyprowadzenie.
      if (cell.has(head)) {
        continue;
      }
      if (body.length === 2 && left.has(body[0]) && right.has(body[1])) {
        cell.set(head, {body, split});
      }
    }
  }
}

function formatTree(table, symbol, length, start) {
  const {body, split} = table[length][start].get(symbol);
  if (length === 1) {
    return `${symbol}(${body})`;
  }
  const left = formatTree(table, body[0], split, start);
  const right = formatTree(table, body[1], length - split, start + split);
  return `${symbol}(${left}${right})`;
}

function main() {
  const [ruleCount, ...lines] = fs.readFileSync(0, 'utf8').split('\n');
  const rules = lines.slice(0, Number(ruleCount)).map(line => {
    const [head, body] = line.match(/\S+/g);
    return {head, body};
  });
  const [wordCount, ...words] = lines.slice(rules.length);
  for (const word of words.slice(0, Number(wordCount))) {
    console.log(parseCyk(rules, word.trim()) ?? 'BRAK');
  }
}

main();
