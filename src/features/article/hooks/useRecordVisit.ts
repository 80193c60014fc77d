import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {MIN_VISIT_DURATION_MS} from '@core/user/limits';
import {useUserMutation} from '@shared/data/queries';

/** Writes a history entry once the article has stayed on screen long enough. */
export function useRecordVisit(articleId: string): void {
  const {mutate: recordVisit} = useUserMutation(
    'history',
    (store, id: string) => store.recordVisit(id),
  );
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(
        () => recordVisit(articleId),
        MIN_VISIT_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }, [articleId, recordVisit]),
  );
}
