import type {ParsedQuery, QueryTerm} from './queryTerms';

export interface NameMatch {
  /** Whether the title and the other names together hold every term. */
  isTitleMatch: boolean;
  /** From 0 to 1, where 1 means that the query is the title. */
  nameScore: number;
}

const COMPLETION_STRENGTH = 0.8;
const ALIAS_STRENGTH = 0.95;

function getMatchStrength(term: QueryTerm, stems: string[]): number {
  if (stems.includes(term.stem)) {
    return 1;
  }
  return term.completions.some(stem => stems.includes(stem))
    ? COMPLETION_STRENGTH
    : 0;
}

/** A rare word says more about which article is meant. */
function getTermWeight(term: QueryTerm): number {
  return 1 / Math.log2(2 + term.articleCount);
}

function scoreName({terms, joinedStem}: ParsedQuery, stems: string[]): number {
  if (stems.length === 1 && stems[0] === joinedStem) {
    return 1;
  }
  let totalWeight = 0;
  let matchedWeight = 0;
  let matchedCount = 0;
  for (const term of terms) {
    const strength = getMatchStrength(term, stems);
    const weight = getTermWeight(term);
    totalWeight += weight;
    matchedWeight += weight * strength;
    matchedCount += Math.ceil(strength);
  }
  const queryCoverage = matchedWeight / totalWeight;
  const nameCoverage = Math.min(1, matchedCount / stems.length);
  return (queryCoverage * (1 + nameCoverage)) / 2;
}

/** `encodedNames` is a search_article.names value; its first name is the title. */
export function scoreNames(
  query: ParsedQuery,
  encodedNames: string,
): NameMatch {
  const allStems = encodedNames.split(/[| ]/);
  const matchedCount = query.terms.filter(
    term => getMatchStrength(term, allStems) > 0,
  ).length;
  const hasJoinedStem =
    query.joinedStem !== null && allStems.includes(query.joinedStem);
  if (matchedCount === 0 && !hasJoinedStem) {
    return {isTitleMatch: false, nameScore: 0};
  }
  const scores = encodedNames
    .split('|')
    .map(
      (name, index) =>
        scoreName(query, name.split(' ')) * (index === 0 ? 1 : ALIAS_STRENGTH),
    );
  return {
    isTitleMatch: matchedCount === query.terms.length || hasJoinedStem,
    nameScore: Math.max(...scores),
  };
}
