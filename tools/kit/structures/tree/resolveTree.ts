import {formatCellValue, resolveCellStyle} from '../../sequences/cells';
import {resolveEdgeStyle} from '../common/edges';
import {getNodeValue, type NodeText, type PerNode} from '../common/nodes';
import type {ResolvedNode, TreeData, TreeLabel, TreeOptions} from './types';

function isNodeText(value: unknown): value is NodeText {
  return typeof value === 'string' || typeof value === 'number';
}

function getDefaultLabel(node: unknown): TreeLabel {
  if (isNodeText(node)) {
    return node;
  }
  const {label, keys, key, value} = node as TreeData;
  return label ?? keys ?? key ?? (isNodeText(value) ? value : '');
}

function getDefaultChildren({
  children,
  left,
  right,
}: TreeData): (TreeData | null | undefined)[] {
  return (children ?? [left, right]).map(child =>
    isNodeText(child) ? {label: child} : child,
  );
}

function createNullLeaf(): ResolvedNode {
  return {
    source: null,
    id: '',
    texts: [''],
    shape: 'null',
    style: {},
    keyTones: [],
    edge: {},
    children: [],
  };
}

export function resolveTree<Node>(
  node: Node,
  options: TreeOptions<Node>,
): ResolvedNode {
  // With a `children` accessor, the node's fields may mean anything.
  const data = options.children ? {} : (node as TreeData);
  const label = options.labels?.(node) ?? getDefaultLabel(node);
  const keys = isNodeText(label) ? [label] : label;
  const id = isNodeText(node)
    ? node
    : ((node as TreeData).id ?? keys.join(' '));
  const getOption = <T>(source: PerNode<Node, T> | undefined): T | undefined =>
    getNodeValue(source, node, id);
  const shape =
    (typeof options.shapes === 'string'
      ? (data.shape ?? options.shapes)
      : (getOption(options.shapes) ?? data.shape)) ?? 'circle';
  const hasNullLeaves = options.nullLeaves && !shape.endsWith('subtree');
  const childNodes =
    options.children?.(node) ?? (getDefaultChildren(data) as (Node | null)[]);
  const children = [...childNodes].map(child => {
    if (child === null || child === undefined) {
      return hasNullLeaves ? createNullLeaf() : null;
    }
    return resolveTree<Node>(child, options);
  });
  return {
    source: node,
    id,
    texts: keys.length === 0 ? [''] : keys.map(formatCellValue),
    shape: isNodeText(label) ? shape : 'keys',
    style: resolveCellStyle(getOption(options.tones) ?? data.tone),
    keyTones: keys.map(
      (key, index) => options.keyTones?.(key, node, index) || undefined,
    ),
    color: getOption(options.colors) ?? data.color,
    note: getOption(options.notes) ?? data.note,
    edge: resolveEdgeStyle(
      getOption(options.edges),
      resolveEdgeStyle(data.edge),
    ),
    children: children.some(Boolean) ? children : [],
  };
}
