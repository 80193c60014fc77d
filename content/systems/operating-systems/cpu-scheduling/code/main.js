// Przydział procesora: symulacja FCFS, SJF, SRTF i Round Robin.
// Wejście: n i kwant, potem n par (zgłoszenie, praca) w kolejności zgłoszeń.
// Wyjście: dla każdej strategii wiersz z czasami oczekiwania procesów.
'use strict';

const fs = require('node:fs');

const POLICIES = ['fcfs', 'sjf', 'srtf', 'roundRobin'];

function takeProcess(ready, remaining, policy) {
  if (policy === 'fcfs' || policy === 'roundRobin') {
    return ready.shift();
  }
  // Remis wygrywa mniejszy numer, czyli wcześniejsze zgłoszenie.
  const isShorter = (a, b) =>
    remaining[a] === remaining[b] ? a < b : remaining[a] < remaining[b];
  const best = ready.reduce((a, b) => (isShorter(a, b) ? a : b));
  ready.splice(ready.indexOf(best), 1);
  return best;
}

// Zwraca czasy oczekiwania procesów podanych w kolejności zgłoszeń.
function scheduleProcesses(processes, policy, quantum) {
  const n = processes.length;
  const remaining = processes.map(({burst}) => burst);
  const waitingTimes = new Array(n).fill(0);
  const ready = [];
  let next = 0;
  let time = 0;

  function admitArrivals() {
    while (next < n && processes[next].arrival <= time) {
      ready.push(next++);
    }
  }

  while (ready.length > 0 || next < n) {
    if (ready.length === 0) {
      time = processes[next].arrival;
      admitArrivals();
    }
    const current = takeProcess(ready, remaining, policy);

    let duration = remaining[current];
    if (policy === 'roundRobin') {
      duration = Math.min(duration, quantum);
    } else if (policy === 'srtf' && next < n) {
      duration = Math.min(duration, processes[next].arrival - time);
    }
    time += duration;
    remaining[current] -= duration;

    // Nowe procesy stają w kolejce przed wywłaszczonym.
    admitArrivals();
    if (remaining[current] > 0) {
      ready.push(current);
    } else {
      const {arrival, burst} = processes[current];
      waitingTimes[current] = time - arrival - burst;
    }
  }
  return waitingTimes;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, quantum, ...times] = tokens.map(Number);
  const processes = Array.from({length: n}, (_, i) => ({
    arrival: times[2 * i],
    burst: times[2 * i + 1],
  }));
  for (const policy of POLICIES) {
    console.log(scheduleProcesses(processes, policy, quantum).join(' '));
  }
}

main();
