import {
  MAX_WIDTH,
  drawLabel,
  drawPolylineArrow,
  drawRect,
  getAnchorPoint,
  getCenter,
  measureWidestText,
  offsetPoint,
  overlay,
  type Box,
  type Drawing,
  type Point,
} from '../../core';
import {formatCellValue, resolveCellStyle} from '../../sequences/cells';
import {TIP_GAP} from '../common/edges';
import {
  NODE_FONT,
  drawNode,
  getNodeValue,
  type NodeText,
  type NodeTone,
  type PerNode,
} from '../common/nodes';
import {drawFieldDot, drawNullSlash} from './fields';

const CELL_SIZE = 26;
const ROW_PITCH = 30;
const WRAP_PITCH = 38;
const LABEL_GAP = 6;
const LABEL_FONT = {size: 12, font: 'semibold'} as const;
const ROOMY = {textSize: 13, padding: 16, gap: 18};
const TIGHT = {textSize: 12, padding: 9, gap: 14};

export interface BucketOptions {
  /** The name of each bucket. Default: its index. */
  labels?: readonly NodeText[];
  bucketTones?: PerNode<number, NodeTone>;
  tones?: (bucket: number, index: number) => NodeTone | false | undefined;
  maxWidth?: number;
}

export interface BucketDrawing extends Drawing {
  getBucketBox(bucket: number): Box;
  getNodeBox(bucket: number, index: number): Box;
}

function routeChainLink(start: Point, target: Box, gap: number): Point[] {
  const end = offsetPoint(getAnchorPoint(target, 'left'), -TIP_GAP, 0);
  if (start.y === end.y) {
    return [start, end];
  }
  const laneY = (start.y + end.y) / 2;
  const right = start.x + gap / 2;
  const left = end.x - gap;
  return [
    start,
    {x: right, y: start.y},
    {x: right, y: laneY},
    {x: left, y: laneY},
    {x: left, y: end.y},
    end,
  ];
}

/** Draws a column of buckets, each with its chain: a hash table or adjacency lists. */
export function drawBuckets(
  chains: readonly (readonly NodeText[])[],
  options: BucketOptions = {},
): BucketDrawing {
  const {maxWidth = MAX_WIDTH} = options;
  const labels = chains.map((_, bucket) =>
    formatCellValue(options.labels?.[bucket] ?? bucket),
  );
  const texts = chains.map(chain => chain.map(formatCellValue));
  const chainWidth =
    maxWidth - measureWidestText(labels, LABEL_FONT) - LABEL_GAP - CELL_SIZE;
  const maxLength = Math.max(1, ...chains.map(chain => chain.length));
  const getPitch = ({textSize, padding, gap}: typeof ROOMY): number =>
    gap +
    Math.max(
      CELL_SIZE,
      padding +
        measureWidestText(texts.flat(), {size: textSize, font: NODE_FONT}),
    );
  const density = maxLength * getPitch(ROOMY) <= chainWidth ? ROOMY : TIGHT;
  const {gap, textSize} = density;
  const pitch = getPitch(density);
  const columnCount =
    maxLength * pitch <= chainWidth
      ? maxLength
      : Math.max(1, Math.floor((chainWidth - gap / 2) / pitch));

  let y = 0;
  const rows = chains.map(chain => {
    const cell = {x: 0, y, width: CELL_SIZE, height: CELL_SIZE};
    const nodes = chain.map((_, index) => ({
      x: CELL_SIZE + gap + (index % columnCount) * pitch,
      y: cell.y + Math.floor(index / columnCount) * WRAP_PITCH,
      width: pitch - gap,
      height: CELL_SIZE,
      radius: 6,
    }));
    y = (nodes[nodes.length - 1] ?? cell).y + ROW_PITCH;
    return {cell, nodes};
  });

  const drawing = overlay(
    rows.map(({cell, nodes}, bucket) => {
      const style = resolveCellStyle(
        getNodeValue(options.bucketTones, bucket, bucket),
      );
      const starts = [
        getCenter(cell),
        ...nodes.map(node => getAnchorPoint(node, 'right')),
      ];
      return [
        drawLabel(labels[bucket], cell, 'left', {
          ...LABEL_FONT,
          gap: LABEL_GAP,
          tone: style.tone ?? 'muted',
        }),
        drawRect(cell, {
          ...style,
          radius: 3,
          fill: style.tone ? undefined : 'surface',
        }),
        nodes.length === 0 ? drawNullSlash(starts[0]) : drawFieldDot(starts[0]),
        nodes.map((node, index) => [
          drawPolylineArrow(routeChainLink(starts[index], node, gap)),
          drawNode(
            texts[bucket][index],
            node,
            textSize,
            resolveCellStyle(options.tones?.(bucket, index)),
          ),
        ]),
      ];
    }),
  );
  return {
    ...drawing,
    getBucketBox: bucket => rows[bucket].cell,
    getNodeBox: (bucket, index) => rows[bucket].nodes[index],
  };
}
