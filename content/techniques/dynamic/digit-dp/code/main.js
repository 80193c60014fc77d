// Programowanie dynamiczne po cyfrach: liczby od a do b o sumie cyfr s.
// Wejście: q, a potem q zapytań a b s k, w których 0 <= a <= b < 10^18.
// Wyjście: ile jest takich liczb i która stoi na miejscu k (lub BRAK).
'use strict';

const fs = require('node:fs');

const MAX_DIGITS = 18;
const MAX_SUM = 9 * MAX_DIGITS;

// Granice, numery i wyniki przekraczają 2^53, więc mają typ BigInt.
class DigitSumTable {
  #counts = Array.from({length: MAX_DIGITS + 1}, () =>
    new Array(MAX_SUM + 1).fill(0n),
  );

  constructor() {
    this.#counts[0][0] = 1n;
    for (let length = 1; length <= MAX_DIGITS; length++) {
      for (let sum = 0; sum <= MAX_SUM; sum++) {
        for (let digit = 0; digit <= 9; digit++) {
          this.#counts[length][sum] += this.#getCount(length - 1, sum - digit);
        }
      }
    }
  }

  countBelow(limit, sum) {
    const digits = Array.from(String(limit), Number);
    let count = 0n;
    for (const [i, limitDigit] of digits.entries()) {
      const length = digits.length - 1 - i;
      // Po cyfrze mniejszej niż w granicy dalsze mogą być dowolne.
      for (let digit = 0; digit < limitDigit; digit++) {
        count += this.#getCount(length, sum - digit);
      }
      sum -= limitDigit;
    }
    return count;
  }

  // Liczba o numerze rank, liczonym od zera, musi istnieć.
  findByRank(rank, sum) {
    let number = 0n;
    for (let length = MAX_DIGITS - 1; length >= 0; length--) {
      // Pomijamy całe bloki liczb mniejszych od szukanej.
      let digit = 0;
      while (rank >= this.#getCount(length, sum - digit)) {
        rank -= this.#getCount(length, sum - digit);
        digit++;
      }
      number = 10n * number + BigInt(digit);
      sum -= digit;
    }
    return number;
  }

  // Zwraca liczbę ciągów cyfr o danej długości i sumie.
  #getCount(length, sum) {
    return 0 <= sum && sum <= MAX_SUM ? this.#counts[length][sum] : 0n;
  }
}

function main() {
  const table = new DigitSumTable();
  const [header, ...tokens] = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const queryCount = Number(header);
  for (let i = 0; i < queryCount; i++) {
    const a = BigInt(tokens[4 * i]);
    const b = BigInt(tokens[4 * i + 1]);
    const s = Number(tokens[4 * i + 2]);
    const k = BigInt(tokens[4 * i + 3]);
    const skipped = table.countBelow(a, s);
    const count = table.countBelow(b + 1n, s) - skipped;
    const answer = k <= count ? table.findByRank(skipped + k - 1n, s) : 'BRAK';
    console.log(`${count} ${answer}`);
  }
}

main();
