import {createRandom} from '@cases';

test('seed 1 gives the reference Mulberry32 sequence', () => {
  const random = createRandom(1);
  expect([random.real(), random.real()]).toEqual([
    0.6270739405881613, 0.002735721180215478,
  ]);
});

test('integers cover exactly the inclusive range', () => {
  const values = createRandom(1).integers(200, -2, 2);
  expect(new Set(values)).toEqual(new Set([-2, -1, 0, 1, 2]));
});

test('integers from a range wider than 32 bits have random low bits', () => {
  const values = createRandom(1).integers(50, 0, 2 ** 50 - 1);
  expect(new Set(values.map(value => value % 2))).toEqual(new Set([0, 1]));
});

test('bigInteger is exact beyond 2^53', () => {
  const random = createRandom(1);
  const minimum = 10n ** 18n;
  const values = random.array(50, () =>
    random.bigInteger(minimum, minimum + 1n),
  );
  expect(new Set(values.map(value => Number(value - minimum)))).toEqual(
    new Set([0, 1]),
  );
});

test('integer rejects an empty range', () => {
  expect(() => createRandom(1).integer(2, 1)).toThrow(RangeError);
});

test('shuffle reaches every permutation', () => {
  const random = createRandom(1);
  const orders = random.array(100, () => random.shuffle([1, 2, 3]).join(''));
  expect(new Set(orders)).toEqual(
    new Set(['123', '132', '213', '231', '312', '321']),
  );
});

test('shuffle leaves its argument unchanged', () => {
  const items = [1, 2, 3, 4, 5];
  createRandom(1).shuffle(items);
  expect(items).toEqual([1, 2, 3, 4, 5]);
});
