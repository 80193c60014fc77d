import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

/**
 * Completes one bin at a time, always with the largest item that still fits.
 * This yields the same bins as first fit decreasing, with no search over bins.
 */
function fillBinsSequentially(sizes: number[], capacity: number): number[][] {
  const bins: number[][] = [];
  let unpacked = sizes.toSorted((a, b) => b - a);
  while (unpacked.length > 0) {
    const bin: number[] = [];
    const skipped: number[] = [];
    let freeSpace = capacity;
    for (const size of unpacked) {
      if (size <= freeSpace) {
        bin.push(size);
        freeSpace -= size;
      } else {
        skipped.push(size);
      }
    }
    bins.push(bin);
    unpacked = skipped;
  }
  return bins;
}

function createCase(name: string, capacity: number, sizes: number[]): TestCase {
  const input = formatLines([[sizes.length, capacity], sizes]);
  if (sizes.some(size => size > capacity)) {
    return {name, input, expected: 'BRAK\n'};
  }
  const bins = fillBinsSequentially(sizes, capacity);
  return {name, input, expected: formatLines([bins.length, ...bins])};
}

export default defineCases({
  input:
    'Liczba przedmiotów $n \\ge 0$ i pojemność $C$, a po nich $n$ rozmiarów. Pojemność i rozmiary to liczby całkowite od $1$ do $10^9$.',
  output:
    'Liczba pojemników zużytych przez FFD, a pod nią po jednym wierszu na pojemnik: rozmiary przedmiotów w kolejności wkładania. Jeśli któryś przedmiot jest większy od $C$, tylko słowo `BRAK`.',
  cases: [
    createCase('worked example', 10, [2, 3, 7, 6, 4, 3, 8, 5]),
    createCase('no items', 10, []),
    createCase('item larger than the capacity', 10, [3, 11, 4]),
    createCase('items equal to the capacity', 1e9, [1e9, 1, 1e9, 1e9]),
    createCase('suboptimal result', 10, [5, 4, 4, 3, 2, 2]),
    createCase('first fit differs from best fit', 20, [1, 9, 14, 9]),
    createCase('many equal sizes', 12, random.integers(200, 1, 7)),
    createCase('1,500 random sizes', 1e9, random.integers(1500, 1, 7e8)),
  ],
});
