import ts from 'typescript';
import {listWords, omitIdentifiers, type Word} from './words';

/** A word that touches it, as in `element${ending}`, is not looked up. */
const PLACEHOLDER = '0';

/** A tone, an option, a module's path or sample data, such as `top-left`. */
const TECHNICAL_STRING = /^[a-z\d@.#_-][!-~]*$/;
const PSEUDOCODE_NAME = /pseudocode/i;
const LABEL_NAME = /^(?:label|title|legend)$/;

function hasName(node: ts.Node | undefined, pattern: RegExp): boolean {
  const isNamed =
    node !== undefined &&
    (ts.isPropertyAssignment(node) ||
      ts.isVariableDeclaration(node) ||
      ts.isFunctionLike(node));
  return isNamed && pattern.test(node.name?.getText() ?? '');
}

/** Readers see the message of an InputError only. */
function isTechnicalError(node: ts.Node): boolean {
  return (
    ts.isNewExpression(node) &&
    /^(?:Range|Type)?Error$/.test(node.expression.getText())
  );
}

function getText(node: ts.Node): string | undefined {
  if (ts.isTemplateExpression(node)) {
    return [node.head, ...node.templateSpans.map(span => span.literal)]
      .map(literal => literal.text)
      .join(PLACEHOLDER);
  }
  return ts.isStringLiteralLike(node) ? node.text : undefined;
}

/** The keys of `counters`, `presets` and `actions` are labels: `{Zamiany: 0}`. */
function isLabelKey(node: ts.Identifier): boolean {
  return (
    ts.isPropertyAssignment(node.parent) &&
    node.parent.name === node &&
    !TECHNICAL_STRING.test(node.text)
  );
}

function isReaderText({parent}: ts.Node, text: string): boolean {
  return (
    !TECHNICAL_STRING.test(text) ||
    hasName(parent, LABEL_NAME) ||
    hasName(parent.parent?.parent, LABEL_NAME)
  );
}

/** Lists the words of the strings that a module shows to readers. */
export function listStringWords(source: string, file: string): Word[] {
  const sourceFile = ts.createSourceFile(
    file,
    source,
    ts.ScriptTarget.Latest,
    true,
  );
  const words: Word[] = [];
  const identifiers: string[] = [];
  const addWords = (node: ts.Node, text: string): void => {
    const {line} = sourceFile.getLineAndCharacterOfPosition(node.getStart());
    words.push(...listWords(text, {file, line: line + 1}));
  };
  const visitNode = (node: ts.Node): void => {
    if (hasName(node, PSEUDOCODE_NAME) || isTechnicalError(node)) {
      return;
    }
    const text = getText(node);
    if (text && isReaderText(node, text)) {
      addWords(node, text);
    } else if (ts.isIdentifier(node) && isLabelKey(node)) {
      addWords(node, node.text);
    } else if (ts.isIdentifier(node)) {
      identifiers.push(node.text);
    }
    node.forEachChild(visitNode);
  };
  visitNode(sourceFile);
  return omitIdentifiers(words, identifiers);
}
