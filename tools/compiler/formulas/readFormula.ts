import {
  type AbstractMmlTokenNode,
  type MmlNode,
  TEXCLASS,
} from '@mathjax/src/js/core/MmlTree/MmlNode.js';

function mapCharacters(from: string, to: string): Map<string, string> {
  return new Map([...from].map((character, index) => [character, to[index]]));
}

const SCRIPTS = {
  '^': mapCharacters(
    '0123456789+−=()abcdehijkmnprtxT′″∗∘',
    '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁼⁽⁾ᵃᵇᶜᵈᵉʰⁱʲᵏᵐⁿᵖʳᵗˣᵀ′″*°',
  ),
  _: mapCharacters(
    '0123456789+−=()aehijklmnprstuvx',
    '₀₁₂₃₄₅₆₇₈₉₊₋₌₍₎ₐₑₕᵢⱼₖₗₘₙₚᵣₛₜᵤᵥₓ',
  ),
};
const DOUBLE_STRUCK = mapCharacters('CNPQRZ', 'ℂℕℙℚℝℤ');
const COMBINING_ACCENTS = mapCharacters(
  '^~¯―˙→',
  '\u0302\u0303\u0304\u0304\u0307\u20D7',
);
const INVISIBLE_OPERATORS = /[\u2061-\u2064]/g;
const HORIZONTAL_BRACES = /^[⏞⏟―]$/;
const SINGLE_OPERAND = /^(\d+(,\d+)?|.[\p{No}\p{Lm}\p{M}!]*|\([^()]*\))$/u;
const SINGLE_WORD = /^\p{L}+$/u;

export function normalizeReading(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/(?<=[([{⌊⌈]) | (?=[)\]}⌋⌉,;])/g, '')
    .trim();
}

function readOperand(node: MmlNode): string {
  const text = normalizeReading(readNode(node));
  return SINGLE_OPERAND.test(text) ? text : `(${text})`;
}

function readScript(node: MmlNode | undefined, marker: '^' | '_'): string {
  if (!node) {
    return '';
  }
  const text = normalizeReading(readNode(node));
  const characters = [...text.replaceAll(' ', '')].map(character =>
    SCRIPTS[marker].get(character),
  );
  if (characters.every(Boolean)) {
    return characters.join('');
  }
  return marker + (SINGLE_WORD.test(text) ? text : readOperand(node));
}

/** Reads what stands over or under `base`: an accent, a brace or a limit. */
function readStacked(base: MmlNode, mark: MmlNode, marker: '^' | '_'): string {
  const baseText = readNode(base);
  const markText = readNode(mark);
  const accent = marker === '^' && COMBINING_ACCENTS.get(markText);
  if (accent) {
    return baseText + accent;
  }
  if (HORIZONTAL_BRACES.test(markText)) {
    return baseText;
  }
  // The label of an \overbrace must not read as an exponent.
  const isLabel = base
    .findNodes('mo')
    .some(node => HORIZONTAL_BRACES.test(readNode(node)));
  return isLabel
    ? `${baseText} (${markText})`
    : baseText + readScript(mark, marker);
}

function readToken(token: AbstractMmlTokenNode): string {
  const text = token.getText().replace(INVISIBLE_OPERATORS, '');
  const isDoubleStruck =
    token.attributes.get('mathvariant') === 'double-struck';
  return isDoubleStruck ? (DOUBLE_STRUCK.get(text) ?? text) : text;
}

function readNode(node: MmlNode): string {
  if (node.kind === 'mspace') {
    return String(node.attributes.get('width')).startsWith('-') ? '' : ' ';
  }
  if (node.isToken) {
    return readToken(node as AbstractMmlTokenNode);
  }
  const [first, second, third] = node.childNodes;
  switch (node.kind) {
    case 'mphantom':
      return '';
    case 'msup':
      return readNode(first) + readScript(second, '^');
    case 'msub':
    case 'msubsup':
    case 'munderover':
      return readNode(first) + readScript(second, '_') + readScript(third, '^');
    case 'mover':
      return readStacked(first, second, '^');
    case 'munder':
      return readStacked(first, second, '_');
    case 'mfrac': {
      const isBinomial = String(node.attributes.get('linethickness')) === '0';
      return (
        readOperand(first) + (isBinomial ? ' po ' : '/') + readOperand(second)
      );
    }
    case 'msqrt':
      return `√${readOperand(first)}`;
    case 'mroot':
      return `${readScript(second, '^')}√${readOperand(first)}`;
    case 'mtable':
      return node.childNodes
        .map(row => normalizeReading(readNode(row)))
        .join('; ')
        .replaceAll(',;', ';');
    case 'mtr':
      return node.childNodes.map(readNode).join(' ');
    default:
      return readRow(node.childNodes).join('');
  }
}

/** Reads each of `nodes` as plain text, with the spaces that it needs in a row. */
export function readRow(nodes: MmlNode[]): string[] {
  const texts = nodes.map(readNode);
  if (nodes.length === 1) {
    return texts;
  }
  return nodes.map((node, index) => {
    const text = texts[index];
    const nextText = texts.slice(index + 1).find(Boolean) ?? '';
    const isWordOperator = node.kind === 'mo' && SINGLE_WORD.test(text);
    if (node.texClass === TEXCLASS.OP) {
      return /^[([{]/.test(nextText) ? ` ${text}` : ` ${text} `;
    }
    if (node.texClass === TEXCLASS.REL || isWordOperator) {
      return ` ${text} `;
    }
    // Without a space, \frac{1}{2}n would read as 1/(2n).
    const isCoefficient =
      node.kind === 'mfrac' && /^[\p{L}\d(]/u.test(nextText);
    return node.texClass === TEXCLASS.PUNCT || isCoefficient
      ? `${text} `
      : text;
  });
}
