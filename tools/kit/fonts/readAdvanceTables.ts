import fs from 'node:fs';
import path from 'node:path';
import {create, type Font} from 'fontkit';
import {FONTS} from '@shared/theme/fonts';
import {FONT_DIRECTORY} from '@tools/library/paths';
import {encodeAdvances, type AdvanceTable} from '../core/advanceEncoding';
import type {FontName} from '../core/types';

function listRange(first: string, last: string): string {
  const start = first.charCodeAt(0);
  const length = last.charCodeAt(0) - start + 1;
  return Array.from({length}, (_, index) =>
    String.fromCharCode(start + index),
  ).join('');
}

// Every example page embeds the tables, so they cover a selection of each font.
const CANDIDATE_CHARACTERS = [
  listRange(' ', '~'),
  listRange('\u00a0', '¬'),
  listRange('®', 'ÿ'),
  'ĄąĆćĘęŁłŃńŚśŹźŻżČčĚěŘřŠšŽžŐőŰűŷȳ',
  listRange('Α', 'Ω'),
  listRange('α', 'ω'),
  'ϕϵℓℕℤℚℝℂ',
  listRange('⁰', 'ₜ'),
  'ᵃᵇᶜᵈᵉʰʲᵏˡᵐᵖʳˢᵗˣʸᵀᵢⱼᵣᵤᵥ',
  '–—‘’‚“”„†•…‰′″‹›‖€␣',
  '←↑→↓↔↕↖↗↘↙↦↩↪↺↻⇐⇒⇔⟵⟶',
  '∀∂∃∄∅∆∇∈∉∋∏∑−∘∙√∞∠∣∧∨∩∪∫∼≅≈≔≠≡≢≤≥≺≻⊂⊃⊄⊆⊇⊕⊖⊗⊙⊢⊤⊥',
  '⌈⌉⌊⌋⟨⟩',
  '■□▲△▶▷▼▽◀◁◆◇○●★☆♥✓✗',
].join('');

function readAdvanceTable(fontName: FontName): AdvanceTable {
  const fontFile = path.join(FONT_DIRECTORY, `${FONTS[fontName]}.ttf`);
  const font = create(fs.readFileSync(fontFile)) as Font;
  const advances = new Map<string, number>();
  for (const character of CANDIDATE_CHARACTERS) {
    const codePoint = character.charCodeAt(0);
    if (font.hasGlyphForCodePoint(codePoint)) {
      advances.set(
        character,
        font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm,
      );
    }
  }
  return encodeAdvances(advances);
}

export function readAdvanceTables(): Record<FontName, AdvanceTable> {
  return {
    regular: readAdvanceTable('regular'),
    semibold: readAdvanceTable('semibold'),
    mono: readAdvanceTable('mono'),
  };
}
