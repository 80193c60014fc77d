// CRC-32: oblicza sumę kontrolną stosowaną w formatach ZIP i PNG.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: suma zapisana ośmioma cyframi szesnastkowymi.
'use strict';

const fs = require('node:fs');

const REVERSED_POLYNOMIAL = 0xedb88320;

// Wykonuje osiem kroków dzielenia dla rejestru równego `index`.
function computeTableEntry(index) {
  let entry = index;
  for (let step = 0; step < 8; step++) {
    entry = entry & 1 ? (entry >>> 1) ^ REVERSED_POLYNOMIAL : entry >>> 1;
  }
  return entry;
}

const TABLE = Uint32Array.from({length: 256}, (_, i) => computeTableEntry(i));

function computeCrc32(data) {
  // Dzięki jedynkom na starcie liczą się też początkowe bajty zerowe.
  let crc = 0xffffffff;
  for (const byte of data) {
    crc = (crc >>> 8) ^ TABLE[(crc ^ byte) & 0xff];
  }
  // Negacja daje liczbę ze znakiem; >>> 0 odczytuje te same bity bez znaku.
  return ~crc >>> 0;
}

function main() {
  const [line] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  console.log(computeCrc32(Buffer.from(line)).toString(16).padStart(8, '0'));
}

main();
