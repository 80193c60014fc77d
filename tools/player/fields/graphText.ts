import {quoteText} from '../model/formatting';
import {InputError} from '../model/InputError';
import type {GraphRules} from './graphField';
import {
  isEdgeObstructed,
  isSameEdge,
  layOutOnEllipse,
  type GraphInput,
  type InputEdge,
} from './graphInput';
import {formatExact} from './limits';
import {
  normalizeMinus,
  parseInteger,
  splitTokens,
  splitTuples,
} from './numberParsing';

// In `0-1` and `0 - 1` the dash joins vertices; in `0 1 -4` it is a minus sign.
const CONNECTOR_PATTERN = /(\w)(?:\s*(?:-*>|→)\s*|-+|\s+-+\s+)(?=\w)/g;

export function getVertexName(vertex: number, {letters}: GraphRules): string {
  return letters
    ? String.fromCharCode('A'.charCodeAt(0) + vertex)
    : String(vertex);
}

export function formatEdge(
  {from, to, weight}: InputEdge,
  rules: GraphRules,
): string {
  const endpoints = `${getVertexName(from, rules)} ${getVertexName(to, rules)}`;
  return rules.weights ? `${endpoints} ${formatExact(weight)}` : endpoints;
}

export function formatGraph(
  {edges, positions}: GraphInput,
  rules: GraphRules,
): string {
  const isolatedNames = [...positions.keys()]
    .filter(
      vertex => !edges.some(({from, to}) => from === vertex || to === vertex),
    )
    .map(vertex => getVertexName(vertex, rules));
  return [...edges.map(edge => formatEdge(edge, rules)), ...isolatedNames].join(
    '; ',
  );
}

function parseVertex(token: string, rules: GraphRules): number {
  const names = Array.from({length: rules.maxVertices}, (_, vertex) =>
    getVertexName(vertex, rules),
  );
  const vertex = names.indexOf(token.toUpperCase());
  if (vertex === -1) {
    throw new InputError(
      `${quoteText(token)} nie jest wierzchołkiem. Dozwolone: od ${names[0]} do ${names[names.length - 1]}.`,
    );
  }
  return vertex;
}

function parseEdge(tokens: readonly string[], rules: GraphRules): InputEdge {
  const from = parseVertex(tokens[0], rules);
  const to = parseVertex(tokens[1], rules);
  if (tokens.length !== (rules.weights ? 3 : 2)) {
    const parts = rules.weights
      ? 'dwa wierzchołki i wagę'
      : 'tylko dwa wierzchołki';
    throw new InputError(
      `Krawędź ${quoteText(tokens.join(' '))} musi mieć ${parts}.`,
    );
  }
  return {from, to, weight: rules.weights ? parseInteger(tokens[2]) : 1};
}

/** A row with one token is an isolated vertex. Keeps the layout of `previous` if it fits. */
export function parseGraph(
  text: string,
  previous: GraphInput,
  rules: GraphRules,
): GraphInput {
  const normalized = normalizeMinus(text)
    .replace(CONNECTOR_PATTERN, '$1 ')
    .replace(/[:=]/g, ' ');
  const edges: InputEdge[] = [];
  let vertexCount = 0;
  for (const row of splitTuples(normalized)) {
    const tokens = splitTokens(row);
    if (tokens.length > 1) {
      edges.push(parseEdge(tokens, rules));
    }
    vertexCount = Math.max(
      vertexCount,
      ...tokens.slice(0, 2).map(token => parseVertex(token, rules) + 1),
    );
  }
  const keptPositions = previous.positions.slice(0, vertexCount);
  const addedEdges = edges.filter(
    edge => !previous.edges.some(other => isSameEdge(edge, other, false)),
  );
  const canKeepLayout =
    vertexCount <= previous.vertexCount &&
    !addedEdges.some(edge => isEdgeObstructed(edge, keptPositions));
  return {
    vertexCount,
    edges,
    positions: canKeepLayout ? keptPositions : layOutOnEllipse(vertexCount),
  };
}
