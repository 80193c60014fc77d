import {quoteText} from '../model/formatting';
import {InputError, addErrorContext} from '../model/InputError';
import {resolveOptions} from './baseField';
import {generateGraph} from './graphGeneration';
import {
  createGraphInput,
  isSameEdge,
  type GraphDescription,
  type GraphInput,
} from './graphInput';
import {formatEdge, formatGraph, parseGraph} from './graphText';
import {describeRange, validateCount, validateNumber} from './limits';
import type {BaseField, FieldOptions, TextCodec} from './types';

export interface GraphRules {
  directed: boolean;
  /** The range of the integer weights. Without it, the graph is unweighted. */
  weights?: {min: number; max: number};
  /** Shows and reads vertices as A, B, C instead of 0, 1, 2. */
  letters: boolean;
  minVertices: number;
  maxVertices: number;
  maxEdges: number;
  /** Allows loops and parallel edges. */
  multigraph: boolean;
}

interface GraphOptions
  extends Omit<FieldOptions<GraphInput>, 'default'>, Partial<GraphRules> {
  default: GraphDescription;
}

export interface GraphField
  extends BaseField<GraphInput>, TextCodec<GraphInput>, GraphRules {
  kind: 'graph';
}

function validateGraph(
  {vertexCount, edges}: GraphInput,
  rules: GraphRules,
): void {
  const {weights, multigraph, directed} = rules;
  validateCount(
    vertexCount,
    rules.minVertices,
    rules.maxVertices,
    'wierzchołków',
  );
  validateCount(edges.length, 0, rules.maxEdges, 'krawędzi');
  edges.forEach((edge, index) => {
    const prefix = `Krawędź ${quoteText(formatEdge(edge, rules))}`;
    if (
      ![edge.from, edge.to].every(vertex => vertex >= 0 && vertex < vertexCount)
    ) {
      throw new InputError(
        `${prefix} prowadzi do wierzchołka, którego nie ma.`,
      );
    }
    if (!multigraph && edge.from === edge.to) {
      throw new InputError(
        `${prefix} jest pętlą. Połącz dwa różne wierzchołki.`,
      );
    }
    if (
      !multigraph &&
      edges.slice(0, index).some(other => isSameEdge(edge, other, directed))
    ) {
      throw new InputError(`${prefix} się powtarza.`);
    }
    if (weights) {
      addErrorContext({prefix}, () => validateNumber(edge.weight, weights));
    }
  });
}

export function defineGraphField(options: GraphOptions): GraphField {
  const {
    directed = false,
    weights,
    letters = false,
    minVertices = 1,
    maxVertices = 10,
    maxEdges = 20,
    multigraph = false,
  } = options;
  const rules = {
    directed,
    weights,
    letters,
    minVertices,
    maxVertices,
    maxEdges,
    multigraph,
  };
  const defaultGraph = createGraphInput(options.default);
  const weightHint = weights
    ? ` i waga (${describeRange(weights.min, weights.max)})`
    : '';
  return {
    ...resolveOptions(
      {...options, default: defaultGraph},
      {
        hint: `Krawędzie oddzielone średnikami: ${directed ? 'początek, koniec' : 'dwa wierzchołki'}${weightHint}. Limit wierzchołków: ${maxVertices}.`,
        random: random => generateGraph(random, defaultGraph, rules),
      },
    ),
    ...rules,
    kind: 'graph',
    boundaryValues: [
      createGraphInput({vertexCount: minVertices, edges: []}),
      {...defaultGraph, edges: []},
    ],
    inputMode: 'text',
    isMultiline: true,
    parse: (text, previous = defaultGraph) => parseGraph(text, previous, rules),
    format: graph => formatGraph(graph, rules),
    validate: graph => validateGraph(graph, rules),
  };
}
