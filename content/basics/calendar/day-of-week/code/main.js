// Wzór Zellera: wyznacza dzień tygodnia w kalendarzu gregoriańskim.
// Wejście: q, a potem q dat w postaci: dzień, miesiąc, rok.
// Wyjście: dla każdej daty numer od 1 (poniedziałek) do 7 (niedziela).
'use strict';

const fs = require('node:fs');

function getDayOfWeek(day, month, year) {
  // Styczeń i luty to miesiące 13 i 14 poprzedniego roku.
  if (month <= 2) {
    month += 12;
    year--;
  }
  const monthShift = Math.floor((13 * (month + 1)) / 5);
  const leapYearCount =
    Math.floor(year / 4) - Math.floor(year / 100) + Math.floor(year / 400);
  const yearShift = year + leapYearCount;
  const daysSinceSaturday = (day + monthShift + yearShift) % 7;
  // Sobota wypada pięć dni po poniedziałku, od którego numerujemy.
  return ((daysSinceSaturday + 5) % 7) + 1;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [dateCount, ...numbers] = tokens.map(Number);
  for (let i = 0; i < dateCount; i++) {
    const [day, month, year] = numbers.slice(3 * i, 3 * i + 3);
    console.log(String(getDayOfWeek(day, month, year)));
  }
}

main();
