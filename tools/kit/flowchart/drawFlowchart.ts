import {MAX_WIDTH, type Drawing} from '../core';
import {listLayouts} from './listLayouts';
import {
  canFallThrough,
  hasBreak,
  parseStatements,
  type FlowchartStatement,
  type FlowNode,
} from './statements';

export interface FlowchartOptions {
  /** The text of the first oval, such as a function's header. Default: START. */
  start?: string;
  maxWidth?: number;
}

/** Draws a compact chart of `statements` that fits in `maxWidth`. */
export function drawFlowchart(
  statements: readonly FlowchartStatement[],
  options: FlowchartOptions = {},
): Drawing {
  const {start = 'START', maxWidth = MAX_WIDTH} = options;
  const nodes: FlowNode[] = [
    {type: 'block', blockType: 'terminal', text: start},
    ...parseStatements(statements),
  ];
  if (hasBreak(nodes)) {
    throw new Error('The flowchart has a break statement outside a loop.');
  }
  if (canFallThrough(nodes)) {
    nodes.push({type: 'stop'});
  }
  const [layout] = listLayouts(nodes, maxWidth);
  if (!layout) {
    throw new Error(
      'The flowchart needs crossing edges: both branches of an if statement hold a conditional break. Move one break after that statement.',
    );
  }
  return layout.draw();
}
