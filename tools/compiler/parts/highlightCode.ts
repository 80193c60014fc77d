import type {Element, RootContent} from 'hast';
import {all as grammars, createLowlight} from 'lowlight';
import type {LanguageId} from '@core/content/languages';
import {TOKEN_KINDS, type TokenKind} from '@core/content/records';

interface Run {
  kind: TokenKind;
  length: number;
}

const lowlight = createLowlight({
  c: grammars.c,
  cpp: grammars.cpp,
  csharp: grammars.csharp,
  java: grammars.java,
  python: grammars.python,
  javascript: grammars.javascript,
  php: grammars.php,
  pascal: grammars.delphi,
  'visual-basic': grammars.vbnet,
  ruby: grammars.ruby,
} satisfies Record<LanguageId, unknown>);

/** A scope that is not listed has the kind of the scope around it. */
const KINDS_BY_SCOPE: Record<string, TokenKind | undefined> = {
  keyword: 'keyword',
  literal: 'keyword',
  meta: 'keyword',
  'variable.language': 'keyword',
  type: 'type',
  'title.class': 'type',
  'title.class.inherited': 'type',
  string: 'string',
  regexp: 'string',
  symbol: 'string',
  number: 'number',
  comment: 'comment',
  built_in: 'name',
  title: 'name',
  'title.function': 'name',
  'title.function.invoke': 'name',
  subst: 'plain',
};

function getTokenKind(
  element: Element,
  language: LanguageId,
): TokenKind | undefined {
  // The scope title.function has the classes hljs-title and function_.
  const scope = (element.properties.className as string[])
    .map(name => name.replace(/^hljs-|_+$/g, ''))
    .join('.');
  // The C# grammar files int, bool and string under built_in.
  return language === 'csharp' && scope === 'built_in'
    ? 'type'
    : KINDS_BY_SCOPE[scope];
}

function appendText(lines: Run[][], text: string, kind: TokenKind): void {
  text.split('\n').forEach(({length}, index) => {
    if (index > 0) {
      lines.push([]);
    }
    const runs = lines[lines.length - 1];
    const lastRun = runs.at(-1);
    if (lastRun?.kind === kind) {
      lastRun.length += length;
    } else if (length > 0) {
      runs.push({kind, length});
    }
  });
}

function formatRun({kind, length}: Run): string {
  return (
    String.fromCharCode('a'.charCodeAt(0) + TOKEN_KINDS.indexOf(kind)) + length
  );
}

/** Returns the runs that `Implementation.highlights` describes. */
export function highlightCode(code: string, language: LanguageId): string {
  const lines: Run[][] = [[]];
  const visitNodes = (nodes: RootContent[], kind: TokenKind): void => {
    for (const node of nodes) {
      if (node.type === 'text') {
        appendText(lines, node.value, kind);
      } else if (node.type === 'element') {
        visitNodes(node.children, getTokenKind(node, language) ?? kind);
      }
    }
  };
  visitNodes(lowlight.highlight(language, code).children, 'plain');
  return lines.map(runs => runs.map(formatRun).join('')).join('\n');
}
