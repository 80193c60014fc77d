// Scalanie k ciągów niemalejących za pomocą kopca.
// Wejście: k, a potem dla każdego ciągu jego długość i elementy.
// Wyjście: scalony ciąg w jednym wierszu.
'use strict';

const fs = require('node:fs');

function kWayMerge(sequences) {
  const heap = [];
  for (const [source, sequence] of sequences.entries()) {
    if (sequence.length > 0) {
      heap.push({value: sequence[0], source, index: 0});
    }
  }
  for (let i = Math.floor(heap.length / 2) - 1; i >= 0; i--) {
    siftDown(heap, i);
  }

  const merged = [];
  while (heap.length > 0) {
    const head = heap[0];
    merged.push(head.value);
    // Do korzenia trafia następca z ciągu, a gdy go brak, ostatni liść.
    head.index++;
    if (head.index < sequences[head.source].length) {
      head.value = sequences[head.source][head.index];
    } else {
      heap[0] = heap.at(-1);
      heap.pop();
    }
    siftDown(heap, 0);
  }
  return merged;
}

// Remis rozstrzyga numer ciągu, dzięki czemu scalanie jest stabilne.
function isLess(left, right) {
  if (left.value !== right.value) {
    return left.value < right.value;
  }
  return left.source < right.source;
}

function siftDown(heap, parent) {
  while (2 * parent + 1 < heap.length) {
    let child = 2 * parent + 1;
    if (child + 1 < heap.length && isLess(heap[child + 1], heap[child])) {
      child++;
    }
    if (!isLess(heap[child], heap[parent])) {
      break;
    }
    [heap[parent], heap[child]] = [heap[child], heap[parent]];
    parent = child;
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  let position = 0;
  const readNumber = () => Number(tokens[position++]);
  const readSequence = () => Array.from({length: readNumber()}, readNumber);
  const sequences = Array.from({length: readNumber()}, readSequence);
  console.log(kWayMerge(sequences).join(' '));
}

main();
