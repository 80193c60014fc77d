import {stemWord} from '@core/search/stemWord';
import {expandWord, matchWords} from '@core/search/tokenize';

export interface WordRow {
  word: string;
  /** The word with its diacritics. */
  spelling: string;
  stem: string;
  nameCount: number;
  articleCount: number;
}

function incrementCounts(
  counts: Map<string, number>,
  keys: Iterable<string>,
): void {
  for (const key of new Set(keys)) {
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
}

/** Stems the library's text, and collects the rows of search_word on the way. */
export class Vocabulary {
  private readonly stemsByWord = new Map<string, string>();
  private readonly stemsByRawWord = new Map<string, string>();
  private readonly spellings = new Map<string, string>();
  private readonly nameCounts = new Map<string, number>();
  private readonly articleCounts = new Map<string, number>();

  stemWords(words: string[]): string {
    return words
      .map(word => {
        const stem = this.stemsByWord.get(word) ?? stemWord(word);
        this.stemsByWord.set(word, stem);
        return stem;
      })
      .join(' ');
  }

  stemText(text: string): string {
    return Array.from(matchWords(text), ([rawWord]) =>
      this.stemRawWord(rawWord),
    ).join(' ');
  }

  countArticle(nameWords: string[], stemmedTexts: string[]): void {
    incrementCounts(this.nameCounts, nameWords);
    incrementCounts(this.articleCounts, stemmedTexts.join(' ').split(' '));
  }

  listRows(): WordRow[] {
    return Array.from(this.stemsByWord, ([word, stem]) => ({
      word,
      spelling: this.spellings.get(word) ?? word,
      stem,
      nameCount: this.nameCounts.get(word) ?? 0,
      articleCount: this.articleCounts.get(stem) ?? 0,
    }));
  }

  private stemRawWord(rawWord: string): string {
    let stems = this.stemsByRawWord.get(rawWord);
    if (stems === undefined) {
      const words = expandWord(rawWord).map(token => token.word);
      if (!this.spellings.has(words[0])) {
        this.spellings.set(words[0], rawWord.toLowerCase());
      }
      stems = this.stemWords(words);
      this.stemsByRawWord.set(rawWord, stems);
    }
    return stems;
  }
}
