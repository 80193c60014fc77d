// Kodowanie arytmetyczne: zapisuje tekst jako jeden ułamek dwójkowy.
// Wejście: wiersz znaków ASCII.
// Wyjście: bity ułamka, a pod nimi odczytany z nich tekst.
'use strict';

const fs = require('node:fs');

const ALPHABET_SIZE = 256;
// Dla tekstów krótszych niż 2^21 znaków iloczyny nie przekraczają 2^53.
const PRECISION = 32;
const FULL = 2 ** PRECISION;
const HALF = FULL / 2;
const QUARTER = FULL / 4;

// Przedział [low, high), w którym FULL oznacza jedynkę.
class Interval {
  low = 0;
  high = FULL;

  narrowToSymbol(symbol, starts) {
    const n = starts.at(-1);
    const width = this.high - this.low;
    this.high = this.low + Math.floor((width * starts[symbol + 1]) / n);
    this.low += Math.floor((width * starts[symbol]) / n);
  }

  // Skaluje przedział, jeśli można, i zwraca użyte przesunięcie.
  doubleWidth() {
    for (const offset of [0, HALF, QUARTER]) {
      if (offset <= this.low && this.high <= offset + HALF) {
        this.low = 2 * (this.low - offset);
        this.high = 2 * (this.high - offset);
        return offset;
      }
    }
    return null;
  }
}

// Pole x podaje, ile znaków tekstu ma kod mniejszy niż x.
function buildModel(text) {
  const starts = new Array(ALPHABET_SIZE + 1).fill(0);
  for (const symbol of text) {
    starts[symbol + 1]++;
  }
  for (let symbol = 0; symbol < ALPHABET_SIZE; symbol++) {
    starts[symbol + 1] += starts[symbol];
  }
  return starts;
}

function encodeArithmetic(text, starts) {
  const interval = new Interval();
  let bits = '';
  let pendingCount = 0;
  for (const symbol of text) {
    interval.narrowToSymbol(symbol, starts);
    let offset;
    while ((offset = interval.doubleWidth()) !== null) {
      if (offset === QUARTER) {
        pendingCount++;
      } else {
        const [bit, oppositeBit] = offset === 0 ? ['0', '1'] : ['1', '0'];
        bits += bit + oppositeBit.repeat(pendingCount);
        pendingCount = 0;
      }
    }
  }
  // Przedział zawiera teraz HALF, czyli jedynkę i same zera.
  return `${bits}1`;
}

function decodeArithmetic(bits, starts) {
  const n = starts.at(-1);
  const interval = new Interval();
  // Za ostatnim bitem ułamka czytamy zera.
  let value = parseInt(bits.slice(0, PRECISION).padEnd(PRECISION, '0'), 2);
  let position = PRECISION;
  const text = Buffer.alloc(n);
  for (let i = 0; i < n; i++) {
    const width = interval.high - interval.low;
    // Największa suma liczników, której granica nie przekracza value.
    const rank = Math.floor(((value - interval.low + 1) * n - 1) / width);
    text[i] = starts.findIndex(start => start > rank) - 1;
    interval.narrowToSymbol(text[i], starts);
    let offset;
    while ((offset = interval.doubleWidth()) !== null) {
      value = 2 * (value - offset) + Number(bits[position++] ?? 0);
    }
  }
  return text;
}

function main() {
  const [line] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const text = Buffer.from(line);
  const starts = buildModel(text);
  const bits = encodeArithmetic(text, starts);
  console.log(bits);
  console.log(decodeArithmetic(bits, starts).toString());
}

main();
