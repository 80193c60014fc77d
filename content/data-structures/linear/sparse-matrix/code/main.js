// Macierz rzadka w formacie CSR: budowa, odczyt, zapis i mnożenie przez wektor.
// Wejście: n, m, t, t trójek i j v, u, u przypisań, wektor x, q oraz q par i j.
// Wyjście: trzy tablice CSR, iloczyn Ax i odczytane elementy.
'use strict';

const fs = require('node:fs');

function comparePositions(a, b) {
  return a.row - b.row || a.column - b.column;
}

class SparseMatrix {
  constructor(rowCount, entries) {
    // Wiersz i zajmuje indeksy [rowStarts[i], rowStarts[i + 1]).
    this.rowStarts = new Array(rowCount + 1).fill(0);
    this.columns = [];
    this.values = [];
    // Po sortowaniu wpisy dotyczące tej samej komórki sąsiadują ze sobą.
    const sorted = entries.toSorted(comparePositions);
    let k = 0;
    while (k < sorted.length) {
      const first = sorted[k];
      let value = 0;
      while (k < sorted.length && comparePositions(first, sorted[k]) === 0) {
        value += sorted[k++].value;
      }
      if (value !== 0) {
        this.columns.push(first.column);
        this.values.push(value);
        this.rowStarts[first.row + 1]++;
      }
    }
    // Sumy prefiksowe zamieniają długości wierszy na ich początki.
    for (let row = 0; row < rowCount; row++) {
      this.rowStarts[row + 1] += this.rowStarts[row];
    }
  }

  getValue(row, column) {
    const k = this.#findIndex(row, column);
    const end = this.rowStarts[row + 1];
    return k < end && this.columns[k] === column ? this.values[k] : 0;
  }

  // Wpisanie zera usuwa element z tablic.
  setValue(row, column, value) {
    const k = this.#findIndex(row, column);
    const isStored = this.getValue(row, column) !== 0;
    if (isStored && value !== 0) {
      this.values[k] = value;
    } else if (isStored) {
      this.columns.splice(k, 1);
      this.values.splice(k, 1);
      this.#shiftRowsAfter(row, -1);
    } else if (value !== 0) {
      this.columns.splice(k, 0, column);
      this.values.splice(k, 0, value);
      this.#shiftRowsAfter(row, 1);
    }
  }

  multiplyVector(x) {
    const product = new Array(this.rowStarts.length - 1).fill(0);
    for (let row = 0; row < product.length; row++) {
      for (let k = this.rowStarts[row]; k < this.rowStarts[row + 1]; k++) {
        product[row] += this.values[k] * x[this.columns[k]];
      }
    }
    return product;
  }

  // Zwraca indeks, pod którym element leży albo powinien zostać wstawiony.
  #findIndex(row, column) {
    let start = this.rowStarts[row];
    let end = this.rowStarts[row + 1];
    while (start < end) {
      const middle = Math.floor((start + end) / 2);
      if (this.columns[middle] < column) {
        start = middle + 1;
      } else {
        end = middle;
      }
    }
    return start;
  }

  #shiftRowsAfter(row, offset) {
    for (let i = row + 1; i < this.rowStarts.length; i++) {
      this.rowStarts[i] += offset;
    }
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readNumber = () => Number(tokens.next().value);
  const rowCount = readNumber();
  const columnCount = readNumber();
  const entries = Array.from({length: readNumber()}, () => ({
    row: readNumber(),
    column: readNumber(),
    value: readNumber(),
  }));
  const matrix = new SparseMatrix(rowCount, entries);
  const updateCount = readNumber();
  for (let i = 0; i < updateCount; i++) {
    matrix.setValue(readNumber(), readNumber(), readNumber());
  }
  const x = Array.from({length: columnCount}, readNumber);
  console.log(matrix.rowStarts.join(' '));
  console.log(matrix.columns.join(' '));
  console.log(matrix.values.join(' '));
  console.log(matrix.multiplyVector(x).join(' '));
  const queryCount = readNumber();
  for (let i = 0; i < queryCount; i++) {
    console.log(matrix.getValue(readNumber(), readNumber()));
  }
}

main();
