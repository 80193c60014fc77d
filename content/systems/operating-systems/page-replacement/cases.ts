import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(362);

/** A page is resident if it is among the last `frameCount` loaded ones. */
function countFifoFaults(pages: number[], frameCount: number): number {
  const loads: number[] = [];
  for (const page of pages) {
    if (!loads.slice(-frameCount).includes(page)) {
      loads.push(page);
    }
  }
  return loads.length;
}

/** A reference faults if its reuse distance exceeds `frameCount`. */
function countLruFaults(pages: number[], frameCount: number): number {
  return pages.filter((page, time) => {
    const lastUse = time === 0 ? -1 : pages.lastIndexOf(page, time - 1);
    return (
      lastUse === -1 || new Set(pages.slice(lastUse, time)).size > frameCount
    );
  }).length;
}

/** Tries every victim. A set of resident pages is a bit mask. */
function countMinimumFaults(pages: number[], frameCount: number): number {
  const distinctPages = [...new Set(pages)];
  const pageBits = distinctPages.map((_, index) => 1 << index);

  function getSuccessors(mask: number, pageBit: number): number[] {
    const residentBits = pageBits.filter(bit => mask & bit);
    return mask & pageBit || residentBits.length < frameCount
      ? [mask | pageBit]
      : residentBits.map(victimBit => (mask ^ victimBit) | pageBit);
  }

  let costs = new Map([[0, 0]]);
  for (const page of pages) {
    const pageBit = pageBits[distinctPages.indexOf(page)];
    const nextCosts = new Map<number, number>();
    for (const [mask, cost] of costs) {
      const nextCost = mask & pageBit ? cost : cost + 1;
      for (const next of getSuccessors(mask, pageBit)) {
        nextCosts.set(
          next,
          Math.min(nextCost, nextCosts.get(next) ?? Infinity),
        );
      }
    }
    costs = nextCosts;
  }
  return Math.min(...costs.values());
}

/** The queue formulation of the clock: a referenced page moves to the tail. */
function countSecondChanceFaults(pages: number[], frameCount: number): number {
  const queue: number[] = [];
  const referenced = new Set<number>();
  let faultCount = 0;
  for (const page of pages) {
    if (!queue.includes(page)) {
      faultCount++;
      while (queue.length === frameCount) {
        const [oldest] = queue.splice(0, 1);
        if (referenced.delete(oldest)) {
          queue.push(oldest);
        }
      }
      queue.push(page);
    }
    referenced.add(page);
  }
  return faultCount;
}

function createCase(
  name: string,
  frameCount: number,
  pages: number[],
): TestCase {
  const faultCounts = [
    countFifoFaults(pages, frameCount),
    countLruFaults(pages, frameCount),
    countMinimumFaults(pages, frameCount),
    countSecondChanceFaults(pages, frameCount),
  ];
  return {
    name,
    input: formatLines([[pages.length, frameCount], pages]),
    expected: formatLines([faultCounts]),
  };
}

export default defineCases({
  input:
    'Liczba odwołań $n$ i liczba ramek $k \\ge 1$, a po nich $n$ numerów stron z zakresu od 0 do $10^9$.',
  output:
    'Cztery liczby braków stron w jednym wierszu: dla FIFO, LRU, OPT i algorytmu zegarowego.',
  cases: [
    {
      name: 'worked example',
      input: '12 3\n1 2 3 1 4 5 1 2 5 2 3 5\n',
      expected: '9 7 6 8\n',
    },
    {
      name: "Belady's anomaly with four frames",
      input: '12 4\n1 2 3 4 1 2 5 1 2 3 4 5\n',
      expected: '10 8 6 10\n',
    },
    createCase('no references', 2, []),
    createCase('one frame and page 0', 1, [0, 0, 7, 0, 7, 7]),
    createCase('more frames than pages', 6, [1e9, 0, 5, 0, 1e9, 5]),
    createCase('short random', 3, random.integers(20, 0, 5)),
    createCase('large', 5, random.integers(4000, 0, 7)),
  ],
});
