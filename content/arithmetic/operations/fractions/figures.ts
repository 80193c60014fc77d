import {
  addLegend,
  addTitle,
  drawFlowchart,
  drawPlot,
  drawRect,
  overlay,
  stackVertically,
  type Drawing,
} from '@kit';

const STRIP_WIDTH = 300;
const STRIP_HEIGHT = 24;
const TERM_COUNT = 55;

type StripTone = 'primary' | 'warning' | 'success';

function findGcd(a: bigint, b: bigint): bigint {
  return b === 0n ? a : findGcd(b, a % b);
}

function repeatTone(tone: StripTone, count: bigint): StripTone[] {
  return Array<StripTone>(Number(count)).fill(tone);
}

function drawStrip(
  title: string,
  denominator: bigint,
  tones: StripTone[],
): Drawing {
  const partCount = Number(denominator);
  const width = STRIP_WIDTH / partCount;
  const parts = Array.from({length: partCount}, (_, index) =>
    drawRect(
      {x: index * width, y: 0, width, height: STRIP_HEIGHT},
      {
        fill: tones[index] ?? 'grid',
        stroke: 'surface',
        strokeWidth: 1,
        radius: 0,
      },
    ),
  );
  return addTitle(overlay(parts), title);
}

function drawAddition(a: bigint, b: bigint, c: bigint, d: bigint): Drawing {
  const q = (b / findGcd(b, d)) * d;
  const first = a * (q / b);
  const second = c * (q / d);
  const p = first + second;
  const g = findGcd(p, q);
  const strips = stackVertically([
    drawStrip(`${a}/${b}`, b, repeatTone('primary', a)),
    drawStrip(`${c}/${d}`, d, repeatTone('warning', c)),
    drawStrip(`${first}/${q} + ${second}/${q} = ${p}/${q}`, q, [
      ...repeatTone('primary', first),
      ...repeatTone('warning', second),
    ]),
    drawStrip(`${p / g}/${q / g}`, q / g, repeatTone('success', p / g)),
  ]);
  return addLegend(strips, [
    {tone: 'primary', solid: true, label: 'posiadany'},
    {tone: 'warning', solid: true, label: 'dokupiony'},
    {tone: 'success', solid: true, label: 'łączny udział'},
  ]);
}

function drawGrowth(): Drawing {
  const reducedPoints: [number, number][] = [];
  const unreducedPoints: [number, number][] = [];
  let numerator = 0n;
  let denominator = 1n;
  let factorial = 1n;
  for (let n = 1n; n <= TERM_COUNT; n++) {
    numerator = numerator * n + denominator;
    denominator *= n;
    const divisor = findGcd(numerator, denominator);
    numerator /= divisor;
    denominator /= divisor;
    factorial *= n;
    reducedPoints.push([Number(n), Number(denominator)]);
    unreducedPoints.push([Number(n), Number(factorial)]);
  }
  return drawPlot(
    {
      x: {range: [0, TERM_COUNT], title: 'liczba składników n'},
      y: {range: [1, 1e25], log: true, title: 'mianownik'},
    },
    [
      {horizontal: 2 ** 63, dashed: true, tone: 'danger', label: '2^{63}'},
      {polyline: unreducedPoints, tone: 'warning', label: 'bez skracania'},
      {polyline: reducedPoints, tone: 'success', label: 'po skróceniu'},
    ],
  );
}

export const flowchart = drawFlowchart([
  {input: 'a, b, c, d'},
  'q ← (b div NWD(b, d)) · d\np ← a · (q div b) + c · (q div d)',
  'g ← NWD(|p|, q)\np ← p div g\nq ← q div g',
  {output: 'p, q'},
]);

export const addition = drawAddition(5n, 12n, 7n, 30n);

export const growth = drawGrowth();
