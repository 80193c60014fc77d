import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1967);

/** A rule is written as in the input: its head, a space and its body. */
const SENTENCE_RULES = [
  'S CR',
  'S SW',
  'S c',
  'R RW',
  'R r',
  'W PR',
  'C c',
  'P p',
];
const NESTING_RULES = ['A a', 'B b', 'X SB', 'S AX', 'S AB'];

/** The leaves of a tree: terminals and nonterminals that are not expanded. */
function getLeaves(tree: string): string {
  return tree.replace(/[A-Z]\(|\)/g, '');
}

/** Brute force: expands leftmost nonterminals, and maps each form to a tree. */
function deriveForms(rules: string[], maxLength: number): Map<string, string> {
  const trees = new Map([['S', 'S']]);
  for (const tree of trees.values()) {
    const index = tree.search(/[A-Z](?!\()/);
    for (const rule of rules.filter(([head]) => head === tree[index])) {
      const expanded = `${tree.slice(0, index + 1)}(${rule.slice(2)})${tree.slice(index + 1)}`;
      const form = getLeaves(expanded);
      if (form.length <= maxLength && !trees.has(form)) {
        trees.set(form, expanded);
      }
    }
  }
  return trees;
}

/** Reduces innermost nodes by the rules; a valid tree reduces to `<S>`. */
function isDerivation(rules: string[], word: string, tree: string): boolean {
  if (getLeaves(tree) !== word) {
    return false;
  }
  let previous = '';
  let reduced = tree;
  while (reduced !== previous) {
    previous = reduced;
    reduced = reduced.replace(
      /([A-Z])\(([a-z]|<[A-Z]><[A-Z]>)\)/g,
      (node, head: string, body: string) =>
        rules.includes(`${head} ${body.replace(/[<>]/g, '')}`)
          ? `<${head}>`
          : node,
    );
  }
  return reduced === '<S>';
}

function createCase(
  name: string,
  rules: string[],
  words: string[],
  answers: string[],
): TestCase {
  return {
    name,
    input: formatLines([rules.length, ...rules, words.length, ...words]),
    expected: formatLines(answers),
    check({output}) {
      const lines = output.split('\n');
      if (lines.length !== words.length) {
        return `expected ${words.length} lines, got ${lines.length}`;
      }
      const index = lines.findIndex((line, i) =>
        answers[i] === 'BRAK'
          ? line !== 'BRAK'
          : !isDerivation(rules, words[i], line),
      );
      return index === -1
        ? null
        : `wrong answer for "${words[index]}": ${lines[index]}`;
    },
  };
}

function createBruteForceCase(
  name: string,
  rules: string[],
  words: string[],
): TestCase {
  const trees = deriveForms(rules, Math.max(...words.map(word => word.length)));
  return createCase(
    name,
    rules,
    words,
    words.map(word => trees.get(word) ?? 'BRAK'),
  );
}

function listWords(alphabet: string, maxLength: number): string[] {
  const suffixes = maxLength > 1 ? listWords(alphabet, maxLength - 1) : [];
  return [...alphabet].flatMap(letter =>
    ['', ...suffixes].map(suffix => letter + suffix),
  );
}

export default defineCases({
  input:
    'Liczba $g$ i $g$ reguł, po jednej w wierszu: wielka litera, spacja, a potem dwie wielkie litery albo jedna mała, wszystkie z alfabetu angielskiego. Symbolem startowym jest `S`. Dalej liczba $q$ i $q$ wierszy ze słowami mającymi od 1 do 200 małych liter.',
  output:
    'Dla każdego słowa jedno z drzew wyprowadzenia albo `BRAK`. Dzieci węzła stoją w nawiasie za jego symbolem.',
  cases: [
    createCase(
      'worked example',
      SENTENCE_RULES,
      ['crprpr', 'cpr', 'rpr'],
      ['S(C(c)R(R(r)W(P(p)R(R(r)W(P(p)R(r))))))', 'S(S(c)W(P(p)R(r)))', 'BRAK'],
    ),
    createBruteForceCase('single rule', ['S a'], ['a', 'b', 'aaaa']),
    createBruteForceCase('no rules', [], ['a', 'ab']),
    createBruteForceCase(
      'start symbol derives no word',
      ['A a', 'A AA', 'S AZ', 'S SS'],
      ['a', 'aa', 'aaaa'],
    ),
    createBruteForceCase(
      'all short sentences',
      SENTENCE_RULES,
      listWords('cpr', 5),
    ),
    createBruteForceCase(
      'balanced brackets',
      [...NESTING_RULES, 'S SS'],
      listWords('ab', 8),
    ),
    createBruteForceCase(
      'random grammar',
      [
        'A a',
        'Z z',
        'B a',
        ...random.array(
          8,
          index => `${'SABZ'[index % 4]} ${random.string(2, 'SABZ')}`,
        ),
      ],
      listWords('az', 6),
    ),
    createCase(
      'long words',
      NESTING_RULES,
      ['a'.repeat(25) + 'b'.repeat(25), 'a'.repeat(24) + 'b'.repeat(26)],
      [`${'S(A(a)X('.repeat(24)}S(A(a)B(b))${'B(b)))'.repeat(24)}`, 'BRAK'],
    ),
  ],
});
