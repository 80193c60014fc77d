// Algorytm Stoera-Wagnera: minimalny przekrój grafu nieskierowanego.
// Wejście: n >= 2 i m, a potem m krawędzi u v w o nieujemnych wagach.
// Wyjście: waga przekroju, a pod nią wierzchołki jednej z jego stron.
'use strict';

const fs = require('node:fs');

// graph to symetryczna macierz wag.
function stoerWagner(graph) {
  const weights = graph.map(row => [...row]);
  // Pierwotne wierzchołki zawarte w każdym z tych, które pozostały.
  const groups = new Map(graph.map((_, v) => [v, [v]]));
  let best = {weight: Infinity, side: []};
  while (groups.size > 1) {
    const {s, t, cutWeight} = runPhase(weights, groups.keys());
    const side = groups.get(t);
    if (cutWeight < best.weight) {
      best = {weight: cutWeight, side: side.toSorted((a, b) => a - b)};
    }
    // Lżejszy przekrój nie rozdziela s i t, więc wolno je skleić.
    groups.get(s).push(...side);
    groups.delete(t);
    for (const v of groups.keys()) {
      weights[s][v] += weights[t][v];
      weights[v][s] = weights[s][v];
    }
  }
  return best;
}

// Zwraca dwa ostatnio wybrane wierzchołki i wagę przekroju fazy.
function runPhase(weights, vertices) {
  const attachments = new Array(weights.length).fill(0);
  const remaining = [...vertices];
  const order = [];
  while (remaining.length > 0) {
    const u = remaining.reduce((best, v) =>
      attachments[v] > attachments[best] ? v : best,
    );
    remaining.splice(remaining.indexOf(u), 1);
    order.push(u);
    for (const v of remaining) {
      attachments[v] += weights[u][v];
    }
  }
  const [s, t] = order.slice(-2);
  return {s, t, cutWeight: attachments[t]};
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, ...edgeData] = tokens.map(Number);
  const graph = Array.from({length: n}, () => new Array(n).fill(0));
  for (let i = 0; i < m; i++) {
    const [u, v, weight] = edgeData.slice(3 * i, 3 * i + 3);
    graph[u][v] += weight;
    graph[v][u] += weight;
  }

  const cut = stoerWagner(graph);

  console.log(String(cut.weight));
  console.log(cut.side.join(' '));
}

main();
