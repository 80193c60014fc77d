/** @jsxImportSource preact */
import type {JSX} from 'preact';
import {
  MAX_WIDTH,
  drawRect,
  drawText,
  getCenter,
  getToneColors,
  getViewBox,
  inflateBox,
  overlay,
  type Drawing,
} from '@tools/kit/core';
import {createGridGestures} from '../../fields/gridEditing';
import type {GridField} from '../../fields/gridField';
import {createTarget, extractTargets} from '../../model/targets';
import {widenToStage} from '../drawing/frame';
import {SceneView} from '../drawing/SceneView';
import type {BrushProps} from '../sessionProps';
import {Swatch} from '../StepDetails';
import {RadioChips, type EditorProps} from './SettingEditors';

const MAX_CELL_SIZE = 48;

export const GRID_HINT =
  'Dotknij pola albo przeciągnij palcem po planszy, aby ją zmienić.';

/** Two brushes need no picker, because a stroke that starts on its own symbol erases. */
export function BrushPicker({
  name,
  field,
  brushes,
  selectBrush,
}: BrushProps & {name: string; field: GridField}): JSX.Element | null {
  if (field.brushes.length === 2) {
    return null;
  }
  return (
    <div role="radiogroup" aria-label="Pędzel">
      <RadioChips
        name={`brush-${name}`}
        options={field.brushes.slice(1).map(brush => [
          brush.symbol,
          <>
            {(brush.tone || brush.solid) && <Swatch {...brush} />}
            {brush.label}
          </>,
        ])}
        selectedKey={brushes[name] ?? field.brushes[1].symbol}
        onSelect={symbol => selectBrush(name, symbol)}
      />
    </div>
  );
}

function drawCells(
  {brushes}: GridField,
  rows: readonly string[],
  cellSize: number,
): Drawing {
  return overlay(
    rows.map((cells, row) =>
      Array.from(cells, (symbol, column) => {
        const {tone, solid} =
          brushes.find(brush => brush.symbol === symbol) ?? brushes[0];
        const box = {
          x: column * cellSize,
          y: row * cellSize,
          width: cellSize,
          height: cellSize,
        };
        const hasLabel = symbol !== brushes[0].symbol && /\w/.test(symbol);
        return [
          drawRect(inflateBox(box, -1), {
            tone,
            solid,
            radius: 3,
            stroke: tone || solid ? undefined : 'grid',
          }),
          hasLabel &&
            drawText(symbol, getCenter(box), {
              color: getToneColors(tone, solid).text,
            }),
        ];
      }),
    ),
  );
}

export function GridEditor(
  props: EditorProps<GridField> & BrushProps,
): JSX.Element {
  const {name, field, value: rows, brushes, onChange} = props;
  const cellSize = Math.min(MAX_CELL_SIZE, MAX_WIDTH / rows[0].length);
  const box = {
    x: 0,
    y: 0,
    width: rows[0].length * cellSize,
    height: rows.length * cellSize,
  };
  const drawing = overlay(
    drawCells(field, rows, cellSize),
    createTarget({box, ...createGridGestures(field, rows, box, brushes[name])}),
  );
  return (
    <>
      <span className="label">{field.label}</span>
      <SceneView
        scene={extractTargets<string[]>(drawing)}
        label="Edytor planszy"
        viewBox={widenToStage(getViewBox(drawing))}
        onChange={onChange}
      />
      <BrushPicker {...props} />
      <p className="hint">{GRID_HINT}</p>
    </>
  );
}
