// Problem komiwojażera: dokładny algorytm Helda-Karpa.
// Wejście: n, a potem macierz odległości n na n.
// Wyjście: długość najkrótszej trasy, a pod nią kolejne miasta od 0 do 0.
'use strict';

const fs = require('node:fs');

// Miasto 0 nie należy do żadnego zbioru, więc nie potrzebuje bitu.
function getCityBit(city) {
  return city === 0 ? 0 : 1 << (city - 1);
}

function heldKarp(weights) {
  const cities = [...weights.keys()];
  const maskCount = 1 << (cities.length - 1);
  // costs[u][mask]: najkrótszy przejazd z u przez miasta z maski do 0.
  const costs = cities.map(() => new Float64Array(maskCount).fill(Infinity));
  const successors = cities.map(() => new Uint8Array(maskCount));
  for (const u of cities) {
    costs[u][0] = weights[u][0];
  }
  // Maska bez jednego miasta jest mniejsza, a więc już policzona.
  for (let mask = 1; mask < maskCount; mask++) {
    const members = cities.filter(v => mask & getCityBit(v));
    for (const u of cities) {
      if (mask & getCityBit(u)) {
        continue;
      }
      for (const v of members) {
        const cost = weights[u][v] + costs[v][mask ^ getCityBit(v)];
        if (cost < costs[u][mask]) {
          costs[u][mask] = cost;
          successors[u][mask] = v;
        }
      }
    }
  }

  const tour = [0];
  let remaining = maskCount - 1;
  while (remaining !== 0) {
    const city = successors[tour.at(-1)][remaining];
    tour.push(city);
    remaining ^= getCityBit(city);
  }
  return {cost: costs[0][maskCount - 1], tour: [...tour, 0]};
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, ...cells] = tokens.map(Number);
  const weights = Array.from({length: n}, () => cells.splice(0, n));

  const {cost, tour} = heldKarp(weights);

  console.log(`${cost}\n${tour.join(' ')}`);
}

main();
