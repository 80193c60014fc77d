import type {ColorRole} from '@shared/theme/figurePalette';
import type {Paint, ShapeStyle} from './types';

export type Tone =
  | 'neutral'
  | 'muted'
  | 'primary'
  | 'warning'
  | 'success'
  | 'danger'
  | 'accent'
  | 'info';

export interface ToneColors {
  fill: ColorRole;
  /** The outline of a filled shape. */
  stroke: ColorRole;
  /** Text on `fill`. */
  text: ColorRole;
  /** A line or an arrow on the surface. */
  line: ColorRole;
  /** Text on the surface. */
  label: ColorRole;
}

export interface StyleOptions {
  tone?: Tone;
  /** Fills with the tone's strong color instead of its tint. */
  solid?: boolean;
  fill?: Paint | 'none';
  stroke?: Paint | 'none';
  strokeWidth?: number;
  dashed?: boolean;
  fillOpacity?: number;
}

export type LineOptions = Pick<
  StyleOptions,
  'tone' | 'stroke' | 'strokeWidth' | 'dashed'
>;

function getTintColors(tone: Tone): ToneColors {
  switch (tone) {
    case 'neutral':
      return {
        fill: 'neutral-fill',
        stroke: 'line',
        text: 'text',
        line: 'line',
        label: 'text',
      };
    case 'muted':
      return {
        fill: 'surface',
        stroke: 'grid',
        text: 'text-secondary',
        line: 'grid',
        label: 'text-secondary',
      };
    default:
      return {
        fill: `${tone}-fill`,
        stroke: tone,
        text: tone,
        line: tone,
        label: tone,
      };
  }
}

export function getToneColors(
  tone: Tone = 'neutral',
  solid = false,
): ToneColors {
  const colors = getTintColors(tone);
  if (!solid) {
    return colors;
  }
  return tone === 'muted'
    ? {...colors, fill: 'grid'}
    : {...colors, fill: tone, stroke: tone, text: 'surface'};
}

export function isHighlightTone(tone: Tone | undefined): boolean {
  return tone !== undefined && tone !== 'neutral' && tone !== 'muted';
}

function resolvePaint(paint: Paint | 'none'): Paint | undefined {
  return paint === 'none' ? undefined : paint;
}

export function resolveAreaStyle(options: StyleOptions): ShapeStyle {
  const colors = getToneColors(options.tone, options.solid);
  return {
    fill: resolvePaint(options.fill ?? colors.fill),
    stroke: resolvePaint(options.stroke ?? colors.stroke),
    strokeWidth:
      options.strokeWidth ?? (isHighlightTone(options.tone) ? 1.5 : 1),
    dashed: options.dashed,
    fillOpacity: options.fillOpacity,
  };
}

export function resolveLineStyle(
  options: LineOptions,
): ShapeStyle & {strokeWidth: number} {
  return {
    stroke: resolvePaint(options.stroke ?? getToneColors(options.tone).line),
    strokeWidth: options.strokeWidth ?? 1.5,
    dashed: options.dashed,
  };
}
