import {parse} from 'yaml';

/** Each field is a list separated by white space. */
interface WordGroup {
  prefixes?: string;
  stems: string;
  endings?: string;
}

const EMPTY_AFFIX = '-';

function splitList(list: string = EMPTY_AFFIX): string[] {
  return list
    .trim()
    .split(/\s+/)
    .map(item => (item === EMPTY_AFFIX ? '' : item));
}

/** Lists every word form that the text of content/vocabulary.yaml stands for. */
export function expandVocabulary(source: string): string[] {
  const groups: WordGroup[] = parse(source);
  return groups.flatMap(group => {
    const stems = splitList(group.stems);
    const endings = splitList(group.endings);
    return splitList(group.prefixes).flatMap(prefix =>
      stems.flatMap(stem => endings.map(ending => prefix + stem + ending)),
    );
  });
}
