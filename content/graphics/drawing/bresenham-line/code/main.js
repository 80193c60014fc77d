// Algorytm Bresenhama: wyznacza piksele leżące najbliżej odcinka AB.
// Wejście: q, a potem q odcinków (całkowite współrzędne końców A i B).
// Wyjście: dla każdego odcinka liczba pikseli i ich pary x y od A do B.
'use strict';

const fs = require('node:fs');

function addStep(pixel, step) {
  return {x: pixel.x + step.x, y: pixel.y + step.y};
}

function computeBresenhamLine(a, b) {
  const width = Math.abs(b.x - a.x);
  const height = Math.abs(b.y - a.y);
  const n = Math.max(width, height);
  const m = Math.min(width, height);
  const diagonal = {x: Math.sign(b.x - a.x), y: Math.sign(b.y - a.y)};
  const straight =
    width >= height ? {x: diagonal.x, y: 0} : {x: 0, y: diagonal.y};

  const pixels = [a];
  // Dodatnia wartość oznacza, że bliżej odcinka leży piksel na ukos.
  let decision = 2 * m - n;
  for (let i = 0; i < n; i++) {
    if (decision > 0) {
      pixels.push(addStep(pixels[i], diagonal));
      decision += 2 * (m - n);
    } else {
      pixels.push(addStep(pixels[i], straight));
      decision += 2 * m;
    }
  }
  return pixels;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readNumber = () => Number(tokens.next().value);
  const segmentCount = readNumber();
  for (let i = 0; i < segmentCount; i++) {
    const a = {x: readNumber(), y: readNumber()};
    const b = {x: readNumber(), y: readNumber()};
    const pixels = computeBresenhamLine(a, b);
    console.log(pixels.length);
    console.log(pixels.map(({x, y}) => `${x} ${y}`).join('\n'));
  }
}

main();
