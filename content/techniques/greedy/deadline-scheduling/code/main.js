// Szeregowanie jednodniowych zadań z terminami: plan o największym zysku.
// Wejście: n, a potem n par „termin zysk” (liczby dodatnie).
// Wyjście: łączny zysk, a pod nim numery zadań w kolejności wykonywania.
'use strict';

const fs = require('node:fs');

// Zwraca ostatni wolny dzień nie późniejszy niż day albo wartownika 0.
function findFreeDay(parents, day) {
  while (parents[day] !== day) {
    // Skracamy ścieżkę, żeby następne szukanie trwało krócej.
    parents[day] = parents[parents[day]];
    day = parents[day];
  }
  return day;
}

// Zwraca wybrane zadania w kolejności wykonywania.
function scheduleJobs(jobs) {
  const n = jobs.length;
  const slots = new Array(n + 1).fill(null);
  const parents = Array.from({length: n + 1}, (_, day) => day);
  for (const job of jobs.toSorted((a, b) => b.profit - a.profit)) {
    // Na n zadań wystarczy n dni, więc dalsze terminy obcinamy.
    const day = findFreeDay(parents, Math.min(job.deadline, n));
    if (day > 0) {
      slots[day] = job;
      parents[day] = day - 1;
    }
  }
  return slots.filter(job => job !== null);
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, ...numbers] = tokens.map(Number);
  const jobs = Array.from({length: n}, (_, id) => ({
    id,
    deadline: numbers[2 * id],
    profit: numbers[2 * id + 1],
  }));
  const schedule = scheduleJobs(jobs);
  const totalProfit = schedule.reduce((sum, job) => sum + job.profit, 0);
  console.log(`${totalProfit}\n${schedule.map(job => job.id).join(' ')}`);
}

main();
