// A light stemmer for folded Polish. A stem is only an index key: it need not
// be a word, as long as the forms of one word agree on it.

const INFLECTION =
  /^(.{3,}?)(?:ami|ach|ego|emu|ych|ich|owi|ow|om|em|ej|ym|im|[aeiouy])$/;
const DERIVATION = /^(.{4,}?)(?:[iy]wa[cn]|i?a[cn]|i?en|[iy]c|uj)$/;
const OWANIE = /^(.{3,})owa[cn]$/;

/** Undoes the consonant changes of the locative: kolejce, drodze. */
const LOCATIVE_RULES: [RegExp, string][] = [
  [/([jlwz])ce$/, '$1ka'],
  [/(..)dze$/, '$1ga'],
];

/** Merges alternating stem endings: szyfrze, metodzie, kopiec, liście. */
const ALTERNATION_RULES: [RegExp, string][] = [
  [/(..[rd])z$/, '$1'],
  [/(..[^aeiouy])i?e([^aeiouy])$/, '$1$2'],
  [/(...)c$/, '$1t'],
];

function applyRules(word: string, rules: [RegExp, string][]): string {
  return rules.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    word,
  );
}

// Repeats, because a base form may itself look inflected: problemu, problem.
function stripRepeatedly(word: string, pattern: RegExp): string {
  const match = pattern.exec(word);
  return match ? stripRepeatedly(match[1], pattern) : word;
}

function stripSuffixes(word: string): string {
  return [INFLECTION, OWANIE, DERIVATION].reduce(stripRepeatedly, word);
}

export function stemWord(foldedWord: string): string {
  if (foldedWord.length <= 3 || /\d/.test(foldedWord)) {
    return foldedWord;
  }
  return applyRules(
    stripSuffixes(applyRules(foldedWord, LOCATIVE_RULES)),
    ALTERNATION_RULES,
  );
}

/** What every word with this stem starts with: the rules rewrite only its last two letters. */
export function getStemPrefix(stem: string): string {
  return stem.slice(0, Math.max(2, stem.length - 2));
}
