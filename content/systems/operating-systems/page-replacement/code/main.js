// Zastępowanie stron: liczy braki stron dla czterech reguł wyboru ofiary.
// Wejście: n i liczba ramek k, a potem n numerów stron.
// Wyjście: liczby braków dla FIFO, LRU, OPT i algorytmu zegarowego.
'use strict';

const fs = require('node:fs');

const POLICIES = ['fifo', 'lru', 'opt'];

function findNextUse(pages, time) {
  const nextUse = pages.indexOf(pages[time], time + 1);
  return nextUse === -1 ? pages.length : nextUse;
}

function countPageFaults(pages, frameCount, policy) {
  const frames = new Array(frameCount).fill(null);
  // Ofiarę wskazuje najmniejszy klucz, więc puste ramki idą pierwsze.
  const keys = new Array(frameCount).fill(-1);
  let faultCount = 0;
  for (const [time, page] of pages.entries()) {
    let frame = frames.indexOf(page);
    if (frame === -1) {
      faultCount++;
      frame = keys.indexOf(keys.reduce((a, b) => Math.min(a, b)));
      frames[frame] = page;
      keys[frame] = time;
    }
    if (policy === 'lru') {
      keys[frame] = time;
    } else if (policy === 'opt') {
      keys[frame] = pages.length - findNextUse(pages, time);
    }
  }
  return faultCount;
}

function countClockFaults(pages, frameCount) {
  const frames = new Array(frameCount).fill(null);
  const referenced = new Array(frameCount).fill(false);
  let hand = 0;
  let faultCount = 0;
  for (const page of pages) {
    let frame = frames.indexOf(page);
    if (frame === -1) {
      faultCount++;
      // Najpóźniej po pełnym obiegu wskazówka trafi na wyzerowany bit.
      while (referenced[hand]) {
        referenced[hand] = false;
        hand = (hand + 1) % frameCount;
      }
      frame = hand;
      frames[frame] = page;
      hand = (hand + 1) % frameCount;
    }
    referenced[frame] = true;
  }
  return faultCount;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [, frameCount, ...pages] = tokens.map(Number);
  const faultCounts = [
    ...POLICIES.map(policy => countPageFaults(pages, frameCount, policy)),
    countClockFaults(pages, frameCount),
  ];
  console.log(faultCounts.join(' '));
}

main();
