import {LANGUAGE_IDS, type LanguageId} from '../content/languages';

const LANGUAGE_PATTERNS: Record<LanguageId, RegExp> = {
  c: /\bc\b(?! sharp)/,
  cpp: /\bcpp\b/,
  csharp: /\b(?:c ?sharp(?:ie)?|cs)\b/,
  java: /\bjav(?:a|ie)\b/,
  python: /\b(?:python(?:ie|a|3)?|py)\b/,
  javascript: /\b(?:javascrip(?:t|cie)|js)\b/,
  php: /\bphp\b/,
  pascal: /\bpascalu?\b/,
  'visual-basic': /\b(?:visual ?basicu?|vb(?: ?net)?)\b/,
  ruby: /\bruby\b/,
};

/** Splits "dijkstra w pythonie" into a language and the other words. */
export function extractLanguage(
  words: string[],
): {language: LanguageId; words: string[]} | null {
  const text = words.join(' ');
  const language = LANGUAGE_IDS.find(id => LANGUAGE_PATTERNS[id].test(text));
  if (!language) {
    return null;
  }
  const otherWords = text
    .replace(LANGUAGE_PATTERNS[language], '')
    .replace(/\bjezyku?\b/, '')
    .match(/\S+/g);
  return otherWords ? {language, words: otherWords} : null;
}
