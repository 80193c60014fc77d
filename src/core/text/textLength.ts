import {splitGraphemes} from 'unicode-segmenter/grapheme';

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Keeps at most `maxLength` code points, and never half an emoji or accented letter. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  let result = '';
  let length = 0;
  for (const grapheme of splitGraphemes(text)) {
    length += countCodePoints(grapheme);
    if (length > maxLength) {
      break;
    }
    result += grapheme;
  }
  return result;
}

function countCommonPrefix(first: string[], second: string[]): number {
  const index = first.findIndex((item, i) => item !== second[i]);
  return index === -1 ? first.length : index;
}

/**
 * Fits an edit from `previousText` to `nextText` into `maxLength` by cutting
 * what was inserted. Cutting the end would drop text typed earlier.
 */
export function limitEdit(
  previousText: string,
  nextText: string,
  maxLength: number,
): string {
  if (countCodePoints(nextText) <= maxLength) {
    return nextText;
  }
  const previous = [...splitGraphemes(previousText)];
  const next = [...splitGraphemes(nextText)];
  const prefixLength = countCommonPrefix(previous, next);
  const suffixLength = countCommonPrefix(
    previous.slice(prefixLength).reverse(),
    next.slice(prefixLength).reverse(),
  );
  const suffixStart = next.length - suffixLength;
  const suffix = next.slice(suffixStart).join('');
  const head = next.slice(0, suffixStart).join('');
  return truncateText(head, maxLength - countCodePoints(suffix)) + suffix;
}
