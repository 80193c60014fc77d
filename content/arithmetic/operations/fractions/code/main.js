// Działania na ułamkach: liczy dokładnie i skraca każdy wynik.
// Wejście: liczba zapytań, a potem czwórki a b c d, czyli ułamki a/b i c/d.
// Wyjście: suma, różnica, iloczyn, iloraz (albo BRAK) i wynik porównania.
'use strict';

const fs = require('node:fs');

function findGcd(a, b) {
  while (b !== 0n) {
    [a, b] = [b, a % b];
  }
  return a < 0n ? -a : a;
}

// Licznik i mianownik są typu BigInt, bo iloczyny mogą przekroczyć 2^53.
class Fraction {
  constructor(numerator, denominator) {
    if (denominator === 0n) {
      throw new RangeError('denominator is 0');
    }
    // Ujemny dzielnik przenosi minus z mianownika do licznika.
    const sign = denominator < 0n ? -1n : 1n;
    const divisor = sign * findGcd(numerator, denominator);
    this.numerator = numerator / divisor;
    this.denominator = denominator / divisor;
  }

  add(other) {
    const divisor = findGcd(this.denominator, other.denominator);
    const common = (this.denominator / divisor) * other.denominator;
    const left = this.numerator * (common / this.denominator);
    const right = other.numerator * (common / other.denominator);
    return new Fraction(left + right, common);
  }

  subtract(other) {
    return this.add(new Fraction(-other.numerator, other.denominator));
  }

  multiply(other) {
    return new Fraction(
      this.numerator * other.numerator,
      this.denominator * other.denominator,
    );
  }

  divide(other) {
    return this.multiply(new Fraction(other.denominator, other.numerator));
  }

  compareTo(other) {
    // Mianowniki są dodatnie, więc mnożenie nie odwraca nierówności.
    const left = this.numerator * other.denominator;
    const right = other.numerator * this.denominator;
    return Math.sign(Number(left - right));
  }

  toString() {
    return `${this.numerator}/${this.denominator}`;
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const numbers = tokens.slice(1).map(BigInt);
  for (let i = 0; i < numbers.length; i += 4) {
    const x = new Fraction(numbers[i], numbers[i + 1]);
    const y = new Fraction(numbers[i + 2], numbers[i + 3]);
    const quotient = y.numerator === 0n ? 'BRAK' : x.divide(y);
    const results = [x.add(y), x.subtract(y), x.multiply(y), quotient];
    console.log(`${results.join(' ')} ${x.compareTo(y)}`);
  }
}

main();
