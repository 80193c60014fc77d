import {defineCases, formatLines, type TestCase} from '@cases';

function findOrderWithQueue(n: number, k: number): number[] {
  let queue = Array.from({length: n}, (_, index) => index + 1);
  const order: number[] = [];
  while (queue.length > 0) {
    const skipped = queue.splice(0, (k - 1) % queue.length);
    const [eliminated, ...remaining] = queue;
    order.push(eliminated);
    queue = remaining.concat(skipped);
  }
  return order;
}

function createCase(name: string, n: number, k: number): TestCase {
  const order = findOrderWithQueue(n, k);
  return {
    name,
    input: formatLines([[n, k]]),
    expected: formatLines([order[n - 1], order]),
  };
}

export default defineCases({
  input:
    'Liczba osób $n$ (od 1 do $10\\,000$) i długość wyliczanki $k$ (od 1 do $10^9$).',
  output:
    'W pierwszym wierszu numer zwycięzcy obliczony ze wzoru. W drugim wynik symulacji: numery osób w kolejności odpadania, ze zwycięzcą na końcu.',
  cases: [
    createCase('worked example', 8, 3),
    createCase('one person', 1, 5),
    createCase('k equal to 1', 6, 1),
    createCase('k equal to n', 7, 7),
    createCase('classic puzzle', 41, 3),
    createCase('n is a power of two', 64, 2),
    createCase('maximum k', 12, 1e9),
    createCase('large circle', 2000, 777),
  ],
});
