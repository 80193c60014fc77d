import {createHash, randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import {FONTS} from '@shared/theme/fonts';
import {ADVANCE_TABLES} from '@tools/kit/core/advanceTables';
import {CACHE_DIRECTORY, FONT_DIRECTORY} from '@tools/library/paths';

const FAMILIES = [FONTS.regular, FONTS.semibold, FONTS.mono];
const ASCII = String.fromCharCode(
  ...Array.from({length: 95}, (_, index) => 32 + index),
);
// What readers type, and the usual symbols, so that most pages share one subset.
const BASE_CHARACTERS = `${ASCII}ĄąĆćĘęŁłŃńÓóŚśŹźŻż\u00a0–—„”…−×·≤≥≠≈∞←→²`;
// The kit measures text without kerning or ligatures.
const SUBSET_OPTIONS = {
  targetFormat: 'woff2' as const,
  keepFeatures: [],
  noHinting: true,
};

function countCharacters(text: string): Map<string, number> {
  const counts = new Map<string, number>();
  for (const character of text.replace(/[\n -~]+/g, '')) {
    counts.set(character, (counts.get(character) ?? 0) + 1);
  }
  return counts;
}

/** The kit's advance tables list every supported character, so they are discounted. */
export function listUsedCharacters(script: string): string {
  const tableCounts = countCharacters(JSON.stringify(ADVANCE_TABLES));
  const used = [...countCharacters(script)]
    .filter(([character, count]) => count > (tableCounts.get(character) ?? 0))
    .map(([character]) => character);
  return [...new Set([...BASE_CHARACTERS, ...used])].sort().join('');
}

async function readSubset(family: string, characters: string): Promise<Buffer> {
  const font = fs.readFileSync(path.join(FONT_DIRECTORY, `${family}.ttf`));
  const hash = createHash('sha256')
    .update(font)
    .update(JSON.stringify([characters, SUBSET_OPTIONS]))
    .digest('hex');
  const cacheFile = path.join(CACHE_DIRECTORY, 'font-subsets', `${hash}.woff2`);
  if (!fs.existsSync(cacheFile)) {
    const temporaryFile = `${cacheFile}.${randomUUID()}`;
    fs.mkdirSync(path.dirname(cacheFile), {recursive: true});
    fs.writeFileSync(
      temporaryFile,
      await subsetFont(font, characters, SUBSET_OPTIONS),
    );
    fs.renameSync(temporaryFile, cacheFile);
  }
  return fs.readFileSync(cacheFile);
}

/** Returns `@font-face` rules that cover the characters of `script`. */
export async function embedFonts(script: string): Promise<string> {
  const characters = listUsedCharacters(script);
  const rules = await Promise.all(
    FAMILIES.map(async family => {
      const subset = await readSubset(family, characters);
      return `@font-face{font-family:${family};src:url(data:font/woff2;base64,${subset.toString('base64')})}`;
    }),
  );
  return rules.join('');
}
