import {createRandom} from '@cases';
import {overlay} from '@kit';
import {
  InputError,
  defineExample,
  defineIntegerField,
  formatCount,
  formatDecimal,
  type Steps,
} from '@player';
import {cloneDeep} from '@tools/player/model/cloneDeep';
import {recordRandomTrace, recordTrace} from '@tools/player/model/trace';

const example = defineExample({
  title: 'Liczenie',
  fields: {
    limit: defineIntegerField({label: 'Granica', default: 3, min: 1, max: 20}),
  },
  pseudocode: [],
  *run({limit}): Steps<number[]> {
    if (limit % 2 === 0) {
      throw new InputError('Podaj liczbę nieparzystą.');
    }
    const state: number[] = [];
    for (let value = 1; value <= limit; value++) {
      state.push(value);
      yield {
        state,
        message: `Dopisujemy ${value}.`,
        counters: value === 2 ? {Parzyste: 1} : {},
      };
    }
  },
  draw: () => overlay(),
  maxSteps: 3,
});

test('each step keeps the state of its own moment', () => {
  expect(
    recordTrace(example, {limit: 3}).steps.map(step => step.state),
  ).toEqual([[1], [1, 2], [1, 2, 3]]);
});

test('every step lists every counter', () => {
  expect(
    recordTrace(example, {limit: 3}).steps.map(step => step.counters),
  ).toEqual([{Parzyste: '–'}, {Parzyste: 1}, {Parzyste: 1}]);
});

test('an input past the step limit is refused', () => {
  expect(() => recordTrace(example, {limit: 5})).toThrow(
    'liczba kroków przekracza 3',
  );
});

test('random inputs are retried until one is accepted', () => {
  const random = createRandom(1);
  const limits = random.array(
    20,
    () => recordRandomTrace(example, {}, ['limit'], random).input.limit,
  );
  expect(new Set(limits)).toEqual(new Set([1, 3]));
});

describe('cloneDeep', () => {
  class ListNode {
    next: ListNode = this;
  }

  test('preserves prototypes', () => {
    expect(cloneDeep(new ListNode())).toBeInstanceOf(ListNode);
  });

  test('preserves cycles', () => {
    const clone = cloneDeep(new ListNode());
    expect(clone.next).toBe(clone);
  });

  test('keys a Map by the cloned objects', () => {
    const node = new ListNode();
    const clone = cloneDeep({node, depths: new Map([[node, 1]])});
    expect([clone.depths.get(clone.node), clone.depths.get(node)]).toEqual([
      1,
      undefined,
    ]);
  });
});

test.each([
  [-1.256, '−1,26'],
  [-0.001, '0'],
  [12000, '12000'],
  [Infinity, '∞'],
])('formatDecimal writes %d as %s', (value, expected) => {
  expect(formatDecimal(value, 2)).toBe(expected);
});

test.each([
  '0 zamian',
  '1 zamiana',
  '2 zamiany',
  '12 zamian',
  '21 zamian',
  '22 zamiany',
])('formatCount writes %s', expected => {
  expect(
    formatCount(parseInt(expected, 10), 'zamiana', 'zamiany', 'zamian'),
  ).toBe(expected);
});
