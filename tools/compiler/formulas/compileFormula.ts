import {type MmlNode, TEXCLASS} from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import {hashValues} from '../cache/hashes';
import type {CompiledFormula} from '../compiledArticle';
import {type Atom, flattenSvg} from './flattenSvg';
import {normalizeReading, readRow} from './readFormula';
import {typesetTex} from './typesetTex';

export const UNITS_PER_EM = 1000;
const SPLIT_WIDTH = 9 * UNITS_PER_EM;
const MAX_INLINE_WIDTH = 13 * UNITS_PER_EM;
const ID_LENGTH = 12;

const BREAK_PENALTIES: Record<number, number> = {
  [TEXCLASS.PUNCT]: 0,
  [TEXCLASS.REL]: 1,
  [TEXCLASS.BIN]: 2,
};
const BRACKET_PENALTY = 3;

interface InlineAtom extends Atom {
  text: string;
  /** The cost of a line break after this atom; Infinity forbids one. */
  breakPenalty: number;
}

const inlineAtomCache = new Map<string, InlineAtom[]>();

function createFormula(
  atoms: Atom[],
  reading: string,
  isDisplay: boolean,
): CompiledFormula {
  const placements = atoms.flatMap(atom => atom.placements);
  if (placements.length === 0) {
    throw new Error('The formula is empty');
  }
  // A native view clips to its box, so the box covers overhanging italics too.
  const left = Math.min(
    atoms[0].left,
    ...placements.map(({x, glyph}) => x + glyph.bounds.left),
  );
  const right = Math.max(
    atoms[atoms.length - 1].right,
    ...placements.map(({x, glyph}) => x + glyph.bounds.right),
  );
  const top = Math.min(
    0,
    ...placements.map(({y, glyph}) => y + glyph.bounds.top),
  );
  const depth = Math.max(
    0,
    ...placements.map(({y, glyph}) => y + glyph.bounds.bottom),
  );
  const formula = {
    isDisplay,
    text: normalizeReading(reading),
    width: right - left,
    height: depth - top,
    depth,
    placements: placements.map(({glyph, x, y}) => ({
      glyph,
      x: x - left,
      y: y - top,
    })),
  };
  return {
    id: hashValues([JSON.stringify(formula)]).slice(0, ID_LENGTH),
    ...formula,
  };
}

function readAtoms(atoms: InlineAtom[]): string {
  return normalizeReading(atoms.map(atom => atom.text).join(''));
}

function getBreakPenalties(nodes: MmlNode[]): number[] {
  let bracketDepth = 0;
  return nodes.map(({texClass}, index) => {
    if (texClass === TEXCLASS.OPEN) {
      bracketDepth++;
    } else if (texClass === TEXCLASS.CLOSE) {
      // The factorial sign is of class CLOSE too.
      bracketDepth = Math.max(0, bracketDepth - 1);
    }
    const next = nodes[index + 1];
    if (
      !next ||
      next.texClass === TEXCLASS.REL ||
      next.texClass === TEXCLASS.PUNCT
    ) {
      return Infinity;
    }
    return (
      (BREAK_PENALTIES[texClass] ?? Infinity) + bracketDepth * BRACKET_PENALTY
    );
  });
}

function typesetInlineAtoms(tex: string): InlineAtom[] {
  const {svg, mathml} = typesetTex(tex, false);
  const nodes = mathml.childNodes[0].childNodes;
  const texts = readRow(nodes);
  const penalties = getBreakPenalties(nodes);
  return flattenSvg(svg).map((atom, index) => ({
    ...atom,
    text: texts[index],
    breakPenalty: penalties[index],
  }));
}

function getInlineAtoms(tex: string): InlineAtom[] {
  const atoms = inlineAtomCache.get(tex) ?? typesetInlineAtoms(tex);
  inlineAtomCache.set(tex, atoms);
  return atoms;
}

/** Typeset on its own, so that TeX puts no operator spacing before it. */
function getPunctuationAtom(punctuation: string, left: number): InlineAtom {
  const [atom] = getInlineAtoms(`\\text{${punctuation}}`);
  return {
    ...atom,
    left,
    right: left + atom.right,
    placements: atom.placements.map(placement => ({
      ...placement,
      x: left + placement.x,
    })),
  };
}

/** Splits at the cheapest break, nearest the middle, until the pieces are short. */
function splitAtoms(atoms: InlineAtom[]): InlineAtom[][] {
  const {left} = atoms[0];
  const {right} = atoms[atoms.length - 1];
  const candidates = atoms
    .slice(0, -1)
    .filter(atom => Number.isFinite(atom.breakPenalty));
  if (right - left <= SPLIT_WIDTH || candidates.length === 0) {
    return [atoms];
  }
  const getImbalance = (atom: Atom): number =>
    Math.abs(atom.right - (left + right) / 2);
  const [best] = candidates.sort(
    (a, b) =>
      a.breakPenalty - b.breakPenalty || getImbalance(a) - getImbalance(b),
  );
  const splitIndex = atoms.indexOf(best) + 1;
  return [atoms.slice(0, splitIndex), atoms.slice(splitIndex)].flatMap(
    splitAtoms,
  );
}

/** Compiles `tex` as one piece. Throws when it is invalid. */
export function compileFormula(
  tex: string,
  isDisplay: boolean,
): CompiledFormula {
  const {svg, mathml} = typesetTex(tex, isDisplay);
  return createFormula(flattenSvg(svg), readRow([mathml]).join(''), isDisplay);
}

/**
 * Compiles `tex` and the `punctuation` after it into adjacent pieces, between
 * which a line may wrap. Throws when `tex` is invalid or a piece is too wide.
 */
export function compileInlineFormula(
  tex: string,
  punctuation: string = '',
): {pieces: CompiledFormula[]; text: string} {
  const atoms = [...getInlineAtoms(tex)];
  if (atoms.length === 0) {
    throw new Error('The formula is empty');
  }
  if (punctuation) {
    atoms.push(getPunctuationAtom(punctuation, atoms[atoms.length - 1].right));
  }
  const pieces = splitAtoms(atoms).map(piece =>
    createFormula(piece, readAtoms(piece), false),
  );
  const widePiece = pieces.find(piece => piece.width > MAX_INLINE_WIDTH);
  if (widePiece) {
    const widthEm = (widePiece.width / UNITS_PER_EM).toFixed(1);
    throw new Error(
      `A part that cannot wrap is ${widthEm} em wide, over the limit of ${MAX_INLINE_WIDTH / UNITS_PER_EM} em; use a display formula ($$…$$)`,
    );
  }
  return {pieces, text: readAtoms(atoms)};
}
