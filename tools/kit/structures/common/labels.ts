import {
  LINE_HEIGHT,
  drawRect,
  drawText,
  getBezierPoint,
  getBoundingBox,
  getCenter,
  hasOverlap,
  inflateBox,
  isHighlightTone,
  measureText,
  overlay,
  uniteBoxes,
  type Box,
  type Drawing,
  type Point,
  type Size,
  type TextOptions,
} from '../../core';
import {intersectsOutlines} from '../../core/outlines';
import {formatCellValue} from '../../sequences/cells';
import {findCheapest, isLoopRoute, type EdgeStyle, type Route} from './edges';
import {type NodeNote} from './nodes';
import {
  clampNumber,
  createCenteredBox,
  getBoxClearance,
  getPolarPoint,
  getRadialPoint,
  sumBy,
  type Outline,
} from './outline';

const EDGE_RATIOS = [
  0.5, 0.56, 0.44, 0.62, 0.38, 0.7, 0.3, 0.78, 0.22, 0.86, 0.14,
];
const NOTE_DIRECTION_COUNT = 16;
const IMPROVEMENT_PASS_COUNT = 3;
const LINE_COST = 30;
const NEARBY_LINE_COST = 6;
const NEARBY_DISTANCE = 5;
const OVERLAP_COST = 60;
const OFF_EDGE_COST = 8;

export const NOTE_GAP = 2;

interface Candidate {
  box: Box;
  cost: number;
}

export interface LabelRequest {
  text: string;
  textOptions: TextOptions;
  candidates: Candidate[];
  /** The line that the label may stand on. */
  ownLine?: readonly Point[];
}

export interface PlacedLabel extends LabelRequest {
  box: Box;
}

export interface Obstacles {
  /** Nodes, arrowheads and earlier labels. */
  areas: readonly (Box | Outline)[];
  lines: readonly (readonly Point[])[];
  /** Labels stay inside it. */
  frame: Box;
}

export interface LabeledEdge {
  route: Route;
  line: readonly Point[];
  style: EdgeStyle;
}

// Always measured in the wider font, so that a tone does not move a label.
export function measureLabel(text: string, size: number): Size {
  if (text === '') {
    return {width: 0, height: 0};
  }
  return {
    width: measureText(text, {size, font: 'semibold'}) + 4,
    height: text.split('\n').length * size * LINE_HEIGHT - 1,
  };
}

export function getNoteText(note: NodeNote | undefined): string {
  return formatCellValue(typeof note === 'object' ? note.text : (note ?? ''));
}

/** Returns the area of the arrowhead at `tip`, which points away from `from`. */
export function getArrowheadArea(from: Point, tip: Point): Outline {
  const angle = Math.atan2(from.y - tip.y, from.x - tip.x);
  return {
    ...createCenteredBox(getPolarPoint(tip, angle, 6), {width: 8, height: 8}),
    radius: 4,
  };
}

function getEdgeCandidates(
  route: Route,
  size: Size,
  offEdgeCost: number,
): Candidate[] {
  // The right side of a loop is its inside.
  const sideAngles = isLoopRoute(route) ? [0] : [0, Math.PI];
  return EDGE_RATIOS.flatMap(ratio => {
    const point = getBezierPoint(route, ratio);
    const next = getBezierPoint(route, ratio + 0.01);
    const normal = Math.atan2(next.y - point.y, next.x - point.x) - Math.PI / 2;
    const distance =
      1.5 +
      (size.width * Math.abs(Math.cos(normal)) +
        size.height * Math.abs(Math.sin(normal))) /
        2;
    const cost = OFF_EDGE_COST + 30 * Math.abs(ratio - 0.5);
    return [
      {box: createCenteredBox(point, size), cost},
      ...sideAngles.map(sideAngle => ({
        box: createCenteredBox(
          getPolarPoint(point, normal + sideAngle, distance),
          size,
        ),
        // The sine breaks the tie in favor of the upper side.
        cost: cost + offEdgeCost + Math.sin(normal + sideAngle),
      })),
    ];
  });
}

/** Returns no request for an edge without a label. */
export function requestEdgeLabel(
  {route, line, style}: LabeledEdge,
  size: number,
  position: 'on' | 'beside',
): LabelRequest[] {
  const text = formatCellValue(style.label ?? '');
  if (text === '') {
    return [];
  }
  const {tone} = style;
  // On its edge, a minus sign would read as a part of the line.
  const prefersEdge =
    position === 'on' && !isLoopRoute(route) && !/^[−-]/.test(text);
  const offEdgeCost = prefersEdge ? OFF_EDGE_COST : 1 - OFF_EDGE_COST;
  return [
    {
      text,
      textOptions: {
        size,
        tone,
        font: isHighlightTone(tone) ? 'semibold' : 'regular',
      },
      candidates: getEdgeCandidates(
        route,
        measureLabel(text, size),
        offEdgeCost,
      ),
      ownLine: line,
    },
  ];
}

/** Returns no request for an absent `note`. `preferredAngle` is in radians. */
export function requestNote(
  note: NodeNote | undefined,
  node: Outline,
  size: number,
  preferredAngle: number,
): LabelRequest[] {
  const text = getNoteText(note);
  if (text === '') {
    return [];
  }
  const {width, height} = measureLabel(text, size);
  const candidates = Array.from({length: NOTE_DIRECTION_COUNT}, (_, index) => {
    const angle = (2 * Math.PI * index) / NOTE_DIRECTION_COUNT;
    const {x, y} = getRadialPoint(node, angle, NOTE_GAP);
    // Puts a side of the label on the outline, or a corner in diagonal directions.
    const center = {
      x: x + (width / 2) * clampNumber(1.4 * Math.cos(angle), -1, 1),
      y: y + (height / 2) * clampNumber(1.4 * Math.sin(angle), -1, 1),
    };
    return {
      box: createCenteredBox(center, {width, height}),
      cost: 5 * (1 - Math.cos(angle - preferredAngle)),
    };
  });
  const tone = (typeof note === 'object' && note.tone) || 'primary';
  return [{text, textOptions: {size, tone, font: 'semibold'}, candidates}];
}

function getOverlapCost(areas: Obstacles['areas'], box: Box): number {
  return (
    OVERLAP_COST *
    sumBy(areas, area => Math.max(0, -getBoxClearance(area, box)))
  );
}

function countCrossingLines(box: Box, lines: Obstacles['lines']): number {
  return lines.filter(line => intersectsOutlines(box, [line])).length;
}

function moveInside(box: Box, frame: Box): Box {
  return {
    ...box,
    x: clampNumber(box.x, frame.x, frame.x + frame.width - box.width),
    y: clampNumber(box.y, frame.y, frame.y + frame.height - box.height),
  };
}

function scoreCandidates(
  {candidates, ownLine}: LabelRequest,
  obstacles: Obstacles,
): Candidate[] {
  const boxes = candidates.map(({box}) => moveInside(box, obstacles.frame));
  const region = inflateBox(uniteBoxes(boxes), NEARBY_DISTANCE);
  const areas = obstacles.areas.filter(area => hasOverlap(area, region));
  const lines = obstacles.lines.filter(
    line => line !== ownLine && hasOverlap(getBoundingBox(line), region),
  );
  return boxes.map((box, index) => ({
    box,
    cost:
      candidates[index].cost +
      getOverlapCost(areas, box) +
      LINE_COST * countCrossingLines(box, lines) +
      NEARBY_LINE_COST *
        countCrossingLines(inflateBox(box, NEARBY_DISTANCE), lines),
  }));
}

/** Places the labels greedily, then lets each one move to a cheaper candidate. */
export function placeLabels(
  requests: readonly LabelRequest[],
  obstacles: Obstacles,
): PlacedLabel[] {
  const candidateLists = requests.map(request =>
    scoreCandidates(request, obstacles),
  );
  const regions = candidateLists.map(candidates =>
    uniteBoxes(candidates.map(({box}) => box)),
  );
  const boxes: Box[] = [];
  for (let pass = 0; pass < IMPROVEMENT_PASS_COUNT; pass++) {
    candidateLists.forEach((candidates, index) => {
      const neighbors = boxes.filter(
        (box, other) => other !== index && hasOverlap(box, regions[index]),
      );
      boxes[index] = findCheapest(
        candidates,
        ({box, cost}) => cost + getOverlapCost(neighbors, box),
      ).box;
    });
  }
  return requests.map((request, index) => ({...request, box: boxes[index]}));
}

/** Only the labels that one of `lines` runs under get a plate. */
export function drawPlacedLabels(
  labels: readonly PlacedLabel[],
  lines: Obstacles['lines'],
): Drawing {
  return overlay(
    labels.map(
      ({box}) =>
        intersectsOutlines(inflateBox(box, -0.25), lines) &&
        drawRect(box, {fill: 'surface', stroke: 'none', radius: 4}),
    ),
    labels.map(({text, box, textOptions}) => ({
      ...drawText(text, getCenter(box), textOptions),
      bounds: box,
    })),
  );
}
