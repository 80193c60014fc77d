// Ścieżka krytyczna: najkrótszy czas projektu złożonego z zależnych zadań.
// Wejście: n i m, czasy n zadań, a potem m par u v (v czeka na koniec u).
// Wyjście: czas, najwcześniejsze starty, zapasy i ścieżka albo BRAK (cykl).
'use strict';

const fs = require('node:fs');

// graph[u] to następniki zadania u. Zwraca null, gdy zależności tworzą cykl.
function findCriticalPath(graph, durations) {
  const n = graph.length;
  const order = sortTopologically(graph);
  if (order.length < n) {
    return null;
  }

  // W przód: zadanie czeka na ostatni ze swoich poprzedników.
  const earliest = new Array(n).fill(0);
  let totalTime = 0;
  for (const u of order) {
    const finish = earliest[u] + durations[u];
    totalTime = Math.max(totalTime, finish);
    for (const v of graph[u]) {
      earliest[v] = Math.max(earliest[v], finish);
    }
  }

  // Wstecz: zadanie musi zdążyć przed najpilniejszym następnikiem.
  const latest = new Array(n).fill(0);
  const nextTask = new Array(n).fill(null);
  for (const u of order.toReversed()) {
    let deadline = totalTime;
    for (const v of graph[u]) {
      if (latest[v] < deadline) {
        deadline = latest[v];
        nextTask[u] = v;
      }
    }
    latest[u] = deadline - durations[u];
  }

  // Ścieżkę otwiera zadanie, które musi ruszyć w chwili 0.
  const path = [];
  for (let v = latest.indexOf(0); v !== null; v = nextTask[v]) {
    path.push(v);
  }
  const slacks = latest.map((start, v) => start - earliest[v]);
  return {totalTime, earliest, slacks, path};
}

// Gdy graf ma cykl, wynik nie zawiera wszystkich wierzchołków.
function sortTopologically(graph) {
  const inDegrees = new Array(graph.length).fill(0);
  for (const v of graph.flat()) {
    inDegrees[v]++;
  }
  const order = [...graph.keys()].filter(v => inDegrees[v] === 0);
  for (let i = 0; i < order.length; i++) {
    for (const v of graph[order[i]]) {
      if (--inDegrees[v] === 0) {
        order.push(v);
      }
    }
  }
  return order;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, m, ...numbers] = tokens.map(Number);
  const durations = numbers.slice(0, n);
  const edgeData = numbers.slice(n);
  const graph = Array.from({length: n}, () => []);
  for (let i = 0; i < m; i++) {
    graph[edgeData[2 * i]].push(edgeData[2 * i + 1]);
  }

  const schedule = findCriticalPath(graph, durations);

  if (schedule === null) {
    console.log('BRAK');
    return;
  }
  console.log(schedule.totalTime);
  console.log(schedule.earliest.join(' '));
  console.log(schedule.slacks.join(' '));
  console.log(schedule.path.join(' '));
}

main();
