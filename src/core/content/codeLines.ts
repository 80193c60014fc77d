import {TOKEN_KINDS, type TokenKind} from './records';

export interface CodeToken {
  kind: TokenKind;
  text: string;
}

export function splitCodeLines(code: string): string[] {
  return code.replace(/\r?\n$/, '').split(/\r?\n/);
}

/** Cuts `line` by `runs`, one line of Implementation.highlights. */
export function decodeTokens(line: string, runs: string): CodeToken[] {
  const tokens: CodeToken[] = [];
  let offset = 0;
  for (const [, letter, length] of runs.matchAll(/([a-z])(\d+)/g)) {
    const end = offset + Number(length);
    tokens.push({
      kind: TOKEN_KINDS[letter.charCodeAt(0) - 'a'.charCodeAt(0)],
      text: line.slice(offset, end),
    });
    offset = end;
  }
  if (offset < line.length) {
    tokens.push({kind: 'plain', text: line.slice(offset)});
  }
  return tokens;
}
