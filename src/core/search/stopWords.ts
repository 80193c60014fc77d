// Folded function words, and the verbs that only frame a question.
const STOP_WORDS = new Set(
  `a aby albo ale by byc chce co czego czemu czy czym dla dlaczego do dziala
  dzialaja gdy gdzie i ile jak jaka jaki jakie jest kiedy ktora ktore ktory lub
  ma mam mi mozna na nad napisac o od oraz po polega przez przy sa sie sluzy sobie
  ta te ten to u w we wyjasnij z za zaimplementowac ze zrobic
  an does how in is of the what`.split(/\s+/),
);

/** Keeps `words` whole if they are all stop words. */
export function removeStopWords(words: string[]): string[] {
  const contentWords = words.filter(word => !STOP_WORDS.has(word));
  return contentWords.length > 0 ? contentWords : words;
}
