import {
  drawForest,
  drawHeap,
  drawParentForest,
  drawTree,
  getDistance,
  hasOverlap,
} from '@kit';
import {createRandom} from '@tools/cases/random';
import {findDrawingFaults} from '@tools/kit/checks/findDrawingFaults';
import {getArrowTips, getTexts} from '../queries';
import {createDistinctKeys, createSearchTree, getLines} from './fixtures';

test.each([1, 2, 3])(
  'the keys of a search tree ascend from left to right (seed %i)',
  seed => {
    const keys = createDistinctKeys(createRandom(seed), 20);
    const {getNodeCenter} = drawTree(createSearchTree(keys));
    expect(
      keys.toSorted(
        (first, second) => getNodeCenter(first).x - getNodeCenter(second).x,
      ),
    ).toEqual(keys.toSorted((first, second) => first - second));
  },
);

test('a search tree of 20 sorted keys fits a figure', () => {
  const keys = Array.from({length: 20}, (_, index) => 10 + index);
  expect(findDrawingFaults(drawTree(createSearchTree(keys)))).toEqual([]);
});

test('the 16 leaves of a heap do not overlap', () => {
  const {getNodeBox} = drawHeap(new Array(31).fill(88));
  const leaves = Array.from({length: 15}, (_, index) => 15 + index);
  expect(
    leaves.filter(leaf => hasOverlap(getNodeBox(leaf), getNodeBox(leaf + 1))),
  ).toEqual([]);
});

test("a heap's only child stands on the left", () => {
  const {getNodeCenter} = drawHeap([5, 5]);
  expect(getNodeCenter(1).x).toBeLessThan(getNodeCenter(0).x);
});

test("an n-ary node's only child stands straight below it", () => {
  const {getNodeCenter} = drawTree({label: 'a', children: ['b']});
  expect(getNodeCenter('b').x).toBe(getNodeCenter('a').x);
});

test('the direction right puts a child to the right of its parent', () => {
  const {getNodeCenter} = drawTree(
    {label: 'a', children: ['b']},
    {direction: 'right'},
  );
  expect(getNodeCenter('b').x).toBeGreaterThan(getNodeCenter('a').x);
});

test('an empty tree shows its empty label', () => {
  expect(getTexts(drawTree(null))).toEqual(['puste drzewo']);
});

test('the index 0 is a child like any other', () => {
  expect(getTexts(drawParentForest([1, 1]))).toEqual(['1', '0']);
});

test('a parent forest points its arrows at the parents', () => {
  const drawing = drawParentForest([-1, 0], {nodeSize: 30});
  expect(
    getDistance(getArrowTips(drawing)[0], drawing.getNodeCenter(0)),
  ).toBeLessThan(17);
});

test('the trees of a forest do not interlock', () => {
  const {getSubtreeBox} = drawForest([
    {label: 'a', children: [1, 2, 3, 4]},
    {label: 'b'},
  ]);
  expect(hasOverlap(getSubtreeBox('a'), getSubtreeBox('b'))).toBe(false);
});

test('with a children accessor, a color field is not read', () => {
  const options = {children: (): never[] => []};
  expect(drawTree({key: 1, color: 'red'}, options).shapes).toEqual(
    drawTree({key: 1}, options).shapes,
  );
});

test('a highlighted red node keeps its fill', () => {
  const plain = drawTree({key: 1, color: 'red'});
  expect(
    drawTree({key: 1, color: 'red', tone: 'primary'}).shapes.slice(1),
  ).toEqual(plain.shapes);
});

test("a multi-key node's middle edge leaves from between its keys", () => {
  const drawing = drawTree({keys: [10, 20, 30], children: [1, 15, 25, 35]});
  const {x, width} = drawing.getNodeBox('10 20 30');
  expect(getLines(drawing)[1][0].x).toBeCloseTo(x + width / 3, 1);
});

test('leaf links join consecutive leaves', () => {
  expect(
    getArrowTips(
      drawTree({keys: [2, 3], children: [1, 2, 3]}, {leafLinks: true}),
    ),
  ).toHaveLength(2);
});

test('a link curves around the node between its ends', () => {
  const drawing = drawParentForest([0, 0, 1], {
    links: [{from: 2, to: 0}],
    nodeSize: 30,
  });
  const distances = getLines(drawing)[2].map(point =>
    getDistance(point, drawing.getNodeCenter(1)),
  );
  expect(Math.min(...distances)).toBeGreaterThan(17);
});

test('with noteWidth, notes move no node', () => {
  const values = [9, 8, 7, 6, 5, 4, 3, 2, 1];
  const plain = drawHeap(values, {noteWidth: 20});
  const annotated = drawHeap(values, {noteWidth: 20, notes: () => 44});
  expect(values.map((_, index) => annotated.getNodeBox(index))).toEqual(
    values.map((_, index) => plain.getNodeBox(index)),
  );
});

test('a link to an unknown node is rejected', () => {
  expect(() => drawTree({key: 1}, {links: [{from: 1, to: 2}]})).toThrow(
    'The tree has no node 2',
  );
});
