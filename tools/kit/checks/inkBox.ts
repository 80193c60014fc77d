import {
  CAP_HEIGHT,
  getCorners,
  getLineBox,
  measureText,
  rotatePoint,
  type Box,
  type Point,
  type TextShape,
} from '../core';
import {closePolyline} from '../core/outlines';

/** In em. */
const X_HEIGHT = 0.55;
const DESCENT = 0.18;
const SIDE_BEARING = 0.05;

/** Estimates the box of the glyphs themselves, before rotation. */
export function getInkBox(label: TextShape): Box {
  const {text, size} = label;
  const indent =
    measureText(text, label) - measureText(text.trimStart(), label);
  const ascent = /^[aącegęm-su-z .,]*$/.test(text) ? X_HEIGHT : CAP_HEIGHT;
  const descent = /[gjpqyąęĄĘ_₀-₉]/.test(text) ? DESCENT : 0;
  return {
    x: getLineBox(label).x + indent + size * SIDE_BEARING,
    y: label.y - size * ascent,
    width: measureText(text.trim(), label) - 2 * size * SIDE_BEARING,
    height: size * (ascent + descent),
  };
}

export function getInkOutline(label: TextShape): Point[] {
  return closePolyline(
    getCorners(getInkBox(label)).map(corner =>
      rotatePoint(corner, label, label.rotation ?? 0),
    ),
  );
}
