export interface SourceLocation {
  file: string;
  line: number;
}

export interface Word extends SourceLocation {
  text: string;
}

/** `Hoare'a`, `sift_down`, `Math.floor` and `std::sort` are one token each. */
const TOKEN = /[\p{L}\p{N}_]+(?:(?:['.]|::)[\p{L}\p{N}_]+)*/gu;

/** Excludes symbols (`dx`), acronyms (`BFS`) and identifiers (`siftDown`). */
const ORDINARY_WORD = /^\p{L}\p{Ll}{2,}(?:'\p{Ll}+)?$/u;

export function splitTokens(text: string): string[] {
  return text.normalize().replaceAll('’', "'").match(TOKEN) ?? [];
}

/** Lists the words to be looked up in `text`, which starts at `line`. */
export function listWords(text: string, {file, line}: SourceLocation): Word[] {
  return text.split('\n').flatMap((lineText, index) =>
    splitTokens(lineText)
      .filter(token => ORDINARY_WORD.test(token))
      .map(token => ({text: token, file, line: line + index})),
  );
}

export function omitIdentifiers(words: Word[], identifiers: string[]): Word[] {
  const names = new Set(identifiers.map(name => name.toLowerCase()));
  return words.filter(({text}) => !names.has(text.toLowerCase()));
}
