import {
  MAX_WIDTH,
  addPadding,
  drawLabel,
  drawRect,
  inflateBox,
  overlay,
  type Drawing,
  type TextOptions,
  type Tone,
} from '../core';

const PANEL_PADDING = 10;
const MIN_TEXT_WIDTH = 140;

/** The widest content of a panel. */
export const PANEL_CONTENT_WIDTH = MAX_WIDTH - 2 * PANEL_PADDING;

export interface PanelOptions {
  title?: string;
  tone?: Tone;
  dashed?: boolean;
  /** The least outer size, to make several panels equal. */
  width?: number;
  height?: number;
}

function getTextWidth({bounds}: Drawing): number {
  return Math.max(bounds.width, MIN_TEXT_WIDTH);
}

export function addTitle(
  drawing: Drawing,
  title: string,
  options: TextOptions = {},
): Drawing {
  const defaults = {
    size: 13,
    font: 'semibold',
    gap: 8,
    maxWidth: getTextWidth(drawing),
  } as const;
  return overlay(
    drawing,
    drawLabel(title, drawing.bounds, 'top', {...defaults, ...options}),
  );
}

export function addCaption(
  drawing: Drawing,
  caption: string,
  options: TextOptions = {},
): Drawing {
  const defaults = {
    tone: 'muted',
    gap: 6,
    maxWidth: getTextWidth(drawing),
  } as const;
  return overlay(
    drawing,
    drawLabel(caption, drawing.bounds, 'bottom', {...defaults, ...options}),
  );
}

export function drawPanel(
  drawing: Drawing,
  options: PanelOptions = {},
): Drawing {
  const {title, tone, dashed, width = 0, height = 0} = options;
  const widened = addPadding(
    drawing,
    Math.max(0, (width - drawing.bounds.width) / 2 - PANEL_PADDING),
    0,
  );
  const content = title ? addTitle(widened, title, {tone}) : widened;
  const box = inflateBox(content.bounds, PANEL_PADDING);
  const frame = drawRect(
    {...box, height: Math.max(box.height, height)},
    {
      tone: tone ?? 'muted',
      fill: 'none',
      strokeWidth: 1.25,
      radius: 12,
      dashed,
    },
  );
  return overlay(frame, content);
}
