/** @jsxImportSource preact */
import type {JSX} from 'preact';
import {
  drawCircle,
  drawLine,
  drawRect,
  drawText,
  getViewBox,
  inflateBox,
  overlay,
  reserveSpace,
  type Drawing,
  type Point,
} from '@tools/kit/core';
import {createPointsTarget} from '../../fields/pointsEditing';
import type {PointsField} from '../../fields/pointsField';
import {formatDecimal} from '../../model/formatting';
import {createTarget, extractTargets} from '../../model/targets';
import {SceneView} from '../drawing/SceneView';
import type {EditorProps} from './SettingEditors';

const AREA = {x: 0, y: 0, width: 264, height: 190};
const POINT_RADIUS = 6;
const LABEL_GAP = 8;

export function getPointsHint({minCount, maxCount}: PointsField): string {
  return minCount === maxCount
    ? 'Przeciągnij punkt, aby go przesunąć.'
    : 'Przeciągaj punkty. Dotknięcie pustego miejsca dodaje punkt, a dotknięcie punktu go usuwa.';
}

function drawAxes({x, y}: PointsField, origin: Point): Drawing {
  const {width, height} = AREA;
  const labelStyle = {size: 12, tone: 'muted'} as const;
  return overlay(
    reserveSpace(inflateBox(AREA, LABEL_GAP)),
    drawRect(AREA, {stroke: 'grid', radius: 2}),
    x[0] < 0 &&
      x[1] > 0 &&
      drawLine({x: origin.x, y: 0}, {x: origin.x, y: height}, {strokeWidth: 1}),
    y[0] < 0 &&
      y[1] > 0 &&
      drawLine({x: 0, y: origin.y}, {x: width, y: origin.y}, {strokeWidth: 1}),
    x.map((bound, index) =>
      drawText(
        formatDecimal(bound),
        {x: index * width, y: height + LABEL_GAP},
        {...labelStyle, anchor: 'top'},
      ),
    ),
    y.map((bound, index) =>
      drawText(
        formatDecimal(bound),
        {x: -LABEL_GAP, y: (1 - index) * height},
        {...labelStyle, anchor: 'right'},
      ),
    ),
  );
}

export function PointsEditor({
  field,
  value: points,
  onChange,
}: EditorProps<PointsField>): JSX.Element {
  const [minX, maxX] = field.x;
  const [minY, maxY] = field.y;
  const projectPoint = ({x, y}: Point): Point => ({
    x: ((x - minX) / (maxX - minX)) * AREA.width,
    y: ((maxY - y) / (maxY - minY)) * AREA.height,
  });
  const drawing = overlay(
    drawAxes(field, projectPoint({x: 0, y: 0})),
    points.map(point =>
      drawCircle(projectPoint(point), POINT_RADIUS, {
        tone: 'primary',
        solid: true,
      }),
    ),
    createTarget(createPointsTarget(field, points, projectPoint)),
  );
  return (
    <>
      <SceneView
        scene={extractTargets<Point[]>(drawing)}
        label="Edytor punktów"
        viewBox={getViewBox(drawing)}
        onChange={onChange}
      />
      <p className="hint">{getPointsHint(field)}</p>
    </>
  );
}
