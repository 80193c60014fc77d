/** `body` is two nonterminals or one terminal. */
export type Rule = [head: string, body: string];

export interface ParseTree {
  symbol: string;
  start: number;
  length: number;
  children: ParseTree[];
}

export const SAMPLE_RULES: Rule[] = [
  ['S', 'CR'],
  ['S', 'SW'],
  ['S', 'c'],
  ['R', 'RW'],
  ['R', 'r'],
  ['W', 'PR'],
  ['C', 'c'],
  ['P', 'p'],
];

function findHeads(rules: Rule[], body: string): string[] {
  return rules.filter(rule => rule[1] === body).map(([head]) => head);
}

function joinTrees(
  rules: Rule[],
  left: ParseTree,
  right: ParseTree,
): ParseTree[] {
  return findHeads(rules, left.symbol + right.symbol).map(symbol => ({
    symbol,
    start: left.start,
    length: left.length + right.length,
    children: [left, right],
  }));
}

/**
 * Returns `table[length][start]`. Unlike the programs, it keeps every tree of a
 * substring, in order of discovery, so it suits only the figures' short words.
 */
export function fillTable(rules: Rule[], word: string): ParseTree[][][] {
  const leaves = Array.from(word, (terminal, start): ParseTree[] =>
    findHeads(rules, terminal).map(symbol => ({
      symbol,
      start,
      length: 1,
      children: [],
    })),
  );
  const table = [[], leaves];
  for (let length = 2; length <= word.length; length++) {
    table[length] = [];
    for (let start = 0; start + length <= word.length; start++) {
      const trees: ParseTree[] = [];
      for (let split = 1; split < length; split++) {
        for (const left of table[split][start]) {
          for (const right of table[length - split][start + split]) {
            trees.push(...joinTrees(rules, left, right));
          }
        }
      }
      table[length][start] = trees;
    }
  }
  return table;
}
