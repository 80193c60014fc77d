import {createPlot, drawBarChart, drawPlot} from '@kit';
import {listSubpaths, listTexts} from './drawingQueries';

const plot = createPlot({x: {range: [-2, 2.1]}, y: {range: [-5, 5]}});

test.each([
  ['a pole', (x: number) => 1 / (x - 0.123), 2],
  ['two poles', Math.tan, 3],
  ['a jump', (x: number) => (x < 0.5 ? 1 : 2), 2],
  ['a steep slope', (x: number) => Math.atan(1e4 * x), 1],
])(
  'a function with %s has the right number of branches',
  (_name, fn, expectedCount) => {
    expect(listSubpaths(drawPlot(plot, [{fn}]), 'primary')).toHaveLength(
      expectedCount,
    );
  },
);

test('a graph reaches the end of its domain', () => {
  const [[start]] = listSubpaths(drawPlot(plot, [{fn: Math.sqrt}]), 'primary');
  expect(plot.toWorld(start).y).toBeCloseTo(0, 3);
});

test('ticks have decimal commas and real minus signs', () => {
  expect(listTexts(drawPlot({x: {range: [-1.5, 1.5]}}, []))).toContain('−0,5');
});

test('integer data get no fractional ticks', () => {
  expect(listTexts(drawPlot({}, [{bars: [1, 2, 1]}]))).toEqual([
    '0',
    '1',
    '2',
    '0',
    '1',
    '2',
  ]);
});

test('a logarithmic axis has ticks at powers of ten', () => {
  const {yTicks} = createPlot({y: {log: true, range: [1e-8, 1]}});
  expect(yTicks.map(tick => tick.text)).toEqual([
    '10⁻⁸',
    '10⁻⁶',
    '10⁻⁴',
    '10⁻²',
    '10⁰',
  ]);
});

test('a logarithmic range must be positive', () => {
  expect(() => createPlot({y: {log: true, range: [0, 1]}})).toThrow('min > 0');
});

test('the automatic range of bars starts at zero', () => {
  expect(createPlot({}, [{bars: [90, 97]}]).y).toEqual([0, 100]);
});

test('a series does not take a tone that another mark has', () => {
  const drawing = drawPlot(plot, [
    {fn: Math.sin},
    {fn: Math.cos, tone: 'primary'},
  ]);
  expect(listSubpaths(drawing, 'primary')).toHaveLength(1);
});

test('horizontal bars are proportional to their values', () => {
  const {shapes} = drawBarChart(
    [
      {label: 'a', value: 30},
      {label: 'b', value: 10},
    ],
    {horizontal: true},
  );
  const [first, second] = shapes.filter(shape => shape.type === 'rect');
  expect(first.width / second.width).toBeCloseTo(3);
});
