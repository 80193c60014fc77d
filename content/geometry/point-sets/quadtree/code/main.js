// Drzewo czwórkowe: wyszukuje punkty leżące w prostokątnym oknie.
// Wejście: bok (potęga dwójki), pojemność, n, q, n punktów i q okien.
// Wyjście: dla każdego okna liczba punktów i ich numery.
'use strict';

const fs = require('node:fs');

// Węzeł obejmuje kwadrat [x, x + size) na [y, y + size).
class Quadtree {
  #points = [];
  #children = [];

  constructor(x, y, size, capacity) {
    this.x = x;
    this.y = y;
    this.size = size;
    this.capacity = capacity;
  }

  insertPoint(point) {
    if (this.#children.length > 0) {
      const column = point.x < this.x + this.size / 2 ? 0 : 1;
      const row = point.y < this.y + this.size / 2 ? 0 : 1;
      this.#children[2 * row + column].insertPoint(point);
      return;
    }
    this.#points.push(point);
    // W kwadracie o boku 1 punkty są równe, więc podział nic nie da.
    if (this.#points.length > this.capacity && this.size > 1) {
      this.#splitLeaf();
    }
  }

  // Dopisuje do ids numery punktów leżących w oknie lub na jego brzegu.
  collectIds(window, ids) {
    const [x1, y1, x2, y2] = window;
    const overlapsX = x1 < this.x + this.size && x2 >= this.x;
    const overlapsY = y1 < this.y + this.size && y2 >= this.y;
    if (!overlapsX || !overlapsY) {
      return;
    }
    for (const {x, y, id} of this.#points) {
      if (x1 <= x && x <= x2 && y1 <= y && y <= y2) {
        ids.push(id);
      }
    }
    for (const child of this.#children) {
      child.collectIds(window, ids);
    }
  }

  #splitLeaf() {
    const half = this.size / 2;
    for (const y of [this.y, this.y + half]) {
      for (const x of [this.x, this.x + half]) {
        this.#children.push(new Quadtree(x, y, half, this.capacity));
      }
    }
    for (const point of this.#points) {
      this.insertPoint(point);
    }
    this.#points = [];
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [size, capacity, n, q, ...numbers] = tokens.map(Number);
  const tree = new Quadtree(0, 0, size, capacity);
  for (let id = 0; id < n; id++) {
    tree.insertPoint({x: numbers[2 * id], y: numbers[2 * id + 1], id});
  }
  for (let i = 0; i < q; i++) {
    const start = 2 * n + 4 * i;
    const ids = [];
    tree.collectIds(numbers.slice(start, start + 4), ids);
    ids.sort((a, b) => a - b);
    console.log([ids.length, ...ids].join(' '));
  }
}

main();
