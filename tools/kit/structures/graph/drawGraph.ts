import {
  getBezierPoint,
  getBoundingBox,
  getCenter,
  getToneColors,
  inflateBox,
  overlay,
  uniteBoxes,
  type Box,
  type Drawing,
  type Point,
  type Tone,
} from '../../core';
import {resolveCellStyle} from '../../sequences/cells';
import {
  drawRoute,
  flattenRoute,
  resolveEdgeStyle,
  sortByEmphasis,
  type EdgeStyle,
  type EdgeStyleInput,
} from '../common/edges';
import {
  drawPlacedLabels,
  getArrowheadArea,
  placeLabels,
  requestEdgeLabel,
  requestNote,
  type LabelRequest,
} from '../common/labels';
import {
  drawNode,
  drawOutline,
  getNodeValue,
  measureRoundNode,
  type NodeNote,
  type NodeStyle,
  type NodeTone,
  type PerNode,
} from '../common/nodes';
import {
  createCenteredBox,
  inflateOutline,
  type Outline,
} from '../common/outline';
import {drawGroupArea, getGroupAreas, getGroupOutline} from './groups';
import {computeGraphLayout, getVertexTextSize} from './layoutGraph';
import {normalizeGraph, type NormalizedGraph} from './normalizeGraph';
import {routeEdges} from './routeEdges';
import type {
  GraphData,
  GraphEdge,
  GraphLayout,
  GraphLayoutOptions,
  VertexId,
} from './types';

const GROUP_TONES: readonly Tone[] = [
  'primary',
  'success',
  'warning',
  'accent',
  'info',
  'danger',
];
const ACCEPTING_RING_GAP = 3;

/** How far labels of edges and groups may extend the frame up and down. */
const LABEL_OVERHANG = 120;

export interface VertexGroup<V extends VertexId = number> {
  vertices: readonly V[];
  tone?: Tone;
  label?: string;
}

export interface GraphOptions<
  V extends VertexId = number,
> extends GraphLayoutOptions<V> {
  /** Replaces the other layout options. */
  layout?: GraphLayout;
  tones?: PerNode<V, NodeTone>;
  notes?: PerNode<V, NodeNote>;
  /** A record's keys are `from-to`, in either order for an undirected edge. */
  edges?:
    | Readonly<Record<string, EdgeStyleInput>>
    | ((edge: GraphEdge<V>, index: number) => EdgeStyleInput);
  groups?: readonly (VertexGroup<V> | readonly V[])[];
  /** An automaton's start state. */
  start?: V;
  accepting?: readonly V[];
}

export interface GraphDrawing extends Drawing {
  getVertexBox(vertex: VertexId): Box;
  getVertexCenter(vertex: VertexId): Point;
  /** `index` is the edge's index in the graph's `edges`. */
  getEdgeMidpoint(index: number): Point;
}

function getEdgeStyle<V extends VertexId>(
  edge: GraphEdge<V>,
  index: number,
  directed: boolean,
  styles: GraphOptions<V>['edges'] = {},
): EdgeStyle {
  const override =
    typeof styles === 'function'
      ? styles(edge, index)
      : (styles[`${edge.from}-${edge.to}`] ??
        (!directed && styles[`${edge.to}-${edge.from}`]));
  return resolveEdgeStyle(override, {
    ...edge,
    label: edge.label ?? edge.weight,
  });
}

function createVertexOutlines<V extends VertexId>(
  {vertices, labels}: NormalizedGraph<V>,
  {centers, radius}: GraphLayout,
): Outline[] {
  return vertices.map((vertex, index) => {
    if (!centers[vertex]) {
      throw new RangeError(`layout has no center for vertex ${vertex}.`);
    }
    const size = measureRoundNode(
      labels[index],
      2 * radius,
      getVertexTextSize(radius),
    );
    return {...createCenteredBox(centers[vertex], size), radius};
  });
}

/** A group's label may stand beside any of its `members`. */
function requestGroupLabel(
  label: string,
  tone: Tone,
  members: readonly Outline[],
  size: number,
): LabelRequest[] {
  const requests = [...members]
    .sort((first, second) => first.y - second.y)
    .flatMap(member =>
      requestNote(
        {text: label, tone},
        getGroupOutline(member),
        size,
        -Math.PI / 2,
      ),
    );
  return requests.slice(0, 1).map(request => ({
    ...request,
    candidates: requests.flatMap(({candidates}) => candidates),
  }));
}

function drawAcceptingRing(
  outline: Outline,
  {tone, solid}: NodeStyle,
): Drawing {
  return drawOutline(outline, {
    tone,
    fill: 'surface',
    stroke: getToneColors(tone, solid).stroke,
  });
}

// Overloads, because inference would narrow the ids to the literals in `edges`.
export function drawGraph(
  data: GraphData<number>,
  options?: GraphOptions<number>,
): GraphDrawing;
export function drawGraph(
  data: GraphData<string>,
  options?: GraphOptions<string>,
): GraphDrawing;
export function drawGraph(
  data: GraphData<VertexId>,
  options?: GraphOptions<VertexId>,
): GraphDrawing;
export function drawGraph<V extends VertexId>(
  data: GraphData<V>,
  options: GraphOptions<V> = {},
): GraphDrawing {
  const graph = normalizeGraph(data);
  const {vertices, getIndex} = graph;
  const layout = options.layout ?? computeGraphLayout(graph, options);
  const labelSize = layout.radius < 14 ? 11 : 12;

  const accepting = new Set(options.accepting?.map(getIndex));
  const innerOutlines = createVertexOutlines(graph, layout);
  const nodes = innerOutlines.map((outline, index) =>
    accepting.has(index)
      ? inflateOutline(outline, ACCEPTING_RING_GAP)
      : outline,
  );

  const requests = graph.edges.map((edge, index) => ({
    pair: graph.pairs[index],
    directed: edge.directed ?? graph.directed,
    bend: edge.bend,
  }));
  const startIndex =
    options.start === undefined ? undefined : getIndex(options.start);
  const {routes, startRoute, freeAngles} = routeEdges(
    requests,
    nodes,
    layout.frame,
    startIndex,
  );
  const edges = requests.map(({directed}, index) => ({
    route: routes[index],
    line: flattenRoute(routes[index]),
    directed,
    style: getEdgeStyle(graph.edges[index], index, directed, options.edges),
  }));
  if (startRoute) {
    edges.push({
      route: startRoute,
      line: startRoute,
      directed: true,
      style: {},
    });
  }

  const groups = (options.groups ?? []).map((input, index) => {
    const group: VertexGroup<V> =
      'vertices' in input ? input : {vertices: input};
    const members = group.vertices.map(vertex => nodes[getIndex(vertex)]);
    const {tone = GROUP_TONES[index % GROUP_TONES.length], label = ''} = group;
    return {
      tone,
      areas: getGroupAreas(
        members,
        nodes.filter(node => !members.includes(node)),
      ),
      labelRequests: requestGroupLabel(label, tone, members, labelSize),
    };
  });

  const lines = [
    ...edges.map(({line}) => line),
    ...groups.flatMap(({areas}) => areas),
  ];
  const arrowheads = edges
    .filter(({directed}) => directed)
    .map(({route}) =>
      getArrowheadArea(route[route.length - 2], route[route.length - 1]),
    );
  // Notes are placed last and inside the bounds, so they move and resize nothing.
  const labels = placeLabels(
    [
      ...edges.flatMap(edge => requestEdgeLabel(edge, labelSize, 'on')),
      ...groups.flatMap(({labelRequests}) => labelRequests),
    ],
    {
      areas: [...nodes, ...arrowheads],
      lines,
      frame: inflateBox(layout.frame, 0, LABEL_OVERHANG),
    },
  );
  const areas = [...nodes, ...arrowheads, ...labels.map(({box}) => box)];
  const bounds = uniteBoxes([
    layout.frame,
    ...areas,
    ...lines.map(line => inflateBox(getBoundingBox(line), 0, 1)),
  ]);
  const notes = placeLabels(
    vertices.flatMap((vertex, index) =>
      requestNote(
        getNodeValue(options.notes, vertex, vertex),
        nodes[index],
        labelSize,
        freeAngles[index],
      ),
    ),
    {areas, lines, frame: bounds},
  );

  const drawing = overlay(
    groups.map(group =>
      group.areas.map(area => drawGroupArea(area, group.tone)),
    ),
    sortByEmphasis(edges).map(({route, style, directed}) =>
      drawRoute(route, style, directed ? 'end' : 'none'),
    ),
    vertices.map((vertex, index) => {
      const style = resolveCellStyle(
        getNodeValue(options.tones, vertex, vertex),
      );
      return [
        accepting.has(index) && drawAcceptingRing(nodes[index], style),
        drawNode(
          graph.labels[index],
          innerOutlines[index],
          getVertexTextSize(layout.radius),
          style,
        ),
      ];
    }),
    drawPlacedLabels([...labels, ...notes], lines),
  );
  return {
    ...drawing,
    bounds,
    getVertexBox: vertex => nodes[getIndex(vertex)],
    getVertexCenter: vertex => getCenter(nodes[getIndex(vertex)]),
    getEdgeMidpoint: index => getBezierPoint(routes[index], 0.5),
  };
}
