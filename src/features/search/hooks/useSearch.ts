import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useDebounce} from 'use-debounce';
import {SEARCH_DELAY_MS} from '@core/search/limits';
import type {SearchFilter, SearchResponse} from '@core/search/records';
import {useServices} from '@shared/data/services';

/** A response with the request that it answers. */
export interface SearchAnswer extends SearchResponse, SearchFilter {
  query: string;
}

/** Each request has its own cache key, so a slow earlier answer never replaces a later one. */
export function useSearch(
  text: string,
  filter: SearchFilter,
): SearchAnswer | undefined {
  const {contentStore} = useServices();
  const [query] = useDebounce(text.trim(), SEARCH_DELAY_MS);
  return useQuery({
    queryKey: ['search', query, filter],
    queryFn: async () => ({
      ...(await contentStore.search(query, filter.scope, filter.language)),
      ...filter,
      query,
    }),
    placeholderData: keepPreviousData,
  }).data;
}
