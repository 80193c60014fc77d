// Triangulacja Delaunaya: algorytm Bowyera-Watsona na liczbach całkowitych.
// Wejście: n, a potem n punktów x y o współrzędnych od -10000 do 10000.
// Wyjście: liczba trójkątów, a potem numery wierzchołków każdego z nich.
'use strict';

const fs = require('node:fs');

// Trójkąt to trzy numery punktów, przeciwnie do ruchu wskazówek zegara.
// Wierzchołek w nieskończoności stoi zawsze na końcu.
const INFINITE_VERTEX = -1;

function computeCross(a, b, c) {
  return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
}

function getSquaredDistance(a, b) {
  return (a.x - b.x) ** 2 + (a.y - b.y) ** 2;
}

function hasConflict(points, triangle, p) {
  const a = points[triangle[0]];
  const b = points[triangle[1]];
  const pa = getSquaredDistance(p, a);
  const pb = getSquaredDistance(p, b);
  const side = computeCross(p, a, b);
  if (triangle[2] === INFINITE_VERTEX) {
    // Punkt leży za krawędzią otoczki albo na niej, między końcami.
    return side > 0 || (side === 0 && pa + pb < getSquaredDistance(a, b));
  }
  const c = points[triangle[2]];
  // Te iloczyny mogą przekroczyć 2^53.
  const determinant =
    BigInt(pa) * BigInt(computeCross(p, b, c)) +
    BigInt(pb) * BigInt(computeCross(p, c, a)) +
    BigInt(getSquaredDistance(p, c)) * BigInt(side);
  return determinant > 0n;
}

function insertPoint(points, triangles, index) {
  const result = [];
  const edges = [];
  for (const triangle of triangles) {
    if (hasConflict(points, triangle, points[index])) {
      const [a, b, c] = triangle;
      edges.push([a, b], [b, c], [c, a]);
    } else {
      result.push(triangle);
    }
  }
  const edgeKeys = new Set(edges.map(([u, v]) => `${u} ${v}`));
  for (const [u, v] of edges) {
    // Krawędź brzegu wnęki występuje tylko w jednym kierunku.
    if (!edgeKeys.has(`${v} ${u}`)) {
      result.push(u === INFINITE_VERTEX ? [v, index, u] : [index, u, v]);
    }
  }
  return result;
}

function triangulateDelaunay(points) {
  // Na start potrzeba trzech punktów, które nie leżą na jednej prostej.
  const second = points.findIndex(p => getSquaredDistance(points[0], p) > 0);
  if (second === -1) {
    return [];
  }
  const third = points.findIndex(
    p => computeCross(points[0], points[second], p) !== 0,
  );
  if (third === -1) {
    return [];
  }

  let triangles = [
    [0, second, INFINITE_VERTEX],
    [second, 0, INFINITE_VERTEX],
  ];
  // Ponowne wstawienie punktu niczego nie zmienia.
  for (const index of [third, ...points.keys()]) {
    triangles = insertPoint(points, triangles, index);
  }
  return triangles.filter(triangle => !triangle.includes(INFINITE_VERTEX));
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, ...numbers] = tokens.map(Number);
  const points = Array.from({length: n}, (_, i) => ({
    x: numbers[2 * i],
    y: numbers[2 * i + 1],
  }));
  const lines = triangulateDelaunay(points)
    .map(triangle => triangle.toSorted((a, b) => a - b))
    .sort((a, b) => a[0] - b[0] || a[1] - b[1] || a[2] - b[2])
    .map(vertices => vertices.join(' '));
  console.log([lines.length, ...lines].join('\n'));
}

main();
