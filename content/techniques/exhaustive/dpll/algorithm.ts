export type Formula = number[][];
export type Rule = 'unit' | 'pure' | 'decision';

export interface SearchNode {
  /** The literals assumed on the path from the root to this node. */
  literals: number[];
  /** The rule that assumed the last of `literals`; null at the root. */
  rule: Rule | null;
  isSatisfiable: boolean;
  children: SearchNode[];
}

function simplifyFormula(formula: Formula, literal: number): Formula {
  return formula
    .filter(clause => !clause.includes(literal))
    .map(clause => clause.filter(other => other !== -literal));
}

function chooseLiteral(formula: Formula): {literal: number; rule: Rule} {
  const shortest = formula.reduce((best, clause) =>
    clause.length < best.length ? clause : best,
  );
  if (shortest.length === 1) {
    return {literal: shortest[0], rule: 'unit'};
  }
  const literals = new Set(formula.flat());
  const pureLiteral = [...literals].find(literal => !literals.has(-literal));
  return pureLiteral === undefined
    ? {literal: shortest[0], rule: 'decision'}
    : {literal: pureLiteral, rule: 'pure'};
}

/** Runs DPLL on `formula` and returns its call tree. */
export function buildSearchTree(
  formula: Formula,
  literals: number[] = [],
  rule: Rule | null = null,
): SearchNode {
  const isSatisfiable = formula.length === 0;
  const node: SearchNode = {literals, rule, isSatisfiable, children: []};
  if (isSatisfiable || formula.some(clause => clause.length === 0)) {
    return node;
  }
  const choice = chooseLiteral(formula);
  const candidates =
    choice.rule === 'decision'
      ? [choice.literal, -choice.literal]
      : [choice.literal];
  for (const literal of candidates) {
    const child = buildSearchTree(
      simplifyFormula(formula, literal),
      [...literals, literal],
      choice.rule,
    );
    node.children.push(child);
    if (child.isSatisfiable) {
      return {...node, isSatisfiable: true};
    }
  }
  return node;
}

/** Returns the nodes of the subtree in preorder. */
export function listNodes(node: SearchNode): SearchNode[] {
  return [node, ...node.children.flatMap(listNodes)];
}
