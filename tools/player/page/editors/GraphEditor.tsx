/** @jsxImportSource preact */
import type {JSX} from 'preact';
import {useState} from 'preact/hooks';
import {
  drawArrow,
  drawCircle,
  drawRect,
  drawText,
  getToneColors,
  inflateBox,
  moveToward,
  offsetPoint,
  overlay,
  type Drawing,
  type Point,
} from '@tools/kit/core';
import {
  addVertex,
  moveVertex,
  removeVertex,
  toggleEdge,
} from '../../fields/graphEditing';
import type {GraphField} from '../../fields/graphField';
import {
  VERTEX_AREA,
  VERTEX_RADIUS,
  isSameEdge,
  type GraphInput,
  type InputEdge,
} from '../../fields/graphInput';
import {getVertexName} from '../../fields/graphText';
import {clampNumber} from '../../fields/limits';
import {GRAB_RADIUS, findNearestIndex} from '../../fields/pointsEditing';
import {defineSliderField} from '../../fields/settingFields';
import {formatDecimal} from '../../model/formatting';
import {createTarget, extractTargets} from '../../model/targets';
import {SceneView} from '../drawing/SceneView';
import {SliderEditor, type EditorProps} from './SettingEditors';

const CANVAS = inflateBox(VERTEX_AREA, VERTEX_RADIUS + 8);
const PARALLEL_EDGE_SPACING = 22;
const LOOP_RADIUS = 10;

/** The selection is valid only for `graph`, so any other change clears it. */
interface EditorState {
  graph: GraphInput;
  selectedVertex?: number;
}

function drawEdge(
  edge: InputEdge,
  {edges, positions}: GraphInput,
  field: GraphField,
): Drawing {
  const start = positions[edge.from];
  const end = positions[edge.to];
  if (edge.from === edge.to) {
    return drawCircle(
      offsetPoint(start, LOOP_RADIUS + 2, -LOOP_RADIUS - 2),
      LOOP_RADIUS,
      {fill: 'none', strokeWidth: 1.5},
    );
  }
  const parallelEdges = edges.filter(other => isSameEdge(edge, other, false));
  const offset = parallelEdges.indexOf(edge) - (parallelEdges.length - 1) / 2;
  return drawArrow(
    moveToward(start, end, VERTEX_RADIUS),
    moveToward(end, start, VERTEX_RADIUS),
    {
      heads: field.directed ? 'end' : 'none',
      label: field.weights && formatDecimal(edge.weight),
      bend: offset * PARALLEL_EDGE_SPACING * Math.sign(edge.to - edge.from),
    },
  );
}

function drawEditor(
  {graph, selectedVertex}: EditorState,
  field: GraphField,
): Drawing {
  return overlay(
    drawRect(inflateBox(CANVAS, -1), {tone: 'muted', radius: 12}),
    graph.edges.map(edge => drawEdge(edge, graph, field)),
    graph.positions.map((position, vertex) => {
      const solid = vertex === selectedVertex;
      return [
        drawCircle(position, VERTEX_RADIUS, {tone: 'primary', solid}),
        drawText(getVertexName(vertex, field), position, {
          font: 'semibold',
          color: getToneColors('primary', solid).text,
        }),
      ];
    }),
  );
}

export function GraphEditor({
  name,
  field,
  value: graph,
  onChange,
}: EditorProps<GraphField>): JSX.Element {
  const {weights} = field;
  const [lastState, setLastState] = useState<EditorState>({graph});
  const [weight, setWeight] = useState(
    weights ? clampNumber(1, weights.min, weights.max) : 1,
  );
  const selectedVertex =
    lastState.graph === graph ? lastState.selectedVertex : undefined;
  const findVertex = (position: Point): number =>
    findNearestIndex(graph.positions, position, GRAB_RADIUS);

  function handleTap(position: Point): EditorState {
    const vertex = findVertex(position);
    if (selectedVertex === undefined) {
      return vertex === -1
        ? {graph: addVertex(graph, position)}
        : {graph, selectedVertex: vertex};
    }
    if (vertex === -1 || vertex === selectedVertex) {
      return {graph};
    }
    return {
      graph: toggleEdge(
        graph,
        {from: selectedVertex, to: vertex, weight},
        field.directed,
      ),
    };
  }

  function applyState(state: EditorState): void {
    setLastState(state);
    if (state.graph !== graph) {
      onChange(state.graph);
    }
  }

  const target = createTarget<EditorState>({
    box: CANVAS,
    onTap: handleTap,
    canDrag: start => findVertex(start) !== -1,
    onDrag: (_position, start, path) => ({
      graph: moveVertex(graph, findVertex(start), path),
    }),
  });

  return (
    <>
      <SceneView
        scene={extractTargets<EditorState>(
          overlay(drawEditor({graph, selectedVertex}, field), target),
        )}
        label="Edytor grafu"
        viewBox={CANVAS}
        onChange={applyState}
      />
      <p className="hint">
        Dotknij kolejno dwóch wierzchołków, aby dodać lub usunąć krawędź, albo
        pustego miejsca, aby dodać wierzchołek. Wierzchołki można przeciągać.
      </p>
      {selectedVertex !== undefined && (
        <button
          type="button"
          onClick={() =>
            applyState({graph: removeVertex(graph, selectedVertex)})
          }>
          Usuń wierzchołek {getVertexName(selectedVertex, field)}
        </button>
      )}
      {weights && (
        <SliderEditor
          name={`${name}-weight`}
          field={defineSliderField({
            label: 'Waga nowej krawędzi',
            default: weight,
            ...weights,
          })}
          value={weight}
          onChange={setWeight}
        />
      )}
    </>
  );
}
