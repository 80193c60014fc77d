// Krzywe eliptyczne: mnożenie punktu modulo p, tylko do nauki.
// Wejście: p, a, b, liczba zapytań, a potem trójki k, x, y.
// Wyjście: punkt k * (x, y), INF albo BRAK dla punktu spoza krzywej.
'use strict';

const fs = require('node:fs');

// Liczby są typu BigInt, a punktem w nieskończoności jest null.
class EllipticCurve {
  constructor(p, a, b) {
    this.p = p;
    this.a = a;
    this.b = b;
  }

  containsPoint(x, y) {
    return (x ** 3n + this.a * x + this.b - y ** 2n) % this.p === 0n;
  }

  addPoints(first, second) {
    if (first === null || second === null) {
      return first ?? second;
    }
    // Prosta pionowa, w tym styczna w punkcie z y = 0.
    if (first.x === second.x && (first.y + second.y) % this.p === 0n) {
      return null;
    }
    const slope =
      first.x === second.x
        ? this.#divideModulo(3n * first.x ** 2n + this.a, 2n * first.y)
        : this.#divideModulo(second.y - first.y, second.x - first.x);
    const x = this.#reduceModulo(slope ** 2n - first.x - second.x);
    return {x, y: this.#reduceModulo(slope * (first.x - x) - first.y)};
  }

  multiplyPoint(k, point) {
    let result = null;
    // Suma result + k * point jest po każdym obrocie ta sama.
    for (; k > 0n; k /= 2n) {
      if (k % 2n === 1n) {
        result = this.addPoints(result, point);
      }
      point = this.addPoints(point, point);
    }
    return result;
  }

  #reduceModulo(value) {
    return ((value % this.p) + this.p) % this.p;
  }

  // Z małego twierdzenia Fermata odwrotność to potęga o wykładniku p - 2.
  #divideModulo(numerator, denominator) {
    let result = this.#reduceModulo(numerator);
    let base = this.#reduceModulo(denominator);
    for (let exponent = this.p - 2n; exponent > 0n; exponent /= 2n) {
      if (exponent % 2n === 1n) {
        result = (result * base) % this.p;
      }
      base = (base * base) % this.p;
    }
    return result;
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [p, a, b, count, ...numbers] = tokens.map(BigInt);
  const curve = new EllipticCurve(p, a, b);
  for (let i = 0; i < Number(count); i++) {
    const [k, x, y] = numbers.slice(3 * i, 3 * i + 3);
    if (curve.containsPoint(x, y)) {
      const result = curve.multiplyPoint(k, {x, y});
      console.log(result === null ? 'INF' : `${result.x} ${result.y}`);
    } else {
      console.log('BRAK');
    }
  }
}

main();
