import {Keyboard} from 'react-native';
import type {SearchResult} from '@core/search/records';
import {useUserMutation} from '@shared/data/queries';
import {useServices} from '@shared/data/services';
import {useStackNavigation} from '@shared/routes';
import type {SearchAnswer} from './useSearch';

/** Opens the article, or the program in the result's first language at its matching line. */
export function useOpenResult(
  answer: SearchAnswer,
): (result: SearchResult) => Promise<void> {
  const navigation = useStackNavigation();
  const {contentStore} = useServices();
  const saveQuery = useUserMutation('recent-queries', store =>
    store.pushRecentQuery(answer.suggestion ?? answer.query),
  );

  return async result => {
    const {articleId} = result;
    Keyboard.dismiss();
    saveQuery.mutate();
    if (result.docType === 'article') {
      navigation.navigate('Article', {articleId});
      return;
    }
    const {lineNumber} = await contentStore.getSnippet(result, answer.stems);
    navigation.navigate('Code', {
      articleId,
      language: result.languages[0],
      lineNumber: lineNumber ?? undefined,
    });
  };
}
