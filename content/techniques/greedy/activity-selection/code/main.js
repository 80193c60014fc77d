// Wybór zajęć: najliczniejszy zbiór rozłącznych przedziałów [początek, koniec).
// Wejście: n, a potem n par „początek koniec”.
// Wyjście: liczba wybranych zajęć, a pod nią ich przedziały.
'use strict';

const fs = require('node:fs');

function selectActivities(activities) {
  const selected = [];
  let lastEnd = -Infinity;
  // Najwcześniejszy koniec zostawia najwięcej czasu następnym zajęciom.
  for (const activity of activities.toSorted((a, b) => a.end - b.end)) {
    // Równość jest dozwolona: koniec nie należy do przedziału.
    if (activity.start >= lastEnd) {
      selected.push(activity);
      lastEnd = activity.end;
    }
  }
  return selected;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [count, ...times] = tokens.map(Number);
  const activities = Array.from({length: count}, (_, i) => ({
    start: times[2 * i],
    end: times[2 * i + 1],
  }));
  const selected = selectActivities(activities);
  const lines = selected.map(({start, end}) => `${start} ${end}`);
  console.log([selected.length, ...lines].join('\n'));
}

main();
