// Metoda Gaussa: wyznacza datę Wielkanocy w kalendarzu gregoriańskim.
// Wejście: q, a potem q lat, od roku 1583 wzwyż.
// Wyjście: dla każdego roku dzień i miesiąc Wielkanocy.
'use strict';

const fs = require('node:fs');

function getEasterDate(year) {
  // Przesunięcia pełni i dni tygodnia (M i N) zależą tylko od stulecia.
  const century = Math.floor(year / 100);
  const solarCorrection = century - Math.floor(century / 4);
  const lunarCorrection = Math.floor((8 * century + 13) / 25);
  const moonShift = (15 + solarCorrection - lunarCorrection) % 30;
  const weekShift = (4 + solarCorrection) % 7;

  // Pełnia paschalna wypada d dni po 21 marca.
  const a = year % 19;
  let d = (19 * a + moonShift) % 30;
  // Nie może wypaść po 18 kwietnia ani powtórzyć daty w cyklu 19 lat.
  if (d === 29 || (d === 28 && a > 10)) {
    d--;
  }

  // Od dnia po pełni do niedzieli brakuje e dni.
  const e = (2 * (year % 4) + 4 * (year % 7) + 6 * d + weekShift) % 7;
  const marchDay = 22 + d + e;
  if (marchDay <= 31) {
    return {day: marchDay, month: 3};
  }
  return {day: marchDay - 31, month: 4};
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  for (const year of tokens.slice(1).map(Number)) {
    const {day, month} = getEasterDate(year);
    console.log(`${day} ${month}`);
  }
}

main();
