export const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns the cipher alphabet for a key of hyphen-separated letter pairs. */
export function expandPairs(key: string): string {
  const letters = [...ALPHABET];
  for (const pair of key.split('-')) {
    letters[ALPHABET.indexOf(pair[0])] = pair[1];
    letters[ALPHABET.indexOf(pair[1])] = pair[0];
  }
  return letters.join('');
}

/** Returns the distinct letters of `keyword`, followed by the unused ones. */
export function expandKeyword(keyword: string): string {
  return [...new Set(keyword + ALPHABET)].join('');
}

export function substituteLetters(
  text: string,
  cipherAlphabet: string,
): string {
  return text.replace(
    /[A-Z]/g,
    letter => cipherAlphabet[ALPHABET.indexOf(letter)],
  );
}
