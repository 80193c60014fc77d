// Logarytm dyskretny: szuka najmniejszego x, dla którego a^x mod m = b.
// Wejście: liczba zapytań, a potem trójki a, b, m, gdzie 0 <= a, b < m.
// Wyjście: dla każdej trójki wykładnik x albo BRAK.
'use strict';

const fs = require('node:fs');

// Rozwiązuje start * a^x = b (mod m) dla względnie pierwszych a i m.
function babyStepGiantStep(start, a, b, m) {
  if (start % m === b % m) {
    return 0;
  }
  const n = Math.floor(Math.sqrt(Number(m))) + 1;
  const babySteps = new Map();
  let multiplier = 1n;
  for (let j = 0; j < n; j++) {
    // Większe j nadpisuje mniejsze, bo daje mniejszy wykładnik.
    babySteps.set((b * multiplier) % m, j);
    multiplier = (multiplier * a) % m;
  }
  let value = start;
  for (let i = 1; i <= n; i++) {
    value = (value * multiplier) % m;
    if (babySteps.has(value)) {
      return i * n - babySteps.get(value);
    }
  }
  return null;
}

// Argumenty są typu BigInt, bo iloczyny reszt przekraczają 2^53.
// Wynikiem jest Number albo null.
function discreteLogarithm(a, b, m) {
  let power = 1n % m;
  let offset = 0;
  let coprimePart = m;
  // Usuwamy z modułu czynniki wspólne z a i sprawdzamy początkowe potęgi.
  while (computeGcd(a, coprimePart) > 1n) {
    if (power === b) {
      return offset;
    }
    coprimePart /= computeGcd(a, coprimePart);
    power = (power * a) % m;
    offset++;
  }
  // Usunięta część modułu dzieli każdą dalszą potęgę, więc musi dzielić b.
  if (b % (m / coprimePart) !== 0n) {
    return null;
  }
  const exponent = babyStepGiantStep(power, a, b, coprimePart);
  return exponent === null ? null : offset + exponent;
}

function computeGcd(a, b) {
  return b === 0n ? a : computeGcd(b, a % b);
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [queryCount, ...numbers] = tokens.map(BigInt);
  for (let i = 0; i < queryCount; i++) {
    const [a, b, m] = numbers.slice(3 * i, 3 * i + 3);
    console.log(String(discreteLogarithm(a, b, m) ?? 'BRAK'));
  }
}

main();
