// Najmniejszy okrąg otaczający: dodaje punkty w losowej kolejności.
// Wejście: n (co najmniej 1), a potem n punktów x y od -10000 do 10000.
// Wyjście: środek okręgu, a pod nim promień.
'use strict';

const fs = require('node:fs');

const MULTIPLIER = 48271;
const MODULUS = 2 ** 31 - 1;
const DEFAULT_SEED = 1;

// Koło w(x^2 + y^2) <= ux + vy, gdzie x i y liczymy od punktu origin.
// Iloczyny przekraczają 2^53, więc współrzędne są typu BigInt.
function containsPoint({origin, u, v, w}, point) {
  const x = point.x - origin.x;
  const y = point.y - origin.y;
  return w * (x * x + y * y) <= u * x + v * y;
}

function createDiameterCircle(a, b) {
  return {origin: a, u: b.x - a.x, v: b.y - a.y, w: 1n};
}

function createCircumcircle(a, b, c) {
  const [bx, by] = [b.x - a.x, b.y - a.y];
  const [cx, cy] = [c.x - a.x, c.y - a.y];
  const u = (bx * bx + by * by) * cy - (cx * cx + cy * cy) * by;
  const v = (cx * cx + cy * cy) * bx - (bx * bx + by * by) * cx;
  const w = bx * cy - by * cx;
  // Ujemne w odwróciłoby nierówność opisującą koło.
  return w > 0n ? {origin: a, u, v, w} : {origin: a, u: -u, v: -v, w: -w};
}

// Tasuje za pomocą generatora Lehmera; 0 < seed < MODULUS.
function shufflePoints(points, seed) {
  let state = seed;
  for (let i = points.length - 1; i > 0; i--) {
    state = (state * MULTIPLIER) % MODULUS;
    const j = state % (i + 1);
    [points[i], points[j]] = [points[j], points[i]];
  }
}

// Okrąg przez points[i] oraz points[j], który otacza punkty sprzed j.
function encloseWithTwoPoints(points, i, j) {
  let circle = createDiameterCircle(points[i], points[j]);
  for (let k = 0; k < j; k++) {
    if (!containsPoint(circle, points[k])) {
      circle = createCircumcircle(points[i], points[j], points[k]);
    }
  }
  return circle;
}

// Okrąg przez points[i], który otacza wszystkie wcześniejsze punkty.
function encloseWithOnePoint(points, i) {
  let circle = createDiameterCircle(points[i], points[i]);
  for (let j = 0; j < i; j++) {
    if (!containsPoint(circle, points[j])) {
      circle = encloseWithTwoPoints(points, i, j);
    }
  }
  return circle;
}

// Zmienia kolejność punktów.
function findEnclosingCircle(points, seed) {
  shufflePoints(points, seed);
  let circle = createDiameterCircle(points[0], points[0]);
  for (let i = 1; i < points.length; i++) {
    if (!containsPoint(circle, points[i])) {
      circle = encloseWithOnePoint(points, i);
    }
  }
  return circle;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const points = Array.from({length: Number(tokens[0])}, (_, i) => ({
    x: BigInt(tokens[2 * i + 1]),
    y: BigInt(tokens[2 * i + 2]),
  }));
  const {origin, u, v, w} = findEnclosingCircle(points, DEFAULT_SEED);
  const dx = Number(u) / Number(2n * w);
  const dy = Number(v) / Number(2n * w);
  const centerX = Number(origin.x) + dx;
  const centerY = Number(origin.y) + dy;
  console.log(centerX.toFixed(4), centerY.toFixed(4));
  console.log(Math.hypot(dx, dy).toFixed(4));
}

main();
