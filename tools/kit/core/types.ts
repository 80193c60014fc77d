import type {ColorRole} from '@shared/theme/figurePalette';

/** The y axis points down. One unit is one pixel on a 360 px phone. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** `x` and `y` are the top left corner. */
export interface Box extends Point, Size {}

export type Side = 'top' | 'right' | 'bottom' | 'left';

export type Anchor =
  Side | 'center' | 'top-left' | 'top-right' | 'bottom-left' | 'bottom-right';

/** A theme role, or `#rrggbb` where color itself is the subject. */
export type Paint = ColorRole | `#${string}`;

export type FontName = 'regular' | 'semibold' | 'mono';

/** An absent `fill` or `stroke` is not painted. */
export interface ShapeStyle {
  readonly fill?: Paint;
  readonly stroke?: Paint;
  readonly strokeWidth?: number;
  readonly dashed?: boolean;
  readonly fillOpacity?: number;
}

export interface RectShape extends ShapeStyle, Box {
  readonly type: 'rect';
  readonly radius?: number;
}

export interface CircleShape extends ShapeStyle, Point {
  readonly type: 'circle';
  readonly radius: number;
}

export interface EllipseShape extends ShapeStyle, Point {
  readonly type: 'ellipse';
  readonly radiusX: number;
  readonly radiusY: number;
}

/** A line is a polyline of two points. */
export interface PolylineShape extends ShapeStyle {
  readonly type: 'polyline' | 'polygon';
  readonly points: readonly Point[];
}

/** An absolute SVG path command: its control points, then its end point. */
export interface PathSegment {
  readonly command: 'M' | 'L' | 'Q' | 'C' | 'Z';
  readonly points: readonly Point[];
}

export interface PathShape extends ShapeStyle {
  readonly type: 'path';
  readonly segments: readonly PathSegment[];
}

/** One line of text. `y` is its baseline. */
export interface TextShape extends Point {
  readonly type: 'text';
  readonly text: string;
  readonly size: number;
  readonly font: FontName;
  readonly align: 'start' | 'middle' | 'end';
  readonly fill: Paint;
  /** Degrees clockwise around (`x`, `y`). */
  readonly rotation?: number;
}

export interface ImageShape extends Box {
  readonly type: 'image';
  /** A data URI. */
  readonly href: string;
}

export type VectorShape =
  RectShape | CircleShape | EllipseShape | PolylineShape | PathShape;

export type Shape = VectorShape | TextShape | ImageShape;

export type DrawingKind = 'image' | 'flowchart' | 'photo';

export interface Drawing {
  /** In painting order. */
  readonly shapes: readonly Shape[];
  /** Geometric bounds, without stroke widths. */
  readonly bounds: Box;
  readonly kind: DrawingKind;
}
