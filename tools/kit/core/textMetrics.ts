import {ADVANCE_TABLES} from './advanceTables';
import {decodeAdvances} from './advanceEncoding';
import {MIN_TEXT_SIZE} from './limits';
import type {FontName} from './types';

export const DEFAULT_TEXT_SIZE = 13;

/** In em. */
export const LINE_HEIGHT = 1.25;
export const CAP_HEIGHT = 0.73;

const MISSING_GLYPH_ADVANCE = 0.6;
// Noto Sans Mono draws signs such as ⊕ two cells wide, too large beside letters.
const DOUBLE_WIDTH_SCALE = 0.7;
const SCRIPT_SCALE = 0.78;
const SUBSCRIPT_SHIFT = 0.22;
const SUPERSCRIPT_SHIFT = -0.36;
const SCRIPT_PATTERN = /([_^]\{[^{}]+\})/;

export interface FontOptions {
  size?: number;
  font?: FontName;
}

/** A part of a line that has one font, size and baseline. */
export interface TextRun {
  text: string;
  font: FontName;
  size: number;
  baselineShift: number;
  width: number;
}

const advancesByFont: Partial<Record<FontName, Map<string, number>>> = {};

function getAdvances(font: FontName): Map<string, number> {
  return (advancesByFont[font] ??= decodeAdvances(ADVANCE_TABLES[font]));
}

function findFont(
  character: string,
  preferred: FontName,
): FontName | undefined {
  const candidates: FontName[] = [preferred, 'regular', 'mono'];
  return candidates.find(font => getAdvances(font).has(character));
}

export function findUnsupportedCharacters(text: string): string[] {
  return [...new Set(text)].filter(
    character => !findFont(character, 'regular'),
  );
}

function splitByFont(
  text: string,
  preferred: FontName,
  size: number,
  baselineShift: number,
): TextRun[] {
  const runs: TextRun[] = [];
  for (const character of text) {
    const font = findFont(character, preferred) ?? preferred;
    const advance = getAdvances(font).get(character) ?? MISSING_GLYPH_ADVANCE;
    const isDoubleWidth = font === 'mono' && advance > 1;
    const glyphSize = isDoubleWidth ? size * DOUBLE_WIDTH_SCALE : size;
    const width = glyphSize * advance;
    const lastRun = runs[runs.length - 1];
    if (lastRun?.font === font && lastRun.size === glyphSize) {
      lastRun.text += character;
      lastRun.width += width;
    } else {
      runs.push({
        text: character,
        font,
        size: glyphSize,
        baselineShift: baselineShift - ((size - glyphSize) * CAP_HEIGHT) / 2,
        width,
      });
    }
  }
  return runs;
}

/** Splits `line` at `_{sub}`, `^{super}` and characters that `font` lacks. */
export function splitTextRuns(
  line: string,
  {size = DEFAULT_TEXT_SIZE, font = 'regular'}: FontOptions = {},
): TextRun[] {
  return line.split(SCRIPT_PATTERN).flatMap(part => {
    if (!SCRIPT_PATTERN.test(part)) {
      return splitByFont(part, font, size, 0);
    }
    const shift = part.startsWith('_') ? SUBSCRIPT_SHIFT : SUPERSCRIPT_SHIFT;
    return splitByFont(
      part.slice(2, -1),
      font,
      size * SCRIPT_SCALE,
      size * shift,
    );
  });
}

/** Returns the width of the widest line of `text`, without kerning. */
export function measureText(
  text: string | number,
  options: FontOptions = {},
): number {
  const lineWidths = String(text)
    .split('\n')
    .map(line =>
      splitTextRuns(line, options).reduce((sum, run) => sum + run.width, 0),
    );
  return Math.max(...lineWidths);
}

/** Breaks `text` at `\n`, and at spaces where a line would exceed `maxWidth`. */
export function wrapText(
  text: string,
  maxWidth: number,
  options: FontOptions = {},
): string[] {
  return text.split('\n').flatMap(paragraph => {
    const [firstWord, ...words] = paragraph.split(' ');
    const lines = [firstWord];
    for (const word of words) {
      const extendedLine = `${lines[lines.length - 1]} ${word}`;
      if (measureText(extendedLine, options) <= maxWidth) {
        lines[lines.length - 1] = extendedLine;
      } else {
        lines.push(word);
      }
    }
    return lines;
  });
}

/** Returns the largest size from 11 to `size` at which all `texts` fit `maxWidth`. */
export function fitTextSize(
  texts: readonly (string | number)[],
  maxWidth: number,
  {size = DEFAULT_TEXT_SIZE, font}: FontOptions = {},
): number {
  const widthInEm = measureWidestText(texts, {size: 1, font});
  const fittingSize = widthInEm === 0 ? size : Math.floor(maxWidth / widthInEm);
  return Math.max(MIN_TEXT_SIZE, Math.min(size, fittingSize));
}

export function measureWidestText(
  texts: readonly (string | number)[],
  options: FontOptions = {},
): number {
  return texts.reduce<number>(
    (width, text) => Math.max(width, measureText(text, options)),
    0,
  );
}
