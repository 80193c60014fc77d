// Programowanie dynamiczne na maskach bitowych: najtańszy przydział zadań.
// Wejście: n (najwyżej 20), a potem koszty n zadań dla każdej z n osób.
// Wyjście: najmniejszy łączny koszt, a pod nim zadania kolejnych osób.
'use strict';

const fs = require('node:fs');

function assignTasks(costs) {
  const n = costs.length;
  const fullMask = (1 << n) - 1;
  const bestCosts = new Float64Array(fullMask + 1);
  const lastTasks = new Uint8Array(fullMask + 1);
  for (let mask = 1; mask <= fullMask; mask++) {
    // Zadania z maski dostało tyle pierwszych osób, ile ma ona jedynek.
    const person = countBits(mask) - 1;
    bestCosts[mask] = Infinity;
    for (let task = 0; task < n; task++) {
      const bit = 1 << task;
      if ((mask & bit) === 0) {
        continue;
      }
      const cost = bestCosts[mask ^ bit] + costs[person][task];
      if (cost < bestCosts[mask]) {
        bestCosts[mask] = cost;
        lastTasks[mask] = task;
      }
    }
  }

  // Cofamy zapamiętane wybory, od ostatniej osoby do pierwszej.
  const tasks = [];
  let remaining = fullMask;
  while (remaining !== 0) {
    tasks.push(lastTasks[remaining]);
    remaining ^= 1 << lastTasks[remaining];
  }
  return {cost: bestCosts[fullMask], tasks: tasks.reverse()};
}

function countBits(mask) {
  let count = 0;
  // Każdy obrót pętli gasi najmłodszą jedynkę.
  for (let rest = mask; rest !== 0; rest &= rest - 1) {
    count++;
  }
  return count;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, ...numbers] = tokens.map(Number);
  const costs = Array.from({length: n}, (_, person) =>
    numbers.slice(person * n, (person + 1) * n),
  );
  const {cost, tasks} = assignTasks(costs);
  console.log(`${cost}\n${tasks.join(' ')}`);
}

main();
