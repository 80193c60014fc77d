import {
  drawBuckets,
  drawLinkedList,
  drawSkipList,
  getCenter,
  hasOverlap,
  inflateBox,
  type LinkedListOptions,
  type Point,
} from '@kit';
import {getArrowTips, getLabel, getTexts} from '../queries';
import {getLineStrokes, getLines} from './fixtures';

/** Reads the drawn links back from their geometry, as sorted `from>to` texts. */
function traceLinks(length: number, options: LinkedListOptions): string[] {
  const indexes = Array.from({length}, (_, index) => index);
  const drawing = drawLinkedList(indexes, options);
  const findNode = (point: Point): number | string =>
    indexes.find(index =>
      hasOverlap(
        inflateBox({...point, width: 0, height: 0}, 2),
        drawing.getNodeBox(index),
      ),
    ) ?? 'null';
  const tips = getArrowTips(drawing);
  return getLines(drawing)
    .map(([start], index) => `${findNode(start)}>${findNode(tips[index])}`)
    .sort();
}

describe('drawLinkedList', () => {
  test.each<[string, LinkedListOptions, string]>([
    ['a singly linked list', {}, '0>1 1>2 2>null'],
    ['a doubly linked list', {doubly: true}, '0>1 1>0 1>2 2>1 2>null'],
    ['a circular list', {circular: true}, '0>1 1>2 2>0'],
    [
      'a wrapped circular doubly linked list',
      {doubly: true, circular: true, maxWidth: 130},
      '0>1 0>2 1>0 1>2 2>0 2>1',
    ],
    ['a list with a detached node', {detached: [1]}, '0>2 2>null'],
    ['a half-reversed list', {next: {0: null, 1: 0}}, '1>0 2>null'],
    [
      'a list with an added link',
      {links: [{from: 0, to: 2}]},
      '0>1 0>2 1>2 2>null',
    ],
  ])('links %s', (_, options, expected) => {
    expect(traceLinks(3, options)).toEqual(expected.split(' '));
  });

  test.each([
    {length: 7, doubly: false},
    {length: 5, doubly: true},
  ])(
    'holds $length two-digit nodes in a row when doubly is $doubly',
    ({length, doubly}) => {
      const drawing = drawLinkedList(new Array(length).fill(44), {doubly});
      expect(drawing.bounds.height).toBe(drawing.getNodeBox(0).height);
    },
  );

  test('restyles an existing link instead of adding one', () => {
    const drawing = drawLinkedList([1, 2], {
      links: [{from: 0, to: 1, state: 'removed'}],
    });
    expect(getLineStrokes(drawing)).toEqual(['line', 'danger']);
  });

  test("points an empty list's head at the null end", () => {
    const drawing = drawLinkedList([], {pointers: [{label: 'p', index: null}]});
    expect(getArrowTips(drawing)[0].x).toBeCloseTo(getLabel(drawing, 'null').x);
  });

  test('hides the null end of a list that ends in a cycle', () => {
    expect(getTexts(drawLinkedList([1, 2, 3], {next: {2: 1}}))).not.toContain(
      'null',
    );
  });

  test('rejects a pointer outside the list', () => {
    expect(() =>
      drawLinkedList([1], {pointers: [{label: 'p', index: 5}]}),
    ).toThrow(RangeError);
  });
});

test('a wrapped chain moves the next bucket down', () => {
  const drawing = drawBuckets([new Array(12).fill(10), []]);
  expect(drawing.getBucketBox(1).y).toBeGreaterThan(
    getCenter(drawing.getNodeBox(0, 11)).y,
  );
});

describe('drawSkipList', () => {
  test('repeats a value on each of its levels', () => {
    expect(
      getTexts(drawSkipList([50, 70], [1, 3])).filter(text => text === '70'),
    ).toHaveLength(3);
  });

  test('highlights one link for each move of a path', () => {
    const drawing = drawSkipList([5, 7, 9], [1, 2, 1], {
      path: [
        [-1, 1],
        [1, 1],
        [1, 0],
        [2, 0],
      ],
    });
    expect(
      getLineStrokes(drawing).filter(stroke => stroke === 'primary'),
    ).toHaveLength(3);
  });
});
