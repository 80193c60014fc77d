import type {Anchor, Box, Point, StyleOptions} from '../core';

/** World coordinates, in which the y axis usually points up. */
export type Coordinates = Point | readonly [x: number, y: number];
export type Interval = readonly [min: number, max: number];

type Points = readonly Coordinates[];
type PointPair = readonly [Coordinates, Coordinates];

export interface MarkStyle extends StyleOptions {
  /** Placed automatically, clear of lines, points and other labels. */
  label?: string | number;
  /** Overrides the automatic side of a point's label. */
  labelSide?: Exclude<Anchor, 'center'>;
}

export type Mark = MarkStyle &
  (
    | {point: Coordinates; radius?: number; hollow?: boolean}
    | {
        points: Points;
        labels?: readonly (string | number)[];
        radius?: number;
        hollow?: boolean;
      }
    | {segment: PointPair}
    | {line: PointPair}
    | {ray: PointPair}
    | {vector: PointPair}
    | {horizontal: number}
    | {vertical: number}
    | {polyline: Points; markers?: boolean}
    | {polylines: readonly Points[]}
    | {steps: Points}
    | {fn: (x: number) => number; range?: Interval}
    | {curve: (t: number) => Coordinates; range?: Interval}
    | {arc: Coordinates; radius: number; degrees: Interval}
    | {circle: Coordinates; radius: number; filled?: boolean}
    | {polygon: Points}
    | {polygons: readonly Points[]}
    | {rect: PointPair}
    | {area: ((x: number) => number) | Points; range?: Interval}
    | {bars: Points | readonly number[]; width?: number}
    | {cells: Points}
    | {angle: readonly [Coordinates, Coordinates, Coordinates]; radius?: number}
    | {text: string | number; at: Coordinates; anchor?: Anchor}
  );

/** Absent marks are skipped, so that `condition && mark` is allowed. */
export type MarkList<Item> = readonly (Item | false | null | undefined)[];

/** A window onto world coordinates. */
export interface Viewport {
  /** The window in the drawing. Its top left corner is the origin. */
  frame: Box;
  x: Interval;
  y: Interval;
  toDrawing: (coordinates: Coordinates) => Point;
  toWorld: (point: Point) => Point;
}

export function toPoint(coordinates: Coordinates): Point {
  return 'x' in coordinates
    ? coordinates
    : {x: coordinates[0], y: coordinates[1]};
}

export function removeAbsentMarks<Item extends Mark>(
  marks: MarkList<Item>,
): Item[] {
  return marks.filter((mark): mark is Item => Boolean(mark));
}

/** A bare number is the height of the bar at its own index. */
export function getBarTops(bars: Points | readonly number[]): Point[] {
  return bars.map((bar, index) =>
    typeof bar === 'number' ? {x: index, y: bar} : toPoint(bar),
  );
}
