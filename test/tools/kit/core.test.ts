import {buildSync} from 'esbuild';
import {
  ORIGIN,
  connectBoxes,
  drawArrow,
  drawPath,
  drawText,
  measureText,
  overlay,
  setKind,
  splitTextRuns,
  stackVertically,
  translate,
  wrapText,
} from '@kit';
import {ADVANCE_TABLES} from '@tools/kit/core/advanceTables';
import {readAdvanceTables} from '@tools/kit/fonts/readAdvanceTables';
import {PROJECT_ROOT} from '@tools/library/paths';
import {getArrowTips} from './queries';

test('the advance tables match the fonts (npm run font-metrics)', () => {
  expect(ADVANCE_TABLES).toEqual(readAdvanceTables());
});

test('text is as wide as its widest line', () => {
  expect(measureText('ab\nżółć', {font: 'mono', size: 10})).toBeCloseTo(24);
});

test('text wraps at the last space that fits', () => {
  expect(wrapText('aa bb cc', 31, {font: 'mono', size: 10})).toEqual([
    'aa bb',
    'cc',
  ]);
});

test('subscripts go down and superscripts go up', () => {
  const runs = splitTextRuns('a_{i}+2^{n}');
  expect(runs.map(run => [run.text, Math.sign(run.baselineShift)])).toEqual([
    ['a', 0],
    ['i', 1],
    ['+2', 0],
    ['n', -1],
  ]);
});

test('the anchor of a text block lies on its position', () => {
  const {bounds} = drawText('a\nbcd', {x: 50, y: 40}, {anchor: 'bottom-right'});
  expect(bounds.x + bounds.width).toBeCloseTo(50);
  expect(bounds.y + bounds.height).toBeCloseTo(40);
});

test('a positive bend raises an arrow that points right', () => {
  const {bounds} = drawArrow(ORIGIN, {x: 100, y: 0}, {bend: 20, heads: 'none'});
  expect(bounds.y).toBeCloseTo(-20);
});

test('an arrow between boxes ends just before the border', () => {
  const box = {...ORIGIN, width: 20, height: 20};
  expect(getArrowTips(connectBoxes(box, {...box, x: 100}))).toEqual([
    {x: 98, y: 10},
  ]);
});

test('relative path commands give absolute bounds', () => {
  expect(drawPath('m10 10h20v5z').bounds).toEqual({
    x: 10,
    y: 10,
    width: 20,
    height: 5,
  });
});

test('invalid path data is rejected', () => {
  expect(() => drawPath('M0 0 X')).toThrow('not a valid SVG path');
});

test('empty layers do not extend the bounds of an overlay', () => {
  const triangle = drawPath('M50 50h10v10z');
  expect(overlay(false, [drawText('', ORIGIN), triangle]).bounds).toEqual(
    triangle.bounds,
  );
});

test('the kind survives composition', () => {
  const flowchart = setKind(drawText('a', ORIGIN), 'flowchart');
  expect(
    stackVertically([drawText('b', ORIGIN), translate(flowchart, 1, 1)]).kind,
  ).toBe('flowchart');
});

test('a browser bundle that draws only arrays includes no dependency', () => {
  const {metafile} = buildSync({
    stdin: {
      contents: "export {drawArray, renderSvg} from '@kit';",
      resolveDir: PROJECT_ROOT,
    },
    bundle: true,
    format: 'esm',
    metafile: true,
    write: false,
  });
  const [output] = Object.values(metafile.outputs);
  expect(
    Object.keys(output.inputs).filter(file => file.includes('node_modules')),
  ).toEqual([]);
});
