// Algorytm A*: najtańsza trasa z S do M na planszy (# to ściana, ~ to bagno).
// Wejście: wysokość i szerokość planszy, a potem jej wiersze.
// Wyjście: koszt i kolejne pola trasy (wiersz, kolumna) albo BRAK.
'use strict';

const fs = require('node:fs');

const SWAMP_COST = 3;

// Pola to obiekty {y, x}. Zwraca null, gdy cel jest nieosiągalny.
function aStar(board, source, target) {
  const costs = board.map(row => new Array(row.length).fill(Infinity));
  const previous = board.map(row => new Array(row.length).fill(null));
  const queue = new MinHeap(compareEntries);

  function openCell(cell, cost) {
    costs[cell.y][cell.x] = cost;
    const h = estimateCost(cell, target);
    queue.push({f: cost + h, h, cell});
  }

  openCell(source, 0);
  while (queue.size > 0) {
    const {f, h, cell: u} = queue.pop();
    const cost = costs[u.y][u.x];
    if (u.y === target.y && u.x === target.x) {
      return {cost, path: restorePath(previous, target)};
    }
    // Nieaktualny wpis: znamy już tańsze dojście do tego pola.
    if (f > cost + h) {
      continue;
    }
    for (const v of listNeighbors(board, u)) {
      const weight = board[v.y][v.x] === '~' ? SWAMP_COST : 1;
      if (cost + weight < costs[v.y][v.x]) {
        previous[v.y][v.x] = u;
        openCell(v, cost + weight);
      }
    }
  }
  return null;
}

// Odległość Manhattan nie zawyża, bo krok kosztuje co najmniej 1.
function estimateCost(cell, target) {
  return Math.abs(cell.y - target.y) + Math.abs(cell.x - target.x);
}

// Przy równych f wygrywa pole bliższe celu.
function compareEntries(a, b) {
  return a.f - b.f || a.h - b.h || a.cell.y - b.cell.y || a.cell.x - b.cell.x;
}

function listNeighbors(board, {y, x}) {
  const cells = [
    {y: y - 1, x},
    {y, x: x - 1},
    {y, x: x + 1},
    {y: y + 1, x},
  ];
  // Wszystko poza planszą traktujemy jak ścianę.
  return cells.filter(cell => (board[cell.y]?.[cell.x] ?? '#') !== '#');
}

function restorePath(previous, target) {
  const path = [];
  for (let cell = target; cell !== null; cell = previous[cell.y][cell.x]) {
    path.push(cell);
  }
  return path.reverse();
}

class MinHeap {
  #entries = [];
  #compare;

  constructor(compare) {
    this.#compare = compare;
  }

  get size() {
    return this.#entries.length;
  }

  push(entry) {
    const entries = this.#entries;
    let i = entries.length;
    while (i > 0) {
      const parent = Math.floor((i - 1) / 2);
      if (this.#compare(entries[parent], entry) <= 0) {
        break;
      }
      entries[i] = entries[parent];
      i = parent;
    }
    entries[i] = entry;
  }

  pop() {
    const entries = this.#entries;
    const top = entries[0];
    const last = entries.pop();
    if (entries.length === 0) {
      return top;
    }
    let i = 0;
    for (let child = 1; child < entries.length; child = 2 * i + 1) {
      const sibling = entries[child + 1];
      if (sibling && this.#compare(sibling, entries[child]) < 0) {
        child++;
      }
      if (this.#compare(last, entries[child]) <= 0) {
        break;
      }
      entries[i] = entries[child];
      i = child;
    }
    entries[i] = last;
    return top;
  }
}

function findCell(board, symbol) {
  const y = board.findIndex(row => row.includes(symbol));
  return {y, x: board[y].indexOf(symbol)};
}

function main() {
  const board = fs.readFileSync(0, 'utf8').trim().split(/\s+/).slice(2);

  const route = aStar(board, findCell(board, 'S'), findCell(board, 'M'));

  if (route === null) {
    console.log('BRAK');
  } else {
    const lines = route.path.map(({y, x}) => `${y} ${x}`);
    console.log([route.cost, ...lines].join('\n'));
  }
}

main();
