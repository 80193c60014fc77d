import {createRandom} from '@cases';
import {
  addLegend,
  addTitle,
  arrangeInGrid,
  drawArrayRows,
  drawCircle,
  drawFlowchart,
  drawRect,
  inflateBox,
  overlay,
  type ArrayRow,
  type Drawing,
} from '@kit';
import {combSort} from './algorithm';

const INPUT = [8, 4, 9, 3, 7, 5, 2, 1];
const SCATTER_INPUT = createRandom(5).shuffle(
  Array.from({length: 100}, (_, index) => index),
);
const SCATTER_PASS_COUNTS = [3, 6, 9];
const SCATTER_SIZE = 132;

interface Pass {
  gap: number;
  valuesBefore: number[];
  swaps: number[][];
}

function listPasses(input: readonly number[]): Pass[] {
  const passes: Pass[] = [];
  for (const {action, values, gap, pair} of combSort(input)) {
    if (action === 'startPass') {
      passes.push({gap, valuesBefore: values, swaps: []});
    } else if (action === 'swap') {
      passes[passes.length - 1].swaps.push(pair);
    }
  }
  return passes;
}

function createPassRow({gap, valuesBefore, swaps}: Pass): ArrayRow {
  const isLastPass = gap === 1 && swaps.length === 0;
  return {
    label: `h = ${gap}`,
    values: valuesBefore,
    tone: isLastPass && 'success',
    tones: index => swaps.flat().includes(index) && 'warning',
    arcs: swaps.map(([from, to]) => ({from, to, swap: true, tone: 'warning'})),
  };
}

/** `values` is a permutation of its own indexes. */
function drawScatter(values: readonly number[], title: string): Drawing {
  const scale = SCATTER_SIZE / (values.length - 1);
  const box = {x: 0, y: 0, width: SCATTER_SIZE, height: SCATTER_SIZE};
  const points = values.map((value, index) =>
    drawCircle({x: index * scale, y: SCATTER_SIZE - value * scale}, 1.5, {
      tone: 'primary',
      solid: true,
    }),
  );
  const frame = drawRect(inflateBox(box, 7), {fill: 'none'});
  return addTitle(overlay(frame, points), title);
}

export const flowchart = drawFlowchart([
  {input: 'n, a'},
  'h ← n',
  {
    repeat: [
      'h ← (10 · h) div 13\nh ← max(1, h)\nzamiana ← fałsz',
      {
        for: 'i',
        from: 0,
        to: 'n − 1 − h',
        do: [
          {
            if: 'a[i] > a[i + h]',
            then: ['zamień a[i] z a[i + h]\nzamiana ← prawda'],
          },
        ],
      },
    ],
    until: 'h = 1 oraz\nzamiana = fałsz',
  },
  {output: 'a'},
]);

export const allPasses = addLegend(
  drawArrayRows(listPasses(INPUT).map(createPassRow)),
  [
    {tone: 'warning', label: 'do zamiany'},
    {tone: 'success', label: 'wynik'},
  ],
);

const scatterPasses = listPasses(SCATTER_INPUT);

export const narrowingBand = arrangeInGrid(
  [
    drawScatter(SCATTER_INPUT, 'dane'),
    ...SCATTER_PASS_COUNTS.map(passCount =>
      drawScatter(
        scatterPasses[passCount].valuesBefore,
        `po odstępie ${scatterPasses[passCount - 1].gap}`,
      ),
    ),
  ],
  {columns: 2},
);
